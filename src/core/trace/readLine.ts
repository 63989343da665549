import * as v from 'valibot';

import type { LatLon } from '../model';
import { Refusal } from '../refusal';

const degrees = (most: number) => v.pipe(v.number(), v.minValue(-most), v.maxValue(most));
const Positions = v.pipe(v.array(v.looseTuple([degrees(180), degrees(90)])), v.minLength(2));
const Line = v.object({ type: v.literal('LineString'), coordinates: v.unknown() });
const Feature = v.object({ type: v.literal('Feature'), geometry: v.unknown() });
const Collection = v.object({
  type: v.literal('FeatureCollection'),
  features: v.array(v.unknown()),
});

function linesIn(json: unknown): unknown[] {
  const items = v.is(Collection, json) ? json.features : [json];
  return items
    .map((item) => (v.is(Feature, item) ? item.geometry : item))
    .flatMap((shape) => (v.is(Line, shape) ? [shape.coordinates] : []));
}

/** Reads a GeoJSON LineString, bare or as the only line of a Feature or FeatureCollection. */
export function readLine(text: string): LatLon[] {
  let json: unknown;
  try {
    json = JSON.parse(text);
  } catch {
    throw new Refusal('This is not JSON. A route is a GeoJSON LineString.');
  }
  const lines = linesIn(json);
  if (lines.length !== 1)
    throw new Refusal(`A route is one GeoJSON LineString, and this has ${lines.length || 'none'}.`);
  const positions = v.safeParse(Positions, lines[0]);
  if (!positions.success)
    throw new Refusal(
      'The line needs two or more positions, each [longitude, latitude] in degrees.',
    );
  return positions.output.map(([lon, lat]) => ({ lat, lon }));
}
