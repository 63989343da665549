import { contours } from 'd3-contour';

import { type Cell, positionOf } from '../../../src/core/area/grid';
import type { HeightAt } from '../../../src/core/area/heights';
import type { Position } from '../osm';
import type { MapFeature } from './feature';

/** Samples across a cell: 16 m apart in London, close enough for lines to look like curves. */
const STEPS = 192;
/** Samples past the cell's edge, so that smoothing gives the same heights on both sides of a seam. */
const MARGIN = 6;
const SIDE = STEPS + 2 * MARGIN;
const SMOOTHING_PASSES = 3;
const INTERVALS_M = [5, 10, 20, 50];
/** The interval grows until the steepest cell has no more levels than this. */
const MOST_LEVELS = 40;
const INDEX_EVERY = 5;
/** A shorter loop is noise in the terrain data. */
const LEAST_LOOP_POINTS = 16;

/** NaN where there is no terrain. Terrain cells are square, and smoothing hides their corners. */
function sampleCell(cell: Cell, heightAt: HeightAt): Float32Array {
  let heights = Float32Array.from({ length: SIDE * SIDE }, (_, i) => {
    const x = cell.x + ((i % SIDE) + 0.5 - MARGIN) / STEPS;
    const y = cell.y + (Math.floor(i / SIDE) + 0.5 - MARGIN) / STEPS;
    return heightAt(positionOf({ x, y })) ?? NaN;
  });
  for (let pass = 0; pass < 2 * SMOOTHING_PASSES; pass++) {
    const [before, step] = [heights, pass % 2 === 0 ? 1 : SIDE];
    heights = before.map((h, i) => ((before[i - step] ?? h) + h + (before[i + step] ?? h)) / 3);
  }
  return heights;
}

function rangeOf(heights: Float32Array): [low: number, high: number] {
  const known = heights.filter((height) => !Number.isNaN(height));
  return [
    known.reduce((a, b) => Math.min(a, b), Infinity),
    known.reduce((a, b) => Math.max(a, b), -Infinity),
  ];
}

/** d3 closes its rings along the edge of the data. Only what lies on real ground in the cell stays. */
function realRuns(ring: number[][], heights: Float32Array): number[][][] {
  const inCell = (value: number): boolean => value >= MARGIN && value < MARGIN + STEPS;
  const known = ([x, y]: number[]): boolean =>
    [Math.floor, Math.ceil].every(
      (round) => !Number.isNaN(heights[round(y! - 0.5) * SIDE + round(x! - 0.5)] ?? NaN),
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

export function contourFeatures(cells: readonly Cell[], heightAt: HeightAt): MapFeature[] {
  const grids = cells.map((cell) => {
    const heights = sampleCell(cell, heightAt);
    return { cell, heights, range: rangeOf(heights) };
  });
  const relief = Math.max(0, ...grids.map(({ range: [low, high] }) => high - low));
  const interval = INTERVALS_M.find((metres) => relief / metres <= MOST_LEVELS) ?? 100;
  const tracer = contours().size([SIDE, SIDE]);

  const features: MapFeature[] = [];
  for (const { cell, heights, range } of grids) {
    const place = ([x, y]: number[]): Position => {
      const { lat, lon } = positionOf({
        x: cell.x + (x! - MARGIN) / STEPS,
        y: cell.y + (y! - MARGIN) / STEPS,
      });
      return [lon, lat];
    };
    const values = Array.from(heights);
    // Sea level is left to the coastline.
    const first = Math.floor(range[0] / interval) + 1;
    for (let level = first; level * interval < range[1]; level++) {
      const rings = tracer.contour(values, level * interval).coordinates.flat();
      const lines = rings
        .filter((ring) => ring.length >= LEAST_LOOP_POINTS)
        .flatMap((ring) => realRuns(ring, heights));
      if (level === 0 || lines.length === 0) continue;
      features.push({
        layer: 'contour',
        fromZoom: 13,
        properties: level % INDEX_EVERY === 0 ? { index: true, ele: level * interval } : {},
        geometry: { type: 'MultiLineString', coordinates: lines.map((line) => line.map(place)) },
      });
    }
  }
  return features;
}
