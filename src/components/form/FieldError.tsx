import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { AppText } from '../AppText';
import { Icon } from '../Icon';

export function FieldError({ message }: { message: string | undefined }) {
  useAnnouncement(message);
  if (!message) {
    return null;
  }
  return (
    <View accessible role="alert" style={styles.error}>
      <Icon name="alert-circle" size={15} color="dangerText" />
      <AppText variant="caption" color="dangerText" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  error: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingBottom: 11 },
  message: { flex: 1 },
});
