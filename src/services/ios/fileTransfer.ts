import {
  errorCodes,
  pick,
  types,
  type DocumentPickerResponse,
} from '@react-native-documents/picker';
import { readFile, stat, TemporaryDirectoryPath, unlink, writeFile } from 'react-native-fs';
import { FileEncodingError, type FileTransfer, type PickedFile } from '../fileTransfer';
import { Share } from './deferred/share';
import { getErrorCode } from './getErrorCode';

async function deleteTemporaryFile(path: string): Promise<void> {
  try {
    await unlink(path);
  } catch {
    // The file is already gone, or iOS removes it when it purges the temporary directory.
  }
}

async function readUtf8File(path: string, fileName: string): Promise<string> {
  try {
    return await readFile(path, 'utf8');
  } catch (error) {
    // react-native-fs decodes in JavaScript, so only a decoding error has no native code.
    throw getErrorCode(error) === null ? new FileEncodingError(fileName) : error;
  }
}

async function createPickedFile({ uri, name, size }: DocumentPickerResponse): Promise<PickedFile> {
  // react-native-fs strips "file://" but does not decode percent escapes.
  const path = decodeURIComponent(uri);
  const fileName = name ?? path.slice(path.lastIndexOf('/') + 1);
  return {
    name: fileName,
    sizeBytes: size ?? (await stat(path)).size,
    readText: () => readUtf8File(path, fileName),
    release: () => deleteTemporaryFile(path),
  };
}

export const fileTransfer: FileTransfer = {
  async shareTextFile(fileName, text) {
    // TemporaryDirectoryPath is NSTemporaryDirectory(), which ends with a slash.
    const path = TemporaryDirectoryPath + fileName;
    const url = `file://${TemporaryDirectoryPath}${encodeURIComponent(fileName)}`;
    try {
      await writeFile(path, text, 'utf8');
      const { success } = await Share.open({ url, failOnCancel: false });
      return success ? 'shared' : 'cancelled';
    } finally {
      await deleteTemporaryFile(path);
    }
  },

  async pickFile() {
    try {
      // Import mode returns a temporary copy, so `release` never deletes the user's own file.
      const [document] = await pick({ mode: 'import', type: [types.json, types.plainText] });
      return await createPickedFile(document);
    } catch (error) {
      // IN_PROGRESS: a second tap while the picker opens. The first call delivers the file.
      const code = getErrorCode(error);
      if (code === errorCodes.OPERATION_CANCELED || code === errorCodes.IN_PROGRESS) return null;
      throw error;
    }
  },
};
