import fc from 'fast-check';
import { FakeStorage } from '../../dev/fakes/fakeStorage';
import { PROPERTY_OPTIONS } from '../../dev/testing/arbitraries';
import { getCommuterConfiguration } from '../../dev/testing/getCommuterConfiguration';
import { injectFaults, startStep, stepsArbitrary } from '../../dev/testing/randomOperations';
import { advanceTimers, createTestServices, startTestApp } from '../../dev/testing/startTestApp';
import { parseBackup } from '../domain/backup/parseBackup';
import { serializeBackup } from '../domain/backup/serializeBackup';
import { deserializeConfiguration } from './persistence/documents';
import { loadConfiguration, saveConfiguration } from './persistence/storageThunks';

/** The old process ends: its timers never fire and its pending writes never complete. */
async function restartApp({ storage, cloudBackup, clock }, faults) {
  jest.clearAllTimers();
  const services = createTestServices(undefined, {
    storage: new FakeStorage(storage.entries),
    cloudBackup,
    clock,
  });
  injectFaults(services, faults);
  return { services, store: await startTestApp(services) };
}

function observeApp({ services: { storage }, store }) {
  const state = store.getState();
  return {
    state,
    entries: storage.entries,
    stored: deserializeConfiguration(storage.entries),
    isReportedSaved:
      state.storage.isLoaded &&
      !state.storage.hasWriteFailed &&
      storage.writeBarrier.pendingCount === 0,
  };
}

/** Runs random edits, imports, triggers and restarts under faults, and calls the given assertions. */
function assertForAnySequence({ afterStep, afterRestart, afterFaultsEnd }) {
  const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
    const services = createTestServices(getCommuterConfiguration());
    let app = { services, store: await startTestApp(services) };
    for (const step of steps) {
      if (step.name === 'restart') {
        const before = observeApp(app);
        app = await restartApp(app.services, step.faults);
        afterRestart?.(before, observeApp(app));
      } else {
        startStep(app.store, app.services, step);
      }
      await advanceTimers(step.durationMs);
      afterStep?.(observeApp(app));
    }
    injectFaults(app.services, {});
    app.store.dispatch(loadConfiguration());
    app.store.dispatch(saveConfiguration());
    await advanceTimers(6000);
    afterFaultsEnd?.(observeApp(app));
    jest.clearAllTimers();
  });
  return fc.assert(property, { ...PROPERTY_OPTIONS, numRuns: 40 });
}

test('stored data always loads', () =>
  assertForAnySequence({ afterStep: ({ stored }) => expect(stored.ok).toBe(true) }));

test('stored data always exports to a backup that imports unchanged', () =>
  assertForAnySequence({
    afterStep({ stored: { configuration } }) {
      const { commands, places, scenes } = configuration;
      expect(parseBackup(serializeBackup(configuration, 0)).backup).toMatchObject({
        commands,
        places,
        scenes,
      });
    },
  }));

test('stored data never refers to a missing record', () =>
  assertForAnySequence({
    afterStep({ stored }) {
      const { commands, places, scenes, settings } = stored.configuration;
      const knownIds = [null, ...commands.map(({ id }) => id), ...places.map(({ id }) => id)];
      const referencedIds = [
        settings.defaultCommandId,
        ...scenes.flatMap(({ commandId, placeId }) => [commandId, placeId]),
      ];
      expect(referencedIds.filter((id) => !knownIds.includes(id))).toEqual([]);
    },
  }));

test('storage holds everything that is reported as saved', () =>
  assertForAnySequence({
    afterStep({ isReportedSaved, stored, state }) {
      if (isReportedSaved) {
        expect(stored.configuration).toEqual(state.configuration);
      }
    },
  }));

test('a restart shows everything that was reported as saved', () =>
  assertForAnySequence({
    afterRestart(before, after) {
      if (before.isReportedSaved && after.state.storage.isLoaded) {
        expect(after.state.configuration).toEqual(before.state.configuration);
      }
    },
  }));

test('an undo that is on offer is stored', () =>
  assertForAnySequence({
    afterStep({ isReportedSaved, entries, state: { backup } }) {
      if (isReportedSaved && backup.undoSnapshot) {
        expect(JSON.parse(entries.undoSnapshot)).toEqual(backup.undoSnapshot);
      }
    },
  }));

test('a retry after the faults end stores everything', () =>
  assertForAnySequence({
    afterFaultsEnd: ({ stored, state }) =>
      expect(stored.configuration).toEqual(state.configuration),
  }));
