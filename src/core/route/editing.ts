import { metresBetween } from '../geo/measure';
import type { Network } from '../graph/network';
import type { LatLon, Route, RouteShape, Stop } from '../model';
import { bestSlot, MAX_STOPS, routeThrough } from '../planning/stops';
import { Refusal } from '../refusal';
import { reverseCourse } from './reverse';

/** Nearer than this, two stops would be one marker. */
const SAME_STOP_M = 10;
const UNNAMED = /^Stop \d+$/;

/** A stop goes by its place in the list until it is given a name. */
function numbered(stops: readonly Stop[]): Stop[] {
  return stops.map((stop, order) => ({
    ...stop,
    order,
    label: UNNAMED.test(stop.label) ? `Stop ${order + 1}` : stop.label,
  }));
}

function shapeOnly(shape: RouteShape): RouteShape {
  const { geometry, skips, lengthM, estDurationS, elevationProfile, gainM } = shape;
  return { geometry, skips, lengthM, estDurationS, elevationProfile, gainM };
}

/** The route's stops with one more, placed where the route passes it. */
export function stopsWith(route: Route, id: string, { lat, lon }: LatLon): Stop[] {
  if (route.stops.length >= MAX_STOPS)
    throw new Refusal(`A route can have at most ${MAX_STOPS} stops. Remove one to add another.`);
  const stops = [...route.stops];
  const order = bestSlot(route, stops, { lat, lon });
  stops.splice(order, 0, { id, lat, lon, order, label: `Stop ${order + 1}` });
  return stops;
}

export function movedTo<T>(items: readonly T[], from: number, to: number): T[] {
  const moved = [...items];
  moved.splice(Math.max(0, to), 0, ...moved.splice(from, 1));
  return moved;
}

/** The original shape, rerouted through these stops in this order. */
export function passingThrough(network: Network, route: Route, stops: readonly Stop[]): Route {
  const original = route.original ?? shapeOnly(route);
  const { shape, snapped } = routeThrough(network, original, stops);
  const added = stops.findIndex(({ id }) => !route.stops.some((stop) => stop.id === id));
  const isTwin = (at: LatLon, i: number): boolean =>
    i !== added && metresBetween(at, snapped[added]!) < SAME_STOP_M;
  if (added >= 0 && snapped.some(isTwin)) throw new Refusal('There is already a stop there.');
  const placed = stops.map((stop, i) => ({ ...stop, ...snapped[i]! }));
  return { ...route, ...shape, original, stops: numbered(placed) };
}

/** The route without a stop, or null if that takes rerouting. */
export function withoutStop(route: Route, id: string): Route | null {
  const stops = numbered(route.stops.filter((stop) => stop.id !== id));
  // With no original, the stops came with a recorded walk and never bent its line.
  if (route.original && stops.length > 0) return null;
  return { ...route, ...route.original, original: null, stops };
}

export function reverseRoute(route: Route): Route {
  const course = reverseCourse(route);
  return {
    ...route,
    ...course,
    start: course.geometry[0]!,
    stops: numbered(course.stops),
    original: route.original && shapeOnly(reverseCourse({ ...route, ...route.original })),
  };
}
