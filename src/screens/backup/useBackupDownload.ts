import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { useAppDispatch } from '../../hooks/useAppStore';
import { useServices } from '../../hooks/useServices';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { downloadBackup, type DownloadFailure } from '../../store/cloudBackup/restoreThunks';

/** Downloads one backup at a time and opens its review. Leaving the screen cancels the download. */
export function useBackupDownload() {
  const dispatch = useAppDispatch();
  const navigation = useStackNavigation();
  const { haptics } = useServices();
  const controllerRef = useRef<AbortController | null>(null);
  const [activeFileName, setActiveFileName] = useState<string | null>(null);
  const [failures, setFailures] = useState<Record<string, DownloadFailure | undefined>>({});

  const cancelDownload = useCallback(() => {
    controllerRef.current?.abort();
    setActiveFileName(null);
  }, []);

  useFocusEffect(useCallback(() => cancelDownload, [cancelDownload]));

  async function startDownload(fileName: string) {
    cancelDownload();
    const controller = new AbortController();
    controllerRef.current = controller;
    setActiveFileName(fileName);
    setFailures((previous) => ({ ...previous, [fileName]: undefined }));

    const result = await dispatch(downloadBackup(fileName, controller.signal));
    if (controller.signal.aborted) {
      return;
    }
    setActiveFileName(null);
    if (result.ok) {
      navigation.navigate('ImportReview', result.pendingImport);
    } else {
      haptics.play('error');
      setFailures((previous) => ({ ...previous, [fileName]: result.failure }));
    }
  }

  return { activeFileName, failures, startDownload, cancelDownload };
}
