import { memo, useRef } from 'react';
import {
  AccessibilityInfo,
  Pressable,
  StyleSheet,
  View,
  type AccessibilityActionEvent,
  type GestureResponderEvent,
} from 'react-native';
import { useReorderableDrag } from 'react-native-reorderable-list';
import { CommandTile } from '../../components/CommandTile';
import { Icon } from '../../components/Icon';
import { SelectionPressable } from '../../components/SelectionPressable';
import { ListGroupItem } from '../../components/ListGroup';
import { ListRow, ROW_TILE_SIZE } from '../../components/ListRow';
import { TOUCH_TARGET_SIZE } from '../../constants/theme';
import type { Command } from '../../domain/model/types';
import { useAppDispatch } from '../../hooks/useAppStore';
import { useServices } from '../../hooks/useServices';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { moveCommand, setCommandPinned } from '../../store/configuration/commandThunks';
import { CommandBadges } from './CommandBadges';

// A hold or a move starts a drag. A tap must not: no gesture would be left to end it.
const DRAG_DELAY_MS = 220;
const DRAG_DISTANCE_PT = 4;

const MOVE_UP_ACTION = { name: 'moveUp', label: 'Move up' };
const MOVE_DOWN_ACTION = { name: 'moveDown', label: 'Move down' };

function DragHandle() {
  const dragRow = useReorderableDrag();
  const { haptics } = useServices();
  /** Null once the drag has started. */
  const pressStartYRef = useRef<number | null>(null);

  function startDrag() {
    if (pressStartYRef.current !== null) {
      pressStartYRef.current = null;
      dragRow();
      haptics.play('impact');
    }
  }

  function startDragOnMove({ nativeEvent: { pageY } }: GestureResponderEvent) {
    if (Math.abs(pageY - (pressStartYRef.current ?? pageY)) >= DRAG_DISTANCE_PT) {
      startDrag();
    }
  }
  return (
    // VoiceOver reorders through the row's actions.
    <Pressable
      aria-hidden
      focusable={false}
      testID="drag-handle"
      delayLongPress={DRAG_DELAY_MS}
      onPressIn={({ nativeEvent }) => (pressStartYRef.current = nativeEvent.pageY)}
      onPressMove={startDragOnMove}
      onLongPress={startDrag}
      style={styles.control}
    >
      <Icon name="drag-horizontal-variant" />
    </Pressable>
  );
}

function PinToggle({ command }: { command: Command }) {
  const dispatch = useAppDispatch();
  return (
    <SelectionPressable
      role="switch"
      aria-label={`Pin ${command.title} to Home`}
      isSelected={command.pinned}
      pressedScale={0.8}
      onPress={() => dispatch(setCommandPinned(command.id, !command.pinned))}
      style={styles.control}
    >
      <Icon
        name={command.pinned ? 'pin' : 'pin-outline'}
        color={command.pinned ? 'accentText' : 'textSecondary'}
      />
    </SelectionPressable>
  );
}

interface CommandRowProps {
  command: Command;
  index: number;
  isLast: boolean;
  canReorder: boolean;
}

export const CommandRow = memo(function CommandRow({
  command,
  index,
  isLast,
  canReorder,
}: CommandRowProps) {
  const dispatch = useAppDispatch();
  const navigation = useStackNavigation();
  const isFirst = index === 0;
  const moveActions = [...(isFirst ? [] : [MOVE_UP_ACTION]), ...(isLast ? [] : [MOVE_DOWN_ACTION])];

  function moveRow({ nativeEvent }: AccessibilityActionEvent) {
    const indexOffset = nativeEvent.actionName === MOVE_UP_ACTION.name ? -1 : 1;
    dispatch(moveCommand(command.id, index + indexOffset));
    AccessibilityInfo.announceForAccessibility(`Moved to position ${index + indexOffset + 1}`);
  }

  return (
    <ListGroupItem isFirst={isFirst} isLast={isLast}>
      <ListRow
        tile={<CommandTile command={command} size={ROW_TILE_SIZE} />}
        title={command.title}
        isTitleProminent
        badge={<CommandBadges command={command} />}
        subtitle={command.url}
        subtitleLineCount={1}
        accessibilityActions={canReorder ? moveActions : []}
        onAccessibilityAction={moveRow}
        onPress={() => navigation.navigate('CommandEditor', { commandId: command.id })}
        accessory={
          <View style={styles.controls}>
            <PinToggle command={command} />
            {canReorder && <DragHandle />}
          </View>
        }
      />
    </ListGroupItem>
  );
});

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', marginLeft: -8, marginRight: -8 },
  control: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
