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
  uploadFailureChanged,
  type BackupFailure,
} from './cloudBackupSlice';
import { hasCloudErrorCode } from './hasCloudErrorCode';
import { loadCloudSettings, saveCloudSettings } from './settingsThunks';
import { verifyLatestBackup } from './statusThunks';
import { refreshUploadStatus } from './uploadThunks';

const AUTOMATIC_BACKUP_INTERVAL_MS = 24 * 60 * 60 * 1000;

/** `ignored`: another backup was in progress. `failed`: `selectCloudFailure` has the cause. */
export type BackupResult = 'uploaded' | 'pending' | 'empty' | 'failed' | 'ignored';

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
      // Stored first, so that the file stays this installation's if iOS ends the app after the write.
      await dispatch(saveCloudSettings({ installationId }));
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
    await dispatch(saveCloudSettings({ latestBackup }));
    return null;
  };
}

export function backUpToCloud(): AppThunk<Promise<BackupResult>> {
  return async (dispatch, getState) => {
    if (selectIsBackingUp(getState())) {
      return 'ignored';
    }
    if (countRecords(selectConfiguration(getState())) === 0) {
      return 'empty';
    }
    dispatch(backupStarted());
    // Counts a previous backup that has uploaded since the last check, before this one supersedes it.
    await dispatch(refreshUploadStatus());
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

/** Uses the absolute age, so that a timestamp in the future does not block later backups. */
function isWithinInterval(timestamp: string | null | undefined, nowMs: number): boolean {
  return timestamp ? Math.abs(nowMs - Date.parse(timestamp)) < AUTOMATIC_BACKUP_INTERVAL_MS : false;
}

/**
 * Backs up if the setting is on, the latest backup is 24 hours old, and either the data has
 * changed or iCloud no longer lists that backup.
 */
export function backUpIfDue(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { clock }) => {
    const settings = await dispatch(loadCloudSettings());
    const nowMs = clock.getNowMs();
    if (!settings?.isAutomatic || isWithinInterval(settings.latestBackup?.createdAt, nowMs)) {
      return;
    }
    if (settings.latestBackup?.fingerprint !== getFingerprint(selectConfiguration(getState()))) {
      await dispatch(backUpToCloud());
      return;
    }
    if (isWithinInterval(settings.verifiedAt, nowMs)) {
      return;
    }

    await dispatch(refreshUploadStatus());
    const presence = await dispatch(verifyLatestBackup());
    if (presence === 'missing') {
      await dispatch(backUpToCloud());
    } else if (presence === 'listed') {
      await dispatch(saveCloudSettings({ verifiedAt: toTimestamp(nowMs) }));
    }
  };
}
