import type { UseQueryResult } from '@tanstack/react-query';

import type { Course, TrackPoint, Walk } from '@core/model';
import { withDatabase } from '@data/database';
import { deleteWalk, readCourse, readTrack, readWalk, writeSetAside } from '@data/walks';

import { notify } from './notices';
import { releaseIfIdle, replaceSession, withSession } from './recordingSession';
import { changed, useStored } from './stored';

export interface WholeWalk {
  walk: Walk;
  track: TrackPoint[];
  course: Course | null;
}

export function useWholeWalk(id: string): UseQueryResult<WholeWalk | null> {
  return useStored('walks', ['whole walk', id], () =>
    withDatabase(async (db) => {
      const walk = await readWalk(db, id);
      return walk && { walk, track: await readTrack(db, id), course: await readCourse(db, id) };
    }),
  );
}

/** Leaves an unsaved walk for later: it stays on the Walk tab, but a launch no longer opens it. */
export async function setWalkAside(id: string): Promise<void> {
  if (await withDatabase((db) => writeSetAside(db, id)))
    notify('Not saved yet. It waits on the Walk tab.');
}

/** Nothing of a removed walk is kept, whether it was saved or not. */
export function removeWalk(id: string): Promise<void> {
  return withSession(async (session) => {
    await withDatabase((db) => deleteWalk(db, id));
    if (session?.walk.id === id) replaceSession(null);
    changed('walks');
    await releaseIfIdle();
  });
}
