import { View, type ViewProps } from 'react-native';
import { CARD_PADDING, RADII } from '../constants/theme';
import { createThemedStyles } from '../hooks/useTheme';

interface CardProps extends ViewProps {
  isPadded?: boolean;
}

export function Card({ isPadded, style, ...viewProps }: CardProps) {
  const styles = useStyles();
  return <View {...viewProps} style={[styles.card, isPadded && styles.padded, style]} />;
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: RADII.card,
    overflow: 'hidden',
  },
  padded: { padding: CARD_PADDING },
}));
