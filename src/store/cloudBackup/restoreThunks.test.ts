import { buildConfiguration } from '../../../dev/testing/builders';
import { advanceTimers, createTestServices, startTestApp } from '../../../dev/testing/startTestApp';
import { serializeBackup } from '../../domain/backup/serializeBackup';
import { CloudBackupError } from '../../services/cloudBackup';
import { downloadBackup, watchCloudFiles } from './restoreThunks';

const FILE_NAME = 'backup.json';
const { signal } = new AbortController();

let cloud;
let store;

beforeEach(async () => {
  const services = createTestServices();
  cloud = services.cloudBackup;
  cloud.container.files.set(FILE_NAME, serializeBackup(buildConfiguration(), 0));
  cloud.downloadDelayMs = 3000;
  store = await startTestApp(services);
});

async function runUntilTimeout(thunk) {
  const result = store.dispatch(thunk);
  await advanceTimers(30_000);
  return result;
}

test('a download continues after the error that its previous attempt left', async () => {
  const getFileStatus = cloud.getFileStatus.bind(cloud);
  cloud.getFileStatus = async (fileName) => {
    const status = await getFileStatus(fileName);
    return { ...status, hasDownloadFailed: !status.isDownloaded };
  };

  expect((await runUntilTimeout(downloadBackup(FILE_NAME, signal))).ok).toBe(true);
});

test('a download continues after a rejected status check', async () => {
  setTimeout(() => (cloud.failures = { getFileStatus: 'failed' }), 900);
  setTimeout(() => (cloud.failures = {}), 1100);

  expect((await runUntilTimeout(downloadBackup(FILE_NAME, signal))).ok).toBe(true);
});

test('a download ends when iCloud becomes unavailable', async () => {
  setTimeout(() => (cloud.isSignedIn = false), 900);

  expect((await runUntilTimeout(downloadBackup(FILE_NAME, signal))).failure).toBe('unavailable');
});

test('a search continues after a rejected listing', async () => {
  jest
    .spyOn(cloud, 'listFileNames')
    .mockRejectedValueOnce(new CloudBackupError('failed', 'Rejected'));

  expect(await runUntilTimeout(watchCloudFiles(jest.fn(), signal))).toBe('complete');
});
