import { DEFAULT_RADIUS_M } from '../model/defaults';
import type { Scene } from '../model/types';

/** Returns a function that gives a place's radius: the largest among its scenes, else the default. */
export function createRadiusLookup(scenes: readonly Scene[]): (placeId: string | null) => number {
  const radiusByPlaceId = new Map<string | null, number>();
  for (const { placeId, radiusM } of scenes.filter((scene) => scene.placeId !== null)) {
    radiusByPlaceId.set(placeId, Math.max(radiusM, radiusByPlaceId.get(placeId) ?? 0));
  }
  return (placeId) => radiusByPlaceId.get(placeId) ?? DEFAULT_RADIUS_M;
}
