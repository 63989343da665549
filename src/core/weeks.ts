import { addWeeks, startOfWeek } from 'date-fns';
import type { Settings } from './model';

/** From `start` up to but not including `end`. A clock change makes it an hour longer or shorter. */
export interface Week {
  start: Date;
  end: Date;
}

/** The week, by the phone's own clock, that holds `date`. */
export function weekOf(date: Date | string | number, weekStart: Settings['weekStart']): Week {
  const options = { weekStartsOn: weekStart === 'mon' ? 1 : 0 } as const;
  const start = startOfWeek(date, options);
  // Where clocks go forward at midnight a week can start at 01:00, which must not move its end.
  return { start, end: startOfWeek(addWeeks(start, 1), options) };
}
