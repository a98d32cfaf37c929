import { usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useServices } from './useServices';
import { useStackNavigation } from './useStackNavigation';

export interface DiscardGuard {
  setIsDirty: (isDirty: boolean) => void;
  /** Call it before leaving after a save or a deletion. */
  allowExit: () => void;
  /** Resolves true if nothing would be lost, or the user agrees to lose it. */
  confirmDiscard: () => Promise<boolean>;
}

/** Asks before a screen with unsaved changes is removed, by a button or by the back swipe. */
export function useDiscardGuard(): DiscardGuard {
  const navigation = useStackNavigation();
  const { dialogs } = useServices();
  const [isDirty, setIsDirty] = useState(false);
  const isExitAllowedRef = useRef(false);

  async function confirmDiscard() {
    return (
      !isDirty ||
      dialogs.confirm({
        title: 'Discard your changes?',
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
        isDestructive: true,
      })
    );
  }

  function allowExit() {
    isExitAllowedRef.current = true;
  }

  usePreventRemove(isDirty, ({ data }) => {
    if (isExitAllowedRef.current) {
      navigation.dispatch(data.action);
    } else {
      void confirmDiscard().then((isConfirmed) => isConfirmed && navigation.dispatch(data.action));
    }
  });

  return { setIsDirty, allowExit, confirmDiscard };
}
