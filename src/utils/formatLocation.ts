import { IMPRECISE_LOCATION_NOTE } from '../constants/messages';
import type { Coordinate } from '../domain/geo/coordinate';
import { isAccuracyLow } from '../domain/routing/fixRules';
import { formatNumber } from './formatText';

/** Rounds up, so that an amber hint never reads "±100 m". */
export function formatAccuracy(accuracyM: number): string {
  return `±${formatNumber(Math.ceil(accuracyM))} m`;
}

/** The advice for an inaccurate fix. Moving outdoors does not help with Precise Location off. */
export function getAccuracyAdvice(accuracyM: number, isPrecise: boolean): string | undefined {
  if (!isPrecise) {
    return IMPRECISE_LOCATION_NOTE;
  }
  return isAccuracyLow(accuracyM) ? 'precision low, move outdoors' : undefined;
}

/** "51.54392, -0.10071", which map apps accept when it is pasted. */
export function formatCoordinate({ lat, lon }: Coordinate): string {
  return `${lat.toFixed(5)}, ${lon.toFixed(5)}`;
}

/** "18 m", "2,940 m", "344 km". Metres reach past the largest radius, so the two compare exactly. */
export function formatDistance(distanceM: number): string {
  return distanceM < 10_000
    ? `${formatNumber(Math.ceil(distanceM))}\u00a0m`
    : `${formatNumber(Math.round(distanceM / 1000))}\u00a0km`;
}

/** Splits "street, district, city" at its first comma. */
export function splitAddress(address: string): { street: string; locality: string } {
  const [street = '', ...localityParts] = address.split(',');
  return { street: street.trim(), locality: localityParts.join(',').trim() };
}
