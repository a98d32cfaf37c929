export interface Clock {
  getNowMs(): number;
  /** Minutes east of UTC at `epochMs`, in the time zone that the device has at the call. */
  getUtcOffsetMinutes(epochMs: number): number;
  uses24HourClock(): boolean;
}
