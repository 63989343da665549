import { useMemo } from 'react';
import { useTheme } from 'react-native-paper';

import type { MapTheme } from '@core/map/scene';
import { useSettings } from '@state/settings';
import { usePalette } from '@ui/theme';

export function useMapTheme(): MapTheme {
  const { dark } = useTheme();
  const palette = usePalette();
  const units = useSettings((settings) => settings.units);
  return useMemo(() => {
    const { track, ahead, walked, casing, card, ink, walker, loops, onLoops } = palette;
    const [loop0, loop1, loop2] = loops;
    const [onLoop0, onLoop1, onLoop2] = onLoops;
    const inks = {
      ...{ track, ahead, walked, casing, card, ink, walker },
      ...{ loop0, loop1, loop2, onLoop0, onLoop1, onLoop2 },
      skipped: palette.outline,
      wayBack: palette.red,
      start: palette.green,
      place: palette.amber,
    };
    return { dark, units, inks };
  }, [dark, palette, units]);
}
