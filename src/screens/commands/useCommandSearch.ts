import { useMemo, useState } from 'react';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectOrderedCommands } from '../../store/configuration/selectors';
import { filterByQuery } from '../../utils/filterByQuery';

export type CommandSearch = ReturnType<typeof useCommandSearch>;

export function useCommandSearch() {
  const [query, setQuery] = useState('');
  const commands = useAppSelector(selectOrderedCommands);
  // The search field is hidden while there are no commands.
  if (commands.length === 0 && query !== '') {
    setQuery('');
  }
  const matchingCommands = useMemo(
    () => filterByQuery(commands, query, ({ title, url }) => `${title} ${url}`),
    [commands, query],
  );
  return { query, setQuery, isSearching: query.trim() !== '', commands, matchingCommands };
}
