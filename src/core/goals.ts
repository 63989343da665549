import type { Goal, Units } from './model';
import { readNumber, type Reading } from './typed';
import { METRES_PER_UNIT } from './units';

export type GoalType = Goal['type'];

export const GOAL_TYPES: readonly GoalType[] = ['distance', 'minutes', 'walks'];

/** A week's saved walks, in the measure of each goal's target: metres, moving minutes, walks. */
export type WeekTotals = Record<GoalType, number>;

/** In the unit that the user types. */
const TARGET_RANGE: Record<GoalType, [least: number, most: number]> = {
  distance: [0.1, 1000],
  minutes: [1, 10_080],
  walks: [1, 100],
};

export function goalUnit(type: GoalType, units: Units): string {
  return type === 'distance' ? units : type;
}

/** "12.5 km", "1 minute" or "3 walks" */
export function goalAmountText(type: GoalType, amount: string, units: Units): string {
  const unit = goalUnit(type, units);
  return `${amount} ${amount === '1' ? unit.replace(/s$/, '') : unit}`;
}

/** The stored amount for one unit on screen. */
function storedPerUnit(type: GoalType, units: Units): number {
  return type === 'distance' ? METRES_PER_UNIT[units] : 1;
}

export function readGoalTarget(type: GoalType, text: string, units: Units): Reading<number> {
  const reading = readNumber(text);
  if (reading.problem !== undefined) return reading;
  const [least, most] = TARGET_RANGE[type];
  const unit = goalUnit(type, units);
  if (type !== 'distance' && !Number.isInteger(reading.value))
    return { problem: `Enter a whole number of ${unit}.` };
  if (reading.value < least || reading.value > most)
    return { problem: `Choose from ${least} to ${most} ${unit} a week.` };
  return { value: reading.value * storedPerUnit(type, units) };
}

/** A stored amount in hundredths of the unit on screen, free of the conversion's rounding error. */
function hundredths(type: GoalType, amount: number, units: Units): number {
  return Number(((amount / storedPerUnit(type, units)) * 100).toFixed(6));
}

export function goalTargetText(
  { type, target }: Pick<Goal, 'type' | 'target'>,
  units: Units,
): string {
  return String(Math.round(hundredths(type, target, units)) / 100);
}

export interface GoalProgress {
  /** From 0 to 1. */
  fraction: number;
  complete: boolean;
  done: string;
  target: string;
  left: string;
}

/** What is done is rounded as History rounds it, but never up to a target that is not met. */
export function goalProgress(
  goal: Pick<Goal, 'type' | 'target'>,
  totals: WeekTotals,
  units: Units,
): GoalProgress {
  const step = goal.type === 'distance' ? 1 : 100;
  const exact = hundredths(goal.type, totals[goal.type], units);
  const target = Math.round(hundredths(goal.type, goal.target, units));
  const rounded = Math.round(exact / step) * step;
  const done = exact < target ? Math.min(rounded, target - step) : rounded;
  return {
    fraction: Math.min(1, done / target),
    complete: done >= target,
    done: String(done / 100),
    target: String(target / 100),
    left: String(Math.max(0, target - done) / 100),
  };
}
