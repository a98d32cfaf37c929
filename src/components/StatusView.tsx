import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SCREEN_MARGIN } from '../constants/theme';
import { useBottomInsets } from '../hooks/useBottomInsets';
import { AppText } from './AppText';

interface StatusViewProps {
  illustration: ReactNode;
  title: string;
  message: string;
  /** Shown below the message. */
  children?: ReactNode;
  /** Buttons, stacked at the bottom. */
  actions?: ReactNode;
}

/** A message that fills the screen, with its next steps at the bottom. */
export function StatusView({ illustration, title, message, children, actions }: StatusViewProps) {
  const { contentPadding } = useBottomInsets();
  return (
    <ScrollView
      alwaysBounceVertical={false}
      contentContainerStyle={[styles.content, { paddingBottom: contentPadding }]}
    >
      <View style={styles.message}>
        <View style={styles.illustration}>{illustration}</View>
        <AppText role="heading" variant="sheetTitle" isCentered style={styles.title}>
          {title}
        </AppText>
        <AppText color="textSecondary" isCentered>
          {message}
        </AppText>
        {children}
      </View>
      <View style={styles.actions}>{actions}</View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: SCREEN_MARGIN },
  message: { flexGrow: 1, justifyContent: 'center', gap: 10, padding: SCREEN_MARGIN },
  illustration: { alignItems: 'center', marginBottom: 14 },
  title: { fontSize: 26 },
  actions: { gap: 8 },
});
