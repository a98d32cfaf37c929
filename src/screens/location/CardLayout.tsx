import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { CARD_PADDING, type ThemeColors } from '../../constants/theme';
import { createThemedStyles } from '../../hooks/useTheme';

const THUMBNAIL_SIZE = 108;

/** Above this, the text takes the card's whole width and wraps. */
const MAX_SIDE_BY_SIDE_FONT_SCALE = 1.2;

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

/** The same four lines in every state, so that the card keeps its height while it loads. */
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
  const isStacked = useWindowDimensions().fontScale > MAX_SIDE_BY_SIDE_FONT_SCALE;
  const lineCount = isStacked ? undefined : 1;
  return (
    <Card style={isStacked ? styles.stackedCard : styles.card}>
      <View style={[styles.text, !isStacked && styles.sideText]}>
        <View style={styles.badges}>{badges}</View>
        <AppText variant="rowTitle" color={titleColor} numberOfLines={lineCount}>
          {title}
        </AppText>
        <AppText variant="secondary" color={subtitleColor} numberOfLines={lineCount}>
          {subtitle || BLANK_LINE}
        </AppText>
        <AppText
          variant="tileLabel"
          color="textSecondary"
          numberOfLines={lineCount}
          adjustsFontSizeToFit={!isStacked}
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
  stackedCard: { flexDirection: 'column-reverse' },
  text: { padding: CARD_PADDING },
  sideText: { flex: 1, paddingRight: 6 },
  badges: { flexDirection: 'row', gap: 6, marginBottom: 6 },
  footnote: { marginTop: 6 },
  thumbnail: {
    minWidth: THUMBNAIL_SIZE,
    minHeight: THUMBNAIL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surfaceRaised,
  },
}));
