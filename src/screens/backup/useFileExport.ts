import { useAppDispatch } from '../../hooks/useAppStore';
import { useServices } from '../../hooks/useServices';
import type { ExportResult } from '../../store/backup/fileThunks';
import { toastShown } from '../../store/toast/toastSlice';
import type { AppThunk } from '../../store/types';

const FAILURE_MESSAGES = {
  readFailed: 'This iPhone’s storage didn’t answer. Restart your iPhone and try again.',
  shareFailed:
    'The file couldn’t be saved or sent. Try another destination, and check that this iPhone has free space.',
};

/** Returns a function that runs `exportFile` and reports its result. */
export function useFileExport(
  exportFile: () => AppThunk<Promise<ExportResult>>,
): () => Promise<void> {
  const dispatch = useAppDispatch();
  const { dialogs, haptics } = useServices();

  return async () => {
    const result = await dispatch(exportFile());
    if (result === 'shared') {
      haptics.play('success');
      dispatch(toastShown('Exported. The file holds your saved places.'));
    } else if (result !== 'cancelled') {
      haptics.play('error');
      await dialogs.alert({ title: 'Couldn’t export', message: FAILURE_MESSAGES[result] });
    }
  };
}
