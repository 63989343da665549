import type { LatLon } from '../model';
import type { Badge } from './drawing';
import type { Carried } from './messages';
import type { LineLook, MapInk, MapTheme } from './scene';
import type { Stage } from './stage';

/** How lines and markers look. The page and the plain map both draw from this. */

export const CREDIT = '© OpenStreetMap contributors';
export const GRID_DP = 48;
export const CASING_DP = 1.4;
export const ARROW_SPACING_DP = 64;
/** A chevron pointing east, inside a square of `ARROW_DP`. */
export const ARROW_PATH = 'M6.5 4.2L11.3 9L6.5 13.8';
export const ARROW_DP = 18;

/** The ground where there is no data. */
export const BLANK = {
  light: { ground: '#EBE6D8', grid: '#D3CCB9' },
  dark: { ground: '#0A0C09', grid: '#242A22' },
};

const WIDTH_DP: Record<LineLook, number> = {
  walked: 4,
  skipped: 4,
  loop0: 5,
  loop1: 5,
  loop2: 5,
  ahead: 6,
  track: 4,
  wayBack: 5,
};

interface Stroke {
  color: string;
  width: number;
  /** Null for a dotted line. */
  casing: string | null;
}

export function strokeOf(look: LineLook, dimmed: boolean, { inks }: MapTheme): Stroke {
  const dotted = look === 'skipped' || look === 'wayBack';
  const casing = dimmed || look === 'walked' ? inks.card : inks.casing;
  return { color: inks[look], width: dimmed ? 3 : WIDTH_DP[look], casing: dotted ? null : casing };
}

/** A disc, or a square, centred on a place. */
export interface Pin {
  at: LatLon;
  size: number;
  square: boolean;
  fill: string;
  ring: string;
  ink: string;
  /** Inside the disc. With none, a dot of `ink` is drawn. */
  text: string;
  /** Underneath it. */
  caption: string;
}

type Marker = Carried<'markers'>['markers'][number];

const MARKER_PINS: Record<Marker['look'], { size: number; fill: MapInk }> = {
  place: { size: 18, fill: 'place' },
  finish: { size: 20, fill: 'ink' },
  start: { size: 24, fill: 'start' },
  stop: { size: 26, fill: 'ink' },
};
const BADGE_INKS: Partial<Record<LineLook, MapInk>> = {
  loop0: 'onLoop0',
  loop1: 'onLoop1',
  loop2: 'onLoop2',
};

function pin(at: LatLon, size: number, fill: string, { inks }: MapTheme): Pin {
  return { at, size, fill, square: false, ring: inks.card, ink: inks.card, text: '', caption: '' };
}

function markerPin({ at, look, label = '' }: Marker, theme: MapTheme): Pin {
  const { size, fill } = MARKER_PINS[look];
  const words = look === 'stop' && label.length <= 2 ? { text: label } : { caption: label };
  return { ...pin(at, size, theme.inks[fill], theme), square: look === 'finish', ...words };
}

function badgePin({ at, text, look, dimmed }: Badge, theme: MapTheme): Pin {
  const ink = theme.inks[BADGE_INKS[look] ?? 'card'];
  return { ...pin(at, dimmed ? 24 : 30, theme.inks[look], theme), ink, text };
}

/** The pins that stay where they are, lowest first. */
export function fixedPins({ drawing, markers }: Stage, theme: MapTheme): Pin[] {
  return [
    ...drawing.badges().map((badge) => badgePin(badge, theme)),
    ...markers.map((marker) => markerPin(marker, theme)),
  ];
}

export function cursorPin(at: LatLon, theme: MapTheme): Pin {
  return { ...pin(at, 20, theme.inks.card, theme), ring: theme.inks.ink, ink: theme.inks.track };
}

export function walkerPin(at: LatLon, theme: MapTheme): Pin {
  const { walker } = theme.inks;
  return { ...pin(at, 20, walker, theme), ring: '#FFFFFF', ink: walker };
}
