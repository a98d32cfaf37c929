import { useAppDispatch } from '../../hooks/useAppStore';
import { useServices } from '../../hooks/useServices';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { pickBackupFile } from '../../store/backup/fileThunks';
import type { PendingImport } from '../../store/backup/importThunks';

/** Returns a function that picks a file and passes it to `openReview`, or explains its rejection. */
export function useFileImport(
  openReview: (pendingImport: PendingImport) => void,
): () => Promise<void> {
  const dispatch = useAppDispatch();
  const navigation = useStackNavigation();
  const { dialogs, haptics } = useServices();

  return async () => {
    const result = await dispatch(pickBackupFile());
    if (result === null || !navigation.isFocused()) {
      return;
    }
    if (result.ok) {
      openReview({ source: 'file', backup: result.backup, warnings: result.warnings });
    } else {
      haptics.play('error');
      await dialogs.alert({ title: 'Nothing was imported', message: result.error.message });
    }
  };
}
