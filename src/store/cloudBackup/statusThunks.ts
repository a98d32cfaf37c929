import type { CloudBackup } from '../../services/cloudBackup';
import type { AppThunk } from '../types';
import {
  cloudBecameAvailable,
  selectCloudFailure,
  selectLatestBackup,
  uploadFailureChanged,
} from './cloudBackupSlice';
import { hasCloudErrorCode } from './hasCloudErrorCode';
import { loadCloudSettings } from './settingsThunks';

type FilePresence = 'listed' | 'missing' | 'unavailable' | 'unknown';

async function getFilePresence(cloudBackup: CloudBackup, fileName: string): Promise<FilePresence> {
  try {
    return (await cloudBackup.listFileNames()).includes(fileName) ? 'listed' : 'missing';
  } catch (error) {
    return hasCloudErrorCode(error, 'unavailable') ? 'unavailable' : 'unknown';
  }
}

/** Checks that iCloud still lists the latest backup. A change of account or a deletion removes it. */
export function verifyLatestBackup(): AppThunk<Promise<FilePresence>> {
  return async (dispatch, getState, { cloudBackup }) => {
    const latestBackup = (await dispatch(loadCloudSettings()))?.latestBackup;
    if (!latestBackup) {
      return 'unknown';
    }
    const presence = await getFilePresence(cloudBackup, latestBackup.fileName);
    // `refreshUploadStatus` reports the failures of a pending upload.
    const isCurrent = selectLatestBackup(getState()) === latestBackup;
    if (isCurrent && latestBackup.isUploaded && presence !== 'unknown') {
      dispatch(uploadFailureChanged(presence === 'listed' ? null : presence));
    }
    return presence;
  };
}

/** Updates what Settings shows. Makes no iCloud call before the first backup attempt. */
export function refreshCloudStatus(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { cloudBackup }) => {
    const wasUnavailable = selectCloudFailure(getState()) === 'unavailable';
    if (wasUnavailable && (await cloudBackup.isAvailable().catch(() => false))) {
      dispatch(cloudBecameAvailable());
    }
    await dispatch(verifyLatestBackup());
  };
}
