import { VectorTile } from '@mapbox/vector-tile';
import { TOWN } from '@testing/areaSources';
import { inflateSync } from 'fflate';
import { join } from 'node:path';
import { PbfReader } from 'pbf';

import { bboxAround } from '../../src/core/geo/bounds';
import { joinGraphs } from '../../src/core/graph/network';
import { findLoops } from '../../src/core/planning/findLoops';
import { finish } from '../../src/core/planning/work';
import { readAreaFolder } from './folder';

// Phones keep the packages they downloaded. Never rebuild this fixture: make the readers open it.
test('a first-version area still gives loops across its seam, heights and a map', async () => {
  const folder = await readAreaFolder(join(__dirname, '../../testing/fixtures/areas-v1'));
  const [west, east] = await folder.packagesTouching(bboxAround(TOWN, 800));
  const network = joinGraphs([west.graphBytes(), east.graphBytes()]);
  const loops = finish(
    findLoops(network, { start: TOWN, target: { mode: 'distance', metres: 2500 } }),
  );
  expect(Math.abs(loops[0].lengthM - 2500)).toBeLessThan(375);
  const sides = loops.flatMap(({ geometry }) => geometry.map(({ lon }) => lon > TOWN.lon));
  expect(new Set(sides).size).toBe(2);
  expect(west.heightAt({ lat: 45.5025, lon: 7.513 })).toBeCloseTo(2403, 0);
  const { layers } = new VectorTile(new PbfReader(inflateSync(west.tile(13, 4266, 2930))));
  expect(Object.keys(layers)).toEqual(expect.arrayContaining(['land', 'way']));
});
