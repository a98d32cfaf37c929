import * as v from 'valibot';
import { countChanges } from '../../domain/backup/diffConfigurations';
import type { ImportWarning } from '../../domain/backup/importWarning';
import { planImport, type ImportMode, type ImportPlan } from '../../domain/backup/planImport';
import { EMPTY_CONFIGURATION } from '../../domain/model/defaults';
import { toTimestamp } from '../../domain/model/timestamps';
import type { Configuration } from '../../domain/model/types';
import { selectIsLoaded } from '../persistence/storageSlice';
import { replaceConfiguration } from '../persistence/storageThunks';
import { storedConfigurationSchema } from '../persistence/storedSchemas';
import type { AppThunk } from '../types';
import {
  IMPORT_SOURCES,
  selectUndoSnapshot,
  UNDO_SNAPSHOT_KEY,
  undoSnapshotChanged,
  type ImportSource,
  type UndoSnapshot,
} from './backupSlice';
import { readDocument } from './readDocument';
import { replaceUnreadableData } from './recoveryThunks';

/** A valid backup that awaits the user's confirmation. */
export interface PendingImport {
  source: ImportSource;
  backup: Configuration & { exportedAt: string };
  /** The warnings of `parseBackup`. Those of `planImport` depend on the mode. */
  warnings: ImportWarning[];
}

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

/** Writes the imported configuration and the undo snapshot in one transaction. */
function applyUndoableImport(
  { source, backup }: PendingImport,
  mode: ImportMode,
): AppThunk<Promise<ImportPlan | null>> {
  return async (dispatch, _getState, { clock }) => {
    const transaction: { plan: ImportPlan | null; snapshot?: UndoSnapshot } = { plan: null };

    await dispatch(
      replaceConfiguration((current) => {
        const configuration = current ?? EMPTY_CONFIGURATION;
        transaction.plan = planImport(configuration, backup, mode);
        // An import without changes keeps the snapshot of the import before it.
        if (countChanges(transaction.plan.changes) === 0) {
          return { configuration };
        }
        const replacedAt = toTimestamp(clock.getNowMs());
        transaction.snapshot = { replacedBy: source, replacedAt, configuration };
        const extraEntries = { [UNDO_SNAPSHOT_KEY]: JSON.stringify(transaction.snapshot) };
        return { configuration: transaction.plan.configuration, extraEntries };
      }),
    );
    if (transaction.snapshot) {
      dispatch(undoSnapshotChanged(transaction.snapshot));
    }
    return transaction.plan;
  };
}

/** Resolves the plan that it applied, or null if the write failed, which changes nothing. */
export function applyImport(
  pendingImport: PendingImport,
  mode: ImportMode,
): AppThunk<Promise<ImportPlan | null>> {
  return async (dispatch, getState) => {
    try {
      if (selectIsLoaded(getState())) {
        return await dispatch(applyUndoableImport(pendingImport, mode));
      }
      const plan = planImport(EMPTY_CONFIGURATION, pendingImport.backup, mode);
      await dispatch(replaceUnreadableData(plan.configuration));
      return plan;
    } catch {
      return null;
    }
  };
}
