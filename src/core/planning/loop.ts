import { FULL_SHARE, UNITS_PER_DEGREE } from '../graph/format';
import { tailPoint } from '../graph/points';
import type { RouteShape } from '../model';
import { HALVES, lineOf, type Patch } from './patch';
import { shapeAlong } from './shape';

export interface Loop extends RouteShape {
  /** Shares of the length, from 0 to 1. A main road's pavement counts as main road. */
  greenShare: number;
  watersideShare: number;
  mainRoadShare: number;
  /** The share walked for the second time: one half for a walk there and back. */
  repeatedShare: number;
  stepsM: number;
}

/** How many metres of the arcs have the quality that a column gives a share of. */
function metresOf(patch: Patch, arcs: readonly number[], shares: Uint8Array): number {
  const { parts, partsUpto, lengthM, network } = patch;
  let total = 0;
  for (let i = 0; i < arcs.length; i++) {
    const link = arcs[i]! >> 1;
    for (let part = partsUpto[link]!, end = partsUpto[link + 1]!; part < end; part++) {
      const edge = parts[part]! >> 1;
      const share = shares[edge]!;
      if (share > 0)
        total += share * (link < HALVES ? lengthM[link]! : network.lengthCm[edge]! / 100);
    }
  }
  return total / FULL_SHARE;
}

/** The loop whose scenery is that of `arcs`. Its line is theirs too, unless another is given. */
export function loopAlong(
  patch: Patch,
  arcs: readonly number[],
  repeatedShare: number,
  line = lineOf(patch, arcs),
): Loop {
  const { green, waterside, mainRoad, steps } = patch.network;
  const shape = shapeAlong(line);
  const arcsM = arcs.reduce((sum, arc) => sum + patch.lengthM[arc >> 1]!, 0);
  const shareOf = (shares: Uint8Array) => Math.min(1, metresOf(patch, arcs, shares) / arcsM);
  return {
    ...shape,
    greenShare: shareOf(green),
    watersideShare: shareOf(waterside),
    mainRoadShare: shareOf(mainRoad),
    repeatedShare,
    stepsM: shareOf(steps) * shape.lengthM,
  };
}

/** Marks the links that an earlier loop ran along, known by its passing their first two points. */
export function linksUnder(patch: Patch, { geometry }: RouteShape): Uint8Array {
  const { network, parts, partsUpto } = patch;
  const units = (degrees: number) => Math.round(degrees * UNITS_PER_DEGREE);
  const lats = new Set(geometry.map(({ lat }) => units(lat)));
  const points = new Set(geometry.map(({ lat, lon }) => `${units(lat)},${units(lon)}`));
  const passes = (point: number) =>
    lats.has(network.lats[point]!) && points.has(`${network.lats[point]},${network.lons[point]}`);
  const links = new Uint8Array(patch.linkCount);
  for (let link = 0; link < patch.linkCount; link++) {
    const part = parts[partsUpto[link]!]!;
    const first = tailPoint(network, link < HALVES ? part ^ 1 : part);
    if (passes(first) && (link < HALVES || passes(part & 1 ? first - 1 : first + 1)))
      links[link] = 1;
  }
  return links;
}
