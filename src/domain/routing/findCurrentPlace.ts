import { getDistanceM } from '../geo/getDistanceM';
import { DEFAULT_RADIUS_M } from '../model/defaults';
import type { Place, Scene } from '../model/types';
import { isWithinRadius, type Position } from './evaluateScene';

/**
 * The nearest place that `position` is at by the routing distance rule.
 * A place's radius is the largest among its scenes, else the default radius.
 */
export function findCurrentPlace(
  places: readonly Place[],
  scenes: readonly Scene[],
  position: Position,
): Place | undefined {
  const radiusByPlaceId = new Map<string | null, number>();
  for (const { placeId, radiusM } of scenes) {
    radiusByPlaceId.set(placeId, Math.max(radiusM, radiusByPlaceId.get(placeId) ?? 0));
  }
  const [nearest] = places
    .map((place) => ({ place, distanceM: getDistanceM(position, place) }))
    .filter(({ place, distanceM }) => {
      const radiusM = radiusByPlaceId.get(place.id) ?? DEFAULT_RADIUS_M;
      return isWithinRadius(distanceM, radiusM, position.accuracyM);
    })
    .sort((first, second) => first.distanceM - second.distanceM);
  return nearest?.place;
}
