// Moves a recording between memory and the database. It keeps nothing of its own.
import type { SQLiteDatabase } from 'expo-sqlite';
import { nanoid } from 'nanoid/non-secure';

import { prepareGuide } from '@core/following/guide';
import { metresBetween } from '@core/geo/measure';
import type { Course, LatLon, Settings, TrackPoint, Walk } from '@core/model';
import { summarize } from '@core/recording/readout';
import { beginRecording, phaseOf, type Context } from '@core/recording/recording';
import { Refusal } from '@core/refusal';
import {
  beginJournal,
  marksAfter,
  reopenJournal,
  type Journal,
  type Write,
} from '@core/session/journal';
import { measuredFromTrack, measuredOf, type Measured } from '@core/session/measured';
import { sketchOf } from '@core/track/sketch';
import { heightsAround } from '@data/areaPackages';
import { inTransaction, withDatabase } from '@data/database';
import { deleteRecording, readRecording, putCheckpoint, writeEntry } from '@data/recording';
import { appendTrack } from '@data/track';
import {
  insertWalk,
  readCourse,
  readTrack,
  readWalk,
  writeLiveState,
  writeMeasured,
} from '@data/walks';

export interface WalkRequest {
  course?: Course;
  routeId?: string | null;
  repeatsWalkId?: string | null;
  reversed?: boolean;
}

export interface Session {
  /** As it was when the session was opened: its figures are not kept up. */
  walk: Walk;
  course: Course | null;
  journal: Journal;
  context: Context;
  /** Where `context` last got its terrain. */
  terrainAt: LatLon | null;
}

const TERRAIN_REACH_M = 200;

const contextFor = (course: Course | null): Context => ({
  heightAt: () => null,
  guide: course && prepareGuide(course),
});

/** Gets the terrain around `near`. Without any, the walk goes on with the receiver's heights. */
export async function loadTerrain(
  session: Pick<Session, 'context' | 'terrainAt'>,
  near: LatLon | null,
): Promise<void> {
  const { context, terrainAt } = session;
  if (!near || (terrainAt && metresBetween(terrainAt, near) < TERRAIN_REACH_M)) return;
  const heightAt = await heightsAround(near).catch(() => context.heightAt);
  session.context = { ...context, heightAt };
  session.terrainAt = near;
}

/** Stores a new walk, which takes the place of any recording that is stored. */
export async function createSession(
  { course, routeId = null, repeatsWalkId = null, reversed = false }: WalkRequest,
  startT: number,
  { autoPause, units }: Settings,
): Promise<Session> {
  const context = contextFor(course ?? null);
  const { journal, checkpoint } = beginJournal(beginRecording({ startT, autoPause, units }));
  const walk: Walk = {
    id: nanoid(),
    routeId,
    repeatsWalkId,
    reversed,
    startedAt: new Date(startT).toISOString(),
    state: 'recording',
    ...measuredFromTrack(startT, []),
  };
  await inTransaction(async (db) => {
    await insertWalk(db, walk, { course });
    await putCheckpoint(db, walk.id, checkpoint, []);
  });
  return { walk, course: course ?? null, journal, context, terrainAt: null };
}

async function writeFinished(
  db: SQLiteDatabase,
  id: string,
  measure: (track: TrackPoint[]) => Measured,
): Promise<void> {
  const track = await readTrack(db, id);
  await writeMeasured(db, id, measure(track), sketchOf(track));
  await writeLiveState(db, id, 'finished');
}

/** Reads the stored recording, but not its track. */
export async function loadSession(): Promise<Session | null> {
  const found = await withDatabase(async (db) => {
    const stored = await readRecording(db);
    const walk = stored && (await readWalk(db, stored.walkId));
    return walk && { ...stored, walk, course: await readCourse(db, walk.id) };
  });
  if (!found) return null;
  const { walk, course, checkpoint, entries } = found;
  const ground = { context: contextFor(course), terrainAt: null };
  await loadTerrain(ground, marksAfter(checkpoint.marks, entries.flat()).near);
  try {
    return { walk, course, ...ground, journal: reopenJournal(checkpoint, entries, ground.context) };
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    // The recorder cannot go on from this state, so the walk ends with the points that it has.
    await inTransaction(async (db) => {
      const startT = Date.parse(walk.startedAt);
      if (walk.state === 'recording' || walk.state === 'paused')
        await writeFinished(db, walk.id, (track) => measuredFromTrack(startT, track));
      await deleteRecording(db);
    });
    return null;
  }
}

/** Commits one step of the journal, all or nothing. `journal` is how it stands after that step. */
export function storeStep(session: Session, write: Write, journal: Journal): Promise<void> {
  if ('entry' in write) return withDatabase((db) => writeEntry(db, write.entry));
  const { id } = session.walk;
  return inTransaction(async (db) => {
    await putCheckpoint(db, id, write.checkpoint, write.points);
    const phase = phaseOf(journal.state);
    if (phase !== 'finished') return writeLiveState(db, id, phase);
    // The tail is stored too, and stored again if a late fix changes it.
    const summary = summarize(journal.state, session.context);
    await appendTrack(db, id, journal.pointCount, summary.tail);
    await writeFinished(db, id, (track) => measuredOf(summary, track));
  });
}
