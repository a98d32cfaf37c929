import { SectionHeader } from '../../components/SectionHeader';
import { useAppSelector } from '../../hooks/useAppStore';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { selectPinnedCommands } from '../../store/configuration/selectors';

export function PinnedHeader() {
  const navigation = useStackNavigation();
  const hasPinnedCommands = useAppSelector((state) => selectPinnedCommands(state).length > 0);
  const editAction = {
    label: 'Edit',
    accessibilityLabel: 'Edit pinned commands',
    onPress: () => navigation.navigate('CommandsTab'),
  };
  return <SectionHeader title="Pinned" action={hasPinnedCommands ? editAction : undefined} />;
}
