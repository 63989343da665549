import { regionOver } from '@testing/regions';
import { bboxAround } from '../geo/bounds';
import { centreOf, hasData, regionsWithin } from './coverage';
import { movedTo, quoteArea, resized, startingPoint, surfaceIn } from './quote';

const bounds = [-0.5, 51.3, 0.3, 51.7];
const centre = { lat: 51.5224, lon: -0.11 };
const places = [{ name: 'Clerkenwell', ...centre }];
const city = regionOver('city', bounds, { places });
const quote = (radiusM, offered = [city], stored = [], units = 'km') =>
  quoteArea(offered, bboxAround(centre, radiusM), stored, units);

test('the size is that of the files touched, less those already stored', () => {
  const stored = regionsWithin([city], bboxAround(centre, 100));
  expect(quote(100)).toMatchObject({ sizeBytes: 2e6, downloadBytes: 2e6, name: 'Clerkenwell' });
  expect(quote(2000, [city], stored)).toMatchObject({ sizeBytes: 10e6, downloadBytes: 8e6 });
});

test('25 km² is allowed and more is refused, in the walker’s units', () => {
  expect(quote(2500).problem).toBeUndefined();
  expect(quote(2510).problem).toContain('up to 25.0 km²');
  expect(quote(2510, [city], [], 'mi').problem).toContain('up to 9.7 mi²');
  expect(quoteArea([city], [-180, -85, 180, 85], [], 'km').problem).toContain('up to 25.0 km²');
});

test('300 MB is allowed and more is refused', () => {
  const costing = (sizeBytes) => quote(2000, [regionOver('dense', bounds, { sizeBytes })]).problem;
  expect(costing(30e6)).toBeUndefined();
  expect(costing(30e6 + 1)).toContain('up to 300 MB');
});

test('passing 2 GB in all is warned of, and still allowed', () => {
  const holding = (bytes) =>
    quote(100, [city], [regionOver('old', [9, 9, 9.001, 9.001], { sizeBytes: bytes / 2 })]);
  expect(holding(1998e6).warning).toBeUndefined();
  expect(holding(1999e6).warning).toContain('2.00 GB');
  expect(holding(1999e6).problem).toBeUndefined();
});

test('a rectangle with no data is refused, even in a listed cell, and one with little is told so', () => {
  const strip = [regionOver('strip', [-0.13, 51.52, -0.12, 51.53])];
  expect(quote(300, strip).problem).toContain('no map data');
  expect(quote(1500, strip)).toMatchObject({
    name: 'strip',
    warning: expect.stringContaining('Only the part'),
  });
  expect(quote(300, []).problem).toContain('no map data');
});

test('an area with no place in it is named after the nearest', () => {
  const bbox = bboxAround({ lat: 51.53, lon: -0.1 }, 200);
  expect(quoteArea([city], bbox, [], 'km').name).toBe('Near Clerkenwell');
});

test('the rectangle grows and shrinks by whole kilometers within the limit, and moves unchanged', () => {
  const after = (radiusM, step) =>
    surfaceIn('km', resized(bboxAround(centre, radiusM), step)).value;
  expect([
    after(1000, 1),
    after(1000, -1),
    after(1300, -1),
    after(2500, 1),
    after(9000, -1),
    after(200, -1),
  ]).toEqual(['9.0', '1.0', '4.0', '25.0', '25.0', '1.0']);
  const moved = movedTo(bboxAround(centre, 2500), { lat: -10, lon: 30 });
  expect(centreOf(moved)).toEqual({ lat: expect.closeTo(-10), lon: expect.closeTo(30) });
  expect(surfaceIn('km', moved).value).toBe('25.0');
});

test('the rectangle starts where the walker wanted, or else in the nearest region', () => {
  const paris = regionOver('paris', [2.2, 48.8, 2.5, 48.9]);
  expect(startingPoint([paris, city], centre)).toBe(centre);
  expect(hasData([paris], startingPoint([city, paris], { lat: 47, lon: 3 }))).toBe(true);
  expect(hasData([city], startingPoint([paris, city], null))).toBe(true);
});
