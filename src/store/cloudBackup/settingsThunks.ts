import * as v from 'valibot';
import type { KeyValueStorage } from '../../services/storage';
import { readDocument } from '../backup/readDocument';
import type { AppThunk } from '../types';
import { cloudSettingsChanged, selectCloudSettings, type CloudSettings } from './cloudBackupSlice';

const CLOUD_SETTINGS_KEY = 'cloudSettings';

export const DEFAULT_CLOUD_SETTINGS: CloudSettings = {
  installationId: null,
  isAutomatic: false,
  latestBackup: null,
  verifiedAt: null,
};

const cloudSettingsSchema = v.object({
  deviceId: v.string(),
  installationId: v.nullable(v.string()),
  isAutomatic: v.boolean(),
  latestBackup: v.nullable(
    v.object({
      fileName: v.string(),
      createdAt: v.string(),
      installationId: v.string(),
      fingerprint: v.number(),
      isUploaded: v.boolean(),
    }),
  ),
  verifiedAt: v.nullable(v.string()),
});

export function serializeCloudSettings(settings: CloudSettings, deviceId: string) {
  return { [CLOUD_SETTINGS_KEY]: JSON.stringify({ ...settings, deviceId }) };
}

/** Storage that iOS copied from another iPhone starts a new installation, so that it prunes none of that iPhone's backups. */
async function readCloudSettings(
  storage: KeyValueStorage,
  currentDeviceId: string,
): Promise<CloudSettings> {
  const document = await readDocument(storage, CLOUD_SETTINGS_KEY, cloudSettingsSchema);
  if (document === null) {
    return DEFAULT_CLOUD_SETTINGS;
  }
  const { deviceId, ...settings } = document;
  return deviceId === currentDeviceId
    ? settings
    : { ...DEFAULT_CLOUD_SETTINGS, isAutomatic: settings.isAutomatic };
}

/** Reads the settings once. Resolves null if the read fails, and the next call reads again. */
export function loadCloudSettings(): AppThunk<Promise<CloudSettings | null>> {
  return async (dispatch, getState, { persistence, getDeviceId }) => {
    if (!selectCloudSettings(getState())) {
      await persistence
        .enqueue(async ({ storage }) => {
          const storedSettings = await readCloudSettings(storage, getDeviceId());
          // A concurrent call may have loaded and changed the settings during the read.
          dispatch(cloudSettingsChanged(selectCloudSettings(getState()) ?? storedSettings));
        })
        .catch(() => undefined);
    }
    return selectCloudSettings(getState());
  };
}

/** Changes the loaded settings synchronously, then writes them. Resolves whether it wrote them. */
export function saveCloudSettings(changes: Partial<CloudSettings>): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { persistence, getDeviceId }) => {
    const settings = selectCloudSettings(getState());
    if (!settings) {
      return false;
    }
    const nextSettings = { ...settings, ...changes };
    dispatch(cloudSettingsChanged(nextSettings));
    const entries = serializeCloudSettings(nextSettings, getDeviceId());
    return persistence
      .enqueue(({ storage }) => storage.setMany(entries))
      .then(
        () => true,
        () => false,
      );
  };
}

/** Resolves whether the setting was stored. If it was not, the previous value is restored. */
export function setAutomaticBackup(isAutomatic: boolean): AppThunk<Promise<boolean>> {
  return async (dispatch) => {
    const previousSettings = await dispatch(loadCloudSettings());
    const isSaved = await dispatch(saveCloudSettings({ isAutomatic }));
    if (!isSaved && previousSettings) {
      await dispatch(saveCloudSettings({ isAutomatic: previousSettings.isAutomatic }));
    }
    return isSaved;
  };
}
