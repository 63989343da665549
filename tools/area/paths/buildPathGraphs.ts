import type { Extract } from '../osm';
import type { HeightAt } from '../terrain';
import { walkedHeights } from './deckHeights';
import { joinIntoEdges } from './edges';
import { prune } from './pruning';
import { walkableSegments } from './segments';
import { surroundingsOf } from './surroundings';
import { groupBy } from '../groupBy';
import { writeCell } from './writeCell';

/** The path graph of each grid cell that has paths, by cell key. */
export function buildPathGraphs(extract: Extract, heightAt: HeightAt): Map<string, Uint8Array> {
  const walkable = walkableSegments(extract);
  const settingOf = surroundingsOf(extract);
  const settings = new Map(walkable.map((segment) => [segment, settingOf(segment)]));
  for (const [segment, { enclosed }] of settings) segment.enclosed ||= enclosed;

  const segments = prune(walkable);
  const survey = { settings, heights: walkedHeights(segments, heightAt) };
  const cells = groupBy(joinIntoEdges(segments), ({ cell }) => cell);
  return new Map([...cells].map(([key, edges]) => [key, writeCell(edges, survey)]));
}
