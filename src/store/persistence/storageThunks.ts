import type { Configuration } from '../../domain/model/types';
import { configurationReplaced, settingsChanged } from '../configuration/configurationSlice';
import { selectConfiguration, selectSettings } from '../configuration/selectors';
import type { AppThunk } from '../types';
import { loadFailed, selectIsLoaded, storageSynchronized, writeFailed } from './storageSlice';

/** Resolves whether the stored data was readable. Once it is loaded, it is not read again. */
export function loadConfiguration(): AppThunk<Promise<boolean>> {
  return (dispatch, getState, { persistence }) =>
    persistence.enqueue(async (access) => {
      if (selectIsLoaded(getState())) {
        return true;
      }
      const result = await access.readConfiguration();
      if (!result.ok) {
        dispatch(loadFailed(result.failure));
        return false;
      }
      if (result.configuration) {
        dispatch(configurationReplaced(result.configuration));
      }
      dispatch(storageSynchronized());
      return true;
    });
}

/** Writes the documents that changed since the last successful write. Resolves whether it did. */
export function saveConfiguration(): AppThunk<Promise<boolean>> {
  return (dispatch, getState, { persistence }) =>
    persistence.enqueue(async (access) => {
      if (!selectIsLoaded(getState())) {
        return false;
      }
      try {
        await access.writeConfiguration(selectConfiguration(getState()));
      } catch {
        dispatch(writeFailed());
        return false;
      }
      dispatch(storageSynchronized());
      return true;
    });
}

export interface Replacement {
  configuration: Configuration;
  /** Further storage entries for the same transaction. */
  extraEntries?: Record<string, string>;
}

/**
 * Writes a whole configuration and only then puts it in the store, so a rejection changes nothing.
 * `createReplacement` gets the current configuration, or null when the stored data is unreadable.
 */
export function replaceConfiguration(
  createReplacement: (current: Configuration | null) => Replacement,
): AppThunk<Promise<void>> {
  return (dispatch, getState, { persistence }) =>
    persistence.enqueue(async (access) => {
      const current = selectIsLoaded(getState()) ? selectConfiguration(getState()) : null;
      const { configuration, extraEntries } = createReplacement(current);
      await access.writeConfiguration(configuration, extraEntries);
      const { lastBackupAt } = selectSettings(getState());
      dispatch(configurationReplaced(configuration));
      dispatch(storageSynchronized());
      // An upload can complete during the write.
      if (current && lastBackupAt !== current.settings.lastBackupAt) {
        dispatch(settingsChanged({ lastBackupAt }));
      }
    });
}
