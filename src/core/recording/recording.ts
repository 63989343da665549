/**
 * The recorder: one pure fold over fixes and commands. The live screen, the background task, crash
 * recovery and `replay` all run it, so they cannot disagree. It has no clock and no timers.
 */
import { beginFollowing, follow, type Following } from '../following/follow';
import type { Guide } from '../following/guide';
import { cueBetween } from '../following/progress';
import type { TrackPoint, Units } from '../model';
import { METRES_PER_UNIT } from '../units';
import { splitAnnouncement } from './announcement';
import type { Command, Fix, HeightAt, RecordingEvent } from './events';
import { isUsable } from './gate';
import { addCount, beginSteps, type Steps } from './steps';
import { awaitsFixes, insert, latest, settle, type Timeline } from './timeline';
import { ABANDONED_AFTER_MS, beginTracker, type Phase } from './tracker';

export { LATENESS_MS } from './timeline';

export interface Recording {
  startT: number;
  units: Units;
  timeline: Timeline;
  /** The newest fix of any quality. */
  heard: { t: number; accuracyM: number } | null;
  /** The newest fix or command. */
  aliveT: number;
  /** The time of a lone fix from hours ahead, which may only have a wrong clock. */
  strayT: number | null;
  /** A fix has come out of order in this walk, so others may. */
  disordered: boolean;
  /** The distance up to which kilometers or miles have been spoken. */
  spokenM: number;
  steps: Steps;
  /** Time in manual pauses since the last step count, and the start of the present one. */
  pausedMs: number;
  pausedSinceT: number | null;
  following: Following;
}

export interface Context {
  heightAt: HeightAt;
  /** The course being walked, if any. */
  guide: Guide | null;
}

export interface Effects {
  /** Final points, to append to the stored track. */
  points: TrackPoint[];
  say: string[];
  vibrate: boolean;
}

export interface RecordingOptions {
  startT: number;
  autoPause: boolean;
  units: Units;
}

export function beginRecording({ startT, autoPause, units }: RecordingOptions): Recording {
  return {
    startT,
    units,
    timeline: { settled: beginTracker(startT, autoPause), settledT: startT - 1, entries: [] },
    heard: null,
    aliveT: startT,
    strayT: null,
    disordered: false,
    spokenM: 0,
    steps: beginSteps(),
    pausedMs: 0,
    pausedSinceT: null,
    following: beginFollowing(),
  };
}

export function phaseOf(state: Recording): Phase {
  return latest(state.timeline).phase;
}

/** Nothing has been heard for hours. Whatever comes next ends the walk at its last fix. */
export function isAbandoned(state: Recording, nowT: number): boolean {
  return nowT - state.aliveT > ABANDONED_AFTER_MS;
}

/** Takes one delivery, and leaves `before` as it was. Of a burst, only the newest news is spoken. */
export function advance(
  before: Recording,
  events: readonly RecordingEvent[],
  context: Context,
): { state: Recording; effects: Effects } {
  const state = { ...before };
  const effects: Effects = { points: [], say: [], vibrate: false };
  for (const event of inOrder(events)) {
    if (event.type === 'fix') takeFix(state, event.fix, context);
    else if (event.type === 'steps') takeSteps(state, event.t, event.total);
    else if (event.type === 'units') changeUnits(state, event.units);
    else takeCommand(state, event, context);
    state.timeline = settle(state.timeline, effects.points);
  }

  announceMilestone(state, effects);
  const cue = cueBetween(before.following, state.following, state.units);
  if (cue) effects.say.push(cue.say);
  effects.vibrate = cue?.vibrate ?? false;
  return { state, effects };
}

/** A delivery may hold minutes of fixes in any order. Other events keep their places among them. */
function inOrder(events: readonly RecordingEvent[]): readonly RecordingEvent[] {
  if (events.length < 2) return events;
  const fixes = events.flatMap((event) => (event.type === 'fix' ? [event] : []));
  fixes.sort((a, b) => b.fix.t - a.fix.t);
  return events.map((event) => (event.type === 'fix' ? fixes.pop()! : event));
}

function takeFix(state: Recording, fix: Fix, context: Context): void {
  const { t, accuracyM } = fix;
  if (!(t >= state.startT)) return;
  if (isAbandoned(state, t)) {
    if (state.strayT !== null && state.strayT !== t) abandon(state, context);
    state.strayT = t;
    return;
  }
  state.strayT = null;
  const isNewest = t > (state.heard?.t ?? -Infinity);
  if (isNewest) state.heard = { t, accuracyM };
  state.aliveT = Math.max(state.aliveT, t);
  if (!isUsable(fix)) return;

  const timeline = insert(state.timeline, { type: 'fix', fix }, context.heightAt);
  if (timeline === state.timeline) return;
  state.timeline = timeline;
  state.disordered ||= !isNewest;
  if (context.guide && phaseOf(state) === 'recording')
    state.following = follow(context.guide, state.following, fix);
}

function takeCommand(state: Recording, command: Command, context: Context): void {
  if (isAbandoned(state, command.t)) return abandon(state, context);
  // The phone's clock may be behind the satellites', or be set back, but taps keep their order.
  const given = state.timeline.entries.flatMap(({ event }) =>
    event.type === 'fix' ? [] : event.t,
  );
  const t = Math.max(command.t, state.startT, ...given);
  state.timeline = insert(state.timeline, { ...command, t }, context.heightAt);
  state.aliveT = Math.max(state.aliveT, t);

  if (phaseOf(state) !== 'recording') state.pausedSinceT ??= t;
  else if (state.pausedSinceT !== null) {
    state.pausedMs += Math.max(0, t - state.pausedSinceT);
    state.pausedSinceT = null;
  }
}

function abandon(state: Recording, { heightAt }: Context): void {
  const { activeT, phase } = latest(state.timeline);
  if (phase !== 'finished')
    state.timeline = insert(state.timeline, { type: 'finish', t: activeT }, heightAt);
  // Nobody is listening any more.
  state.spokenM = latest(state.timeline).ledger.distanceM;
}

function takeSteps(state: Recording, t: number, total: number): void {
  const { steps, pausedSinceT } = state;
  const spanMs = t - (steps.counts[steps.counts.length - 1]?.t ?? state.startT);
  const pausedMs = state.pausedMs + Math.max(0, t - (pausedSinceT ?? t));
  state.steps = addCount(steps, t, total, spanMs > 0 ? Math.min(1, pausedMs / spanMs) : 0);
  if (state.steps === steps) return;
  state.pausedMs = 0;
  if (pausedSinceT !== null) state.pausedSinceT = Math.max(pausedSinceT, t);
}

function changeUnits(state: Recording, units: Units): void {
  if (units !== state.units) state.spokenM = latest(state.timeline).ledger.distanceM;
  state.units = units;
}

/**
 * What is spoken must be what the splits table will say. So where fixes
 * seem to be missing, it waits for them, or for the minute in which they may still come.
 */
function announceMilestone(state: Recording, effects: Effects): void {
  const { timeline, units } = state;
  const isNew = (count: number): boolean => count * METRES_PER_UNIT[units] > state.spokenM;
  const newest = latest(timeline);
  if (!isNew(newest.ledger.milestones[units].count)) return;

  const isSure = newest.phase === 'finished' || !awaitsFixes(timeline, state.disordered);
  const { count, durationS } = (isSure ? newest : timeline.settled).ledger.milestones[units];
  if (!isNew(count)) return;
  state.spokenM = count * METRES_PER_UNIT[units];
  effects.say.push(splitAnnouncement(units, count, durationS));
}
