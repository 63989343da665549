import { create } from 'zustand';

import { BUNDLED_AREA } from '@core/area/bundled';
import { bboxAround } from '@core/geo/bounds';
import type { Network } from '@core/graph/network';
import type { LatLon, Target } from '@core/model';
import { findLoops } from '@core/planning/findLoops';
import type { Loop } from '@core/planning/loop';
import { searchRadiusM } from '@core/planning/target';
import { distinguish } from '@core/planning/traits';
import { nameOfLoop } from '@core/route/naming';
import { isInReadyArea } from '@data/areaPackages';
import { withDatabase } from '@data/database';
import { listPlaces } from '@data/places';

import { networkOver } from './pathNetwork';
import { placeAt, settledStart, useStart, type Start } from './planningStart';
import { draftRoute, useDrafts } from './routes';

interface Request {
  start: LatLon;
  startName: string | null;
  target: Target;
  /** Every loop offered for this start and target so far. */
  shown: Loop[];
}

/** The request that the drafts answer, with a line on what sets each of them apart. */
export interface Offer extends Request {
  traits: string[];
}

interface Planning {
  offer: Offer | null;
  /** From 0 to 1, and null while no search runs. */
  progress: number | null;
}

export type SearchOutcome = 'found' | 'none' | 'outside' | 'cancelled';

/** How long a search may keep touches and frames waiting. */
const SLICE_MS = 30;

export const usePlanning = create<Planning>(() => ({ offer: null, progress: null }));

/** Raised by each search and each cancellation, so that a search can tell it is no longer wanted. */
let searchNumber = 0;

const breathe = (): Promise<void> => new Promise((resume) => setTimeout(resume));

function networkFor(start: LatLon, target: Target): Promise<Network> {
  return networkOver(bboxAround(start, searchRadiusM(target)));
}

async function nameOf(start: Start): Promise<string | null> {
  const place = placeAt(await withDatabase(listPlaces), start);
  return place?.name ?? (start.kind === 'bundled' ? BUNDLED_AREA.name : null);
}

function offer(request: Request, loops: Loop[]): void {
  const drafts = loops.map((loop) => {
    const name = nameOfLoop(loop.geometry, request.startName, new Date());
    const course = { ...loop, name, stops: [] };
    return draftRoute({ course, source: 'planned', sourceWalkId: null });
  });
  useDrafts.setState({ drafts });
  usePlanning.setState({
    offer: { ...request, shown: [...request.shown, ...loops], traits: distinguish(loops) },
  });
}

async function search(ask: () => Promise<Request>): Promise<SearchOutcome> {
  const number = ++searchNumber;
  const isWanted = (): boolean => number === searchNumber;
  usePlanning.setState({ progress: 0 });
  try {
    const request = await ask();
    if (!(await isInReadyArea(request.start))) return 'outside';
    const work = findLoops(await networkFor(request.start, request.target), request);
    while (isWanted()) {
      const until = Date.now() + SLICE_MS;
      let step = work.next();
      while (!step.done && Date.now() < until) step = work.next();
      if (step.done) {
        if (step.value.length === 0) return 'none';
        offer(request, step.value);
        return 'found';
      }
      usePlanning.setState({ progress: step.value });
      await breathe();
    }
    return 'cancelled';
  } finally {
    if (isWanted()) usePlanning.setState({ progress: null });
  }
}

export function searchLoops(target: Target): Promise<SearchOutcome> {
  return search(async () => {
    const start = await settledStart();
    return { start: start.at, startName: await nameOf(start), target, shown: [] };
  });
}

/** Loops unlike any offered so far. If there are none, the present ones stay. */
export function searchOtherLoops(after: Request): Promise<SearchOutcome> {
  return search(async () => after);
}

export function cancelSearch(): void {
  searchNumber++;
  usePlanning.setState({ progress: null });
}

/** Loads the paths before they are asked for. A failure is left for the search to report. */
export function prepareSearch(start: LatLon, target: Target): void {
  networkFor(start, target).catch(() => {});
}

export function forgetPlanning(): void {
  cancelSearch();
  usePlanning.setState({ offer: null });
  useDrafts.setState({ drafts: [] });
  useStart.setState({ chosen: null });
}
