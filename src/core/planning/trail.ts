import { NONE } from '../graph/network';
import { CENTRE, type Patch } from './patch';
import { TURN_COSTS } from './turns';

/** What a walk pays for coming back to where it has been. */
export interface Dislikes {
  /** For each metre walked twice, and each metre next to one already walked. */
  repeat: number;
  beside: number;
  /** For each meeting with itself, which is how a walk crosses itself or curls up. */
  knot: number;
}

/** A walk from the centre of a patch, with its totals and what it does to the cost of walking on. */
export interface Trail {
  arcs: number[];
  /** The node that it ends at. */
  tip: number;
  lengthM: number;
  cost: number;
  reliefM: number;
  sweep: number;
  /** The length walked for a second time. */
  repeatedM: number;
  /** The length walked next to an earlier part. */
  besideM: number;
  /** By link: whether the trail has used it, and what walking it now costs on top of its own cost. */
  isWalked: Uint8Array;
  linkSurcharge: Float32Array;
  /** By node: how far along the trail it was last reached, or 0. */
  visitedAtM: Float32Array;
  dislikes: Dislikes;
}

/** A ring shorter than this only pads the length, and counts as several knots. */
const CURL_M = 300;
const CURL_KNOTS = 4;

/** Charges the links beside this one, and gives the length over which it doubles back beside itself. */
function chargeBesides(
  patch: Patch,
  link: number,
  linkSurcharge: Float32Array,
  rate: number,
): number {
  let selfM = 0;
  const { parts, partsUpto, linkOf, lengthM } = patch;
  const { besidesUpto, besideEdges, besideM } = patch.network;
  for (let part = partsUpto[link]!, lastPart = partsUpto[link + 1]!; part < lastPart; part++) {
    const edge = parts[part]! >> 1;
    for (let i = besidesUpto[edge]!, end = besidesUpto[edge + 1]!; i < end; i++) {
      const other = linkOf[besideEdges[i]!]!;
      if (other === link) selfM += besideM[i]! / 2;
      if (other === NONE || other === link) continue;
      const charged = linkSurcharge[other]!;
      const most = rate * lengthM[other]!;
      if (charged < most) linkSurcharge[other] = Math.min(most, charged + rate * besideM[i]!);
    }
  }
  return selfM;
}

export function emptyTrail({ linkCount, nodeCount }: Patch, dislikes: Dislikes): Trail {
  return {
    arcs: [],
    tip: CENTRE,
    lengthM: 0,
    cost: 0,
    reliefM: 0,
    sweep: 0,
    repeatedM: 0,
    besideM: 0,
    isWalked: new Uint8Array(linkCount),
    linkSurcharge: new Float32Array(linkCount),
    visitedAtM: new Float32Array(nodeCount),
    dislikes,
  };
}

/** A new trail that goes on from `trail` along `arcs`. */
export function extend(patch: Patch, trail: Trail, arcs: readonly number[]): Trail {
  const { tails, headings } = patch;
  const { repeat, beside, knot } = trail.dislikes;
  const isWalked = new Uint8Array(trail.isWalked);
  const linkSurcharge = new Float32Array(trail.linkSurcharge);
  const visitedAtM = new Float32Array(trail.visitedAtM);
  let { tip, lengthM, cost, reliefM, sweep, repeatedM, besideM } = trail;
  let last = trail.arcs[trail.arcs.length - 1] ?? NONE;
  for (let i = 0; i < arcs.length; i++) {
    const arc = arcs[i]!;
    const link = arc >> 1;
    const metres = patch.lengthM[link]!;
    tip = tails[arc ^ 1]!;
    lengthM += metres;
    cost += patch.cost[link]! + linkSurcharge[link]!;
    if (last !== NONE) cost += TURN_COSTS[(headings[arc]! - headings[last ^ 1]!) & 255]!;
    reliefM += patch.reliefM[link]!;
    sweep += patch.sweep[arc]!;
    const selfM = chargeBesides(patch, link, linkSurcharge, beside);
    if (isWalked[link]) repeatedM += metres;
    else {
      besideM += selfM + linkSurcharge[link]! / beside;
      cost += selfM * beside;
      const beforeM = visitedAtM[tip]!;
      if (beforeM > 0) cost += lengthM - beforeM < CURL_M ? CURL_KNOTS * knot : knot;
    }
    isWalked[link] = 1;
    linkSurcharge[link] = repeat * metres;
    visitedAtM[tip] = lengthM;
    last = arc;
  }
  const totals = { tip, lengthM, cost, reliefM, sweep, repeatedM, besideM };
  return {
    ...trail,
    ...totals,
    arcs: trail.arcs.concat(arcs),
    isWalked,
    linkSurcharge,
    visitedAtM,
  };
}
