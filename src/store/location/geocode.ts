import type { Coordinate, MapRegion } from '../../domain/geo/coordinate';
import type { MapDatum } from '../../domain/geo/mapDatum';
import { truncateToCodePoints } from '../../domain/model/codePoints';
import { MAX_ADDRESS_LENGTH, MAX_PLACE_NAME_LENGTH } from '../../domain/model/limits';
import type { Geocoder, GeocoderResult } from '../../services/geocoder';

const GEOCODER_TIMEOUT_MS = 10_000;

/** A wider view says nothing about where the user is searching. */
const MAX_BIAS_SPAN_M = 1_000_000;

export type GeocoderReply<Value> = { isOffline: false; value: Value } | { isOffline: true };

/** A rejection and a timeout both count as offline. */
function awaitReply<Value>(request: Promise<Value>): Promise<GeocoderReply<Value>> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve({ isOffline: true }), GEOCODER_TIMEOUT_MS);
    request
      .then((value) => resolve({ isOffline: false, value }))
      .catch(() => resolve({ isOffline: true }))
      .finally(() => clearTimeout(timer));
  });
}

function limitAddress(address: string | null): string | null {
  return address ? truncateToCodePoints(address, MAX_ADDRESS_LENGTH) : null;
}

export function findAddress(
  geocoder: Geocoder,
  { lat, lon }: Coordinate,
): Promise<GeocoderReply<string | null>> {
  return awaitReply(geocoder.reverse(lat, lon).then(limitAddress));
}

/** Takes and returns WGS-84. Each result fits the limits of a Place. */
export function searchPlaces(
  geocoder: Geocoder,
  datum: MapDatum,
  text: string,
  visibleRegion: MapRegion,
): Promise<GeocoderReply<GeocoderResult[]>> {
  const { center, spanM } = visibleRegion;
  const mapRegion = spanM > MAX_BIAS_SPAN_M ? null : { center: datum.convertToMap(center), spanM };
  const request = geocoder.search(text, mapRegion).then((results) =>
    results.map((result) => ({
      ...datum.convertFromMap(result),
      name: truncateToCodePoints(result.name, MAX_PLACE_NAME_LENGTH),
      address: limitAddress(result.address),
    })),
  );
  return awaitReply(request);
}
