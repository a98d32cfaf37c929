import { useForm } from 'react-final-form';
import { StyleSheet } from 'react-native';
import { DeleteRow } from '../../../components/DeleteRow';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import type { Scene, SceneDraft } from '../../../domain/model/types';
import { useDeleteAndExit } from '../../../hooks/useDeleteAndExit';
import type { DiscardGuard } from '../../../hooks/useDiscardGuard';
import { useRecordLimit } from '../../../hooks/useRecordLimit';
import { useStackNavigation } from '../../../hooks/useStackNavigation';
import { deleteScene } from '../../../store/configuration/sceneThunks';
import { getCopyTemplate } from '../useSceneActions';

interface SavedSceneActionsProps {
  scene: Scene;
  discardGuard: DiscardGuard;
}

export function SavedSceneActions({ scene, discardGuard }: SavedSceneActionsProps) {
  const navigation = useStackNavigation();
  const form = useForm<SceneDraft>();
  const checkCapacity = useRecordLimit('scene');
  const deleteAndExit = useDeleteAndExit(discardGuard);

  function duplicateScene() {
    if (checkCapacity()) {
      // Unsaved edits become unsaved edits of the copy, so leaving it still asks first.
      discardGuard.allowExit();
      navigation.replace('SceneEditor', {
        template: getCopyTemplate(scene),
        pickedValues: getCopyTemplate(form.getState().values),
      });
    }
  }

  return (
    <ListGroup style={styles.group}>
      <ListRow icon="content-copy" title="Duplicate" onPress={duplicateScene} />
      <DeleteRow
        title="Delete scene"
        onPress={() => void deleteAndExit(deleteScene(scene.id), scene.name)}
      />
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  group: { marginTop: 14 },
});
