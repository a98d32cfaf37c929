import { StyleSheet } from 'react-native';
import { NoResultsState } from '../../components/NoResultsState';
import { SearchField } from '../../components/SearchField';
import { SCREEN_MARGIN } from '../../constants/theme';
import type { CommandSearch } from './useCommandSearch';

/** Hidden while there are no commands. */
export function CommandSearchField({ search }: { search: CommandSearch }) {
  if (search.commands.length === 0) {
    return null;
  }
  return (
    <SearchField
      placeholder="Search commands"
      value={search.query}
      onChangeText={search.setQuery}
      style={styles.field}
    />
  );
}

export function NoMatchingCommands({ query, onAdd }: { query: string; onAdd: () => void }) {
  return (
    <NoResultsState
      query={query}
      message="Check the spelling, or add it as a command."
      action={{ label: 'Add a command', onPress: onAdd }}
    />
  );
}

const styles = StyleSheet.create({
  field: { marginHorizontal: SCREEN_MARGIN },
});
