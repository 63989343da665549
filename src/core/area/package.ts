import type { LatLon } from '../model';
import { Refusal } from '../refusal';
import { type Cell, CELLS_ACROSS, gridPoint } from './grid';
import { sampleHeights } from './heights';

/** The layout is set out in docs/areas.md. */
export const FORMAT_VERSION = 1;
export const MAGIC = 'WALKAREA';
export const HEADER_BYTES = 32;
export const TILE_ENTRY_BYTES = 16;
export const NO_HEIGHT = 0xffff;
export const MAX_FILE_BYTES = 64_000_000;
const MAX_TILES = 100_000;

/** Byte offsets of the header's fields. */
export const FIELD = {
  version: 8,
  x: 10,
  y: 12,
  terrainSide: 14,
  graphBytes: 16,
  tileCount: 20,
  lowestM: 24,
} as const;

/** One grid cell's paths, terrain and map. A region's overview is a package of tiles alone. */
export interface AreaPackage {
  cell: Cell;
  /** Starts on a multiple of eight bytes, so typed arrays can view it in place. */
  graphBytes(): Uint8Array;
  /** A vector tile, still deflated. */
  tile(z: number, x: number, y: number): Uint8Array | null;
  /** Null outside the cell, and where there is no terrain data. */
  heightAt(point: LatLon): number | null;
}

export function newerFormat(): Refusal {
  return new Refusal('This area needs a newer version of the app.');
}

function damaged(): Refusal {
  return new Refusal('This area’s file is damaged or cut short.');
}

/** Checks that every part lies within `source`, and copies and decodes none of them. */
export function openPackage(source: Uint8Array): AreaPackage {
  if (String.fromCharCode(...source.subarray(0, MAGIC.length)) !== MAGIC)
    throw new Refusal('This file is not an area package.');
  if (source.length < HEADER_BYTES) throw damaged();
  const bytes = source.byteOffset % 8 === 0 ? source : new Uint8Array(source);
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const u16 = (at: number) => view.getUint16(at, true);
  const u32 = (at: number) => view.getUint32(at, true);
  if (u16(FIELD.version) > FORMAT_VERSION) throw newerFormat();

  const cell = { x: u16(FIELD.x), y: u16(FIELD.y) };
  const side = u16(FIELD.terrainSide);
  const tileCount = u32(FIELD.tileCount);
  const lowestM = view.getInt32(FIELD.lowestM, true);
  const graphAt = HEADER_BYTES + tileCount * TILE_ENTRY_BYTES;
  const terrainAt = graphAt + u32(FIELD.graphBytes);
  let end = terrainAt + 2 * side * side;
  const offGrid = Math.max(cell.x, cell.y) >= CELLS_ACROSS;
  if (u16(FIELD.version) === 0 || offGrid || tileCount > MAX_TILES || end > bytes.length)
    throw damaged();

  const tiles = new Map<string, [from: number, to: number]>();
  for (let at = HEADER_BYTES; at < graphAt; at += TILE_ENTRY_BYTES)
    tiles.set(`${u32(at)}/${u32(at + 4)}/${u32(at + 8)}`, [end, (end += u32(at + 12))]);
  if (end !== bytes.length) throw damaged();

  const sampleAt = (index: number) => {
    const decimetres = u16(terrainAt + 2 * index);
    return decimetres === NO_HEIGHT ? null : lowestM + decimetres / 10;
  };
  return {
    cell,
    graphBytes: () => bytes.subarray(graphAt, terrainAt),
    tile(z, x, y) {
      const span = tiles.get(`${z}/${x}/${y}`);
      return span ? bytes.subarray(...span) : null;
    },
    heightAt(point) {
      const { x, y } = gridPoint(point);
      if (Math.floor(x) !== cell.x || Math.floor(y) !== cell.y) return null;
      const steps = side - 1;
      return sampleHeights(sampleAt, side, side, (x - cell.x) * steps, (y - cell.y) * steps);
    },
  };
}
