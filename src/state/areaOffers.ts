import type { ListedFile, Region } from '@core/area/catalog';
import { type AreaPackage, openPackage } from '@core/area/package';
import { filesWithTile, fullestTile } from '@core/area/tiles';
import { readBundled } from '@data/areaBundle';
import { fetchPackage, fetchRegions } from '@data/areaHost';
import type { UseQueryResult } from '@tanstack/react-query';
import { attempt } from './notices';
import { useStored } from './stored';

/** What the download host offers, asked for each time the screen opens. */
export function useOfferedRegions(): UseQueryResult<Region[]> {
  return useStored([], ['offered'], () => fetchRegions());
}

/** Reads zoomed-out tiles of the host's regions. Each overview is fetched once, when first in view. */
export function overviewReader(
  regions: Region[],
): (z: number, x: number, y: number) => Promise<Uint8Array | null> {
  const overviews = new Map<ListedFile, Promise<AreaPackage | undefined>>();
  const open = (listed: ListedFile) => {
    const read = async () =>
      openPackage(await (readBundled(listed.sha256) ?? fetchPackage(listed)));
    if (!overviews.has(listed)) overviews.set(listed, attempt(read));
    return overviews.get(listed)!;
  };
  return async (z, x, y) => {
    const packages = await Promise.all(filesWithTile(regions, z, x, y).map(open));
    return fullestTile(
      packages.filter((one) => one !== undefined),
      z,
      x,
      y,
    );
  };
}
