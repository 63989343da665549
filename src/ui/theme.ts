import { useColorScheme } from 'react-native';
import { MD3DarkTheme, MD3LightTheme, useTheme, type MD3Theme } from 'react-native-paper';
import { FONT } from './fonts';
import { PALETTES, type Palette } from './palette';

/** The least width and height of anything that can be tapped. */
export const TOUCH = 48;
/** The margin between content and the screen's edge. */
export const GUTTER = 16;
export const CARD_RADIUS = 20;
/** A shadow, and a faint light rim that parts a raised thing from a dark map. */
export const RAISED = '0 0 0 1px rgba(237, 235, 223, 0.16), 0 2px 10px rgba(20, 24, 16, 0.22)';

function familyOf(variant: string): string {
  if (/^(display|headline|titleLarge)/.test(variant)) return FONT.bold;
  return /^(title|label)/.test(variant) ? FONT.medium : FONT.regular;
}

const fonts = Object.fromEntries(
  Object.entries(MD3LightTheme.fonts).map(([variant, font]) => [
    variant,
    { ...font, fontFamily: familyOf(variant), fontWeight: 'normal', letterSpacing: 0 },
  ]),
) as MD3Theme['fonts'];

function materialTheme(base: MD3Theme, p: Palette, opposite: Palette): MD3Theme {
  const colors: MD3Theme['colors'] = {
    primary: p.green,
    onPrimary: p.onGreen,
    primaryContainer: p.greenWash,
    onPrimaryContainer: p.onGreenWash,
    secondary: p.ink,
    onSecondary: p.paper,
    secondaryContainer: p.greenWash,
    onSecondaryContainer: p.onGreenWash,
    tertiary: p.amber,
    onTertiary: p.onAmber,
    tertiaryContainer: p.amberWash,
    onTertiaryContainer: p.onAmberWash,
    error: p.red,
    onError: p.onRed,
    errorContainer: p.redWash,
    onErrorContainer: p.onRedWash,
    background: p.paper,
    onBackground: p.ink,
    surface: p.card,
    onSurface: p.ink,
    surfaceVariant: p.well,
    onSurfaceVariant: p.softInk,
    surfaceDisabled: `${p.ink}1F`,
    onSurfaceDisabled: `${p.ink}70`,
    outline: p.outline,
    outlineVariant: p.rule,
    inverseSurface: opposite.card,
    inverseOnSurface: opposite.ink,
    inversePrimary: opposite.green,
    shadow: '#000000',
    scrim: '#000000',
    backdrop: '#0C100B8C',
    elevation: {
      level0: 'transparent',
      level1: p.card,
      level2: p.card,
      level3: p.card,
      level4: p.card,
      level5: p.card,
    },
  };
  return { ...base, colors, fonts };
}

export const THEMES = {
  light: materialTheme(MD3LightTheme, PALETTES.light, PALETTES.dark),
  dark: materialTheme(MD3DarkTheme, PALETTES.dark, PALETTES.light),
};

export function useSystemTheme(): MD3Theme {
  return useColorScheme() === 'dark' ? THEMES.dark : THEMES.light;
}

export function usePalette(): Palette {
  return useTheme().dark ? PALETTES.dark : PALETTES.light;
}
