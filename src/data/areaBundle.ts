import { BUNDLED_AREA } from '@core/area/bundled';
import { filesOf, regionsOf, totalBytes } from '@core/area/catalog';
import { regionsWithin } from '@core/area/coverage';
import index from '../../areas/index.json';
import { areaFiles } from './areaFiles';
import type { StoredArea } from './areas';

// Metro needs each asset's path spelled out.
/* eslint-disable @typescript-eslint/no-require-imports */
const ASSETS: Record<string, number> = {
  'camden/overview.walkarea': require('../../areas/camden/overview.walkarea'),
  'camden/4091-2721.walkarea': require('../../areas/camden/4091-2721.walkarea'),
  'camden/4091-2722.walkarea': require('../../areas/camden/4091-2722.walkarea'),
  'camden/4092-2721.walkarea': require('../../areas/camden/4092-2721.walkarea'),
  'camden/4092-2722.walkarea': require('../../areas/camden/4092-2722.walkarea'),
};

const regions = regionsWithin(
  regionsOf(index).filter(({ id }) => id === 'camden'),
  BUNDLED_AREA.bbox,
);
const files = filesOf(regions);
const loaded = new Map<string, Promise<Uint8Array<ArrayBuffer>>>();

/** It has no row in the database, so nothing that clears the tables can remove it. */
export const bundledArea: StoredArea = {
  id: 'bundled',
  name: BUNDLED_AREA.name,
  bbox: BUNDLED_AREA.bbox,
  bundled: true,
  sizeBytes: totalBytes(files),
  status: 'ready',
  problem: null,
  downloadedAt: null,
  regions,
};

/**
 * The bundled file with this checksum, or null if the app came with none such. Each is read once
 * and kept: Android unpacks assets into a cache that it may empty while the app runs.
 */
export function readBundled(sha256: string): Promise<Uint8Array<ArrayBuffer>> | null {
  const path = files.find((listed) => listed.sha256 === sha256)?.path;
  if (path && !loaded.has(sha256)) {
    const reading = areaFiles.readAsset(ASSETS[path]!);
    loaded.set(sha256, reading);
    reading.catch(() => loaded.delete(sha256));
  }
  return loaded.get(sha256) ?? null;
}
