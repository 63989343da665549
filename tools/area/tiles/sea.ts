import { ringsHold } from '../../../src/core/area/coverage';
import type { Bbox, LatLon } from '../../../src/core/model';
import type { Extract, OsmWay, Position } from '../osm';
import type { MapFeature } from './feature';

const CHECKED_ROADS = 500;
/** A coastline with pieces missing floods the land. Then no sea is better than a wrong one. */
const MOST_ROADS_AT_SEA = 0.05;

const latLon = ([lon, lat]: Position): LatLon => ({ lat, lon });

/** Joins ways end to start. A chain that closes on itself is an island. */
function chainsOf(ways: OsmWay[]): { open: Position[][]; islands: Position[][] } {
  const byStart = new Map(ways.map((way) => [way.nodeIds[0], way]));
  const ends = new Set(ways.map((way) => way.nodeIds.at(-1)));
  const follow = (first: OsmWay): Position[] => {
    const parts: Position[][] = [];
    for (let way = byStart.get(first.nodeIds[0]); way; way = byStart.get(way.nodeIds.at(-1))) {
      byStart.delete(way.nodeIds[0]);
      parts.push(way.coords);
    }
    return parts.flat();
  };
  const whole = (chains: Position[][]): Position[][] => chains.filter((c) => c.length > 0);
  const open = whole(ways.filter((way) => !ends.has(way.nodeIds[0])).map(follow));
  return { open, islands: whole(ways.map(follow)) };
}

/** The nearest place on the box's edge. `turn` counts sides clockwise from the north-west corner. */
function onEdge([lon, lat]: Position, [west, south, east, north]: Bbox) {
  const across = Math.min(1, Math.max(0, (lon - west) / (east - west)));
  const down = Math.min(1, Math.max(0, (north - lat) / (north - south)));
  const sides: { gap: number; turn: number; at: Position }[] = [
    { gap: north - lat, turn: across, at: [lon, north] },
    { gap: east - lon, turn: 1 + down, at: [east, lat] },
    { gap: lat - south, turn: 3 - across, at: [lon, south] },
    { gap: lon - west, turn: 4 - down, at: [west, lat] },
  ];
  return sides.reduce((a, b) => (b.gap < a.gap ? b : a));
}

/** The sea is on a coastline's right, so each ring goes on clockwise round the box to the next. */
function closeAround(open: Position[][], box: Bbox): Position[][] {
  const [west, south, east, north] = box;
  // prettier-ignore
  const corners: Position[] = [[west, north], [east, north], [east, south], [west, south]];
  if (open.length === 0) return [[...corners, corners[0]!]];
  const shores = open.map((points) => ({
    points,
    from: onEdge(points[0]!, box),
    to: onEdge(points.at(-1)!, box),
  }));
  const unused = new Set(shores);
  const rings: Position[][] = [];
  for (let shore of unused) {
    const parts: Position[][] = [];
    while (unused.delete(shore)) {
      const { from, points, to } = shore;
      const ahead = (turn: number): number => (turn - to.turn + 4) % 4;
      shore = shores.reduce((a, b) => (ahead(b.from.turn) < ahead(a.from.turn) ? b : a));
      parts.push([from.at], points, [to.at]);
      for (let turn = Math.ceil(to.turn); turn < to.turn + ahead(shore.from.turn); turn++) {
        parts.push([corners[turn % 4]!]);
      }
    }
    rings.push([...parts.flat(), parts[0]![0]!]);
  }
  return rings;
}

/** OpenStreetMap has no sea, only coastlines. This fills the part of `box` that lies off them. */
export function seaFeatures({ ways }: Extract, box: Bbox): MapFeature[] {
  const coast = ways.filter(({ tags }) => tags.natural === 'coastline');
  if (coast.length === 0) return [];
  const { open, islands } = chainsOf(coast);
  const seas = closeAround(open, box).map((ring) => [
    ring,
    ...islands.filter((island) => ringsHold([ring], latLon(island[0]!))),
  ]);

  const roads = ways.filter(({ tags }) => tags.highway);
  const checked = roads.filter((_, i) => i % Math.ceil(roads.length / CHECKED_ROADS) === 0);
  return seas
    .filter(([outline, ...holes]) => {
      const flooded = checked
        .map(({ coords }) => latLon(coords[0]!))
        .filter((point) => ringsHold([outline!], point) && !ringsHold(holes, point));
      return flooded.length <= MOST_ROADS_AT_SEA * checked.length;
    })
    .map((coordinates) => ({
      layer: 'water',
      fromZoom: 0,
      properties: {},
      geometry: { type: 'Polygon', coordinates },
    }));
}
