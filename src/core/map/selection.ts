import type { Bbox } from '../model';
import { type Pixel, pixelOf, placeAt, type Size, type View } from './view';

const REACH_DP = 28;
const LEAST_SIDE_DP = 24;

interface Frame {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export function frameOf([west, south, east, north]: Bbox, view: View, size: Size): Frame {
  const from = pixelOf({ lat: north, lon: west }, view, size);
  const to = pixelOf({ lat: south, lon: east }, view, size);
  return { left: from.x, top: from.y, right: to.x, bottom: to.y };
}

export function cornersOf({ left, top, right, bottom }: Frame): Pixel[] {
  return [top, bottom].flatMap((y) => [left, right].map((x) => ({ x, y })));
}

/**
 * What a finger put down at `from` does to the rectangle as it moves: a corner resizes it and the
 * inside moves it. Null if the finger should pan the map instead.
 */
export function grabSelection(
  selection: Bbox,
  from: Pixel,
  view: View,
  size: Size,
): ((to: Pixel) => Bbox) | null {
  const frame = frameOf(selection, view, size);
  const { left, top, right, bottom } = frame;
  const bboxOf = (a: Pixel, b: Pixel): Bbox => {
    const southWest = placeAt({ x: Math.min(a.x, b.x), y: Math.max(a.y, b.y) }, view, size);
    const northEast = placeAt({ x: Math.max(a.x, b.x), y: Math.min(a.y, b.y) }, view, size);
    return [southWest.lon, southWest.lat, northEast.lon, northEast.lat];
  };
  const moved = ({ x, y }: Pixel, to: Pixel): Pixel => ({
    x: x + to.x - from.x,
    y: y + to.y - from.y,
  });

  const corners = cornersOf(frame);
  const gaps = corners.map(({ x, y }) => Math.hypot(x - from.x, y - from.y));
  const nearest = gaps.indexOf(Math.min(...gaps));
  const inside = from.x > left && from.x < right && from.y > top && from.y < bottom;
  // The corners of a small rectangle leave its middle free to be moved by.
  const reach = inside ? Math.min(REACH_DP, Math.hypot(right - left, bottom - top) / 4) : REACH_DP;
  if (gaps[nearest]! <= reach) {
    const [held, fixed] = [corners[nearest]!, corners[3 - nearest]!];
    const apart = (value: number, anchor: number, after: boolean): number =>
      after ? Math.max(value, anchor + LEAST_SIDE_DP) : Math.min(value, anchor - LEAST_SIDE_DP);
    return (to) => {
      const { x, y } = moved(held, to);
      return bboxOf(fixed, {
        x: apart(x, fixed.x, nearest % 2 === 1),
        y: apart(y, fixed.y, nearest >= 2),
      });
    };
  }
  const fillsMap = left < 0 && top < 0 && right > size.width && bottom > size.height;
  if (!inside || fillsMap) return null;
  return (to) => bboxOf(moved(corners[0]!, to), moved(corners[3]!, to));
}
