import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import { FakeStorage } from '../../../dev/fakes/fakeStorage';
import { startTestApp } from '../../../dev/testing/startTestApp';
import { loadCloudSettings } from '../cloudBackup/settingsThunks';
import { selectConfiguration } from '../configuration/selectors';
import { selectUndoSnapshot } from './backupSlice';
import entries from './fixtures/version-1-storage.json';
import { loadUndoSnapshot } from './importThunks';

// The fixture is what release 1.0 stores. Every later release must open it, so never edit it.

function startOnFixture() {
  return startTestApp(createFakeServices({ storage: new FakeStorage(entries) }));
}

test('opens the configuration of storage version 1', async () => {
  const store = await startOnFixture();

  expect(selectConfiguration(store.getState())).toEqual({
    commands: JSON.parse(entries.commands),
    places: JSON.parse(entries.places),
    scenes: JSON.parse(entries.scenes),
    settings: JSON.parse(entries.settings),
  });
});

test('opens the undo snapshot of storage version 1', async () => {
  const store = await startOnFixture();

  await store.dispatch(loadUndoSnapshot());

  expect(selectUndoSnapshot(store.getState())).toEqual(JSON.parse(entries.undoSnapshot));
});

test('opens the iCloud settings of storage version 1', async () => {
  const store = await startOnFixture();

  const expectedSettings = { ...JSON.parse(entries.cloudSettings), deviceId: undefined };

  expect(await store.dispatch(loadCloudSettings())).toEqual(expectedSettings);
});
