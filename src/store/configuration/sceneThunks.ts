import { parse } from 'valibot';
import { hasChanges } from '../../domain/model/hasChanges';
import { sceneDraftSchema } from '../../domain/model/recordSchemas';
import type { SceneDraft } from '../../domain/model/types';
import type { AppThunk } from '../types';
import { recordDeleted, sceneSaved } from './configurationSlice';
import { createRecordMetadata, updateRecord } from './recordMetadata';
import { selectSceneById, selectScenes } from './selectors';

/** Updates the scene `sceneId`, or adds one unless the collection is full. */
export function saveScene(draft: SceneDraft, sceneId?: string): AppThunk {
  return (dispatch, getState, services) => {
    const fields = parse(sceneDraftSchema, draft);
    const scene = selectSceneById(getState(), sceneId);
    if (scene) {
      const { danglingReferences, ...repairedScene } = scene;
      if (danglingReferences || hasChanges(scene, fields)) {
        dispatch(sceneSaved(updateRecord(repairedScene, fields, services)));
      }
      return;
    }
    const metadata = createRecordMetadata(selectScenes(getState()).length, services);
    if (metadata) {
      dispatch(sceneSaved({ ...metadata, ...fields }));
    }
  };
}

/** Does nothing for a scene with dangling references: only the editor can enable it. */
export function setSceneEnabled(sceneId: string, enabled: boolean): AppThunk {
  return (dispatch, getState, services) => {
    const scene = selectSceneById(getState(), sceneId);
    if (scene && !scene.danglingReferences && scene.enabled !== enabled) {
      dispatch(sceneSaved(updateRecord(scene, { enabled }, services)));
    }
  };
}

export function deleteScene(sceneId: string): AppThunk {
  return (dispatch) => {
    dispatch(recordDeleted({ collection: 'scenes', id: sceneId }));
  };
}
