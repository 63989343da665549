import pointInPolygon from 'point-in-polygon';
import { bboxesMeet } from '../geo/bounds';
import type { Bbox, LatLon } from '../model';
import type { ListedPackage, Region, Ring } from './catalog';
import { keyOfCell } from './grid';

export function ringsHold(rings: readonly Ring[], { lat, lon }: LatLon): boolean {
  return rings.some((ring) => pointInPolygon([lon, lat], ring));
}

/** Whether any listed package really has data at this point. */
export function hasData(regions: readonly Region[], point: LatLon): boolean {
  return listedIn(regions, [point.lon, point.lat, point.lon, point.lat]).some(({ coverage }) =>
    ringsHold(coverage, point),
  );
}

/** In square degrees, which serves to compare rings at one latitude. */
export function extentOf(rings: readonly Ring[]): number {
  let total = 0;
  for (const ring of rings) {
    let twice = 0;
    for (let i = 1; i < ring.length; i++)
      twice += (ring[i]![0] - ring[i - 1]![0]) * (ring[i]![1] + ring[i - 1]![1] - 2 * ring[0]![1]);
    total += Math.abs(twice) / 2;
  }
  return total;
}

export function centreOf([west, south, east, north]: Bbox): LatLon {
  return { lat: (south + north) / 2, lon: (west + east) / 2 };
}

export function ringOf([west, south, east, north]: Bbox): Ring {
  return [
    [west, south],
    [east, south],
    [east, north],
    [west, north],
    [west, south],
  ];
}

export function pointsOf(ring: Ring): LatLon[] {
  return ring.map(([lon, lat]) => ({ lat, lon }));
}

function listedIn(regions: readonly Region[], bbox: Bbox): ListedPackage[] {
  return regions.flatMap(({ packages }) => packages.filter((one) => bboxesMeet(one.bbox, bbox)));
}

/** The regions cut down to the packages that a rectangle touches. */
export function regionsWithin(regions: readonly Region[], bbox: Bbox): Region[] {
  return regions
    .map((region) => ({ ...region, packages: listedIn([region], bbox) }))
    .filter(({ packages }) => packages.length > 0);
}

/**
 * One package for each cell that `bbox` touches. Regions can overlap, and two copies of a street
 * would let a loop go out on one and back on the other. A region that holds the box's centre goes
 * first, then the package with more of the cell, then the region listed later.
 */
export function choosePackages(regions: readonly Region[], bbox: Bbox): ListedPackage[] {
  const best = new Map<string, { listed: ListedPackage; rank: number }>();
  for (const region of regionsWithin(regions, bbox)) {
    const home = ringsHold(region.coverage, centreOf(bbox)) ? 1 : 0;
    for (const listed of region.packages) {
      const rank = home + extentOf(listed.coverage);
      if (rank >= (best.get(keyOfCell(listed))?.rank ?? 0))
        best.set(keyOfCell(listed), { listed, rank });
    }
  }
  return [...best.values()].map(({ listed }) => listed).sort((a, b) => a.y - b.y || a.x - b.x);
}
