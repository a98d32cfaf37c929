/** The file's bytes are not valid UTF-8. */
export class FileEncodingError extends Error {
  constructor(fileName: string) {
    super(`File "${fileName}" is not valid UTF-8`);
    this.name = 'FileEncodingError';
  }
}

export interface PickedFile {
  name: string;
  sizeBytes: number;
  /** Decodes UTF-8 and keeps a BOM. Rejects with `FileEncodingError` for another encoding. */
  readText(): Promise<string>;
  /** Deletes the app's temporary copy. Never rejects. */
  release(): Promise<void>;
}

export interface FileTransfer {
  /**
   * Offers a temporary file in the share sheet and deletes it afterwards.
   * Can stay pending forever if called during a screen transition.
   */
  shareTextFile(fileName: string, text: string): Promise<'shared' | 'cancelled'>;
  /** Resolves null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
}
