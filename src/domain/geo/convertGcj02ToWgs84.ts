import type { Coordinate } from './coordinate';
import { getGcj02Offset } from './getGcj02Offset';
import { isInMainlandChina } from './isInMainlandChina';

/** Each iteration shrinks the error over 100 times, so four leave less than a millimetre. */
const ITERATION_COUNT = 4;

/** Outside mainland China the two datums are the same. */
export function convertGcj02ToWgs84({ lat, lon }: Coordinate): Coordinate {
  let estimate = { lat, lon };
  for (let iteration = 0; iteration < ITERATION_COUNT; iteration += 1) {
    const offset = getGcj02Offset(estimate);
    estimate = { lat: lat - offset.lat, lon: lon - offset.lon };
  }
  // The border is in WGS-84, so it is the estimate that must lie inside.
  return isInMainlandChina(estimate) ? estimate : { lat, lon };
}
