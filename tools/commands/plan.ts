import { readFile } from 'node:fs/promises';

import * as v from 'valibot';

import { hasData } from '../../src/core/area/coverage';
import { keyOfCell } from '../../src/core/area/grid';
import { bboxAround } from '../../src/core/geo/bounds';
import { joinGraphs, type Network } from '../../src/core/graph/network';
import type { LatLon, Target } from '../../src/core/model';
import { findLoops, type LoopRequest, NoPathNearby } from '../../src/core/planning/findLoops';
import type { Loop } from '../../src/core/planning/loop';
import { checkTarget, readTarget, searchRadiusM } from '../../src/core/planning/target';
import { finish } from '../../src/core/planning/work';
import { Refusal } from '../../src/core/refusal';
import type { Reading } from '../../src/core/typed';
import { explained } from '../area/explained';
import { type AreaFolder, readAreaFolder } from '../area/folder';

interface Options {
  area?: string;
  from?: string;
  minutes?: string;
  km?: string;
  cases?: string;
}

const degrees = (limit: number) => v.pipe(v.number(), v.minValue(-limit), v.maxValue(limit));
const Position = v.object({ lat: degrees(90), lon: degrees(180) });
const Case = v.union([
  v.object({ ...Position.entries, targetM: v.number(), minutes: v.optional(v.never()) }),
  v.object({ ...Position.entries, minutes: v.number(), targetM: v.optional(v.never()) }),
]);

function accepted<T>(subject: string, { value, problem }: Reading<T>): T {
  if (value === undefined) throw new Refusal(`${subject}: ${problem}`);
  return value;
}

function readStart(text: string): LatLon {
  const match = /^\s*([+-]?[\d.]+)\s*,\s*([+-]?[\d.]+)\s*$/.exec(text);
  const start = { lat: Number(match?.[1]), lon: Number(match?.[2]) };
  if (!v.is(Position, start))
    throw new Refusal('--from takes a latitude and a longitude, such as 51.5596,-0.1598.');
  return start;
}

function readRequest({ from, minutes, km }: Options): LoopRequest {
  if (from === undefined || (minutes === undefined) === (km === undefined))
    throw new Refusal('Give --from with either --minutes or --km, or give --cases.');
  const target =
    km === undefined
      ? accepted('--minutes', readTarget('time', minutes!, 'km'))
      : accepted('--km', readTarget('distance', km, 'km'));
  return { start: readStart(from), target };
}

function readCases(text: string): LoopRequest[] {
  const cases: unknown = JSON.parse(text.replace(/^\uFEFF/, ''));
  if (!Array.isArray(cases)) throw new Refusal('it is not a JSON array');
  return cases.map((one: unknown, i) => {
    if (!v.is(Case, one))
      throw new Refusal(`case ${i + 1} is not {lat, lon, targetM} or {lat, lon, minutes}`);
    const target: Target =
      one.targetM === undefined
        ? { mode: 'time', minutes: one.minutes! }
        : { mode: 'distance', metres: one.targetM };
    return { start: one, target: accepted(`case ${i + 1}`, checkTarget(target, 'km')) };
  });
}

/** Loads what the app would for each request, and joins each set of packages only once. */
function networkLoader(folder: AreaFolder): (request: LoopRequest) => Promise<Network> {
  const KEPT = 32;
  const joined = new Map<string, { graphs: Uint8Array[]; network: Network }>();
  return async ({ start, target }) => {
    const packages = await folder.packagesTouching(bboxAround(start, searchRadiusM(target)));
    const key = packages.map(({ cell }) => keyOfCell(cell)).join();
    const graphs = packages.map((one) => one.graphBytes());
    const known = joined.get(key);
    if (known?.graphs.every(({ buffer }, i) => buffer === graphs[i]!.buffer)) return known.network;
    if (joined.size === KEPT) joined.clear();
    const network = joinGraphs(graphs);
    joined.set(key, { graphs, network });
    return network;
  };
}

const rounded = (value: number, decimals: number): number => Number(value.toFixed(decimals));

function resultOf(loops: Loop[], startedMs: number) {
  return {
    ms: rounded(performance.now() - startedMs, 2),
    loops: loops.map(({ lengthM, estDurationS, gainM, geometry }) => ({
      lengthM: rounded(lengthM, 2),
      estDurationS: rounded(estDurationS, 2),
      gainM: gainM === null ? null : rounded(gainM, 2),
      geometry: geometry.map(({ lat, lon }) => [rounded(lon, 7), rounded(lat, 7)]),
    })),
  };
}

/** A start with no path near it has no loops. That is a result, with its reason on stderr. */
function plan(network: Network, request: LoopRequest, folder: AreaFolder) {
  const startedMs = performance.now();
  try {
    return resultOf(finish(findLoops(network, request)), startedMs);
  } catch (error) {
    if (!(error instanceof NoPathNearby)) throw error;
    const { lat, lon } = request.start;
    const isCovered = hasData(folder.regions, request.start);
    console.error(
      `${lat},${lon}: ${isCovered ? error.message : 'This start is outside the area.'}`,
    );
    return resultOf([], startedMs);
  }
}

export async function run(options: Options): Promise<void> {
  const { area, cases, from, minutes, km } = options;
  if (cases !== undefined && (from ?? minutes ?? km) !== undefined)
    throw new Refusal('--cases cannot be combined with --from, --minutes or --km.');
  const requests =
    cases === undefined
      ? [readRequest(options)]
      : await explained(`read ${cases}`, readFile(cases, 'utf8').then(readCases));
  const folder = await readAreaFolder(area);
  const load = networkLoader(folder);
  const results = [];
  for (const request of requests) results.push(plan(await load(request), request, folder));
  console.log(JSON.stringify(cases === undefined ? results[0] : results));
}
