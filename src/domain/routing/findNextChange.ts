import type { Scene } from '../model/types';
import { buildDayTimeline, findSegmentIndex } from './buildDayTimeline';
import type { LocalTime } from './getLocalTime';

export interface NextChange {
  minuteOfDay: number;
  /** The top scene until then, and from then on; null where no scene matches. */
  currentScene: Scene | null;
  nextScene: Scene | null;
}

/** The next time today at which the top scene among `scenes` changes. It ignores places. */
export function findNextChange(scenes: readonly Scene[], localTime: LocalTime): NextChange | null {
  const timelineSegments = buildDayTimeline(scenes, localTime.weekday);
  const currentIndex = findSegmentIndex(timelineSegments, localTime.minuteOfDay);
  const [currentSegment, nextSegment] = timelineSegments.slice(currentIndex);
  if (!currentSegment || !nextSegment) {
    return null;
  }
  return {
    minuteOfDay: nextSegment.startMinute,
    currentScene: currentSegment.scene,
    nextScene: nextSegment.scene,
  };
}
