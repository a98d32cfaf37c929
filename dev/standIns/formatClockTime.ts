import type { Clock } from '../../src/services/clock';

export function formatClockTime(minuteOfDay: number, clock?: Clock): string {
  const hour12 = clock?.uses24HourClock() === false;
  return new Date(minuteOfDay * 60_000).toLocaleTimeString('en-GB', {
    timeZone: 'UTC',
    hourCycle: hour12 ? 'h12' : 'h23',
    hour: hour12 ? 'numeric' : '2-digit',
    minute: '2-digit',
  });
}
