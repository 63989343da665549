import { lengthBand, readTarget, searchRadiusM } from './target';

test('a comma is a decimal mark, and miles become metres', () => {
  expect(readTarget('distance', '2,5', 'km').value).toEqual({ mode: 'distance', metres: 2500 });
  expect(readTarget('distance', '1', 'mi').value).toEqual({ mode: 'distance', metres: 1609.344 });
});

test.each([
  ['time', 'km', ['10', '240'], ['9.9', '241', '-30'], 'Choose a time from 10 to 240 minutes.'],
  ['distance', 'km', ['0.5', '30'], ['0.49', '30.1'], 'Choose a distance from 0.5 to 30 km.'],
  ['distance', 'mi', ['0.4', '18.6'], ['0.3', '18.7'], 'Choose a distance from 0.4 to 18.6 mi.'],
] as const)(
  'the limits of a %s in %s are the ones its message names',
  (mode, units, good, bad, problem) => {
    for (const text of good) expect(readTarget(mode, text, units).problem).toBeUndefined();
    for (const text of bad) expect(readTarget(mode, text, units)).toEqual({ problem });
  },
);

test('what is not a number says so', () => {
  expect(readTarget('time', 'half an hour', 'km').problem).toMatch('digits');
});

test('half an hour is at most 2.5 km, sought within 936 m of the nearest path', () => {
  const target = { mode: 'time', minutes: 30 } as const;
  expect(lengthBand(target)).toEqual({ leastM: 1989, mostM: expect.closeTo(2492.1) });
  expect(searchRadiusM(target)).toBe(936 + 250);
});
