import { shifted } from '../src/core/geo/measure';
import { MAP_INKS, type MapTheme, type Scene } from '../src/core/map/scene';
import { NO_PADDING } from '../src/core/map/view';
import type { LatLon } from '../src/core/model';

export const HILL: LatLon = { lat: 51.5596, lon: -0.1598 };

export const THEME = {
  dark: false,
  units: 'km',
  inks: Object.fromEntries(MAP_INKS.map((ink, i) => [ink, `#1020${10 + i}`])),
} as MapTheme;

export function sceneWith(parts: Partial<Scene> = {}): Scene {
  return {
    theme: THEME,
    padding: NO_PADDING,
    coverage: null,
    shapes: [],
    lines: [],
    markers: [],
    walker: null,
    selection: null,
    takesTaps: false,
    ...parts,
  };
}

/** Points `stepM` apart, going east from the hill. */
export function eastward(count: number, stepM = 10, northM = 0): LatLon[] {
  return Array.from({ length: count }, (_, i) => shifted(HILL, i * stepM, northM));
}
