import { distancesAlong, pointAlong } from '../geo/line';
import { metresBetween } from '../geo/measure';
import { shareNearest } from '../geo/segment';
import type { LatLon } from '../model';
import type { AppMessage } from './messages';
import { BlockedLine, type Piece } from './pieces';
import type { LineLook } from './scene';
import { type Pixel, type View, worldPixel } from './view';

const TAP_REACH_DP = 24;
const BADGE_SAMPLES = 80;

export interface Redraw {
  gone: string[];
  fresh: Piece[];
}

export interface Badge {
  at: LatLon;
  text: string;
  look: LineLook;
  dimmed: boolean;
}

interface Entry {
  line: BlockedLine;
  blocks: Map<number, Piece[]>;
}

/** The lines on a map, kept up to date from the app's messages. */
export class Drawing {
  private readonly entries = new Map<string, Entry>();

  /** Ignores the messages that are not about lines. */
  apply(messages: readonly AppMessage[]): Redraw {
    const spoiled = new Map<Entry, Set<number>>();
    const spoil = (entry: Entry, blocks: number[]): void => {
      spoiled.set(entry, new Set([...(spoiled.get(entry) ?? []), ...blocks]));
    };
    for (const message of messages) {
      if (!('id' in message)) continue;
      const { id } = message;
      if (message.type === 'lineStyle' && !this.entries.has(id)) {
        this.entries.set(id, { line: new BlockedLine(id, message.style), blocks: new Map() });
      }
      const entry = this.entries.get(id);
      if (!entry) continue;
      if (message.type === 'lineStyle') spoil(entry, entry.line.restyle(message.style));
      else if (message.type === 'lineWalked') spoil(entry, entry.line.walkTo(message.walkedM));
      else if (message.type === 'linePoints') {
        spoil(entry, entry.line.splice(message.keep, message.add));
      } else {
        spoil(entry, entry.line.splice(0, []));
        this.entries.delete(id);
      }
    }

    const redraw: Redraw = { gone: [], fresh: [] };
    for (const [entry, blocks] of spoiled) {
      for (const block of blocks) {
        const pieces = entry.line.piecesOf(block);
        redraw.gone.push(...(entry.blocks.get(block) ?? []).map((piece) => piece.key));
        redraw.fresh.push(...pieces);
        entry.blocks.set(block, pieces);
      }
    }
    return redraw;
  }

  /** Lowest first. A piece keeps its identity for as long as it does not change. */
  pieces(): Piece[] {
    return [...this.entries.values()]
      .flatMap((entry) => [...entry.blocks.values()].flat())
      .sort((a, b) => a.order - b.order);
  }

  badges(): Badge[] {
    const badged = [...this.entries.values()]
      .map((entry) => entry.line)
      .filter((line) => line.style.badge !== '' && line.points.length > 0);
    const samples = badged.map((line) => evenlyAlong(line.points));
    return badged.map(({ style: { badge: text, look, dimmed } }, i) => {
      const own = samples[i]!;
      const rivals = [own[0]!, ...samples.filter((other) => other !== own).flat()];
      const room = own.map((at) => Math.min(...rivals.map((rival) => metresBetween(at, rival))));
      return { at: own[room.indexOf(Math.max(...room))]!, text, look, dimmed };
    });
  }

  /** The line under a finger. Where several share a path, the one on top. */
  lineAt(at: LatLon, { zoom }: View): string | null {
    const finger = worldPixel(at, zoom);
    let best = { lineId: null as string | null, gap: TAP_REACH_DP };
    for (const { lineId, points } of this.pieces()) {
      const pixels = points.map((point) => worldPixel(point, zoom));
      for (let i = 1; i < pixels.length; i++) {
        const gap = Math.round(gapToSegment(finger, pixels[i - 1]!, pixels[i]!));
        if (gap <= best.gap) best = { lineId, gap };
      }
    }
    return best.lineId;
  }
}

function evenlyAlong(points: readonly LatLon[]): LatLon[] {
  const distances = distancesAlong(points);
  const stepM = distances[distances.length - 1]! / BADGE_SAMPLES;
  return Array.from({ length: BADGE_SAMPLES }, (_, i) => pointAlong(points, distances, i * stepM));
}

function gapToSegment(point: Pixel, from: Pixel, to: Pixel): number {
  const [dx, dy] = [to.x - from.x, to.y - from.y];
  const share = shareNearest(from.x - point.x, from.y - point.y, dx, dy);
  return Math.hypot(from.x + share * dx - point.x, from.y + share * dy - point.y);
}
