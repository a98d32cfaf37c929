import { Text, type TextProps } from 'react-native';
import { FONTS, TEXT_STYLES, type ThemeColors } from '../constants/theme';
import { useTheme } from '../hooks/useTheme';

interface AppTextProps extends TextProps {
  variant?: keyof typeof TEXT_STYLES;
  color?: keyof ThemeColors;
  /** Overrides the variant's weight. */
  weight?: keyof typeof FONTS;
  isCentered?: boolean;
}

/** Twice the default size, which is what WCAG asks text to reach. */
export const MAX_FONT_SCALE = 2;

export function AppText({
  variant = 'body',
  color = 'textPrimary',
  weight,
  isCentered,
  style,
  ...textProps
}: AppTextProps) {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...textProps}
      style={[
        TEXT_STYLES[variant],
        { color: colors[color] },
        weight && { fontFamily: FONTS[weight] },
        isCentered && { textAlign: 'center' },
        style,
      ]}
    />
  );
}
