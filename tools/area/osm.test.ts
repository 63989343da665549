import { pbfOf, townElements } from '@testing/areaSources';
import { scratchFolder } from '@testing/scratch';
import fc from 'fast-check';

import { Refusal } from '../../src/core/refusal';
import { readExtract } from './osm';

const file = scratchFolder();
const read = (bytes) => readExtract(file('extract.osm.pbf', bytes));
const square = (firstId, size) =>
  [
    [-1, -1],
    [1, -1],
    [1, 1],
    [-1, 1],
  ].map(([x, y], i) => ({ id: firstId + i, lon: x * size, lat: y * size }));

test('an unsorted file, with some elements twice, reads as the sorted one does', async () => {
  const town = townElements();
  const sorted = await read(pbfOf(town));
  expect(sorted.ways).toHaveLength(19);
  expect(await read(pbfOf([...town, ...town.slice(-5)].reverse()))).toEqual(sorted);
});

test('a way is split at a missing node, not joined across it', async () => {
  const way = { id: 1, tags: { highway: 'path' }, refs: [1, 2, 99, 3, 4, 98, 1] };
  const { ways } = await read(pbfOf([...square(1, 1), way]));
  expect(ways.map(({ nodeIds }) => nodeIds)).toEqual([
    [1, 2],
    [3, 4],
  ]);
});

test.each([
  [{ leisure: 'park' }, 1],
  [{ highway: 'pedestrian', area: 'yes' }, 1],
  [{ highway: 'footway' }, 0],
  [{ leisure: 'track', area: 'no' }, 0],
  [{ natural: 'tree_row' }, 0],
])('a closed way tagged %j makes %i polygons', async (tags, count) => {
  const { polygons } = await read(pbfOf([...square(1, 1), { id: 1, tags, refs: [1, 2, 3, 4, 1] }]));
  expect(polygons).toHaveLength(count);
});

test('a multipolygon is joined from its pieces, and one left open is dropped', async () => {
  const tags = { type: 'multipolygon', natural: 'water' };
  const { polygons } = await read(
    pbfOf([
      ...square(1, 2),
      ...square(11, 1),
      { id: 1, refs: [1, 2, 3] },
      { id: 2, refs: [1, 4, 3] },
      { id: 3, refs: [11, 12, 13, 14, 11] },
      {
        id: 7,
        tags,
        members: [
          [1, 'outer'],
          [3, 'inner'],
          [2, 'outer'],
        ],
      },
      {
        id: 8,
        tags,
        members: [
          [1, 'outer'],
          [404, 'outer'],
        ],
      },
    ]),
  );
  expect(polygons.map(({ id }) => id)).toEqual([7]);
  const [[outer, hole]] = polygons[0].parts;
  expect([outer.length, Math.abs(outer[0][0]), hole.length, Math.abs(hole[0][0])]).toEqual([
    5, 2, 5, 1,
  ]);
});

test('the box that the file declares is read in degrees', async () => {
  const bbox = [-7.5, 45.25, 7.75, 45.75];
  expect((await read(pbfOf(townElements(), { bbox }))).bounds).toEqual(bbox);
});

test('a history file is refused', async () => {
  const history = pbfOf(townElements(), { features: ['HistoricalInformation'] });
  await expect(read(history)).rejects.toThrow('edit history');
});

test('a file damaged anywhere is read or refused, and never crashes the process', async () => {
  const whole = pbfOf(townElements());
  const damage = fc.tuple(fc.nat(whole.length - 1), fc.integer({ min: 1, max: 255 }), fc.boolean());
  await fc.assert(
    fc.asyncProperty(damage, async ([at, flip, cut]) => {
      const bytes = Buffer.from(whole);
      bytes[at] ^= flip;
      const outcome = await read(cut ? whole.subarray(0, at) : bytes).catch((error) => error);
      expect(outcome instanceof Refusal || Array.isArray(outcome.ways)).toBe(true);
    }),
    { seed: 1, numRuns: 300 },
  );
});
