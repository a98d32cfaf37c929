import tinycolor from 'tinycolor2';
import { LIGHT_THEME } from '../constants/theme';

/** WCAG AA for large or bold text. */
const MIN_LARGE_TEXT_CONTRAST = 3;

/** White where it is readable as large text on `backgroundColor`, else near-black. */
export function getReadableTextColor(backgroundColor: string): string {
  const isWhiteReadable =
    tinycolor.readability(backgroundColor, '#ffffff') >= MIN_LARGE_TEXT_CONTRAST;
  return isWhiteReadable ? '#ffffff' : LIGHT_THEME.colors.textPrimary;
}

/** The hue of `color` at a fixed lightness, so that text stays readable on it for any `color`. */
export function getBackdropColor(color: string, isDark: boolean): string {
  const { h, s } = tinycolor(color).toHsl();
  return tinycolor({ h, s: Math.min(s, 0.6), l: isDark ? 0.18 : 0.82 }).toHexString();
}

export function setAlpha(color: string, alpha: number): string {
  return tinycolor(color).setAlpha(alpha).toRgbString();
}
