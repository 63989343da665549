import { geoTiffOf, hgtOf, pbfOf, TOWN, townElements } from '@testing/areaSources';
import { scratchFolder } from '@testing/scratch';
import { inflateSync } from 'fflate';
import { mkdirSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { cellHolding } from '../../src/core/area/grid';
import { firstHeightOf } from '../../src/core/area/heights';
import { bboxAround } from '../../src/core/geo/bounds';
import { readAreaFolder } from '../area/folder';
import { run } from './areaBuild';

const file = scratchFolder();
const town = file('grid-ley-latest.osm.pbf', pbfOf(townElements()));
const flat = (metres, west) => geoTiffOf([[metres]], { west, north: 45.55, step: 0.1 });
const printed = jest.spyOn(console, 'error').mockImplementation(() => {});
const contentsOf = (folder) =>
  readdirSync(folder, { recursive: true })
    .sort()
    .map((name) => [
      name,
      statSync(join(folder, name)).isFile() && readFileSync(join(folder, name), 'base64'),
    ]);

async function build(name, options = {}, extract = town) {
  await run(extract, { out: file(name), ...options });
  const folder = await readAreaFolder(file(name));
  const packages = await folder.packagesTouching(bboxAround(TOWN, 500));
  return { ...folder, packages, heightAt: firstHeightOf(packages.map(({ heightAt }) => heightAt)) };
}

test('a town on a seam becomes a package for each cell, with paths, tiles and terrain', async () => {
  const terrain = [
    file(
      'N45E007.hgt',
      hgtOf((row) => 3000 - row),
    ),
  ];
  const { regions, packages, heightAt } = await build('whole', { terrain, credit: ['SRTM'] });
  expect(regions).toMatchObject([
    { id: 'grid-ley', name: 'Grid Ley', attribution: ['© OpenStreetMap contributors', 'SRTM'] },
  ]);
  expect(regions[0].packages.flatMap(({ places }) => places)).toEqual([
    { name: 'Gridley', ...TOWN },
  ]);
  expect(packages.map(({ cell }) => cell)).toEqual(
    [-0.003, 0.003].map((east) => cellHolding({ ...TOWN, lon: TOWN.lon + east })),
  );
  for (const { cell, graphBytes, tile } of packages) {
    expect(graphBytes().length).toBeGreaterThan(1000);
    expect(Buffer.from(inflateSync(tile(13, cell.x, cell.y))).includes('way')).toBe(true);
  }
  expect(heightAt({ lat: 45.5025, lon: 7.513 })).toBeCloseTo(2403, 0);
  expect(readFileSync(file('whole/grid-ley/LICENSE.txt'), 'utf8')).toMatch(/SRTM[^]*Open Database/);
  expect(printed).toHaveBeenCalledWith('Cutting map tiles');
});

test('heights come from the first file that has them, and are null where none has', async () => {
  const [west, east] = [file('west.tif', flat(-3, 7.41)), file('east.tif', flat(80, 7.415))];
  const { heightAt } = await build('patchy', { terrain: [west, east] });
  expect([7.509, 7.513, 7.519].map((lon) => heightAt({ ...TOWN, lon }))).toEqual([
    expect.closeTo(-3),
    expect.closeTo(80),
    null,
  ]);
  expect(printed).toHaveBeenCalledWith(expect.stringMatching(/% of the paths have no terrain/));
  expect((await build('bare')).heightAt(TOWN)).toBeNull();
});

test('building twice gives the same bytes, whatever the order of the file', async () => {
  await build('first', { name: 'Town' });
  await build('second', { name: 'Town' }, file('unsorted.pbf', pbfOf(townElements().reverse())));
  await build('first', { name: 'Town' });
  expect(contentsOf(file('second'))).toEqual(contentsOf(file('first')));
});

test('a rebuild replaces its own region whole and keeps the others', async () => {
  const moved = file('moved.pbf', pbfOf(townElements({ lat: -33.9, lon: -70.64 })));
  await build('host', { name: '東京 "East"' });
  await build('host', { name: 'Town' });
  const { regions, packages } = await build('host', { name: 'Town' }, moved);
  expect(regions.map(({ name }) => name)).toEqual(['東京 "East"', 'Town']);
  expect(packages).toHaveLength(2);
  expect(readdirSync(file('host/town'))).toHaveLength(regions[1].packages.length + 2);
});

describe('bad input gets one line and leaves the output whole', () => {
  const out = file('kept');
  beforeAll(async () => {
    await run(town, { out });
    mkdirSync(join(out, 'photos'));
    writeFileSync(join(out, 'photos/holiday.jpg'), 'mine');
  });

  test.each([
    ['it is cut short', file('cut.pbf', readFileSync(town).subarray(0, -40)), {}],
    ['it is not an .osm.pbf file', file('map.osm', '<?xml version="1.0"?><osm/>'), {}],
    ['it is not an .osm.pbf file', file('empty.pbf', ''), {}],
    ['no such file or directory', file('absent.pbf'), {}],
    ['it has no paths or streets', file('nodes.pbf', pbfOf(townElements().slice(0, 9))), {}],
    ['it is not a GeoTIFF', town, { terrain: [town] }],
    ['it covers none of', town, { terrain: [file('far.tif', flat(5, 100))] }],
    ['--name: Enter a name', town, { name: ' ' }],
    ['--credit', town, { credit: [''] }],
    ['holiday.jpg is in the way', town, { name: 'Photos' }],
    ['not a directory', town, { out: join(town, 'inside') }],
  ])('%s', async (cause, extract, options) => {
    const before = contentsOf(out);
    const { message } = await run(extract, { out, ...options }).catch((error) => error);
    expect(message).toContain(cause);
    expect(message).not.toContain('\n');
    expect(contentsOf(out)).toEqual(before);
  });
});

test('a package that differs from the index is refused when it is read', async () => {
  const { regions } = await build('tampered');
  const path = file(`tampered/${regions[0].packages[0].path}`);
  writeFileSync(path, readFileSync(path).fill(0, 500, 600));
  const folder = await readAreaFolder(file('tampered'));
  await expect(folder.packagesTouching(bboxAround(TOWN, 500))).rejects.toThrow('it is damaged');
});
