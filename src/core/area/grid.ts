import type { Bbox, LatLon } from '../model';

/** Packages are cut on the web-mercator tile grid at this zoom: 3 km a side in London. */
export const CELL_ZOOM = 13;
export const CELLS_ACROSS = 2 ** CELL_ZOOM;

/** `x` grows eastward and `y` southward. */
export interface Cell {
  x: number;
  y: number;
}

const RADIANS = Math.PI / 180;

/** A position in cells: the whole parts name the cell, and the fractions the place within it. */
export function gridPoint({ lat, lon }: LatLon): Cell {
  return {
    x: ((lon + 180) / 360) * CELLS_ACROSS,
    y: ((1 - Math.asinh(Math.tan(lat * RADIANS)) / Math.PI) / 2) * CELLS_ACROSS,
  };
}

/** The inverse of `gridPoint`. */
export function positionOf({ x, y }: Cell): LatLon {
  return {
    lat: Math.atan(Math.sinh(Math.PI * (1 - (2 * y) / CELLS_ACROSS))) / RADIANS,
    lon: (x / CELLS_ACROSS) * 360 - 180,
  };
}

function onGrid(value: number): number {
  return Math.min(CELLS_ACROSS - 1, Math.max(0, Math.floor(value)));
}

export function cellHolding(point: LatLon): Cell {
  const { x, y } = gridPoint(point);
  return { x: onGrid(x), y: onGrid(y) };
}

export function bboxOfCell({ x, y }: Cell): Bbox {
  const northWest = positionOf({ x, y });
  const southEast = positionOf({ x: x + 1, y: y + 1 });
  return [northWest.lon, southEast.lat, southEast.lon, northWest.lat];
}

/** Row by row from the north-west. */
export function cellsTouching([west, south, east, north]: Bbox): Cell[] {
  const first = cellHolding({ lat: north, lon: west });
  const last = cellHolding({ lat: south, lon: east });
  const cells: Cell[] = [];
  for (let y = first.y; y <= last.y; y++)
    for (let x = first.x; x <= last.x; x++) cells.push({ x, y });
  return cells;
}

/** The cell that holds a map tile of the grid's zoom or deeper. */
export function cellOfTile(z: number, x: number, y: number): Cell {
  return { x: x >> (z - CELL_ZOOM), y: y >> (z - CELL_ZOOM) };
}

export function keyOfCell({ x, y }: Cell): string {
  return `${x}-${y}`;
}

export function cellOfKey(key: string): Cell {
  const [x, y] = key.split('-');
  return { x: Number(x), y: Number(y) };
}
