/** A track cut wherever ground was neither counted nor drawn, as in a manual pause. */
export function stretchesOf<Point extends { stretch?: number }>(
  points: readonly Point[],
): Point[][] {
  const stretches: Point[][] = [];
  let from = 0;
  for (let i = 1; i <= points.length; i++) {
    if (i < points.length && points[i]!.stretch === points[from]!.stretch) continue;
    stretches.push(points.slice(from, i));
    from = i;
  }
  return stretches;
}
