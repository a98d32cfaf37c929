import type { Scene } from '../model/types';
import { compareScenes } from './compareScenes';
import { evaluateSchedule } from './evaluateScene';
import type { LocalTime } from './getLocalTime';

/**
 * The highest-ranked scene whose schedule matches `localTime` and that `isEligible` accepts.
 * `isEligible` runs last, so a distance is measured only for a scene that could win.
 */
export function findTopScheduledScene(
  scenes: readonly Scene[],
  localTime: LocalTime,
  isEligible: (scene: Scene) => boolean,
): Scene | null {
  let topScene: Scene | null = null;
  for (const scene of scenes) {
    // Most scenes lose on priority alone, which is far cheaper to test than a schedule.
    if (topScene !== null && scene.priority < topScene.priority) {
      continue;
    }
    if (
      evaluateSchedule(scene, localTime) === 'matches' &&
      (topScene === null || compareScenes(scene, topScene) < 0) &&
      isEligible(scene)
    ) {
      topScene = scene;
    }
  }
  return topScene;
}
