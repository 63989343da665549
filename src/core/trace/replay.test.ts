import { expectWithin } from '@testing/expectWithin';
import { at } from '@testing/recorder';
import { delayed, standing, traceOf, walking } from '@testing/traces';

import { replay } from './replay';

const { fixes, truthM } = traceOf({ spells: [walking(500), standing(100), walking(500)] });
const resultOf = (trace: typeof fixes) => replay(trace, { autoPause: true }).result;
const orderly = resultOf(fixes);

test('reports the walk, with times in the trace’s own milliseconds', () => {
  expectWithin(orderly.distanceM, truthM, 15);
  expect(orderly.elapsedS).toBe(1100);
  expect(orderly.pauses).toHaveLength(1);
  const { fromT, toT } = orderly.pauses[0]!;
  expectWithin(fromT, at(500), 4000);
  expect(orderly.movingTimeS).toBe(Math.round(1100 - (toT - fromT) / 1000));
  expect(orderly.splits).toHaveLength(2);
  expect(orderly.spoken).toHaveLength(1);
  expect(orderly).not.toHaveProperty('progress');
});

test('takes rows that are repeated or out of order as the phone’s deliveries', () => {
  expect(resultOf(delayed(fixes, ({ t }) => t, 60_000))).toEqual(orderly);
});

test.each([
  ['a stale first row', [{ ...fixes[0]!, t: at(-86_400) }, ...fixes]],
  [
    'a stale row midway',
    [...fixes.slice(0, 99), { ...fixes[0]!, t: at(-900) }, ...fixes.slice(99)],
  ],
  ['a last row from next year', [...fixes, { ...fixes[0]!, t: at(4e7) }]],
  ['rows written newest first', [...fixes].reverse()],
])('is not misled by %s', (_, trace) => expect(resultOf(trace)).toEqual(orderly));

test('one fix is a walk of nothing', () => {
  expect(resultOf(fixes.slice(0, 1))).toMatchObject({ distanceM: 0, elapsedS: 0, splits: [] });
});
