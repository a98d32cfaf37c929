import {
  FileEncodingError,
  type FileTransfer,
  type PickedFile,
} from '../../src/services/fileTransfer';
import { Barrier } from './timing';

export interface FakeFile {
  text: string;
  /** Defaults to "backup.json". */
  name?: string;
  /** Defaults to the length of `text` in UTF-8. */
  sizeBytes?: number;
  readError?: 'encoding' | 'failed';
}

class FakePickedFile implements PickedFile {
  readonly name: string;
  readonly sizeBytes: number;
  wasRead = false;
  wasReleased = false;
  private readonly file: FakeFile;

  constructor(file: FakeFile) {
    this.file = file;
    this.name = file.name ?? 'backup.json';
    this.sizeBytes = file.sizeBytes ?? new TextEncoder().encode(file.text).length;
  }

  readText(): Promise<string> {
    this.wasRead = true;
    if (this.file.readError === 'encoding') {
      return Promise.reject(new FileEncodingError(this.name));
    }
    if (this.file.readError === 'failed' || this.wasReleased) {
      return Promise.reject(new Error(`File "${this.name}" is not readable`));
    }
    return Promise.resolve(this.file.text);
  }

  release(): Promise<void> {
    this.wasReleased = true;
    return Promise.resolve();
  }
}

export class FakeFileTransfer implements FileTransfer {
  shareResult: 'shared' | 'cancelled' | 'failed' = 'shared';
  /** Pause it for a share that never settles. */
  readonly shareBarrier = new Barrier();
  /** The arguments of every `shareTextFile` call, whatever its result. */
  readonly sharedFiles: { fileName: string; text: string }[] = [];

  /** What `pickFile` returns until it is changed. Null: the user cancels. */
  nextFile: FakeFile | null = null;
  shouldFailPick = false;
  readonly pickBarrier = new Barrier();
  pickCount = 0;
  readonly pickedFiles: FakePickedFile[] = [];

  async shareTextFile(fileName: string, text: string): Promise<'shared' | 'cancelled'> {
    this.sharedFiles.push({ fileName, text });
    await this.shareBarrier.waitUntilReleased();
    if (this.shareResult === 'failed') {
      throw new Error('shareTextFile failed: shareResult is "failed"');
    }
    return this.shareResult;
  }

  async pickFile(): Promise<PickedFile | null> {
    this.pickCount += 1;
    await this.pickBarrier.waitUntilReleased();
    if (this.shouldFailPick) {
      throw new Error('pickFile failed: shouldFailPick is true');
    }
    if (this.nextFile === null) {
      return null;
    }
    const pickedFile = new FakePickedFile(this.nextFile);
    this.pickedFiles.push(pickedFile);
    return pickedFile;
  }
}
