import { compassPoint, type RouteProgress } from '@core/following/progress';
import type { Course, Units } from '@core/model';
import { distanceIn, durationText, nearDistanceIn, spell } from '@core/units';

interface GuidanceWords {
  /** Null while all is well, when `remaining` takes its place. */
  headline: string | null;
  detail: string;
  remaining: string;
}

export function guidanceWords(
  course: Course,
  { phase, remainingM, wayBack, nextStop }: RouteProgress,
  units: Units,
): GuidanceWords {
  const near = (metres: number): string => spell(nearDistanceIn(units, metres));
  // Rounded up, so that it reads zero only on arrival.
  const shownM = remainingM > 0 ? Math.max(remainingM, 10) : 0;
  const remaining = `${spell(distanceIn(units, shownM))} to go`;
  const way = wayBack && `${near(wayBack.distanceM)} ${compassPoint(wayBack.headingDeg)}`;
  const say = (headline: string | null, detail: string): GuidanceWords => ({
    headline,
    detail,
    remaining,
  });

  if (phase === 'arrived') return say('You have arrived', 'Hold to finish when you are done');
  if (phase === 'offRoute') return say('Off route', `The route is ${way}`);
  if (phase === 'skipping') return say('Skipped stretch', `The route goes on ${way}`);
  if (phase === 'approaching')
    return way ? say('Join the route', `It is ${way}`) : say(null, course.name);
  if (nextStop) return say(null, `${near(nextStop.distanceM)} to ${nextStop.label}`);
  const leftS = course.estDurationS * (remainingM / course.lengthM);
  return say(null, leftS < 60 ? 'Almost there' : `About ${durationText(leftS)}`);
}
