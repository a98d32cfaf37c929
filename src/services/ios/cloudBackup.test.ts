import { FakeCloudBackup } from '../../../dev/fakes/fakeCloudBackup';
import { describeCloudBackupContract } from '../../../dev/testing/ios/cloudBackupContract';
import {
  addRemoteFile,
  cloudState,
  cloudStoreModule,
  updateFiles,
} from '../../../dev/testing/ios/cloudStoreMock';
import { createNativeError } from '../../../dev/testing/ios/nativeModules';
import { cloudBackup } from './cloudBackup';

const UPLOAD_ERROR_CODES = { storageFull: 4354, offline: 4355, failed: 512 };

function createIosHarness(usesPlaceholders) {
  cloudState.usesPlaceholders = usesPlaceholders;
  const isUploading = (file) => !file.isUploaded;
  const isDownloading = (file) => file.isDownloadRequested;
  return {
    cloudBackup,
    addRemoteFile,
    signOut() {
      cloudState.isSignedIn = false;
    },
    completeUploads: () => updateFiles(isUploading, { isUploaded: true }),
    failUploads: (error) =>
      updateFiles(isUploading, { uploadErrorCode: UPLOAD_ERROR_CODES[error] }),
    completeDownloads: () => updateFiles(isDownloading, { isDownloaded: true }),
    failDownloads: () => updateFiles(isDownloading, { downloadError: 'A localized description' }),
  };
}

function createFakeHarness() {
  const fake = Object.assign(new FakeCloudBackup(), { isUploadPaused: true, downloadDelayMs: 1 });
  return {
    cloudBackup: fake,
    addRemoteFile(fileName, text) {
      fake.container.files.set(fileName, text);
    },
    signOut() {
      fake.isSignedIn = false;
    },
    completeUploads: () => fake.completeUploads(),
    failUploads(error) {
      fake.uploadError = error;
    },
    completeDownloads: () => jest.runAllTimersAsync(),
    failDownloads() {
      fake.shouldFailDownloads = true;
      return jest.runAllTimersAsync();
    },
  };
}

describeCloudBackupContract('iOS 16, with placeholders', () => createIosHarness(true));
describeCloudBackupContract('iOS 17 and later', () => createIosHarness(false));
describeCloudBackupContract('the fake', createFakeHarness);

describe('cloudBackup', () => {
  test('is unavailable when the account has no container', async () => {
    cloudState.hasContainer = false;

    expect(await cloudBackup.isAvailable()).toBe(false);
    await expect(cloudBackup.listFileNames()).rejects.toMatchObject({ code: 'unavailable' });
  });

  test('becomes available after a sign-in without a restart', async () => {
    cloudState.isSignedIn = false;
    await cloudBackup.isAvailable();

    cloudState.isSignedIn = true;

    expect(await cloudBackup.isAvailable()).toBe(true);
  });

  test('lists a file once beside its placeholder and omits hidden entries', async () => {
    addRemoteFile('a.json', '{}');
    cloudStoreModule.readDir.mockResolvedValueOnce([
      '/iCloud~com.cuehop.app/Documents/.a.json.icloud',
      '/iCloud~com.cuehop.app/Documents/a.json',
      '/iCloud~com.cuehop.app/Documents/.Trash',
    ]);

    expect(await cloudBackup.listFileNames()).toEqual(['a.json']);
  });

  test('reports an offline upload as waiting, not as failed', async () => {
    await cloudBackup.createFile('a.json', '{}');
    updateFiles(Boolean, { uploadErrorCode: UPLOAD_ERROR_CODES.offline });

    expect(await cloudBackup.getFileStatus('a.json')).toMatchObject({
      isUploaded: false,
      uploadError: null,
    });
  });

  test('treats a file that iCloud has not registered as local and waiting', async () => {
    cloudStoreModule.stat
      .mockRejectedValueOnce(createNativeError('ERR_NOT_EXIST'))
      .mockResolvedValueOnce({ name: 'a.json' });

    expect(await cloudBackup.getFileStatus('a.json')).toMatchObject({
      isDownloaded: true,
      isUploaded: false,
    });
  });

  test('rejects a failed listing instead of returning no files', async () => {
    addRemoteFile('a.json', '{}');
    cloudStoreModule.readDir.mockRejectedValueOnce(createNativeError('ERR_LIST_FILES'));

    await expect(cloudBackup.listFileNames()).rejects.toMatchObject({ code: 'failed' });
  });
});
