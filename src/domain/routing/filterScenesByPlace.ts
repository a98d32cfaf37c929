import type { Scene } from '../model/types';
import { createPlacePredicate } from './createPlacePredicate';
import type { Position } from './evaluateScene';
import type { RoutingRules } from './resolveRoute';

/** The scenes whose place condition holds at `position`. Null stands for away from every place. */
export function filterScenesByPlace(
  { scenes, places }: RoutingRules,
  position: Position | null,
): Scene[] {
  return scenes.filter(createPlacePredicate(places, position));
}
