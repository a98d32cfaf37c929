import { MINUTES_PER_DAY } from '../domain/model/limits';
import { toWallClock } from '../domain/routing/getLocalTime';
import type { Clock } from '../services/clock';

/** Epoch milliseconds or an ISO 8601 timestamp. */
type Instant = number | string;

export type TimeFormatter = ReturnType<typeof createTimeFormatter>;

export function createTimeFormatter(clock: Clock, uses24HourClock: boolean) {
  const timePattern = uses24HourClock ? 'HH:mm' : 'h:mm\u00a0A';

  function toDeviceWallClock(instant: Instant) {
    const epochMs = new Date(instant).getTime();
    return toWallClock(epochMs, clock.getUtcOffsetMinutes(epochMs));
  }

  /** "08:42" or "8:42 AM". */
  function formatTime(instant: Instant): string {
    return toDeviceWallClock(instant).format(timePattern);
  }

  function formatMinute(minuteOfDay: number): string {
    return toWallClock(minuteOfDay * 60_000, 0).format(timePattern);
  }

  /** As an end, minute 0 and minute 1440 are "midnight". */
  function formatEndMinute(minuteOfDay: number): string {
    return minuteOfDay % MINUTES_PER_DAY === 0 ? 'midnight' : formatMinute(minuteOfDay);
  }

  /** "07:30–09:30". */
  function formatMinuteRange(startMinute: number, endMinute: number): string {
    return `${formatMinute(startMinute)}–${formatEndMinute(endMinute)}`;
  }

  /** "9 January 2027, 21:14". */
  function formatDateTime(instant: Instant): string {
    return toDeviceWallClock(instant).format(`D MMMM YYYY, ${timePattern}`);
  }

  /** "today", "yesterday", "9 Jan" or, in another year than that of `nowMs`, "9 Jan 2026". */
  function formatRelativeDay(instant: Instant, nowMs: number): string {
    const day = toDeviceWallClock(instant);
    const today = toDeviceWallClock(nowMs);
    if (day.isSame(today, 'day')) {
      return 'today';
    }
    if (day.isSame(today.subtract(1, 'day'), 'day')) {
      return 'yesterday';
    }
    return day.format(day.isSame(today, 'year') ? 'D MMM' : 'D MMM YYYY');
  }

  /** "yesterday, 21:14". */
  function formatRelativeDateTime(instant: Instant, nowMs: number): string {
    return `${formatRelativeDay(instant, nowMs)}, ${formatTime(instant)}`;
  }

  /** The time alone for today, else the day alone. */
  function formatTimeOrDay(instant: Instant, nowMs: number): string {
    const day = formatRelativeDay(instant, nowMs);
    return day === 'today' ? formatTime(instant) : day;
  }

  return {
    formatMinute,
    formatMinuteRange,
    formatDateTime,
    formatRelativeDateTime,
    formatTimeOrDay,
  };
}
