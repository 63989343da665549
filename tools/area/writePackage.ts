import { deflateSync } from 'fflate';

import { type Cell, positionOf } from '../../src/core/area/grid';
import type { HeightAt } from '../../src/core/area/heights';
import {
  FIELD,
  FORMAT_VERSION,
  HEADER_BYTES,
  MAGIC,
  NO_HEIGHT,
  TILE_ENTRY_BYTES,
} from '../../src/core/area/package';

interface Contents {
  cell: Cell;
  graph: Uint8Array;
  /** Vector tiles, not yet deflated. */
  tiles: { z: number; x: number; y: number; bytes: Uint8Array }[];
  heightAt: HeightAt;
}

/** 24 m apart in London. The outer samples lie on the cell's edges, so neighbours agree there. */
const TERRAIN_SIDE = 129;

function sampleTerrain(cell: Cell, heightAt: HeightAt) {
  const steps = TERRAIN_SIDE - 1;
  const heights = Array.from({ length: TERRAIN_SIDE ** 2 }, (_, i) =>
    heightAt(
      positionOf({
        x: cell.x + (i % TERRAIN_SIDE) / steps,
        y: cell.y + Math.floor(i / TERRAIN_SIDE) / steps,
      }),
    ),
  );
  const known = heights.filter((height) => height !== null);
  if (known.length === 0) return { side: 0, lowestM: 0, bytes: Buffer.alloc(0) };
  const lowestM = Math.floor(Math.min(...known));
  const bytes = Buffer.alloc(2 * heights.length);
  heights.forEach((height, i) => {
    const decimetres = height === null ? NO_HEIGHT : Math.round((height - lowestM) * 10);
    bytes.writeUInt16LE(Math.min(NO_HEIGHT, decimetres), 2 * i);
  });
  return { side: TERRAIN_SIDE, lowestM, bytes };
}

export function writePackage({ cell, graph, tiles, heightAt }: Contents): Uint8Array {
  const terrain = sampleTerrain(cell, heightAt);
  const header = Buffer.alloc(HEADER_BYTES + tiles.length * TILE_ENTRY_BYTES);
  header.write(MAGIC);
  header.writeUInt16LE(FORMAT_VERSION, FIELD.version);
  header.writeUInt16LE(cell.x, FIELD.x);
  header.writeUInt16LE(cell.y, FIELD.y);
  header.writeUInt16LE(terrain.side, FIELD.terrainSide);
  header.writeUInt32LE(graph.length, FIELD.graphBytes);
  header.writeUInt32LE(tiles.length, FIELD.tileCount);
  header.writeInt32LE(terrain.lowestM, FIELD.lowestM);
  let at = HEADER_BYTES;
  // fflate, unlike zlib, gives the same bytes on every machine and version of Node.
  const deflated = tiles.map(({ z, x, y, bytes }) => {
    const packed = deflateSync(bytes, { level: 9 });
    for (const value of [z, x, y, packed.length]) at = header.writeUInt32LE(value, at);
    return packed;
  });
  return Buffer.concat([header, graph, terrain.bytes, ...deflated]);
}
