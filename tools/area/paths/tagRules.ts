import type { Tags } from '../osm';

/** What a way's own tags say about walking it. */
export interface WayRule {
  /** The cost of a metre, before its surroundings are counted. */
  cost: number;
  /** A cost for using the way at all, in the same unit. */
  toll: number;
  /** Lawful, but not for passers-by: customers only, ticketed, or the like. */
  enclosed: boolean;
  /** A street or a signed right of way, which stays public whatever grounds it crosses. */
  thoroughfare: boolean;
  mainRoad: boolean;
  steps: boolean;
  /** A bridge or a tunnel, whose height is not the terrain's. */
  offGround: boolean;
  /** In a tunnel or a building, where the scenery outside counts for nothing. */
  roofed: boolean;
  /** Serves parked cars, and is dropped where it leads nowhere. */
  driveway: boolean;
}

const COST_BY_HIGHWAY: Record<string, number> = {
  path: 1.4,
  track: 1.4,
  bridleway: 1.4,
  footway: 1.5,
  pedestrian: 1.5,
  living_street: 1.6,
  residential: 1.8,
  cycleway: 1.9,
  unclassified: 2,
  road: 2.2,
  service: 2.6,
  tertiary: 3.2,
  steps: 5,
  platform: 4,
  secondary: 11,
  primary: 12,
  trunk: 14,
  corridor: 8,
  elevator: 8,
};
const SIDEWALK_COST = 1.8;
const DRIVEWAY_COST = 8;
const INDOOR_COST = 20;
/** For a kind of way that is not listed above but is signed for walkers. */
const UNLISTED_COST = 3;
const TUNNEL_FACTOR = 4;
/** Following the outline of a square is a longer way than anyone would take across it. */
const OUTLINE_FACTOR = 1.5;
const NO_SIDEWALK_FACTOR = 1.5;
const FAST_KMH = 70;
const KMH_PER_MPH = 1.609;
const TOLLS = { steps: 50, crossing: 25, tunnel: 150, indoor: 300, ford: 200 };

const NEVER =
  /^(motorway|construction|proposed|planned|raceway|bus_guideway|abandoned|disused|razed|via_ferrata|no$)/;
const CLOSED = /^(no|private|military|use_sidepath)$/;
const SIGNED_OPEN = /^(yes|designated|permissive|official)$/;
const BY_ADMISSION = /^(customers|permit|members|residents|employees|restricted|delivery)$/;
const SCRAMBLE = /^(demanding_mountain|alpine|demanding_alpine|difficult_alpine)_hiking$/;
const MAIN_ROAD = /^(trunk|primary|secondary)$/;
const STREET = /^(living_street|residential|unclassified|tertiary|secondary|primary|trunk)$/;
const FOR_CARS =
  /^(driveway|parking_aisle|parking|drive-through|garages|emergency_access|bus|taxi)$/;
const TICKET_BARRIER = /^(turnstile|full-height_turnstile|ticket.*|border_control)$/;
const SOLID_BARRIER = /^(wall|fence|hedge)$/;

const has = (value: string | undefined): boolean => value !== undefined && value !== 'no';
const accessOnFoot = (tags: Tags): string => tags.foot ?? tags.access ?? '';
const isClosed = (tags: Tags): boolean => CLOSED.test(accessOnFoot(tags)) || tags.locked === 'yes';
const needsAdmission = (tags: Tags): boolean =>
  BY_ADMISSION.test(accessOnFoot(tags)) || tags.fee === 'yes';

function isFastWithNoSidewalk(tags: Tags): boolean {
  const limit = tags.maxspeed ?? '';
  const kmh = parseFloat(limit) * (limit.includes('mph') ? KMH_PER_MPH : 1);
  return tags.sidewalk === undefined ? kmh >= FAST_KMH : /^(no|none)$/.test(tags.sidewalk);
}

