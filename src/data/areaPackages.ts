import type { ListedFile, Region } from '@core/area/catalog';
import { choosePackages, hasData, pointsOf } from '@core/area/coverage';
import { CELL_ZOOM } from '@core/area/grid';
import { firstHeightOf, type HeightAt } from '@core/area/heights';
import { type AreaPackage, openPackage } from '@core/area/package';
import { filesWithTile, fullestTile } from '@core/area/tiles';
import { bboxAround, bboxHolds } from '@core/geo/bounds';
import type { TileSource } from '@core/map/scene';
import type { Bbox, LatLon } from '@core/model';
import { Refusal } from '@core/refusal';
import { lru } from 'tiny-lru';
import { bundledArea, readBundled } from './areaBundle';
import { areaFiles } from './areaFiles';
import { listAreas, type StoredArea } from './areas';
import { withDatabase } from './database';

/** The longest loop's radius spans 81 cells in London, where a package is under 1 MB. */
const OPEN_PACKAGES = 96;
const HEIGHTS_RADIUS_M = 1000;

const opened = lru<Promise<AreaPackage>>(OPEN_PACKAGES);
let ready: Promise<StoredArea[]> | undefined;

function readyAreas(): Promise<StoredArea[]> {
  if (ready) return ready;
  ready = withDatabase(listAreas).then((areas) => [
    bundledArea,
    ...areas.filter(({ status }) => status === 'ready'),
  ]);
  ready.catch(forgetAreas);
  return ready;
}

/** Call when an area has become ready, or has gone. */
export function forgetAreas(): void {
  ready = undefined;
  opened.clear();
}

async function storedRegions(): Promise<Region[]> {
  return (await readyAreas()).flatMap(({ regions }) => regions);
}

async function load(sha256: string): Promise<AreaPackage> {
  const bundled = readBundled(sha256);
  if (bundled) return openPackage(await bundled);
  try {
    return openPackage(await areaFiles.read(sha256));
  } catch (cause) {
    const advice = 'A downloaded area here is damaged. Delete it and download it again.';
    throw new Refusal(advice, { cause });
  }
}

function open({ sha256 }: ListedFile): Promise<AreaPackage> {
  let opening = opened.get(sha256);
  if (!opening) {
    opening = load(sha256);
    opened.set(sha256, opening);
    opening.catch(() => opened.delete(sha256));
  }
  return opening;
}

/** One stored package for each cell. Each keeps its identity until the stored areas change. */
export async function packagesTouching(bbox: Bbox): Promise<AreaPackage[]> {
  return Promise.all(choosePackages(await storedRegions(), bbox).map(open));
}

/** Inside a ready area's rectangle, and where that area really has data. */
export async function isInReadyArea(point: LatLon): Promise<boolean> {
  const areas = await readyAreas();
  return areas.some(({ bbox, regions }) => bboxHolds(bbox, point) && hasData(regions, point));
}

/** Still deflated. */
export async function readTile(
  source: TileSource,
  z: number,
  x: number,
  y: number,
): Promise<Uint8Array | null> {
  if (source !== (z < CELL_ZOOM ? 'overview' : 'detail')) return null;
  const files = filesWithTile(await storedRegions(), z, x, y);
  return fullestTile(await Promise.all(files.map(open)), z, x, y);
}

/** Rings around the ground that has stored data. They can abut and overlap. */
export async function storedCoverage(): Promise<LatLon[][]> {
  const listed = (await storedRegions()).flatMap(({ packages }) => packages);
  const rings = new Map(listed.map(({ sha256, coverage }) => [sha256, coverage]));
  return [...rings.values()].flat().map(pointsOf);
}

/** Stored terrain for at least a kilometer around a point. */
export async function heightsAround(point: LatLon): Promise<HeightAt> {
  const packages = await packagesTouching(bboxAround(point, HEIGHTS_RADIUS_M));
  return firstHeightOf(packages.map(({ heightAt }) => heightAt));
}
