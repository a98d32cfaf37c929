import { useEffect } from 'react';
import { useForm } from 'react-final-form';

/** Copies the fields that a picker screen returned through the route's parameters into the form. */
export function usePickerResult(pickedValues: object | undefined): void {
  const form = useForm<Record<string, unknown>>();
  useEffect(() => {
    form.batch(() => {
      Object.entries(pickedValues ?? {}).forEach(([name, value]) => form.change(name, value));
    });
  }, [form, pickedValues]);
}
