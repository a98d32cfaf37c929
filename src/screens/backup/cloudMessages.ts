import type { BackupFailure, UploadFailure } from '../../store/cloudBackup/cloudBackupSlice';
import type { DownloadFailure } from '../../store/cloudBackup/restoreThunks';

export interface FailureDescription {
  title: string;
  message: string;
}

type CloudFailure = BackupFailure | UploadFailure | DownloadFailure | 'listFailed';

export const CLOUD_FAILURES: Record<CloudFailure, FailureDescription> = {
  unavailable: {
    title: 'iCloud unavailable',
    message:
      'Open the Settings app and sign in to your Apple Account. Under iCloud, turn on iCloud Drive and allow Cuehop.',
  },
  settingsFailed: {
    title: 'Couldn’t back up',
    message: 'This iPhone’s storage didn’t answer. Try again.',
  },
  writeFailed: {
    title: 'Couldn’t back up',
    message: 'Your earlier backups are safe. Check that this iPhone has free space and try again.',
  },
  storageFull: {
    title: 'iCloud storage is full',
    message: 'The backup can’t upload until you free up some space in iCloud.',
  },
  uploadFailed: {
    title: 'Upload failed',
    message: 'The latest backup is only on this iPhone. iCloud will keep trying.',
  },
  statusFailed: {
    title: 'Couldn’t confirm the upload',
    message: 'The latest backup may not be in iCloud. Back up again.',
  },
  pruneFailed: {
    title: 'Couldn’t remove older backups',
    message: 'The new backup is in iCloud. Cuehop will try again after the next one.',
  },
  missing: {
    title: 'That backup isn’t in iCloud',
    message: 'It was deleted, or the Apple Account has changed. Back up again.',
  },
  listFailed: {
    title: 'Couldn’t list your backups',
    message: 'iCloud didn’t answer. Check your connection and try again.',
  },
  downloadFailed: {
    title: 'Download failed',
    message: 'Check your connection, then tap to try again.',
  },
  readFailed: {
    title: 'Couldn’t open this backup',
    message: 'Tap to try again, or choose another one.',
  },
  unreadable: {
    title: 'This backup is unreadable',
    message: 'The file is damaged. Choose another one.',
  },
  newerVersion: {
    title: 'Made by a newer Cuehop',
    message: 'Update the app to restore it, or choose an older backup.',
  },
};
