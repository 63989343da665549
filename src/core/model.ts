/** The records the app keeps. Lengths are metres, durations seconds, and `Iso` is a UTC instant. */
export type Iso = string;

export interface LatLon {
  lat: number;
  lon: number;
}

export type Bbox = [west: number, south: number, east: number, north: number];

export interface ProfilePoint {
  distM: number;
  eleM: number;
}

/** A line to walk, with its figures. */
export interface RouteShape {
  geometry: LatLon[];
  /** Each `i` for which geometry[i] to geometry[i + 1] was not walked. It adds no length. */
  skips: number[];
  lengthM: number;
  estDurationS: number;
  elevationProfile: ProfilePoint[] | null;
  gainM: number | null;
}

export interface Stop extends LatLon {
  id: string;
  label: string;
  order: number;
}

/** What a walk follows. A walk keeps its own copy, so routes can change or go without harming it. */
export interface Course extends RouteShape {
  name: string;
  stops: Stop[];
}

export interface Route extends Course {
  id: string;
  start: LatLon;
  /** The shape before any stop was added; null while there are no stops. */
  original: RouteShape | null;
  favorite: boolean;
  source: 'planned' | 'history';
  /** The walk this route was made from, which may since have been deleted. */
  sourceWalkId: string | null;
  createdAt: Iso;
  updatedAt: Iso;
}

export interface Split {
  /** Counts from 1. */
  km: number;
  /** Short of a whole unit only in the last split. */
  distanceM: number;
  durationS: number;
  paceSPerKm: number;
  gainM: number;
}

export type WalkState = 'recording' | 'paused' | 'finished' | 'saved' | 'discarded';

export interface Walk {
  id: string;
  routeId: string | null;
  /** The walk this one repeats, which may since have been deleted. */
  repeatsWalkId: string | null;
  reversed: boolean;
  startedAt: Iso;
  endedAt: Iso;
  distanceM: number;
  movingTimeS: number;
  elapsedS: number;
  gainM: number;
  steps: number | null;
  avgCadence: number | null;
  splits: Split[];
  state: WalkState;
}

export interface TrackPoint extends LatLon {
  /** Milliseconds since 1970. */
  t: number;
  ele: number | null;
  accuracyM: number;
  speedMps: number | null;
  /** The walker was standing here. */
  paused: boolean;
  /** Rises by one after ground that is neither counted nor drawn, such as a manual pause. */
  stretch: number;
  /** The walk's running totals at this point. */
  distanceM: number;
  movingS: number;
  gainM: number;
}

export type ReminderLeadMin = 0 | 15 | 30 | 60;

export interface ScheduledWalk {
  id: string;
  routeId: string;
  at: Iso;
  reminderLeadMin: ReminderLeadMin | null;
  notificationId: string | null;
  status: 'upcoming' | 'done' | 'missed';
}

export interface Goal {
  id: string;
  type: 'distance' | 'minutes' | 'walks';
  /** Metres, moving minutes or walks. */
  target: number;
  active: boolean;
  createdAt: Iso;
}

export interface OfflineArea {
  id: string;
  name: string;
  bbox: Bbox;
  bundled: boolean;
  sizeBytes: number;
  status: 'queued' | 'downloading' | 'ready' | 'failed';
  progress: number;
  downloadedAt: Iso | null;
}

export interface Place extends LatLon {
  id: string;
  name: string;
}

export type Units = 'km' | 'mi';

export type Target = { mode: 'time'; minutes: number } | { mode: 'distance'; metres: number };

export interface Settings {
  units: Units;
  autoPause: boolean;
  voiceUpdates: boolean;
  /** The chosen voice; null leaves the choice among installed voices to the app. */
  voiceId: string | null;
  weekStart: 'mon' | 'sun';
  lastTarget: Target;
}

export interface Entitlement {
  unlimited: boolean;
  expiresAt: Iso | null;
  lastCheckedAt: Iso;
}
