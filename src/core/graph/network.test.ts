import { at, graphsOf, loopsOn, shareWhere, streetGrid } from '@testing/paths';
import fc from 'fast-check';
import { routeThrough } from '../planning/stops';
import { Refusal } from '../refusal';
import { readGraph } from './format';
import { joinGraphs } from './network';

const sketch = { ways: streetGrid(330, 60), terrain: ({ x }) => x / 20 };
const cells = graphsOf(sketch);

test('four cells join into one island that holds every street once', () => {
  expect(cells).toHaveLength(4);
  const { islandM } = joinGraphs(cells);
  expect(
    [...islandM].filter((metres) => metres > 0).map((metres) => Math.round(metres / 10)),
  ).toEqual([(2 * 12 * 660) / 10]);
});

test('loops cross the seams, whatever the order of the cells', () => {
  const loops = loopsOn(joinGraphs(cells), at(30, 30), 2000);
  expect(loops.some((loop) => shareWhere(loop, ({ x, y }) => x < 0 && y < 0) > 0)).toBe(true);
  expect(loopsOn(joinGraphs([...cells].reverse()), at(30, 30), 2000)).toEqual(loops);
});

test('one cell serves without its neighbors', () => {
  const found = cells.map((cell) => joinGraphs([cell]).counts.edges);
  expect(found).toEqual(cells.map((cell) => readGraph(cell).counts.edges));
});

test('building twice gives the same bytes', () => {
  expect(graphsOf(sketch)).toEqual(cells);
});

test('reading copies nothing, unless the bytes are misaligned', () => {
  expect(readGraph(cells[0]).lats.buffer).toBe(cells[0].buffer);
  const shifted = new Uint8Array(cells[0].length + 1);
  shifted.set(cells[0], 1);
  expect(readGraph(shifted.subarray(1)).lats).toEqual(readGraph(cells[0]).lats);
});

test('another version is named as the cause', () => {
  const newer = cells[0].map((byte, i) => (i === 4 ? byte + 1 : byte));
  expect(() => readGraph(newer)).toThrow('another version');
});

test('noise and cut files are refused', () => {
  const cut = fc.nat(cells[0].length - 1).map((length) => cells[0].slice(0, length));
  fc.assert(
    fc.property(fc.oneof(cut, fc.uint8Array({ maxLength: 200 })), (bytes) => {
      expect(() => readGraph(bytes)).toThrow(Refusal);
    }),
    { seed: 1, numRuns: 500 },
  );
});

test('a damaged graph is refused, or gives only loops of the right length', () => {
  const outcomes = { refused: 0, planned: 0 };
  const damage = fc.array(fc.tuple(fc.nat(3), fc.nat(), fc.nat(255)), {
    minLength: 1,
    maxLength: 4,
  });
  fc.assert(
    fc.property(damage, (changes) => {
      const damaged = cells.map((cell) => cell.slice());
      for (const [cell, offset, byte] of changes)
        damaged[cell][offset % damaged[cell].length] = byte;
      try {
        const network = joinGraphs(damaged);
        const loops = loopsOn(network, at(10, 30), 1200);
        for (const { lengthM } of loops) expect(Math.abs(lengthM - 1200)).toBeLessThanOrEqual(180);
        if (loops[0]) routeThrough(network, loops[0], [at(-200, -200)]);
        outcomes.planned++;
      } catch (error) {
        if (!(error instanceof Refusal)) throw error;
        outcomes.refused++;
      }
    }),
    { seed: 2, numRuns: 500 },
  );
  expect(outcomes.refused).toBeGreaterThan(50);
  expect(outcomes.planned).toBeGreaterThan(50);
});
