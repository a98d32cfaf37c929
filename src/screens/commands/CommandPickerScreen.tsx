import { StyleSheet } from 'react-native';
import { CommandTile, PlaceholderTile } from '../../components/CommandTile';
import { GroupedList } from '../../components/GroupedList';
import { ModalHeader } from '../../components/Headers';
import { Icon } from '../../components/Icon';
import { ListGroup } from '../../components/ListGroup';
import { ListRow, ROW_TILE_SIZE, type ListRowProps } from '../../components/ListRow';
import { ModalScreen } from '../../components/Screen';
import type { Command } from '../../domain/model/types';
import { useInstalledAppsCheck } from '../../hooks/useInstalledAppsCheck';
import { useRecordLimit } from '../../hooks/useRecordLimit';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import type { ScreenProps } from '../../types/navigation';
import { NotInstalledBadge } from './CommandBadges';
import { CommandSearchField, NoMatchingCommands } from './CommandSearch';
import { useAssignCommand } from './useAssignCommand';
import { useCommandSearch } from './useCommandSearch';

const HEADERS = {
  default: { title: 'Default command', subtitle: 'Opens when no scene matches' },
  scene: { title: 'Choose a command', subtitle: 'Opens when this scene matches' },
};

function ChoiceRow({ isSelected, ...rowProps }: ListRowProps & { isSelected: boolean }) {
  return (
    <ListRow
      {...rowProps}
      role="radio"
      aria-checked={isSelected}
      isTitleProminent
      subtitleLineCount={1}
      trailing={isSelected && <Icon name="check-circle" color="accentText" />}
    />
  );
}

export function CommandPickerScreen({ route }: ScreenProps<'CommandPicker'>) {
  const { assignment, selectedCommandId } = route.params;
  const navigation = useStackNavigation();
  const assignCommand = useAssignCommand(assignment);
  const checkCapacity = useRecordLimit('command');
  const search = useCommandSearch();
  const { query, isSearching, matchingCommands } = search;
  useInstalledAppsCheck();

  function createCommand() {
    if (checkCapacity()) {
      navigation.replace('AppCatalog', { assignment, initialQuery: query });
    }
  }

  function renderRow(command: Command) {
    return (
      <ChoiceRow
        tile={<CommandTile command={command} size={ROW_TILE_SIZE} />}
        title={command.title}
        badge={<NotInstalledBadge url={command.url} />}
        subtitle={command.url}
        isSelected={command.id === selectedCommandId}
        onPress={() => assignCommand(command.id)}
      />
    );
  }

  const fixedRows = (
    <ListGroup style={styles.fixedRows}>
      <ListRow
        tile={<PlaceholderTile icon="plus" size={ROW_TILE_SIZE} />}
        title="New command"
        titleColor="accentText"
        isTitleProminent
        subtitle="Choose an app or paste a link"
        hasChevron
        onPress={createCommand}
      />
      {assignment === 'default' && (
        <ChoiceRow
          tile={<PlaceholderTile icon="cancel" size={ROW_TILE_SIZE} />}
          title="None"
          subtitle="Go says that nothing matched"
          isSelected={selectedCommandId === null}
          onPress={() => assignCommand(null)}
        />
      )}
    </ListGroup>
  );

  return (
    <ModalScreen>
      <ModalHeader {...HEADERS[assignment]} />
      <CommandSearchField search={search} />
      <GroupedList
        items={matchingCommands}
        renderRow={renderRow}
        contentContainerStyle={styles.content}
        ListHeaderComponent={isSearching ? null : fixedRows}
        ListEmptyComponent={
          isSearching ? <NoMatchingCommands query={query} onAdd={createCommand} /> : null
        }
      />
    </ModalScreen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: 14 },
  fixedRows: { marginBottom: 14 },
});
