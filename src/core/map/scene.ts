import type { Bbox, LatLon, Units } from '../model';

export const LINE_LOOKS = [
  'walked',
  'skipped',
  'loop2',
  'loop1',
  'loop0',
  'ahead',
  'track',
  'wayBack',
] as const;
export const MARKER_LOOKS = ['place', 'finish', 'start', 'stop'] as const;
export const SHAPE_LOOKS = ['offered', 'stored'] as const;

/** A look later in `LINE_LOOKS` is drawn over an earlier one. */
export type LineLook = (typeof LINE_LOOKS)[number];

export interface MapLine {
  id: string;
  /**
   * A new array is compared whole with the last. The same array may have grown or changed at its
   * end, and only that end is compared. Either way, only what differs is sent.
   */
  points: readonly LatLon[];
  look: LineLook;
  /** Each `i` for which points[i] to points[i + 1] is drawn as skipped. It adds no length. */
  skips?: readonly number[];
  arrows?: boolean;
  dimmed?: boolean;
  /** The first metres are drawn as walked. */
  walkedM?: number;
  /** A character or two, set on the line where it is farthest from the other lines. */
  badge?: string;
}

export interface MapMarker {
  id: string;
  at: LatLon;
  look: (typeof MARKER_LOOKS)[number];
  /** A stop's number goes inside it. Any other text goes underneath. */
  label?: string;
}

export interface MapWalker {
  at: LatLon;
  accuracyM?: number;
  headingDeg?: number;
}

export interface MapShape {
  id: string;
  ring: readonly LatLon[];
  look: (typeof SHAPE_LOOKS)[number];
}

/** Without a zoom, the map keeps the one it has. Zoom 15 shows about 600 m across a phone. */
export type MapCamera = { fit: Bbox } | { centre: LatLon; zoom?: number };

/** How much of each edge is hidden behind cards and bars, in dp. */
export interface MapPadding {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

export type TileSource = 'detail' | 'overview';

export const MAP_INKS = [
  ...LINE_LOOKS,
  'onLoop0',
  'onLoop1',
  'onLoop2',
  'casing',
  'card',
  'ink',
  'start',
  'place',
  'walker',
] as const;
export type MapInk = (typeof MAP_INKS)[number];

export interface MapTheme {
  dark: boolean;
  units: Units;
  inks: Record<MapInk, string>;
}

/** Everything a map shows besides its tiles. */
export interface Scene {
  theme: MapTheme;
  padding: MapPadding;
  /** Rings around the ground that has stored data, or null until they are known. */
  coverage: readonly (readonly LatLon[])[] | null;
  shapes: readonly MapShape[];
  lines: readonly MapLine[];
  markers: readonly MapMarker[];
  walker: MapWalker | null;
  selection: Bbox | null;
  /** Taps mean something here, so a double tap must not also zoom. */
  takesTaps: boolean;
}
