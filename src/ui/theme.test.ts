import { MD3DarkTheme, MD3LightTheme } from 'react-native-paper';
import { PALETTES } from './palette';
import { THEMES } from './theme';

function luminance(hex) {
  const [r, g, b] = [1, 3, 5]
    .map((at) => parseInt(hex.slice(at, at + 2), 16) / 255)
    .map((c) => (c <= 0.04045 ? c / 12.92 : ((c + 0.055) / 1.055) ** 2.4));
  return 0.2126 * r + 0.7152 * g + 0.0722 * b;
}

function contrast(a, b) {
  const [low, high] = [luminance(a), luminance(b)].sort((x, y) => x - y);
  return (high + 0.05) / (low + 0.05);
}

const ROLES = ['Primary', 'Secondary', 'Tertiary', 'Error'].flatMap((r) => [r, `${r}Container`]);
const PAIRS = [
  ...ROLES.map((role) => [`on${role}`, role[0].toLowerCase() + role.slice(1)]),
  ...['onSurface', 'onSurfaceVariant', 'primary', 'tertiary', 'error'].flatMap((text) =>
    ['background', 'surface', 'surfaceVariant'].map((ground) => [text, ground]),
  ),
  ['inverseOnSurface', 'inverseSurface'],
  ['inversePrimary', 'inverseSurface'],
];

describe.each([
  ['light', MD3LightTheme],
  ['dark', MD3DarkTheme],
])('the %s theme', (scheme, stock) => {
  const { colors } = THEMES[scheme];

  test.each(PAIRS)('%s on %s has a contrast of 7:1', (text, ground) => {
    expect(contrast(colors[text], colors[ground])).toBeGreaterThanOrEqual(7);
  });

  test('sets every Material color', () => {
    expect(Object.keys(colors).sort()).toEqual(Object.keys(stock.colors).sort());
    for (const [slot, color] of Object.entries(stock.colors))
      expect(colors[slot]).not.toEqual(color);
  });

  test('the three loops differ in lightness alone', () => {
    const [a, b, c] = PALETTES[scheme].loops;
    expect(Math.min(contrast(a, b), contrast(b, c), contrast(a, c))).toBeGreaterThan(1.25);
  });
});
