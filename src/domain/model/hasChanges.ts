/** Whether any field of `draft` differs from `record`. Values are primitives or flat arrays. */
export function hasChanges(record: object, draft: object): boolean {
  const recordValues: Record<string, unknown> = { ...record };
  return Object.entries(draft).some(
    ([field, value]) => JSON.stringify(value) !== JSON.stringify(recordValues[field]),
  );
}
