import { hasChanges } from '../../domain/model/hasChanges';
import { getNextUpdatedAt, toTimestamp } from '../../domain/model/timestamps';
import type { Scene, SceneDraft } from '../../domain/model/types';
import { evaluateSchedule } from '../../domain/routing/evaluateScene';
import { explainScenes, type SceneExplanation } from '../../domain/routing/explainScenes';
import { getLocalTime, type LocalTime } from '../../domain/routing/getLocalTime';
import { isLocationRequired } from '../../domain/routing/isLocationRequired';
import { selectRoutingRules, selectSceneById } from '../configuration/selectors';
import { requestFix } from '../location/locationThunks';
import type { AppThunk } from '../types';

const UNSAVED_ID = 'unsaved';

export interface SceneTestResult {
  localTime: LocalTime;
  explanation: SceneExplanation | undefined;
  /** A fix could have changed the result, and none was available. */
  isLocationUnavailable: boolean;
}

/** The scene that saving `draft` would store. A draft can be tested before it has a command. */
function createCandidateScene(
  draft: SceneDraft,
  savedScene: Scene | undefined,
  nowMs: number,
): Scene {
  const fields = {
    ...draft,
    commandId: draft.commandId ?? UNSAVED_ID,
    danglingReferences: undefined,
  };
  if (!savedScene) {
    const createdAt = toTimestamp(nowMs);
    return { ...fields, id: UNSAVED_ID, createdAt, updatedAt: createdAt };
  }
  return hasChanges(savedScene, draft)
    ? { ...savedScene, ...fields, updatedAt: getNextUpdatedAt(savedScene, nowMs) }
    : { ...savedScene, ...fields };
}

/** Evaluates an unsaved draft among the saved scenes. Opens and records nothing. */
export function testSceneDraft(
  draft: SceneDraft,
  sceneId: string | undefined,
): AppThunk<Promise<SceneTestResult>> {
  return async (dispatch, getState, { clock }) => {
    const nowMs = clock.getNowMs();
    const localTime = getLocalTime(nowMs, clock.getUtcOffsetMinutes(nowMs));
    const candidate = createCandidateScene(draft, selectSceneById(getState(), sceneId), nowMs);
    const savedRules = selectRoutingRules(getState());
    const otherScenes = savedRules.scenes.filter((scene) => scene.id !== candidate.id);
    const rules = { ...savedRules, scenes: [...otherScenes, candidate] };

    const needsFix =
      evaluateSchedule(candidate, localTime) === 'matches' &&
      (candidate.placeId !== null || isLocationRequired(rules, localTime));
    const fix = needsFix ? await dispatch(requestFix({ mayPrompt: true, mode: 'cached' })) : null;
    const explanation = explainScenes(rules, localTime, fix).find(
      ({ scene }) => scene === candidate,
    );
    return { localTime, explanation, isLocationUnavailable: needsFix && fix === null };
  };
}
