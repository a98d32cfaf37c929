const FILE_NAME = 'cuehop-backup-1.json';
const TEXT = '{"name":"上班 🚇"}';

/**
 * The behaviour that every `CloudBackup` has. `createHarness` returns the subject as `cloudBackup`
 * with functions that play iCloud's part. Transfers stay pending until one of them is called.
 */
export function describeCloudBackupContract(name, createHarness) {
  describe(`CloudBackup contract: ${name}`, () => {
    let harness;
    let cloudBackup;

    beforeEach(() => {
      harness = createHarness();
      cloudBackup = harness.cloudBackup;
    });

    describe('an empty container', () => {
      test('is available', async () => {
        expect(await cloudBackup.isAvailable()).toBe(true);
      });

      test('lists no files', async () => {
        expect(await cloudBackup.listFileNames()).toEqual([]);
      });

      test.each(['getFileStatus', 'startDownload', 'readFile'])('rejects %s', async (method) => {
        await expect(cloudBackup[method](FILE_NAME)).rejects.toMatchObject({
          name: 'CloudBackupError',
          code: 'failed',
        });
      });
    });

    describe('without an account', () => {
      beforeEach(() => harness.signOut());

      test('is unavailable', async () => {
        expect(await cloudBackup.isAvailable()).toBe(false);
      });

      test.each([
        'listFileNames',
        'getFileStatus',
        'startDownload',
        'readFile',
        'createFile',
        'deleteFile',
      ])('rejects %s as unavailable', async (method) => {
        await expect(cloudBackup[method](FILE_NAME, TEXT)).rejects.toMatchObject({
          name: 'CloudBackupError',
          code: 'unavailable',
        });
      });
    });

    describe('a file created on this device', () => {
      beforeEach(() => cloudBackup.createFile(FILE_NAME, TEXT));

      test('is listed', async () => {
        expect(await cloudBackup.listFileNames()).toEqual([FILE_NAME]);
      });

      test('is readable at once', async () => {
        expect(await cloudBackup.readFile(FILE_NAME)).toBe(TEXT);
      });

      test('waits to upload', async () => {
        expect(await cloudBackup.getFileStatus(FILE_NAME)).toEqual({
          isDownloaded: true,
          hasDownloadFailed: false,
          isUploaded: false,
          uploadError: null,
        });
      });

      test('reports its completed upload', async () => {
        harness.completeUploads();
        expect(await cloudBackup.getFileStatus(FILE_NAME)).toMatchObject({ isUploaded: true });
      });

      test.each(['storageFull', 'failed'])('reports the upload error %s', async (uploadError) => {
        harness.failUploads(uploadError);
        expect(await cloudBackup.getFileStatus(FILE_NAME)).toMatchObject({
          isUploaded: false,
          uploadError,
        });
      });

      test('is not overwritten', async () => {
        await expect(cloudBackup.createFile(FILE_NAME, '{}')).rejects.toMatchObject({
          code: 'failed',
        });
        expect(await cloudBackup.readFile(FILE_NAME)).toBe(TEXT);
      });

      test('is deleted without affecting another file', async () => {
        await cloudBackup.createFile('cuehop-backup-2.json', TEXT);
        await cloudBackup.deleteFile(FILE_NAME);
        expect(await cloudBackup.listFileNames()).toEqual(['cuehop-backup-2.json']);
      });
    });

    describe('a file uploaded by another device', () => {
      beforeEach(() => harness.addRemoteFile(FILE_NAME, TEXT));

      test('is listed under its own name', async () => {
        expect(await cloudBackup.listFileNames()).toEqual([FILE_NAME]);
      });

      test('is uploaded but not downloaded', async () => {
        expect(await cloudBackup.getFileStatus(FILE_NAME)).toEqual({
          isDownloaded: false,
          hasDownloadFailed: false,
          isUploaded: true,
          uploadError: null,
        });
      });

      test('is not downloaded yet when startDownload resolves', async () => {
        await cloudBackup.startDownload(FILE_NAME);
        expect(await cloudBackup.getFileStatus(FILE_NAME)).toMatchObject({ isDownloaded: false });
      });

      test('is readable after its download', async () => {
        await cloudBackup.startDownload(FILE_NAME);
        await harness.completeDownloads();
        expect(await cloudBackup.getFileStatus(FILE_NAME)).toMatchObject({ isDownloaded: true });
        expect(await cloudBackup.readFile(FILE_NAME)).toBe(TEXT);
      });

      test('reports a failed download', async () => {
        await cloudBackup.startDownload(FILE_NAME);
        await harness.failDownloads();
        expect(await cloudBackup.getFileStatus(FILE_NAME)).toMatchObject({
          isDownloaded: false,
          hasDownloadFailed: true,
        });
      });

      test('is not overwritten before its download', async () => {
        await expect(cloudBackup.createFile(FILE_NAME, '{}')).rejects.toMatchObject({
          code: 'failed',
        });
      });

      test('can be deleted before its download', async () => {
        await cloudBackup.deleteFile(FILE_NAME);
        expect(await cloudBackup.listFileNames()).toEqual([]);
      });
    });
  });
}
