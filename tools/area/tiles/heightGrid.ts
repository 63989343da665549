import { contours } from 'd3-contour';

import { type Cell, positionOf } from '../../../src/core/area/grid';
import type { HeightAt } from '../../../src/core/area/heights';
import type { Position } from '../osm';

/** Samples across a cell: 16 m apart in London, close enough for lines to look like curves. */
export const STEPS = 192;
/** Samples past the cell's edge, so that smoothing gives the same heights on both sides of a seam. */
export const MARGIN = 6;
export const SIDE = STEPS + 2 * MARGIN;
const SMOOTHING_PASSES = 3;

/** `SIDE` rows of `SIDE` heights, NaN where there is no terrain. */
export interface HeightGrid {
  cell: Cell;
  heights: Float32Array;
  low: number;
  high: number;
}

/** The sample in column 0 and row 0 is at (0.5, 0.5), as d3-contour has it. */
export function gridPosition(cell: Cell, [x, y]: number[]): Position {
  const { lat, lon } = positionOf({
    x: cell.x + (x! - MARGIN) / STEPS,
    y: cell.y + (y! - MARGIN) / STEPS,
  });
  return [lon, lat];
}

/** Terrain data comes in squares, and smoothing hides their corners. */
export function sampleGrid(cell: Cell, heightAt: HeightAt): HeightGrid {
  let heights = Float32Array.from({ length: SIDE * SIDE }, (_, i) => {
    const [lon, lat] = gridPosition(cell, [(i % SIDE) + 0.5, Math.floor(i / SIDE) + 0.5]);
    return heightAt({ lat, lon }) ?? NaN;
  });
  for (let pass = 0; pass < 2 * SMOOTHING_PASSES; pass++) {
    const [before, step] = [heights, pass % 2 === 0 ? 1 : SIDE];
    heights = before.map((h, i) => ((before[i - step] ?? h) + h + (before[i + step] ?? h)) / 3);
  }
  const known = heights.filter((height) => !Number.isNaN(height));
  const low = known.reduce((a, b) => Math.min(a, b), Infinity);
  const high = known.reduce((a, b) => Math.max(a, b), -Infinity);
  return { cell, heights, low, high };
}

/** The polygons, in grid units, within which `values` are at least `level`. */
export function polygonsAbove(values: number[], level: number): number[][][][] {
  return contours().size([SIDE, SIDE]).contour(values, level).coordinates;
}
