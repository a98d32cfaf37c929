import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { IconDisc } from '../../components/IconDisc';
import { NoCommandsState } from '../../components/NoCommandsState';
import { useAppSelector } from '../../hooks/useAppStore';
import { useIsCompactScreen } from '../../hooks/useIsCompactScreen';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { selectCommands } from '../../store/configuration/selectors';

export function PinnedEmptyState() {
  const navigation = useStackNavigation();
  const isCompact = useIsCompactScreen();
  const hasCommands = useAppSelector((state) => selectCommands(state).length > 0);

  if (hasCommands) {
    return (
      <EmptyState
        illustration={<IconDisc icon="pin-outline" />}
        isCompact={isCompact}
        title="Nothing pinned yet"
        message="Keep the commands you use most right here."
        action={{ label: 'Choose what to pin', onPress: () => navigation.navigate('CommandsTab') }}
      />
    );
  }
  return (
    <>
      <NoCommandsState isCompact={isCompact} />
      <Button
        label="Restore from iCloud or a file"
        variant="plain"
        onPress={() => navigation.navigate('RestoreOptions')}
        style={styles.restoreButton}
      />
    </>
  );
}

const styles = StyleSheet.create({
  restoreButton: { marginTop: 2 },
});
