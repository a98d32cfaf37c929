import type { Coordinate } from '../geo/coordinate';
import { ALL_WEEKDAYS } from '../model/defaults';
import { buildDayTimeline, type TimelineSegment } from './buildDayTimeline';
import { filterScenesByPlace } from './filterScenesByPlace';
import type { RoutingRules } from './resolveRoute';

/** Monday to Sunday for someone exactly at `place`, or away from every place when it is null. */
export function buildWeekTimeline(
  rules: RoutingRules,
  place: Coordinate | null,
): TimelineSegment[][] {
  const scenes = filterScenesByPlace(
    rules,
    place && { lat: place.lat, lon: place.lon, accuracyM: 0 },
  );
  return ALL_WEEKDAYS.map((weekday) => buildDayTimeline(scenes, weekday));
}
