import type { Segment, Vertex } from './segments';
import type { Setting } from './surroundings';

const GREEN_FACTOR = 0.3;
const WATERSIDE_FACTOR = 0.65;
/** Scenery discounts only this much of a metre's cost, so steps and driveways stay dear in a park. */
const SCENIC_PART = 2;
/** Added to each metre outside green space, and in part along water: what draws a walk to a park. */
const GRAY_COST = 3;
const WATERSIDE_GRAY_SHARE = 0.4;
const CAR_PARK_FACTOR = 2.2;
/** The least that a metre costs beside a main road, and on one. */
const ROADSIDE_COST = 9;
const MAIN_ROAD_COST = 14;
/** Paid on stepping onto a main road and again on leaving it, so twice for a crossing. */
const KERB_TOLL = 25;

const isOnMainRoad = ({ segments }: Vertex): boolean => segments.some(({ rule }) => rule.mainRoad);

/** A segment's length, weighted by how little a walker would enjoy it. */
export function costOf(segment: Segment, setting: Setting): number {
  const { rule, lengthM, toll, from, to } = segment;
  const scenery = (setting.green ? GREEN_FACTOR : 1) * (setting.waterside ? WATERSIDE_FACTOR : 1);
  let perMetre = rule.cost - Math.min(rule.cost, SCENIC_PART) * (1 - scenery);
  if (setting.carPark) perMetre *= CAR_PARK_FACTOR;
  if (!setting.green) perMetre += GRAY_COST * (setting.waterside ? WATERSIDE_GRAY_SHARE : 1);
  if (setting.roadside) perMetre = Math.max(perMetre, ROADSIDE_COST);
  if (rule.mainRoad) perMetre = Math.max(perMetre, MAIN_ROAD_COST);
  const kerbs = rule.mainRoad ? 0 : [from, to].filter(isOnMainRoad).length;
  return perMetre * lengthM + toll + kerbs * KERB_TOLL;
}
