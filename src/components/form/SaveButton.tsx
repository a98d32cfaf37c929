import { useForm } from 'react-final-form';
import { Keyboard } from 'react-native';
import { useServices } from '../../hooks/useServices';
import { Button } from '../Button';

/** Submits the enclosing `EditorForm`. */
export function SaveButton({ onInvalid }: { onInvalid?: () => void }) {
  const form = useForm();
  const { haptics } = useServices();

  function submitForm() {
    Keyboard.dismiss();
    if (form.getState().invalid) {
      haptics.play('error');
      onInvalid?.();
    }
    void form.submit();
  }

  return <Button label="Save" isCompact onPress={submitForm} />;
}
