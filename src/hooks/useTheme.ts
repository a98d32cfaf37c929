import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { DARK_THEME, type Theme, type ThemeColors } from '../constants/theme';

export const ThemeContext = createContext(DARK_THEME);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Returns a hook that gives the style sheet for the current theme, built once per theme. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  defineStyles: (colors: ThemeColors) => Styles,
): () => Styles {
  const stylesByTheme = new Map<Theme, Styles>();
  return function useStyles() {
    const theme = useTheme();
    const styles = stylesByTheme.get(theme) ?? StyleSheet.create(defineStyles(theme.colors));
    stylesByTheme.set(theme, styles);
    return styles;
  };
}
