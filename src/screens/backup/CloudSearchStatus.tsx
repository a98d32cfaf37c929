import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { IconDisc } from '../../components/IconDisc';
import { Notice } from '../../components/Notice';
import { StatusView } from '../../components/StatusView';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { useTheme } from '../../hooks/useTheme';
import { CLOUD_FAILURES } from './cloudMessages';
import type { ListingStatus } from './useCloudListing';
import { useFileImport } from './useFileImport';

const EMPTY_STATES = {
  searching: {
    icon: 'cloud-search-outline',
    tone: 'accent',
    title: 'Looking for backups',
    message: 'On a new iPhone, iCloud can take a little while to list them.',
  },
  complete: {
    icon: 'cloud-search-outline',
    tone: 'neutral',
    title: 'No backups found yet',
    message:
      'iCloud may still be catching up. Check that you’re online and signed in to the Apple Account that made the backup.',
  },
  unavailable: { icon: 'cloud-off-outline', tone: 'warning', ...CLOUD_FAILURES.unavailable },
  listFailed: { icon: 'cloud-alert-outline', tone: 'warning', ...CLOUD_FAILURES.listFailed },
} as const;

interface SearchStatusProps {
  status: ListingStatus;
  onRetry: () => void;
}

/** Fills the screen while no backup is listed. */
export function CloudSearchStatus({ status, onRetry }: SearchStatusProps) {
  const navigation = useStackNavigation();
  const importFile = useFileImport();
  const { icon, tone, title, message } = EMPTY_STATES[status];
  const isSearching = status === 'searching';
  useAnnouncement(title);

  return (
    <StatusView
      illustration={<IconDisc icon={icon} tone={tone} size={88} isBusy={isSearching} />}
      title={title}
      message={message}
      actions={
        isSearching ? (
          <Button label="Cancel" variant="secondary" onPress={() => navigation.goBack()} />
        ) : (
          <>
            <Button label="Retry" onPress={onRetry} />
            <Button
              label="Import a file instead"
              variant="plain"
              onPress={() => void importFile()}
            />
          </>
        )
      }
    />
  );
}

/** Follows the listed backups. */
export function CloudSearchFooter({ status, onRetry }: SearchStatusProps) {
  const { colors } = useTheme();
  if (status === 'searching') {
    return (
      <View accessible style={styles.progress}>
        <ActivityIndicator aria-hidden color={colors.textSecondary} />
        <AppText variant="secondary" color="textSecondary" style={styles.progressText}>
          Checking iCloud for more…
        </AppText>
      </View>
    );
  }
  if (status === 'complete') {
    return <Button label="Look again" variant="plain" onPress={onRetry} style={styles.footer} />;
  }
  return (
    <Notice
      message="iCloud didn’t answer, so there may be more backups."
      action={<Button label="Retry" variant="inverse" isCompact onPress={onRetry} />}
      style={styles.footer}
    />
  );
}

const styles = StyleSheet.create({
  progress: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    padding: 20,
  },
  progressText: { flexShrink: 1 },
  footer: { marginTop: 12 },
});
