import { between, metresBetween } from '../geo/measure';
import type { LatLon } from '../model';
import { BLEND_M, firstGuesses, type Guess, likeliestM, nextGuesses } from './guesses';
import { closestPass, type Guide, type Pass, passesBetween, passesNear, placeOf } from './guide';

export interface Sighting extends LatLon {
  /** Milliseconds. */
  t: number;
}

/** `skipping` is crossing ground that the course leaves out, where there is no line to keep to. */
export type Phase = 'approaching' | 'onRoute' | 'skipping' | 'offRoute' | 'arrived';

/** Small, bounded and JSON-safe, so that it can be stored with every fix. */
export interface Following {
  phase: Phase;
  /** How far along the course the walker is. */
  atM: number;
  /** Where to head for, when that is not along the course. */
  target: LatLon | null;
  /** The walker, with the receiver's jitter smoothed out. */
  walker: Sighting | null;
  /** The last fix was a leap, and waits for another to bear it out. */
  doubted: boolean;
  guesses: Guess[];
  /** Where the walker was when the guesses were made. */
  anchor: Sighting | null;
  unseenS: number;
  /** The walker has been past the opening, so the course's end is no longer taken for its start. */
  underway: boolean;
  /** Ground really covered along the course, without what was cut or joined late. */
  coveredM: number;
  /** The time of the first fix in an unbroken run that speaks for raising or clearing the warning. */
  swayedSince: number | null;
}

const OFF_ROUTE_M = 50;
const OFF_ROUTE_MS = 20_000;
/** Well inside the warning's distance, so that walking along its edge does not flap. */
const ON_ROUTE_M = 30;
const BACK_ON_ROUTE_M = 35;
const BACK_ON_ROUTE_MS = 2000;
/** A pass that is this much further off than the walker's own is no rival to it. */
const RIVAL_M = 15;
const SEARCH_M = OFF_ROUTE_M + RIVAL_M;
/** Far from the course, the way back changes slowly and is dear to find. */
const FAR_SEARCH_MS = 4000;
const ARRIVAL_M = 12;
/** Someone who stops a little short of the end has arrived, and the receiver is a little out. */
const STOPPED_SHORT_M = 22;
const STOPPED_MS = 8000;
/** Guesses move on in steps longer than the jitter, so that standing tells them nothing. */
const STRIDE_M = 5;
const SMOOTHING_S = 2.5;
const LEAP_M = 30;
const LEAP_MPS = 4;
const SIGNAL_GAP_S = 8;

export function beginFollowing(): Following {
  return {
    phase: 'approaching',
    atM: 0,
    target: null,
    walker: null,
    doubted: false,
    guesses: [],
    anchor: null,
    unseenS: 0,
    underway: false,
    coveredM: 0,
    swayedSince: null,
  };
}

/** One step of following a course. Give it fixes in time order; it ignores any other. */
export function follow(guide: Guide, state: Following, fix: Sighting): Following {
  const last = state.walker ?? fix;
  const seconds = (fix.t - last.t) / 1000;
  if (state.walker && seconds <= 0) return state;
  // Whoever arrives after less than half of the course may yet set out on the rest.
  if (state.phase === 'arrived' && state.coveredM >= guide.lengthM / 2) return state;

  const leapt = metresBetween(last, fix) > LEAP_M + LEAP_MPS * seconds;
  if (leapt && !state.doubted) return { ...state, doubted: true };
  const { lat, lon } = leapt ? fix : between(last, fix, 1 - Math.exp(-seconds / SMOOTHING_S));
  const walker = { lat, lon, t: fix.t };

  const next = { ...state, walker, doubted: false };
  const passes = passesAround(guide, next);
  placeAlong(guide, next, passes, seconds);
  const isDue = Math.floor(fix.t / FAR_SEARCH_MS) > Math.floor(last.t / FAR_SEARCH_MS);
  const isFar = next.target && passes.length === 0 && next.phase !== 'skipping';
  if (isDue || !isFar) judge(guide, next, passes, fix);
  return next;
}

type Seen = Following & { walker: Sighting };

/** The length of the course's opening, and of its ending. */
function endsM(guide: Guide): number {
  return Math.min(200, guide.lengthM / 5);
}

