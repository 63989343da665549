import { bboxAround, bboxOf } from '../geo/bounds';
import { metresBetween } from '../geo/measure';
import type { Network } from '../graph/network';
import { islandAt, nearestSpot, type Spot, startingSpot } from '../graph/snap';
import type { Bbox, LatLon, RouteShape } from '../model';
import { Refusal } from '../refusal';
import { findDetour } from './detour';
import {
  endOf,
  flip,
  join,
  nearestPlace,
  pointAt,
  type Section,
  sectionOf,
  shapeOfSection,
  slice,
} from './section';

export const MAX_STOPS = 10;

/** A stop moves to the nearest path, if there is one this near. */
const STOP_REACH_M = 150;
const FARTHEST_STOP_M = 5000;
/** How near the route a point counts as on it: exactly for a plan, within GPS error for a track. */
const PLANNED_TOLERANCE_M = 0.1;
const RECORDED_TOLERANCE_M = 15;
/** The detour is sought within the stop's distance from the route, times this, plus a margin. */
const RADIUS_PER_GAP = 1.25;
const RADIUS_MARGINS_M = [200, 600, 1800];
const MOST_DROPPED_SHARE = 1 / 3;
/** A loop is turned round only if that makes it shorter by this much. */
const WORTH_TURNING_M = 100;

const UNREACHABLE = 'No public path leads from this route to that stop.';

interface RouteWithStops {
  shape: RouteShape;
  /** Where each stop lies on the new shape. */
  snapped: LatLon[];
}

/** The ground whose paths are needed to route through these stops. */
export function stopsBbox(original: RouteShape, stops: readonly LatLon[]): Bbox {
  const [west, south, east, north] = bboxOf([...original.geometry, ...stops]);
  const marginM = RADIUS_MARGINS_M[1]!;
  const [left, bottom] = bboxAround({ lat: south, lon: west }, marginM);
  const [, , right, top] = bboxAround({ lat: north, lon: east }, marginM);
  return [left, bottom, right, top];
}

/** Where in the list a new stop belongs, so that the route passes the stops in their order. */
export function bestSlot(shape: RouteShape, stops: readonly LatLon[], point: LatLon): number {
  const route = { line: shape.geometry, skips: shape.skips };
  const { place } = nearestPlace(route, point);
  let cursor = 0;
  const later = stops.findIndex(
    (stop) => (cursor = nearestPlace(route, stop, cursor).place) > place,
  );
  return later < 0 ? stops.length : later;
}

function isPlanned(network: Network, { line }: Section): boolean {
  return [0.25, 0.5, 0.75].every((share) =>
    nearestSpot(network, line[Math.floor(share * line.length)]!, PLANNED_TOLERANCE_M, () => true),
  );
}

/** The nearest public path that connects to the route at `onRoute`. */
function snapStop(network: Network, stop: LatLon, onRoute: LatLon): Spot | null {
  const underRoute = startingSpot(network, onRoute, STOP_REACH_M, 0);
  const island = underRoute && islandAt(network, underRoute.edge);
  const isUsable = (edge: number) =>
    !network.enclosed[edge] && (island === null || islandAt(network, edge) === island);
  return nearestSpot(network, stop, STOP_REACH_M, isUsable);
}

function visitInTurn(network: Network, whole: Section, stops: readonly LatLon[]): RouteWithStops {
  const toleranceM = isPlanned(network, whole) ? PLANNED_TOLERANCE_M : RECORDED_TOLERANCE_M;
  const mostDroppedM = MOST_DROPPED_SHARE * whole.distances[endOf(whole)]!;
  const done: Section[] = [];
  let route = whole;
  let after = 0;

  const snapped = stops.map((stop, i) => {
    const near = nearestPlace(route, stop, after);
    const onRoute = pointAt(route, near.place);
    const spot = near.gapM <= toleranceM ? null : snapStop(network, stop, onRoute);
    if (!spot && near.gapM > STOP_REACH_M) throw new Refusal(UNREACHABLE);
    if (!spot || near.gapM <= spot.gapM + toleranceM) {
      after = near.place;
      return onRoute;
    }
    if (near.gapM > FARTHEST_STOP_M)
      throw new Refusal(
        'That stop is too far from this route. Plan a new loop from there instead.',
      );

    const next = stops[i + 1] && nearestPlace(route, stops[i + 1]!, after).place;
    const before = next !== undefined && next > near.place ? next : endOf(route);
    const request = { route, stop: spot, after, before, toleranceM, mostDroppedM };
    for (const marginM of RADIUS_MARGINS_M) {
      const radiusM = RADIUS_PER_GAP * near.gapM + marginM;
      const detour = findDetour(network, { ...request, radiusM });
      if (!detour) continue;
      const [leaving, rejoining] = detour;
      done.push(slice(route, 0, after), slice(route, after, leaving.place), flip(leaving.way));
      route = join([rejoining.way, slice(route, rejoining.place, endOf(route))]);
      after = 0;
      return spot.at;
    }
    throw new Refusal(UNREACHABLE);
  });
  const shape = shapeOfSection(join([...done, route]));
  return { shape, snapped: snapped.map(({ lat, lon }) => ({ lat, lon })) };
}

function runsBackward(route: Section, stops: readonly LatLon[]): boolean {
  const isLoop = metresBetween(route.line[0]!, route.line[endOf(route)]!) <= PLANNED_TOLERANCE_M;
  if (!isLoop || stops.length < 2) return false;
  return nearestPlace(route, stops[0]!).place > nearestPlace(route, stops[stops.length - 1]!).place;
}

/**
 * The original route, changed as little as is sensible to pass the stops in the order given.
 * It keeps its two ends. A loop is walked the other way round if the order calls for that.
 */
export function routeThrough(
  network: Network,
  original: RouteShape,
  stops: readonly LatLon[],
): RouteWithStops {
  if (stops.length > MAX_STOPS) throw new Refusal(`A route can have at most ${MAX_STOPS} stops.`);
  if (stops.length === 0) return { shape: original, snapped: [] };
  const route = sectionOf(original);
  const forward = visitInTurn(network, route, stops);
  if (!runsBackward(route, stops)) return forward;
  const backward = visitInTurn(network, flip(route), stops);
  return backward.shape.lengthM < forward.shape.lengthM - WORTH_TURNING_M ? backward : forward;
}
