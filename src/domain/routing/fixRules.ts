import type { LocationFix } from '../model/types';
import { MAX_ACCURACY_ALLOWANCE_M } from './evaluateScene';

export const FIX_TIMEOUT_MS = 5000;
export const MAX_FIX_AGE_MS = 2 * 60_000;

/** The age is absolute, so a fix does not stay fresh when the clock is set back. */
export function isFixUsable(fix: LocationFix, nowMs: number): boolean {
  return fix.accuracyM >= 0 && Math.abs(nowMs - fix.timestamp) <= MAX_FIX_AGE_MS;
}

/** Whether to stop waiting for a better fix. With Precise Location off, none will come. */
export function isFixSufficient(fix: LocationFix, isPrecise: boolean): boolean {
  return !isPrecise || fix.accuracyM <= MAX_ACCURACY_ALLOWANCE_M;
}
