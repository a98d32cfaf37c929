import { FileEncodingError, type PickedFile } from '../../src/services/fileTransfer';
import { FakeFileTransfer } from '../fakes/fakeFileTransfer';

function downloadText(fileName: string, text: string): void {
  const link = document.createElement('a');
  link.download = fileName;
  link.href = URL.createObjectURL(new Blob([text], { type: 'application/json' }));
  link.click();
  URL.revokeObjectURL(link.href);
}

function chooseFile(): Promise<File | null> {
  const input = document.createElement('input');
  input.type = 'file';
  return new Promise((resolve) => {
    input.addEventListener('change', () => resolve(input.files?.[0] ?? null));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  });
}

async function readUtf8Text(file: File): Promise<string> {
  const bytes = await file.arrayBuffer();
  try {
    return new TextDecoder('utf-8', { fatal: true, ignoreBOM: true }).decode(bytes);
  } catch {
    throw new FileEncodingError(file.name);
  }
}

/** Sharing downloads the file, and picking opens the browser's file chooser. */
export class BrowserFileTransfer extends FakeFileTransfer {
  override async shareTextFile(fileName: string, text: string): Promise<'shared' | 'cancelled'> {
    const result = await super.shareTextFile(fileName, text);
    if (result === 'shared') {
      downloadText(fileName, text);
    }
    return result;
  }

  override async pickFile(): Promise<PickedFile | null> {
    const file = await chooseFile();
    return (
      file && {
        name: file.name,
        sizeBytes: file.size,
        readText: () => readUtf8Text(file),
        release: () => Promise.resolve(),
      }
    );
  }
}
