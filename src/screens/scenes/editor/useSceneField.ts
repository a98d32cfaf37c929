import type { SceneDraft } from '../../../domain/model/types';
import { createFieldHook } from '../../../hooks/useFormField';

export const useSceneField = createFieldHook<SceneDraft>();
