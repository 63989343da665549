import { GeoJSONVT } from '@maplibre/geojson-vt';
import { fromGeojsonVt, type Feature as CutFeature } from '@maplibre/vt-pbf';
import Flatbush from 'flatbush';

import {
  CELL_ZOOM,
  keyOfCell,
  cellOfKey,
  cellOfTile,
  positionOf,
} from '../../../src/core/area/grid';
import { bboxOf } from '../../../src/core/geo/bounds';
import { TILE_ZOOMS } from '../../../src/core/map/tileSchema';
import type { Bbox } from '../../../src/core/model';
import { groupBy } from '../groupBy';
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
/** In cells: more than the 64 units by which a tile overlaps its neighbors. */
const MARGIN = 0.02;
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
    if (z < fromZoom || (onlyIn && keyOfCell(onlyIn) !== keyOfCell(cellOfTile(z, x, y)))) continue;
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

function cutFrom(features: readonly MapFeature[], addresses: TileAddress[]): Tile[] {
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

function boundsOf({ geometry }: MapFeature): Bbox {
  const numbers = (geometry as { coordinates: unknown[] }).coordinates.flat(3) as number[];
  const points = [];
  for (let i = 0; i < numbers.length; i += 2)
    points.push({ lon: numbers[i]!, lat: numbers[i + 1]! });
  return bboxOf(points);
}

/** The cutter keeps every tile that it has made, so each cell gets its own, and memory stays flat. */
export function cutTiles(features: readonly MapFeature[], addresses: TileAddress[]): Tile[] {
  if (features.length === 0 || addresses.some(({ z }) => z < CELL_ZOOM))
    return cutFrom(features, addresses);
  const bounds = new Flatbush(features.length);
  for (const feature of features) bounds.add(...boundsOf(feature));
  bounds.finish();
  const byCell = groupBy(addresses, ({ z, x, y }) => keyOfCell(cellOfTile(z, x, y)));
  return [...byCell].flatMap(([key, inCell]) => {
    const { x, y } = cellOfKey(key);
    const corners = [-MARGIN, 1 + MARGIN].map((by) => positionOf({ x: x + by, y: y + by }));
    const near = bounds.search(...bboxOf(corners)).sort((a, b) => a - b);
    return cutFrom(
      near.map((i) => features[i]!),
      inCell,
    );
  });
}
