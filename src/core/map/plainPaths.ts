import type { LatLon } from '../model';
import { ARROW_SPACING_DP, GRID_DP } from './looks';
import { type Pixel, pixelOf, type Size, type View, worldPixel } from './view';

/** SVG path data for the plain map. */

const NO_SIZE = { width: 0, height: 0 };
const ARROW_ARM_DP = 4.5;
/** Bounds the work for a line that runs far beyond the screen. */
const MOST_ARROWS = 200;

const text = ({ x, y }: Pixel): string => `${x.toFixed(1)} ${y.toFixed(1)}`;

/** Measured from the first point, so that panning only has to shift the path. */
function fromFirst(points: readonly LatLon[], zoom: number): Pixel[] {
  return points.map((point) => pixelOf(point, { centre: points[0]!, zoom }, NO_SIZE));
}

export function linePath(points: readonly LatLon[], zoom: number): string {
  return `M${fromFirst(points, zoom).map(text).join('L')}`;
}

/** Chevrons pointing along the line, spaced from its end so they stay put as it is walked. */
export function arrowsPath(points: readonly LatLon[], zoom: number): string {
  const pixels = fromFirst(points, zoom);
  const arrows: string[] = [];
  let due = ARROW_SPACING_DP / 2;
  for (let i = pixels.length - 1; i > 0; i--) {
    const [from, to] = [pixels[i - 1]!, pixels[i]!];
    const length = Math.hypot(to.x - from.x, to.y - from.y);
    const [east, south] = [(to.x - from.x) / length, (to.y - from.y) / length];
    for (; due < length && arrows.length < MOST_ARROWS; due += ARROW_SPACING_DP) {
      const corner = (back: number, side: number): string =>
        text({ x: to.x - east * back - south * side, y: to.y - south * back + east * side });
      const tail = due + ARROW_ARM_DP;
      arrows.push(
        `M${corner(tail, ARROW_ARM_DP)}L${corner(due, 0)}L${corner(tail, -ARROW_ARM_DP)}`,
      );
    }
    due -= length;
  }
  return arrows.join('');
}

/** Squares fixed to the ground, which split in four at each whole zoom. */
export function gridPath({ centre, zoom }: View, { width, height }: Size): string {
  const step = GRID_DP * 2 ** (zoom % 1);
  const middle = worldPixel(centre, zoom);
  const lines = (world: number, extent: number): string[] => {
    const first = (((extent / 2 - world) % step) + step) % step;
    const count = Math.ceil((extent - first) / step);
    return Array.from({ length: count }, (_, i) => (first + i * step).toFixed(1));
  };
  return [
    ...lines(middle.x, width).map((x) => `M${x} 0V${height}`),
    ...lines(middle.y, height).map((y) => `M0 ${y}H${width}`),
  ].join('');
}
