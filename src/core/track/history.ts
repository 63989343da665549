import { format, isSameMonth, isSameYear, subDays } from 'date-fns';

import type { Settings, Walk } from '../model';
import { type Week, weekOf } from '../weeks';

/** What History shows of a walk. */
export interface WalkEntry extends Pick<
  Walk,
  'id' | 'startedAt' | 'distanceM' | 'movingTimeS' | 'reversed'
> {
  /** Of the route that it followed. */
  courseName: string | null;
  sketch: string;
}

export interface WeekOfWalks {
  key: string;
  title: string;
  distanceM: number;
  data: WalkEntry[];
}

/** A name for a walk's route or file, which must still make sense in years to come. */
export function nameOfWalk({ startedAt }: Pick<Walk, 'startedAt'>): string {
  return `Walk of ${format(startedAt, 'MMM d, yyyy')}`;
}

function weekTitle({ start, end }: Week, current: Week): string {
  if (+start === +current.start) return 'This week';
  if (+end === +current.start) return 'Last week';
  const last = subDays(end, 1);
  const year = isSameYear(last, current.start) ? '' : format(last, ', yyyy');
  return `${format(start, 'MMM d')} – ${format(last, isSameMonth(start, last) ? 'd' : 'MMM d')}${year}`;
}

/** Groups walks, given newest first, by the local week in which each began. */
export function byWeek(
  walks: readonly WalkEntry[],
  weekStart: Settings['weekStart'],
  now: Date,
): WeekOfWalks[] {
  const current = weekOf(now, weekStart);
  const weeks: WeekOfWalks[] = [];
  for (const walk of walks) {
    let group = weeks[weeks.length - 1];
    if (!group || walk.startedAt < group.key) {
      const week = weekOf(walk.startedAt, weekStart);
      group = {
        key: week.start.toISOString(),
        title: weekTitle(week, current),
        distanceM: 0,
        data: [],
      };
      weeks.push(group);
    }
    group.data.push(walk);
    group.distanceM += walk.distanceM;
  }
  return weeks;
}
