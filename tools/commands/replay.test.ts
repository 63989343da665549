import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import type { Replayed } from '../../src/core/trace/replay';
import { lineOf } from '../../testing/courses';
import { expectWithin } from '../../testing/expectWithin';
import { at } from '../../testing/recorder';
import { standing, traceOf, walking } from '../../testing/traces';
import { run } from './replay';

const folder = mkdtempSync(join(tmpdir(), 'replay-'));
afterAll(() => rmSync(folder, { recursive: true }));

function fileOf(name: string, text: string): string {
  writeFileSync(join(folder, name), text);
  return join(folder, name);
}

function printed(...args: Parameters<typeof run>): Replayed[] {
  const log = jest.spyOn(console, 'log').mockImplementation(() => {});
  try {
    run(...args);
    return log.mock.calls.map(([line]) => JSON.parse(line));
  } finally {
    log.mockRestore();
  }
}

// North for 200 m, 100 m aside and back, then on to the end at 600 m.
const way = (m: number) => (m < 200 || m > 400 ? 0 : m < 300 ? Math.PI / 2 : -Math.PI / 2);
const { fixes } = traceOf({ spells: [walking(640, 1.25), standing(60)], way });
const rows = fixes.map((f) => [f.t, f.lat, f.lon, f.altitudeM, f.accuracyM, f.speedMps].join());
const trace = fileOf('walk.csv', ['t,lat,lon,ele,accuracyM,speedMps', ...rows].join('\n'));
const routeOf = (name: string, ...metres: number[]): string => {
  const coordinates = lineOf(...metres).map(({ lat, lon }) => [lon, lat]);
  return fileOf(name, JSON.stringify({ type: 'LineString', coordinates }));
};

test('prints one line for each trace, and pauses only when asked to', () => {
  expect(printed([trace, trace], {}).map(({ movingTimeS }) => movingTimeS)).toEqual([700, 700]);
  expectWithin(printed([trace], { autoPause: true })[0]!.movingTimeS, 640, 4);
});

test('with a route, reports what remains at each fix and when the warning stood', () => {
  const { progress, offRoute } = printed([trace], { route: routeOf('up.json', 0, 0, 0, 600) })[0]!;
  expect(progress!.map(({ t }) => t)).toEqual(fixes.map(({ t }) => t));
  expectWithin(progress![100]!.remainingM, 475, 12);
  expect(progress![700]!.remainingM).toBe(0);
  expect(offRoute).toHaveLength(1);
  expectWithin(offRoute![0]!.fromT, at(220), 6000);
  expectWithin(offRoute![0]!.toT, at(294), 6000);
});

test('--reverse follows the route from its end', () => {
  expect(printed([trace], { route: routeOf('down.json', 0, 600, 0, 0), reverse: true })).toEqual(
    printed([trace], { route: routeOf('up.json', 0, 0, 0, 600) }),
  );
});

test('says so when hours of silence end the walk before the trace ends', () => {
  const warn = jest.spyOn(console, 'error').mockImplementation(() => {});
  const twoDays = fileOf('days.csv', 't,lat,lon\n0,51,1\n9000,51,1\n86400000,51,1\n86409000,51,1');
  expect(printed([twoDays], {})[0]!.elapsedS).toBe(9);
  expect(warn.mock.calls).toEqual([[expect.stringMatching(/ends at t = 9000.*left out: 2/)]]);
  warn.mockRestore();
});

test('names the file and the cause when it cannot go on', () => {
  expect(() => run([trace], { reverse: true })).toThrow('--reverse needs --route.');
  expect(() => run([join(folder, 'none.csv')], {})).toThrow(/none\.csv: .*no such file/);
  expect(() => run([fileOf('bad.csv', 't,lat,lon\n1,x,2')], {})).toThrow(/bad\.csv: Line 2/);
  expect(() => run([trace], { route: trace })).toThrow(/walk\.csv: This is not JSON/);
  expect(() => run([trace], { route: routeOf('dot.json', 0, 0, 0, 0) })).toThrow(/no length/);
});
