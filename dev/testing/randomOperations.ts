import fc from 'fast-check';
import { parseCloudListing } from '../../src/domain/backup/cloudFiles';
import { serializeBackup } from '../../src/domain/backup/serializeBackup';
import { selectUndoSnapshot } from '../../src/store/backup/backupSlice';
import { pickBackupFile } from '../../src/store/backup/fileThunks';
import {
  applyImport,
  createUndoImport,
  loadUndoSnapshot,
} from '../../src/store/backup/importThunks';
import { backUpToCloud } from '../../src/store/cloudBackup/backupThunks';
import { downloadBackup } from '../../src/store/cloudBackup/restoreThunks';
import {
  deleteCommand,
  moveCommand,
  saveCommand,
  setCommandPinned,
} from '../../src/store/configuration/commandThunks';
import { settingsChanged } from '../../src/store/configuration/configurationSlice';
import { deletePlace, savePlace } from '../../src/store/configuration/placeThunks';
import { deleteScene, saveScene, setSceneEnabled } from '../../src/store/configuration/sceneThunks';
import { saveConfiguration } from '../../src/store/persistence/storageThunks';
import { runGo } from '../../src/store/routing/runTrigger';
import { configurationArbitrary } from './arbitraries';
import { buildCommand, buildFix, buildPlace, buildScene } from './builders';

/** The id of some record, or undefined for about a quarter of the `choice` values. */
function pickId(records, choice) {
  return choice % 4 === 0 ? undefined : records[choice % records.length]?.id;
}

function pickMode(choice) {
  return choice % 2 === 0 ? 'merge' : 'replace';
}

/** What the screens can do. Each gets the store's `dispatch` and data, the fakes and random input. */
const USER_OPERATIONS = {
  saveCommand: ({ dispatch, commands, choice }) =>
    dispatch(saveCommand(buildCommand({ title: `Command ${choice}` }), pickId(commands, choice))),
  pinCommand: ({ dispatch, commands, choice }) =>
    dispatch(setCommandPinned(pickId(commands, choice), choice % 3 === 0)),
  moveCommand: ({ dispatch, commands, choice }) =>
    dispatch(moveCommand(pickId(commands, choice), 0)),
  deleteCommand: ({ dispatch, commands, choice }) =>
    dispatch(deleteCommand(pickId(commands, choice))),
  savePlace: ({ dispatch, places, choice }) =>
    dispatch(savePlace(buildPlace({ name: `地点 ${choice}` }), pickId(places, choice))),
  deletePlace: ({ dispatch, places, choice }) => dispatch(deletePlace(pickId(places, choice))),
  saveScene({ dispatch, commands, places, scenes, choice }) {
    const commandId = pickId(commands, choice + 1);
    const draft = buildScene({
      commandId,
      placeId: pickId(places, choice + 2) ?? null,
      priority: choice,
    });
    return commandId && dispatch(saveScene(draft, pickId(scenes, choice)));
  },
  toggleScene: ({ dispatch, scenes, choice }) =>
    dispatch(setSceneEnabled(pickId(scenes, choice), choice % 3 > 0)),
  deleteScene: ({ dispatch, scenes, choice }) => dispatch(deleteScene(pickId(scenes, choice))),
  setDefault: ({ dispatch, commands, choice }) =>
    dispatch(settingsChanged({ defaultCommandId: pickId(commands, choice) ?? null })),
  retrySave: ({ dispatch }) => dispatch(saveConfiguration()),
  go: ({ dispatch }) => dispatch(runGo()),
  sendLink: ({ services }) => services.linkSource.emit('cuehop://route'),
  backUp: ({ dispatch }) => dispatch(backUpToCloud()),
  async importFile({ dispatch, services, fileConfiguration, choice }) {
    const places = choice % 3 === 0 ? [] : fileConfiguration.places;
    services.fileTransfer.nextFile = { text: serializeBackup({ ...fileConfiguration, places }, 0) };
    const { backup, warnings } = await dispatch(pickBackupFile());
    await dispatch(applyImport({ source: 'file', backup, warnings }, pickMode(choice)));
  },
  async restoreBackup({ dispatch, services, choice }) {
    const [newestFile] = parseCloudListing([...services.cloudBackup.container.files.keys()]);
    const result =
      newestFile &&
      (await dispatch(downloadBackup(newestFile.fileName, new AbortController().signal)));
    if (result?.ok) {
      await dispatch(applyImport(result.pendingImport, pickMode(choice)));
    }
  },
  async undoImport({ dispatch, getState }) {
    await dispatch(loadUndoSnapshot());
    const undoSnapshot = selectUndoSnapshot(getState());
    if (undoSnapshot) {
      await dispatch(applyImport(createUndoImport(undoSnapshot), 'replace'));
    }
  },
};

/** A fault that `faults` does not name is cleared. */
export function injectFaults({ storage, locationProvider, cloudBackup }, faults) {
  storage.shouldFailWrites = Boolean(faults.write);
  storage.remainingWriteCount = faults.secondWrite ? 1 : Infinity;
  storage.shouldFailReads = Boolean(faults.read);
  if (faults.slowWrite) {
    storage.writeBarrier.pause();
  } else {
    storage.writeBarrier.resume();
  }
  locationProvider.permission = faults.permission ? 'denied' : 'granted';
  locationProvider.position = faults.fix ? null : buildFix();
  cloudBackup.isSignedIn = !faults.cloudAccount;
  cloudBackup.failures = faults.cloudFiles ? { createFile: 'failed', readFile: 'failed' } : {};
}

const faultArbitrary = fc.constantFrom(false, false, false, true);

/** A sequence of steps. A step named "restart" has no operation: the test relaunches the store. */
export const stepsArbitrary = fc.array(
  fc.record({
    name: fc.constantFrom('restart', 'restart', ...Object.keys(USER_OPERATIONS)),
    choice: fc.integer({ min: 0, max: 100 }),
    fileConfiguration: configurationArbitrary,
    faults: fc.record({
      write: faultArbitrary,
      secondWrite: faultArbitrary,
      slowWrite: faultArbitrary,
      read: faultArbitrary,
      permission: faultArbitrary,
      fix: faultArbitrary,
      cloudAccount: faultArbitrary,
      cloudFiles: faultArbitrary,
    }),
    /** 0 lets a trigger that waits for a fix overlap the following steps. */
    durationMs: fc.constantFrom(0, 6000),
  }),
  { minLength: 25, maxLength: 40 },
);

/** Applies the step's faults and starts its operation. Only a loaded store has screens. */
export function startStep(store, services, step) {
  injectFaults(services, step.faults);
  const { configuration, storage } = store.getState();
  if (storage.isLoaded) {
    USER_OPERATIONS[step.name]?.({ ...store, ...configuration, ...step, services });
  }
}
