import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { FailureDescription } from './cloudMessages';

/** Explains a failure inside the `ListRow` that retries it. */
export function RowFailure({ title, message }: FailureDescription) {
  useAnnouncement(`${title}. ${message}`);
  return (
    <View style={styles.failure}>
      <AppText variant="secondary" weight="semiBold" color="warningText">
        {title}
      </AppText>
      <AppText variant="caption" color="warningText">
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  failure: { marginTop: 6, gap: 1 },
});
