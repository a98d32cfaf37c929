import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { TextButton } from './TextButton';

interface SectionHeaderProps {
  title: string;
  detail?: string;
  action?: { label: string; accessibilityLabel?: string; onPress: () => void };
}

export function SectionHeader({ title, detail, action }: SectionHeaderProps) {
  return (
    <View style={styles.header}>
      <AppText
        role="heading"
        variant="secondary"
        weight="medium"
        color="textSecondary"
        style={styles.title}
      >
        {title}
      </AppText>
      {detail ? (
        <AppText variant="secondary" weight="medium" color="textSecondary">
          {detail}
        </AppText>
      ) : null}
      {action && <TextButton {...action} />}
    </View>
  );
}

/** A note below a group. */
export function SectionFooter({ text }: { text: string }) {
  return (
    <AppText variant="caption" color="textSecondary" style={styles.footer}>
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 4,
    paddingTop: 18,
    paddingBottom: 9,
  },
  title: { flex: 1 },
  footer: { paddingHorizontal: 4, paddingTop: 8 },
});
