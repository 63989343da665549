/**
 * Height and climb. Stored terrain is used where there is some. GPS heights wander by ten metres
 * and more on level ground, so they are filtered, and a rise counts only once it is taller than
 * that wander. Then all of it counts, from its foot.
 */
import { bounded } from '../bounded';

interface Altimeter {
  t: number;
  levelM: number;
  /** The smallest rise that stands out from the wander. */
  leastRiseM: number;
  lastM: number;
  lastRiseM: number;
  jitterM: number;
  count: number;
}

/** Functions here change a climb in place. */
export interface Climb {
  gainM: number;
  heightM: number | null;
  /** The bottom of the coming rise, or the top so far of the present one. */
  turnM: number;
  rising: boolean;
  onTerrain: boolean;
  altimeter: Altimeter | null;
  /** What GPS reads above the height shown: its datum, and its drift while the walker stood. */
  offsetM: number;
  stoodS: number;
}

interface Footfall {
  t: number;
  movedM: number;
  terrainM: number | null;
  altitudeM: number | null;
}

const LEAST_TERRAIN_RISE_M = 2;
const LEAST_GPS_RISE_M = 12;
const LEAST_SMOOTHING_S = 10;
const STEEPEST = 0.6;
const JITTER_MEMORY = 20;
/** By now the filter has caught up with the walker, and any further change is drift. */
const CAUGHT_UP_S = 45;

export function beginClimb(gainM = 0, offsetM = 0): Climb {
  return {
    gainM,
    heightM: null,
    turnM: 0,
    rising: false,
    onTerrain: false,
    altimeter: null,
    offsetM,
    stoodS: 0,
  };
}

function read(before: Altimeter | null, t: number, altitudeM: number): Altimeter {
  if (!before)
    return {
      t,
      levelM: altitudeM,
      leastRiseM: LEAST_GPS_RISE_M,
      lastM: altitudeM,
      lastRiseM: 0,
      jitterM: 0,
      count: 0,
    };
  const riseM = altitudeM - before.lastM;
  // A slope repeats its last rise; noise does not.
  const missM = Math.min(Math.abs(riseM), Math.abs(riseM - before.lastRiseM));
  const count = Math.min(before.count + 1, JITTER_MEMORY);
  // Trouble is believed sooner than calm.
  const memory = missM > before.jitterM ? Math.min(count, JITTER_MEMORY / 2) : count;
  const jitterM = before.jitterM + (missM - before.jitterM) / memory;
  const share = 1 - Math.exp(-(t - before.t) / 1000 / (LEAST_SMOOTHING_S + 5 * jitterM));
  // The first reading is no better than the next few, so they outweigh it sooner.
  const weight = Math.max(share, 1 / (count + 1) ** 1.5);
  const levelM = before.levelM + (altitudeM - before.levelM) * weight;
  // Jittery heights also drift more, and some of their jitter gets through the filter.
  const leastRiseM = LEAST_GPS_RISE_M + Math.min(3 * jitterM, 4) + 3 * jitterM * Math.sqrt(share);
  return { t, levelM, leastRiseM, lastM: altitudeM, lastRiseM: riseM, jitterM, count };
}

export function addFootfall(climb: Climb, { t, movedM, terrainM, altitudeM }: Footfall): void {
  const before = climb.altimeter;
  const altimeter = altitudeM === null ? before : read(before, t, altitudeM);
  climb.altimeter = altimeter;
  if (movedM > 0) climb.stoodS = 0;
  else if (before && altimeter) {
    if (climb.stoodS > CAUGHT_UP_S) climb.offsetM += altimeter.levelM - before.levelM;
    climb.stoodS += (altimeter.t - before.t) / 1000;
  }

  if (terrainM !== null) {
    if (altimeter) climb.offsetM = altimeter.levelM - terrainM;
    if (climb.onTerrain) moveTo(climb, terrainM, LEAST_TERRAIN_RISE_M);
    else restartAt(climb, terrainM);
  } else if (altimeter) {
    if (!before && climb.heightM !== null) climb.offsetM = altimeter.levelM - climb.heightM;
    const readM = altimeter.levelM - climb.offsetM;
    if (climb.heightM === null) return restartAt(climb, readM);
    const mostM = STEEPEST * movedM;
    const heightM = bounded(readM, climb.heightM - mostM, climb.heightM + mostM);
    moveTo(climb, heightM, altimeter.leastRiseM);
  }
  climb.onTerrain = terrainM !== null;
}

/** Until the walker first sets off, a change of height is the receiver settling. */
export function settleHeight(climb: Climb, gainM: number): void {
  const { altimeter, onTerrain } = climb;
  const heightM = altimeter && !onTerrain ? altimeter.levelM - climb.offsetM : climb.heightM;
  if (heightM !== null) restartAt(climb, heightM);
  climb.gainM = gainM;
  climb.stoodS = 0;
}

function restartAt(climb: Climb, heightM: number): void {
  climb.heightM = climb.turnM = heightM;
  climb.rising = false;
}

function moveTo(climb: Climb, heightM: number, leastRiseM: number): void {
  climb.heightM = heightM;
  const riseM = heightM - climb.turnM;
  if (riseM > (climb.rising ? 0 : leastRiseM)) {
    climb.gainM += riseM;
    climb.turnM = heightM;
    climb.rising = true;
  } else if (riseM < (climb.rising ? -leastRiseM : 0)) restartAt(climb, heightM);
}
