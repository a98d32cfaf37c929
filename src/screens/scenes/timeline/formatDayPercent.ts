import { MINUTES_PER_DAY } from '../../../domain/model/limits';

export function formatDayPercent(minuteCount: number): `${number}%` {
  return `${(minuteCount / MINUTES_PER_DAY) * 100}%`;
}
