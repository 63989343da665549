import { geoTiffOf, hgtOf } from '@testing/areaSources';
import { scratchFolder } from '@testing/scratch';
import { zipSync } from 'fflate';

import { readTerrain } from './terrain';

const file = scratchFolder();
const place = { west: 10, north: 50, step: 0.01 };
const slope = hgtOf((row, column) => (row === 600 && column === 600 ? -32768 : row + 2 * column));

test('a GeoTIFF’s values lie at its pixels’ centres, and are interpolated between them', async () => {
  const heightAt = await readTerrain(
    file(
      'a.tif',
      geoTiffOf(
        [
          [10, 20],
          [30, 40],
        ],
        place,
      ),
    ),
  );
  expect(heightAt({ lat: 49.995, lon: 10.005 })).toBeCloseTo(10);
  expect(heightAt({ lat: 49.985, lon: 10.015 })).toBeCloseTo(40);
  expect(heightAt({ lat: 49.99, lon: 10.01 })).toBeCloseTo(25);
  expect(heightAt({ lat: 50.001, lon: 10.005 })).toBeNull();
});

test('missing terrain is null and drags no neighbour down, while sea level is zero', async () => {
  const tiff = geoTiffOf([[50, -99, NaN, -9999, 0]], { ...place, GDAL_NODATA: '-99' });
  const heightAt = await readTerrain(file('b.tif', tiff));
  const heights = [10.009, 10.015, 10.025, 10.035, 10.045].map((lon) =>
    heightAt({ lat: 49.995, lon }),
  );
  expect(heights).toEqual([expect.closeTo(50), null, null, null, 0]);
});

test.each([
  ['s34w071.hgt', slope],
  [
    'tile.zip',
    zipSync({ 'a/S34W071.hgt': slope, '__MACOSX/._S34W071.hgt': new Uint8Array(9) }, { level: 1 }),
  ],
])('SRTM in %s is placed by the tile’s name', async (name, bytes) => {
  const heightAt = await readTerrain(file(name, bytes));
  expect(heightAt({ lat: -33, lon: -71 })).toBeCloseTo(0);
  expect(heightAt({ lat: -33.25, lon: -70.9 })).toBeCloseTo(300 + 240);
  expect(heightAt({ lat: -33.5, lon: -70.5 })).toBeNull();
});

test.each([
  ['N45E007.hgt', slope.subarray(0, 5000), 'cut short'],
  ['alps.hgt', slope, 'placed by its name'],
  ['empty.zip', zipSync({ 'readme.txt': new Uint8Array(1) }), 'no SRTM'],
  ['cut.zip', zipSync({ 'N45E007.hgt': slope }, { level: 1 }).subarray(0, 900), 'cut short'],
  ['cut.tif', geoTiffOf(Array(40).fill(Array(40).fill(7)), place).subarray(0, 3000), 'cut short'],
  ['grid.tif', geoTiffOf([[1]], { ...place, GTModelTypeGeoKey: 1 }), 'EPSG:4326'],
  ['page.tif', '<html>Not found</html>', 'not a GeoTIFF'],
])('%s is refused with its cause', async (name, bytes, cause) => {
  await expect(readTerrain(file(name, bytes))).rejects.toThrow(cause);
});
