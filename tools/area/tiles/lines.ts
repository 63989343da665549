import type { WayKind } from '../../../src/core/map/tileSchema';
import type { OsmWay, Tags } from '../osm';
import { isUnderground, lookUp, type MapFeature, nameOf, tagTable } from './feature';

const WAYS = tagTable<WayKind>([
  ['motorway', 'highway=motorway highway=motorway_link'],
  ['main', 'highway=trunk highway=trunk_link highway=primary highway=primary_link'],
  ['through', 'highway=secondary highway=secondary_link highway=tertiary highway=tertiary_link'],
  ['street', 'highway=residential highway=unclassified highway=living_street highway=road'],
  ['service', 'highway=service'],
  ['pedestrian', 'highway=pedestrian'],
  ['steps', 'highway=steps'],
  ['sidewalk', 'footway=sidewalk footway=crossing cycleway=crossing'],
  ['path', 'highway=footway highway=cycleway'],
  ['trail', 'highway=path highway=track highway=bridleway'],
  ['rail', 'railway=rail railway=light_rail railway=subway railway=narrow_gauge'],
]);

const FROM_ZOOM: Record<WayKind, number> = {
  motorway: 8,
  main: 8,
  through: 10,
  rail: 10,
  street: 12,
  pedestrian: 12,
  path: 12,
  trail: 12,
  service: 13,
  steps: 13,
  sidewalk: 15,
};

const STREAMS = tagTable([
  [{ kind: 'river', fromZoom: 9 }, 'waterway=river waterway=canal'],
  [{ kind: 'stream', fromZoom: 13 }, 'waterway=stream waterway=ditch waterway=drain'],
  [{ kind: 'coast', fromZoom: 8 }, 'natural=coastline'],
]);
const BARRIERS = new Set(['fence', 'wall', 'hedge', 'retaining_wall', 'city_wall']);
const PAVED = /^(paved|asphalt|concrete|paving_stones|sett)/;
const UNPAVED = /^(unpaved|dirt|earth|ground|grass|mud|sand|woodchips)/;

function wayKind(tags: Tags): WayKind | undefined {
  const kind = lookUp(WAYS, tags);
  if (kind === 'rail') return isUnderground(tags) ? undefined : kind;
  if (kind === 'path' && UNPAVED.test(tags.surface ?? '')) return 'trail';
  if (kind === 'trail' && PAVED.test(tags.surface ?? '')) return 'path';
  return tags.area === 'yes' || tags.indoor === 'yes' ? undefined : kind;
}

function describe(tags: Tags): Omit<MapFeature, 'geometry'> | undefined {
  const kind = wayKind(tags);
  if (kind) {
    const closed = ['private', 'no'].includes(tags.foot ?? tags.access ?? '');
    const properties: MapFeature['properties'] = {
      kind,
      name: kind === 'rail' || kind === 'sidewalk' ? undefined : nameOf(tags),
      bridge: (tags.bridge ?? 'no') !== 'no' || undefined,
      tunnel: isUnderground(tags) || undefined,
      private: closed || undefined,
    };
    // Driveways, parking aisles and railway sidings.
    const fromZoom = tags.service && tags.service !== 'alley' ? 15 : FROM_ZOOM[kind];
    return { layer: 'way', fromZoom, properties };
  }
  const stream = lookUp(STREAMS, tags);
  if (stream && !isUnderground(tags)) {
    const properties = { kind: stream.kind, name: nameOf(tags) };
    return { layer: 'stream', fromZoom: stream.fromZoom, properties };
  }
  if (BARRIERS.has(tags.barrier ?? '')) return { layer: 'barrier', fromZoom: 15, properties: {} };
  return undefined;
}

/** Roads, paths, railways, streams and fences. */
export function lineFeatures(ways: readonly OsmWay[]): MapFeature[] {
  return ways.flatMap(({ tags, coords }): MapFeature[] => {
    const sort = describe(tags);
    return sort ? [{ ...sort, geometry: { type: 'LineString', coordinates: coords } }] : [];
  });
}
