import type { CollectionName, Command, Configuration, Place, Scene } from '../model/types';

export const BACKUP_FORMAT = 'launcher-backup';
export const BACKUP_VERSION = 1;

/** The contents of an export file. Its ids may dangle until `planImport` resolves them. */
export interface Backup extends Configuration {
  format: typeof BACKUP_FORMAT;
  version: typeof BACKUP_VERSION;
  exportedAt: string;
}

export const COLLECTION_NAMES = ['commands', 'places', 'scenes'] as const;

export type BackupRecord = Command | Place | Scene;

/** The user's word for one record of each collection. */
export const RECORD_LABELS = { commands: 'Command', places: 'Place', scenes: 'Scene' } as const;

export function getRecordName(record: BackupRecord): string {
  return 'title' in record ? record.title : record.name;
}

export function countRecords(configuration: Pick<Configuration, CollectionName>): number {
  return COLLECTION_NAMES.reduce((count, name) => count + configuration[name].length, 0);
}
