import { inTimeZone } from '@testing/timeZone';
import {
  dayText,
  dueReminders,
  fittingLead,
  fulfilledBy,
  isForToday,
  leadText,
  reminderText,
  scheduleStart,
  statusAt,
  suggestedTime,
  timeProblem,
  timeText,
  whenText,
} from './schedule';

inTimeZone('Europe/London');

const on = (day, time) => new Date(`2026-07-${day}T${time}+01:00`);
const walk = (id, at, rest) => ({
  id,
  at: at.toISOString(),
  status: 'upcoming',
  reminderLeadMin: 15,
  lengthM: 2000,
  ...rest,
});

test('an upcoming walk is missed one hour after its time, and a done one never', () => {
  const planned = walk('a', on(10, '09:00'));
  expect(statusAt(planned, on(10, '09:59:59'))).toBe('upcoming');
  expect(statusAt(planned, on(10, '10:00'))).toBe('missed');
  expect(statusAt({ ...planned, status: 'done' }, on(20, '10:00'))).toBe('done');
});

test('only a time to come can be scheduled', () => {
  const now = on(10, '09:07');
  expect(suggestedTime(now)).toEqual(on(10, '10:15'));
  expect(timeProblem(on(10, '09:08'), now)).toBeUndefined();
  expect(timeProblem(now, now)).toMatch(/has passed/);
  expect(timeProblem(new Date(NaN), now)).toBe('Enter a date and a time.');
});

test.each([
  ['10:30', 60, 60],
  ['10:00', 60, 30],
  ['09:20', 60, 15],
  ['09:05', 15, 0],
  ['12:00', 0, 0],
])('at 09:00, a walk at %s with a lead of %d gets %d', (time, asked, given) => {
  expect(fittingLead(on(10, time), asked, on(10, '09:00'))).toBe(given);
});

test('a reminder whose time has come is kept, but not set again', () => {
  const { toSet, toKeep } = dueReminders(
    [
      walk('missed', on(10, '07:00')),
      walk('ringing', on(10, '09:10')),
      walk('silent', on(10, '10:00'), { reminderLeadMin: null }),
      walk('done', on(10, '11:00'), { status: 'done' }),
      walk('second', on(10, '12:00'), { reminderLeadMin: 0 }),
      walk('first', on(10, '12:30'), { reminderLeadMin: 60 }),
    ],
    on(10, '09:00'),
  );
  expect(toSet.map((due) => due.walk.id)).toEqual(['first', 'second']);
  expect([...toKeep]).toEqual(['ringing', 'first', 'second']);
});

describe('a walk along a scheduled route', () => {
  const begun = (at, distanceM = 900) => ({ startedAt: at.toISOString(), distanceM });
  const schedule = [
    walk('morning', on(10, '08:00')),
    walk('night', on(10, '23:45')),
    walk('sunday', on(12, '10:00')),
  ];

  test.each([
    [10, '11:00', 'morning'],
    [10, '20:00', 'night'],
    [11, '00:10', 'night'],
    [11, '12:00', undefined],
  ])('on day %d at %s fulfils %s', (day, time, id) => {
    expect(fulfilledBy(schedule, begun(on(day, time)))?.id).toBe(id);
  });

  test('fulfils only one, however often it is reported', () => {
    const after = [{ ...schedule[0], status: 'done' }, ...schedule.slice(1)];
    expect(fulfilledBy(after, begun(on(10, '08:05')))).toBeUndefined();
  });

  test('fulfils none if it was a false start', () => {
    expect(fulfilledBy(schedule, begun(on(10, '08:00'), 60))).toBeUndefined();
    const tiny = { ...schedule[0], lengthM: 80 };
    expect(fulfilledBy([tiny], begun(on(10, '08:00'), 60))).toBe(tiny);
  });
});

test('a walk from just before midnight stays in today’s list until it is missed', () => {
  const late = walk('a', on(10, '23:45'));
  expect(isForToday(late, on(10, '06:00'))).toBe(true);
  expect(isForToday(late, on(11, '00:20'))).toBe(true);
  expect(scheduleStart(on(11, '00:20')) <= new Date(late.at)).toBe(true);
  expect(isForToday(late, on(11, '00:45'))).toBe(false);
  expect(isForToday(walk('b', on(11, '00:15')), on(10, '23:50'))).toBe(false);
});

test('days and times are written by the phone’s clock', () => {
  const now = on(10, '23:30');
  const soon = on(11, '00:10');
  expect([on('09', '23:59'), now, soon, on(12, '10:00')].map((d) => dayText(d, now))).toEqual([
    'Yesterday',
    'Today',
    'Tomorrow',
    'Sun, Jul 12',
  ]);
  expect(dayText('2027-01-10T12:00Z', now)).toBe('Sun, Jan 10, 2027');
  expect(whenText(soon, now)).toMatch(/^Tomorrow, (00|0|12).10/);
  expect(reminderText('Heath', soon.toISOString())).toEqual({
    title: `Your walk is at ${timeText(soon)}`,
    body: 'Heath',
  });
  expect([0, 30].map(leadText)).toEqual(['At the start', '30 min before']);
});
