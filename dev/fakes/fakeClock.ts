import type { Clock } from '../../src/services/clock';

/** A Tuesday. */
export const DEFAULT_TIME = '2027-01-12T08:42:00+00:00';

function parseUtcOffsetMinutes(isoTime: string): number {
  const match = /(?:Z|([+-])(\d\d):(\d\d))$/.exec(isoTime);
  if (match === null || Number.isNaN(Date.parse(isoTime))) {
    throw new Error(`isoTime must be ISO 8601 with a UTC offset, received "${isoTime}"`);
  }
  const [, sign, hours = 0, minutes = 0] = match;
  return (sign === '-' ? -1 : 1) * (Number(hours) * 60 + Number(minutes));
}

/** Advances with `Date.now`, so fake timers move it. */
export class FakeClock implements Clock {
  /** A function of the instant models daylight saving. */
  utcOffsetMinutes: number | ((epochMs: number) => number) = 0;
  is24Hour = true;
  private skewMs = 0;

  constructor(isoTime = DEFAULT_TIME) {
    this.setTime(isoTime);
  }

  /** Sets both the instant and `utcOffsetMinutes`. */
  setTime(isoTime: string): void {
    this.utcOffsetMinutes = parseUtcOffsetMinutes(isoTime);
    this.skewMs = Date.parse(isoTime) - Date.now();
  }

  /** Moves the clock without running timers, as when the app is suspended. */
  advanceTime(durationMs: number): void {
    this.skewMs += durationMs;
  }

  getNowMs(): number {
    return Date.now() + this.skewMs;
  }

  getUtcOffsetMinutes(epochMs: number): number {
    const { utcOffsetMinutes } = this;
    return typeof utcOffsetMinutes === 'number' ? utcOffsetMinutes : utcOffsetMinutes(epochMs);
  }

  uses24HourClock(): boolean {
    return this.is24Hour;
  }
}
