import { toastShown } from '../store/toast/toastSlice';
import { useAppDispatch } from './useAppStore';
import { useServices } from './useServices';

/** Returns a function that copies `text` and shows `confirmation`. */
export function useCopyText(): (text: string, confirmation: string) => void {
  const dispatch = useAppDispatch();
  const { clipboard, haptics } = useServices();
  return (text, confirmation) => {
    clipboard.setText(text);
    haptics.play('success');
    dispatch(toastShown(confirmation));
  };
}
