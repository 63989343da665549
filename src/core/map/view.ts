import { bounded } from '../bounded';
import { metresPerDegreeEast } from '../geo/measure';
import type { LatLon } from '../model';
import type { MapCamera, MapPadding } from './scene';

/** North is always up. `centre` is the ground under the middle of the whole map, cards and all. */
export interface View {
  centre: LatLon;
  zoom: number;
}

export interface Size {
  width: number;
  height: number;
}

export interface Pixel {
  x: number;
  y: number;
}

export const MIN_ZOOM = 2;
export const MAX_ZOOM = 19;
export const FIRST_VIEW: View = { centre: { lat: 0, lon: 0 }, zoom: 15.5 };
export const NO_PADDING: MapPadding = { top: 0, right: 0, bottom: 0, left: 0 };

const WORLD_DP = 512;
const MAX_LAT = 85.05;
/** A walk of a few steps should still show its surroundings. */
const MAX_FIT_ZOOM = 17;
const FIT_MARGIN_DP = 30;
/** The scale and the credit sit just above the bottom padding. */
const FOOTER_DP = 14;
const LEAST_ROOM_DP = 48;

/** Web mercator, in dp from the world's north-west corner. */
export function worldPixel({ lat, lon }: LatLon, zoom: number): Pixel {
  const world = WORLD_DP * 2 ** zoom;
  const north = Math.asinh(Math.tan((bounded(lat, -MAX_LAT, MAX_LAT) * Math.PI) / 180));
  return { x: (lon / 360 + 0.5) * world, y: (0.5 - north / (2 * Math.PI)) * world };
}

function worldPlace({ x, y }: Pixel, zoom: number): LatLon {
  const world = WORLD_DP * 2 ** zoom;
  const north = (0.5 - y / world) * 2 * Math.PI;
  return { lat: (Math.atan(Math.sinh(north)) * 180) / Math.PI, lon: (x / world - 0.5) * 360 };
}

export function pixelOf(at: LatLon, view: View, size: Size): Pixel {
  const [point, middle] = [worldPixel(at, view.zoom), worldPixel(view.centre, view.zoom)];
  return { x: point.x - middle.x + size.width / 2, y: point.y - middle.y + size.height / 2 };
}

export function placeAt({ x, y }: Pixel, view: View, size: Size): LatLon {
  const middle = worldPixel(view.centre, view.zoom);
  const point = { x: middle.x + x - size.width / 2, y: middle.y + y - size.height / 2 };
  return worldPlace(point, view.zoom);
}

export function metresPerDp({ centre, zoom }: View): number {
  return (360 * metresPerDegreeEast(centre.lat)) / (WORLD_DP * 2 ** zoom);
}

/** The view in which `at` lies under `pixel`. */
export function viewPlacing(at: LatLon, pixel: Pixel, wantedZoom: number, size: Size): View {
  const zoom = bounded(wantedZoom, MIN_ZOOM, MAX_ZOOM);
  const mirrored = { x: size.width - pixel.x, y: size.height - pixel.y };
  return { centre: placeAt(mirrored, { centre: at, zoom }, size), zoom };
}

export function freeMiddle(
  { width, height }: Size,
  { top, right, bottom, left }: MapPadding,
): Pixel {
  return { x: (width + left - right) / 2, y: (height + top - bottom) / 2 };
}

/** The view that shows the camera's subject in the part of the map that the padding leaves free. */
export function viewFor(camera: MapCamera, size: Size, padding: MapPadding, zoom: number): View {
  const { top, right, bottom, left } = padding;
  const middle = freeMiddle(size, padding);
  if ('centre' in camera) return viewPlacing(camera.centre, middle, camera.zoom ?? zoom, size);

  const [west, south, east, north] = camera.fit;
  const from = worldPixel({ lat: north, lon: west }, 0);
  const to = worldPixel({ lat: south, lon: east }, 0);
  const room = (free: number): number => Math.max(LEAST_ROOM_DP, free - 2 * FIT_MARGIN_DP);
  const scale = Math.min(
    room(size.width - left - right) / (to.x - from.x),
    room(size.height - top - bottom - FOOTER_DP) / (to.y - from.y),
  );
  return viewPlacing(
    worldPlace({ x: (from.x + to.x) / 2, y: (from.y + to.y) / 2 }, 0),
    { x: middle.x, y: middle.y - FOOTER_DP / 2 },
    Math.min(MAX_FIT_ZOOM, Math.log2(scale)),
    size,
  );
}
