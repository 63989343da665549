/** What a right-angle turn costs; a metre of quiet street costs about 5. It keeps a walk from zigzagging. */
const RIGHT_ANGLE_COST = 28;
/** A bend of less than this share of a right angle is simply following the path. */
const FREE_BEND = 0.3;

/**
 * The cost of going from one arc on to the next. Index it with the difference, modulo 256, between
 * the heading of the way on and the heading of the way back, so that 128 is straight ahead.
 */
export const TURN_COSTS = Float32Array.from({ length: 256 }, (_, difference) => {
  const bend = Math.max(0, Math.abs(difference - 128) / 64 - FREE_BEND) / (1 - FREE_BEND);
  return RIGHT_ANGLE_COST * bend * Math.max(1, bend);
});
