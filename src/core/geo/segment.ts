/** How far along the segment from (x, y) to (x + dx, y + dy) the origin is nearest, from 0 to 1. */
export function shareNearest(x: number, y: number, dx: number, dy: number): number {
  const share = -(x * dx + y * dy) / (dx * dx + dy * dy || 1);
  return share < 0 ? 0 : share > 1 ? 1 : share;
}
