import { locate } from '../geo/line';
import { between, metresBetween } from '../geo/measure';
import type { LatLon } from '../model';
import type { LineStyle } from './messages';
import { LINE_LOOKS, type LineLook } from './scene';

/** A change to a line redraws only the blocks of this many segments that it touches. */
const BLOCK = 128;

/** A run of a line that is drawn all one way. */
export interface Piece {
  key: string;
  lineId: string;
  points: LatLon[];
  look: LineLook;
  arrows: boolean;
  dimmed: boolean;
  /** Higher is drawn later. */
  order: number;
}

/** One line as a map holds it. Each change returns the blocks that it spoiled. */
export class BlockedLine {
  readonly points: LatLon[] = [];
  private readonly distances: number[] = [];
  private skips = new Set<number>();
  private walkedM = 0;

  constructor(
    private readonly id: string,
    public style: LineStyle,
  ) {}

  restyle(style: LineStyle): number[] {
    this.style = style;
    this.skips = new Set(style.skips);
    this.measureFrom(0);
    return blocksOf(0, this.points.length);
  }

  splice(keep: number, add: readonly LatLon[]): number[] {
    const before = this.points.length;
    const kept = Math.min(keep, before);
    this.points.length = kept;
    for (const point of add) this.points.push(point);
    this.measureFrom(kept);
    return blocksOf(kept - 1, Math.max(before, this.points.length));
  }

  walkTo(walkedM: number): number[] {
    const ends = [this.walkedM, walkedM].map((metres) => locate(this.distances, metres).index);
    this.walkedM = walkedM;
    return blocksOf(Math.min(...ends) - 1, Math.max(...ends));
  }

  piecesOf(block: number): Piece[] {
    const { points, distances, walkedM, style } = this;
    const pieces: Piece[] = [];
    const extend = (look: LineLook, from: LatLon, to: LatLon): void => {
      const last = pieces[pieces.length - 1];
      if (last?.look === look) return void last.points.push(to);
      pieces.push({
        key: `${block}/${pieces.length}/${this.id}`,
        lineId: this.id,
        points: [from, to],
        look,
        arrows: style.arrows && look === style.look,
        dimmed: style.dimmed,
        order: LINE_LOOKS.indexOf(look) + (style.dimmed ? 0 : LINE_LOOKS.length),
      });
    };
    const end = Math.min((block + 1) * BLOCK, points.length - 1);
    for (let i = block * BLOCK; i < end; i++) {
      const [from, to] = [points[i]!, points[i + 1]!];
      const [fromM, toM] = [distances[i]!, distances[i + 1]!];
      if (this.skips.has(i)) extend('skipped', from, to);
      else if (fromM >= walkedM) extend(style.look, from, to);
      else if (toM <= walkedM) extend('walked', from, to);
      else {
        const reached = between(from, to, (walkedM - fromM) / (toM - fromM));
        extend('walked', from, reached);
        extend(style.look, reached, to);
      }
    }
    return pieces;
  }

  private measureFrom(first: number): void {
    const { points, distances } = this;
    distances.length = first;
    for (let i = first; i < points.length; i++) {
      const counts = i > 0 && !this.skips.has(i - 1);
      const stepM = counts ? metresBetween(points[i - 1]!, points[i]!) : 0;
      distances.push((distances[i - 1] ?? 0) + stepM);
    }
  }
}

function blocksOf(firstSegment: number, lastSegment: number): number[] {
  const first = Math.floor(Math.max(0, firstSegment) / BLOCK);
  return Array.from({ length: Math.floor(lastSegment / BLOCK) - first + 1 }, (_, i) => first + i);
}
