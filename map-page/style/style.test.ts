import { validateStyleMin } from '@maplibre/maplibre-gl-style-spec';

import { THEME } from '@testing/mapScene';

import { TILE_LAYERS } from '../../src/core/map/tileSchema';
import { areaFeatures, NOTHING_DRAWN } from '../features';
import { mapStyle } from './style';

const styleOf = (theme = THEME) => mapStyle(theme, NOTHING_DRAWN);

test.each([THEME, { ...THEME, dark: true, units: 'mi' as const }])(
  'the style is valid (dark: $dark)',
  (theme) => {
    expect(validateStyleMin(styleOf(theme))).toEqual([]);
  },
);

test('every layer of the tiles is drawn', () => {
  const drawn = styleOf().layers.flatMap((layer) =>
    'source' in layer && layer.source === 'detail' ? [layer['source-layer']] : [],
  );
  expect(new Set(drawn)).toEqual(new Set(TILE_LAYERS));
});

test('the style names no address', () => {
  expect(JSON.stringify(styleOf()).match(/\w+:\/\//g)).toEqual(['stored://', 'stored://']);
});

describe('the ground with no data', () => {
  const square = (west: number) =>
    [0, 1, 1, 0].map((east, i) => ({ lon: west + east, lat: i < 2 ? 50 : 51 }));
  const ringsOfBlank = (...parts: Parameters<typeof areaFeatures>) =>
    (areaFeatures(...parts)[0]!.geometry as GeoJSON.MultiPolygon).coordinates.flat().length;

  test('is the whole world when nothing is stored, and is not drawn until that is known', () => {
    expect(ringsOfBlank([], [])).toBe(1);
    expect(areaFeatures(null, [])).toEqual([]);
  });

  test('has one hole for areas that touch or overlap, and one for each apart', () => {
    expect(ringsOfBlank([square(0), square(1), square(1.5)], [])).toBe(2);
    expect(ringsOfBlank([square(0), []], [{ ring: square(5), look: 'offered' }])).toBe(3);
  });
});
