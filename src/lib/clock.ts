/** The time on the clock that stamps fixes, in milliseconds since 1970. */
export function now(): number {
  return Date.now();
}
