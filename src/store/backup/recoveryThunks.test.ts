import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import { FakeStorage } from '../../../dev/fakes/fakeStorage';
import { buildCommand, buildConfiguration } from '../../../dev/testing/builders';
import { startTestApp } from '../../../dev/testing/startTestApp';
import { backUpToCloud } from '../cloudBackup/backupThunks';
import { loadCloudSettings } from '../cloudBackup/settingsThunks';
import { selectUndoSnapshot } from './backupSlice';
import entries from './fixtures/version-1-storage.json';
import { applyImport, loadUndoSnapshot } from './importThunks';
import { replaceUnreadableData } from './recoveryThunks';

const configuration = buildConfiguration({ commands: [buildCommand()] });
const earlierFileName = JSON.parse(entries.cloudSettings).latestBackup.fileName;

describe.each([
  ['replaceUnreadableData', () => replaceUnreadableData(configuration)],
  ['applyImport', () => applyImport({ source: 'file', backup: configuration }, 'replace')],
])('%s on unreadable data', (_name, createThunk) => {
  let services;
  let store;

  beforeEach(async () => {
    services = createFakeServices({ storage: new FakeStorage({ ...entries, scenes: '[{"id":' }) });
    services.cloudBackup.container.files.set(earlierFileName, '{}');
    store = await startTestApp(services);
    await store.dispatch(createThunk());
  });

  test('keeps the earlier backups out of later pruning', async () => {
    for (let index = 0; index < 12; index += 1) {
      await store.dispatch(backUpToCloud());
      services.clock.advanceTime(1000);
    }

    expect(services.cloudBackup.container.files.has(earlierFileName)).toBe(true);
  });

  test.each([
    ['no installation id', { installationId: null }],
    ['automatic backup still on', { isAutomatic: true }],
  ])('stores %s', async (_description, expectedSettings) => {
    const restartedStore = await startTestApp(services);

    expect(await restartedStore.dispatch(loadCloudSettings())).toMatchObject(expectedSettings);
  });

  test('erases the earlier undo snapshot', async () => {
    await store.dispatch(loadUndoSnapshot());

    expect(selectUndoSnapshot(store.getState())).toBeNull();
  });
});
