import { screen } from '@testing-library/react-native';
import { FakeCloudBackup } from '../../../dev/fakes/fakeCloudBackup';
import { buildCommand, buildConfiguration, buildId } from '../../../dev/testing/builders';
import {
  advanceTime,
  openTab,
  pressButton,
  reactivateApp,
  renderApp,
} from '../../../dev/testing/renderApp';
import { getCommuterConfiguration } from '../../../dev/testing/getCommuterConfiguration';
import { createTestServices } from '../../../dev/testing/startTestApp';
import { createCloudFileName } from '../../domain/backup/cloudFiles';
import { serializeBackup } from '../../domain/backup/serializeBackup';
import { selectCommands } from '../../store/configuration/selectors';

const REVIEW_TITLE = 'Restore this backup?';
const NEWER_BACKUP_NAME = 'Yesterday, 21:14';
const OLDER_BACKUP_NAME = '8 Jan, 07:55';

const localCommand = buildCommand({ title: 'Local' });

let services;
let cloud;
let store;
let newerFileName;

function addOtherDeviceBackup(createdAt) {
  const fileName = createCloudFileName(Date.parse(createdAt), buildId());
  const text = serializeBackup(getCommuterConfiguration(), Date.parse(createdAt));
  cloud.container.files.set(fileName, text);
  return fileName;
}

beforeEach(() => {
  services = createTestServices(buildConfiguration({ commands: [localCommand] }));
  cloud = services.cloudBackup;
  addOtherDeviceBackup('2027-01-08T07:55:00Z');
  newerFileName = addOtherDeviceBackup('2027-01-11T21:14:00Z');
});

async function openSettings() {
  store = await renderApp(services);
  await openTab('Settings');
}

async function openRestore() {
  await openSettings();
  await pressButton('Restore from iCloud');
}

async function chooseBackup(name) {
  await pressButton(name);
  await advanceTime(500);
}

test('a second installation restores a late backup and routes as the first did', async () => {
  const first = createTestServices(getCommuterConfiguration());
  await renderApp(first);
  await pressButton('Go');
  await openTab('Settings');
  await pressButton('Back up to iCloud now');
  screen.unmount();
  const cloudBackup = new FakeCloudBackup(first.cloudBackup.container);
  Object.assign(cloudBackup, { listingDelayMs: 8000, downloadDelayMs: 3000 });
  const second = createTestServices(undefined, { cloudBackup });
  await renderApp(second);

  await pressButton('Restore from iCloud or a file');
  await pressButton('From iCloud');
  await advanceTime(8000);
  await pressButton('Today, 08:42');
  await advanceTime(3000);
  await pressButton('Replace');
  await pressButton('Go');

  expect([first.urlOpener.openedUrls, second.urlOpener.openedUrls]).toEqual([
    ['citymapper://'],
    ['citymapper://'],
  ]);
});

describe('listing', () => {
  test('shows the newest first', async () => {
    await openSettings();

    await pressButton('Restore from iCloud');

    const [firstRow] = screen.getAllByRole('button', { name: /iPhone/ });
    expect(firstRow).toHaveTextContent(/Yesterday, 21:14/);
  });

  test.each([
    ['Today, 08:42', /This iPhone/],
    ['Yesterday, 21:14', /Another iPhone/],
  ])('labels the backup of %s with %s', async (date, expectedLabel) => {
    await openSettings();
    await pressButton('Back up to iCloud now');

    await pressButton('Restore from iCloud');

    expect(screen.getByRole('button', { name: date })).toHaveTextContent(expectedLabel);
  });

  test('adds another device’s backups that appear after this iPhone’s', async () => {
    cloud.listingDelayMs = 8000;
    await openSettings();
    await pressButton('Back up to iCloud now');
    await pressButton('Restore from iCloud');

    await advanceTime(8000);

    expect(screen.getByRole('button', { name: NEWER_BACKUP_NAME })).toBeOnTheScreen();
  });

  test('keeps looking for 30 s', async () => {
    cloud.container.files.clear();
    await openRestore();

    await advanceTime(29_000);

    expect(screen.getByText('Looking for backups')).toBeOnTheScreen();
  });

  test('offers Retry when none is found yet', async () => {
    cloud.listingDelayMs = 35_000;
    await openRestore();
    await advanceTime(30_000);
    expect(screen.getByText('No backups found yet')).toBeOnTheScreen();

    await pressButton('Retry');
    await advanceTime(5000);

    expect(screen.getByRole('button', { name: NEWER_BACKUP_NAME })).toBeOnTheScreen();
  });

  test('stops on Cancel', async () => {
    cloud.container.files.clear();
    await openRestore();
    await pressButton('Cancel');
    cloud.calls.length = 0;

    await advanceTime(5000);

    expect(cloud.calls).toEqual([]);
  });

  test('says how to sign in when iCloud is unavailable', async () => {
    cloud.isSignedIn = false;

    await openRestore();

    expect(screen.getByText('iCloud unavailable')).toBeOnTheScreen();
    expect(screen.getByText(/sign in to your Apple Account/)).toBeOnTheScreen();
  });

  test('searches again when the user returns from signing in', async () => {
    cloud.isSignedIn = false;
    await openRestore();

    await reactivateApp(services, () => (cloud.isSignedIn = true));

    expect(screen.getByRole('button', { name: NEWER_BACKUP_NAME })).toBeOnTheScreen();
  });

  test('reports a failure and writes nothing', async () => {
    cloud.failures = { listFileNames: 'failed' };

    await openRestore();
    await advanceTime(2000);

    expect(screen.getByText('Couldn’t list your backups')).toBeOnTheScreen();
    expect(services.storage.writeCalls).toEqual([]);
  });

  test('keeps the listed backups on offer after a later failure', async () => {
    await openRestore();
    cloud.failures = { listFileNames: 'failed' };

    await advanceTime(3000);

    expect(screen.getByText(/there may be more backups/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: NEWER_BACKUP_NAME })).toBeOnTheScreen();
  });
});

