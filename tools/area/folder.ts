import { createHash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import { BUNDLED_AREA } from '../../src/core/area/bundled';
import { INDEX_FILE, type ListedFile, readCatalog, type Region } from '../../src/core/area/catalog';
import { choosePackages, regionsWithin } from '../../src/core/area/coverage';
import { type AreaPackage, openPackage } from '../../src/core/area/package';
import type { Bbox } from '../../src/core/model';
import { Refusal } from '../../src/core/refusal';
import { explained } from './explained';

const BUNDLED_FOLDER = join(__dirname, '../../areas');

export interface AreaFolder {
  regions: Region[];
  /** One package for each cell. Each is read once, and keeps its identity. */
  packagesTouching(bbox: Bbox): Promise<AreaPackage[]>;
}

async function readPackage(file: string, { sha256 }: ListedFile): Promise<AreaPackage> {
  const bytes = await readFile(file);
  if (createHash('sha256').update(bytes).digest('hex') !== sha256)
    throw new Refusal('it is damaged, or is not the file that the index lists');
  return openPackage(bytes);
}

/** Opens a folder made by `area build`, or with none, the area that comes with the app. */
export async function readAreaFolder(folder?: string): Promise<AreaFolder> {
  const root = folder ?? BUNDLED_FOLDER;
  const index = join(root, INDEX_FILE);
  const all = await explained(`read ${index}`, readFile(index, 'utf8').then(readCatalog));
  const regions = folder === undefined ? regionsWithin(all, BUNDLED_AREA.bbox) : all;
  const opened = new Map<ListedFile, Promise<AreaPackage>>();
  const open = (listed: ListedFile) => {
    const file = join(root, listed.path);
    if (!opened.has(listed))
      opened.set(listed, explained(`read ${file}`, readPackage(file, listed)));
    return opened.get(listed)!;
  };
  return {
    regions,
    packagesTouching: (bbox) => Promise.all(choosePackages(regions, bbox).map(open)),
  };
}
