import { Keyboard, StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { CommandTile } from '../../../components/CommandTile';
import { FieldRow } from '../../../components/form/FieldRow';
import { TextFieldRow } from '../../../components/form/TextFieldRow';
import { Icon } from '../../../components/Icon';
import { ListGroup } from '../../../components/ListGroup';
import { SpringPressable } from '../../../components/SpringPressable';
import { ROW_MIN_HEIGHT } from '../../../constants/theme';
import { useAppSelector } from '../../../hooks/useAppStore';
import { useStackNavigation } from '../../../hooks/useStackNavigation';
import { selectCommandById } from '../../../store/configuration/selectors';
import { useSceneField } from './useSceneField';

export function TargetFields() {
  const navigation = useStackNavigation();
  const name = useSceneField('name');
  const commandId = useSceneField('commandId');
  const command = useAppSelector((state) => selectCommandById(state, commandId.value));
  const commandTitle = command?.title ?? 'Choose a command';

  function openPicker() {
    Keyboard.dismiss();
    navigation.navigate('CommandPicker', {
      assignment: 'scene',
      selectedCommandId: commandId.value,
    });
  }

  return (
    <ListGroup>
      <TextFieldRow
        label="Name"
        field={name}
        isProminent
        placeholder="Such as Morning commute"
        autoCapitalize="sentences"
      />
      <FieldRow label="Opens" error={commandId.error}>
        <SpringPressable
          aria-label={`Opens: ${commandTitle}`}
          pressedScale={0.98}
          onPress={openPicker}
          style={styles.command}
        >
          {command && <CommandTile command={command} size={34} />}
          <AppText
            color={command ? 'textPrimary' : 'accentText'}
            numberOfLines={1}
            style={styles.commandTitle}
          >
            {commandTitle}
          </AppText>
          <Icon name="chevron-right" size={20} />
        </SpringPressable>
      </FieldRow>
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  command: {
    flex: 1,
    minHeight: ROW_MIN_HEIGHT + 4,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
  },
  commandTitle: { flex: 1 },
});
