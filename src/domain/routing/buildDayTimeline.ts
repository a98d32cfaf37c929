import { MINUTES_PER_DAY } from '../model/limits';
import type { Scene } from '../model/types';
import { compareScenes } from './compareScenes';
import { evaluateSchedule, isScheduledOn } from './evaluateScene';

/** A stretch of one day with one best match. `endMinute` is exclusive and at most 1440. */
export interface TimelineSegment {
  startMinute: number;
  endMinute: number;
  /** Null where no scene matches. */
  scene: Scene | null;
}

/** The minutes, ascending from 0, at which the schedule status of one of `scenes` can change. */
export function getBoundaryMinutes(scenes: readonly Scene[]): number[] {
  const minutes = new Set([0]);
  for (const { startMinute, endMinute } of scenes) {
    minutes.add(startMinute ?? 0).add(endMinute ?? 0);
  }
  return [...minutes].sort((first, second) => first - second);
}

/**
 * Divides `weekday` by the top scheduled scene among `scenes`. It ignores places:
 * pass only the scenes whose place matches.
 */
export function buildDayTimeline(scenes: readonly Scene[], weekday: number): TimelineSegment[] {
  const rankedScenes = scenes.filter((scene) => isScheduledOn(scene, weekday)).sort(compareScenes);
  const timelineSegments: TimelineSegment[] = [];
  for (const minuteOfDay of getBoundaryMinutes(rankedScenes)) {
    const localTime = { weekday, minuteOfDay };
    const scene =
      rankedScenes.find((candidate) => evaluateSchedule(candidate, localTime) === 'matches') ??
      null;
    const previousSegment = timelineSegments.at(-1);
    if (previousSegment?.scene === scene) {
      continue;
    }
    if (previousSegment) {
      previousSegment.endMinute = minuteOfDay;
    }
    timelineSegments.push({ startMinute: minuteOfDay, endMinute: MINUTES_PER_DAY, scene });
  }
  return timelineSegments;
}

/** `timelineSegments` cover the whole day, so every minute has one. */
export function findSegmentIndex(timelineSegments: TimelineSegment[], minuteOfDay: number): number {
  return timelineSegments.findIndex((segment) => minuteOfDay < segment.endMinute);
}
