import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { RADII, ROW_MIN_HEIGHT, TOUCH_TARGET_SIZE, type ThemeColors } from '../constants/theme';
import { useTheme } from '../hooks/useTheme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { SpringPressable } from './SpringPressable';

const VARIANTS = {
  primary: { fill: 'accent', text: 'textOnAccent' },
  secondary: { fill: 'surfaceRaised', text: 'textPrimary' },
  tinted: { fill: 'accentSurface', text: 'accentText' },
  inverse: { fill: 'background', text: 'textPrimary' },
  danger: { fill: 'dangerSurface', text: 'dangerText' },
  plain: { fill: null, text: 'accentText' },
} satisfies Record<string, { fill: keyof ThemeColors | null; text: keyof ThemeColors }>;

const COMPACT_HEIGHT = 36;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  /** A capsule as wide as its label. */
  isCompact?: boolean;
  icon?: IconName;
  isBusy?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  isCompact = false,
  icon,
  isBusy = false,
  isDisabled = false,
  accessibilityLabel = label,
  style,
}: ButtonProps) {
  const { colors } = useTheme();
  const { fill, text } = VARIANTS[variant];
  return (
    <SpringPressable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      hitSlop={isCompact ? (TOUCH_TARGET_SIZE - COMPACT_HEIGHT) / 2 : 0}
      pressedScale={isCompact ? 0.93 : 0.97}
      onPress={onPress}
      style={[
        styles.button,
        isCompact && styles.compact,
        fill && { backgroundColor: colors[fill] },
        isDisabled && styles.disabled,
        style,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[text]} />}
      {icon && !isBusy && <Icon name={icon} size={isCompact ? 17 : 20} color={text} />}
      <AppText
        variant="rowTitle"
        color={text}
        isCentered
        maxFontSizeMultiplier={isCompact ? 1.4 : 2}
        style={[styles.label, (isCompact || !fill) && styles.smallLabel]}
      >
        {label}
      </AppText>
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: ROW_MIN_HEIGHT,
    paddingHorizontal: 16,
    paddingVertical: 6,
    borderRadius: RADII.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 7,
  },
  compact: { minHeight: COMPACT_HEIGHT, borderRadius: RADII.capsule },
  disabled: { opacity: 0.45 },
  label: { flexShrink: 1 },
  smallLabel: { fontSize: 15 },
});
