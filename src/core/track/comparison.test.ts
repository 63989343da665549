import { compareWalks } from './comparison';

const original = { distanceM: 3000, movingTimeS: 2100, gainM: 40 };

it.each([
  [{ distanceM: 3040, movingTimeS: 1970 }, '2:10 faster than the original'],
  [{ distanceM: 2950, movingTimeS: 2145 }, '0:45 slower than the original'],
  [{ movingTimeS: 2103 }, 'As fast as the original'],
  [{ distanceM: 1500, movingTimeS: 1000 }, '1.50 km shorter than the original'],
  [{ distanceM: 3600, movingTimeS: 2500 }, '0.60 km longer than the original'],
])('compares times only over the same distance: %j', (change, verdict) => {
  expect(compareWalks({ ...original, ...change }, original, 'km').verdict).toBe(verdict);
});

it('sets the figures side by side in the chosen units', () => {
  expect(
    compareWalks({ distanceM: 1609.344, movingTimeS: 1200, gainM: 0 }, original, 'mi'),
  ).toEqual({
    verdict: '0.86 mi shorter than the original',
    rows: [
      { label: 'Distance', now: '1.00 mi', before: '1.86 mi' },
      { label: 'Moving time', now: '20:00', before: '35:00' },
      { label: 'Pace', now: '20:00 /mi', before: '18:47 /mi' },
      { label: 'Climb', now: '0 ft', before: '131 ft' },
    ],
  });
});
