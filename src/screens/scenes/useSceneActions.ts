import { truncateToCodePoints } from '../../domain/model/codePoints';
import { MAX_TITLE_LENGTH } from '../../domain/model/limits';
import type { Scene, SceneDraft } from '../../domain/model/types';
import { useRecordLimit } from '../../hooks/useRecordLimit';
import { useStackNavigation } from '../../hooks/useStackNavigation';

const COPY_SUFFIX = ' copy';

/** Returns a function that opens the editor on a new scene. */
export function useCreateScene(): (template?: Partial<Scene>, placeHint?: string) => void {
  const navigation = useStackNavigation();
  const checkCapacity = useRecordLimit('scene');
  return (template, placeHint) => {
    if (checkCapacity()) {
      navigation.navigate('SceneEditor', { template, placeHint });
    }
  };
}

/** The template that duplicates `scene`. Saving it generates a new id and timestamps. */
export function getCopyTemplate(scene: SceneDraft): Partial<Scene> {
  const name = truncateToCodePoints(scene.name, MAX_TITLE_LENGTH - COPY_SUFFIX.length);
  return { ...scene, name: `${name}${COPY_SUFFIX}` };
}
