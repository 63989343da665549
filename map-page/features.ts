import type { Feature, FeatureCollection, Position } from 'geojson';
import { difference, type Geom, union } from 'polyclip-ts';

import { type Pin, strokeOf } from '../src/core/map/looks';
import type { Carried } from '../src/core/map/messages';
import type { Piece } from '../src/core/map/pieces';
import type { MapTheme } from '../src/core/map/scene';
import type { LatLon } from '../src/core/model';

// prettier-ignore
const WORLD: Geom = [[[-180, -85], [180, -85], [180, 85], [-180, 85], [-180, -85]]];

const CAPTION_ROOM_DP = 28;

const position = ({ lon, lat }: LatLon): [number, number] => [lon, lat];

export function collection(features: Feature[]): FeatureCollection {
  return { type: 'FeatureCollection', features };
}

export const NOTHING_DRAWN = { lines: collection([]), areas: collection([]), pins: collection([]) };

/**
 * Drawn from the far end. MapLibre spaces arrows and dots from a line's start, and they would
 * creep along as the walker shortened it.
 */
export function pieceFeature(piece: Piece, theme: MapTheme): Feature {
  const { key, points, look, dimmed, arrows, order } = piece;
  const { color, width, casing } = strokeOf(look, dimmed, theme);
  const level = dimmed || look === 'walked' ? 'under' : 'over';
  return {
    type: 'Feature',
    id: key,
    properties: { color, width, arrows, order, level, ...(casing && { casing }) },
    geometry: { type: 'LineString', coordinates: points.map(position).reverse() },
  };
}

/** Unseen, it keeps the map's own labels from under a pin and its caption. */
export function pinFeature({ at, size, caption }: Pin): Feature {
  const room = caption ? size + CAPTION_ROOM_DP : size;
  return {
    type: 'Feature',
    properties: { room },
    geometry: { type: 'Point', coordinates: position(at) },
  };
}

function polygons(coordinates: Position[][][], look: string): Feature {
  return { type: 'Feature', properties: { look }, geometry: { type: 'MultiPolygon', coordinates } };
}

/** The shapes, and one more for all the ground that neither they nor the stored areas cover. */
export function areaFeatures(
  coverage: Carried<'coverage'>['coverage'],
  shapes: Carried<'shapes'>['shapes'],
): Feature[] {
  if (!coverage) return [];
  const ringsOf = (look?: string): Geom[] =>
    (look ? shapes.filter((shape) => shape.look === look).map((shape) => shape.ring) : coverage)
      .filter((ring) => ring.length >= 3)
      .map((ring) => [ring.map(position)]);
  const [offered, stored] = [ringsOf('offered'), ringsOf('stored')];
  const joined = ([first, ...rest]: Geom[]): Position[][][] => (first ? union(first, ...rest) : []);
  return [
    polygons(difference(WORLD, ...ringsOf(), ...offered, ...stored), 'blank'),
    polygons(joined(offered), 'offered'),
    polygons(joined(stored), 'stored'),
  ];
}
