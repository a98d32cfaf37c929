import { parseBackup } from '../../src/domain/backup/parseBackup';
import type { Configuration } from '../../src/domain/model/types';
import { serializeConfiguration, STORAGE_VERSION } from '../../src/store/persistence/documents';
import commuterBackupText from '../data/commuter-backup.json?raw';
import { createLargeConfiguration } from '../data/createLargeConfiguration';
import { renameWithLongNames } from '../data/renameWithLongNames';
import type { DatasetName } from './options';

export function loadCommuterConfiguration(): Configuration {
  const result = parseBackup(commuterBackupText);
  if (!result.ok) {
    throw new Error(`commuter-backup.json is invalid: ${JSON.stringify(result.error)}`);
  }
  const { commands, places, scenes, settings } = result.backup;
  return { commands, places, scenes, settings };
}

function serializeCommuterConfiguration(): Record<string, string> {
  return serializeConfiguration(loadCommuterConfiguration());
}

/** Each function returns the entries of the key-value storage. */
export const DATASETS: Record<DatasetName, () => Record<string, string>> = {
  commuter: serializeCommuterConfiguration,
  empty: () => ({}),
  large: () => serializeConfiguration(createLargeConfiguration()),
  longNames: () => serializeConfiguration(renameWithLongNames(loadCommuterConfiguration())),
  corrupt: () => ({ ...serializeCommuterConfiguration(), scenes: '[{"id":"5000' }),
  newerVersion: () => ({
    ...serializeCommuterConfiguration(),
    storageVersion: String(STORAGE_VERSION + 1),
  }),
};
