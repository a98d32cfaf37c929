import type { Configuration } from '../../domain/model/types';
import { configurationReplaced } from '../configuration/configurationSlice';
import { selectConfiguration } from '../configuration/selectors';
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
      const getCurrent = () =>
        selectIsLoaded(getState()) ? selectConfiguration(getState()) : null;
      let current: Configuration | null;
      let replacement: Replacement;
      // A change made during the write would be lost, so the replacement is built again with it.
      do {
        current = getCurrent();
        replacement = createReplacement(current);
        await access.writeConfiguration(replacement.configuration, replacement.extraEntries);
      } while (getCurrent() !== current);
      dispatch(configurationReplaced(replacement.configuration));
      dispatch(storageSynchronized());
    });
}
