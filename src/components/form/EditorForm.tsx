import { useEffect, useState, type ReactNode } from 'react';
import { Form, useForm, useFormState } from 'react-final-form';
import { flatten, safeParse, type GenericSchema } from 'valibot';
import { hasChanges } from '../../domain/model/hasChanges';
import type { DiscardGuard } from '../../hooks/useDiscardGuard';

/** The first message of each invalid field. */
function getFieldErrors(schema: GenericSchema, values: unknown) {
  const { issues } = safeParse(schema, values);
  const messagesByField = (issues && flatten(issues).nested) ?? {};
  return Object.fromEntries(
    Object.entries(messagesByField).map(([field, messages]) => [field, messages?.[0]]),
  );
}

interface DirtyObserverProps {
  initialValues: object;
  onChange: (isDirty: boolean) => void;
}

/** Final Form's own `dirty` compares arrays by identity and ignores unmounted fields. */
function DirtyObserver({ initialValues, onChange }: DirtyObserverProps) {
  const { values } = useFormState<object>({ subscription: { values: true } });
  const isDirty = hasChanges(initialValues, values);
  useEffect(() => onChange(isDirty), [isDirty, onChange]);
  return null;
}

function PickedValuesWriter({ pickedValues }: { pickedValues: object | undefined }) {
  const form = useForm<Record<string, unknown>>();
  useEffect(() => {
    form.batch(() => {
      Object.entries(pickedValues ?? {}).forEach(([name, value]) => form.change(name, value));
    });
  }, [form, pickedValues]);
  return null;
}

interface EditorFormProps<Values> {
  schema: GenericSchema<unknown, Values>;
  /** Messages by field, for rules that need more than the values. */
  getExtraErrors?: (values: Values) => object;
  /** What a picker screen returned through the route's parameters. Each new object is applied once. */
  pickedValues?: Partial<Values>;
  /** Read once: later changes of the stored record do not reset the form. */
  initialValues: Values;
  discardGuard: DiscardGuard;
  onSubmit: (values: Values) => void;
  children: ReactNode;
}

export function EditorForm<Values extends object>({
  schema,
  getExtraErrors,
  pickedValues,
  discardGuard,
  onSubmit,
  children,
  ...props
}: EditorFormProps<Values>) {
  const [initialValues] = useState(props.initialValues);
  return (
    <Form<Values>
      initialValues={initialValues}
      subscription={{}}
      validate={(values) => ({ ...getFieldErrors(schema, values), ...getExtraErrors?.(values) })}
      onSubmit={onSubmit}
    >
      {() => (
        <>
          <DirtyObserver initialValues={initialValues} onChange={discardGuard.setIsDirty} />
          {children}
          {/* Last, because a field resets to its initial value when it registers. */}
          <PickedValuesWriter pickedValues={pickedValues} />
        </>
      )}
    </Form>
  );
}
