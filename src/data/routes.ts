import type { SQLiteDatabase } from 'expo-sqlite';

import type { Route } from '@core/model';
import { sketchOf } from '@core/track/sketch';

/** What a list shows of a route. */
export interface RouteSummary extends Pick<
  Route,
  'id' | 'name' | 'favorite' | 'lengthM' | 'estDurationS' | 'gainM'
> {
  sketch: string;
}

type JsonField = 'stops' | 'skips' | 'geometry' | 'elevationProfile' | 'original';
type Row<T> = Omit<T, 'favorite'> & { favorite: number };
type RouteRow = Row<Omit<Route, JsonField | 'start'>> & Record<JsonField, string>;

const SUMMARY_COLUMNS =
  'id, name, favorite, length_m AS lengthM, est_duration_s AS estDurationS, gain_m AS gainM';
const ROUTE_COLUMNS = `${SUMMARY_COLUMNS}, source, source_walk_id AS sourceWalkId,
  created_at AS createdAt, updated_at AS updatedAt,
  stops, skips, geometry, elevation_profile AS elevationProfile, original`;

function routeFrom(row: RouteRow): Route {
  const geometry = JSON.parse(row.geometry);
  return {
    ...row,
    favorite: row.favorite === 1,
    start: geometry[0],
    geometry,
    stops: JSON.parse(row.stops),
    skips: JSON.parse(row.skips),
    elevationProfile: JSON.parse(row.elevationProfile),
    original: JSON.parse(row.original),
  };
}

export async function readRoute(db: SQLiteDatabase, id: string): Promise<Route | null> {
  const row = await db.getFirstAsync<RouteRow>(
    `SELECT ${ROUTE_COLUMNS} FROM routes WHERE id = ?`,
    id,
  );
  return row && routeFrom(row);
}

/** The newest route made from a walk. */
export async function findRouteOfWalk(db: SQLiteDatabase, walkId: string): Promise<Route | null> {
  const row = await db.getFirstAsync<RouteRow>(
    `SELECT ${ROUTE_COLUMNS} FROM routes WHERE source_walk_id = ? ORDER BY rowid DESC LIMIT 1`,
    walkId,
  );
  return row && routeFrom(row);
}

/** Newest first. */
export async function listRoutes(
  db: SQLiteDatabase,
  { favoritesOnly = false } = {},
): Promise<RouteSummary[]> {
  const rows = await db.getAllAsync<Row<RouteSummary>>(
    `SELECT ${SUMMARY_COLUMNS}, sketch FROM routes WHERE favorite >= ? ORDER BY created_at DESC`,
    Number(favoritesOnly),
  );
  return rows.map((row) => ({ ...row, favorite: row.favorite === 1 }));
}

/** Updates in place: REPLACE would delete the row first, and its scheduled walks with it. */
export async function writeRoute(db: SQLiteDatabase, route: Route): Promise<void> {
  const row = {
    id: route.id,
    name: route.name,
    favorite: Number(route.favorite),
    source: route.source,
    source_walk_id: route.sourceWalkId,
    length_m: route.lengthM,
    est_duration_s: route.estDurationS,
    gain_m: route.gainM,
    created_at: route.createdAt,
    updated_at: route.updatedAt,
    sketch: sketchOf(route.geometry),
    stops: JSON.stringify(route.stops),
    skips: JSON.stringify(route.skips),
    geometry: JSON.stringify(route.geometry),
    elevation_profile: JSON.stringify(route.elevationProfile),
    original: JSON.stringify(route.original),
  };
  const columns = Object.keys(row);
  await db.runAsync(
    `INSERT INTO routes (${columns}) VALUES (${columns.map(() => '?')})
     ON CONFLICT (id) DO UPDATE SET ${columns.slice(1).map((name) => `${name} = excluded.${name}`)}`,
    Object.values(row),
  );
}

export async function removeRoute(db: SQLiteDatabase, id: string): Promise<void> {
  await db.runAsync('DELETE FROM routes WHERE id = ?', id);
}
