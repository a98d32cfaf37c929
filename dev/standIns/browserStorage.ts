import { FakeCloudBackup } from '../fakes/fakeCloudBackup';
import { FakeStorage } from '../fakes/fakeStorage';

export const STORAGE_ITEM_KEY = 'cuehop.storage';
const CLOUD_ITEM_KEY = 'cuehop.icloud';

function loadEntries(itemKey: string): Record<string, string> {
  return JSON.parse(localStorage.getItem(itemKey) ?? '{}') as Record<string, string>;
}

/** Keeps its entries across reloads. */
export class BrowserStorage extends FakeStorage {
  readonly isFirstVisit = localStorage.getItem(STORAGE_ITEM_KEY) === null;

  constructor() {
    super(loadEntries(STORAGE_ITEM_KEY));
  }

  override async setMany(entries: Record<string, string>): Promise<void> {
    await super.setMany(entries);
    this.replaceEntries(this.entries);
  }

  replaceEntries(entries: Record<string, string>): void {
    localStorage.setItem(STORAGE_ITEM_KEY, JSON.stringify(entries));
    this.entries = entries;
  }
}

/** Keeps its files across reloads and datasets. A reload completes the pending uploads. */
export class BrowserCloudBackup extends FakeCloudBackup {
  constructor() {
    super();
    Object.entries(loadEntries(CLOUD_ITEM_KEY)).forEach(([fileName, text]) => {
      this.container.files.set(fileName, text);
    });
  }

  override async createFile(fileName: string, text: string): Promise<void> {
    await super.createFile(fileName, text);
    this.saveFiles();
  }

  override async deleteFile(fileName: string): Promise<void> {
    await super.deleteFile(fileName);
    this.saveFiles();
  }

  private saveFiles(): void {
    const files = Object.fromEntries([...this.container.files, ...this.pendingUploads]);
    localStorage.setItem(CLOUD_ITEM_KEY, JSON.stringify(files));
  }
}
