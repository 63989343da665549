import type { LatLon } from '../model';

/** Metres above sea level, or null where there is no terrain data. */
export type HeightAt = (point: LatLon) => number | null;

/**
 * Interpolates a grid of samples at a fractional column and row. Each sample reaches half a step
 * around itself: missing neighbours are left out, and a place whose nearest sample is missing has
 * no height.
 */
export function sampleHeights(
  valueAt: (index: number) => number | null,
  columns: number,
  rows: number,
  column: number,
  row: number,
): number | null {
  const nearColumn = Math.round(column);
  const nearRow = Math.round(row);
  if (!(nearColumn >= 0 && nearColumn < columns && nearRow >= 0 && nearRow < rows)) return null;
  if (valueAt(nearRow * columns + nearColumn) === null) return null;
  let sum = 0;
  let weights = 0;
  for (let r = Math.floor(row); r <= Math.ceil(row); r++) {
    for (let c = Math.floor(column); c <= Math.ceil(column); c++) {
      const value = c >= 0 && c < columns && r >= 0 && r < rows ? valueAt(r * columns + c) : null;
      if (value === null) continue;
      const weight = (1 - Math.abs(c - column)) * (1 - Math.abs(r - row));
      sum += value * weight;
      weights += weight;
    }
  }
  return sum / weights;
}

/** Where sources overlap, the earliest that has a value wins. */
export function firstHeightOf(sources: readonly HeightAt[]): HeightAt {
  return (point) => {
    for (const source of sources) {
      const height = source(point);
      if (height !== null) return height;
    }
    return null;
  };
}
