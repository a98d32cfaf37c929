import type { Configuration } from '../../domain/model/types';
import type { KeyValueStorage } from '../../services/storage';
import {
  CONFIGURATION_KEYS,
  deserializeConfiguration,
  serializeConfiguration,
  type LoadResult,
} from './documents';

export interface StorageAccess {
  readConfiguration(): Promise<LoadResult>;
  /** Writes the changed documents and `extraEntries` in one transaction. Rejects on failure. */
  writeConfiguration(
    configuration: Configuration,
    extraEntries?: Record<string, string>,
  ): Promise<void>;
  /** For documents outside the configuration, which a launch does not read. */
  storage: KeyValueStorage;
}

export interface Persistence {
  /** Runs `task` after every earlier task has settled: storage does not order concurrent writes. */
  enqueue<Result>(task: (access: StorageAccess) => Promise<Result>): Promise<Result>;
}

export function createPersistence(storage: KeyValueStorage): Persistence {
  /** What storage holds; null when that is nothing, or nothing readable. */
  let storedConfiguration: Configuration | null = null;
  let queueTail: Promise<unknown> = Promise.resolve();

  const access: StorageAccess = {
    storage,
    async readConfiguration() {
      const entries = await storage.getMany(CONFIGURATION_KEYS).catch(() => null);
      const result: LoadResult = entries
        ? deserializeConfiguration(entries)
        : { ok: false, failure: 'readFailed' };
      storedConfiguration = result.ok ? result.configuration : null;
      return result;
    },
    async writeConfiguration(configuration, extraEntries) {
      const entries = {
        ...serializeConfiguration(configuration, storedConfiguration),
        ...extraEntries,
      };
      if (Object.keys(entries).length > 0) {
        await storage.setMany(entries);
      }
      storedConfiguration = configuration;
    },
  };

  return {
    enqueue(task) {
      const result = queueTail.then(() => task(access));
      queueTail = result.catch(() => undefined);
      return result;
    },
  };
}
