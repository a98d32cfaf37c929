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
      it('is available', async () => {
        expect(await cloudBackup.isAvailable()).toBe(true);
      });

      it('lists no files', async () => {
        expect(await cloudBackup.listFileNames()).toEqual([]);
      });

      it.each(['getFileStatus', 'startDownload', 'readFile'])('rejects %s', async (method) => {
        await expect(cloudBackup[method](FILE_NAME)).rejects.toMatchObject({
          name: 'CloudBackupError',
          code: 'failed',
        });
      });
    });

    describe('without an account', () => {
      beforeEach(() => harness.signOut());

      it('is unavailable', async () => {
        expect(await cloudBackup.isAvailable()).toBe(false);
      });

      it.each([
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

      it('is listed', async () => {
        expect(await cloudBackup.listFileNames()).toEqual([FILE_NAME]);
      });

      it('is readable at once', async () => {
        expect(await cloudBackup.readFile(FILE_NAME)).toBe(TEXT);
      });

      it('waits to upload', async () => {
        expect(await cloudBackup.getFileStatus(FILE_NAME)).toEqual({
          isDownloaded: true,
          hasDownloadFailed: false,
          isUploaded: false,
          uploadError: null,
        });
      });

      it('reports its completed upload', async () => {
        harness.completeUploads();
        expect(await cloudBackup.getFileStatus(FILE_NAME)).toMatchObject({ isUploaded: true });
      });

      it.each(['storageFull', 'failed'])('reports the upload error %s', async (uploadError) => {
        harness.failUploads(uploadError);
        expect(await cloudBackup.getFileStatus(FILE_NAME)).toMatchObject({
          isUploaded: false,
          uploadError,
        });
      });

      it('is not overwritten', async () => {
        await expect(cloudBackup.createFile(FILE_NAME, '{}')).rejects.toMatchObject({
          code: 'failed',
        });
        expect(await cloudBackup.readFile(FILE_NAME)).toBe(TEXT);
      });

      it('is deleted without affecting another file', async () => {
        await cloudBackup.createFile('cuehop-backup-2.json', TEXT);
        await cloudBackup.deleteFile(FILE_NAME);
        expect(await cloudBackup.listFileNames()).toEqual(['cuehop-backup-2.json']);
      });
    });

    describe('a file uploaded by another device', () => {
      beforeEach(() => harness.addRemoteFile(FILE_NAME, TEXT));

      it('is listed under its own name', async () => {
        expect(await cloudBackup.listFileNames()).toEqual([FILE_NAME]);
      });

      it('is uploaded but not downloaded', async () => {
        expect(await cloudBackup.getFileStatus(FILE_NAME)).toEqual({
          isDownloaded: false,
          hasDownloadFailed: false,
          isUploaded: true,
          uploadError: null,
        });
      });

      it('is not downloaded yet when startDownload resolves', async () => {
        await cloudBackup.startDownload(FILE_NAME);
        expect(await cloudBackup.getFileStatus(FILE_NAME)).toMatchObject({ isDownloaded: false });
      });

      it('is readable after its download', async () => {
        await cloudBackup.startDownload(FILE_NAME);
        await harness.completeDownloads();
        expect(await cloudBackup.getFileStatus(FILE_NAME)).toMatchObject({ isDownloaded: true });
        expect(await cloudBackup.readFile(FILE_NAME)).toBe(TEXT);
      });

      it('reports a failed download', async () => {
        await cloudBackup.startDownload(FILE_NAME);
        await harness.failDownloads();
        expect(await cloudBackup.getFileStatus(FILE_NAME)).toMatchObject({
          isDownloaded: false,
          hasDownloadFailed: true,
        });
      });

      it('is not overwritten before its download', async () => {
        await expect(cloudBackup.createFile(FILE_NAME, '{}')).rejects.toMatchObject({
          code: 'failed',
        });
      });

      it('can be deleted before its download', async () => {
        await cloudBackup.deleteFile(FILE_NAME);
        expect(await cloudBackup.listFileNames()).toEqual([]);
      });
    });
  });
}
