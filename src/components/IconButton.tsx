import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';
import { TOUCH_TARGET_SIZE, type ThemeColors } from '../constants/theme';
import { createThemedStyles, useTheme } from '../hooks/useTheme';
import { Icon, type IconName } from './Icon';
import { SpringPressable } from './SpringPressable';

const ICON_COLORS = {
  surface: 'textPrimary',
  accent: 'textOnAccent',
  plain: 'textSecondary',
} as const;

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: keyof typeof ICON_COLORS;
  color?: keyof ThemeColors;
  isBusy?: boolean;
  allowsRapidPresses?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  variant = 'surface',
  color = ICON_COLORS[variant],
  isBusy = false,
  style,
  ...pressProps
}: IconButtonProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <SpringPressable
      {...pressProps}
      aria-label={label}
      aria-busy={isBusy}
      pressedScale={0.88}
      style={[styles.button, variant !== 'plain' && styles[variant], style]}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors[color]} />
      ) : (
        <Icon name={icon} color={color} />
      )}
    </SpringPressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    borderRadius: TOUCH_TARGET_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  surface: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border },
  accent: { backgroundColor: colors.accent },
}));
