import { existsSync } from 'node:fs';
import { mkdir, mkdtemp, readdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { INDEX_FILE, MAX_INDEX_BYTES, readCatalog, type Region } from '../../src/core/area/catalog';
import { FORMAT_VERSION } from '../../src/core/area/package';
import { Refusal } from '../../src/core/refusal';
import type { BuiltRegion } from './buildRegion';

const NOTICE_FILE = 'LICENSE.txt';

/** The regions that an output folder already holds. */
export async function regionsAt(folder: string): Promise<Region[]> {
  const index = join(folder, INDEX_FILE);
  return existsSync(index) ? readCatalog(await readFile(index, 'utf8')) : [];
}

function noticeOf({ name, attribution }: Region): string {
  return `Area packages of ${name}

${attribution.join('\n')}

These files are derived from OpenStreetMap data and, like it, are made available under the
Open Database License 1.0: https://opendatacommons.org/licenses/odbl/1-0/
See https://www.openstreetmap.org/copyright
`;
}

/**
 * Puts a region into a host folder, in place of an earlier build of it and beside any others.
 * Everything is written aside first, so a failed write leaves the folder as it was.
 */
export async function publish(folder: string, { region, files }: BuiltRegion): Promise<void> {
  const earlier = await regionsAt(folder);
  const regions = [...earlier.filter(({ id }) => id !== region.id), region];
  regions.sort((a, b) => (a.id < b.id ? -1 : 1));
  const index = Buffer.from(`${JSON.stringify({ format: FORMAT_VERSION, regions })}\n`);
  if (index.length > MAX_INDEX_BYTES)
    throw new Refusal(`the index would be over ${MAX_INDEX_BYTES / 1e6} MB`);

  const target = join(folder, region.id);
  const isOurs = (name: string) => name === NOTICE_FILE || name.endsWith('.walkarea');
  const stranger = existsSync(target) && (await readdir(target)).find((name) => !isOurs(name));
  if (stranger) throw new Refusal(`${join(target, stranger)} is in the way`);

  await mkdir(folder, { recursive: true });
  const aside = await mkdtemp(join(folder, '.building-'));
  try {
    await mkdir(join(aside, region.id));
    for (const [path, bytes] of files) await writeFile(join(aside, path), bytes);
    await writeFile(join(aside, region.id, NOTICE_FILE), noticeOf(region));
    await writeFile(join(aside, INDEX_FILE), index);
    if (existsSync(target)) await rename(target, join(aside, '.replaced'));
    await rename(join(aside, region.id), target);
    await rename(join(aside, INDEX_FILE), join(folder, INDEX_FILE));
  } finally {
    await rm(aside, { recursive: true });
  }
}
