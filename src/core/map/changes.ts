import type { LatLon } from '../model';
import type { AppMessage, LineStyle } from './messages';
import type { MapLine, Scene } from './scene';

/** How far back from its end an array may be changed in place. */
const TAIL = 64;
const PARTS = [
  'theme',
  'padding',
  'coverage',
  'shapes',
  'markers',
  'walker',
  'selection',
  'takesTaps',
] as const;
type Part = (typeof PARTS)[number];

interface SentLine {
  style: string;
  walkedM: number;
  count: number;
  points: readonly LatLon[];
  /** A copy of the last points sent. */
  tail: readonly LatLon[];
}

const same = (a: LatLon | undefined, b: LatLon | undefined): boolean =>
  a?.lat === b?.lat && a?.lon === b?.lon;

/** To about a centimetre, and without the other fields of a track point. */
const bare = ({ lat, lon }: LatLon): LatLon => ({
  lat: Math.round(lat * 1e7) / 1e7,
  lon: Math.round(lon * 1e7) / 1e7,
});

function pointsStillRight(sent: SentLine, points: readonly LatLon[]): number {
  const from = sent.count - sent.tail.length;
  let kept = 0;
  // In the same array, only the end can have changed. If all of that has, trust none of it.
  if (points === sent.points) kept = same(sent.tail[0], points[from]) ? from : 0;
  else while (kept < from && same(sent.points[kept], points[kept])) kept++;
  if (kept < from) return kept;
  while (kept < sent.count && same(sent.tail[kept - from], points[kept])) kept++;
  return kept;
}

/** Remembers what a page has been told, and works out the least that brings it up to date. */
export class SceneChanges {
  private readonly parts = new Map<Part, { value: unknown; json: string }>();
  private readonly lines = new Map<string, SentLine>();

  toReach(scene: Scene): AppMessage[] {
    const messages = PARTS.filter((part) => this.note(part, scene[part])).map(
      (part) => ({ type: part, [part]: scene[part] }) as AppMessage,
    );
    const wanted = new Set(scene.lines.map((line) => line.id));
    for (const id of this.lines.keys()) {
      if (wanted.has(id)) continue;
      this.lines.delete(id);
      messages.push({ type: 'lineGone', id });
    }
    return messages.concat(scene.lines.flatMap((line) => this.toReachLine(line)));
  }

  /** Records that the page has this value, and tells whether that is news. */
  note<P extends Part>(part: P, value: Scene[P]): boolean {
    const before = this.parts.get(part);
    if (before && before.value === value) return false;
    const json = JSON.stringify(value);
    this.parts.set(part, { value, json });
    return json !== before?.json;
  }

  private toReachLine(line: MapLine): AppMessage[] {
    const { id, points, look, walkedM = 0 } = line;
    const { skips = [], arrows = false, dimmed = false, badge = '' } = line;
    const style: LineStyle = { look, skips: [...skips], arrows, dimmed, badge };
    const sent = this.lines.get(id);
    const next: SentLine = {
      style: JSON.stringify(style),
      walkedM,
      count: points.length,
      points,
      tail: points.slice(-TAIL),
    };
    this.lines.set(id, next);

    const messages: AppMessage[] = [];
    if (next.style !== sent?.style) messages.push({ type: 'lineStyle', id, style });
    const keep = sent ? pointsStillRight(sent, points) : 0;
    if (keep !== points.length || keep !== (sent?.count ?? 0)) {
      messages.push({ type: 'linePoints', id, keep, add: points.slice(keep).map(bare) });
    }
    if (walkedM !== (sent?.walkedM ?? 0)) {
      messages.push({ type: 'lineWalked', id, walkedM: Math.max(0, walkedM) });
    }
    return messages;
  }
}
