import { StyleSheet, View } from 'react-native';
import { CommandTile } from '../../components/CommandTile';
import { SheetHeader } from '../../components/Headers';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { buildCommandLink } from '../../domain/links/deepLinks';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useCopyText } from '../../hooks/useCopyText';
import { useServices } from '../../hooks/useServices';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { setCommandPinned } from '../../store/configuration/commandThunks';
import { selectCommandById } from '../../store/configuration/selectors';
import type { ScreenProps } from '../../types/navigation';

export function CommandActionsSheet({ route }: ScreenProps<'CommandActions'>) {
  const { commandId } = route.params;
  const dispatch = useAppDispatch();
  const navigation = useStackNavigation();
  const { haptics } = useServices();
  const copyText = useCopyText();
  const command = useAppSelector((state) => selectCommandById(state, commandId));

  function unpinCommand() {
    haptics.play('selection');
    dispatch(setCommandPinned(commandId, false));
    navigation.goBack();
  }

  function copyLink() {
    copyText(buildCommandLink(commandId), 'Link copied');
    navigation.goBack();
  }

  return (
    <Sheet>
      {command && (
        <>
          <View style={styles.tile}>
            <CommandTile command={command} size={64} />
          </View>
          <SheetHeader title={command.title} />
          <ListGroup>
            <ListRow
              icon="pencil-outline"
              title="Edit"
              onPress={() => navigation.replace('CommandEditor', { commandId })}
            />
            <ListRow icon="pin-off-outline" title="Unpin" onPress={unpinCommand} />
            <ListRow icon="link-variant" title="Copy link" onPress={copyLink} />
          </ListGroup>
        </>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', paddingVertical: 6 },
});
