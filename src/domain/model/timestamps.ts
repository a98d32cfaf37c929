import dayjs from 'dayjs';

export function toTimestamp(epochMs: number): string {
  return dayjs(epochMs).toISOString();
}

/** Negative when `first` is the earlier instant. */
export function compareTimestamps(first: string, second: string): number {
  return first === second ? 0 : Date.parse(first) - Date.parse(second);
}

export function getUpdatedAt(record: { createdAt: string; updatedAt?: string }): string {
  return record.updatedAt ?? record.createdAt;
}

/** Later than the record's last change even if the clock went back, so that an edit wins a merge. */
export function getNextUpdatedAt(
  record: { createdAt: string; updatedAt?: string },
  nowMs: number,
): string {
  return toTimestamp(Math.max(nowMs, Date.parse(getUpdatedAt(record)) + 1));
}
