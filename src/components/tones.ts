import type { ThemeColors } from '../constants/theme';

export const TONES = {
  neutral: { fill: 'surfaceRaised', text: 'textSecondary' },
  accent: { fill: 'accentSurface', text: 'accentText' },
  warning: { fill: 'warningSurface', text: 'warningText' },
  danger: { fill: 'dangerSurface', text: 'dangerText' },
} satisfies Record<string, { fill: keyof ThemeColors; text: keyof ThemeColors }>;

export type Tone = keyof typeof TONES;
