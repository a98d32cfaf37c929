import { useScrollToTop } from '@react-navigation/native';
import { useRef } from 'react';
import type { FlatList, ListRenderItemInfo } from 'react-native';
import ReorderableList, { type ReorderableListReorderEvent } from 'react-native-reorderable-list';
import { TabHeader } from '../../components/Headers';
import { IconButton } from '../../components/IconButton';
import { NoCommandsState } from '../../components/NoCommandsState';
import { Screen } from '../../components/Screen';
import {
  KEYBOARD_SCROLL_PROPS,
  LIST_WINDOW_PROPS,
  useContentStyle,
} from '../../components/ScreenScrollView';
import { SectionHeader } from '../../components/SectionHeader';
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
import { CommandSearchField, NoMatchingCommands } from './CommandSearch';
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
  const search = useCommandSearch();
  const { query, setQuery, isSearching, commands, matchingCommands } = search;
  const listRef = useRef<FlatList<Command>>(null);
  useScrollToTop(listRef);
  useInstalledAppsCheck();

  function addCommand() {
    if (checkCapacity()) {
      setQuery('');
      navigation.navigate('AppCatalog', {
        initialQuery: matchingCommands.length === 0 ? query : '',
      });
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
      <CommandSearchField search={search} />
      <ReorderableList
        {...KEYBOARD_SCROLL_PROPS}
        {...LIST_WINDOW_PROPS}
        ref={listRef}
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
            <NoMatchingCommands query={query} onAdd={addCommand} />
          )
        }
        contentContainerStyle={contentStyle}
      />
    </Screen>
  );
}
