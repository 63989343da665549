import fc from 'fast-check';
import { bboxHolds } from '../geo/bounds';
import { BUNDLED_AREA } from './bundled';
import { cellHolding, bboxOfCell, keyOfCell, cellOfKey, cellOfTile, cellsTouching } from './grid';

test('every point lies in the bounds of its cell', () => {
  const degrees = (limit) =>
    fc.integer({ min: -limit * 1e5, max: limit * 1e5 }).map((n) => n / 1e5);
  fc.assert(
    fc.property(fc.record({ lat: degrees(85), lon: degrees(180) }), (point) =>
      bboxHolds(bboxOfCell(cellOfKey(keyOfCell(cellHolding(point)))), point),
    ),
    { seed: 4 },
  );
});

test('cells are the map tiles of zoom 13', () => {
  expect(cellsTouching(BUNDLED_AREA.bbox).map(keyOfCell)).toEqual([
    '4091-2721',
    '4092-2721',
    '4091-2722',
    '4092-2722',
  ]);
  expect(cellOfTile(15, 16371, 10888)).toEqual({ x: 4092, y: 2722 });
  expect(cellHolding({ lat: -90, lon: 180 })).toEqual({ x: 8191, y: 8191 });
});
