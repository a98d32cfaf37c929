import { screen } from '@testing-library/react-native';
import { buildId } from '../../../dev/testing/builders';
import {
  advanceTime,
  answerDialog,
  openTab,
  pressButton,
  renderApp,
} from '../../../dev/testing/renderApp';
import { getCommuterConfiguration } from '../../../dev/testing/getCommuterConfiguration';
import { createTestServices } from '../../../dev/testing/startTestApp';
import { createCloudFileName } from '../../domain/backup/cloudFiles';
import { serializeBackup } from '../../domain/backup/serializeBackup';

const CREATED_AT_MS = Date.parse('2027-01-11T21:14:00Z');
const backupText = serializeBackup(getCommuterConfiguration(), CREATED_AT_MS);

let services;

beforeEach(async () => {
  services = createTestServices(getCommuterConfiguration());
  services.storage.entries.scenes = '[{"id":';
  services.fileTransfer.nextFile = { text: backupText };
  services.cloudBackup.container.files.set(
    createCloudFileName(CREATED_AT_MS, buildId()),
    backupText,
  );
  await renderApp(services);
});

async function restoreFile(isConfirmed) {
  await pressButton('Restore from iCloud or a file');
  await pressButton('From a file');
  await pressButton('Restore this setup');
  await answerDialog(services, isConfirmed);
}

test('exports the raw data', async () => {
  await pressButton('Export the raw data');

  expect(services.fileTransfer.sharedFiles[0].fileName).toBe('cuehop-raw-data-2027-01-12.json');
});

test('restores a file and shows Home', async () => {
  await restoreFile(true);

  expect(screen.getByRole('button', { name: 'Spotify' })).toBeOnTheScreen();
});

test('restores from iCloud and shows Home', async () => {
  await pressButton('Restore from iCloud or a file');
  await pressButton('From iCloud');
  await pressButton('Yesterday, 21:14');
  await advanceTime(500);
  await pressButton('Restore this setup');
  await answerDialog(services, true);

  expect(screen.getByRole('button', { name: 'Spotify' })).toBeOnTheScreen();
});

test('keeps the unreadable data when the overwrite is declined', async () => {
  await restoreFile(false);

  expect(services.storage.writeCalls).toEqual([]);
});

test('offers no undo to the unreadable data', async () => {
  await restoreFile(true);

  await openTab('Settings');

  expect(screen.queryByText(/^Undo last/)).not.toBeOnTheScreen();
});
