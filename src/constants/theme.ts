export interface ThemeColors {
  background: string;
  surface: string;
  surfaceRaised: string;
  border: string;
  textPrimary: string;
  textSecondary: string;
  accent: string;
  textOnAccent: string;
  accentText: string;
  accentSurface: string;
  warning: string;
  warningText: string;
  warningSurface: string;
  dangerText: string;
  dangerSurface: string;
  /** The device's position on a map. */
  position: string;
  /** The track of a switch or slider. */
  track: string;
  shadow: string;
}

export interface Theme {
  isDark: boolean;
  colors: ThemeColors;
}

const commonColors = {
  accent: '#2ed373',
  textOnAccent: '#04210f',
  warning: '#ffb340',
  position: '#2f7cf6',
};

export const DARK_THEME: Theme = {
  isDark: true,
  colors: {
    ...commonColors,
    background: '#0a0b0b',
    surface: '#171918',
    surfaceRaised: '#222524',
    border: '#2a2d2c',
    textPrimary: '#f5f7f6',
    textSecondary: '#a3aaa6',
    accentText: '#2ed373',
    accentSurface: '#12301f',
    warningText: '#ffb340',
    warningSurface: '#33260f',
    dangerText: '#ff6b61',
    dangerSurface: '#381715',
    track: '#343837',
    shadow: 'rgba(0, 0, 0, 0.5)',
  },
};

export const LIGHT_THEME: Theme = {
  isDark: false,
  colors: {
    ...commonColors,
    background: '#f3f5f4',
    surface: '#ffffff',
    surfaceRaised: '#e9edeb',
    border: '#dde2df',
    textPrimary: '#101413',
    textSecondary: '#5a635f',
    accentText: '#0a7a3c',
    accentSurface: '#dcf6e6',
    warningText: '#8f5400',
    warningSurface: '#fdeed3',
    dangerText: '#c62f25',
    dangerSurface: '#fdeceb',
    track: '#d5dbd8',
    shadow: 'rgba(16, 20, 19, 0.12)',
  },
};

/** Each value is the PostScript name of a file in assets/fonts/. */
export const FONTS = {
  regular: 'Outfit-Regular',
  medium: 'Outfit-Medium',
  semiBold: 'Outfit-SemiBold',
  bold: 'Outfit-Bold',
} as const;

export const TEXT_STYLES = {
  clock: { fontFamily: FONTS.bold, fontSize: 84, letterSpacing: -2 },
  screenTitle: { fontFamily: FONTS.bold, fontSize: 34, letterSpacing: -0.6 },
  sheetTitle: { fontFamily: FONTS.bold, fontSize: 22, letterSpacing: -0.2 },
  rowTitle: { fontFamily: FONTS.semiBold, fontSize: 17 },
  body: { fontFamily: FONTS.regular, fontSize: 16 },
  secondary: { fontFamily: FONTS.regular, fontSize: 14 },
  caption: { fontFamily: FONTS.regular, fontSize: 13 },
  tileLabel: { fontFamily: FONTS.regular, fontSize: 12 },
} as const;

export const RADII = { card: 20, sheet: 24, dock: 26, button: 16, capsule: 999 } as const;

export const SCREEN_MARGIN = 16;
export const CARD_PADDING = 14;
export const ROW_MIN_HEIGHT = 52;
export const TOUCH_TARGET_SIZE = 44;
export const TILE_SIZE = 56;
export const DOCK_HEIGHT = 64;

export const COMMAND_COLORS = {
  red: '#e5484d',
  orange: '#f76b15',
  yellow: '#e2a400',
  green: '#1fa35b',
  teal: '#12a594',
  blue: '#2f7cf6',
  indigo: '#5b5bd6',
  purple: '#8e4ec6',
  grey: '#565e5a',
} as const;
