import { compareIds } from '../model/ordering';
import { compareTimestamps } from '../model/timestamps';
import type { Scene } from '../model/types';

export type RankingRule = 'priority' | 'place' | 'radius' | 'updatedAt' | 'id';

/** The first rule, in ranking order, on which the two scenes differ. */
export function getDecidingRule(first: Scene, second: Scene): RankingRule {
  if (first.priority !== second.priority) {
    return 'priority';
  }
  if ((first.placeId === null) !== (second.placeId === null)) {
    return 'place';
  }
  if (first.placeId !== null && first.radiusM !== second.radiusM) {
    return 'radius';
  }
  return compareTimestamps(first.updatedAt, second.updatedAt) === 0 ? 'id' : 'updatedAt';
}

/** Routing order: negative when `first` outranks `second`. */
export function compareScenes(first: Scene, second: Scene): number {
  switch (getDecidingRule(first, second)) {
    case 'priority':
      return second.priority - first.priority;
    case 'place':
      return first.placeId === null ? 1 : -1;
    case 'radius':
      return first.radiusM - second.radiusM;
    case 'updatedAt':
      return compareTimestamps(second.updatedAt, first.updatedAt);
    case 'id':
      return compareIds(first.id, second.id);
  }
}
