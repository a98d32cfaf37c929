import { useEffect, useState, type ReactNode } from 'react';
import { Form, useFormState } from 'react-final-form';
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
  const { values = initialValues } = useFormState<object>({ subscription: { values: true } });
  const isDirty = hasChanges(initialValues, values);
  useEffect(() => onChange(isDirty), [isDirty, onChange]);
  return null;
}

interface EditorFormProps<Values> {
  schema: GenericSchema<unknown, Values>;
  /** Read once: later changes of the stored record do not reset the form. */
  initialValues: Values;
  discardGuard: DiscardGuard;
  onSubmit: (values: Values) => void;
  children: ReactNode;
}

export function EditorForm<Values extends object>({
  schema,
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
      validate={(values) => getFieldErrors(schema, values)}
      onSubmit={onSubmit}
    >
      {() => (
        <>
          <DirtyObserver initialValues={initialValues} onChange={discardGuard.setIsDirty} />
          {children}
        </>
      )}
    </Form>
  );
}
