import tinycolor from 'tinycolor2';
import { DARK_THEME, LIGHT_THEME } from './theme';

const SURFACES = [
  'background',
  'surface',
  'surfaceRaised',
  'accentSurface',
  'warningSurface',
  'dangerSurface',
];
const TEXT_COLORS = ['textPrimary', 'textSecondary', 'accentText', 'warningText', 'dangerText'];

test.each([
  ['dark', DARK_THEME],
  ['light', LIGHT_THEME],
])('every %s text colour has a contrast of 4.5 on every surface', (_name, { colors }) => {
  const lowContrastPairs = SURFACES.flatMap((surface) =>
    TEXT_COLORS.filter((text) => tinycolor.readability(colors[surface], colors[text]) < 4.5).map(
      (text) => `${text} on ${surface}`,
    ),
  );
  expect(lowContrastPairs).toEqual([]);
});
