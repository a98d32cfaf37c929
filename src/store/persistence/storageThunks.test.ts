import { buildCommand, buildConfiguration } from '../../../dev/testing/builders';
import { getCommuterConfiguration } from '../../../dev/testing/getCommuterConfiguration';
import { advanceTimers, createTestServices, startTestApp } from '../../../dev/testing/startTestApp';
import { commandsSaved, settingsChanged } from '../configuration/configurationSlice';
import { replaceConfiguration } from './storageThunks';

async function getConfigurationAfterRestart({ storage }) {
  const store = await startTestApp(createTestServices(undefined, { storage }));
  return store.getState().configuration;
}

test.each([
  ['a fresh install', undefined],
  ['stored data', getCommuterConfiguration()],
])('a launch with %s writes nothing', async (_name, configuration) => {
  const services = createTestServices(configuration);
  await startTestApp(services);
  expect(services.storage.writeCalls).toEqual([]);
});

test('the first change of a fresh install survives a restart', async () => {
  const services = createTestServices();
  const store = await startTestApp(services);
  const commands = [buildCommand()];
  store.dispatch(commandsSaved(commands));
  await advanceTimers();
  expect(await getConfigurationAfterRestart(services)).toEqual(buildConfiguration({ commands }));
});

describe('with stored data', () => {
  let services;
  let store;

  beforeEach(async () => {
    services = createTestServices(getCommuterConfiguration());
    store = await startTestApp(services);
  });

  async function dispatchAndWrite(action) {
    store.dispatch(action);
    await advanceTimers();
  }

  test('a change writes only its document', async () => {
    await dispatchAndWrite(settingsChanged({ showLocationCard: false }));
    expect(services.storage.writeCalls.map(Object.keys)).toEqual([['settings']]);
  });

  test('a write waits for the previous one', async () => {
    services.storage.writeBarrier.pause();
    await dispatchAndWrite(settingsChanged({ showLocationCard: false }));
    await dispatchAndWrite(commandsSaved([buildCommand()]));
    expect(services.storage.writeCalls).toHaveLength(1);
  });

  test('a failed write keeps the change in memory', async () => {
    services.storage.shouldFailWrites = true;
    await dispatchAndWrite(settingsChanged({ showLocationCard: false }));
    expect(store.getState().configuration.settings.showLocationCard).toBe(false);
  });

  test('a failed write is retried with the next change', async () => {
    services.storage.shouldFailWrites = true;
    await dispatchAndWrite(commandsSaved([buildCommand()]));
    services.storage.shouldFailWrites = false;
    await dispatchAndWrite(settingsChanged({ showLocationCard: false }));
    expect(await getConfigurationAfterRestart(services)).toEqual(store.getState().configuration);
  });

  test('a replacement keeps an edit that was made during its write', async () => {
    const command = buildCommand();
    services.storage.writeBarrier.pause();
    await dispatchAndWrite(
      replaceConfiguration((current) => ({ configuration: { ...current, scenes: [] } })),
    );
    store.dispatch(commandsSaved([command]));
    services.storage.writeBarrier.resume();
    await advanceTimers();
    expect((await getConfigurationAfterRestart(services)).commands).toContainEqual(command);
  });

  test('a failed replacement leaves the store unchanged', async () => {
    services.storage.shouldFailWrites = true;
    const replacement = replaceConfiguration(() => ({ configuration: buildConfiguration() }));
    await store.dispatch(replacement).catch(() => undefined);
    expect(store.getState().configuration).toEqual(getCommuterConfiguration());
  });
});

describe.each([
  ['unparsable JSON', { scenes: '[{' }, 'corrupt'],
  ['a document of the wrong shape', { scenes: '[{"id":1}]' }, 'corrupt'],
  ['a missing document', { places: undefined }, 'corrupt'],
  ['a missing version', { storageVersion: undefined }, 'corrupt'],
  ['a newer version', { storageVersion: '2' }, 'newerVersion'],
])('storage with %s', (_name, entryOverrides, expectedFailure) => {
  let services;
  let store;

  beforeEach(async () => {
    services = createTestServices(getCommuterConfiguration());
    Object.assign(services.storage.entries, entryOverrides);
    store = await startTestApp(services);
  });

  test(`fails to load as ${expectedFailure}`, () => {
    expect(store.getState().storage.loadFailure).toBe(expectedFailure);
  });

  test('is not overwritten by a change', async () => {
    store.dispatch(settingsChanged({ showLocationCard: false }));
    await advanceTimers();
    expect(services.storage.writeCalls).toEqual([]);
  });
});
