import type { Coordinate } from '../geo/coordinate';

/** Values of Apple Maps' `dirflg` parameter. */
const TRAVEL_MODES = { Transit: 'r', Driving: 'd', Walking: 'w' } as const;
export type TravelMode = keyof typeof TRAVEL_MODES;

function formatMapCoordinate({ lat, lon }: Coordinate): string {
  return `${lat.toFixed(6)},${lon.toFixed(6)}`;
}

/** `mapCoordinate` is in the map datum. */
export function buildMapsUrl(mapCoordinate: Coordinate): string {
  return `http://maps.apple.com/?ll=${formatMapCoordinate(mapCoordinate)}`;
}

/** `mapCoordinate` is in the map datum. */
export function buildDirectionsUrl(mapCoordinate: Coordinate, travelMode: TravelMode): string {
  const destination = formatMapCoordinate(mapCoordinate);
  return `maps://?daddr=${destination}&dirflg=${TRAVEL_MODES[travelMode]}`;
}

export function buildShortcutUrl(shortcutName: string): string {
  return `shortcuts://run-shortcut?name=${encodeURIComponent(shortcutName.trim())}`;
}

/** Spaces, punctuation and the direction marks that Contacts puts around a copied number. */
const PHONE_SEPARATOR_PATTERN = /[\s().\-\u2010-\u2015\u200e\u200f\u202a-\u202e]/g;
const PHONE_NUMBER_PATTERN = /^\+?\d[\d,;*#]+$/;

/** Returns null unless `phoneNumber` is digits with an optional leading +, pauses and tones. */
export function buildPhoneUrl(scheme: 'tel' | 'sms', phoneNumber: string): string | null {
  // "+44 (0)20…" marks a trunk prefix that is not dialled after the country code.
  const dialString = phoneNumber
    .replace(/(\+\d+\s*)\(0\)/, '$1')
    .replace(PHONE_SEPARATOR_PATTERN, '');
  return PHONE_NUMBER_PATTERN.test(dialString)
    ? `${scheme}:${dialString.replaceAll('#', '%23')}`
    : null;
}
