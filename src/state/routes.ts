import type { UseQueryResult } from '@tanstack/react-query';
import { nanoid } from 'nanoid/non-secure';
import pLimit from 'p-limit';
import { create } from 'zustand';

import type { Course, Route } from '@core/model';
import { Refusal } from '@core/refusal';
import { reverseRoute } from '@core/route/editing';
import { withDatabase } from '@data/database';
import { listRoutes, readRoute, removeRoute, writeRoute, type RouteSummary } from '@data/routes';

import { cancelSchedulesOfRoute } from './schedule';
import { changed, useStored } from './stored';

interface NewRoute extends Pick<Route, 'source' | 'sourceWalkId'> {
  course: Course;
}

/**
 * The loops on offer. Each is a whole route with its id, so it is opened and edited like any
 * other, and saving it only has to store it.
 */
export const useDrafts = create<{ drafts: Route[] }>(() => ({ drafts: [] }));

// Each change starts from the result of the one before, however quickly they are asked for.
const inTurn = pLimit(1);

export function draftRoute({ course, source, sourceWalkId }: NewRoute): Route {
  const { name, stops, geometry, skips, lengthM, estDurationS, elevationProfile, gainM } = course;
  const now = new Date().toISOString();
  return {
    ...{ name, stops, geometry, skips, lengthM, estDurationS, elevationProfile, gainM },
    id: nanoid(),
    start: geometry[0]!,
    original: null,
    favorite: false,
    source,
    sourceWalkId,
    createdAt: now,
    updatedAt: now,
  };
}

async function store(route: Route): Promise<void> {
  await withDatabase((db) => writeRoute(db, route));
  changed('routes');
}

function updateDraft(id: string, patch: Partial<Route>): void {
  useDrafts.setState(({ drafts }) => ({
    drafts: drafts.map((draft) => (draft.id === id ? { ...draft, ...patch } : draft)),
  }));
}

export async function createRoute(fields: NewRoute): Promise<Route> {
  const route = draftRoute(fields);
  await store(route);
  return route;
}

/** A stored route is stored again. A draft stays a draft, unless `save` is set. */
export function changeRoute(
  id: string,
  change: (route: Route) => Partial<Route> | Promise<Partial<Route>>,
  { save = false } = {},
): Promise<Route> {
  return inTurn(async () => {
    const stored = await withDatabase((db) => readRoute(db, id));
    const before = stored ?? useDrafts.getState().drafts.find((draft) => draft.id === id);
    if (!before) throw new Refusal('This route was deleted.');
    const patch = { ...(await change(before)), updatedAt: new Date().toISOString() };
    const route = { ...before, ...patch };
    if (stored || save) await store(route);
    updateDraft(id, patch);
    return route;
  });
}

export function saveRoute(id: string): Promise<Route> {
  return changeRoute(id, () => ({}), { save: true });
}

export function renameRoute(id: string, name: string): Promise<Route> {
  return changeRoute(id, () => ({ name }), { save: true });
}

export function toggleFavorite(id: string): Promise<Route> {
  return changeRoute(id, ({ favorite }) => ({ favorite: !favorite }), { save: true });
}

export function turnRoute(id: string): Promise<Route> {
  return changeRoute(id, reverseRoute);
}

/** Walks along the route keep their own copy of it. */
export function deleteRoute(id: string): Promise<void> {
  return inTurn(async () => {
    await cancelSchedulesOfRoute(id);
    await withDatabase((db) => removeRoute(db, id));
    updateDraft(id, { favorite: false });
    changed('routes', 'schedule');
  });
}

export function useStoredRoute(id: string): UseQueryResult<Route | null> {
  return useStored('routes', ['route', id], () => withDatabase((db) => readRoute(db, id)));
}

export function useRoutes({ favoritesOnly = false } = {}): UseQueryResult<RouteSummary[]> {
  return useStored('routes', ['list', favoritesOnly], () =>
    withDatabase((db) => listRoutes(db, { favoritesOnly })),
  );
}
