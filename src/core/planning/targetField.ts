import type { Target, Units } from '../model';
import { estimateDurationS, WALKING_MPS } from '../route/duration';
import { distanceIn, durationText, METRES_PER_UNIT, spell } from '../units';
import { distanceRangeIn, MINUTES_RANGE, targetLengthM } from './target';

type Mode = Target['mode'];

/** The plus and minus buttons move by `fine` up to `until`, and by `coarse` above it. */
const STEPS = {
  time: { fine: 5, until: 60, coarse: 15 },
  distance: { fine: 0.5, until: 10, coarse: 1 },
};

function amountOf(target: Target, units: Units): number {
  const amount = target.mode === 'time' ? target.minutes : target.metres / METRES_PER_UNIT[units];
  return Math.round(amount * 100) / 100;
}

function textWithinRange(mode: Mode, amount: number, units: Units): string {
  const { least, most } = mode === 'time' ? MINUTES_RANGE : distanceRangeIn(units);
  return String(Math.min(most, Math.max(least, amount)));
}

/** A target as it would be typed. */
export function targetText(target: Target, units: Units): string {
  return textWithinRange(target.mode, amountOf(target, units), units);
}

/** The next round amount above or below. */
export function steppedText(target: Target, direction: 1 | -1, units: Units): string {
  const { fine, until, coarse } = STEPS[target.mode];
  const amount = amountOf(target, units);
  const step = (direction > 0 ? amount < until : amount <= until) ? fine : coarse;
  const steps = direction > 0 ? Math.floor(amount / step) + 1 : Math.ceil(amount / step) - 1;
  return textWithinRange(target.mode, steps * step, units);
}

/** About the same walk, as a round amount of another mode. */
export function convertedText(target: Target, mode: Mode, units: Units): string {
  const lengthM = targetLengthM(target);
  const amount = mode === 'time' ? lengthM / WALKING_MPS / 60 : lengthM / METRES_PER_UNIT[units];
  const { fine } = STEPS[mode];
  return textWithinRange(mode, Math.round(amount / fine) * fine, units);
}

/** "30 min" or "2.5 km" */
export function targetName(target: Target, units: Units): string {
  return target.mode === 'time'
    ? durationText(target.minutes * 60)
    : `${amountOf(target, units)} ${units}`;
}

/** What a time comes to in distance on level ground, or a distance in time. */
export function counterpartText(target: Target, units: Units): string {
  const lengthM = targetLengthM(target);
  return target.mode === 'time'
    ? spell(distanceIn(units, lengthM, 1))
    : durationText(estimateDurationS(lengthM, null));
}
