export type CloudErrorCode = 'unavailable' | 'storageFull' | 'failed';

export class CloudBackupError extends Error {
  readonly code: CloudErrorCode;

  constructor(code: CloudErrorCode, message: string) {
    super(message);
    this.name = 'CloudBackupError';
    this.code = code;
  }
}

export interface CloudFileStatus {
  /** The current contents are on this device, so `readFile` can succeed. */
  isDownloaded: boolean;
  hasDownloadFailed: boolean;
  isUploaded: boolean;
  uploadError: 'storageFull' | 'failed' | null;
}

/** The backup directory of the app's iCloud container. Methods reject with `CloudBackupError`. */
export interface CloudBackup {
  isAvailable(): Promise<boolean>;
  /** Includes files that are not downloaded. On a new device the listing fills late. */
  listFileNames(): Promise<string[]>;
  getFileStatus(fileName: string): Promise<CloudFileStatus>;
  /** Resolves once the download is requested. Poll `getFileStatus` for its completion. */
  startDownload(fileName: string): Promise<void>;
  readFile(fileName: string): Promise<string>;
  /** Atomic. Rejects if `fileName` exists. Resolves before the upload. */
  createFile(fileName: string, text: string): Promise<void>;
  deleteFile(fileName: string): Promise<void>;
}
