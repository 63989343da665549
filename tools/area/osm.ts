import osmToGeoJson from 'osm2geojson-lite/json';

import type { Bbox } from '../../src/core/model';
import { Refusal } from '../../src/core/refusal';
import { type Element, type Member, readElements, type Tags } from './pbf';

export type { Tags };

/** As in GeoJSON. Ways and polygons share these arrays, so never change one. */
export type Position = [lon: number, lat: number];

export interface OsmNode {
  id: number;
  lat: number;
  lon: number;
  tags: Tags;
}

/** `coords[i]` is where node `nodeIds[i]` is. There are at least two. */
export interface OsmWay {
  id: number;
  tags: Tags;
  nodeIds: number[];
  coords: Position[];
}

export interface OsmPolygon {
  source: 'way' | 'relation';
  id: number;
  tags: Tags;
  /** GeoJSON MultiPolygon coordinates: each part is an outer ring and its holes, in any winding. */
  parts: Position[][][];
}

/** Each list is in id order, whatever the order of the file. */
export interface Extract {
  /** Only the nodes that have tags. */
  nodes: OsmNode[];
  /** Every tagged way, closed ones included. One that lacks nodes becomes a way for each whole run. */
  ways: OsmWay[];
  /** Closed ways that stand for an area, then multipolygon and boundary relations. */
  polygons: OsmPolygon[];
  /** The box that the file says it was cut to. */
  bounds?: Bbox;
}

/** About fourteen times Camden. Past this the builder could outgrow Node’s default heap. */
const MAX_NODES = 3_000_000;

const AREA_KEYS = [
  'aeroway',
  'amenity',
  'building',
  'historic',
  'landuse',
  'leisure',
  'man_made',
  'military',
  'natural',
  'place',
  'tourism',
];
const LINE_VALUES = new Set(['no', 'cliff', 'coastline', 'ridge', 'arete', 'tree_row']);
const WATER_AREAS = new Set(['riverbank', 'dock']);

type RawWay = Element & { type: 'way' };
type RawRelation = Element & { type: 'relation' };

const byId = (a: { id: number }, b: { id: number }) => a.id - b.id;

function isArea({ tags, nodeIds }: OsmWay): boolean {
  if (nodeIds.length < 4 || nodeIds[0] !== nodeIds.at(-1) || tags.area === 'no') return false;
  return (
    tags.area === 'yes' ||
    WATER_AREAS.has(tags.waterway ?? '') ||
    AREA_KEYS.some((key) => !LINE_VALUES.has(tags[key] ?? 'no'))
  );
}

/** Joining across a missing node would invent a straight path, so the way is split there. */
function wholeRuns({ id, refs, tags = {} }: RawWay, positions: Map<number, Position>): OsmWay[] {
  const runs: OsmWay[] = [];
  const coords = refs.map((ref) => positions.get(ref));
  let from = 0;
  for (let i = 0; i <= refs.length; i++) {
    if (coords[i]) continue;
    if (i - from > 1)
      runs.push({
        id,
        tags,
        nodeIds: refs.slice(from, i),
        coords: coords.slice(from, i) as Position[],
      });
    from = i + 1;
  }
  return runs;
}

/** Rings that the extract's edge has left open are dropped. */
function assemble(members: Member[], runsOf: (wayId: number) => OsmWay[]): Position[][][] {
  const ways = members
    .filter(({ type }) => type === 'way')
    .flatMap(({ ref, role }) => runsOf(ref).map(({ coords }) => ({ role, coords })))
    .map(({ role, coords }, ref) => ({
      type: 'way',
      ref,
      role,
      geometry: coords.map(([lon, lat]) => ({ lon, lat })),
    }));
  const relation = { type: 'relation', id: 1, tags: { type: 'multipolygon' }, members: ways };
  const shape = osmToGeoJson({ elements: [relation] });
  if (shape?.type === 'Polygon') return [shape.coordinates as Position[][]];
  return shape?.type === 'MultiPolygon' ? (shape.coordinates as Position[][][]) : [];
}

/** Keyed by id, so that an element which a merged file holds twice counts once. */
async function collect(file: string) {
  const positions = new Map<number, Position>();
  const nodes = new Map<number, OsmNode>();
  const ways = new Map<number, RawWay>();
  const relations = new Map<number, RawRelation>();
  let bounds: Bbox | undefined;
  await readElements(file, (element) => {
    if (element.type === 'node') {
      const { id, lat, lon, tags } = element;
      positions.set(id, [lon, lat]);
      if (tags) nodes.set(id, { id, lat, lon, tags });
      if (positions.size > MAX_NODES)
        throw new Refusal(
          `it has over ${MAX_NODES / 1e6} million nodes; cut it into regions first`,
        );
    } else if (element.type === 'way') ways.set(element.id, element);
    else if (element.type === 'relation') relations.set(element.id, element);
    else if (element.required_features.includes('HistoricalInformation'))
      throw new Refusal('it holds edit history, not one state of the map');
    else if (element.bbox) {
      const { left, bottom, right, top } = element.bbox;
      if (left < right && bottom < top) bounds = [left / 1e9, bottom / 1e9, right / 1e9, top / 1e9];
    }
  });
  return { positions, nodes, ways, relations, bounds };
}

export async function readExtract(file: string): Promise<Extract> {
  const raw = await collect(file);
  const ways = [...raw.ways.values()]
    .filter(({ tags }) => tags)
    .sort(byId)
    .flatMap((way) => wholeRuns(way, raw.positions));
  const runsOf = (wayId: number) => {
    const way = raw.ways.get(wayId);
    return way ? wholeRuns(way, raw.positions) : [];
  };
  const polygons = ways
    .filter(isArea)
    .map(({ id, tags, coords }): OsmPolygon => ({ source: 'way', id, tags, parts: [[coords]] }));
  for (const { id, tags, members } of [...raw.relations.values()].sort(byId)) {
    if (tags?.type !== 'multipolygon' && tags?.type !== 'boundary') continue;
    const parts = assemble(members, runsOf);
    if (parts.length > 0) polygons.push({ source: 'relation', id, tags, parts });
  }
  return { nodes: [...raw.nodes.values()].sort(byId), ways, polygons, bounds: raw.bounds };
}
