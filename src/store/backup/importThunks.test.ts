import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import { buildCommand, buildConfiguration } from '../../../dev/testing/builders';
import { advanceTimers, createTestServices, startTestApp } from '../../../dev/testing/startTestApp';
import { commandsSaved } from '../configuration/configurationSlice';
import { selectCommands } from '../configuration/selectors';
import { selectUndoSnapshot } from './backupSlice';
import { applyImport, createUndoImport, loadUndoSnapshot } from './importThunks';

const localCommand = buildCommand({ title: 'Local' });
const importedCommand = buildCommand({ title: 'Imported' });
const pendingImport = {
  source: 'file',
  backup: {
    ...buildConfiguration({ commands: [importedCommand] }),
    exportedAt: '2027-01-09T21:14:00.000Z',
  },
  warnings: [],
};

let services;
let store;

beforeEach(async () => {
  services = createTestServices(buildConfiguration({ commands: [localCommand] }));
  store = await startTestApp(services);
});

async function restartApp() {
  await advanceTimers();
  store = await startTestApp(createFakeServices({ storage: services.storage }));
  await store.dispatch(loadUndoSnapshot());
}

function undoImport() {
  const snapshot = selectUndoSnapshot(store.getState());
  return store.dispatch(applyImport(createUndoImport(snapshot), 'replace'));
}

function getTitles() {
  return selectCommands(store.getState()).map(({ title }) => title);
}

describe('applyImport', () => {
  test('writes the configuration and the undo snapshot in one transaction', async () => {
    await store.dispatch(applyImport(pendingImport, 'replace'));
    await advanceTimers();

    expect(services.storage.writeCalls).toEqual([
      expect.objectContaining({ commands: expect.any(String), undoSnapshot: expect.any(String) }),
    ]);
  });

  test('survives a restart', async () => {
    await store.dispatch(applyImport(pendingImport, 'merge'));

    await restartApp();

    expect(getTitles()).toEqual(['Local', 'Imported']);
  });

  test('changes neither the store nor the storage when the write fails', async () => {
    const expectedState = store.getState();
    const expectedEntries = { ...services.storage.entries };
    services.storage.shouldFailWrites = true;

    const plan = await store.dispatch(applyImport(pendingImport, 'replace'));

    expect(plan).toBeNull();
    expect(store.getState()).toBe(expectedState);
    expect(services.storage.entries).toEqual(expectedEntries);
  });
});

describe('undo', () => {
  beforeEach(() => store.dispatch(applyImport(pendingImport, 'replace')));

  test('restores the previous configuration after a restart', async () => {
    await restartApp();

    await undoImport();

    expect(getTitles()).toEqual(['Local']);
  });

  test('can be undone, which brings back the edits made after the import', async () => {
    store.dispatch(commandsSaved([buildCommand({ title: 'Later edit' })]));
    await undoImport();

    await undoImport();

    expect(getTitles()).toEqual(['Imported', 'Later edit']);
  });

  test('keeps its snapshot through an import that changes nothing', async () => {
    await store.dispatch(applyImport(pendingImport, 'replace'));

    await undoImport();

    expect(getTitles()).toEqual(['Local']);
  });

  test.each(['{"replacedBy":', '{"replacedBy":"file"}'])(
    'is not offered for the corrupt snapshot %s',
    async (text) => {
      services.storage.entries.undoSnapshot = text;

      await restartApp();

      expect(selectUndoSnapshot(store.getState())).toBeNull();
    },
  );
});