function isOpen(guide: Guide, state: Following, pass: Pass): boolean {
  return state.underway || pass.atM < guide.lengthM - endsM(guide);
}

/** Looks beyond the walker's own part of the course only once a stride, or when that part is lost. */
function passesAround(guide: Guide, { anchor, walker, atM }: Seen): Pass[] {
  if (!anchor) return passesNear(guide, walker, SEARCH_M);
  const own = passesBetween(guide, walker, OFF_ROUTE_M, [atM - BLEND_M, atM + BLEND_M]);
  if (own.length > 0 && metresBetween(anchor, walker) < STRIDE_M) return own;
  const ownM = Math.min(OFF_ROUTE_M, ...own.map((pass) => pass.awayM));
  return passesNear(guide, walker, ownM + RIVAL_M);
}

function placeAlong(guide: Guide, state: Seen, near: Pass[], seconds: number): void {
  const { anchor, walker } = state;
  const passes = near.filter((pass) => isOpen(guide, state, pass));
  const isNear = passes.some((pass) => pass.awayM <= (anchor ? OFF_ROUTE_M : ON_ROUTE_M));
  if (anchor && (!isNear || seconds > SIGNAL_GAP_S)) state.unseenS += seconds;
  if (!isNear) return;

  const movedM = anchor ? metresBetween(anchor, walker) : 0;
  const guesses = anchor
    ? nextGuesses(state.guesses, passes, { movedM, unseenS: state.unseenS })
    : firstGuesses(passes, guide.lengthM);
  state.atM = likeliestM(guesses);
  state.underway ||= state.atM > endsM(guide);
  if (anchor && movedM < STRIDE_M) return;

  const gainedM = guesses[0]!.atM - (state.guesses[0]?.atM ?? Infinity);
  if (gainedM > 0) state.coveredM += Math.min(gainedM, movedM + state.unseenS);
  state.guesses = guesses;
  state.anchor = walker;
  state.unseenS = 0;
}

/** The far side of the skip that the walker is crossing, by whatever way they choose. */
function skipEnd(guide: Guide, { atM, walker }: Seen): LatLon | undefined {
  return guide.skips.find(
    (skip) =>
      Math.abs(skip.atM - atM) <= SEARCH_M &&
      metresBetween(skip.from, walker) + metresBetween(walker, skip.to) <=
        2 * metresBetween(skip.from, skip.to) + 2 * OFF_ROUTE_M,
  )?.to;
}

function judge(guide: Guide, state: Seen, passes: Pass[], fix: Sighting): void {
  const settle = (phase: Phase, target: LatLon | null = null): void => {
    state.swayedSince = null;
    state.phase = phase;
    state.target = target;
  };
  const hasLasted = (holds: boolean, ms: number): boolean => {
    state.swayedSince = holds ? (state.swayedSince ?? fix.t) : null;
    return holds && fix.t - state.swayedSince! >= ms;
  };

  if (!state.anchor) {
    const closest = closestPass(guide, state.walker);
    const target = isOpen(guide, state, closest) ? placeOf(guide, closest) : guide.geometry[0]!;
    return settle('approaching', target);
  }
  const leftM = guide.lengthM - state.atM;
  const endM = fix.t - state.anchor.t >= STOPPED_MS ? STOPPED_SHORT_M : ARRIVAL_M;
  const isClose = passes.some((pass) => pass.awayM <= ON_ROUTE_M);
  if (state.phase === 'arrived' ? leftM < endsM(guide) : leftM <= endM && isClose)
    return settle('arrived');
  if (isClose && state.phase !== 'offRoute') return settle('onRoute');

  const farSide = isClose ? undefined : skipEnd(guide, state);
  if (farSide) return settle('skipping', farSide);

  // The warning goes by the fixes themselves: smoothing would delay it.
  const closest = closestPass(guide, fix);
  if (state.phase === 'offRoute') {
    if (hasLasted(closest.awayM <= BACK_ON_ROUTE_M, BACK_ON_ROUTE_MS)) settle('onRoute');
    else state.target = placeOf(guide, closest);
  } else if (hasLasted(closest.awayM > OFF_ROUTE_M, OFF_ROUTE_MS)) {
    settle('offRoute', placeOf(guide, closest));
  } else if (state.phase === 'arrived') settle('onRoute');
}
