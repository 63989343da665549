/** What the builder writes into tiles and the page's style reads. See docs/map.md. */

export const TILE_ZOOMS = { overview: { min: 8, max: 12 }, detail: { min: 13, max: 15 } };

export const TILE_LAYERS = [
  'ground',
  'land',
  'relief',
  'contour',
  'water',
  'stream',
  'building',
  'barrier',
  'tree',
  'way',
  'label',
] as const;
export type TileLayer = (typeof TILE_LAYERS)[number];

export type LandKind =
  | 'park'
  | 'grass'
  | 'wood'
  | 'scrub'
  | 'wetland'
  | 'cemetery'
  | 'garden'
  | 'pitch'
  | 'farm'
  | 'sand'
  | 'campus'
  | 'works'
  | 'plaza';

export type WayKind =
  | 'motorway'
  | 'main'
  | 'through'
  | 'street'
  | 'service'
  | 'pedestrian'
  | 'path'
  | 'trail'
  | 'sidewalk'
  | 'steps'
  | 'rail';

export type SpotKind =
  | 'peak'
  | 'viewpoint'
  | 'station'
  | 'cafe'
  | 'pub'
  | 'toilets'
  | 'tap'
  | 'playground'
  | 'landmark'
  | 'worship'
  | 'hospital';

export type LabelKind = 'city' | 'town' | 'district' | 'locality' | 'park' | 'water' | SpotKind;
