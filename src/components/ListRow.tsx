import { useState, type ReactNode } from 'react';
import { Pressable, View, type AccessibilityProps } from 'react-native';
import { CARD_PADDING, ROW_MIN_HEIGHT, type ThemeColors } from '../constants/theme';
import { useSinglePress } from '../hooks/useSinglePress';
import { createThemedStyles } from '../hooks/useTheme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { RowSeparator } from './ListGroup';

export const ROW_TILE_SIZE = 42;
const ICON_SIZE = 22;
const CONTENT_GAP = 12;

export interface ListRowProps extends AccessibilityProps {
  title: string;
  titleColor?: keyof ThemeColors;
  /** Sets the title as the name of a record: semibold, on one line. */
  isTitleProminent?: boolean;
  badge?: ReactNode;
  subtitle?: string;
  subtitleColor?: keyof ThemeColors;
  subtitleLineCount?: number;
  /** Further lines below the subtitle. */
  children?: ReactNode;
  icon?: IconName;
  iconColor?: keyof ThemeColors;
  /** A view of `ROW_TILE_SIZE`, in place of `icon`. */
  tile?: ReactNode;
  /** Static content at the end of the pressable area. */
  trailing?: ReactNode;
  hasChevron?: boolean;
  /** Controls of their own, outside the pressable area so that VoiceOver reaches them. */
  accessory?: ReactNode;
  onPress?: () => void;
  isDisabled?: boolean;
}

export function ListRow({
  title,
  titleColor,
  isTitleProminent = false,
  badge,
  subtitle,
  subtitleColor = 'textSecondary',
  subtitleLineCount,
  children,
  icon,
  iconColor,
  tile,
  trailing,
  hasChevron,
  accessory,
  onPress,
  isDisabled,
  ...accessibilityProps
}: ListRowProps) {
  const styles = useStyles();
  const [isPressed, setIsPressed] = useState(false);
  const handlePress = useSinglePress(onPress);
  const leadingWidth = tile ? ROW_TILE_SIZE : icon && ICON_SIZE;

  const content = (
    <>
      {tile ?? (icon && <Icon name={icon} size={ICON_SIZE} color={iconColor} />)}
      <View style={styles.text}>
        <View style={styles.titleLine}>
          <AppText
            variant={isTitleProminent ? 'rowTitle' : 'body'}
            color={titleColor}
            numberOfLines={isTitleProminent ? 1 : undefined}
            style={styles.title}
          >
            {title}
          </AppText>
          {badge}
        </View>
        {subtitle ? (
          <AppText variant="caption" color={subtitleColor} numberOfLines={subtitleLineCount}>
            {subtitle}
          </AppText>
        ) : null}
        {children}
      </View>
      {trailing}
      {hasChevron && <Icon name="chevron-right" size={20} />}
    </>
  );
  const contentStyle = [styles.content, accessory ? styles.contentBeforeAccessory : null];

  return (
    <View style={[styles.row, isPressed && styles.pressed]}>
      <RowSeparator inset={leadingWidth ? CARD_PADDING + leadingWidth + CONTENT_GAP : 0} />
      {onPress ? (
        <Pressable
          role="button"
          {...accessibilityProps}
          disabled={isDisabled}
          onPress={handlePress}
          onPressIn={() => setIsPressed(true)}
          onPressOut={() => setIsPressed(false)}
          style={[contentStyle, isDisabled && styles.disabled]}
        >
          {content}
        </Pressable>
      ) : (
        <View accessible {...accessibilityProps} style={contentStyle}>
          {content}
        </View>
      )}
      {accessory ? <View style={styles.accessory}>{accessory}</View> : null}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', backgroundColor: colors.surface },
  pressed: { backgroundColor: colors.surfaceRaised },
  disabled: { opacity: 0.45 },
  content: {
    flex: 1,
    minHeight: ROW_MIN_HEIGHT,
    paddingHorizontal: CARD_PADDING,
    paddingVertical: 11,
    flexDirection: 'row',
    alignItems: 'center',
    gap: CONTENT_GAP,
  },
  contentBeforeAccessory: { paddingRight: 8 },
  text: { flex: 1, gap: 1 },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
    rowGap: 2,
  },
  title: { flexShrink: 1 },
  accessory: { flexDirection: 'row', alignItems: 'center', paddingRight: CARD_PADDING },
}));
