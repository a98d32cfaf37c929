import { memo } from 'react';
import { GridTile } from '../../components/GridTile';
import type { Command } from '../../domain/model/types';
import { useAppDispatch } from '../../hooks/useAppStore';
import { useServices } from '../../hooks/useServices';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { openCommand } from '../../store/routing/openCommand';

const ACCESSIBILITY_ACTIONS = [{ name: 'showActions', label: 'More actions' }];

export const PinnedTile = memo(function PinnedTile({ command }: { command: Command }) {
  const dispatch = useAppDispatch();
  const navigation = useStackNavigation();
  const { haptics } = useServices();

  function showActions() {
    haptics.play('impact');
    navigation.navigate('CommandActions', { commandId: command.id });
  }

  return (
    <GridTile
      command={command}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={showActions}
      onPress={() => void dispatch(openCommand(command))}
      onLongPress={showActions}
    />
  );
});
