import { getTileGlyph } from './CommandTile';

test.each([
  ['Mail', '✉️', '✉️'],
  [' notion', '', 'N'],
  ['钉钉', '', '钉'],
  ['🇯🇵 Rail', '', '🇯🇵'],
  ['Rail 🇯🇵', '', 'R'],
])('the title %j with the icon %j shows %s', (title, icon, expectedGlyph) => {
  expect(getTileGlyph({ title, icon })).toBe(expectedGlyph);
});
