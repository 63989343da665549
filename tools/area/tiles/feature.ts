import type { Geometry } from 'geojson';

import type { Cell } from '../../../src/core/area/grid';
import { metresPerDegreeEast, METRES_PER_DEGREE } from '../../../src/core/geo/measure';
import type { TileLayer } from '../../../src/core/map/tileSchema';
import type { Position, Tags } from '../osm';

export interface MapFeature {
  layer: TileLayer;
  geometry: Geometry;
  /** The first tile zoom that holds it. */
  fromZoom: number;
  /** Keeps it out of other cells' tiles, where it would overlap their own. */
  onlyIn?: Cell;
  /** A flag is present or absent, never false. */
  properties: { kind?: string; name?: string; [more: string]: string | number | true | undefined };
}

/** MapLibre would draw these scripts backward or unjoined. */
const NEEDS_SHAPING = /[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC]/;
const LONGEST_NAME = 60;

export function nameOf(tags: Tags): string | undefined {
  return [tags.name, tags['name:en']].find(
    (name) => name && name.length <= LONGEST_NAME && !NEEDS_SHAPING.test(name),
  );
}

/** The first of `tags` that has a row in `table`, whose keys read `key=value`. */
export function lookUp<Row>(table: ReadonlyMap<string, Row>, tags: Tags): Row | undefined {
  const held = new Set(Object.entries(tags).map(([key, value]) => `${key}=${value}`));
  for (const [tag, row] of table) if (held.has(tag)) return row;
  return undefined;
}

/** Spreads rows such as `[wood, 'natural=wood landuse=forest']` over their tags. */
export function tagTable<Row>(rows: [row: Row, tags: string][]): Map<string, Row> {
  return new Map(rows.flatMap(([row, tags]) => tags.split(' ').map((tag) => [tag, row] as const)));
}

export function ringAreaM2(ring: readonly Position[]): number {
  const [lon0, lat0] = ring[0]!;
  let twice = 0;
  for (let i = 1; i < ring.length; i++) {
    const [from, to] = [ring[i - 1]!, ring[i]!];
    twice += (from[0] - lon0) * (to[1] - lat0) - (to[0] - lon0) * (from[1] - lat0);
  }
  return Math.abs(twice / 2) * METRES_PER_DEGREE * metresPerDegreeEast(lat0);
}

/** The zoom at which an area is about `dp` across, at middle latitudes. */
export function zoomSpanning(areaM2: number, dp: number): number {
  const METRES_PER_DP_AT_ZOOM_0 = 50_000;
  return Math.log2((METRES_PER_DP_AT_ZOOM_0 * dp) / Math.sqrt(areaM2));
}

export function isUnderground(tags: Tags): boolean {
  return tags.location === 'underground' || ['yes', 'culvert'].includes(tags.tunnel ?? '');
}
