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

/** Final Form's own `dirty` compares arrays by identity. */
function DirtyObserver({ initialValues, onChange }: DirtyObserverProps) {
  const fieldNames = useForm().getRegisteredFields();
  const { values } = useFormState<Record<string, unknown>>({ subscription: { values: true } });
  const isDirty = hasChanges(
    initialValues,
    Object.fromEntries(fieldNames.map((name) => [name, values[name]])),
  );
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
  /** The record being edited. If it changes meanwhile, the fields that the user left alone follow it. */
  savedValues: Values | undefined;
  /** Read once, when there is no saved record. */
  newValues: Values;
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
  savedValues,
  newValues,
}: EditorFormProps<Values>) {
  const [initialValues, setInitialValues] = useState(savedValues ?? newValues);
  if (savedValues && savedValues !== initialValues) {
    setInitialValues(savedValues);
  }
  return (
    <Form<Values>
      initialValues={initialValues}
      keepDirtyOnReinitialize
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
