import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { BUNDLED_AREA } from '../../src/core/area/bundled';
import { hasData } from '../../src/core/area/coverage';
import { between, shifted } from '../../src/core/geo/measure';
import { readAreaFolder } from '../area/folder';
import { run } from './plan';

const PARLIAMENT_HILL = '51.5596,-0.1598';
const folder = mkdtempSync(join(tmpdir(), 'plan-'));
const stdout = jest.spyOn(console, 'log').mockImplementation(() => {});
const stderr = jest.spyOn(console, 'error').mockImplementation(() => {});
afterAll(() => rmSync(folder, { recursive: true }));

async function plan(options: Parameters<typeof run>[0]) {
  await run(options);
  return JSON.parse(stdout.mock.lastCall[0]);
}

function planCases(cases: unknown) {
  const file = join(folder, 'cases.json');
  writeFileSync(file, typeof cases === 'string' ? cases : JSON.stringify(cases));
  return plan({ cases: file });
}

test('one request prints its loops, longitude first', async () => {
  const { ms, loops } = await plan({ from: PARLIAMENT_HILL, km: '2,5' });
  expect(ms).toEqual(expect.any(Number));
  expect(loops).toHaveLength(3);
  expect(Object.keys(loops[0])).toEqual(['lengthM', 'estDurationS', 'gainM', 'geometry']);
  expect(loops[0].geometry[0]).toEqual([expect.closeTo(-0.1598, 3), expect.closeTo(51.5596, 3)]);
  expect(Math.abs(loops[0].lengthM - 2500)).toBeLessThan(75);
});

test('half an hour from anywhere in the bundled area gives loops of 1.8 to 2.5 km, with climb', async () => {
  const { regions } = await readAreaFolder();
  const [west, south, east, north] = BUNDLED_AREA.bbox;
  const across = (share: number) =>
    between({ lat: south, lon: west }, { lat: north, lon: east }, share);
  const starts = Array.from({ length: 225 }, (_, i) => ({
    lat: across(((i % 15) + 0.5) / 15).lat,
    lon: across((Math.floor(i / 15) + 0.5) / 15).lon,
  })).filter((start) => hasData(regions, start));
  expect(starts.length).toBeGreaterThan(150);
  for (const { loops } of await planCases(starts.map((start) => ({ ...start, minutes: 30 })))) {
    expect(loops.length).toBeGreaterThan(0);
    for (const { lengthM, gainM } of loops) {
      expect(lengthM).toBeGreaterThanOrEqual(1800);
      expect(lengthM).toBeLessThanOrEqual(2500);
      expect(gainM).not.toBeNull();
    }
  }
});

test('the shortest and the longest targets get loops on the Heath', async () => {
  const cases = [0, 300, 600].flatMap((metres) =>
    [500, 20_000, 30_000].map((targetM) => ({
      ...shifted(BUNDLED_AREA.centre, -metres, metres),
      targetM,
    })),
  );
  const results = await planCases(cases);
  results.forEach(({ loops }, i) =>
    expect(Math.abs(loops[0].lengthM / cases[i].targetM - 1)).toBeLessThan(0.15),
  );
  const [longest] = (await plan({ from: PARLIAMENT_HILL, minutes: '240' })).loops;
  expect(Math.abs(longest.estDurationS / 60 - 240)).toBeLessThan(10);
});

test('a start outside the area has no loops, and the reason goes to stderr', async () => {
  expect((await plan({ from: '48.85,2.35', minutes: '30' })).loops).toEqual([]);
  expect(stderr).toHaveBeenLastCalledWith('48.85,2.35: This start is outside the area.');
});

test.each([
  [{}, 'Give --from'],
  [{ from: PARLIAMENT_HILL }, 'either --minutes or --km'],
  [{ from: PARLIAMENT_HILL, minutes: '30', km: '2' }, 'either --minutes or --km'],
  [{ from: '91,0', km: '2' }, 'a latitude and a longitude'],
  [{ from: '51.5', km: '2' }, 'a latitude and a longitude'],
  [{ from: PARLIAMENT_HILL, km: '31' }, '--km: Choose a distance from 0.5 to 30 km.'],
  [{ cases: 'a.json', km: '2' }, 'cannot be combined'],
  [{ cases: join(folder, 'none.json') }, 'no such file'],
  [{ area: join(folder, 'none'), from: PARLIAMENT_HILL, km: '2' }, 'no such file'],
])('%j is refused', async (options, message) => {
  await expect(plan(options)).rejects.toThrow(message);
});

test.each([
  ['[{', 'Cannot read'],
  [{}, 'not a JSON array'],
  [
    [
      { lat: 51.56, lon: -0.16, minutes: 30 },
      { lat: '51', lon: 0, minutes: 30 },
    ],
    'case 2 is not',
  ],
  [[{ lat: 51.56, lon: -0.16, minutes: 5 }], 'case 1: Choose a time'],
])('the cases %j are refused', async (cases, message) => {
  await expect(planCases(cases)).rejects.toThrow(message);
});
