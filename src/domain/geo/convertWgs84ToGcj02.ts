import type { Coordinate } from './coordinate';
import { getGcj02Offset } from './getGcj02Offset';
import { isInMainlandChina } from './isInMainlandChina';

/** Outside mainland China the two datums are the same. */
export function convertWgs84ToGcj02({ lat, lon }: Coordinate): Coordinate {
  if (!isInMainlandChina({ lat, lon })) {
    return { lat, lon };
  }
  const offset = getGcj02Offset({ lat, lon });
  return { lat: lat + offset.lat, lon: lon + offset.lon };
}
