import { MAX_RECORD_COUNT } from '../../domain/model/limits';
import { getNextUpdatedAt, toTimestamp } from '../../domain/model/timestamps';
import type { Services } from '../../services/services';

interface RecordMetadata {
  id: string;
  createdAt: string;
  updatedAt?: string;
}

/** Returns `record` with `changes` applied and a later `updatedAt`. */
export function updateRecord<T extends RecordMetadata>(
  record: T,
  changes: Partial<T>,
  { clock }: Services,
): T {
  return { ...record, ...changes, updatedAt: getNextUpdatedAt(record, clock.getNowMs()) };
}

/** Returns null when the collection already holds `MAX_RECORD_COUNT` records. */
export function createRecordMetadata(
  recordCount: number,
  { clock, createId }: Services,
): Required<RecordMetadata> | null {
  if (recordCount >= MAX_RECORD_COUNT) {
    return null;
  }
  const createdAt = toTimestamp(clock.getNowMs());
  return { id: createId(), createdAt, updatedAt: createdAt };
}
