import fc from 'fast-check';
import { inflateSync } from 'fflate';
import { writePackage } from '../../../tools/area/writePackage';
import { Refusal } from '../refusal';
import { positionOf } from './grid';
import { FIELD, openPackage } from './package';

const cell = { x: 4092, y: 2722 };
const inCell = (east, south) => positionOf({ x: cell.x + east, y: cell.y + south });
const hill = ({ lat, lon }) =>
  lon > inCell(0.75, 0).lon ? null : (lat - 51.55) * 4000 + lon * 300;
const whole = writePackage({
  cell,
  graph: Uint8Array.of(1, 2, 3),
  tiles: [
    { z: 13, ...cell, bytes: Uint8Array.of(7, 7, 7) },
    { z: 14, x: 8184, y: 5445, bytes: Uint8Array.of(9) },
  ],
  heightAt: hill,
});

test('a package gives back what was written', () => {
  const opened = openPackage(whole);
  expect(opened.cell).toEqual(cell);
  expect([...opened.graphBytes()]).toEqual([1, 2, 3]);
  expect([...inflateSync(opened.tile(14, 8184, 5445))]).toEqual([9]);
  expect(opened.tile(14, 8184, 5444)).toBeNull();
  for (const point of [inCell(0.001, 0.999), inCell(0.33, 0.47), inCell(0.7, 0.001)])
    expect(Math.abs(opened.heightAt(point) - hill(point))).toBeLessThan(0.06);
  expect(
    [inCell(0.9, 0.5), inCell(-0.001, 0.5), { lat: NaN, lon: 0 }].map(opened.heightAt),
  ).toEqual([null, null, null]);
});

test('the graph is aligned even when the file’s bytes are not', () => {
  const shifted = Uint8Array.from([0, ...whole]).subarray(1);
  expect(openPackage(shifted).graphBytes().byteOffset % 8).toBe(0);
});

test.each([
  ['not an area package', Buffer.from('<html>Sign in to this network</html>')],
  ['not an area package', new Uint8Array()],
  ['cut short', whole.subarray(0, 20)],
  ['cut short', whole.subarray(0, -1)],
  ['damaged', Buffer.concat([whole, Buffer.of(0)])],
  ['damaged', Buffer.from(whole).fill(0xff, FIELD.tileCount, FIELD.tileCount + 4)],
  ['newer version', Buffer.from(whole).fill(2, FIELD.version, FIELD.version + 1)],
])('refuses with "%s"', (cause, bytes) => {
  expect(() => openPackage(bytes)).toThrow(cause);
});

test('a damaged package is refused, or gives only what lies within it', () => {
  const edits = fc.array(fc.tuple(fc.nat(70), fc.nat(255)), { minLength: 1, maxLength: 4 });
  const outcomes = new Set();
  fc.assert(
    fc.property(edits, fc.option(fc.nat(whole.length), { freq: 2 }), (changes, length) => {
      const bytes = Uint8Array.from(whole).subarray(0, length ?? undefined);
      for (const [at, value] of changes) bytes[at] = value;
      let opened;
      try {
        opened = openPackage(bytes);
      } catch (error) {
        outcomes.add('refused');
        return error instanceof Refusal;
      }
      outcomes.add('opened');
      const height = opened.heightAt(
        positionOf({ x: opened.cell.x + 0.999, y: opened.cell.y + 0.999 }),
      );
      return (
        opened.graphBytes().buffer === bytes.buffer && (height === null || Number.isFinite(height))
      );
    }),
    { seed: 2, numRuns: 2000 },
  );
  expect(outcomes.size).toBe(2);
});
