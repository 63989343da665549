import { filesOf } from '@core/area/catalog';
import type { Quote } from '@core/area/quote';
import type { Bbox } from '@core/model';
import { bundledArea, readBundled } from '@data/areaBundle';
import { areaFiles } from '@data/areaFiles';
import { forgetAreas } from '@data/areaPackages';
import { deleteAreaRow, insertArea, listAreas, markAreaFailed, type StoredArea } from '@data/areas';
import { withDatabase } from '@data/database';
import type { UseQueryResult } from '@tanstack/react-query';
import { nanoid } from 'nanoid/non-secure';
import { isDownloading, queueDownload, stopDownload, sweepFiles } from './areaDownloads';
import { attempt } from './notices';
import { changed, useStored } from './stored';

export type { StoredArea };

/** The bundled area, then the others. One that is being downloaded is "queued" here. */
export function readAreas(): Promise<StoredArea[]> {
  return withDatabase(async (db) => [
    bundledArea,
    ...(await listAreas(db)).map((area): StoredArea =>
      area.status === 'failed' && isDownloading(area.id) ? { ...area, status: 'queued' } : area,
    ),
  ]);
}

export function useAreas(): UseQueryResult<StoredArea[]> {
  return useStored('areas', ['areas'], readAreas);
}

/** Adds an area to the list and starts its download, without waiting for it. */
export async function addArea(bbox: Bbox, { name, sizeBytes }: Quote): Promise<void> {
  const area = { id: nanoid(), name, bbox, sizeBytes };
  await withDatabase((db) => insertArea(db, area));
  void queueDownload(area);
}

async function removeAreas(ids: string[]): Promise<void> {
  ids.forEach(stopDownload);
  try {
    for (const id of ids) await withDatabase((db) => deleteAreaRow(db, id));
  } finally {
    forgetAreas();
    changed('areas');
  }
  await sweepFiles();
}

/** Deletes an area, or cancels its download. Files that another area holds stay. */
export function removeArea(id: string): Promise<void> {
  return removeAreas([id]);
}

/** Call before the table is cleared, so that downloads are stopped too. */
export async function removeDownloadedAreas(): Promise<void> {
  await removeAreas((await withDatabase(listAreas)).map(({ id }) => id));
}

async function reconcileFiles(): Promise<void> {
  const names = new Set(await areaFiles.names());
  for (const { id, regions } of await withDatabase(listAreas)) {
    if (filesOf(regions).every(({ sha256 }) => names.has(sha256))) continue;
    await withDatabase((db) => markAreaFailed(db, id, 'Its files are no longer on this phone.'));
    forgetAreas();
  }
  await sweepFiles();
}

/** Clears what a killed download left, and fails any area whose files have gone. It never throws. */
export async function areasAtLaunch(): Promise<void> {
  // Read ahead for the first map and the first plan, which report a failure themselves.
  for (const { sha256 } of filesOf(bundledArea.regions)) void readBundled(sha256);
  await attempt(reconcileFiles);
}
