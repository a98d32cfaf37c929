import { screen } from '@testing-library/react-native';
import { buildConfiguration } from '../../../dev/testing/builders';
import {
  advanceTime,
  openTab,
  pressButton,
  reactivateApp,
  renderApp,
  runAndAdvance,
} from '../../../dev/testing/renderApp';
import { getCommuterConfiguration } from '../../../dev/testing/getCommuterConfiguration';
import { createTestServices } from '../../../dev/testing/startTestApp';
import { selectConfiguration } from '../../store/configuration/selectors';

const BACKUP_BUTTON_NAME = 'Back up to iCloud now';
const DAY_MS = 86_400_000;

let services;
let cloud;
let store;

async function openSettings(configuration = getCommuterConfiguration()) {
  services = createTestServices(configuration);
  cloud = services.cloudBackup;
  store = await renderApp(services);
  await openTab('Settings');
}

function getBackupButton() {
  return screen.getByRole('button', { name: BACKUP_BUTTON_NAME });
}

test('shows the last backup time', async () => {
  await openSettings();

  await pressButton(BACKUP_BUTTON_NAME);

  expect(getBackupButton()).toHaveTextContent(/Last backup today, 08:42/);
});

test('warns when iCloud no longer holds the last backup', async () => {
  await openSettings();
  await pressButton(BACKUP_BUTTON_NAME);

  await reactivateApp(services, () => cloud.container.files.clear());

  expect(screen.getByText('That backup isn’t in iCloud')).toBeOnTheScreen();
});

test('clears "iCloud unavailable" when the user returns from signing in', async () => {
  await openSettings();
  cloud.isSignedIn = false;
  await pressButton(BACKUP_BUTTON_NAME);

  await reactivateApp(services, () => (cloud.isSignedIn = true));

  expect(screen.queryByText('iCloud unavailable')).not.toBeOnTheScreen();
});

test('shows progress', async () => {
  await openSettings();
  cloud.callDelayMs = 3000;

  await pressButton(BACKUP_BUTTON_NAME);

  expect(getBackupButton()).toHaveTextContent(/Backing up…/);
});

test('makes one backup for a second tap during the first', async () => {
  await openSettings();
  cloud.callDelayMs = 3000;

  await pressButton(BACKUP_BUTTON_NAME);
  await pressButton(BACKUP_BUTTON_NAME);
  await advanceTime(20_000);

  expect(cloud.container.files.size).toBe(1);
});

test('explains why empty data is not backed up', async () => {
  await openSettings(buildConfiguration());

  await pressButton(BACKUP_BUTTON_NAME);

  expect(services.dialogs.openDialog.title).toBe('Nothing to back up yet');
});

describe('a pending upload', () => {
  beforeEach(async () => {
    await openSettings();
    cloud.isUploadPaused = true;
    await pressButton(BACKUP_BUTTON_NAME);
  });

  test('is shown as waiting', () => {
    expect(getBackupButton()).toHaveTextContent(/Saved today, 08:42 · waiting to upload/);
  });

  test('becomes the last backup when it completes', async () => {
    await runAndAdvance(() => cloud.completeUploads(), 2000);

    expect(getBackupButton()).toHaveTextContent(/Last backup today, 08:42/);
  });

  test('is not confirmed as a success', () => {
    expect(services.haptics.playedTypes).not.toContain('success');
  });

  test('is marked in the restore list', async () => {
    await pressButton('Restore from iCloud');

    expect(screen.getByText('This iPhone · not uploaded yet')).toBeOnTheScreen();
  });

  test('is not polled from another tab', async () => {
    await openTab('Home');
    cloud.calls.length = 0;

    await advanceTime(10_000);

    expect(cloud.calls).toEqual([]);
  });
});

describe.each([
  ['availability', { isSignedIn: false }, 'iCloud unavailable'],
  ['write', { failures: { createFile: 'failed' } }, 'Couldn’t back up'],
  [
    'write to a full account',
    { failures: { createFile: 'storageFull' } },
    'iCloud storage is full',
  ],
  ['upload', { uploadError: 'failed' }, 'Upload failed'],
  ['upload to a full account', { uploadError: 'storageFull' }, 'iCloud storage is full'],
  [
    'status check',
    { isUploadPaused: true, failures: { getFileStatus: 'failed' } },
    'Couldn’t confirm the upload',
  ],
])('a failed %s', (_step, cloudState, expectedText) => {
  let expectedFiles;
  let expectedConfiguration;

  beforeEach(async () => {
    await openSettings();
    await pressButton(BACKUP_BUTTON_NAME);
    expectedFiles = [...cloud.container.files];
    expectedConfiguration = selectConfiguration(store.getState());
    services.clock.advanceTime(DAY_MS);
    Object.assign(cloud, cloudState);
    await pressButton(BACKUP_BUTTON_NAME);
  });

  test('shows its message', () => {
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('changes neither the backups, the local data nor the last backup time', () => {
    expect([...cloud.container.files]).toEqual(expectedFiles);
    expect(selectConfiguration(store.getState())).toBe(expectedConfiguration);
  });
});

test('a failed prune shows its message and keeps every backup', async () => {
  await openSettings();
  cloud.failures = { deleteFile: 'failed' };

  for (let index = 0; index < 11; index += 1) {
    await pressButton(BACKUP_BUTTON_NAME);
  }

  expect(screen.getByText('Couldn’t remove older backups')).toBeOnTheScreen();
  expect(cloud.container.files.size).toBe(11);
});

test('a successful backup clears the previous failure', async () => {
  await openSettings();
  cloud.isSignedIn = false;
  await pressButton(BACKUP_BUTTON_NAME);
  cloud.isSignedIn = true;

  await pressButton(BACKUP_BUTTON_NAME);

  expect(screen.queryByText('iCloud unavailable')).not.toBeOnTheScreen();
});
