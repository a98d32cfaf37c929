import type { Coordinate, MapRegion } from './coordinate';

/** Wide enough to show the surrounding streets. */
const MIN_SPAN_M = 180;

/** A region that shows the whole circle, with a margin. */
export function frameCircle({ lat, lon }: Coordinate, radiusM: number, spanRatio = 2.6): MapRegion {
  return { center: { lat, lon }, spanM: Math.max(radiusM * spanRatio, MIN_SPAN_M) };
}
