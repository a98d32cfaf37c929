import { getDistanceM } from '../geo/getDistanceM';
import { DEFAULT_RADIUS_M } from '../model/defaults';
import type { Place, Scene } from '../model/types';
import { isWithinRadius, type Position } from './evaluateScene';

/** Returns a function that gives a place's radius: the largest among its scenes, else the default. */
export function createRadiusLookup(scenes: readonly Scene[]): (placeId: string | null) => number {
  const radiusByPlaceId = new Map<string | null, number>();
  for (const { placeId, radiusM } of scenes.filter((scene) => scene.placeId !== null)) {
    radiusByPlaceId.set(placeId, Math.max(radiusM, radiusByPlaceId.get(placeId) ?? 0));
  }
  return (placeId) => radiusByPlaceId.get(placeId) ?? DEFAULT_RADIUS_M;
}

/** The nearest place that `position` is at, by the routing distance rule. */
export function findCurrentPlace(
  places: readonly Place[],
  scenes: readonly Scene[],
  position: Position,
): Place | undefined {
  const getRadiusM = createRadiusLookup(scenes);
  const [nearest] = places
    .map((place) => ({ place, distanceM: getDistanceM(position, place) }))
    .filter(({ place, distanceM }) =>
      isWithinRadius(distanceM, getRadiusM(place.id), position.accuracyM),
    )
    .sort((first, second) => first.distanceM - second.distanceM);
  return nearest?.place;
}
