import type { FeatureCollection } from 'geojson';
import type { LayerSpecification, SourceSpecification, StyleSpecification } from 'maplibre-gl';

import { ARROW_DP, ARROW_SPACING_DP, BLANK, CASING_DP } from '../../src/core/map/looks';
import type { MapTheme, TileSource } from '../../src/core/map/scene';
import { TILE_ZOOMS } from '../../src/core/map/tileSchema';
import { byZoom, type Expression, ROUND } from './expressions';
import { labelLayers } from './labels';
import { type BaseLayer, terrainLayers } from './terrain';
import { type Shade, TONES } from './tones';
import { wayLayers } from './ways';

export type DrawnSource = 'lines' | 'areas' | 'pins';

function tileSource(source: TileSource): SourceSpecification {
  const { min, max } = TILE_ZOOMS[source];
  return { type: 'vector', tiles: [`stored://${source}/{z}/{x}/{y}`], minzoom: min, maxzoom: max };
}

function from(source: TileSource, layers: BaseLayer[]): LayerSpecification[] {
  return layers
    .filter(({ minzoom = 0 }) => source === 'detail' || minzoom <= TILE_ZOOMS.overview.max)
    .map((layer) => ({ ...layer, id: `${source}-${layer.id}`, source }));
}

function areaLayers(shade: Shade, { inks }: MapTheme): LayerSpecification[] {
  const of = (look: string) => ({
    source: 'areas',
    filter: ['==', ['get', 'look'], look] as Expression,
  });
  return [
    {
      id: 'blank',
      type: 'fill',
      ...of('blank'),
      paint: { 'fill-color': BLANK[shade].ground, 'fill-opacity': 0.72, 'fill-antialias': false },
    },
    {
      id: 'grid',
      type: 'fill',
      ...of('blank'),
      paint: { 'fill-pattern': `${shade}/grid`, 'fill-antialias': false },
    },
    {
      id: 'data-edge',
      type: 'line',
      ...of('blank'),
      layout: ROUND,
      paint: { 'line-color': TONES[shade].rail, 'line-width': 1, 'line-opacity': 0.7 },
    },
    {
      id: 'stored',
      type: 'fill',
      ...of('stored'),
      paint: { 'fill-color': inks.start, 'fill-opacity': 0.14 },
    },
    {
      id: 'offered',
      type: 'line',
      ...of('offered'),
      paint: { 'line-color': inks.start, 'line-width': 1.5, 'line-dasharray': [3, 2] },
    },
  ];
}

/** Faded lines get their own pair of layers, so that the others' casings pass over them. */
function lineLayers(level: 'under' | 'over'): LayerSpecification[] {
  const common = {
    type: 'line',
    source: 'lines',
    filter: ['all', ['has', 'casing'], ['==', ['get', 'level'], level]] as Expression,
    layout: { ...ROUND, 'line-sort-key': ['get', 'order'] as Expression },
  } as const;
  const width = (extra: number): Expression => {
    const full: Expression = ['+', ['get', 'width'], extra];
    return byZoom([10, ['*', 0.6, full]], [14, full], [19, ['*', 1.3, full]]);
  };
  return [
    {
      ...common,
      id: `${level}-casing`,
      paint: { 'line-color': ['get', 'casing'], 'line-width': width(2 * CASING_DP) },
    },
    { ...common, id: level, paint: { 'line-color': ['get', 'color'], 'line-width': width(0) } },
  ];
}

/**
 * The overview lies under everything. A detail tile hides it with a square of ground, so it shows
 * when zoomed out, where an area is not downloaded, and while detail is on its way.
 */
export function mapStyle(
  theme: MapTheme,
  { lines, areas, pins }: Record<DrawnSource, FeatureCollection>,
): StyleSpecification {
  const shade = theme.dark ? 'dark' : 'light';
  const tones = TONES[shade];
  const base = [...terrainLayers(tones), ...wayLayers(tones)];
  const labels = labelLayers(shade, theme.units);
  const detailZoom = TILE_ZOOMS.detail.min;
  const hiddenByDetail = from('overview', labels).map((layer) => ({
    ...layer,
    id: `${layer.id}-under`,
    minzoom: detailZoom,
  }));
  return {
    version: 8,
    transition: { duration: 0 },
    sources: {
      overview: tileSource('overview'),
      detail: tileSource('detail'),
      pins: { type: 'geojson', data: pins },
      areas: { type: 'geojson', data: areas },
      lines: { type: 'geojson', data: lines, maxzoom: 17 },
    },
    layers: [
      { id: 'paper', type: 'background', paint: { 'background-color': tones.ground } },
      ...from('overview', base),
      ...hiddenByDetail,
      ...from('detail', base),
      ...areaLayers(shade, theme),
      ...from('overview', labels).map((layer) => ({ ...layer, maxzoom: detailZoom })),
      ...from('detail', labels),
      {
        id: 'pin-room',
        type: 'symbol',
        source: 'pins',
        layout: {
          'icon-image': `${shade}/arrow`,
          'icon-size': ['/', ['get', 'room'], ARROW_DP],
          'icon-padding': 0,
          'icon-allow-overlap': true,
        },
        paint: { 'icon-opacity': 0 },
      },
      ...lineLayers('under'),
      {
        id: 'dotted',
        type: 'line',
        source: 'lines',
        filter: ['!', ['has', 'casing']],
        layout: ROUND,
        paint: {
          'line-color': ['get', 'color'],
          'line-width': ['get', 'width'],
          'line-dasharray': [0, 1.9],
        },
      },
      ...lineLayers('over'),
      {
        id: 'arrows',
        type: 'symbol',
        source: 'lines',
        filter: ['get', 'arrows'],
        layout: {
          'symbol-placement': 'line',
          'symbol-spacing': ARROW_SPACING_DP,
          'icon-image': `${shade}/arrow`,
          'icon-rotate': 180,
          'icon-size': byZoom([12, 0.7], [16, 1]),
          'icon-padding': 4,
        },
      },
    ],
  };
}
