import type { Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { FONTS, TEXT_STYLES, TOUCH_TARGET_SIZE } from '../constants/theme';
import { createThemedStyles, useTheme } from '../hooks/useTheme';
import { MAX_FONT_SCALE } from './AppText';

export interface AppTextInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
  /** For the name of a record. */
  isProminent?: boolean;
}

/** Fills the rest of its row. */
export function AppTextInput({ isProminent, style, ...inputProps }: AppTextInputProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <TextInput
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.textSecondary}
      selectionColor={colors.accentText}
      {...inputProps}
      style={[styles.input, isProminent && inputProps.value ? styles.prominent : null, style]}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  input: {
    ...TEXT_STYLES.body,
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET_SIZE,
    color: colors.textPrimary,
  },
  prominent: { fontFamily: FONTS.semiBold },
}));
