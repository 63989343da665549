import type { MapFeature } from './feature';
import { gridPosition, type HeightGrid, MARGIN, polygonsAbove, SIDE, STEPS } from './heightGrid';

const INTERVALS_M = [5, 10, 20, 50];
/** The interval grows until the steepest cell has no more levels than this. */
const MOST_LEVELS = 30;
const INDEX_EVERY = 5;
/** A shorter loop is noise in the terrain data. */
const LEAST_LOOP_POINTS = 16;

/** d3 closes its rings along the edge of the data. Only what lies on real ground in the cell stays. */
function realRuns(ring: number[][], heights: Float32Array): number[][][] {
  const inCell = (value: number): boolean => value >= MARGIN && value < MARGIN + STEPS;
  const known = ([x, y]: number[]): boolean =>
    [-SIDE, -1, 1, SIDE].every(
      (step) => !Number.isNaN(heights[Math.floor(y!) * SIDE + Math.floor(x!) + step] ?? NaN),
    );
  const runs: number[][][] = [];
  for (let i = 1; i < ring.length; i++) {
    const [from, to] = [ring[i - 1]!, ring[i]!];
    const middle = [(from[0]! + to[0]!) / 2, (from[1]! + to[1]!) / 2];
    if (!middle.every(inCell) || !known(from) || !known(to)) continue;
    const run = runs.at(-1);
    if (run?.at(-1) === from) run.push(to);
    else runs.push([from, to]);
  }
  return runs;
}

export function contourLines(grids: readonly HeightGrid[]): MapFeature[] {
  const relief = grids.reduce((most, { low, high }) => Math.max(most, high - low), 0);
  const interval = INTERVALS_M.find((metres) => relief / metres <= MOST_LEVELS) ?? 100;

  const features: MapFeature[] = [];
  for (const { cell, heights, low, high } of grids) {
    const values = Array.from(heights);
    for (let level = Math.floor(low / interval) + 1; level * interval < high; level++) {
      // Sea level is left to the coastline.
      if (level === 0) continue;
      const coordinates = polygonsAbove(values, level * interval)
        .flat()
        .filter((ring) => ring.length >= LEAST_LOOP_POINTS)
        .flatMap((ring) => realRuns(ring, heights))
        .map((run) => run.map((point) => gridPosition(cell, point)));
      if (coordinates.length === 0) continue;
      features.push({
        layer: 'contour',
        fromZoom: 13,
        properties: level % INDEX_EVERY === 0 ? { index: true, ele: level * interval } : {},
        geometry: { type: 'MultiLineString', coordinates },
      });
    }
  }
  return features;
}
