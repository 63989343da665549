import fc from 'fast-check';
import { climbM, smoothProfile } from './profile';

const every = (stepM: number, heights: number[]) =>
  heights.map((eleM, i) => ({ distM: i * stepM, eleM }));

test.each([
  [[], 0],
  [[10], 0],
  [[30, 20, 10], 0],
  [[10, 11, 10, 11, 10], 0],
  [[10, 20, 19, 30], 20],
  [[10, 20, 15, 30, 10], 25],
  [[10, 9, 10, 11, 12], 3],
])('the climb of %j is %d', (heights, metres) => {
  expect(climbM(every(25, heights))).toBe(metres);
});

test('a closed walk climbs about the same in either direction', () => {
  fc.assert(
    fc.property(fc.array(fc.double({ min: 0, max: 20, noNaN: true })), (heights) => {
      const closed = [10, ...heights, 10];
      const difference = climbM(every(25, closed)) - climbM(every(25, closed.reverse()));
      expect(Math.abs(difference)).toBeLessThan(3);
    }),
    { seed: 1 },
  );
});

test('smoothing removes the noise of level ground', () => {
  const noisy = every(
    25,
    Array.from({ length: 53 }, (_, i) => 40 + (i % 2) * 3),
  );
  expect(climbM(noisy)).toBe(78);
  expect(climbM(smoothProfile(noisy))).toBeLessThan(2);
});

test('smoothing keeps a real hill, and both ends', () => {
  const profile = smoothProfile(every(500, [10, 60, 20]));
  expect(climbM(profile)).toBeGreaterThan(47);
  expect([profile[0], profile.at(-1)]).toEqual([
    { distM: 0, eleM: 10 },
    { distM: 1000, eleM: 20 },
  ]);
});

test('a very long route keeps a small profile', () => {
  expect(smoothProfile(every(100_000, [0, 5]))).toHaveLength(801);
});
