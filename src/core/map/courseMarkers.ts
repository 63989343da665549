import type { Course, LatLon } from '../model';
import { endsWhereItStarts } from '../track/direction';
import type { MapMarker } from './scene';

/** A loop's two labels would cover each other, so it gets one. */
export function endMarkers(line: readonly LatLon[], lengthM: number): MapMarker[] {
  const start: MapMarker = { id: 'start', at: line[0]!, look: 'start', label: 'Start' };
  if (endsWhereItStarts(line, lengthM)) return [start];
  return [start, { id: 'finish', at: line[line.length - 1]!, look: 'finish', label: 'Finish' }];
}

/** A course's ends, and its stops numbered in walking order. */
export function courseMarkers({ geometry, lengthM, stops }: Course): MapMarker[] {
  const numbered = stops.map((stop, i): MapMarker => ({
    id: stop.id,
    at: stop,
    look: 'stop',
    label: String(i + 1),
  }));
  return [...endMarkers(geometry, lengthM), ...numbered];
}
