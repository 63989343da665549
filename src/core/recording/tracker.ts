/** The walk as a function of its events in order of time: gate, samples, legs, then the ledger. */
import { shifted, wrappedLon } from '../geo/measure';
import type { LatLon, TrackPoint } from '../model';
import { flattener } from '../track/plane';
import type { Command, Fix, HeightAt, TrackEvent } from './events';
import { beginGate, type Gate, judge } from './gate';
import {
  addLeg,
  beginLedger,
  closeStretch,
  copyLedger,
  forgetPlace,
  type Ledger,
  openStretch,
  spend,
} from './ledger';
import type { Leg, Motion } from './legs';
import { addSample, beginMotion, flushMotion } from './motion';
import { jitterM } from './noise';
import { merged, type Sample } from './sample';
import { PAUSE_AFTER_S } from './stillness';

export type Phase = 'recording' | 'paused' | 'finished';

/** An unbroken run of accepted fixes, on a plane around the first of them. */
interface Run {
  origin: LatLon;
  newest: Sample;
  /** Fixes gathered for the next sample. */
  pending: { mean: Sample; sinceT: number; count: number } | null;
}

export interface Tracker {
  phase: Phase;
  gate: Gate;
  run: Run | null;
  motion: Motion;
  ledger: Ledger;
  /** The last accepted fix or command. */
  activeT: number;
}

export interface Tracked {
  tracker: Tracker;
  points: TrackPoint[];
}

/** Just under the two seconds between stored points, as fixes come a little early or late. */
const SAMPLE_MS = 1800;
/** A leap after a silence this long was a ride. After a shorter one it is the receiver's error. */
const RIDE_MS = 30_000;
export const ABANDONED_AFTER_MS = 3 * 3600_000;

export function beginTracker(startT: number, autoPause: boolean): Tracker {
  return {
    phase: 'recording',
    gate: beginGate(),
    run: null,
    motion: beginMotion(startT),
    ledger: beginLedger(startT, autoPause),
    activeT: startT,
  };
}

/** Leaves `before` as it was. */
export function track(before: Tracker, event: TrackEvent, heightAt: HeightAt): Tracked {
  const points: TrackPoint[] = [];
  if (before.phase === 'finished') return { tracker: before, points };
  const tracker = { ...before, motion: { ...before.motion }, ledger: copyLedger(before.ledger) };
  const work = { tracker, points, heightAt };
  if (event.type !== 'fix') obey(work, event);
  else if (tracker.phase === 'recording') sift(work, event.fix);
  return { tracker, points };
}

type Work = Tracked & { heightAt: HeightAt };

function obey(work: Work, command: Command): void {
  const { tracker } = work;
  const { ledger, phase } = tracker;
  const t = Math.max(command.t, tracker.activeT);
  if (command.type === 'autoPause') {
    ledger.switches = [...ledger.switches, { t, on: command.on }];
    return;
  }
  if (command.type === 'resume') {
    if (phase !== 'paused') return;
    spend(ledger, t, 'skipped');
    beginRun(tracker);
    tracker.gate = beginGate();
    tracker.phase = 'recording';
  } else {
    if (phase === 'recording') {
      flush(work);
      const isMoving = !tracker.motion.stand && !tracker.motion.creeping;
      spend(ledger, t, isMoving && t - ledger.t < PAUSE_AFTER_S * 1000 ? 'moving' : 'idle');
      closeStretch(ledger, work.points);
    }
    tracker.phase = command.type === 'pause' ? 'paused' : 'finished';
  }
  tracker.activeT = t;
}

function beginRun(tracker: Tracker): void {
  tracker.run = null;
  tracker.motion = beginMotion(tracker.ledger.t, tracker.motion.noise);
  openStretch(tracker.ledger);
}

function sift(work: Work, fix: Fix): void {
  const { tracker } = work;
  if (fix.t < tracker.activeT) return;
  const verdict = judge(tracker.gate, fix, jitterM(tracker.motion.noise, fix.accuracyM));
  tracker.gate = verdict.gate;
  if (verdict.leapt) {
    const { ledger } = tracker;
    const arrivedT = verdict.accepted[0]!.t;
    if (tracker.motion.hasWalked) {
      flush(work);
      closeStretch(ledger, work.points);
      if (arrivedT - ledger.t >= RIDE_MS) spend(ledger, arrivedT, 'skipped');
    } else forgetPlace(ledger);
    beginRun(tracker);
  }
  for (const accepted of verdict.accepted) gather(work, accepted);
}

function gather(work: Work, fix: Fix): void {
  const { tracker } = work;
  const { run } = tracker;
  const { t, accuracyM, speedMps, altitudeM } = fix;
  const origin = run?.origin ?? { lat: fix.lat, lon: fix.lon };
  const { x, y } = flattener(origin)(fix);
  const newest = { t, x, y, accuracyM, speedMps, altitudeM };

  const legs: Leg[] = [];
  let pending = run?.pending ?? null;
  if (pending && t - pending.sinceT >= SAMPLE_MS) {
    addSample(tracker.motion, pending.mean, legs);
    pending = null;
  }
  const count = (pending?.count ?? 0) + 1;
  const mean = pending ? merged(pending.mean, newest, count) : newest;
  const sinceT = pending?.sinceT ?? t;
  // A sample is complete as soon as the next fix is not expected within it.
  const isComplete = !run || t + (t - run.newest.t) - sinceT >= SAMPLE_MS;
  if (isComplete) addSample(tracker.motion, mean, legs);
  tracker.run = { origin, newest, pending: isComplete ? null : { mean, sinceT, count } };
  tracker.activeT = t;
  enter(work, origin, legs);
}

function flush(work: Work): void {
  const { run, motion } = work.tracker;
  if (!run) return;
  const legs: Leg[] = [];
  flushMotion(motion, run.newest, legs);
  enter(work, run.origin, legs);
}

function enter({ tracker, heightAt, points }: Work, origin: LatLon, legs: Leg[]): void {
  for (const leg of legs) {
    const at = shifted(origin, leg.x, leg.y);
    at.lon = wrappedLon(at.lon);
    addLeg(tracker.ledger, leg, at, heightAt, points);
  }
}
