import { basename } from 'node:path';

import { filesOf, MAX_CREDIT_LENGTH, totalBytes } from '../../src/core/area/catalog';
import { firstHeightOf, type HeightAt } from '../../src/core/area/heights';
import { Refusal } from '../../src/core/refusal';
import { readName } from '../../src/core/typed';
import { sizeText } from '../../src/core/units';
import { buildRegion } from '../area/buildRegion';
import { explained } from '../area/explained';
import { type Extract, readExtract } from '../area/osm';
import { publish, regionsAt } from '../area/publish';
import { readTerrain } from '../area/terrain';

interface Options {
  terrain?: string[];
  credit?: string[];
  name?: string;
  out: string;
}

/** "north-bayreuth-latest.osm.pbf" is "North Bayreuth". */
function nameFrom(file: string): string {
  return basename(file)
    .replace(/(-latest)?(\.osm)?\.pbf$/i, '')
    .replace(/[-_]/g, ' ')
    .replace(/(^| )\p{Ll}/gu, (initial) => initial.toUpperCase());
}

function shareWithoutHeight({ ways }: Extract, heightAt: HeightAt): number {
  const starts = ways.filter(({ tags }) => tags.highway).map(({ coords }) => coords[0]!);
  return starts.filter(([lon, lat]) => heightAt({ lat, lon }) === null).length / starts.length;
}

export async function run(file: string, options: Options): Promise<void> {
  const { terrain = [], credit = [], out } = options;
  const { value: name, problem } = readName(options.name ?? nameFrom(file));
  if (name === undefined) throw new Refusal(`--name: ${problem}`);
  const credits = credit.map((text) => text.trim());
  if (credits.some(({ length }) => length === 0 || length > MAX_CREDIT_LENGTH))
    throw new Refusal(`--credit: Give from 1 to ${MAX_CREDIT_LENGTH} characters.`);

  // Nothing is printed until every input has been read, so that a bad one gets a single line.
  await explained(`write to ${out}`, regionsAt(out));
  const sources = [];
  for (const path of terrain) sources.push(await explained(`read ${path}`, readTerrain(path)));
  const heightAt = firstHeightOf(sources);
  const extract = await explained(`read ${file}`, readExtract(file));
  if (!extract.ways.some(({ tags }) => tags.highway))
    throw new Refusal(`Cannot use ${file}: it has no paths or streets, or is cut short.`);
  const bare = terrain.length > 0 ? shareWithoutHeight(extract, heightAt) : 0;
  if (bare === 1) throw new Refusal(`Cannot use ${terrain.join(', ')}: it covers none of ${file}.`);

  console.error(`Read ${extract.ways.length} ways and ${extract.polygons.length} outlines`);
  if (bare > 0) console.error(`Note: ${Math.ceil(bare * 100)}% of the paths have no terrain data`);
  const built = buildRegion({ name, extract, heightAt, credits }, console.error);
  await explained(`write to ${out}`, publish(out, built));
  console.error(`Wrote ${name} to ${out}: ${sizeText(totalBytes(filesOf([built.region])))}`);
}
