import type { Course, LatLon, Route, Walk } from '@core/model';
import { Refusal } from '@core/refusal';
import { courseFromTrack } from '@core/route/fromTrack';
import { nameOfWalk } from '@core/track/history';
import { withDatabase } from '@data/database';
import { type HistoryPage, readHistory, readOriginal } from '@data/history';
import { findRouteOfWalk } from '@data/routes';
import { readCourse, readTrack, readWalk } from '@data/walks';
import { currentPosition } from '@lib/location';
import type { UseQueryResult } from '@tanstack/react-query';
import type { SQLiteDatabase } from 'expo-sqlite';
import { useRef } from 'react';

import { createRoute, renameRoute } from './routes';
import { useSettings } from './settings';
import { useStored } from './stored';

const FIRST_PAGE = 40;

/** The newest saved walks. Each `readOlder` doubles their number, and keeps them on show meanwhile. */
export function useHistory(): { query: UseQueryResult<HistoryPage>; readOlder: () => void } {
  const weekStart = useSettings((settings) => settings.weekStart);
  const count = useRef(FIRST_PAGE);
  const query = useStored('walks', ['history', weekStart], () =>
    withDatabase((db) => readHistory(db, count.current, weekStart)),
  );
  const readOlder = (): void => {
    if (!query.data?.hasOlder) return;
    count.current = 2 * query.data.walks.length;
    void query.refetch();
  };
  return { query, readOlder };
}

export function useOriginal(walk: Walk): UseQueryResult<Walk | null> {
  return useStored('walks', ['original', walk.id], () =>
    withDatabase((db) => readOriginal(db, walk)),
  );
}

async function readCourseOfWalk(db: SQLiteDatabase, id: string): Promise<Course> {
  const walk = await readWalk(db, id);
  if (!walk) throw new Refusal('This walk was deleted.');
  const route = await findRouteOfWalk(db, id);
  const followed = await readCourse(db, id);
  return courseFromTrack(await readTrack(db, id), route?.name ?? nameOfWalk(walk), followed?.stops);
}

/** The course that a walk took, made afresh from its track and stored nowhere. */
export function useCourseOfWalk(id: string): UseQueryResult<Course> {
  return useStored([], ['course of walk', id], () =>
    withDatabase((db) => readCourseOfWalk(db, id)),
  );
}

/** Where the phone is, if it can tell without asking for permission. */
export function useKnownPosition(): LatLon | null {
  const { data } = useStored([], ['known position'], () => currentPosition({ ask: false }));
  return typeof data === 'object' ? data : null;
}

/** A walk has one route, however often it is saved or scheduled. `name` names or renames it. */
export async function keepAsRoute(walkId: string, name?: string): Promise<Pick<Route, 'id'>> {
  const route = await withDatabase((db) => findRouteOfWalk(db, walkId));
  if (route && name) await renameRoute(route.id, name);
  if (route) return route;
  const course = await withDatabase((db) => readCourseOfWalk(db, walkId));
  return createRoute({
    course: { ...course, name: name ?? course.name },
    source: 'history',
    sourceWalkId: walkId,
  });
}

/** The name to offer for a walk's route. It refuses a walk too short to make one. */
export async function suggestRouteName(walkId: string): Promise<string> {
  return (await withDatabase((db) => readCourseOfWalk(db, walkId))).name;
}
