import { useEffect, useState } from 'react';
import type { CloudFile } from '../../domain/backup/cloudFiles';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { watchCloudFiles, type ListingResult } from '../../store/cloudBackup/restoreThunks';
import { selectIsAppInBackground } from '../../store/device/deviceSlice';

export type ListingStatus = 'searching' | ListingResult;

/** Searches on mount, on `retrySearch`, and when the app returns, for example after a sign-in. */
export function useCloudListing() {
  const dispatch = useAppDispatch();
  const isInBackground = useAppSelector(selectIsAppInBackground);
  const [files, setFiles] = useState<CloudFile[]>([]);
  const [status, setStatus] = useState<ListingStatus>('searching');
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    if (isInBackground) {
      return undefined;
    }
    const controller = new AbortController();
    void dispatch(watchCloudFiles(setFiles, controller.signal)).then((result) => {
      if (controller.signal.aborted) {
        return;
      }
      setStatus(result);
      if (result === 'unavailable') {
        setFiles([]);
      }
    });
    return () => {
      controller.abort();
      setStatus('searching');
    };
  }, [dispatch, isInBackground, retryCount]);

  return { files, status, retrySearch: () => setRetryCount((count) => count + 1) };
}
