import { useField } from 'react-final-form';

export interface FormField<Value> {
  value: Value;
  setValue: (value: Value) => void;
  /** Set once the user has left the edited field, or has tried to save. */
  error: string | undefined;
  onFocus: () => void;
  onBlur: () => void;
}

function keepValue<Value>(value: Value): Value {
  return value;
}

/** Final Form would otherwise turn '' into undefined, and null into ''. */
const FIELD_CONFIG = { parse: keepValue, format: keepValue, allowNull: true };

/** Returns `useFormField`, typed for the form whose values are `Values`. */
export function createFieldHook<Values>() {
  return function useFormField<Name extends keyof Values & string>(
    name: Name,
  ): FormField<Values[Name]> {
    const { input, meta } = useField<Values[Name]>(name, FIELD_CONFIG);
    const isErrorShown = meta.submitFailed || (meta.touched && meta.modified && !meta.active);
    return {
      value: input.value,
      setValue: input.onChange,
      error: isErrorShown ? (meta.error as string | undefined) : undefined,
      onFocus: () => input.onFocus(),
      onBlur: () => input.onBlur(),
    };
  };
}
