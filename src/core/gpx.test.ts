import fc from 'fast-check';
import { XMLParser, XMLValidator } from 'fast-xml-parser';

import { courseOf, lineOf, trackOf } from '../../testing/courses';
import { gpxOfCourse, gpxOfWalk } from './gpx';

const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  parseTagValue: false,
  isArray: (tag) => ['trkseg', 'trkpt', 'wpt'].includes(tag),
});

function read({ text }: { text: string }) {
  expect(XMLValidator.validate(text)).toBe(true);
  return parser.parse(text).gpx;
}

const named = (name: string) => gpxOfCourse(courseOf(lineOf(0, 0, 100, 0), { name }));

describe('a walk as GPX', () => {
  const gait = { speedMps: 1, rests: [{ atM: 50, seconds: 60 }] };
  const track = trackOf([lineOf(0, 0, 99, 0), lineOf(500, 0, 599, 0)], gait, (m) =>
    m < 60 ? 12.34 : null,
  );
  const gpx = read(gpxOfWalk('Sunday', track));

  it('is GPX 1.1, with its elements in the schema’s order', () => {
    expect(gpx).toMatchObject({ version: '1.1', xmlns: 'http://www.topografix.com/GPX/1/1' });
    expect(Object.keys(gpx.trk)).toEqual(['name', 'type', 'trkseg']);
    expect(Object.entries(gpx.trk.trkseg[0].trkpt[0])).toEqual([
      ['ele', '12.3'],
      ['time', '2026-05-10T09:00:00.000Z'],
      ['lat', '51.5596000'],
      ['lon', '-0.1598000'],
    ]);
  });

  it('has a segment between each pause, manual or automatic, and the next', () => {
    expect(gpx.trk.trkseg.map((segment: { trkpt: [] }) => segment.trkpt.length)).toEqual([
      26, 26, 26, 26,
    ]);
  });

  it('leaves out a height that is not known', () => {
    expect(gpx.trk.trkseg[3].trkpt[0]).not.toHaveProperty('ele');
  });

  it('is still a document when nothing was recorded', () => {
    expect(read(gpxOfWalk('Empty', [])).trk).toEqual({ name: 'Empty', type: 'walking' });
  });
});

describe('a route as GPX', () => {
  it('has its stops, its heights, and a new segment after a skip', () => {
    const geometry = lineOf(0, 0, 100, 0, 600, 0, 700, 0);
    const stops = [{ id: 's', label: 'Fish & <chips>', order: 0, ...geometry[1]! }];
    const elevationProfile = [
      { distM: 0, eleM: 10 },
      { distM: 200, eleM: 30 },
    ];
    const gpx = read(gpxOfCourse(courseOf(geometry, { skips: [1], stops, elevationProfile })));
    expect(Object.keys(gpx).slice(0, 3)).toEqual(['metadata', 'wpt', 'trk']);
    expect(gpx.wpt).toMatchObject([{ name: 'Fish & <chips>' }]);
    expect(gpx.trk.trkseg).toMatchObject([
      { trkpt: [{ ele: '10.0' }, { ele: '20.0' }] },
      { trkpt: [{ ele: '20.0' }, { ele: '30.0' }] },
    ]);
  });

  it('keeps longitudes below 180', () => {
    const { trk } = read(
      gpxOfCourse(
        courseOf([
          { lat: 0, lon: 179.99999999 },
          { lat: 0, lon: 180.5 },
        ]),
      ),
    );
    expect(trk.trkseg[0].trkpt).toMatchObject([{ lon: '-180.0000000' }, { lon: '-179.5000000' }]);
  });
});

describe('names', () => {
  it.each([
    '</name></trk><script>',
    `Tom's "best" &amp; ]]> $&`,
    '🥾 נתיב مسار',
    '<!-- x -->',
    '007',
  ])('stay text: %s', (name) => expect(read(named(name)).trk.name).toBe(name));

  it('lose only what XML cannot hold', () => {
    expect(read(named('a\u0000b\uFFFEc\uD83Dd')).trk.name).toBe('abcd');
  });

  it.each([
    ['Heath loop', 'Heath loop.gpx'],
    ['../../walks.db', 'walks.db.gpx'],
    ['50% up: A/B? #2', '50 up A B 2.gpx'],
    ['Loop [v2] ^', 'Loop v2.gpx'],
    ['...', 'Route.gpx'],
    ['🥾 נתיב', '🥾 נתיב.gpx'],
  ])('make a plain file name: %s', (name, fileName) => expect(named(name).fileName).toBe(fileName));

  it('never make a path, an overlong file name or a broken document', () => {
    const names = fc.oneof(fc.string(), fc.string16bits(), fc.fullUnicodeString({ minLength: 80 }));
    const holds = fc.property(names, (name) => {
      const file = named(name);
      expect(file.fileName).toMatch(/^[^./\\][^/\\\0]*\.gpx$/);
      expect(Buffer.byteLength(file.fileName)).toBeLessThanOrEqual(255);
      expect(read(file).trk.trkseg).toHaveLength(1);
    });
    fc.assert(holds, { seed: 5, numRuns: 300 });
  });
});
