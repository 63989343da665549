/** Seeded walkers and the receivers that they carry. The truth is known, so errors can be measured. */
import { randomLcg, randomNormal } from 'd3-random';

import { shifted } from '../src/core/geo/measure';
import type { Fix } from '../src/core/recording/events';
import { ORIGIN, START_T } from './courses';

/** The heading in radians after so many metres. */
type Way = (metres: number) => number;

export const WAYS = {
  straight: () => 1,
  streets: (m) => (Math.floor(m / 80) % 2) * (Math.PI / 2),
  winding: (m) => 1.1 * Math.sin(m / 14) + 0.6 * Math.sin(m / 37),
  switchbacks: (m) => (Math.floor(m / 40) % 2) * 2.6,
  'small laps': (m) => m / 16,
  'to and fro': (m) => (Math.floor(m / 30) % 2) * Math.PI,
} satisfies Record<string, Way>;

/** Errors are standard deviations on each axis. */
interface Receiver {
  accuracyM: number;
  /** Fresh at each fix. */
  jitterM: number;
  /** Lingers for about `driftS`. */
  driftM: number;
  driftS: number;
  /** The phone's own filter rounds the drift off over this long. */
  roundedS: number;
}

export const RECEIVERS = {
  exact: { accuracyM: 5, jitterM: 0, driftM: 0, driftS: 1, roundedS: 0 },
  filtered: { accuracyM: 5, jitterM: 0.3, driftM: 3, driftS: 60, roundedS: 6 },
  wandering: { accuracyM: 6, jitterM: 0.5, driftM: 3, driftS: 30, roundedS: 0 },
  jittery: { accuracyM: 6, jitterM: 3, driftM: 2, driftS: 60, roundedS: 0 },
  urban: { accuracyM: 16, jitterM: 3, driftM: 7, driftS: 30, roundedS: 0 },
} satisfies Record<string, Receiver>;

interface Spell {
  seconds: number;
  /** A speed, or one for each second of the spell. */
  mps: number | ((second: number) => number);
  /** No fix arrives. */
  silent?: boolean;
}

interface Outing {
  spells: Spell[];
  seed?: number;
  way?: Way;
  receiver?: Receiver;
  everyS?: number;
  speed?: 'reported' | 'zero' | 'missing';
  groundM?: (metres: number) => number;
  /** Of the reported height. */
  heightError?: Pick<Receiver, 'jitterM' | 'driftM' | 'driftS'>;
}

export const walking = (seconds: number, mps: Spell['mps'] = 1.3): Spell => ({ seconds, mps });
export const standing = (seconds: number): Spell => ({ seconds, mps: 0 });

const TICKS = 10;

/** Returns the error for each second in turn. */
function errors(normal: () => number, receiver: Omit<Receiver, 'accuracyM'>): () => number {
  const { jitterM, driftM, driftS, roundedS } = receiver;
  const kept = Math.exp(-1 / driftS);
  let drift = driftM * normal();
  let rounded = drift;
  return () => {
    drift = kept * drift + Math.sqrt(1 - kept * kept) * driftM * normal();
    rounded += (drift - rounded) / (1 + roundedS);
    return rounded + jitterM * normal();
  };
}

/** The fixes of a walk that starts at `START_T`, and the distance truly walked. */
export function traceOf(outing: Outing): { fixes: Fix[]; truthM: number } {
  const { seed = 1, way = WAYS.straight, receiver = RECEIVERS.filtered, everyS = 1 } = outing;
  const { speed = 'reported', groundM = () => 40 } = outing;
  const { heightError = { jitterM: 0.5, driftM: 1.5, driftS: 60 } } = outing;
  const normal = randomNormal.source(randomLcg(seed * 7919))();
  const [eastError, northError] = [errors(normal, receiver), errors(normal, receiver)];
  const upError = errors(normal, { ...heightError, roundedS: 0 });

  const fixes: Fix[] = [];
  let [second, truthM, east, north] = [0, 0, 0, 0];
  const report = (mps: number, silent = false): void => {
    const reported = Math.abs(mps + 0.1 * normal());
    const fix = {
      t: START_T + second * 1000,
      ...shifted(ORIGIN, east + eastError(), north + northError()),
      accuracyM: receiver.accuracyM,
      speedMps: { reported, zero: 0, missing: null }[speed],
      altitudeM: groundM(truthM) + upError(),
    };
    if (!silent && second % everyS === 0) fixes.push(fix);
  };

  report(0);
  for (const spell of outing.spells)
    for (let i = 0; i < spell.seconds; i++) {
      const mps = typeof spell.mps === 'number' ? spell.mps : spell.mps(i);
      for (let tick = 0; tick < TICKS; tick++) {
        east += (mps / TICKS) * Math.sin(way(truthM));
        north += (mps / TICKS) * Math.cos(way(truthM));
        truthM += mps / TICKS;
      }
      second++;
      report(mps, spell.silent);
    }
  return { fixes, truthM };
}

/** The order of arrival when each item is held up by as much as `mostMs`, and some come twice. */
export function delayed<T>(items: T[], timeOf: (item: T) => number, mostMs: number, seed = 1): T[] {
  const random = randomLcg(seed * 7919);
  return items
    .flatMap((item) => (random() < 0.2 ? [item, item] : [item]))
    .map((item) => ({ item, arrives: timeOf(item) + random() * mostMs }))
    .sort((a, b) => a.arrives - b.arrives)
    .map(({ item }) => item);
}
