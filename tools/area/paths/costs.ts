import type { Segment, Vertex } from './segments';
import type { Setting } from './surroundings';

const GREEN_FACTOR = 0.62;
const WATERSIDE_FACTOR = 0.75;
const CAR_PARK_FACTOR = 2.2;
/** The least that a metre costs beside a main road, and on one. */
const ROADSIDE_COST = 3.2;
const MAIN_ROAD_COST = 4;
/** Paid on stepping onto a main road and again on leaving it, so twice for a crossing. */
const KERB_TOLL = 15;

const isOnMainRoad = ({ segments }: Vertex): boolean => segments.some(({ rule }) => rule.mainRoad);

/** A segment's length, weighted by how little a walker would enjoy it. */
export function costOf(segment: Segment, setting: Setting): number {
  const { rule, lengthM, toll, from, to } = segment;
  let perMetre = rule.cost;
  if (setting.green) perMetre *= GREEN_FACTOR;
  if (setting.waterside) perMetre *= WATERSIDE_FACTOR;
  if (setting.carPark) perMetre *= CAR_PARK_FACTOR;
  if (setting.roadside) perMetre = Math.max(perMetre, ROADSIDE_COST);
  if (rule.mainRoad) perMetre = Math.max(perMetre, MAIN_ROAD_COST);
  const kerbs = rule.mainRoad ? 0 : [from, to].filter(isOnMainRoad).length;
  return perMetre * lengthM + toll + kerbs * KERB_TOLL;
}
