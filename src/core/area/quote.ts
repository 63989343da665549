import { bboxAround, bboxHolds } from '../geo/bounds';
import { metresBetween } from '../geo/measure';
import type { Bbox, LatLon, Units } from '../model';
import { METRES_PER_UNIT, type Quantity, sizeText, spell } from '../units';
import { BUNDLED_AREA } from './bundled';
import { filesOf, type Region, totalBytes } from './catalog';
import { centreOf, hasData, regionsWithin } from './coverage';

const MAX_AREA_M2 = 25e6;
const MAX_AREA_BYTES = 300e6;
const WARN_TOTAL_BYTES = 2e9;
/** Coverage is sampled on a grid of this many points a side. */
const SAMPLES = 12;

/** What downloading a rectangle would take. */
export interface Quote {
  name: string;
  /** The host's regions, cut down to what the rectangle touches. */
  regions: Region[];
  sizeBytes: number;
  /** Less than `sizeBytes` when other areas hold some of the files. */
  downloadBytes: number;
  /** Why it cannot be downloaded. */
  problem?: string;
  warning?: string;
}

function sidesM(bbox: Bbox): [across: number, up: number] {
  const [west, south, east, north] = bbox;
  const { lat, lon } = centreOf(bbox);
  const across = metresBetween({ lat, lon: 0 }, { lat, lon: 1 }) * (east - west);
  return [across, metresBetween({ lat: south, lon }, { lat: north, lon })];
}

function surfaceM2(bbox: Bbox): number {
  const [across, up] = sidesM(bbox);
  return across * up;
}

function inSquareUnits(units: Units, squareMetres: number): Quantity {
  return { value: (squareMetres / METRES_PER_UNIT[units] ** 2).toFixed(1), unit: `${units}²` };
}

/** "4.0 km²" */
export function surfaceIn(units: Units, bbox: Bbox): Quantity {
  return inSquareUnits(units, surfaceM2(bbox));
}

/** A square about the same centre, whose side is the next whole kilometer up or down, 1 to 5. */
export function resized(bbox: Bbox, step: 1 | -1): Bbox {
  const sideKm = Math.round(Math.sqrt(surfaceM2(bbox)) / 1000 + step * 0.55);
  const sideM = Math.min(Math.sqrt(MAX_AREA_M2), Math.max(1, sideKm) * 1000);
  return bboxAround(centreOf(bbox), sideM / 2);
}

export function movedTo(bbox: Bbox, { lat, lon }: LatLon): Bbox {
  const [across, up] = sidesM(bbox);
  const [west, , east] = bboxAround({ lat, lon }, across / 2);
  const [, south, , north] = bboxAround({ lat, lon }, up / 2);
  return [west, south, east, north];
}

function shareWithData(regions: Region[], [west, south, east, north]: Bbox): number {
  const points = Array.from({ length: SAMPLES ** 2 }, (_, i) => ({
    lon: west + ((east - west) * ((i % SAMPLES) + 0.5)) / SAMPLES,
    lat: south + ((north - south) * (Math.floor(i / SAMPLES) + 0.5)) / SAMPLES,
  }));
  return points.filter((point) => hasData(regions, point)).length / points.length;
}

function nearest<T>(items: T[], placeOf: (item: T) => LatLon, to: LatLon): T | undefined {
  return items.sort((a, b) => metresBetween(placeOf(a), to) - metresBetween(placeOf(b), to))[0];
}

function nameOf(regions: Region[], bbox: Bbox): string {
  const places = regions.flatMap(({ packages }) => packages.flatMap((one) => one.places));
  const place = nearest(places, (at) => at, centreOf(bbox));
  if (!place) return regions[0]?.name ?? '';
  return bboxHolds(bbox, place) ? place.name : `Near ${place.name}`;
}

/** The warning due when the stored files come to this much. */
export function storageWarning(storedBytes: number): string | undefined {
  if (storedBytes <= WARN_TOTAL_BYTES) return undefined;
  return `Your areas come to ${sizeText(storedBytes)}. Delete those you no longer walk in.`;
}

export function quoteArea(
  offered: readonly Region[],
  bbox: Bbox,
  stored: readonly Region[],
  units: Units,
): Quote {
  const regions = regionsWithin(offered, bbox);
  const files = filesOf(regions);
  const held = filesOf(stored);
  const checksums = new Set(held.map(({ sha256 }) => sha256));
  const sizeBytes = totalBytes(files);
  const downloadBytes = totalBytes(files.filter(({ sha256 }) => !checksums.has(sha256)));
  const quote = { name: nameOf(regions, bbox), regions, sizeBytes, downloadBytes };

  // Rounded as the screen rounds it, so that a rectangle shown at the limit is within it.
  if (Math.round(surfaceM2(bbox) / 1e5) * 1e5 > MAX_AREA_M2) {
    const limit = spell(inSquareUnits(units, MAX_AREA_M2));
    return { ...quote, problem: `An area can be up to ${limit}. Make the rectangle smaller.` };
  }
  if (sizeBytes > MAX_AREA_BYTES) {
    const limit = `${MAX_AREA_BYTES / 1e6} MB`;
    return { ...quote, problem: `An area can be up to ${limit}. Make the rectangle smaller.` };
  }
  const share = shareWithData(regions, bbox);
  if (share === 0) return { ...quote, problem: 'There is no map data here to download.' };
  const partial = share < 0.5 ? 'Only the part inside the dashed line has map data.' : undefined;
  return { ...quote, warning: storageWarning(totalBytes(held) + downloadBytes) ?? partial };
}

/** Where the rectangle starts: at `wanted` if the host has data there, else in the nearest region. */
export function startingPoint(offered: readonly Region[], wanted: LatLon | null): LatLon {
  if (wanted && hasData(offered, wanted)) return wanted;
  const from = wanted ?? BUNDLED_AREA.centre;
  const region = nearest([...offered], ({ bbox }) => centreOf(bbox), from);
  if (!region) return from;
  const middle = centreOf(region.bbox);
  const inland = region.packages.flatMap(({ bbox, places }) => [centreOf(bbox), ...places]);
  const candidates = [middle, ...inland].filter((point) => hasData([region], point));
  const unbundled = candidates.filter((point) => !bboxHolds(BUNDLED_AREA.bbox, point));
  return nearest(unbundled, (at) => at, middle) ?? candidates[0] ?? middle;
}
