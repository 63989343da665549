import type { LineLayerSpecification } from 'maplibre-gl';

import { byKind, byZoom, type Expression, isKind, ROUND } from './expressions';
import type { BaseLayer } from './terrain';
import type { Tones } from './tones';

const ROADS = isKind('motorway', 'main', 'through', 'street', 'service', 'pedestrian');
const IN_TUNNEL: Expression = ['has', 'tunnel'];
const IN_THE_OPEN: Expression = ['!', IN_TUNNEL];
const ON_BRIDGE: Expression = ['has', 'bridge'];
/** A way that is closed to the public, or underground, is only hinted at. */
const FADED: Expression = ['case', ['any', ['has', 'private'], IN_TUNNEL], 0.35, 1];

/** Widths in dp at zooms 9, 12, 14, 16 and 19. */
const ROAD_WIDTHS = {
  motorway: [0.9, 2.6, 6, 13, 64],
  main: [0.6, 2.2, 5.2, 12, 56],
  through: [0.2, 1.4, 4, 10, 48],
  street: [0, 0.6, 2.6, 7.5, 38],
  pedestrian: [0, 0.3, 1.8, 5, 26],
  service: [0, 0.2, 1.1, 3.6, 20],
};

function roadWidth(edges: number[] = [0, 0, 0, 0, 0]): Expression {
  const at = (i: number): Expression => {
    const widths = Object.entries(ROAD_WIDTHS).map(([kind, row]) => [kind, row[i]! + edges[i]!]);
    return byKind<number>(Object.fromEntries(widths), 0);
  };
  return byZoom([9, at(0)], [12, at(1)], [14, at(2)], [16, at(3)], [19, at(4)]);
}

function line(
  id: string,
  filter: Expression,
  paint: LineLayerSpecification['paint'],
  rest: Pick<LineLayerSpecification, 'layout' | 'minzoom'> = {},
): BaseLayer {
  return { id, type: 'line', 'source-layer': 'way', filter, paint, ...rest };
}

export function wayLayers(tones: Tones): BaseLayer[] {
  const { main, mainEdge, street, streetEdge } = tones;
  const roadOrder: Expression = byKind({ motorway: 3, main: 2 }, 0);
  const rail = (id: string, where: Expression): BaseLayer[] => [
    line(id, ['all', isKind('rail'), where], {
      'line-color': tones.rail,
      'line-width': byZoom([10, 0.4], [14, 0.8], [19, 3]),
    }),
    line(
      `${id}-ties`,
      ['all', isKind('rail'), where],
      {
        'line-color': tones.rail,
        'line-width': byZoom([15, 3], [19, 10]),
        'line-dasharray': [0.2, 3],
      },
      { minzoom: 15 },
    ),
  ];
  return [
    line('road-tunnel', ['all', ROADS, IN_TUNNEL], {
      'line-color': streetEdge,
      'line-width': roadWidth(),
      'line-opacity': 0.35,
    }),
    ...rail('rail', ['!', ON_BRIDGE]),
    line(
      'sidewalk',
      isKind('sidewalk'),
      {
        'line-color': tones.path,
        'line-width': byZoom([16, 0.6], [19, 2]),
        'line-opacity': 0.4,
      },
      { minzoom: 16 },
    ),
    line(
      'path-bed',
      ['all', isKind('path', 'trail', 'steps'), IN_THE_OPEN, ['!', ['has', 'private']]],
      {
        'line-color': tones.pathBed,
        'line-width': byZoom(
          [13, byKind({ trail: 1 }, 1.8)],
          [16, byKind({ trail: 3.2 }, 4.6)],
          [19, byKind({ trail: 8 }, 14)],
        ),
        'line-opacity': byKind({ trail: 0.45 }, 0.8),
      },
      { minzoom: 13, layout: ROUND },
    ),
    line(
      'road-edge',
      ['all', ROADS, IN_THE_OPEN],
      {
        'line-color': byKind({ motorway: mainEdge, main: mainEdge }, streetEdge),
        'line-width': roadWidth([0.4, 0.7, 1.1, 1.6, 2.6]),
      },
      { layout: ROUND },
    ),
    line(
      'path',
      isKind('path'),
      {
        'line-color': tones.path,
        'line-width': byZoom([12, 0.15], [13, 0.6], [14, 0.8], [16, 1.3], [19, 3.2]),
        'line-opacity': FADED,
      },
      { layout: ROUND },
    ),
    line('trail', isKind('trail'), {
      'line-color': tones.path,
      'line-width': byZoom([12, 0.15], [13, 0.6], [14, 0.8], [16, 1.2], [19, 2.8]),
      'line-dasharray': [3, 2],
      'line-opacity': FADED,
    }),
    line(
      'steps',
      isKind('steps'),
      {
        'line-color': tones.path,
        'line-width': byZoom([13, 1.5], [16, 4.6], [19, 13]),
        'line-dasharray': [0.25, 0.25],
        'line-opacity': FADED,
      },
      { minzoom: 13 },
    ),
    line(
      'road',
      ['all', ROADS, IN_THE_OPEN],
      { 'line-color': byKind({ motorway: main, main }, street), 'line-width': roadWidth() },
      { layout: { ...ROUND, 'line-sort-key': roadOrder } },
    ),
    ...rail('rail-bridge', ON_BRIDGE),
    line(
      'footbridge',
      ['all', isKind('path', 'trail'), ON_BRIDGE],
      {
        'line-color': tones.path,
        'line-width': byZoom([15, 0.6], [19, 1.6]),
        'line-gap-width': byZoom([15, 3], [19, 13]),
      },
      { minzoom: 15 },
    ),
  ];
}
