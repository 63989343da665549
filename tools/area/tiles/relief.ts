import { metresPerDegreeEast } from '../../../src/core/geo/measure';
import type { MapFeature } from './feature';
import { gridPosition, type HeightGrid, polygonsAbove, SIDE } from './heightGrid';

/** Slopes, facing away from or toward a north-west light, past which one more faint wash is laid. */
const WASHES = {
  shadow: [0.02, 0.04, 0.06, 0.085, 0.12, 0.2, 0.35],
  light: [0.025, 0.05, 0.085, 0.15],
};

/** Hill shading, as stacked polygons that the style fills almost transparently. */
export function reliefFeatures({ cell, heights }: HeightGrid): MapFeature[] {
  const [[west, lat], [east]] = [gridPosition(cell, [0, 0]), gridPosition(cell, [1, 0])];
  const spanM = 2 * Math.SQRT2 * (east - west) * metresPerDegreeEast(lat);
  const fall = Array.from(
    heights,
    (_, i) => ((heights[i - SIDE - 1] ?? NaN) - (heights[i + SIDE + 1] ?? NaN)) / spanM || 0,
  );
  return Object.entries(WASHES).flatMap(([kind, slopes]) => {
    const values = kind === 'shadow' ? fall : fall.map((slope) => -slope);
    return slopes.flatMap((slope) =>
      polygonsAbove(values, slope).map((rings): MapFeature => ({
        layer: 'relief',
        fromZoom: 13,
        onlyIn: cell,
        properties: { kind },
        geometry: {
          type: 'Polygon',
          coordinates: rings.map((ring) => ring.map((point) => gridPosition(cell, point))),
        },
      })),
    );
  });
}
