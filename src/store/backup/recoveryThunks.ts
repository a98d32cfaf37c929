import type { Configuration } from '../../domain/model/types';
import { cloudSettingsChanged, uploadFailureChanged } from '../cloudBackup/cloudBackupSlice';
import {
  DEFAULT_CLOUD_SETTINGS,
  loadCloudSettings,
  serializeCloudSettings,
} from '../cloudBackup/settingsThunks';
import { replaceConfiguration } from '../persistence/storageThunks';
import type { AppThunk } from '../types';
import { UNDO_SNAPSHOT_KEY, undoSnapshotChanged } from './backupSlice';

/**
 * Overwrites unreadable stored data with `configuration`, or rejects and changes nothing.
 * It also drops the undo snapshot and the installation id: the existing iCloud backups may be the
 * only intact copies, and under a new id no later backup prunes them.
 */
export function replaceUnreadableData(configuration: Configuration): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { getDeviceId }) => {
    const isAutomatic = (await dispatch(loadCloudSettings()))?.isAutomatic ?? false;
    const cloudSettings = { ...DEFAULT_CLOUD_SETTINGS, isAutomatic };
    const extraEntries = {
      ...serializeCloudSettings(cloudSettings, getDeviceId()),
      [UNDO_SNAPSHOT_KEY]: 'null',
    };
    await dispatch(replaceConfiguration(() => ({ configuration, extraEntries })));
    dispatch(cloudSettingsChanged(cloudSettings));
    dispatch(uploadFailureChanged(null));
    dispatch(undoSnapshotChanged(null));
  };
}
