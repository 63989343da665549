import { readAreaFolder } from '../../../tools/area/folder';
import { BUNDLED_AREA } from '../area/bundled';
import { distancesAlong, pointAlong } from '../geo/line';
import { shifted } from '../geo/measure';
import { joinGraphs } from '../graph/network';
import { findLoops } from '../planning/findLoops';
import { finish } from '../planning/work';
import { movedTo, passingThrough, reverseRoute, stopsWith, withoutStop } from './editing';

const ASIDE = shifted(BUNDLED_AREA.centre, -900, 900);
let network, loop;

const along = (share) =>
  pointAlong(loop.geometry, distancesAlong(loop.geometry), share * loop.lengthM);
const add = (route, id, at) => passingThrough(network, route, stopsWith(route, id, at));
const listed = ({ stops }) => stops.map(({ id, order, label }) => `${order} ${id} ${label}`);

beforeAll(async () => {
  const packages = await (await readAreaFolder()).packagesTouching(BUNDLED_AREA.bbox);
  network = joinGraphs(packages.map((stored) => stored.graphBytes()));
  const request = { start: BUNDLED_AREA.centre, target: { mode: 'time', minutes: 30 } };
  const [shape] = finish(findLoops(network, request));
  loop = { ...shape, name: 'Loop', start: shape.geometry[0], stops: [], original: null };
});

test('stops are listed in walking order, and numbered unless they have a name', () => {
  const late = add(loop, 'late', along(0.8));
  const named = { ...late, stops: [{ ...late.stops[0], label: 'Café' }] };
  const route = add(add(named, 'middle', along(0.5)), 'early', along(0.2));
  expect(listed(route)).toEqual(['0 early Stop 1', '1 middle Stop 2', '2 late Café']);
  expect(listed(reverseRoute(route))).toEqual(['0 late Café', '1 middle Stop 2', '2 early Stop 3']);
});

test('removing the last stop gives the original back, the way round that it now runs', () => {
  const bent = add(loop, 'a', ASIDE);
  expect(bent.lengthM).toBeGreaterThan(loop.lengthM);
  expect(withoutStop(bent, 'a')).toEqual(loop);
  expect(withoutStop(reverseRoute(bent), 'a')).toEqual(reverseRoute(loop));
});

test('removing one of several stops takes rerouting, unless they never bent the line', () => {
  const route = add(add(loop, 'a', along(0.3)), 'b', along(0.6));
  expect(withoutStop(route, 'a')).toBeNull();
  expect(listed(withoutStop({ ...route, original: null }, 'a'))).toEqual(['0 b Stop 1']);
});

test('a double tap adds one stop', () => {
  expect(() => add(add(loop, 'a', ASIDE), 'b', ASIDE)).toThrow('There is already a stop there.');
});

test('an eleventh stop is refused', () => {
  let route = loop;
  for (let i = 1; i <= 10; i++) route = add(route, `s${i}`, along(i / 12));
  expect(() => add(route, 'more', ASIDE)).toThrow('at most 10 stops');
});

test('an item moves to a place in its list', () => {
  expect(movedTo([...'abc'], 0, 2)).toEqual([...'bca']);
  expect(movedTo([...'abc'], 2, 1)).toEqual([...'acb']);
});
