import {
  type Cell,
  CELL_ZOOM,
  keyOfCell,
  cellsTouching,
  positionOf,
} from '../../../src/core/area/grid';
import type { HeightAt } from '../../../src/core/area/heights';
import { bboxOf } from '../../../src/core/geo/bounds';
import { TILE_ZOOMS } from '../../../src/core/map/tileSchema';
import type { Extract } from '../osm';
import { contourLines } from './contours';
import { cutTiles, type Tile, type TileAddress } from './cut';
import { sampleGrid } from './heightGrid';
import { lineFeatures } from './lines';
import { pointFeatures } from './points';
import { reliefFeatures } from './relief';
import { seaFeatures } from './sea';
import { surfaceFeatures } from './surfaces';

/** A ferry or a border can run far beyond an extract. Only cells with a road or path get tiles. */
function cellsWithWays({ ways }: Extract): Cell[] {
  const cells = new Map<string, Cell>();
  for (const { tags, coords } of ways) {
    if (!tags.highway) continue;
    const points = coords.map(([lon, lat]) => ({ lat, lon }));
    for (let i = 1; i < points.length; i++) {
      const touched = cellsTouching(bboxOf(points.slice(i - 1, i + 1)));
      for (const cell of touched) cells.set(keyOfCell(cell), cell);
    }
  }
  return [...cells.values()].sort((a, b) => a.y - b.y || a.x - b.x);
}

/** Every tile of these zooms that holds a cell or lies in one. */
function tilesOver(cells: Cell[], { min, max }: { min: number; max: number }): TileAddress[] {
  const tiles = new Map<string, TileAddress>();
  for (let z = min; z <= max; z++) {
    const across = 2 ** (z - CELL_ZOOM);
    for (const cell of cells) {
      for (let y = Math.floor(cell.y * across); y < (cell.y + 1) * across; y++) {
        for (let x = Math.floor(cell.x * across); x < (cell.x + 1) * across; x++) {
          tiles.set(`${z}/${x}/${y}`, { z, x, y });
        }
      }
    }
  }
  return [...tiles.values()];
}

export function buildTiles(
  extract: Extract,
  heightAt: HeightAt,
): { detail: Tile[]; overview: Tile[] } {
  const cells = cellsWithWays(extract);
  const grids = cells.map((cell) => sampleGrid(cell, heightAt));
  const corners = cells.flatMap(({ x, y }) =>
    [
      { x, y },
      { x: x + 1, y: y + 1 },
    ].map(positionOf),
  );
  const features = [
    ...seaFeatures(extract, bboxOf(corners)),
    ...surfaceFeatures(extract.polygons),
    ...grids.flatMap(reliefFeatures),
    ...contourLines(grids),
    ...lineFeatures(extract.ways),
    ...pointFeatures(extract, heightAt),
  ];
  const inOverview = features.filter(({ fromZoom }) => fromZoom <= TILE_ZOOMS.overview.max);
  return {
    detail: cutTiles(features, tilesOver(cells, TILE_ZOOMS.detail)),
    overview: cutTiles(inOverview, tilesOver(cells, TILE_ZOOMS.overview)),
  };
}
