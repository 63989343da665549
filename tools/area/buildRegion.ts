import { createHash } from 'node:crypto';

import type { ListedFile, ListedPackage, Region } from '../../src/core/area/catalog';
import { pointsOf, ringsHold } from '../../src/core/area/coverage';
import {
  cellHolding,
  bboxOfCell,
  keyOfCell,
  cellOfKey,
  cellOfTile,
} from '../../src/core/area/grid';
import type { HeightAt } from '../../src/core/area/heights';
import { MAX_FILE_BYTES } from '../../src/core/area/package';
import { bboxOf } from '../../src/core/geo/bounds';
import { Refusal } from '../../src/core/refusal';
import { readName } from '../../src/core/typed';
import type { Extract } from './osm';
import { clipRings, outlineOf } from './outline';
import { buildPathGraphs } from './paths/buildPathGraphs';
import { groupBy } from './groupBy';
import { buildTiles } from './tiles/buildTiles';
import { writePackage } from './writePackage';

interface RegionSources {
  name: string;
  extract: Extract;
  heightAt: HeightAt;
  /** Credits besides OpenStreetMap's. */
  credits: string[];
}

export interface BuiltRegion {
  region: Region;
  /** By the paths that the region lists. */
  files: Map<string, Uint8Array>;
}

/** The kinds of place that a downloaded area can be named after, best first. */
const PLACE_KINDS = ['town', 'suburb', 'village', 'quarter', 'neighbourhood', 'hamlet'];
const PLACES_IN_A_CELL = 6;

const sha256Of = (data: Uint8Array | string) => createHash('sha256').update(data).digest('hex');

/** A folder name that is safe in any URL and file system, and differs for names that differ. */
function idOf(name: string): string {
  const plain = name.toLowerCase().replaceAll(' ', '-');
  if (/^[a-z0-9-]+$/.test(plain)) return plain;
  return [...(plain.match(/[a-z0-9]+/g) ?? ['region']), sha256Of(name).slice(0, 8)].join('-');
}

function placesOf({ nodes }: Extract): ListedPackage['places'] {
  return PLACE_KINDS.flatMap((kind) => nodes.filter(({ tags }) => tags.place === kind)).flatMap(
    ({ tags, lat, lon }) => {
      const name = readName(tags.name ?? '').value;
      return name ? [{ name, lat: +lat.toFixed(4), lon: +lon.toFixed(4) }] : [];
    },
  );
}

export function buildRegion(sources: RegionSources, report: (step: string) => void): BuiltRegion {
  const { name, extract, heightAt, credits } = sources;
  const id = idOf(name);
  const files = new Map<string, Uint8Array>();
  const add = (stem: string, bytes: Uint8Array): ListedFile => {
    const path = `${id}/${stem}.walkarea`;
    if (bytes.length > MAX_FILE_BYTES)
      throw new Refusal(`${path} would be over ${MAX_FILE_BYTES / 1e6} MB; use a smaller extract.`);
    files.set(path, bytes);
    return { path, sizeBytes: bytes.length, sha256: sha256Of(bytes) };
  };

  report('Building the path graph');
  const graphs = buildPathGraphs(extract, heightAt);
  const coverage = graphs.size > 0 ? outlineOf(extract) : [];
  if (coverage.length === 0) throw new Refusal('The extract has no paths to walk on.');

  report('Cutting map tiles');
  const { detail, overview } = buildTiles(extract, heightAt);
  const tiles = groupBy(detail, ({ z, x, y }) => keyOfCell(cellOfTile(z, x, y)));
  const covered = placesOf(extract).filter((place) => ringsHold(coverage, place));
  const places = groupBy(covered, (place) => keyOfCell(cellHolding(place)));

  report(`Packing ${graphs.size} packages`);
  const packages = [...graphs.keys()].sort().map((key): ListedPackage => {
    const cell = cellOfKey(key);
    const contents = { cell, graph: graphs.get(key)!, tiles: tiles.get(key) ?? [], heightAt };
    return {
      ...cell,
      bbox: bboxOfCell(cell),
      ...add(key, writePackage(contents)),
      coverage: clipRings(coverage, bboxOfCell(cell)),
      places: places.get(key)?.slice(0, PLACES_IN_A_CELL) ?? [],
    };
  });
  const tilesAlone = { cell: { x: 0, y: 0 }, graph: new Uint8Array(), heightAt: () => null };
  const region = {
    id,
    name,
    bbox: bboxOf(coverage.flatMap(pointsOf)),
    attribution: ['© OpenStreetMap contributors', ...credits],
    coverage,
    overview: add('overview', writePackage({ ...tilesAlone, tiles: overview })),
    packages,
  };
  return { region, files };
}
