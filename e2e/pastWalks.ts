import { lineOf, trackOf, walkOf } from '../testing/courses';
import { storeWalks } from './storedWalks';

/** A Wednesday, at noon in London. */
export const NOON = '2026-05-13T12:00+01:00';

/** Sets the clock running from NOON, with a saved walk of 1 km begun at each time, and opens History. */
export async function openWithWalks(page, startTimes) {
  const track = trackOf([lineOf(0, 0, 1000, 0)]);
  const records = startTimes.map((time, i) => ({
    walk: walkOf(`past-${i}`, track, { startedAt: new Date(time).toISOString(), distanceM: 1000 }),
    track,
  }));
  await storeWalks(page, records);
  await page.clock.install({ time: NOON });
  await page.goto('/history');
}

export const historyRows = (page) => page.getByTestId('history-walk');
