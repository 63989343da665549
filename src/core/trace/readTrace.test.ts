import fc from 'fast-check';

import { Refusal } from '../refusal';
import { readLine } from './readLine';
import { readTrace } from './readTrace';
import { replay } from './replay';

const HEADER = 't,lat,lon,ele,accuracyM,speedMps';
const PLAIN = `${HEADER}\n1000,51.5,-0.16,40.5,4,1.25\n2000,51.50001,-0.16,,,\n`;
const FIXES = [
  { t: 1000, lat: 51.5, lon: -0.16, altitudeM: 40.5, accuracyM: 4, speedMps: 1.25 },
  { t: 2000, lat: 51.50001, lon: -0.16, altitudeM: null, accuracyM: 10, speedMps: null },
];

describe('readTrace', () => {
  test.each([
    ['as written', PLAIN],
    ['with a byte order mark and Windows line ends', `\uFEFF${PLAIN.replace(/\n/g, '\r\n')}`],
    ['with semicolons and decimal commas', PLAIN.replace(/,/g, ';').replace(/\./g, ',')],
    ['with tabs', PLAIN.replace(/,/g, '\t')],
    ['in quotes', PLAIN.replace(/[^,\n]+/g, '"$&"')],
    ['with spaces', PLAIN.replace(/,/g, ' , ')],
    ['under a title, with empty rows and a comment', `My walk\n\n${PLAIN},,,,,\n# the end\n`],
    ['with capitals in the header', PLAIN.replace(HEADER, HEADER.toUpperCase())],
    ['with unknowns spelled out', PLAIN.replace(',,,', ',NaN,N/A,-1')],
    [
      'with other columns, in another order',
      'lon,note,lat,t,speedMps,ele,accuracyM\n-0.16,"a, b",51.5,1000,1.25,40.5,4\n-0.16,,51.50001,2000',
    ],
  ])('reads a trace %s', (_, text) => expect(readTrace(text)).toEqual(FIXES));

  const seconds = Array.from({ length: 9 }, (_, i) => `${1600000000 + i},51,0`).join('\n');
  test.each([
    ['', /no header naming t, lat and lon/],
    ['<gpx version="1.1">', /no header/],
    [`${HEADER}\n`, /no fixes/],
    [`${HEADER},lat\n1,2,3`, /names lat twice/],
    [`Title\n${HEADER}\n\n1,north,3`, /^Line 4: lat is “north”/],
    [`${HEADER}\n1,,3`, /^Line 2: lat has no value/],
    [`${HEADER}\n1,151,3`, /^Line 2: 151, 3 is not a latitude/],
    [`${HEADER}\n1.58E+12,51,0`, /^Line 2: t is “1.58E\+12”/],
    [`${HEADER}\n2020-01-01T10:00:00Z,51,0`, /^Line 2: t is/],
    [`${HEADER}\n1000,51,5,-0,16,40,5,4,1`, /^Line 2 has more values/],
    [`${HEADER}\n1,"51,0`, /^Line 2: Quoted field unterminated/],
    [`${HEADER}\n${seconds}`, /Is t in seconds/],
  ])('refuses %j', (text, message) => expect(() => readTrace(text)).toThrow(message));

  test('refuses any damaged trace in one line, or replays it to finite figures', () => {
    const rows = Array.from({ length: 40 }, (_, i) => `${i}000,51.5${100 + i}0,-0.16,40,5,1`);
    const whole = [HEADER, ...rows].join('\n');
    const scrap = fc.oneof(
      fc.constantFrom('', ',', '\n', '"', '-', '.', '0', '9', '99999999', 'e300', 'e-300', ';'),
      fc.fullUnicodeString({ maxLength: 3 }),
    );
    const edits = fc.array(fc.tuple(fc.nat(whole.length), fc.nat(3), scrap), { maxLength: 3 });
    let replayed = 0;
    const property = fc.property(edits, fc.boolean(), (changes, autoPause) => {
      const text = changes.reduce(
        (before, [place, cut, put]) => before.slice(0, place) + put + before.slice(place + cut),
        whole,
      );
      try {
        const { result, points } = replay(readTrace(text), { autoPause });
        expect(JSON.stringify(result)).not.toContain('null');
        expect(points.every(({ lat, lon, ele }) => Number.isFinite(lat + lon + ele!))).toBe(true);
        replayed++;
      } catch (error) {
        if (!(error instanceof Refusal)) throw error;
        expect(error.message).not.toContain('\n');
      }
    });
    fc.assert(property, { seed: 4, numRuns: 600 });
    expect(replayed).toBeGreaterThan(100);
  });
});

describe('readLine', () => {
  const line = {
    type: 'LineString',
    coordinates: [
      [-0.16, 51.5, 40],
      [-0.17, 51.6],
    ],
  };
  const feature = { type: 'Feature', geometry: line };
  const pin = { type: 'Feature', geometry: { type: 'Point', coordinates: [0, 0] } };

  test.each([line, feature, { type: 'FeatureCollection', features: [pin, feature] }])(
    'reads a $type',
    (json) =>
      expect(readLine(JSON.stringify(json))).toEqual([
        { lat: 51.5, lon: -0.16 },
        { lat: 51.6, lon: -0.17 },
      ]),
  );

  test.each([
    [pin, /has none/],
    [{ type: 'FeatureCollection', features: [feature, feature] }, /has 2/],
    [{ ...line, coordinates: [[0, 0]] }, /two or more positions/],
    [
      {
        ...line,
        coordinates: [
          [37, -122],
          [38, -122],
        ],
      },
      /\[longitude, latitude\]/,
    ],
  ])('refuses %j', (json, message) =>
    expect(() => readLine(JSON.stringify(json))).toThrow(message),
  );

  test('refuses whatever else it is given', () => {
    const property = fc.property(fc.oneof(fc.json(), fc.string()), (text) =>
      expect(() => readLine(text)).toThrow(Refusal),
    );
    fc.assert(property, { seed: 4 });
  });
});
