import fc from 'fast-check';

import { readTarget } from './target';
import { convertedText, counterpartText, steppedText, targetName, targetText } from './targetField';

const time = (minutes) => ({ mode: 'time', minutes });
const distance = (metres) => ({ mode: 'distance', metres });

test.each([
  [time(30), 1, '35'],
  [time(32), 1, '35'],
  [time(32), -1, '30'],
  [time(60), 1, '75'],
  [time(60), -1, '55'],
  [time(10), -1, '10'],
  [time(240), 1, '240'],
  [distance(2300), 1, '2.5'],
  [distance(10_000), 1, '11'],
  [distance(10_000), -1, '9.5'],
])('%j steps by %i to %s', (target, direction, text) => {
  expect(steppedText(target, direction, 'km')).toBe(text);
});

test('a target is put in the other mode and in the chosen units', () => {
  expect(convertedText(time(30), 'distance', 'km')).toBe('2.5');
  expect(convertedText(time(30), 'distance', 'mi')).toBe('1.5');
  expect(convertedText(distance(30_000), 'time', 'km')).toBe('240');
  expect(counterpartText(time(30), 'km')).toBe('2.3 km');
  expect(counterpartText(distance(5000), 'km')).toBe('1 h 4 min');
  expect(targetName(distance(5000), 'mi')).toBe('3.11 mi');
  expect(targetName(time(90), 'km')).toBe('1 h 30 min');
});

test('whatever the form fills in by itself is accepted', () => {
  const targets = fc.oneof(
    fc.double({ min: 10, max: 240, noNaN: true }).map(time),
    fc.double({ min: 500, max: 30_000, noNaN: true }).map(distance),
  );
  const isAccepted = fc.property(targets, fc.constantFrom('km', 'mi'), (target, units) => {
    const filled = [
      [target.mode, targetText(target, units)],
      [target.mode, steppedText(target, 1, units)],
      [target.mode, steppedText(target, -1, units)],
      ['time', convertedText(target, 'time', units)],
      ['distance', convertedText(target, 'distance', units)],
    ];
    for (const [mode, text] of filled)
      expect(readTarget(mode, text, units).problem).toBeUndefined();
  });
  fc.assert(isAccepted, { seed: 1, numRuns: 500 });
});
