import { compareTimestamps, getUpdatedAt } from '../model/timestamps';
import type { BackupRecord } from './backupFormat';

function hasDanglingReferences(record: BackupRecord): boolean {
  return 'danglingReferences' in record && Boolean(record.danglingReferences?.length);
}

/** A repair keeps `updatedAt`, so on equal timestamps an intact scene replaces its repaired copy. */
function shouldReplace(current: BackupRecord, candidate: BackupRecord): boolean {
  const order = compareTimestamps(getUpdatedAt(candidate), getUpdatedAt(current));
  return (
    order > 0 ||
    (order === 0 && hasDanglingReferences(current) && !hasDanglingReferences(candidate))
  );
}

/** Keeps the newest record of each id, at the id's first position. The earlier record wins a tie. */
export function mergeRecords<T extends BackupRecord>(records: readonly T[]): T[] {
  const recordsById = new Map<string, T>();
  for (const record of records) {
    const current = recordsById.get(record.id);
    if (!current || shouldReplace(current, record)) {
      recordsById.set(record.id, record);
    }
  }
  return Array.from(recordsById.values());
}
