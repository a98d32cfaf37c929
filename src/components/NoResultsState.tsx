import { StyleSheet } from 'react-native';
import { quoteName } from '../utils/formatText';
import { EmptyState } from './EmptyState';
import { IconDisc } from './IconDisc';

interface NoResultsStateProps {
  query: string;
  message: string;
  action?: { label: string; onPress: () => void };
}

export function NoResultsState({ query, ...emptyStateProps }: NoResultsStateProps) {
  return (
    <EmptyState
      {...emptyStateProps}
      illustration={<IconDisc icon="magnify" />}
      title={`Nothing matches ${quoteName(query.trim())}`}
      style={styles.state}
    />
  );
}

const styles = StyleSheet.create({
  state: { marginTop: 16 },
});
