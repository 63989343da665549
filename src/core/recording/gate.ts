/**
 * Keeps out fixes that nobody on foot could have reached. A chaser follows the accepted fixes no
 * faster than a run, and a fix far beyond its reach is held in doubt. Doubted fixes that keep
 * agreeing with each other show that the walker really is elsewhere.
 */
import { between, metresBetween } from '../geo/measure';
import type { LatLon } from '../model';
import type { Fix } from './events';
import { secondsBetween } from './sample';

interface Chaser extends LatLon {
  t: number;
  accuracyM: number;
}

export interface Gate {
  chaser: Chaser | null;
  /** How many fixes vouch for the chaser's place. */
  votes: number;
  doubted: Fix[];
  doubtedChaser: Chaser | null;
}

interface Verdict {
  gate: Gate;
  accepted: Fix[];
  /** The ground between the last accepted fix and these was not walked. */
  leapt: boolean;
}

export const WORST_ACCURACY_M = 30;
const RUNNING_MPS = 4.5;
/** The fastest that a gap in the signal can have been crossed on foot. */
const GAP_MPS = 2.8;
const GAP_S = 15;
const LEAST_SLACK_M = 20;
const SLACK_JITTERS = 6;
const DOUBT_S = 20;
/** A walk's first few fixes are often stale, and as few as this can outvote them. */
const LEAST_DOUBTED = 3;
const MOST_VOTES = 45;

export function beginGate(): Gate {
  return { chaser: null, votes: 0, doubted: [], doubtedChaser: null };
}

export function isUsable({ lat, lon, accuracyM }: Fix): boolean {
  const isPlace = Math.abs(lat) < 90 && Math.abs(lon) <= 180 && (lat !== 0 || lon !== 0);
  return isPlace && accuracyM > 0 && accuracyM <= WORST_ACCURACY_M;
}

/** The chaser after going for a fix, or null if the fix is out of its reach. */
function chase(from: Chaser | null, fix: Fix, jitterM: number): Chaser | null {
  const { t, accuracyM } = fix;
  if (!from) return { t, lat: fix.lat, lon: fix.lon, accuracyM };
  const seconds = secondsBetween(from, fix);
  const awayM = metresBetween(from, fix);
  const reachM = seconds * (seconds > GAP_S ? GAP_MPS : RUNNING_MPS);
  const slackM = Math.max(LEAST_SLACK_M, from.accuracyM + accuracyM, SLACK_JITTERS * jitterM);
  if (awayM > reachM + slackM) return null;
  // Interpolating across the 180th meridian would go round the world.
  const arrives = awayM <= reachM || Math.abs(fix.lon - from.lon) > 180;
  const { lat, lon } = arrives ? fix : between(from, fix, reachM / awayM);
  return { t, lat, lon, accuracyM };
}

export function judge(gate: Gate, fix: Fix, jitterM: number): Verdict {
  const chaser = chase(gate.chaser, fix, jitterM);
  if (chaser) {
    const votes = Math.min(gate.votes + 1, MOST_VOTES);
    const next = { chaser, votes, doubted: [], doubtedChaser: null };
    return { gate: next, accepted: [fix], leapt: false };
  }

  const agreed = chase(gate.doubtedChaser, fix, jitterM);
  const doubted = agreed ? [...gate.doubted, fix] : [fix];
  const doubtedChaser = agreed ?? chase(null, fix, jitterM);
  const hasLasted = secondsBetween(doubted[0]!, fix) >= DOUBT_S || doubted.length > gate.votes;
  if (doubted.length < LEAST_DOUBTED || !hasLasted)
    return { gate: { ...gate, doubted, doubtedChaser }, accepted: [], leapt: false };

  const next = { chaser: doubtedChaser, votes: MOST_VOTES, doubted: [], doubtedChaser: null };
  return { gate: next, accepted: doubted, leapt: true };
}
