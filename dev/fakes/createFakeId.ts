let idCount = 0;

/** Unique within the process. The first 8 digits differ too, since a caller may use only those. */
export function createFakeId(): string {
  idCount += 1;
  const serial = idCount.toString(16).padStart(7, '0');
  return `f${serial}-0000-4000-8000-00000${serial}`;
}
