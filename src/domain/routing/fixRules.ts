import type { LocationFix } from '../model/types';
import { MAX_ACCURACY_ALLOWANCE_M } from './evaluateScene';

export const FIX_TIMEOUT_MS = 5000;
const MAX_FIX_AGE_MS = 2 * 60_000;

/** Above this, the accuracy hint turns amber. */
const LOW_ACCURACY_THRESHOLD_M = 100;

/** Core Location first replays its last position, which can be minutes old. */
const MAX_CURRENT_FIX_AGE_MS = 10_000;

export function isAccuracyLow(accuracyM: number): boolean {
  return accuracyM > LOW_ACCURACY_THRESHOLD_M;
}

/** The age is absolute, so a fix does not stay fresh when the clock is set back. */
export function isRecent(epochMs: number, nowMs: number): boolean {
  return Math.abs(nowMs - epochMs) <= MAX_FIX_AGE_MS;
}

export function isFixUsable(fix: LocationFix, nowMs: number): boolean {
  return fix.accuracyM >= 0 && isRecent(fix.timestamp, nowMs);
}

export function isFixCurrent(fix: LocationFix, nowMs: number): boolean {
  return nowMs - fix.timestamp <= MAX_CURRENT_FIX_AGE_MS;
}

/** Whether routing stops waiting for a better fix. With Precise Location off, none will come. */
export function isFixSufficient(fix: LocationFix, isPrecise: boolean): boolean {
  return !isPrecise || fix.accuracyM <= MAX_ACCURACY_ALLOWANCE_M;
}

/** Whether a user who asked for a better position has one. */
export function isFixHighAccuracy(fix: LocationFix, isPrecise: boolean, nowMs: number): boolean {
  return !isPrecise || (isFixCurrent(fix, nowMs) && !isAccuracyLow(fix.accuracyM));
}

/** The later of two equally accurate fixes wins. */
export function findMostAccurateFix(fixes: LocationFix[]): LocationFix | null {
  return fixes.reduce<LocationFix | null>(
    (best, fix) => (best === null || fix.accuracyM <= best.accuracyM ? fix : best),
    null,
  );
}
