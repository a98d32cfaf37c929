import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { RADII } from '../constants/theme';

import { createThemedStyles } from '../hooks/useTheme';
import { AppText } from './AppText';
import { Button } from './Button';

interface EmptyStateProps {
  /** Usually an `IconDisc` or a `TileFan`. */
  illustration?: ReactNode;
  title: string;
  message: string;
  action?: { label: string; onPress: () => void };
  /** Leaves out the illustration. */
  isCompact?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function EmptyState({
  illustration,
  title,
  message,
  action,
  isCompact,
  style,
}: EmptyStateProps) {
  const styles = useStyles();

  return (
    <View style={[styles.outline, isCompact && styles.compactOutline, style]}>
      {illustration && !isCompact ? <View style={styles.illustration}>{illustration}</View> : null}
      <AppText role="heading" variant="rowTitle" isCentered style={styles.title}>
        {title}
      </AppText>
      <AppText variant="secondary" color="textSecondary" isCentered>
        {message}
      </AppText>
      {action && <Button {...action} style={styles.button} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  outline: {
    padding: 20,
    gap: 4,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.accentText,
  },
  compactOutline: { padding: 16 },
  illustration: { alignItems: 'center', marginBottom: 10 },
  title: { fontSize: 19 },
  button: { marginTop: 12 },
}));
