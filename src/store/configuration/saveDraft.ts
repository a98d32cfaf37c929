import { parse, type GenericSchema } from 'valibot';
import { MAX_RECORD_COUNT } from '../../domain/model/limits';
import { getNextUpdatedAt, toTimestamp } from '../../domain/model/timestamps';
import type { Services } from '../../services/services';

interface RecordMetadata {
  id: string;
  createdAt: string;
  updatedAt?: string;
}

/** Whether saving `draft` would change `record`. Draft values are primitives or flat arrays. */
export function hasChanges(record: object, draft: object): boolean {
  const recordValues: Record<string, unknown> = { ...record };
  return Object.entries(draft).some(
    ([field, value]) => JSON.stringify(value) !== JSON.stringify(recordValues[field]),
  );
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

/** Trims and canonicalizes a draft that a form has already validated. Throws if it is invalid. */
export function normalizeDraft<Draft>(schema: GenericSchema<unknown, Draft>, draft: Draft): Draft {
  return parse(schema, draft);
}
