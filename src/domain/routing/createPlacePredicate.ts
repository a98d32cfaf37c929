import { indexById } from '../model/indexById';
import type { Place, Scene } from '../model/types';
import { evaluatePlace, MAX_ACCURACY_ALLOWANCE_M, type Position } from './evaluateScene';

/** Rounded down, which makes each bounding box slightly too large. */
const METRES_PER_LATITUDE_DEGREE = 111_000;

/** More than the latitude that the largest circle of a scene spans from its centre. */
const MAX_LAT_OFFSET = 0.1;

/** Whether `evaluatePlace` matches. A bounding box rules out most places without trigonometry. */
export function createPlacePredicate(
  places: readonly Place[],
  position: Position | null,
): (scene: Scene) => boolean {
  if (position === null) {
    return (scene) => scene.placeId === null;
  }
  const placesById = indexById(places);
  const { lat, lon } = position;
  // A degree of longitude is shortest on the side of the pole.
  const lonScale = Math.cos((Math.min(Math.abs(lat) + MAX_LAT_OFFSET, 90) * Math.PI) / 180);

  return (scene) => {
    const place = scene.placeId !== null && placesById.get(scene.placeId);
    if (place) {
      const maxOffset = (scene.radiusM + MAX_ACCURACY_ALLOWANCE_M) / METRES_PER_LATITUDE_DEGREE;
      const lonOffset = 180 - Math.abs(180 - Math.abs(place.lon - lon));
      if (lonOffset * lonScale > maxOffset || Math.abs(place.lat - lat) > maxOffset) {
        return false;
      }
    }
    return evaluatePlace(scene, places, position).matchStatus === 'matches';
  };
}
