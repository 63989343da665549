export function expectWithin(value: number, truth: number, slack: number): void {
  expect(value).toBeGreaterThanOrEqual(truth - slack);
  expect(value).toBeLessThanOrEqual(truth + slack);
}
