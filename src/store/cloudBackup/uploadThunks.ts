import { findExpiredFiles, type CloudFile } from '../../domain/backup/cloudFiles';
import type { CloudBackup } from '../../services/cloudBackup';
import { settingsChanged } from '../configuration/configurationSlice';
import type { AppThunk } from '../types';
import {
  selectIsUploadPending,
  selectLatestBackup,
  uploadFailureChanged,
  type UploadFailure,
} from './cloudBackupSlice';
import { hasCloudErrorCode } from './hasCloudErrorCode';
import { pollUntil } from './pollUntil';
import { loadCloudSettings, saveCloudSettings } from './settingsThunks';

const UPLOAD_POLL_INTERVAL_MS = 2000;

async function getUploadStatus(
  cloudBackup: CloudBackup,
  fileName: string,
): Promise<{ isUploaded: boolean; failure: UploadFailure | null }> {
  try {
    const { isUploaded, uploadError } = await cloudBackup.getFileStatus(fileName);
    const failure = uploadError === 'failed' ? 'uploadFailed' : uploadError;
    return { isUploaded, failure: isUploaded ? null : failure };
  } catch (error) {
    const failure = hasCloudErrorCode(error, 'unavailable') ? 'unavailable' : 'statusFailed';
    return { isUploaded: false, failure };
  }
}

async function pruneBackups(cloudBackup: CloudBackup, uploadedFile: CloudFile): Promise<void> {
  for (const { fileName } of findExpiredFiles(await cloudBackup.listFileNames(), uploadedFile)) {
    await cloudBackup.deleteFile(fileName);
  }
}

/** Checks the pending upload, if any. Only a completed upload moves `lastBackupAt` and prunes. */
export function refreshUploadStatus(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { cloudBackup }) => {
    const latestBackup = (await dispatch(loadCloudSettings()))?.latestBackup;
    if (!latestBackup || latestBackup.isUploaded) {
      return;
    }
    const { isUploaded, failure } = await getUploadStatus(cloudBackup, latestBackup.fileName);
    // A concurrent check or a newer backup makes this status stale.
    if (selectLatestBackup(getState()) !== latestBackup) {
      return;
    }
    dispatch(uploadFailureChanged(failure));
    if (isUploaded) {
      dispatch(settingsChanged({ lastBackupAt: latestBackup.createdAt }));
      await dispatch(saveCloudSettings({ latestBackup: { ...latestBackup, isUploaded } }));
      await pruneBackups(cloudBackup, latestBackup).catch(() =>
        dispatch(uploadFailureChanged('pruneFailed')),
      );
    }
  };
}

/** Refreshes the upload status until no upload is pending or `signal` aborts. */
export function watchUpload(signal: AbortSignal): AppThunk<Promise<boolean>> {
  return (dispatch, getState) =>
    pollUntil(
      async () => {
        await dispatch(refreshUploadStatus());
        return !selectIsUploadPending(getState());
      },
      { intervalMs: UPLOAD_POLL_INTERVAL_MS, timeoutMs: Infinity, signal },
    );
}
