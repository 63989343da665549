import { regionOver } from '@testing/regions';
import { filesWithTile, fullestTile } from './tiles';

const regions = [
  regionOver('near', [0.01, 0.01, 0.06, 0.02]),
  regionOver('far', [9, 9, 9.01, 9.01]),
];
const paths = (...tile) => filesWithTile(regions, ...tile).map(({ path }) => path);

test('a close tile is in its cell’s package, and a distant one in the overviews it meets', () => {
  expect(paths(15, 16391, 16383)).toEqual(['near/4097-4095.walkarea']);
  expect(paths(15, 16392, 16383)).toEqual([]);
  expect(paths(10, 512, 511)).toEqual(['near/overview.walkarea']);
});

test('of several tiles for one place, the fullest is drawn', () => {
  const packages = [null, [1], [1, 2, 3], [1, 2]].map((bytes) => ({ tile: () => bytes }));
  expect(fullestTile(packages, 13, 0, 0)).toEqual([1, 2, 3]);
  expect(fullestTile(packages.slice(0, 1), 13, 0, 0)).toBeNull();
});
