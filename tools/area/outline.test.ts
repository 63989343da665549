import { ringOf, ringsHold } from '../../src/core/area/coverage';
import { outlineOf } from './outline';

const street = (lon, lat, length = 0.002) => ({
  tags: { highway: 'residential' },
  coords: [
    [lon, lat],
    [lon + length, lat],
  ],
});
const streetsIn = (west, south, columns, rows) =>
  Array.from({ length: columns * rows }, (_, i) =>
    street(west + (i % columns) * 0.004, south + Math.floor(i / columns) * 0.004),
  );
const boundary = (bbox) => ({ tags: { boundary: 'administrative' }, parts: [[ringOf(bbox)]] });
const holds = (extract, lon, lat) =>
  ringsHold(outlineOf({ polygons: [], ...extract }), { lat, lon });

const town = streetsIn(0, 0, 10, 10);
const trailing = street(0.036, 0.02, 0.05);

test('the boundary that an extract was cut along wins over a road that runs on past it', () => {
  const extract = { ways: [...town, trailing], polygons: [boundary([0, 0, 0.038, 0.036])] };
  expect([holds(extract, 0.037, 0.02), holds(extract, 0.039, 0.02)]).toEqual([true, false]);
});

test('a boundary around only part of the streets, or far around them, is not the outline', () => {
  const polygons = [boundary([0, 0, 0.03, 0.036]), boundary([-1, -1, 1, 1])];
  const extract = { ways: town, polygons };
  expect([holds(extract, 0.036, 0.02), holds(extract, 0.1, 0.02)]).toEqual([true, false]);
});

test('the box that the file declares cuts the outline', () => {
  const extract = { ways: [...town, trailing], bounds: [0, 0, 0.04, 0.04] };
  expect([holds(extract, 0.039, 0.02), holds(extract, 0.085, 0.02)]).toEqual([true, false]);
});

test('with neither, the outline follows the streets into a corner', () => {
  const extract = { ways: [...streetsIn(0, 0, 50, 5), ...streetsIn(0, 0, 5, 50)] };
  expect([holds(extract, 0.19, 0.01), holds(extract, 0.08, 0.08)]).toEqual([true, false]);
});
