import fc from 'fast-check';

import { eastward, HILL, sceneWith } from '@testing/mapScene';

import { SceneChanges } from './changes';
import { MAX_APP_TEXT, MAX_PAGE_TEXT, readAppMessages, readPageMessage } from './messages';
import { Stage } from './stage';

const FUZZ = { seed: 20270106, numRuns: 1500 };
const SIZE = { width: 400, height: 700 };

const APP_MESSAGES = [
  ...new SceneChanges().toReach(
    sceneWith({
      lines: [{ id: 'a', look: 'ahead', points: eastward(4), walkedM: 15, skips: [2], badge: 'A' }],
      markers: [{ look: 'stop', at: HILL, label: '1' }],
      walker: { at: HILL, accuracyM: 5, headingDeg: 90 },
      selection: [0, 0, 1, 1],
    }),
  ),
  { type: 'camera', camera: { fit: [0, 0, 1, 1] }, glide: false },
];
const PAGE_MESSAGES = [
  { type: 'needTile', request: 1, source: 'detail', z: 13, x: 4092, y: 2722 },
  { type: 'press', at: HILL, lineId: null },
  { type: 'rested', centre: HILL, zoom: 15 },
  { type: 'selected', selection: [0, 0, 1, 1] },
];

/** The JSON of `valid` with one value, at any depth, swapped for another. */
function spoiled(valid: unknown): fc.Arbitrary<string> {
  let values = 0;
  JSON.stringify(valid, (_, value) => (values++, value));
  const extreme = fc.constantFrom(-1, 0.5, 2 ** 31, 1e308, -1e308);
  return fc.tuple(fc.nat(values - 1), fc.oneof(extreme, fc.jsonValue())).map(([victim, junk]) => {
    let seen = 0;
    return JSON.stringify(valid, (_, value) => (seen++ === victim ? junk : value));
  });
}

test('good messages are read unchanged', () => {
  expect(readAppMessages(JSON.stringify(APP_MESSAGES))).toEqual(APP_MESSAGES);
  expect(PAGE_MESSAGES.map((sent) => readPageMessage(JSON.stringify(sent)))).toEqual(PAGE_MESSAGES);
});

test('junk is not a message', () => {
  fc.assert(
    fc.property(fc.oneof(fc.fullUnicodeString(), fc.json(), fc.anything()), (junk) => {
      expect(readPageMessage(junk)).toBeNull();
      expect(readAppMessages(junk)).toEqual([]);
    }),
    FUZZ,
  );
});

test('whatever survives of a spoiled batch can be drawn', () => {
  fc.assert(
    fc.property(spoiled(APP_MESSAGES), (text) => {
      const stage = new Stage();
      const { fresh } = stage.apply(readAppMessages(text));
      const view = stage.wantedView(SIZE);
      const places = [...fresh.flatMap((piece) => piece.points), ...(view ? [view.centre] : [])];
      expect(fresh.length).toBeLessThan(6);
      expect(places.every(({ lat, lon }) => Number.isFinite(lat + lon))).toBe(true);
      expect(stage.drawing.badges().length).toBeLessThan(2);
    }),
    FUZZ,
  );
});

test('a spoiled request never names a tile that cannot exist', () => {
  fc.assert(
    fc.property(spoiled(PAGE_MESSAGES[0]), (text) => {
      const message = readPageMessage(text);
      if (message?.type !== 'needTile') return expect(message).toBeNull();
      const { z, x, y } = message;
      expect([z, x, y].every((n) => Number.isInteger(n) && n >= 0)).toBe(true);
      expect(Math.max(x, y)).toBeLessThan(2 ** Math.min(z, 24));
    }),
    FUZZ,
  );
});

test('one bad message does not cost the rest of its batch', () => {
  const noPoints = { type: 'camera', camera: { fit: [Infinity, Infinity, 0, 0] }, glide: true };
  const cursor = { type: 'cursor', at: HILL };
  expect(readAppMessages(JSON.stringify([noPoints, cursor]))).toEqual([cursor]);
});

test('a walker with an unknown heading or accuracy is still shown', () => {
  const walker = { at: HILL, headingDeg: -1, accuracyM: NaN };
  expect(readAppMessages(JSON.stringify([{ type: 'walker', walker }]))).toEqual([
    { type: 'walker', walker: { at: HILL } },
  ]);
});

test('text past the limits is dropped, and deep nesting does no harm', () => {
  expect(readPageMessage('{"type":"drawn"}'.padEnd(MAX_PAGE_TEXT))).toEqual({ type: 'drawn' });
  expect(readPageMessage('{"type":"drawn"}'.padEnd(MAX_PAGE_TEXT + 1))).toBeNull();
  expect(readAppMessages('[{"type":"tilesChanged"}]'.padEnd(MAX_APP_TEXT + 1))).toEqual([]);
  expect(readAppMessages('['.repeat(1e5) + ']'.repeat(1e5))).toEqual([]);
});

test.each(['</script><b>', '"\'\\', '🥾🌳', 'شارع النيل', '\u2028'])(
  '%j stays as it is',
  (label) => {
    const sent = [{ type: 'markers', markers: [{ at: HILL, look: 'place', label }] }];
    expect(readAppMessages(JSON.stringify(sent))).toEqual(sent);
  },
);
