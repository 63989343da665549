import fc from 'fast-check';
import { goalAmountText, goalProgress, goalTargetText, readGoalTarget } from './goals';

const totals = (rest) => ({ distance: 0, minutes: 0, walks: 0, ...rest });

test.each([
  ['distance', ' 12,5 ', 'km', 12_500],
  ['distance', '10', 'mi', 16_093.44],
  ['minutes', '150', 'mi', 150],
  ['walks', '3.0', 'km', 3],
])('a %s target of "%s" in %s is %d', (type, text, units, stored) => {
  expect(readGoalTarget(type, text, units).value).toBeCloseTo(stored, 6);
});

test.each([
  ['walks', '2,5', 'Enter a whole number of walks.'],
  ['walks', '0', 'Choose from 1 to 100 walks a week.'],
  ['minutes', '10081', 'Choose from 1 to 10080 minutes a week.'],
  ['distance', '-4', 'Choose from 0.1 to 1000 km a week.'],
  ['distance', '', 'Enter a number.'],
])('a %s target of "%s" is refused', (type, text, problem) => {
  expect(readGoalTarget(type, text, 'km')).toEqual({ problem });
});

test('a typed distance reads back as typed, and walking exactly that far meets it', () => {
  const typed = fc.integer({ min: 10, max: 100_000 }).map((n) => String(n / 100));
  const property = fc.property(typed, fc.constantFrom('km', 'mi'), (text, units) => {
    const goal = { type: 'distance', target: readGoalTarget('distance', text, units).value };
    expect(goalTargetText(goal, units)).toBe(text);
    expect(goalProgress(goal, totals({ distance: goal.target }), units).complete).toBe(true);
  });
  fc.assert(property, { seed: 1, numRuns: 1000 });
});

test('a goal that is nearly met does not read as met', () => {
  expect(
    goalProgress({ type: 'distance', target: 10_000 }, totals({ distance: 9999 }), 'km'),
  ).toMatchObject({ complete: false, done: '9.99', target: '10', left: '0.01' });
  expect(
    goalProgress({ type: 'minutes', target: 60 }, totals({ minutes: 59.9 }), 'km'),
  ).toMatchObject({ complete: false, done: '59', left: '1' });
});

test('progress reads as it does in History', () => {
  const goal = { type: 'distance', target: 5000 };
  expect(goalProgress(goal, totals({ distance: 1106 }), 'km')).toMatchObject({
    done: '1.11',
    left: '3.89',
  });
});

test('a goal that is passed shows the whole amount on a full ring', () => {
  expect(goalProgress({ type: 'walks', target: 3 }, totals({ walks: 5 }), 'km')).toEqual({
    fraction: 1,
    complete: true,
    done: '5',
    target: '3',
    left: '0',
  });
});

test('one of a thing is singular', () => {
  expect(goalAmountText('walks', '1', 'km')).toBe('1 walk');
  expect(goalAmountText('minutes', '2', 'km')).toBe('2 minutes');
  expect(goalAmountText('distance', '1', 'mi')).toBe('1 mi');
});
