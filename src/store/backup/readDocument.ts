import * as v from 'valibot';
import type { KeyValueStorage } from '../../services/storage';

/** Resolves null if the document at `key` is absent or fails `schema`. Rejects if the read fails. */
export async function readDocument<Document>(
  storage: KeyValueStorage,
  key: string,
  schema: v.GenericSchema<Document>,
): Promise<Document | null> {
  const entries = await storage.getMany([key]);
  const result = v.safeParse(v.pipe(v.string(), v.parseJson(), schema), entries[key]);
  return result.success ? result.output : null;
}
