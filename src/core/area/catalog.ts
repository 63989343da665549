import * as v from 'valibot';
import { Refusal } from '../refusal';
import { CELLS_ACROSS } from './grid';
import { FORMAT_VERSION, HEADER_BYTES, MAX_FILE_BYTES, newerFormat } from './package';

export const INDEX_FILE = 'index.json';
export const MAX_INDEX_BYTES = 8_000_000;
export const MAX_CREDIT_LENGTH = 500;

const between = (low: number, high: number) =>
  v.pipe(v.number(), v.minValue(low), v.maxValue(high));
const whole = (low: number, high: number) => v.pipe(between(low, high), v.integer());
const words = (most: number) => v.pipe(v.string(), v.nonEmpty(), v.maxLength(most));
const lon = between(-180, 180);
const lat = between(-90, 90);
const bbox = v.tuple([lon, lat, lon, lat]);
const rings = v.array(v.pipe(v.array(v.tuple([lon, lat])), v.minLength(4)));

// The path's shape keeps every request on the host, and every read inside the folder.
const file = {
  path: v.pipe(v.string(), v.regex(/^[a-z0-9-]{1,100}\/[a-z0-9-]{1,100}\.walkarea$/)),
  sizeBytes: whole(HEADER_BYTES, MAX_FILE_BYTES),
  sha256: v.pipe(v.string(), v.regex(/^[0-9a-f]{64}$/)),
};

const packageSchema = v.object({
  x: whole(0, CELLS_ACROSS - 1),
  y: whole(0, CELLS_ACROSS - 1),
  bbox,
  ...file,
  coverage: rings,
  places: v.array(v.object({ name: words(200), lat, lon })),
});

const regionSchema = v.object({
  id: v.pipe(v.string(), v.regex(/^[a-z0-9-]{1,100}$/)),
  name: words(200),
  bbox,
  attribution: v.array(words(MAX_CREDIT_LENGTH)),
  coverage: rings,
  overview: v.object(file),
  packages: v.array(packageSchema),
});

const indexSchema = v.object({ format: whole(1, FORMAT_VERSION), regions: v.array(regionSchema) });

/** What one build of one extract put on a host. */
export type Region = v.InferOutput<typeof regionSchema>;
export type ListedPackage = Region['packages'][number];
export type ListedFile = Region['overview'];
/** Closed, as [lon, lat] pairs. */
export type Ring = Region['coverage'][number];

export function regionsOf(index: unknown): Region[] {
  if (v.is(v.object({ format: v.pipe(v.number(), v.gtValue(FORMAT_VERSION)) }), index))
    throw newerFormat();
  const { success, output, issues } = v.safeParse(indexSchema, index, { abortEarly: true });
  if (success) return output.regions;
  throw new Refusal(`The list of areas is damaged at “${v.getDotPath(issues[0]) ?? 'format'}”.`);
}

/** Reads a host's index. */
export function readCatalog(text: string): Region[] {
  if (text.length > MAX_INDEX_BYTES) throw new Refusal('The list of areas is too large to read.');
  const json = v.safeParse(v.pipe(v.string(), v.trim(), v.parseJson()), text);
  if (!json.success) throw new Refusal('The list of areas is damaged: it is not JSON.');
  return regionsOf(json.output);
}

/** Each file that these regions list, once. */
export function filesOf(regions: readonly Region[]): ListedFile[] {
  const files = regions.flatMap(({ overview, packages }) => [overview, ...packages]);
  return [...new Map(files.map((listed) => [listed.sha256, listed])).values()];
}

export function totalBytes(files: readonly ListedFile[]): number {
  return files.reduce((sum, { sizeBytes }) => sum + sizeBytes, 0);
}
