const indexCache = new WeakMap<object, ReadonlyMap<string, unknown>>();

/** Maps id to record. The index is cached per array, so `records` must not be mutated. */
export function indexById<T extends { id: string }>(records: readonly T[]): ReadonlyMap<string, T> {
  let index = indexCache.get(records) as ReadonlyMap<string, T> | undefined;
  if (!index) {
    index = new Map(records.map((record) => [record.id, record]));
    indexCache.set(records, index);
  }
  return index;
}

export function findById<T extends { id: string }>(
  records: readonly T[],
  id: string | null | undefined,
): T | undefined {
  return id ? indexById(records).get(id) : undefined;
}
