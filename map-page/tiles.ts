import { toByteArray } from 'base64-js';
import { inflateSync } from 'fflate';
import { addProtocol } from 'maplibre-gl';

import type { Carried } from '../src/core/map/messages';
import type { TileSource } from '../src/core/map/scene';
import { tell } from './bridge';

const waiting = new Map<number, (base64: string | null) => void>();
let requests = 0;

/** Tiles come from the app, still deflated as they are stored. */
export function serveTiles(): void {
  addProtocol('stored', async ({ url }) => {
    const [source, z, x, y] = url.replace('stored://', '').split('/');
    const request = requests++;
    const base64 = await new Promise<string | null>((answer) => {
      waiting.set(request, answer);
      const tile = { z: Number(z), x: Number(x), y: Number(y) };
      tell({ type: 'needTile', request, source: source as TileSource, ...tile });
    });
    return { data: base64 ? inflateSync(toByteArray(base64)).slice().buffer : new ArrayBuffer(0) };
  });
}

export function takeTile({ request, base64 }: Carried<'tile'>): void {
  waiting.get(request)?.(base64);
  waiting.delete(request);
}
