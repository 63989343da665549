import { inTimeZone } from '@testing/timeZone';
import { weekOf } from './weeks';

const span = (date, weekStart) =>
  Object.values(weekOf(date, weekStart)).map((d) => d.toISOString());

describe('in London', () => {
  inTimeZone('Europe/London');

  test('Sunday 23:50 ends a week from Monday, and falls early in one from Sunday', () => {
    const late = '2026-07-12T23:50+01:00';
    expect(span(late, 'mon')).toEqual(['2026-07-05T23:00:00.000Z', '2026-07-12T23:00:00.000Z']);
    expect(span(late, 'sun')).toEqual(['2026-07-11T23:00:00.000Z', '2026-07-18T23:00:00.000Z']);
  });

  test('a week with a clock change runs from midnight to midnight', () => {
    expect(span('2026-03-25T12:00Z', 'mon')).toEqual([
      '2026-03-23T00:00:00.000Z',
      '2026-03-29T23:00:00.000Z',
    ]);
    expect(span('2026-10-25T23:50Z', 'mon')).toEqual([
      '2026-10-18T23:00:00.000Z',
      '2026-10-26T00:00:00.000Z',
    ]);
  });
});

// Santiago and Havana change their clocks at midnight on a Sunday, and Lord Howe by half an hour.
describe.each(['America/Santiago', 'America/Havana', 'Australia/Lord_Howe'])('in %s', (zone) => {
  inTimeZone(zone);

  test.each(['mon', 'sun'])('the weeks from %s of a year leave no gap and no overlap', (first) => {
    let week = weekOf('2026-01-01T12:00Z', first);
    const lengths = new Set();
    for (let i = 0; i < 53; i++) {
      const next = weekOf(week.end, first);
      expect(next.start).toEqual(week.end);
      expect(weekOf(week.end - 1, first)).toEqual(week);
      lengths.add(week.end - week.start);
      week = next;
    }
    expect(lengths.size).toBe(3);
  });
});
