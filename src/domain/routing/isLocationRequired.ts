import { findTopScheduledScene } from './findTopScheduledScene';
import type { LocalTime } from './getLocalTime';
import type { RoutingRules } from './resolveRoute';

/** Whether a fix can change the best match: the top scene scheduled at `localTime` has a place. */
export function isLocationRequired({ scenes }: RoutingRules, localTime: LocalTime): boolean {
  const topScene = findTopScheduledScene(scenes, localTime, () => true);
  return topScene !== null && topScene.placeId !== null;
}
