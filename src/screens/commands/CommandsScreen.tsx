import { StyleSheet, type ListRenderItemInfo } from 'react-native';
import ReorderableList, { type ReorderableListReorderEvent } from 'react-native-reorderable-list';
import { TabHeader } from '../../components/Headers';
import { IconButton } from '../../components/IconButton';
import { NoCommandsState } from '../../components/NoCommandsState';
import { NoResultsState } from '../../components/NoResultsState';
import { Screen } from '../../components/Screen';
import {
  KEYBOARD_SCROLL_PROPS,
  LIST_WINDOW_PROPS,
  useContentStyle,
} from '../../components/ScreenScrollView';
import { SearchField } from '../../components/SearchField';
import { SectionHeader } from '../../components/SectionHeader';
import { SCREEN_MARGIN } from '../../constants/theme';
import type { Command } from '../../domain/model/types';
import { useAppDispatch } from '../../hooks/useAppStore';
import { useBottomInsets } from '../../hooks/useBottomInsets';
import { useInstalledAppsCheck } from '../../hooks/useInstalledAppsCheck';
import { useRecordLimit } from '../../hooks/useRecordLimit';
import { useServices } from '../../hooks/useServices';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { moveCommand } from '../../store/configuration/commandThunks';
import { formatCount, formatNumber } from '../../utils/formatText';
import { CommandRow } from './CommandRow';
import { useCommandSearch } from './useCommandSearch';

function OrderHeader({ commands }: { commands: Command[] }) {
  const pinnedCount = commands.filter((command) => command.pinned).length;
  return (
    <SectionHeader
      title="Drag to set the order on Home"
      detail={`${formatNumber(pinnedCount)} of ${formatNumber(commands.length)} pinned`}
    />
  );
}

export function CommandsScreen() {
  const dispatch = useAppDispatch();
  const navigation = useStackNavigation();
  const { haptics } = useServices();
  const contentStyle = useContentStyle(true);
  const { dockClearance } = useBottomInsets();
  const checkCapacity = useRecordLimit('command');
  const { query, setQuery, isSearching, commands, matchingCommands } = useCommandSearch();
  useInstalledAppsCheck();

  function addCommand() {
    if (checkCapacity()) {
      setQuery('');
      navigation.navigate('AppCatalog');
    }
  }

  function reorderCommands({ from, to }: ReorderableListReorderEvent) {
    const command = matchingCommands[from];
    if (command) {
      haptics.play('impact');
      dispatch(moveCommand(command.id, to));
    }
  }

  function renderRow({ item, index }: ListRenderItemInfo<Command>) {
    return (
      <CommandRow
        command={item}
        index={index}
        isLast={index === matchingCommands.length - 1}
        canReorder={!isSearching}
      />
    );
  }

  const listHeader = isSearching ? (
    <SectionHeader title={formatCount(matchingCommands.length, 'result')} />
  ) : (
    <OrderHeader commands={commands} />
  );

  return (
    <Screen hasDock>
      <TabHeader
        title="Commands"
        action={
          <IconButton icon="plus" label="New command" variant="accent" onPress={addCommand} />
        }
      />
      {commands.length > 0 && (
        <SearchField
          placeholder="Search commands"
          value={query}
          onChangeText={setQuery}
          style={styles.search}
        />
      )}
      <ReorderableList
        {...KEYBOARD_SCROLL_PROPS}
        {...LIST_WINDOW_PROPS}
        data={matchingCommands}
        keyExtractor={(command) => command.id}
        renderItem={renderRow}
        onReorder={reorderCommands}
        autoscrollThresholdOffset={{ end: dockClearance }}
        ListHeaderComponent={matchingCommands.length > 0 ? listHeader : null}
        ListEmptyComponent={
          commands.length === 0 ? (
            <NoCommandsState />
          ) : (
            <NoResultsState
              query={query}
              message="Check the spelling, or add it as a command."
              action={{ label: 'Add a command', onPress: addCommand }}
            />
          )
        }
        contentContainerStyle={contentStyle}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: SCREEN_MARGIN },
});
