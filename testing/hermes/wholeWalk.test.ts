import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { hasHermes, runOnHermes, runOnNode } from '../../bench/hermes';

const HEATH = ['4091-2721', '4091-2722', '4092-2721', '4092-2722'];
const testWithHermes = hasHermes ? test : test.skip;

testWithHermes('planning, recording and following give on Hermes what they give on Node', () => {
  const read = (cell) => readFileSync(join(__dirname, `../../areas/camden/${cell}.walkarea`));
  const files = Object.fromEntries(HEATH.map((cell) => [cell, read(cell)]));
  const entry = join(__dirname, 'wholeWalk.ts');

  const onHermes = runOnHermes(entry, files);

  expect(onHermes).toEqual(runOnNode(entry, files));
  expect(onHermes.lengthsM).toHaveLength(3);
  for (const walk of [onHermes.there, onHermes.back]) {
    expect(Math.abs(walk.distanceM / onHermes.routeM - 1)).toBeLessThan(0.05);
    expect(walk).toMatchObject({ remainingM: 0, offRoute: [] });
    expect(walk.pauses.length).toBeGreaterThan(0);
    expect(walk.spoken).toContainEqual(expect.stringMatching(/^Kilometer 1, pace/));
  }
});
