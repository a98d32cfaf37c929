import { StyleSheet } from 'react-native';
import { EditorForm } from '../../../components/form/EditorForm';
import { EditorLayout } from '../../../components/form/EditorLayout';
import { Notice } from '../../../components/Notice';
import { NEW_SCENE_DRAFT } from '../../../domain/model/defaults';
import { findById } from '../../../domain/model/indexById';
import { sceneDraftSchema } from '../../../domain/model/recordSchemas';
import type { DanglingReference, SceneDraft } from '../../../domain/model/types';
import { useAppDispatch, useAppSelector } from '../../../hooks/useAppStore';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useRecordLimit } from '../../../hooks/useRecordLimit';
import { useStackNavigation } from '../../../hooks/useStackNavigation';
import { saveScene } from '../../../store/configuration/sceneThunks';
import {
  selectCommands,
  selectPlaces,
  selectSceneById,
} from '../../../store/configuration/selectors';
import type { ScreenProps } from '../../../types/navigation';
import { describeDanglingReferences } from '../../../utils/describeMatch';
import { DELETED_PLACE_MESSAGE, PlaceFields } from './PlaceFields';
import { RankFields } from './RankFields';
import { SavedSceneActions } from './SavedSceneActions';
import { ScheduleFields } from './ScheduleFields';
import { TargetFields } from './TargetFields';
import { TestBar } from './TestBar';

function DanglingNotice({ references }: { references: DanglingReference[] }) {
  const placeNote = references.includes('place')
    ? ' Saved without a place, it matches anywhere.'
    : '';
  return (
    <Notice
      message={`${describeDanglingReferences(references)}. Choose again, switch it on and save.${placeNote}`}
      style={styles.notice}
    />
  );
}

export function SceneEditorScreen({ route }: ScreenProps<'SceneEditor'>) {
  const { sceneId, template, placeHint, pickedValues } = route.params;
  const dispatch = useAppDispatch();
  const navigation = useStackNavigation();
  const discardGuard = useDiscardGuard();
  const checkCapacity = useRecordLimit('scene');
  const scene = useAppSelector((state) => selectSceneById(state, sceneId));
  const commands = useAppSelector(selectCommands);
  const places = useAppSelector(selectPlaces);
  const danglingReferences = (scene ?? template)?.danglingReferences;

  /** A record that only this unsaved draft refers to can be deleted while the editor is open. */
  function getReferenceErrors({ commandId, placeId }: SceneDraft) {
    return {
      ...(commandId &&
        !findById(commands, commandId) && {
          commandId: 'That command was deleted. Choose another.',
        }),
      ...(placeId &&
        !findById(places, placeId) && {
          placeId: DELETED_PLACE_MESSAGE,
        }),
    };
  }

  function saveAndExit(draft: SceneDraft) {
    if (scene || checkCapacity()) {
      dispatch(saveScene(draft, sceneId));
      discardGuard.allowExit();
      navigation.goBack();
    }
  }

  return (
    <EditorForm<SceneDraft>
      schema={sceneDraftSchema}
      getExtraErrors={getReferenceErrors}
      savedValues={scene}
      newValues={{ ...NEW_SCENE_DRAFT, ...template }}
      pickedValues={pickedValues}
      discardGuard={discardGuard}
      onSubmit={saveAndExit}
    >
      <EditorLayout
        title={sceneId ? 'Edit scene' : 'New scene'}
        footer={<TestBar sceneId={sceneId} />}
      >
        {danglingReferences && <DanglingNotice references={danglingReferences} />}
        <TargetFields />
        <ScheduleFields />
        <PlaceFields hint={placeHint} />
        <RankFields />
        {scene && <SavedSceneActions scene={scene} discardGuard={discardGuard} />}
      </EditorLayout>
    </EditorForm>
  );
}

const styles = StyleSheet.create({
  notice: { marginBottom: 14 },
});
