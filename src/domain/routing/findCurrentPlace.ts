import { getDistanceM } from '../geo/getDistanceM';
import type { Place, Scene } from '../model/types';
import { createRadiusLookup } from './createRadiusLookup';
import { isWithinRadius, type Position } from './evaluateScene';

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
