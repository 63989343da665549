/** The number from `low` to `high` that is nearest to `value`. */
export function bounded(value: number, low: number, high: number): number {
  return value < low ? low : value > high ? high : value;
}
