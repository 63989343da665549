import { nanoid } from 'nanoid/non-secure';

import type { LatLon, Route, Stop } from '@core/model';
import { stopsBbox } from '@core/planning/stops';
import { Refusal } from '@core/refusal';
import { movedTo, passingThrough, stopsWith, withoutStop } from '@core/route/editing';
import { isInReadyArea } from '@data/areaPackages';

import { networkOver } from './pathNetwork';
import { changeRoute } from './routes';

async function reroute(route: Route, stops: Stop[]): Promise<Route> {
  if ((await Promise.all(stops.map(isInReadyArea))).includes(false))
    throw new Refusal('Stops need an offline area. Download this area under More, then try again.');
  const network = await networkOver(stopsBbox(route.original ?? route, stops));
  return passingThrough(network, route, stops);
}

export function addStop(routeId: string, at: LatLon): Promise<Route> {
  return changeRoute(routeId, (route) => reroute(route, stopsWith(route, nanoid(), at)));
}

export function removeStop(routeId: string, stopId: string): Promise<Route> {
  return changeRoute(routeId, (route) => {
    const rest = route.stops.filter(({ id }) => id !== stopId);
    return withoutStop(route, stopId) ?? reroute(route, rest);
  });
}

export function moveStop(routeId: string, stopId: string, to: number): Promise<Route> {
  return changeRoute(routeId, (route) => {
    const from = route.stops.findIndex(({ id }) => id === stopId);
    return from < 0 ? route : reroute(route, movedTo(route.stops, from, to));
  });
}

export function renameStop(routeId: string, stopId: string, label: string): Promise<Route> {
  return changeRoute(routeId, ({ stops }) => ({
    stops: stops.map((stop) => (stop.id === stopId ? { ...stop, label } : stop)),
  }));
}
