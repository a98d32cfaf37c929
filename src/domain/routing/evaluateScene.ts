import { getDistanceM } from '../geo/getDistanceM';
import { findById } from '../model/indexById';
import type { LocationFix, Place, Scene } from '../model/types';
import type { LocalTime } from './getLocalTime';

/** The most that a fix's inaccuracy can add to a scene's radius. */
export const MAX_ACCURACY_ALLOWANCE_M = 200;

export type ScheduleStatus = 'matches' | 'disabled' | 'wrongDay' | 'notStarted' | 'ended';
export type MatchStatus = ScheduleStatus | 'tooFar' | 'locationUnavailable';

export interface SceneEvaluation {
  /** `matches`, or the first condition that fails. */
  matchStatus: MatchStatus;
  /** Distance from the fix to the scene's place; null when it was not measured. */
  distanceM: number | null;
}

export type Position = Pick<LocationFix, 'lat' | 'lon' | 'accuracyM'>;

/** Evaluates every condition except the place. The weekday is that of `localTime`, also overnight. */
export function evaluateSchedule(scene: Scene, localTime: LocalTime): ScheduleStatus {
  if (!scene.enabled || scene.commandId === null) {
    return 'disabled';
  }
  if (scene.weekdays.length > 0 && !scene.weekdays.includes(localTime.weekday)) {
    return 'wrongDay';
  }
  const { startMinute, endMinute } = scene;
  if (startMinute === null || endMinute === null) {
    return 'matches';
  }
  const hasStarted = localTime.minuteOfDay >= startMinute;
  const hasEnded = localTime.minuteOfDay >= endMinute;
  if (startMinute > endMinute) {
    return hasStarted || !hasEnded ? 'matches' : 'notStarted';
  }
  if (!hasStarted) {
    return 'notStarted';
  }
  return hasEnded ? 'ended' : 'matches';
}

/** Whether the scene's schedule matches at some minute of `weekday`. */
export function isScheduledOn(scene: Scene, weekday: number): boolean {
  return evaluateSchedule(scene, { weekday, minuteOfDay: scene.startMinute ?? 0 }) === 'matches';
}

export function isWithinRadius(distanceM: number, radiusM: number, accuracyM: number): boolean {
  return distanceM <= radiusM + Math.min(accuracyM, MAX_ACCURACY_ALLOWANCE_M);
}

/** Evaluates only the scene's place. */
export function evaluatePlace(
  scene: Scene,
  places: readonly Place[],
  position: Position | null,
): SceneEvaluation {
  if (scene.placeId === null) {
    return { matchStatus: 'matches', distanceM: null };
  }
  const place = position && findById(places, scene.placeId);
  if (!place) {
    return { matchStatus: 'locationUnavailable', distanceM: null };
  }
  const distanceM = getDistanceM(position, place);
  const isNear = isWithinRadius(distanceM, scene.radiusM, position.accuracyM);
  return { matchStatus: isNear ? 'matches' : 'tooFar', distanceM };
}

export function evaluateScene(
  scene: Scene,
  places: readonly Place[],
  localTime: LocalTime,
  position: Position | null,
): SceneEvaluation {
  const scheduleStatus = evaluateSchedule(scene, localTime);
  return scheduleStatus === 'matches'
    ? evaluatePlace(scene, places, position)
    : { matchStatus: scheduleStatus, distanceM: null };
}
