import type { Coordinate } from '../domain/geo/coordinate';

/** Above this, the accuracy hint turns amber. */
const LOW_ACCURACY_THRESHOLD_M = 100;

export function isAccuracyLow(accuracyM: number): boolean {
  return accuracyM > LOW_ACCURACY_THRESHOLD_M;
}

/** Rounds up, so that an amber hint never reads "±100 m". */
export function formatAccuracy(accuracyM: number): string {
  return `±${Math.ceil(accuracyM).toLocaleString('en-GB')} m`;
}

/** The advice for an inaccurate fix. Moving outdoors does not help with Precise Location off. */
export function getAccuracyAdvice(accuracyM: number, isPrecise: boolean): string | undefined {
  if (!isPrecise) {
    return 'Precise Location is off';
  }
  return isAccuracyLow(accuracyM) ? 'precision low, move outdoors' : undefined;
}

/** "51.54392, -0.10071", which map apps accept when it is pasted. */
export function formatCoordinate({ lat, lon }: Coordinate): string {
  return `${lat.toFixed(5)}, ${lon.toFixed(5)}`;
}

/** "18 m", "2.9 km", "344 km". */
export function formatDistance(distanceM: number): string {
  if (Math.round(distanceM) < 1000) {
    return `${Math.round(distanceM)}\u00a0m`;
  }
  const maximumFractionDigits = distanceM < 100_000 ? 1 : 0;
  return `${(distanceM / 1000).toLocaleString('en-GB', { maximumFractionDigits })}\u00a0km`;
}

/** Splits "street, district, city" at its first comma. */
export function splitAddress(address: string): { street: string; locality: string } {
  const [street = '', ...localityParts] = address.split(',');
  return { street: street.trim(), locality: localityParts.join(',').trim() };
}
