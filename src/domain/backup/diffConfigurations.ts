import { indexById } from '../model/indexById';
import type { CollectionName, Configuration } from '../model/types';
import { COLLECTION_NAMES, getRecordName, type BackupRecord } from './backupFormat';

/** The settings that an import can change. */
export const PORTABLE_SETTINGS = ['defaultCommandId', 'showLocationCard'] as const;
export type PortableSetting = (typeof PORTABLE_SETTINGS)[number];

export interface RecordSummary {
  collection: CollectionName;
  id: string;
  name: string;
}

export interface ConfigurationChanges {
  added: RecordSummary[];
  updated: RecordSummary[];
  removed: RecordSummary[];
  settings: PortableSetting[];
}

/** Ignores key order, and treats an undefined field as absent. */
function areRecordsEqual(first: BackupRecord, second: BackupRecord): boolean {
  const keys = Object.keys({ ...first, ...second }) as (keyof BackupRecord)[];
  return keys.every(
    (key) =>
      first[key] === second[key] || JSON.stringify(first[key]) === JSON.stringify(second[key]),
  );
}

export function diffConfigurations(
  previous: Configuration,
  next: Configuration,
): ConfigurationChanges {
  const changes: ConfigurationChanges = {
    added: [],
    updated: [],
    removed: [],
    settings: PORTABLE_SETTINGS.filter((key) => previous.settings[key] !== next.settings[key]),
  };

  for (const collection of COLLECTION_NAMES) {
    const previousById = indexById<BackupRecord>(previous[collection]);
    const nextById = indexById<BackupRecord>(next[collection]);
    for (const [id, record] of nextById) {
      const previousRecord = previousById.get(id);
      if (!previousRecord || !areRecordsEqual(previousRecord, record)) {
        const summaries = previousRecord ? changes.updated : changes.added;
        summaries.push({ collection, id, name: getRecordName(record) });
      }
    }
    for (const [id, record] of previousById) {
      if (!nextById.has(id)) {
        changes.removed.push({ collection, id, name: getRecordName(record) });
      }
    }
  }
  return changes;
}

export function countChanges({ added, updated, removed, settings }: ConfigurationChanges): number {
  return added.length + updated.length + removed.length + settings.length;
}
