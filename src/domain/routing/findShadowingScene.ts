import { getDistanceM } from '../geo/getDistanceM';
import { ALL_WEEKDAYS } from '../model/defaults';
import { findById } from '../model/indexById';
import type { Place, Scene } from '../model/types';
import { getBoundaryMinutes } from './buildDayTimeline';
import { evaluateSchedule, isScheduledOn, isWithinRadius } from './evaluateScene';

/** Both scenes get the same accuracy allowance, so it does not affect containment. */
function coversArea(outer: Scene, inner: Scene, places: readonly Place[]): boolean {
  if (outer.placeId === null) {
    return true;
  }
  const outerPlace = findById(places, outer.placeId);
  const innerPlace = findById(places, inner.placeId);
  if (!outerPlace || !innerPlace) {
    return false;
  }
  return isWithinRadius(getDistanceM(outerPlace, innerPlace) + inner.radiusM, outer.radiusM, 0);
}

function coversSchedule(outer: Scene, inner: Scene, innerWeekdays: number[]): boolean {
  return innerWeekdays.every(
    (weekday) =>
      isScheduledOn(outer, weekday) &&
      getBoundaryMinutes([outer, inner]).every(
        (minuteOfDay) =>
          evaluateSchedule(inner, { weekday, minuteOfDay }) !== 'matches' ||
          evaluateSchedule(outer, { weekday, minuteOfDay }) === 'matches',
      ),
  );
}

/**
 * A single scene that outranks `scene` and matches whenever and wherever `scene` does.
 * `rankedScenes` is in routing order and includes `scene`. A disabled scene has none.
 */
export function findShadowingScene(
  scene: Scene,
  rankedScenes: readonly Scene[],
  places: readonly Place[],
): Scene | undefined {
  const weekdays = ALL_WEEKDAYS.filter((weekday) => isScheduledOn(scene, weekday));
  const outrankingCount = weekdays.length === 0 ? 0 : Math.max(rankedScenes.indexOf(scene), 0);
  return rankedScenes
    .slice(0, outrankingCount)
    .find((other) => coversArea(other, scene, places) && coversSchedule(other, scene, weekdays));
}
