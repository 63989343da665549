import { compassPoint } from '../following/progress';
import { headingTo, metresBetween } from '../geo/measure';
import type { Loop } from './loop';

interface Trait {
  /** How much of the trait a loop has; more is better. */
  amount: (loop: Loop) => number;
  /** The lead over every other loop that a walker would notice. */
  noticeable: number;
  /** Null where the loop has too little of the trait to speak of. */
  describe: (loop: Loop) => string | null;
}

const LEAST_SHARE = 0.1;
const NO_MAIN_ROAD = 0.01;
const NO_STEPS_M = 1;
/** Retracing this much matters more to a walker than anything else about the loop. */
const MUCH_REPEATED = 0.2;
const THERE_AND_BACK = 0.5;

const percent = (share: number): string => `${Math.round(100 * share)}%`;
const inParks = ({ greenShare }: Loop): string => `${percent(greenShare)} in parks and woods`;
const offRoads = ({ mainRoadShare }: Loop): string =>
  mainRoadShare < NO_MAIN_ROAD ? 'no main roads' : `${percent(mainRoadShare)} along main roads`;

/** In the order in which they are handed out. */
const TRAITS: Trait[] = [
  {
    amount: (loop) => loop.greenShare,
    noticeable: 0.03,
    describe: (loop) => (loop.greenShare >= LEAST_SHARE ? `Greenest: ${inParks(loop)}` : null),
  },
  {
    amount: (loop) => loop.watersideShare,
    noticeable: 0.04,
    describe: ({ watersideShare: share }) =>
      share >= LEAST_SHARE ? `Most waterside: ${percent(share)} beside water` : null,
  },
  {
    amount: (loop) => Number(loop.stepsM < NO_STEPS_M),
    noticeable: 1,
    describe: () => 'The only one with no steps',
  },
  {
    amount: (loop) => -loop.mainRoadShare,
    noticeable: 0.03,
    describe: (loop) => `Quietest: ${offRoads(loop)}`,
  },
  {
    amount: (loop) => -(loop.gainM ?? NaN),
    noticeable: 4,
    describe: (loop) => `Flattest, ${scenery(loop)}`,
  },
  {
    amount: (loop) => loop.gainM ?? NaN,
    noticeable: 4,
    describe: (loop) => `Hilliest, ${scenery(loop)}`,
  },
];

function scenery(loop: Loop): string {
  return loop.greenShare >= LEAST_SHARE ? inParks(loop) : offRoads(loop);
}

function directionOf({ geometry }: Loop): string {
  const start = geometry[0]!;
  const farthest = geometry.reduce((far, point) =>
    metresBetween(start, point) > metresBetween(start, far) ? point : far,
  );
  return compassPoint(headingTo(start, farthest));
}

/** For each loop, one line on what sets it apart from the others, if only its direction. */
export function distinguish(loops: readonly Loop[]): string[] {
  return loops.map((loop) => {
    if (loop.repeatedShare >= THERE_AND_BACK)
      return `Out to the ${directionOf(loop)} and back the same way`;
    if (loop.repeatedShare >= MUCH_REPEATED)
      return `${percent(2 * loop.repeatedShare)} of the way is there and back`;
    const others = loops.filter((other) => other !== loop);
    const leads = ({ amount, noticeable, describe }: Trait) =>
      others.length > 0 &&
      others.every((other) => amount(loop) - amount(other) >= noticeable) &&
      describe(loop) !== null;
    return TRAITS.find(leads)?.describe(loop) ?? `To the ${directionOf(loop)}, ${scenery(loop)}`;
  });
}