/** Null for a way that is never walked. Ferries and railways have no `highway` tag. */
export function ruleOf(tags: Tags): WayRule | null {
  const kind = tags.highway?.replace(/_link$/, '');
  if (!kind || NEVER.test(kind) || isClosed(tags) || SCRAMBLE.test(tags.sac_scale ?? ''))
    return null;
  const signedOpen = SIGNED_OPEN.test(tags.foot ?? '');
  const listed = Object.hasOwn(COST_BY_HIGHWAY, kind);
  if (!signedOpen && (!listed || tags.motorroad === 'yes')) return null;

  const mainRoad = MAIN_ROAD.test(kind);
  const steps = kind === 'steps';
  const driveway = kind === 'service' && FOR_CARS.test(tags.service ?? '');
  const indoor = has(tags.indoor) || kind === 'corridor' || kind === 'elevator';
  const tunnel = has(tags.tunnel) || tags.covered === 'yes';

  let cost = listed ? COST_BY_HIGHWAY[kind]! : UNLISTED_COST;
  if (tags.footway === 'sidewalk') cost = SIDEWALK_COST;
  if (driveway) cost = DRIVEWAY_COST;
  if (tags.area === 'yes') cost *= OUTLINE_FACTOR;
  if (mainRoad && isFastWithNoSidewalk(tags)) cost *= NO_SIDEWALK_FACTOR;
  if (tunnel) cost *= TUNNEL_FACTOR;
  if (indoor) cost = Math.max(cost, INDOOR_COST);

  let toll = 0;
  if (steps) toll += TOLLS.steps;
  if (tags.footway === 'crossing') toll += TOLLS.crossing;
  if (has(tags.ford)) toll += TOLLS.ford;
  if (indoor || tunnel) toll += indoor ? TOLLS.indoor : TOLLS.tunnel;

  return {
    cost,
    toll,
    enclosed: needsAdmission(tags) || tags.golf === 'cartpath',
    thoroughfare: STREET.test(kind) || tags.foot === 'designated' || has(tags.designation),
    mainRoad,
    steps,
    offGround: has(tags.bridge) || (has(tags.tunnel) && tags.tunnel !== 'building_passage'),
    roofed: indoor || tunnel,
    driveway,
  };
}

/** Whether a node stops everyone, stops passers-by, or stops no one. */
export function barrierOf(tags: Tags): 'shut' | 'admission' | null {
  if (!tags.barrier && !tags.entrance) return null;
  if (isClosed(tags) || tags.entrance === 'emergency') return 'shut';
  if (SIGNED_OPEN.test(accessOnFoot(tags)) && tags.fee !== 'yes') return null;
  const kind = tags.barrier ?? '';
  return needsAdmission(tags) || TICKET_BARRIER.test(kind) || SOLID_BARRIER.test(kind)
    ? 'admission'
    : null;
}

export type Ground = 'green' | 'water' | 'carPark' | 'enclosed';

const GREEN =
  /^(park|nature_reserve|common|garden|village_green|recreation_ground|forest|wood|meadow|grass|grassland|heath|scrub)$/;
const TICKETED = /^(zoo|theme_park|aquarium|water_park)$/;
const KEEP_OUT = /^(construction|military|quarry|landfill)$/;

function isEnclosed(tags: Tags): boolean {
  if (tags.amenity === 'parking' || tags.fee === 'no') return false;
  const isGrounds = [tags.leisure, tags.tourism, tags.landuse, tags.historic].some(has);
  return (
    TICKETED.test(tags.tourism ?? tags.leisure ?? '') ||
    KEEP_OUT.test(tags.landuse ?? '') ||
    // A cemetery that is a sight, such as Highgate, sells tickets.
    (tags.landuse === 'cemetery' && tags.tourism === 'attraction') ||
    (isGrounds && needsAdmission(tags)) ||
    (has(tags.leisure) && isClosed(tags))
  );
}

/** What a polygon means for the paths in or next to it. */
export function groundsOf(tags: Tags): Ground[] {
  const grounds: Ground[] = [];
  if ([tags.leisure, tags.landuse, tags.natural].some((value) => GREEN.test(value ?? '')))
    grounds.push('green');
  const isWater = tags.natural === 'water' || /^(riverbank|dock)$/.test(tags.waterway ?? '');
  if (isWater && tags.amenity !== 'fountain' && !has(tags.covered)) grounds.push('water');
  if (tags.amenity === 'parking' && tags.parking !== 'underground') grounds.push('carPark');
  if (isEnclosed(tags)) grounds.push('enclosed');
  return grounds;
}

/** A line of water that can be seen from a path beside it. */
export function isShore(tags: Tags): boolean {
  const isWater = tags.natural === 'coastline' || /^(river|canal)$/.test(tags.waterway ?? '');
  return isWater && !has(tags.tunnel);
}

/** A road whose noise spoils a path beside it. */
export function isLoud(tags: Tags): boolean {
  const kind = tags.highway?.replace(/_link$/, '') ?? '';
  return (MAIN_ROAD.test(kind) || kind === 'motorway') && !has(tags.tunnel);
}
