import { FlatList, StyleSheet, type ListRenderItemInfo } from 'react-native';
import { CommandTile, PlaceholderTile } from '../../components/CommandTile';
import { ModalHeader } from '../../components/Headers';
import { Icon } from '../../components/Icon';
import { ListGroup, ListGroupItem } from '../../components/ListGroup';
import { ListRow, ROW_TILE_SIZE, type ListRowProps } from '../../components/ListRow';
import { NoResultsState } from '../../components/NoResultsState';
import { ModalScreen } from '../../components/Screen';
import {
  KEYBOARD_SCROLL_PROPS,
  LIST_WINDOW_PROPS,
  useContentStyle,
} from '../../components/ScreenScrollView';
import { SearchField } from '../../components/SearchField';
import { SCREEN_MARGIN } from '../../constants/theme';
import type { Command } from '../../domain/model/types';
import { useInstalledAppsCheck } from '../../hooks/useInstalledAppsCheck';
import { useRecordLimit } from '../../hooks/useRecordLimit';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import type { ScreenProps } from '../../types/navigation';
import { NotInstalledBadge } from './CommandBadges';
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
  const contentStyle = useContentStyle(false);
  const assignCommand = useAssignCommand(assignment);
  const checkCapacity = useRecordLimit('command');
  const { query, setQuery, isSearching, commands, matchingCommands } = useCommandSearch();
  useInstalledAppsCheck();

  function createCommand() {
    if (checkCapacity()) {
      navigation.replace('AppCatalog', { assignment });
    }
  }

  function renderRow({ item, index }: ListRenderItemInfo<Command>) {
    return (
      <ListGroupItem isFirst={index === 0} isLast={index === matchingCommands.length - 1}>
        <ChoiceRow
          tile={<CommandTile command={item} size={ROW_TILE_SIZE} />}
          title={item.title}
          badge={<NotInstalledBadge url={item.url} />}
          subtitle={item.url}
          isSelected={item.id === selectedCommandId}
          onPress={() => assignCommand(item.id)}
        />
      </ListGroupItem>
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
      {commands.length > 0 && (
        <SearchField
          placeholder="Search commands"
          value={query}
          onChangeText={setQuery}
          style={styles.search}
        />
      )}
      <FlatList
        {...KEYBOARD_SCROLL_PROPS}
        {...LIST_WINDOW_PROPS}
        data={matchingCommands}
        renderItem={renderRow}
        ListHeaderComponent={isSearching ? null : fixedRows}
        ListEmptyComponent={
          isSearching ? (
            <NoResultsState
              query={query}
              message="Check the spelling, or add it as a command."
              action={{ label: 'Add a command', onPress: createCommand }}
            />
          ) : null
        }
        contentContainerStyle={contentStyle}
      />
    </ModalScreen>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: SCREEN_MARGIN, marginBottom: 14 },
  fixedRows: { marginBottom: 14 },
});
