import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { CARD_PADDING, type ThemeColors } from '../../constants/theme';
import { createThemedStyles } from '../../hooks/useTheme';

export const THUMBNAIL_WIDTH = 108;

/** Keeps the height of an empty line. */
const BLANK_LINE = '\u00a0';

interface CardLayoutProps {
  badges: ReactNode;
  title: string;
  titleColor?: keyof ThemeColors;
  subtitle: string;
  subtitleColor?: keyof ThemeColors;
  footnote: string;
  thumbnail: ReactNode;
}

/** Four single lines in every state, so that the card keeps its height at any text size. */
export function CardLayout({
  badges,
  title,
  titleColor,
  subtitle,
  subtitleColor = 'textSecondary',
  footnote,
  thumbnail,
}: CardLayoutProps) {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      <View style={styles.text}>
        <View style={styles.badges}>{badges}</View>
        <AppText variant="rowTitle" color={titleColor} numberOfLines={1}>
          {title}
        </AppText>
        <AppText variant="secondary" color={subtitleColor} numberOfLines={1}>
          {subtitle || BLANK_LINE}
        </AppText>
        <AppText
          variant="tileLabel"
          color="textSecondary"
          numberOfLines={1}
          adjustsFontSizeToFit
          style={styles.footnote}
        >
          {footnote || BLANK_LINE}
        </AppText>
      </View>
      <View style={styles.thumbnail}>{thumbnail}</View>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { flexDirection: 'row' },
  text: { flex: 1, padding: CARD_PADDING, paddingRight: 6 },
  badges: { flexDirection: 'row', gap: 6, marginBottom: 6 },
  footnote: { marginTop: 6 },
  thumbnail: {
    width: THUMBNAIL_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surfaceRaised,
  },
}));
