/** The walk as it stands, read from a recording at any moment. */
import { progressOf, type RouteProgress } from '../following/progress';
import { shifted } from '../geo/measure';
import type { LatLon, TrackPoint } from '../model';
import { WORST_ACCURACY_M } from './gate';
import { isAutoPauseOn } from './ledger';
import { seemsPaused } from './motion';
import type { Context, Recording } from './recording';
import { cadenceAt, stepsOver, stepsSoFar } from './steps';
import { PAUSE_AFTER_S } from './stillness';
import { latest, unsettledPoints } from './timeline';
import { track, type Tracker } from './tracker';

export type Status = 'searching' | 'walking' | 'autoPaused' | 'paused' | 'noSignal' | 'finished';
export type Reception = 'good' | 'fair' | 'poor' | 'none';

interface Figures {
  distanceM: number;
  /** Whole seconds, as the splits sum to. */
  movingTimeS: number;
  elapsedS: number;
  gainM: number;
  /** What follows the points handed out so far. Later events may change it. */
  tail: TrackPoint[];
}

export interface Summary extends Figures {
  endT: number;
  steps: number | null;
  avgCadence: number | null;
}

export interface Readout extends Figures {
  status: Status;
  eleM: number | null;
  steps: number | null;
  cadence: number | null;
  gps: Reception;
  /** Of any fix, even one too poor to use. */
  lastFixT: number | null;
  walker: { at: LatLon; accuracyM: number; headingDeg?: number } | null;
  progress: RouteProgress | null;
}

const SIGNAL_LOST_MS = 20_000;
const GOOD_ACCURACY_M = 12;
const STEPPING_MS = 4000;
/** Too short a walk for its cadence to mean anything. */
const LEAST_CADENCE_S = 30;

/** The figures if the walk ended at `t`. */
function figuresAt(
  state: Recording,
  t: number,
  { heightAt }: Context,
): Figures & { endT: number; eleM: number | null } {
  const { tracker, points } = track(latest(state.timeline), { type: 'finish', t }, heightAt);
  const { distanceM, movingS, climb, closed } = tracker.ledger;
  return {
    endT: tracker.activeT,
    eleM: closed?.ele ?? null,
    distanceM,
    movingTimeS: Math.round(movingS),
    elapsedS: Math.round((tracker.activeT - state.startT) / 1000),
    gainM: climb.gainM,
    tail: unsettledPoints(state.timeline).concat(points),
  };
}

/** The figures to keep. A walk that is not finished is taken up to its last fix. */
export function summarize(state: Recording, context: Context): Summary {
  const { eleM, ...figures } = figuresAt(state, state.startT, context);
  const steps = stepsOver(state.steps, figures.distanceM);
  const { movingTimeS } = figures;
  const hasCadence = steps !== null && movingTimeS >= LEAST_CADENCE_S;
  return { ...figures, steps, avgCadence: hasCadence ? (steps * 60) / movingTimeS : null };
}

function statusOf(state: Recording, tracker: Tracker, nowT: number): Status {
  const { phase, run, motion, ledger } = tracker;
  if (phase !== 'recording') return phase;
  if (!run) return 'searching';
  if (nowT - run.newest.t > SIGNAL_LOST_MS) return 'noSignal';
  const isStepping = nowT - (state.steps.steppedT ?? -Infinity) < STEPPING_MS;
  const isPaused = isAutoPauseOn(ledger) && !isStepping && seemsPaused(motion, run.newest.t);
  return isPaused ? 'autoPaused' : 'walking';
}

function qualityOf({ heard }: Recording, nowT: number): Reception {
  if (!heard || nowT - heard.t > SIGNAL_LOST_MS) return 'none';
  if (!(heard.accuracyM > 0 && heard.accuracyM <= WORST_ACCURACY_M)) return 'poor';
  return heard.accuracyM <= GOOD_ACCURACY_M ? 'good' : 'fair';
}

function walkerOf({ timeline }: Recording, { phase, run, motion }: Tracker): Readout['walker'] {
  if (phase === 'recording' && run) {
    const { x, y, accuracyM } = run.newest;
    const at = shifted(run.origin, x, y);
    if (motion.stand) return { at, accuracyM };
    const heading = Math.atan2(x - motion.from.x, y - motion.from.y);
    return { at, accuracyM, headingDeg: ((heading * 180) / Math.PI + 360) % 360 };
  }
  // Nothing is recorded in a manual pause, but the map still shows where the walker is.
  for (let i = timeline.entries.length - 1; i >= 0; i--) {
    const { event } = timeline.entries[i]!;
    if (event.type !== 'fix') continue;
    const { lat, lon, accuracyM } = event.fix;
    return { at: { lat, lon }, accuracyM };
  }
  return null;
}

export function readout(state: Recording, nowT: number, context: Context): Readout {
  const tracker = latest(state.timeline);
  // With no fixes, an automatic clock runs on for a moment and then holds until they return.
  const holdT = isAutoPauseOn(tracker.ledger) ? tracker.activeT + PAUSE_AFTER_S * 1000 - 1 : nowT;
  const figures = figuresAt(state, Math.min(nowT, holdT), context);
  const { distanceM, movingTimeS, gainM, eleM, tail } = figures;
  const endT = tracker.phase === 'finished' ? figures.endT : Math.max(nowT, figures.endT);
  return {
    status: statusOf(state, tracker, nowT),
    distanceM,
    movingTimeS,
    elapsedS: Math.round((endT - state.startT) / 1000),
    gainM,
    tail,
    eleM,
    steps: stepsSoFar(state.steps),
    cadence: cadenceAt(state.steps, nowT),
    gps: qualityOf(state, nowT),
    lastFixT: state.heard?.t ?? null,
    walker: walkerOf(state, tracker),
    progress: context.guide && progressOf(context.guide, state.following),
  };
}
