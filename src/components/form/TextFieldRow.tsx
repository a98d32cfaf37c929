import type { ReactNode } from 'react';
import type { FormField } from '../../hooks/useFormField';
import { AppTextInput, type AppTextInputProps } from '../AppTextInput';
import { FieldRow } from './FieldRow';

interface TextFieldRowProps extends AppTextInputProps {
  label: string;
  field: Pick<FormField<string>, 'value' | 'setValue'> & Partial<FormField<string>>;
  /** A compact button after the text. */
  accessory?: ReactNode;
  footer?: ReactNode;
}

export function TextFieldRow({
  label,
  field,
  accessory,
  footer,
  ...inputProps
}: TextFieldRowProps) {
  return (
    <FieldRow label={label} error={field.error} footer={footer}>
      <AppTextInput
        aria-label={label}
        returnKeyType="done"
        {...inputProps}
        value={field.value}
        onChangeText={field.setValue}
        onFocus={field.onFocus}
        onBlur={field.onBlur}
      />
      {accessory}
    </FieldRow>
  );
}
