import type { Scene } from '../model/types';
import { compareScenes, getDecidingRule, type RankingRule } from './compareScenes';
import { evaluateScene, type MatchStatus, type Position } from './evaluateScene';
import type { LocalTime } from './getLocalTime';
import type { RoutingRules } from './resolveRoute';

export type SceneExplanation = { scene: Scene; distanceM: number | null } & (
  | { matchStatus: 'bestMatch' | Exclude<MatchStatus, 'matches'> }
  | { matchStatus: 'outranked'; outrankedBySceneId: string; decidingRule: RankingRule }
);

/** Why each scene is or is not the best match, in routing order. */
export function explainScenes(
  { scenes, places }: RoutingRules,
  localTime: LocalTime,
  position: Position | null,
): SceneExplanation[] {
  let bestMatch: Scene | null = null;
  return [...scenes].sort(compareScenes).map((scene) => {
    const { matchStatus, distanceM } = evaluateScene(scene, places, localTime, position);
    if (matchStatus !== 'matches') {
      return { scene, distanceM, matchStatus };
    }
    if (bestMatch === null) {
      bestMatch = scene;
      return { scene, distanceM, matchStatus: 'bestMatch' };
    }
    return {
      scene,
      distanceM,
      matchStatus: 'outranked',
      outrankedBySceneId: bestMatch.id,
      decidingRule: getDecidingRule(bestMatch, scene),
    };
  });
}
