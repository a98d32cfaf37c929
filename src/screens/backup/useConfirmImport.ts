import { useState } from 'react';
import type { ImportMode } from '../../domain/backup/planImport';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useServices } from '../../hooks/useServices';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { applyImport, type PendingImport } from '../../store/backup/importThunks';
import { selectIsLoaded } from '../../store/persistence/storageSlice';
import { toastShown } from '../../store/toast/toastSlice';
import { describeResult } from './describeImport';

const OVERWRITE_DIALOG = {
  title: 'Replace the stored data?',
  message: 'The data that Cuehop can’t open will be erased. To keep a copy, export it first.',
  confirmLabel: 'Replace',
  isDestructive: true,
};

const WRITE_FAILURE_DIALOG = {
  title: 'Couldn’t save the changes',
  message: 'Your data is as it was. Free up some space on this iPhone and try again.',
};

/** Applies `pendingImport`, reports the result and leaves the restore screens. */
export function useConfirmImport(pendingImport: PendingImport) {
  const dispatch = useAppDispatch();
  const navigation = useStackNavigation();
  const { dialogs, haptics } = useServices();
  const isLoaded = useAppSelector(selectIsLoaded);
  const [isApplying, setIsApplying] = useState(false);

  async function confirmImport(mode: ImportMode) {
    if (!isLoaded && !(await dialogs.confirm(OVERWRITE_DIALOG))) {
      return;
    }
    setIsApplying(true);
    const appliedPlan = await dispatch(applyImport(pendingImport, mode));
    if (!appliedPlan) {
      setIsApplying(false);
      haptics.play('error');
      await dialogs.alert(WRITE_FAILURE_DIALOG);
      return;
    }
    haptics.play('success');
    dispatch(toastShown(describeResult(pendingImport.source, appliedPlan)));
    // After a recovery, the tabs replace this navigator.
    if (isLoaded && navigation.isFocused()) {
      navigation.popToTop();
    }
  }

  return { isApplying, confirmImport };
}
