import type { LayerSpecification } from 'maplibre-gl';

import { byKind, byZoom, type Expression, isKind, ROUND } from './expressions';
import type { Tones } from './tones';

/** A layer that `style.ts` attaches to the overview, to the detail tiles, or to both. */
export type BaseLayer = LayerSpecification extends infer Layer
  ? Layer extends { source: string }
    ? Omit<Layer, 'source'>
    : never
  : never;

const ifIndex = (index: number, other: number): Expression => [
  'case',
  ['has', 'index'],
  index,
  other,
];

/** Everything that lies under the ways. */
export function terrainLayers(tones: Tones): BaseLayer[] {
  return [
    {
      id: 'ground',
      type: 'fill',
      'source-layer': 'ground',
      minzoom: 13,
      paint: { 'fill-color': tones.ground, 'fill-antialias': false },
    },
    {
      id: 'land',
      type: 'fill',
      'source-layer': 'land',
      paint: { 'fill-color': byKind(tones.land, tones.ground) },
    },
    {
      id: 'land-edge',
      type: 'line',
      'source-layer': 'land',
      minzoom: 13,
      filter: isKind('park', 'cemetery', 'pitch'),
      paint: { 'line-color': tones.parkEdge, 'line-width': byZoom([13, 0.4], [18, 1.4]) },
    },
    {
      id: 'relief',
      type: 'fill',
      'source-layer': 'relief',
      minzoom: 13,
      paint: {
        'fill-color': byKind({ shadow: tones.shadow }, tones.light),
        'fill-antialias': false,
      },
    },
    {
      id: 'contour',
      type: 'line',
      'source-layer': 'contour',
      minzoom: 13,
      paint: {
        'line-color': tones.contour,
        'line-width': byZoom([13, ifIndex(0.8, 0.5)], [18, ifIndex(1.5, 0.9)]),
        'line-opacity': ifIndex(0.3, 0.2),
      },
    },
    {
      id: 'stream',
      type: 'line',
      'source-layer': 'stream',
      layout: ROUND,
      paint: {
        'line-color': tones.shore,
        'line-width': byZoom([10, byKind({ river: 1 }, 0.4)], [18, byKind({ river: 8 }, 2.5)]),
      },
    },
    {
      id: 'water',
      type: 'fill',
      'source-layer': 'water',
      paint: { 'fill-color': tones.water, 'fill-outline-color': tones.shore },
    },
    {
      id: 'building',
      type: 'fill',
      'source-layer': 'building',
      minzoom: 13,
      paint: {
        'fill-color': tones.building,
        'fill-outline-color': [
          'interpolate',
          ['linear'],
          ['zoom'],
          14.5,
          'transparent',
          16.5,
          tones.buildingEdge,
        ],
      },
    },
    {
      id: 'barrier',
      type: 'line',
      'source-layer': 'barrier',
      minzoom: 16,
      paint: { 'line-color': tones.barrier, 'line-width': byZoom([16, 0.4], [19, 1.4]) },
    },
    {
      id: 'tree',
      type: 'circle',
      'source-layer': 'tree',
      minzoom: 16,
      paint: {
        'circle-color': tones.tree,
        'circle-radius': byZoom([16, 2], [19, 14]),
        'circle-opacity': 0.6,
      },
    },
  ];
}
