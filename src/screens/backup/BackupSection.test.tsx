import { screen } from '@testing-library/react-native';
import {
  buildCommand,
  buildConfiguration,
  buildPlace,
  buildScene,
} from '../../../dev/testing/builders';
import { openTab, pressButton, renderApp } from '../../../dev/testing/renderApp';
import { getCommuterConfiguration } from '../../../dev/testing/getCommuterConfiguration';
import { createTestServices } from '../../../dev/testing/startTestApp';
import { serializeBackup } from '../../domain/backup/serializeBackup';
import { MAX_FILE_SIZE_BYTES, MAX_RECORD_COUNT } from '../../domain/model/limits';
import { selectConfiguration } from '../../store/configuration/selectors';

const backupText = serializeBackup(getCommuterConfiguration(), 0);

async function openSettings(configuration = getCommuterConfiguration()) {
  const services = createTestServices(configuration);
  const store = await renderApp(services);
  await openTab('Settings');
  return { services, store };
}

describe('export', () => {
  test('says that the file holds the saved places', async () => {
    await openSettings();

    expect(screen.getByRole('button', { name: 'Export file' })).toHaveTextContent(/saved places/);
  });

  test('confirms a shared file', async () => {
    await openSettings();

    await pressButton('Export file');

    expect(screen.getByText(/^Exported/, { hidden: true })).toBeOnTheScreen();
  });

  test('shows nothing after a cancellation', async () => {
    const { services } = await openSettings();
    services.fileTransfer.shareResult = 'cancelled';

    await pressButton('Export file');

    expect([services.dialogs.history, screen.queryByText(/^Exported/, { hidden: true })]).toEqual([
      [],
      null,
    ]);
  });

  test('reports a failure', async () => {
    const { services } = await openSettings();
    services.fileTransfer.shareResult = 'failed';

    await pressButton('Export file');

    expect(services.dialogs.openDialog.title).toBe('Couldn’t export');
  });

  test('works again after a share that never settles', async () => {
    const { services } = await openSettings();
    services.fileTransfer.shareBarrier.pause();
    await pressButton('Export file');

    await pressButton('Export file');

    expect(services.fileTransfer.sharedFiles).toHaveLength(2);
  });
});

describe('import', () => {
  const places = Array.from({ length: MAX_RECORD_COUNT + 1 }, () => buildPlace());

  test('shows nothing after a cancellation', async () => {
    const { services } = await openSettings();

    await pressButton('Import file');

    expect([services.dialogs.history, screen.queryByText('Import this backup?')]).toEqual([
      [],
      null,
    ]);
  });

  test.each([
    ['isn’t valid JSON', { text: 'Shopping list' }],
    ['is incomplete', { text: backupText.slice(0, 500) }],
    ['isn’t UTF-8', { text: '', readError: 'encoding' }],
    ['is empty', { text: '' }],
    ['isn’t a Cuehop backup', { text: '{"name":"another app"}' }],
    ['newer version', { text: backupText.replace('"version": 1', '"version": 2') }],
    ['too large', { text: backupText, sizeBytes: MAX_FILE_SIZE_BYTES + 1 }],
    ['has 1001 places', { text: serializeBackup(buildConfiguration({ places }), 0) }],
    ['(“Mail”) has a problem in “url”', { text: backupText.replace('mailto:', 'data:') }],
    ['couldn’t be opened', { text: '', readError: 'failed' }],
  ])('says "%s" and writes nothing', async (expectedText, file) => {
    const { services } = await openSettings();
    services.fileTransfer.nextFile = file;

    await pressButton('Import file');

    expect(services.dialogs.openDialog.message).toContain(expectedText);
    expect(services.storage.writeCalls).toEqual([]);
  });
});

describe('export, delete the app data, import with Replace', () => {
  const commands = ['mailto:', 'slack://open', 'spotify://'].map((url) => buildCommand({ url }));
  const places = [buildPlace(), buildPlace({ name: 'Office', lat: 51.52 })];
  const scenes = [
    buildScene({ commandId: commands[1].id, placeId: places[0].id }),
    buildScene({ commandId: commands[2].id, placeId: places[1].id, priority: 90 }),
  ];
  const settings = { defaultCommandId: commands[0].id, showLocationCard: false };
  const configuration = buildConfiguration({ commands, places, scenes, settings });

  async function reinstallAndImport() {
    const original = await openSettings(configuration);
    await pressButton('Export file');
    screen.unmount();

    const services = createTestServices();
    services.fileTransfer.nextFile = original.services.fileTransfer.sharedFiles[0];
    const store = await renderApp(services);
    await pressButton('Restore from iCloud or a file');
    await pressButton('From a file');
    await pressButton('Replace');
    return { services, store };
  }

  test('restores every record and setting', async () => {
    const { store } = await reinstallAndImport();

    expect(selectConfiguration(store.getState())).toEqual(configuration);
  });

  test('routes as before', async () => {
    const { services } = await reinstallAndImport();

    await pressButton('Go');

    expect(services.urlOpener.openedUrls).toEqual(['slack://open']);
  });
});
