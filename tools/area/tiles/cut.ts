import { GeoJSONVT } from '@maplibre/geojson-vt';
import { fromGeojsonVt, type Feature as CutFeature } from '@maplibre/vt-pbf';

import { cellKey, cellOfTile } from '../../../src/core/area/grid';
import { TILE_ZOOMS } from '../../../src/core/map/tileSchema';
import type { MapFeature } from './feature';

export interface TileAddress {
  z: number;
  x: number;
  y: number;
}

export interface Tile extends TileAddress {
  /** A Mapbox vector tile, uncompressed. */
  bytes: Uint8Array;
}

const EXTENT = 4096;
const POINT = 1;
/** Hides the overview under a detail tile. */
// prettier-ignore
const GROUND: CutFeature = {
  type: 3,
  tags: {},
  geometry: [[[-8, -8], [EXTENT + 8, -8], [EXTENT + 8, EXTENT + 8], [-8, EXTENT + 8], [-8, -8]]],
};

/** Features that look alike become one, which saves their headers. Land must keep its order. */
function encode(
  cut: CutFeature[],
  features: readonly MapFeature[],
  { z, x, y }: TileAddress,
): Uint8Array {
  const isDetail = z >= TILE_ZOOMS.detail.min;
  const layers: Record<string, { features: CutFeature[] }> = {};
  if (isDetail) layers.ground = { features: [GROUND] };
  const alike = new Map<string, CutFeature>();
  for (const { id, type, geometry } of cut.sort((a, b) => Number(a.id) - Number(b.id))) {
    const { layer, fromZoom, onlyIn, properties } = features[Number(id)]!;
    if (z < fromZoom || (onlyIn && cellKey(onlyIn) !== cellKey(cellOfTile(z, x, y)))) continue;
    const shown = isDetail || type === POINT ? properties : { ...properties, name: undefined };
    const json = JSON.stringify(shown);
    const key = layer === 'land' ? String(id) : layer + json;
    let feature = alike.get(key);
    if (!feature) {
      feature = { type, tags: JSON.parse(json) as object, geometry: [] } as CutFeature;
      alike.set(key, feature);
      (layers[layer] ??= { features: [] }).features.push(feature);
    }
    (feature.geometry as unknown[]).push(...geometry);
  }
  return fromGeojsonVt(layers, { version: 2, extent: EXTENT });
}

export function cutTiles(features: readonly MapFeature[], addresses: TileAddress[]): Tile[] {
  const index = new GeoJSONVT(
    {
      type: 'FeatureCollection',
      features: features.map(({ geometry }, id) => ({
        type: 'Feature',
        id,
        geometry,
        properties: null,
      })),
    },
    // The deepest zoom is never simplified, so it is set past the last one that is cut.
    { maxZoom: TILE_ZOOMS.detail.max + 1, indexMaxZoom: 0, tolerance: 2, extent: EXTENT },
  );
  return addresses.map(({ z, x, y }) => {
    const cut = [...(index.getTile(z, x, y)?.features ?? [])] as CutFeature[];
    return { z, x, y, bytes: encode(cut, features, { z, x, y }) };
  });
}
