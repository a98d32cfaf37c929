import { fileURLToPath } from 'node:url';
import {
  files,
  fsModule,
  pickerModule,
  shareModule,
  stubPickedFile,
} from '../../../dev/testing/ios/fileModuleMocks';
import { createNativeError } from '../../../dev/testing/ios/nativeModules';
import { FileEncodingError } from '../fileTransfer';
import { fileTransfer } from './fileTransfer';

const TEXT = '{"name":"上班 🚇"}';
const BYTES = Buffer.from(TEXT);

describe('pickFile', () => {
  test.each(['backup.json', 'backup 2.json', '备份 (1).json', '100%20 #1?.json'])(
    'reads a file named %s',
    async (name) => {
      stubPickedFile(name, BYTES);

      const file = await fileTransfer.pickFile();

      expect([file.name, await file.readText()]).toEqual([name, TEXT]);
    },
  );

  test('measures a file whose size is null without reading it', async () => {
    stubPickedFile('备份 (1).json', BYTES, { size: null });

    const file = await fileTransfer.pickFile();

    expect(file.sizeBytes).toBe(BYTES.length);
    expect(fsModule.readFile).not.toHaveBeenCalled();
  });

  test('takes a null name from the URI', async () => {
    stubPickedFile('备份 (1).json', BYTES, { name: null });

    expect((await fileTransfer.pickFile()).name).toBe('备份 (1).json');
  });

  test('keeps a BOM', async () => {
    stubPickedFile('backup.json', Buffer.from(`\uFEFF${TEXT}`));

    expect(await (await fileTransfer.pickFile()).readText()).toBe(`\uFEFF${TEXT}`);
  });

  test.each([
    ['UTF-16LE', Buffer.from(`\uFEFF${TEXT}`, 'utf16le')],
    ['UTF-16BE', Buffer.from(`\uFEFF${TEXT}`, 'utf16le').swap16()],
    ['Latin-1', Buffer.from('{"name":"Café"}', 'latin1')],
  ])('rejects %s with FileEncodingError', async (_encoding, bytes) => {
    stubPickedFile('backup.json', bytes);

    const file = await fileTransfer.pickFile();

    await expect(file.readText()).rejects.toBeInstanceOf(FileEncodingError);
  });

  test('does not report a read failure as an encoding error', async () => {
    stubPickedFile('backup.json', BYTES);
    const file = await fileTransfer.pickFile();
    files.clear();

    await expect(file.readText()).rejects.toMatchObject({ code: 'ENOENT' });
  });

  test('deletes the temporary copy on release', async () => {
    stubPickedFile('备份 (1).json', BYTES);

    await (await fileTransfer.pickFile()).release();

    expect(files.size).toBe(0);
  });

  test('resolves a release when the copy is already gone', async () => {
    stubPickedFile('backup.json', BYTES);
    const file = await fileTransfer.pickFile();
    files.clear();

    await expect(file.release()).resolves.toBeUndefined();
  });

  test('asks for a copy, never the original', async () => {
    stubPickedFile('backup.json', BYTES);

    await fileTransfer.pickFile();

    expect(pickerModule.pick).toHaveBeenCalledWith(expect.objectContaining({ mode: 'import' }));
  });

  test('resolves null when the user cancels', async () => {
    pickerModule.pick.mockRejectedValueOnce(createNativeError('OPERATION_CANCELED'));

    expect(await fileTransfer.pickFile()).toBeNull();
  });

  test('resolves null when the picker is already open', async () => {
    pickerModule.pick.mockRejectedValueOnce(createNativeError('ASYNC_OP_IN_PROGRESS'));

    expect(await fileTransfer.pickFile()).toBeNull();
  });

  test('rejects when the picker fails', async () => {
    pickerModule.pick.mockRejectedValueOnce(createNativeError('NULL_PRESENTER'));

    await expect(fileTransfer.pickFile()).rejects.toMatchObject({ code: 'NULL_PRESENTER' });
  });
});

describe('shareTextFile', () => {
  test.each(['cuehop-backup-2027-01-12.json', '备份 #1.json'])(
    'offers %s as a UTF-8 file with no message',
    async (fileName) => {
      let offer;
      shareModule.open.mockImplementationOnce(async ({ urls, message }) => {
        const path = fileURLToPath(urls[0]);
        offer = { fileName: path.split('/').pop(), text: files.get(path).toString(), message };
        return { success: true, message: '' };
      });

      await fileTransfer.shareTextFile(fileName, TEXT);

      expect(offer).toEqual({ fileName, text: TEXT, message: undefined });
    },
  );

  test.each([
    ['shared', true],
    ['cancelled', false],
  ])('resolves "%s" and deletes the temporary file', async (expectedResult, success) => {
    shareModule.open.mockResolvedValueOnce({ success, message: '' });

    expect(await fileTransfer.shareTextFile('backup.json', TEXT)).toBe(expectedResult);
    expect(files.size).toBe(0);
  });

  test('deletes the temporary file when sharing fails', async () => {
    shareModule.open.mockRejectedValueOnce(createNativeError('error', 'activityError'));

    await expect(fileTransfer.shareTextFile('backup.json', TEXT)).rejects.toThrow('activityError');
    expect(files.size).toBe(0);
  });
});
