import { type GpxFile, gpxOfCourse, gpxOfWalk } from '@core/gpx';
import type { Course } from '@core/model';
import { Refusal } from '@core/refusal';
import { nameOfWalk } from '@core/track/history';
import { withDatabase } from '@data/database';
import { readTrack, readWalk } from '@data/walks';
import { shareGpx } from '@lib/share';

let isSharing = false;

/** A second tap is dropped: it would replace the file under the share sheet that is opening. */
async function share(makeFile: () => Promise<GpxFile>): Promise<void> {
  if (isSharing) return;
  isSharing = true;
  try {
    await shareGpx(await makeFile());
  } finally {
    isSharing = false;
  }
}

export function exportRoute(route: Course): Promise<void> {
  return share(async () => gpxOfCourse(route));
}

export function exportWalk(id: string): Promise<void> {
  return share(() =>
    withDatabase(async (db) => {
      const walk = await readWalk(db, id);
      if (!walk) throw new Refusal('This walk was deleted.');
      return gpxOfWalk(nameOfWalk(walk), await readTrack(db, id));
    }),
  );
}
