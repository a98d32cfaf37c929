import { useAppDispatch } from '../../hooks/useAppStore';
import { useServices } from '../../hooks/useServices';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { pickBackupFile } from '../../store/backup/fileThunks';

/** Returns a function that picks a file and opens its review, or explains its rejection. */
export function useFileImport(navigationMethod: 'push' | 'replace' = 'push'): () => Promise<void> {
  const dispatch = useAppDispatch();
  const navigation = useStackNavigation();
  const { dialogs, haptics } = useServices();

  return async () => {
    const result = await dispatch(pickBackupFile());
    if (result === null || !navigation.isFocused()) {
      return;
    }
    if (result.ok) {
      const { backup, warnings } = result;
      navigation[navigationMethod]('ImportReview', { source: 'file', backup, warnings });
    } else {
      haptics.play('error');
      await dialogs.alert({ title: 'Nothing was imported', message: result.error.message });
    }
  };
}
