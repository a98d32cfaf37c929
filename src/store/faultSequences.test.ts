import fc from 'fast-check';
import { PROPERTY_OPTIONS } from '../../dev/testing/arbitraries';
import { startStep, stepsArbitrary } from '../../dev/testing/randomOperations';
import { getCommuterConfiguration } from '../../dev/testing/getCommuterConfiguration';
import { advanceTimers, createTestServices, startTestApp } from '../../dev/testing/startTestApp';
import { parseBackup } from '../domain/backup/parseBackup';
import { serializeBackup } from '../domain/backup/serializeBackup';
import { deserializeConfiguration } from './persistence/documents';

/** Runs random edits, imports, triggers and restarts under faults. Calls `assertState` after each. */
function assertAfterEveryStep(assertState) {
  const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
    let services = createTestServices(getCommuterConfiguration());
    let store = await startTestApp(services);
    for (const step of steps) {
      startStep(store, services, step);
      if (step.name === 'restart') {
        // The old process ends: its pending timers never fire.
        jest.clearAllTimers();
        const { storage, cloudBackup, clock } = services;
        services = createTestServices(undefined, { storage, cloudBackup, clock });
        store = await startTestApp(services);
      }
      await advanceTimers(step.durationMs);
      assertState(deserializeConfiguration(services.storage.entries), store.getState());
    }
    jest.clearAllTimers();
  });
  return fc.assert(property, { ...PROPERTY_OPTIONS, numRuns: 40 });
}

test('stored data always loads', () =>
  assertAfterEveryStep((stored) => {
    expect(stored.ok).toBe(true);
  }));

test('stored data always exports to a backup that imports unchanged', () =>
  assertAfterEveryStep(({ configuration }) => {
    const { commands, places, scenes } = configuration;
    expect(parseBackup(serializeBackup(configuration, 0)).backup).toMatchObject({
      commands,
      places,
      scenes,
    });
  }));

test('stored data never refers to a missing record', () =>
  assertAfterEveryStep(({ configuration: { commands, places, scenes, settings } }) => {
    const knownIds = [null, ...commands.map(({ id }) => id), ...places.map(({ id }) => id)];
    const referencedIds = [
      settings.defaultCommandId,
      ...scenes.flatMap(({ commandId, placeId }) => [commandId, placeId]),
    ];
    expect(referencedIds.filter((id) => !knownIds.includes(id))).toEqual([]);
  }));

test('storage holds everything on screen unless the app reports a storage failure', () =>
  assertAfterEveryStep((stored, { configuration, storage }) => {
    const isFailureReported = storage.hasWriteFailed || storage.loadFailure !== null;
    if (!isFailureReported) {
      expect(stored.configuration).toEqual(configuration);
    }
  }));
