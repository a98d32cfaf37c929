import { stubPickedFile } from '../../../dev/testing/ios/fileModuleMocks';
import { getCommuterConfiguration } from '../../../dev/testing/getCommuterConfiguration';
import { createTestServices, startTestApp } from '../../../dev/testing/startTestApp';
import { serializeBackup } from '../../domain/backup/serializeBackup';
import { MAX_FILE_SIZE_BYTES } from '../../domain/model/limits';
import { fileTransfer as iosFileTransfer } from '../../services/ios/fileTransfer';
import { exportBackup, exportRawData, pickBackupFile } from './fileThunks';

const configuration = getCommuterConfiguration();
const backupText = serializeBackup(configuration, 0);

async function runThunk(services, thunk) {
  return (await startTestApp(services)).dispatch(thunk);
}

describe('exportBackup', () => {
  test('shares the whole configuration', async () => {
    const services = createTestServices(configuration);

    await runThunk(services, exportBackup());

    expect(JSON.parse(services.fileTransfer.sharedFiles[0].text)).toMatchObject(configuration);
  });

  test('names the file with the local date', async () => {
    const services = createTestServices(configuration);
    services.clock.setTime('2027-01-13T01:00:00+08:00');

    await runThunk(services, exportBackup());

    expect(services.fileTransfer.sharedFiles[0].fileName).toBe('cuehop-backup-2027-01-13.json');
  });
});

describe('exportRawData', () => {
  test('shares corrupt documents and the undo snapshot verbatim', async () => {
    const services = createTestServices(configuration);
    services.storage.entries.scenes = '[{"id":';
    services.storage.entries.undoSnapshot = '{"replacedBy":"file"}';

    await runThunk(services, exportRawData());

    expect(JSON.parse(services.fileTransfer.sharedFiles[0].text)).toEqual(services.storage.entries);
  });

  test('reports a storage that cannot be read', async () => {
    const services = createTestServices(configuration);
    services.storage.shouldFailReads = true;

    expect(await runThunk(services, exportRawData())).toBe('readFailed');
  });
});

describe('pickBackupFile', () => {
  async function pickFile(file) {
    const services = createTestServices();
    services.fileTransfer.nextFile = file;
    const result = await runThunk(services, pickBackupFile());
    return { result, pickedFile: services.fileTransfer.pickedFiles[0] };
  }

  test('refuses an oversized file without reading it', async () => {
    const { result, pickedFile } = await pickFile({ text: '', sizeBytes: MAX_FILE_SIZE_BYTES + 1 });

    expect([result.error.code, pickedFile.wasRead]).toEqual(['tooLarge', false]);
  });

  test('reads a file of exactly the maximum size', async () => {
    const { result } = await pickFile({ text: backupText, sizeBytes: MAX_FILE_SIZE_BYTES });

    expect(result.ok).toBe(true);
  });

  test.each([
    ['a valid file', { text: backupText }],
    ['an oversized file', { text: '', sizeBytes: MAX_FILE_SIZE_BYTES + 1 }],
    ['an unreadable file', { text: '', readError: 'failed' }],
  ])('releases the temporary copy of %s', async (_description, file) => {
    expect((await pickFile(file)).pickedFile.wasReleased).toBe(true);
  });

  test('reports a picker that fails', async () => {
    const services = createTestServices();
    services.fileTransfer.shouldFailPick = true;

    expect((await runThunk(services, pickBackupFile())).error.code).toBe('readFailed');
  });
});

describe('pickBackupFile on the iOS service', () => {
  function pickBytes(fileName, bytes) {
    stubPickedFile(fileName, bytes);
    const services = createTestServices(undefined, { fileTransfer: iosFileTransfer });
    return runThunk(services, pickBackupFile());
  }

  test('reads a file named 备份 (1).json that starts with a BOM', async () => {
    const result = await pickBytes('备份 (1).json', Buffer.from(`\ufeff${backupText}`));

    expect(result.backup).toMatchObject(configuration);
  });

  test('names truncation as a cause for a file cut inside a character', async () => {
    const bytes = Buffer.from(backupText);

    const result = await pickBytes('backup.json', bytes.subarray(0, bytes.indexOf('🚇') + 2));

    expect(result.error.message).toContain('incomplete');
  });

  test('identifies UTF-16', async () => {
    const result = await pickBytes('backup.json', Buffer.from(`\ufeff${backupText}`, 'utf16le'));

    expect(result.error.code).toBe('wrongEncoding');
  });
});
