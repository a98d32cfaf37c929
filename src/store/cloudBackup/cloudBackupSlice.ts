import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { CloudFile } from '../../domain/backup/cloudFiles';

export interface LatestBackup extends CloudFile {
  /** `getFingerprint` of the configuration in the file. */
  fingerprint: number;
  isUploaded: boolean;
}

/** Local to this installation: no backup holds these, and no import changes them. */
export interface CloudSettings {
  /** Null until the first backup. */
  installationId: string | null;
  isAutomatic: boolean;
  latestBackup: LatestBackup | null;
  /** When the automatic check last found the latest backup in iCloud. */
  verifiedAt: string | null;
}

/** Why the latest attempt created no file. */
export type BackupFailure = 'settingsFailed' | 'unavailable' | 'storageFull' | 'writeFailed';

/** What went wrong after the latest file was created. */
export type UploadFailure =
  'unavailable' | 'statusFailed' | 'storageFull' | 'uploadFailed' | 'pruneFailed' | 'missing';

interface CloudBackupState {
  /** Null until `loadCloudSettings` has read them. */
  settings: CloudSettings | null;
  isBackingUp: boolean;
  backupFailure: BackupFailure | null;
  uploadFailure: UploadFailure | null;
}

const initialState: CloudBackupState = {
  settings: null,
  isBackingUp: false,
  backupFailure: null,
  uploadFailure: null,
};

export const cloudBackupSlice = createSlice({
  name: 'cloudBackup',
  initialState,
  reducers: {
    cloudSettingsChanged(state, { payload }: PayloadAction<CloudSettings>) {
      state.settings = payload;
    },
    backupStarted(state) {
      state.isBackingUp = true;
      state.backupFailure = null;
    },
    backupEnded(state, { payload }: PayloadAction<BackupFailure | null>) {
      state.isBackingUp = false;
      state.backupFailure = payload;
    },
    cloudBecameAvailable(state) {
      if (state.backupFailure === 'unavailable') {
        state.backupFailure = null;
      }
    },
    uploadFailureChanged(state, { payload }: PayloadAction<UploadFailure | null>) {
      state.uploadFailure = payload;
    },
  },
  selectors: {
    selectCloudSettings: (state) => state.settings,
    selectInstallationId: (state) => state.settings?.installationId ?? null,
    selectIsAutomatic: (state) => state.settings?.isAutomatic ?? false,
    selectLatestBackup: (state) => state.settings?.latestBackup ?? null,
    selectIsUploadPending: (state) => state.settings?.latestBackup?.isUploaded === false,
    selectIsBackingUp: (state) => state.isBackingUp,
    selectUploadFailure: (state) => state.uploadFailure,
    selectCloudFailure: (state) =>
      state.isBackingUp ? null : (state.backupFailure ?? state.uploadFailure),
  },
});

export const {
  cloudSettingsChanged,
  backupStarted,
  backupEnded,
  cloudBecameAvailable,
  uploadFailureChanged,
} = cloudBackupSlice.actions;
export const {
  selectCloudSettings,
  selectInstallationId,
  selectIsAutomatic,
  selectLatestBackup,
  selectIsUploadPending,
  selectIsBackingUp,
  selectUploadFailure,
  selectCloudFailure,
} = cloudBackupSlice.selectors;
