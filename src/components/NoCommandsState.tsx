import { useStackNavigation } from '../hooks/useStackNavigation';
import { EmptyState } from './EmptyState';
import { TileFan } from './TileFan';

export function NoCommandsState() {
  const navigation = useStackNavigation();
  return (
    <EmptyState
      illustration={<TileFan />}
      title="Your apps, in one place"
      message="A command opens an app, or a page inside it."
      action={{
        label: 'Add your first command',
        onPress: () => navigation.navigate('AppCatalog'),
      }}
    />
  );
}
