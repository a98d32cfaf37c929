import { useStackNavigation } from '../hooks/useStackNavigation';
import { EmptyState } from './EmptyState';
import { TileFan } from './TileFan';

export function NoCommandsState({ isCompact }: { isCompact?: boolean }) {
  const navigation = useStackNavigation();
  return (
    <EmptyState
      illustration={<TileFan />}
      isCompact={isCompact}
      title="Your apps, in one place"
      message="A command opens an app, or a page inside it."
      action={{
        label: 'Add your first command',
        onPress: () => navigation.navigate('AppCatalog'),
      }}
    />
  );
}