describe('downloading', () => {
  test.each([
    ['a failed download', () => (cloud.shouldFailDownloads = true), 'Download failed'],
    ['a download timeout', () => (cloud.downloadDelayMs = 60_000), 'Download failed'],
    [
      'a rejected download',
      () => (cloud.failures = { startDownload: 'failed' }),
      'Download failed',
    ],
    ['a failed read', () => (cloud.failures = { readFile: 'failed' }), 'Couldn’t open this backup'],
    [
      'a corrupt file',
      () => cloud.container.corruptFile(newerFileName),
      'This backup is unreadable',
    ],
    [
      'a newer version',
      () => cloud.container.files.set(newerFileName, '{"format":"launcher-backup","version":2}'),
      'Made by a newer Cuehop',
    ],
  ])('reports %s and changes nothing', async (_description, arrangeFailure, expectedText) => {
    arrangeFailure();
    const expectedFiles = [...cloud.container.files];
    await openRestore();

    await pressButton(NEWER_BACKUP_NAME);
    await advanceTime(30_000);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    expect([services.storage.writeCalls, [...cloud.container.files]]).toEqual([[], expectedFiles]);
  });

  test('offers an older backup after an unreadable one', async () => {
    cloud.container.corruptFile(newerFileName);
    await openRestore();
    await chooseBackup(NEWER_BACKUP_NAME);

    await chooseBackup(OLDER_BACKUP_NAME);

    expect(screen.getByText('Backed up 8 January 2027, 07:55')).toBeOnTheScreen();
  });

  test('retries a failed download on the next tap', async () => {
    cloud.shouldFailDownloads = true;
    await openRestore();
    await chooseBackup(NEWER_BACKUP_NAME);
    cloud.shouldFailDownloads = false;

    await chooseBackup(NEWER_BACKUP_NAME);

    expect(screen.getByText(REVIEW_TITLE)).toBeOnTheScreen();
  });

  test.each(['Cancel download', 'Back'])('opens and applies nothing after "%s"', async (name) => {
    cloud.downloadDelayMs = 3000;
    await openRestore();
    await pressButton(NEWER_BACKUP_NAME);

    await pressButton(name);
    await advanceTime(10_000);

    expect([screen.queryByText(REVIEW_TITLE), services.storage.writeCalls]).toEqual([null, []]);
  });
});

describe('restoring', () => {
  beforeEach(async () => {
    await openRestore();
    await chooseBackup(NEWER_BACKUP_NAME);
  });

  test('asks before it changes anything', () => {
    expect(screen.getByText(REVIEW_TITLE)).toBeOnTheScreen();
    expect(services.storage.writeCalls).toEqual([]);
  });

  test('selects Replace, which can revert a newer edit', () => {
    expect(screen.getByRole('radio', { name: 'Replace' })).toBeChecked();
  });

  test('can be undone', async () => {
    await pressButton('Replace');

    await pressButton('Undo last restore');
    await pressButton('Restore this setup');

    expect(selectCommands(store.getState())).toEqual([localCommand]);
  });
});
