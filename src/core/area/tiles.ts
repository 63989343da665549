import { bboxesMeet, bboxOf } from '../geo/bounds';
import type { ListedFile, Region } from './catalog';
import { CELL_ZOOM, positionOf } from './grid';
import type { AreaPackage } from './package';

/** The files that can hold a map tile: packages from the grid's zoom in, overviews before it. */
export function filesWithTile(
  regions: readonly Region[],
  z: number,
  x: number,
  y: number,
): ListedFile[] {
  const cells = 2 ** (CELL_ZOOM - z);
  const corner = { x: x * cells, y: y * cells };
  if (z >= CELL_ZOOM)
    return regions.flatMap(({ packages }) =>
      packages.filter((cell) => cell.x === Math.floor(corner.x) && cell.y === Math.floor(corner.y)),
    );
  const tile = bboxOf([corner, { x: corner.x + cells, y: corner.y + cells }].map(positionOf));
  return regions.filter(({ bbox }) => bboxesMeet(bbox, tile)).map(({ overview }) => overview);
}

/** Where regions overlap, the largest of their tiles shows the most. */
export function fullestTile(
  packages: AreaPackage[],
  z: number,
  x: number,
  y: number,
): Uint8Array | null {
  const tiles = packages.map((one) => one.tile(z, x, y)).filter((tile) => tile !== null);
  return tiles.sort((a, b) => b.length - a.length)[0] ?? null;
}
