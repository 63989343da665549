import { courseOf, lineOf } from '@testing/courses';
import { expectWithin } from '@testing/expectWithin';
import { at, eventsOf, record, tap, timeOfAny, watch } from '@testing/recorder';
import { delayed, RECEIVERS, standing, traceOf, walking, WAYS } from '@testing/traces';

import { prepareGuide } from '../following/guide';
import type { TrackPoint, Units } from '../model';
import { METRES_PER_UNIT } from '../units';
import { splitAnnouncement } from './announcement';
import { cutSplits } from './splits';

const uneven = [walking(700, 1.6), standing(90), walking(1100, 0.9), walking(920, 1.4)];
const events = eventsOf(traceOf({ spells: uneven, way: WAYS.streets }).fixes);

const tableOf = (points: TrackPoint[], units: Units): string[] =>
  cutSplits(points, METRES_PER_UNIT[units])
    .slice(0, -1)
    .map(({ km, durationS }) => splitAnnouncement(units, km, durationS));

test.each([
  ['km', 3, 680, 'Kilometer 3, pace 11 minutes 20.'],
  ['mi', 2, 1085, 'Mile 2, pace 18 minutes 5.'],
  ['km', 1, 720, 'Kilometer 1, pace 12 minutes.'],
] as const)('%s %i in %i s is “%s”', (units, count, durationS, text) => {
  expect(splitAnnouncement(units, count, durationS)).toBe(text);
});

describe('splits', () => {
  test('of 3.4 km are three and a part, and sum exactly to the moving time', () => {
    const walk = record(events);
    const splits = cutSplits(walk.points, 1000);
    expect(splits.map(({ distanceM }) => (distanceM / 1000).toFixed(1)).join()).toBe(
      '1.0,1.0,1.0,0.4',
    );
    expect(splits.reduce((sum, { durationS }) => sum + durationS, 0)).toBe(walk.movingTimeS);
    expectWithin(splits[0]!.durationS, 625, 8);
    expectWithin(splits[3]!.paceSPerKm, 714, 15);
  });

  test('are interpolated, even where one leg spans several', () => {
    const point = (distanceM: number, movingS: number, gainM: number) =>
      ({ distanceM, movingS, gainM }) as TrackPoint;
    expect(cutSplits([point(0, 0, 0), point(500, 300, 0), point(2500, 1900.4, 40)], 1000)).toEqual([
      { km: 1, distanceM: 1000, durationS: 700, paceSPerKm: 700, gainM: 10 },
      { km: 2, distanceM: 1000, durationS: 800, paceSPerKm: 800, gainM: 20 },
      { km: 3, distanceM: 500, durationS: 400, paceSPerKm: 800, gainM: 10 },
    ]);
    expect(cutSplits([point(0, 0, 0), point(1000, 600, 0)], 1000)).toHaveLength(1);
    expect(cutSplits([], 1000)).toEqual([]);
  });
});

describe('spoken updates', () => {
  test.each([
    ['km', 3],
    ['mi', 2],
  ] as const)('come once for each %s, and equal the table', (units, count) => {
    const { spoken, points } = record(events, { units });
    expect(spoken).toHaveLength(count);
    expect(spoken).toEqual(tableOf(points, units));
  });

  test('come within 15 s of the kilometer, with nothing but fixes to drive them', () => {
    const steady = eventsOf(traceOf({ spells: [walking(815, 1.25)] }).fixes);
    expect(record(steady.slice(0, 790)).spoken).toEqual([]);
    expect(record(steady).spoken).toHaveLength(1);
  });

  test.each([1, 2, 3])('equal the table when fixes come out of order (seed %i)', (seed) => {
    const { spoken, points } = record(delayed(events, timeOfAny, 60_000, seed));
    expect(spoken).toHaveLength(3);
    expect(spoken).toEqual(tableOf(points, 'km'));
  });

  test('give only the newest kilometer of a burst', () => {
    const { spoken, points } = record([events.slice(0, 2000), ...events.slice(2000)]);
    expect(spoken).toEqual(tableOf(points, 'km').slice(1));
  });

  test('include a kilometer passed just before Finish', () => {
    const { fixes } = traceOf({ spells: [walking(802, 1.25)], receiver: RECEIVERS.exact });
    expect(record(eventsOf(fixes, tap('finish', 802))).spoken).toEqual([
      'Kilometer 1, pace 13 minutes 20.',
    ]);
  });

  test('change units in mid-walk without going back over old ground', () => {
    const miles = { type: 'units', units: 'mi' } as const;
    const { spoken, points } = record([...events.slice(0, 1500), miles, ...events.slice(1500)]);
    expect(spoken).toEqual([tableOf(points, 'km')[0], tableOf(points, 'mi')[1]]);
  });
});

describe('following a course', () => {
  const guide = prepareGuide(courseOf(lineOf(0, 0, 0, 600)));
  const aside = (m: number) => (m < 200 || m > 400 ? 0 : m < 300 ? Math.PI / 2 : -Math.PI / 2);
  const { fixes } = traceOf({ spells: [walking(620)], way: aside });

  test('warns once of straying, then tells of the return and the arrival', () => {
    const { spoken, vibrations } = record(eventsOf(fixes), { guide });
    expect(spoken).toEqual([
      expect.stringMatching(/^Off route\. The route is \d+ meters to the west\.$/),
      'Back on the route.',
      'You have reached the end of the route.',
    ]);
    expect(vibrations).toBe(2);
    expectWithin(watch(eventsOf(fixes), { guide })[100]!.progress!.remainingM, 470, 12);
  });

  test('says nothing of a detour in a manual pause, or of one that is already over', () => {
    const early = fixes.filter(({ t }) => t < at(400));
    const paused = eventsOf(early, tap('pause', 150), tap('resume', 320));
    expect(record(paused, { guide }).spoken).toEqual([]);
    expect(record([eventsOf(early)], { guide }).spoken).toEqual([]);
  });
});
