import type { SymbolLayerSpecification } from 'maplibre-gl';

import type { Units } from '../../src/core/model';
import { METRES_PER_UNIT } from '../../src/core/units';
import { byKind, byZoom, type Expression, isKind } from './expressions';
import type { BaseLayer } from './terrain';
import { FONTS, type Shade, TONES } from './tones';

const NAME: Expression = ['get', 'name'];
/** The builder gives each label the zoom from which it earns its room. */
const DUE: Expression = ['>=', ['zoom'], ['get', 'from']];
const ZOOMS_DUE: Expression = ['-', 20, ['get', 'from']];

function heightText(units: Units): Expression {
  const [perMetre, unit] = units === 'km' ? [1, ' m'] : [5280 / METRES_PER_UNIT.mi, ' ft'];
  return ['concat', ['round', ['*', ['get', 'ele'], perMetre]], unit];
}

/** Later layers win the room. */
export function labelLayers(shade: Shade, units: Units): BaseLayer[] {
  const tones = TONES[shade];
  const text = (
    id: string,
    [sourceLayer, filter]: [string, Expression],
    color: string | Expression,
    layout: SymbolLayerSpecification['layout'],
    minzoom?: number,
  ): BaseLayer => ({
    id,
    type: 'symbol',
    'source-layer': sourceLayer,
    filter,
    ...(minzoom && { minzoom }),
    layout: { 'text-field': NAME, 'text-font': [FONTS.medium], 'text-max-width': 7, ...layout },
    paint: {
      'text-color': color,
      'text-halo-color': tones.halo,
      'text-halo-width': 1.3,
      'text-halo-blur': 0.4,
    },
  });
  const along = {
    'symbol-placement': 'line',
    'text-max-angle': 28,
    'symbol-spacing': 300,
  } as const;
  const named = (...kinds: Parameters<typeof isKind>): [string, Expression] => [
    'way',
    ['all', ['has', 'name'], isKind(...kinds)],
  ];
  const point = (...kinds: Parameters<typeof isKind>): [string, Expression] => [
    'label',
    ['all', DUE, isKind(...kinds)],
  ];
  const earliestFirst = { 'symbol-sort-key': ['get', 'from'] as Expression, 'text-padding': 6 };
  const spot: SymbolLayerSpecification['layout'] = {
    ...earliestFirst,
    'icon-image': ['concat', `${shade}/`, ['get', 'kind']],
    'icon-padding': 4,
    'text-size': byZoom([14, 11], [18, 12.5]),
    'text-anchor': 'top',
    'text-offset': [0, 0.85],
    'text-line-height': 1.1,
    'text-optional': true,
  };

  return [
    text(
      'contour-name',
      ['contour', ['has', 'index']],
      tones.contour,
      {
        ...along,
        'text-field': heightText(units),
        'text-font': [FONTS.italic],
        'text-size': 9.5,
        'symbol-spacing': 420,
      },
      15,
    ),
    text(
      'stream-name',
      ['stream', ['has', 'name']],
      tones.waterName,
      {
        ...along,
        'text-font': [FONTS.italic],
        'text-size': 11.5,
        'text-letter-spacing': 0.06,
      },
      13,
    ),
    text(
      'path-name',
      named('path', 'trail', 'service'),
      tones.spot,
      {
        ...along,
        'text-size': byZoom([15, 10], [19, 13]),
        'text-offset': [0, -0.8],
      },
      15.5,
    ),
    text(
      'street-name',
      named('street', 'pedestrian'),
      tones.streetName,
      {
        ...along,
        'text-size': byZoom([14, 9.5], [19, 14]),
      },
      14.5,
    ),
    text(
      'spot',
      point('cafe', 'pub', 'toilets', 'tap', 'playground', 'worship', 'hospital'),
      tones.spot,
      spot,
      14,
    ),
    text(
      'road-name',
      named('main', 'through'),
      tones.streetName,
      {
        ...along,
        'text-size': byZoom([13, 10], [19, 15]),
      },
      13.3,
    ),
    text('water-name', point('water'), tones.waterName, {
      ...earliestFirst,
      'text-font': [FONTS.italic],
      'text-size': byZoom([13, 10.5], [18, 13.5]),
      'text-line-height': 1.1,
    }),
    text(
      'locality-name',
      point('locality'),
      tones.place,
      {
        ...earliestFirst,
        'text-size': byZoom([13, 11], [17, 13.5]),
        'text-letter-spacing': 0.03,
      },
      13,
    ),
    text(
      'sight',
      point('landmark', 'viewpoint', 'station'),
      byKind({ station: tones.station }, tones.spot),
      spot,
      13,
    ),
    text('park-name', point('park'), tones.parkName, {
      ...earliestFirst,
      'text-font': [FONTS.italic],
      'text-size': byZoom([11, ['+', 5, ['*', 0.75, ZOOMS_DUE]]], [16, ['+', 7.5, ZOOMS_DUE]]),
      'text-letter-spacing': 0.03,
      'text-line-height': 1.1,
    }),
    text(
      'peak',
      point('peak'),
      tones.spot,
      {
        ...spot,
        'text-font': [FONTS.bold],
        'text-offset': [0, 0.6],
        'text-max-width': 9,
        'text-field': [
          'format',
          NAME,
          {},
          ['case', ['has', 'ele'], ['concat', '\n', heightText(units)], ''],
          { 'font-scale': 0.88, 'text-font': ['literal', [FONTS.medium]] },
        ],
      },
      13,
    ),
    {
      ...text('district-name', point('district'), tones.place, {
        ...earliestFirst,
        'text-font': [FONTS.bold],
        'text-size': byZoom([11, 9.5], [15, 12.5]),
        'text-transform': 'uppercase',
        'text-letter-spacing': 0.12,
      }),
      maxzoom: 16,
    },
    {
      ...text('town-name', point('city', 'town'), tones.place, {
        ...earliestFirst,
        'text-font': [FONTS.bold],
        'text-size': byZoom([8, byKind({ city: 14 }, 11.5)], [14, byKind({ city: 20 }, 15.5)]),
      }),
      maxzoom: 15.5,
    },
  ];
}
