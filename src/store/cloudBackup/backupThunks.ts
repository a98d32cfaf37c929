import { countRecords } from '../../domain/backup/backupFormat';
import { createCloudFileName } from '../../domain/backup/cloudFiles';
import { getFingerprint } from '../../domain/backup/getFingerprint';
import { serializeBackup } from '../../domain/backup/serializeBackup';
import { toTimestamp } from '../../domain/model/timestamps';
import { selectConfiguration } from '../configuration/selectors';
import type { AppThunk } from '../types';
import {
  backupEnded,
  backupStarted,
  selectCloudFailure,
  selectIsBackingUp,
  selectIsUploadPending,
  selectUploadFailure,
  uploadFailureChanged,
  type BackupFailure,
} from './cloudBackupSlice';
import { hasCloudErrorCode } from './hasCloudErrorCode';
import { loadCloudSettings, saveCloudSettings } from './settingsThunks';
import { refreshUploadStatus } from './uploadThunks';

const AUTOMATIC_BACKUP_INTERVAL_MS = 24 * 60 * 60 * 1000;

/** `ignored`: another backup was in progress. `failed`: `selectCloudFailure` has the cause. */
export type BackupResult = 'uploaded' | 'pending' | 'failed' | 'ignored';

function getWriteFailure(error: unknown): BackupFailure {
  if (hasCloudErrorCode(error, 'unavailable')) {
    return 'unavailable';
  }
  return hasCloudErrorCode(error, 'storageFull') ? 'storageFull' : 'writeFailed';
}

/** Resolves null once the file exists, before its upload. */
function createBackupFile(): AppThunk<Promise<BackupFailure | null>> {
  return async (dispatch, getState, { clock, cloudBackup, createId }) => {
    const configuration = selectConfiguration(getState());
    if (countRecords(configuration) === 0) {
      return 'empty';
    }
    const settings = await dispatch(loadCloudSettings());
    if (!settings) {
      return 'settingsFailed';
    }

    const nowMs = clock.getNowMs();
    const installationId = settings.installationId ?? createId();
    const fileName = createCloudFileName(nowMs, installationId);
    try {
      if (!(await cloudBackup.isAvailable())) {
        return 'unavailable';
      }
      await cloudBackup.createFile(fileName, serializeBackup(configuration, nowMs));
    } catch (error) {
      return getWriteFailure(error);
    }

    const latestBackup = {
      fileName,
      createdAt: toTimestamp(nowMs),
      installationId,
      fingerprint: getFingerprint(configuration),
      isUploaded: false,
    };
    dispatch(uploadFailureChanged(null));
    // The backup is valid even if this write fails. The next save writes all the settings again.
    await dispatch(saveCloudSettings({ installationId, latestBackup }));
    return null;
  };
}

export function backUpToCloud(): AppThunk<Promise<BackupResult>> {
  return async (dispatch, getState) => {
    if (selectIsBackingUp(getState())) {
      return 'ignored';
    }
    dispatch(backupStarted());
    const failure = await dispatch(createBackupFile());
    if (!failure) {
      await dispatch(refreshUploadStatus());
    }
    dispatch(backupEnded(failure));

    if (selectCloudFailure(getState())) {
      return 'failed';
    }
    return selectIsUploadPending(getState()) ? 'pending' : 'uploaded';
  };
}

/** Backs up if the setting is on, the latest backup is 24 hours old and the data has changed. */
export function backUpIfDue(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { clock }) => {
    const settings = await dispatch(loadCloudSettings());
    const configuration = selectConfiguration(getState());
    if (!settings?.isAutomatic || countRecords(configuration) === 0) {
      return;
    }

    const { latestBackup } = settings;
    if (latestBackup) {
      // The absolute age, so that a backup dated in the future does not block later ones.
      const ageMs = Math.abs(clock.getNowMs() - Date.parse(latestBackup.createdAt));
      if (ageMs < AUTOMATIC_BACKUP_INTERVAL_MS) {
        return;
      }
      await dispatch(refreshUploadStatus());
      // A file that was removed before its upload has no status, and must be written again.
      const isFileMissing = selectUploadFailure(getState()) === 'statusFailed';
      if (latestBackup.fingerprint === getFingerprint(configuration) && !isFileMissing) {
        return;
      }
    }
    await dispatch(backUpToCloud());
  };
}
