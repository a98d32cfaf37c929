import { LOCATION_UNAVAILABLE_NOTE } from '../constants/messages';
import type { DanglingReference, Place } from '../domain/model/types';
import type { RankingRule } from '../domain/routing/compareScenes';
import type { SceneExplanation } from '../domain/routing/explainScenes';
import type { TimeFormatter } from './createTimeFormatter';
import { formatDistance } from './formatLocation';
import { getWeekdayName } from './formatSchedule';
import { formatList, formatNumber } from './formatText';

/** Completes "<the outranking scene> …". */
export const RANKING_RULE_PHRASES: Record<RankingRule, string> = {
  priority: 'has a higher priority',
  place: 'wins the tie by having a place',
  radius: 'wins the tie with a smaller radius',
  updatedAt: 'wins the tie by being edited later',
  id: 'is tied and comes first in the list',
};

export function describeDanglingReferences(references: DanglingReference[]): string {
  return `Lost its ${formatList(references)} in an import`;
}

/** The condition that fails, or for a matching scene its distance from its place, if any. */
export function describeMatch(
  { scene, matchStatus, distanceM }: SceneExplanation,
  place: Place | undefined,
  weekday: number,
  { formatMinute }: TimeFormatter,
): string {
  const placeName = place?.name ?? 'its place';
  const distance = distanceM === null ? '' : `${formatDistance(distanceM)} from ${placeName}`;
  switch (matchStatus) {
    case 'bestMatch':
    case 'outranked':
      return distance;
    case 'disabled':
      return scene.danglingReferences
        ? describeDanglingReferences(scene.danglingReferences)
        : 'Switched off';
    case 'wrongDay':
      return `Not on ${getWeekdayName(weekday)}s`;
    case 'notStarted':
      return `Starts at ${formatMinute(scene.startMinute ?? 0)}`;
    case 'ended':
      return `Ended at ${formatMinute(scene.endMinute ?? 0)}`;
    case 'tooFar':
      return `${distance}, needs ${formatNumber(scene.radiusM)}\u00a0m`;
    case 'locationUnavailable':
      return `Needs ${placeName}: ${LOCATION_UNAVAILABLE_NOTE}`;
  }
}
