import { filesOf, type ListedFile } from '@core/area/catalog';
import { quoteArea } from '@core/area/quote';
import type { Bbox } from '@core/model';
import { messageOf, Refusal } from '@core/refusal';
import { readBundled } from '@data/areaBundle';
import { areaFiles } from '@data/areaFiles';
import { fetchPackage, fetchRegions, isIntact } from '@data/areaHost';
import { forgetAreas } from '@data/areaPackages';
import { listAreas, markAreaFailed, markAreaReady } from '@data/areas';
import { withDatabase } from '@data/database';
import pLimit from 'p-limit';
import { create } from 'zustand';
import { attempt, notify } from './notices';
import { useSettings } from './settings';
import { changed } from './stored';

interface Job {
  id: string;
  name: string;
  bbox: Bbox;
  controller: AbortController;
  /** What it has stored or is about to, which a sweep must leave alone. */
  files: ListedFile[];
}

/** How far each download has come, from 0 to 1. One that is still queued has no entry. */
export const useDownloadProgress = create<Record<string, number | undefined>>(() => ({}));

const jobs = new Map<string, Job>();
const oneAtATime = pLimit(1);
// Sweeps take turns with downloads' steps, or a sweep could remove a file just found to be there.
const withFiles = pLimit(1);

export function isDownloading(id: string): boolean {
  return jobs.has(id);
}

/** Removes every file that no ready area and no running download holds. */
export function sweepFiles(): Promise<void> {
  return withFiles(async () => {
    const held = filesOf((await withDatabase(listAreas)).flatMap(({ regions }) => regions));
    const wanted = [...jobs.values()].flatMap(({ files }) => files);
    const kept = new Set([...held, ...wanted].map(({ sha256 }) => sha256));
    for (const name of await areaFiles.names()) if (!kept.has(name)) await areaFiles.remove(name);
  });
}

async function isStored(listed: ListedFile): Promise<boolean> {
  if (!(await areaFiles.names()).includes(listed.sha256)) return false;
  return isIntact(await areaFiles.read(listed.sha256), listed);
}

async function store(listed: ListedFile, signal: AbortSignal, onProgress: (bytes: number) => void) {
  if (await withFiles(() => isStored(listed))) return;
  // A bundled file is copied, since the next version of the app may come with a different one.
  const bytes = await (readBundled(listed.sha256) ?? fetchPackage(listed, { signal, onProgress }));
  await withFiles(async () => {
    if (signal.aborted) return;
    await areaFiles.write(listed.sha256, bytes).catch((cause: unknown) => {
      throw new Refusal('The area could not be stored. Free some space on the phone.', { cause });
    });
  });
}

async function download(job: Job): Promise<void> {
  const { signal } = job.controller;
  const show = (share: number) => {
    const progress = Math.min(100, Math.floor(share * 100)) / 100;
    if (useDownloadProgress.getState()[job.id] !== progress)
      useDownloadProgress.setState({ [job.id]: progress });
  };
  show(0);
  // If the process is killed now, the last attempt's problem would be the wrong one to show.
  await withDatabase((db) => markAreaFailed(db, job.id, null));
  // The index is read afresh: by the time of a retry the host may have been rebuilt.
  const quote = quoteArea(await fetchRegions(signal), job.bbox, [], useSettings.getState().units);
  if (quote.problem) throw new Refusal(quote.problem);
  job.files = filesOf(quote.regions);
  let doneBytes = 0;
  for (const listed of job.files) {
    await store(listed, signal, (bytes) => show((doneBytes + bytes) / quote.sizeBytes));
    if (signal.aborted) return;
    show((doneBytes += listed.sizeBytes) / quote.sizeBytes);
  }
  await withFiles(() => withDatabase((db) => markAreaReady(db, job.id, quote.regions)));
  forgetAreas();
  if (!signal.aborted) notify(`${job.name} is ready to use offline.`);
}

async function run(job: Job): Promise<void> {
  const { signal } = job.controller;
  if (signal.aborted) return;
  try {
    await download(job);
  } catch (error) {
    if (signal.aborted) return;
    job.files = [];
    notify(`${job.name} was not downloaded. ${messageOf(error)}`);
    // Files go first: on a full disk, that makes room to write down why.
    await sweepFiles();
    await withDatabase((db) => markAreaFailed(db, job.id, messageOf(error)));
  } finally {
    if (!signal.aborted) jobs.delete(job.id);
    changed('areas');
  }
}

/** Queues the download of an area that already has its row. Settles once it is ready or failed. */
export async function queueDownload(area: Pick<Job, 'id' | 'name' | 'bbox'>): Promise<void> {
  if (jobs.has(area.id)) return;
  const job = { ...area, controller: new AbortController(), files: [] };
  jobs.set(job.id, job);
  useDownloadProgress.setState({ [job.id]: undefined });
  changed('areas');
  await attempt(() => oneAtATime(() => run(job)));
}

/** The download stores nothing more, and the next sweep takes what it had stored. */
export function stopDownload(id: string): void {
  jobs.get(id)?.controller.abort();
  jobs.delete(id);
}
