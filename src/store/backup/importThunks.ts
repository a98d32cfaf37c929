import * as v from 'valibot';
import { countChanges } from '../../domain/backup/diffConfigurations';
import type { ImportWarning } from '../../domain/backup/importWarning';
import { planImport, type ImportMode, type ImportPlan } from '../../domain/backup/planImport';
import { EMPTY_CONFIGURATION } from '../../domain/model/defaults';
import { toTimestamp } from '../../domain/model/timestamps';
import type { Configuration } from '../../domain/model/types';
import { replaceConfiguration } from '../persistence/storageThunks';
import { storedConfigurationSchema } from '../persistence/storedSchemas';
import type { AppThunk } from '../types';
import {
  IMPORT_SOURCES,
  selectUndoSnapshot,
  undoSnapshotChanged,
  type ImportSource,
  type UndoSnapshot,
} from './backupSlice';
import { readDocument } from './readDocument';

/** A valid backup that awaits the user's confirmation. */
export interface PendingImport {
  source: ImportSource;
  backup: Configuration & { exportedAt: string };
  /** The warnings of `parseBackup`. Those of `planImport` depend on the mode. */
  warnings: ImportWarning[];
}

const UNDO_SNAPSHOT_KEY = 'undoSnapshot';

const undoSnapshotSchema = v.object({
  replacedBy: v.picklist(IMPORT_SOURCES),
  replacedAt: v.string(),
  configuration: storedConfigurationSchema,
});

/** After a failed read the store has no snapshot, and the next call reads again. */
export function loadUndoSnapshot(): AppThunk<Promise<void>> {
  return (dispatch, getState, { persistence }) =>
    persistence.enqueue(async ({ storage }) => {
      if (selectUndoSnapshot(getState())) {
        return;
      }
      const snapshot = await readDocument(storage, UNDO_SNAPSHOT_KEY, undoSnapshotSchema).catch(
        () => null,
      );
      if (snapshot) {
        dispatch(undoSnapshotChanged(snapshot));
      }
    });
}

export function createUndoImport({ configuration, replacedAt }: UndoSnapshot): PendingImport {
  return { source: 'undo', backup: { ...configuration, exportedAt: replacedAt }, warnings: [] };
}

/**
 * Writes the imported configuration and the undo snapshot in one transaction, and resolves the
 * plan that it applied. Resolves null if the write failed, which changes nothing.
 */
export function applyImport(
  { source, backup }: PendingImport,
  mode: ImportMode,
): AppThunk<Promise<ImportPlan | null>> {
  return async (dispatch, _getState, { clock }) => {
    const outcome: { plan: ImportPlan | null; snapshot?: UndoSnapshot } = { plan: null };

    function createReplacement(current: Configuration | null) {
      const plan = planImport(current ?? EMPTY_CONFIGURATION, backup, mode);
      outcome.plan = plan;
      if (current === null) {
        return { configuration: plan.configuration };
      }
      // An import without changes keeps the snapshot of the import before it.
      if (countChanges(plan.changes) === 0) {
        return { configuration: current };
      }
      const replacedAt = toTimestamp(clock.getNowMs());
      outcome.snapshot = { replacedBy: source, replacedAt, configuration: current };
      const extraEntries = { [UNDO_SNAPSHOT_KEY]: JSON.stringify(outcome.snapshot) };
      return { configuration: plan.configuration, extraEntries };
    }

    try {
      await dispatch(replaceConfiguration(createReplacement));
    } catch {
      return null;
    }
    if (outcome.snapshot) {
      dispatch(undoSnapshotChanged(outcome.snapshot));
    }
    return outcome.plan;
  };
}
