import { otherEnd, type Segment, without } from './segments';

/** Less path than this, connected to nothing else, is a scrap. */
const SCRAP_M = 400;
/** Less public path than this, reached only through enclosed grounds, is part of those grounds. */
const POCKET_M = 2000;

export const totalM = (segments: Segment[]): number =>
  segments.reduce((sum, { lengthM }) => sum + lengthM, 0);

/** The given segments, grouped by which of them connect. */
export function connectedGroups(segments: Segment[]): Segment[][] {
  const left = new Set(segments);
  const groups: Segment[][] = [];
  for (const seed of left) {
    left.delete(seed);
    const group = [seed];
    for (const { from, to } of group)
      for (const next of [...from.segments, ...to.segments])
        if (left.delete(next)) group.push(next);
    groups.push(group);
  }
  return groups;
}

/** The groups shorter than `limitM`, which never include the longest. */
function minorGroups(segments: Segment[], limitM: number): Segment[][] {
  return connectedGroups(segments)
    .map((group) => ({ group, lengthM: totalM(group) }))
    .sort((a, b) => b.lengthM - a.lengthM)
    .filter(({ lengthM }, rank) => rank > 0 && lengthM < limitM)
    .map(({ group }) => group);
}

function deadDriveways(segments: Segment[]): Set<Segment> {
  const dead = new Set<Segment>();
  const ends = segments.filter(({ rule }) => rule.driveway).flatMap(({ from, to }) => [from, to]);
  for (const end of ends) {
    const live = end.segments.filter((segment) => !dead.has(segment));
    if (live.length !== 1 || !live[0]!.rule.driveway) continue;
    dead.add(live[0]!);
    ends.push(otherEnd(live[0]!, end));
  }
  return dead;
}

/** Drops what no walk could use, and marks as enclosed whatever lies behind a ticket gate. */
export function prune(all: Segment[]): Segment[] {
  const leading = without(all, deadDriveways(all));
  const kept = without(leading, new Set(minorGroups(leading, SCRAP_M).flat()));
  const touchesEnclosed = ({ from, to }: Segment) =>
    [...from.segments, ...to.segments].some(({ enclosed }) => enclosed);
  const open = kept.filter(({ enclosed }) => !enclosed);
  const pockets = minorGroups(open, POCKET_M).filter((group) => group.some(touchesEnclosed));
  for (const segment of pockets.flat()) segment.enclosed = true;
  return kept;
}
