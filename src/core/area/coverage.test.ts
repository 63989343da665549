import { regionOver } from '@testing/regions';
import { bboxAround } from '../geo/bounds';
import { choosePackages, hasData } from './coverage';

// All but the city lie within one cell, which spans longitudes 0 to 0.0439.
const west = regionOver('west', [0.001, 0.01, 0.01, 0.03]);
const east = regionOver('east', [0.01, 0.01, 0.04, 0.03]);
const city = regionOver('city', [-0.1, -0.1, 0.1, 0.1]);
const chosen = (regions, lon) =>
  choosePackages(regions, bboxAround({ lat: 0.02, lon }, 100)).map(
    ({ path }) => path.split('/')[0],
  );

test('there is data only inside a package’s coverage', () => {
  expect([0.005, 0.02].map((lon) => hasData([west], { lat: 0.02, lon }))).toEqual([true, false]);
});

test('of two regions that share a cell, a plan uses the one it starts in', () => {
  expect(chosen([west, east], 0.005)).toEqual(['west']);
  expect(chosen([west, east], 0.02)).toEqual(['east']);
});

test('a whole cell beats a part of it, and a later build an earlier one', () => {
  expect(chosen([city, west], 0.005)).toEqual(['city']);
  expect(chosen([west, regionOver('later', west.bbox)], 0.005)).toEqual(['later']);
});
