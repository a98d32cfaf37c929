import dayjs, { type Dayjs } from 'dayjs';
import utc from 'dayjs/plugin/utc';

dayjs.extend(utc);

export interface LocalTime {
  /** 1 = Monday to 7 = Sunday. */
  weekday: number;
  minuteOfDay: number;
}

/**
 * Returns a UTC-mode date whose fields read as the wall clock at `utcOffsetMinutes`.
 * Hermes caches the time zone of the launch, so local-mode dates are wrong after a zone change.
 */
export function toWallClock(epochMs: number, utcOffsetMinutes: number): Dayjs {
  return dayjs.utc(epochMs + utcOffsetMinutes * 60_000);
}

export function getLocalTime(epochMs: number, utcOffsetMinutes: number): LocalTime {
  const wallClock = toWallClock(epochMs, utcOffsetMinutes);
  return {
    weekday: wallClock.day() === 0 ? 7 : wallClock.day(),
    minuteOfDay: wallClock.hour() * 60 + wallClock.minute(),
  };
}
