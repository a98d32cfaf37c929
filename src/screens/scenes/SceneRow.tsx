import { memo, useRef } from 'react';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { ListGroupItem } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { SceneTile } from '../../components/SceneTile';
import { Toggle } from '../../components/Toggle';
import type { Scene } from '../../domain/model/types';
import { useAppDispatch } from '../../hooks/useAppStore';
import { useConfirmDeletion } from '../../hooks/useConfirmDeletion';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { useTimeFormatter } from '../../hooks/useTimeFormatter';
import { deleteScene, setSceneEnabled } from '../../store/configuration/sceneThunks';
import { formatSchedule } from '../../utils/formatSchedule';
import { NowBadge, SceneTarget, SceneWarning } from './SceneRowDetails';
import { SwipeAction } from './SwipeAction';
import { getCopyTemplate, useCreateScene } from './useSceneActions';
import type { SwipeableRef } from './useSingleSwipedRow';

const ACCESSIBILITY_ACTIONS = [
  { name: 'duplicate', label: 'Duplicate' },
  { name: 'delete', label: 'Delete' },
];

interface SceneRowProps {
  scene: Scene;
  isFirst: boolean;
  isLast: boolean;
  onSwipeOpen: (row: SwipeableRef) => void;
}

export const SceneRow = memo(function SceneRow({
  scene,
  isFirst,
  isLast,
  onSwipeOpen,
}: SceneRowProps) {
  const dispatch = useAppDispatch();
  const navigation = useStackNavigation();
  const timeFormatter = useTimeFormatter();
  const createScene = useCreateScene();
  const confirmDeletion = useConfirmDeletion();
  const swipeableRef = useRef<SwipeableMethods>(null);
  // A tap on a swiped row closes it, and must not also open the editor.
  const isSwipedRef = useRef(false);

  function openEditor() {
    navigation.navigate('SceneEditor', { sceneId: scene.id });
  }

  function toggleScene(enabled: boolean) {
    if (scene.danglingReferences) {
      openEditor();
    } else {
      dispatch(setSceneEnabled(scene.id, enabled));
    }
  }

  function duplicateScene() {
    swipeableRef.current?.close();
    createScene(getCopyTemplate(scene));
  }

  async function confirmAndDelete() {
    if (await confirmDeletion(scene.name)) {
      dispatch(deleteScene(scene.id));
    } else {
      swipeableRef.current?.close();
    }
  }

  function runAccessibilityAction({ nativeEvent }: AccessibilityActionEvent) {
    if (nativeEvent.actionName === 'duplicate') {
      duplicateScene();
    } else {
      void confirmAndDelete();
    }
  }

  function renderSwipeActions() {
    return (
      // VoiceOver uses the row's actions.
      <View aria-hidden style={styles.swipeActions}>
        <SwipeAction
          icon="content-copy"
          label="Duplicate"
          tone="neutral"
          onPress={duplicateScene}
        />
        <SwipeAction
          icon="trash-can-outline"
          label="Delete"
          tone="danger"
          onPress={() => void confirmAndDelete()}
        />
      </View>
    );
  }

  return (
    <ListGroupItem isFirst={isFirst} isLast={isLast}>
      <Swipeable
        ref={swipeableRef}
        overshootRight={false}
        renderRightActions={renderSwipeActions}
        onSwipeableWillOpen={() => {
          isSwipedRef.current = true;
          onSwipeOpen(swipeableRef);
        }}
        onSwipeableClose={() => (isSwipedRef.current = false)}
      >
        <ListRow
          tile={
            <View style={!scene.enabled && styles.disabledTile}>
              <SceneTile commandId={scene.commandId} />
            </View>
          }
          title={scene.name}
          titleColor={scene.enabled ? 'textPrimary' : 'textSecondary'}
          isTitleProminent
          badge={<NowBadge sceneId={scene.id} />}
          subtitle={formatSchedule(scene, timeFormatter)}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={runAccessibilityAction}
          onPress={() => !isSwipedRef.current && openEditor()}
          accessory={
            <Toggle label={`${scene.name} enabled`} value={scene.enabled} onChange={toggleScene} />
          }
        >
          <SceneTarget scene={scene} />
          <SceneWarning scene={scene} />
        </ListRow>
      </Swipeable>
    </ListGroupItem>
  );
});

const styles = StyleSheet.create({
  swipeActions: { flexDirection: 'row' },
  disabledTile: { opacity: 0.5 },
});
