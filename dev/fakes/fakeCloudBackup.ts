import {
  CloudBackupError,
  type CloudBackup,
  type CloudErrorCode,
  type CloudFileStatus,
} from '../../src/services/cloudBackup';
import { waitForDelay } from './timing';

export type CloudOperation = keyof CloudBackup;

/** The uploaded files of one iCloud account. Give it to one `FakeCloudBackup` per device. */
export class FakeCloudContainer {
  /** File name to text. Setting an entry models an upload from another device. */
  readonly files = new Map<string, string>();

  /** Truncates the file, so that it is no longer valid JSON. */
  corruptFile(fileName: string): void {
    const text = this.files.get(fileName);
    if (text === undefined) {
      throw new Error(`fileName "${fileName}" is not in the container`);
    }
    this.files.set(fileName, text.slice(0, text.length / 2));
  }
}

/** One device's view of a container. */
export class FakeCloudBackup implements CloudBackup {
  readonly container: FakeCloudContainer;
  isSignedIn = true;
  /** Applies to every call. */
  callDelayMs = 0;
  /** Files from other devices are listed this long after the first `listFileNames` call. */
  listingDelayMs = 0;
  downloadDelayMs = 0;
  shouldFailDownloads = false;
  /** Keeps new files waiting to upload until `completeUploads`. */
  isUploadPaused = false;
  /** `storageFull` models a full account: `createFile` succeeds and the upload does not. */
  uploadError: CloudFileStatus['uploadError'] = null;
  /** Makes a method reject with a code, for example `{ createFile: 'failed' }`. */
  failures: Partial<Record<CloudOperation, CloudErrorCode>> = {};
  readonly calls: { operation: CloudOperation; fileName?: string }[] = [];
  /** File name to text, for the files that exist on this device only. */
  readonly pendingUploads = new Map<string, string>();

  private firstListingMs: number | null = null;
  private readonly downloadedFileNames = new Set<string>();
  private readonly failedDownloadFileNames = new Set<string>();

  constructor(container = new FakeCloudContainer()) {
    this.container = container;
  }

  async isAvailable(): Promise<boolean> {
    await this.startCall('isAvailable');
    return this.isSignedIn;
  }

  async listFileNames(): Promise<string[]> {
    await this.startCall('listFileNames');
    this.firstListingMs ??= Date.now();
    const isListingComplete = Date.now() - this.firstListingMs >= this.listingDelayMs;
    return [...this.container.files.keys(), ...this.pendingUploads.keys()].filter(
      (fileName) => isListingComplete || this.downloadedFileNames.has(fileName),
    );
  }

  async getFileStatus(fileName: string): Promise<CloudFileStatus> {
    await this.startCall('getFileStatus', fileName);
    this.getText(fileName);
    const isUploaded = !this.pendingUploads.has(fileName);
    return {
      isDownloaded: this.downloadedFileNames.has(fileName),
      hasDownloadFailed: this.failedDownloadFileNames.has(fileName),
      isUploaded,
      uploadError: isUploaded ? null : this.uploadError,
    };
  }

  async startDownload(fileName: string): Promise<void> {
    await this.startCall('startDownload', fileName);
    this.getText(fileName);
    if (!this.downloadedFileNames.has(fileName)) {
      this.failedDownloadFileNames.delete(fileName);
      void waitForDelay(this.downloadDelayMs).then(() => {
        const { shouldFailDownloads, failedDownloadFileNames, downloadedFileNames } = this;
        (shouldFailDownloads ? failedDownloadFileNames : downloadedFileNames).add(fileName);
      });
    }
  }

  async readFile(fileName: string): Promise<string> {
    await this.startCall('readFile', fileName);
    if (!this.downloadedFileNames.has(fileName)) {
      throw new CloudBackupError('failed', `File "${fileName}" is not downloaded`);
    }
    return this.getText(fileName);
  }

  async createFile(fileName: string, text: string): Promise<void> {
    await this.startCall('createFile', fileName);
    if (this.pendingUploads.has(fileName) || this.container.files.has(fileName)) {
      throw new CloudBackupError('failed', `File "${fileName}" exists`);
    }
    this.downloadedFileNames.add(fileName);
    const canUpload = !this.isUploadPaused && this.uploadError === null;
    (canUpload ? this.container.files : this.pendingUploads).set(fileName, text);
  }

  async deleteFile(fileName: string): Promise<void> {
    await this.startCall('deleteFile', fileName);
    this.getText(fileName);
    this.container.files.delete(fileName);
    this.pendingUploads.delete(fileName);
    this.downloadedFileNames.delete(fileName);
  }

  /** Clears `isUploadPaused` and `uploadError`, and uploads every pending file. */
  completeUploads(): void {
    this.isUploadPaused = false;
    this.uploadError = null;
    this.pendingUploads.forEach((text, fileName) => this.container.files.set(fileName, text));
    this.pendingUploads.clear();
  }

  private getText(fileName: string): string {
    const text = this.pendingUploads.get(fileName) ?? this.container.files.get(fileName);
    if (text === undefined) {
      throw new CloudBackupError('failed', `File "${fileName}" does not exist`);
    }
    return text;
  }

  private async startCall(operation: CloudOperation, fileName?: string): Promise<void> {
    this.calls.push({ operation, fileName });
    await waitForDelay(this.callDelayMs);
    if (!this.isSignedIn && operation !== 'isAvailable') {
      throw new CloudBackupError('unavailable', `${operation} failed: isSignedIn is false`);
    }
    const code = this.failures[operation];
    if (code !== undefined) {
      throw new CloudBackupError(code, `${operation} failed with code "${code}"`);
    }
  }
}
