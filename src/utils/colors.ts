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

/** `percent` of `overlayColor` over `baseColor`. */
export function mixColors(baseColor: string, overlayColor: string, percent: number): string {
  return tinycolor.mix(baseColor, overlayColor, percent).toHexString();
}

export function setAlpha(color: string, alpha: number): string {
  return tinycolor(color).setAlpha(alpha).toRgbString();
}
