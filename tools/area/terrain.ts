import { readFile } from 'node:fs/promises';
import { basename } from 'node:path';

import { unzipSync } from 'fflate';
import { fromArrayBuffer } from 'geotiff';

import { firstHeightOf, type HeightAt, sampleHeights } from '../../src/core/area/heights';
import { Refusal } from '../../src/core/refusal';

export type { HeightAt };

/** Heights in rows from the north-west. `west` and `north` place the first sample's centre. */
interface Raster {
  west: number;
  north: number;
  stepLon: number;
  stepLat: number;
  columns: number;
  rows: number;
  values: ArrayLike<number>;
  noData: number | null;
}

/** Outside these a value is some unannounced "no data" marker, not the Earth's surface. */
const LOWEST_M = -500;
const HIGHEST_M = 9000;
const MAX_SAMPLES = 250_000_000;
const SRTM_SIDES = [1201, 3601];

function readSrtm(name: string, bytes: Uint8Array): Raster {
  const corner = /([NS])(\d\d)([EW])(\d{3})/.exec(basename(name).toUpperCase());
  if (!corner) throw new Refusal('an SRTM file is placed by its name, such as N51W001.hgt');
  const side = Math.sqrt(bytes.length / 2);
  if (!SRTM_SIDES.includes(side))
    throw new Refusal('it is cut short, or is not an SRTM tile of 1201 or 3601 samples a side');
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const values = new Int16Array(side * side).map((_, i) => view.getInt16(2 * i));
  const step = 1 / (side - 1);
  return {
    west: Number(corner[4]) * (corner[3] === 'W' ? -1 : 1),
    north: Number(corner[2]) * (corner[1] === 'S' ? -1 : 1) + 1,
    stepLon: step,
    stepLat: step,
    columns: side,
    rows: side,
    values,
    noData: null,
  };
}

function readZippedSrtm(bytes: Uint8Array): Raster[] {
  const files = unzipSync(bytes, {
    filter: ({ name, originalSize }) =>
      /(^|\/)[^./][^/]*\.hgt$/i.test(name) && originalSize <= 2 * SRTM_SIDES.at(-1)! ** 2,
  });
  const rasters = Object.entries(files).map(([name, tile]) => readSrtm(name, tile));
  if (rasters.length === 0) throw new Refusal('it holds no SRTM .hgt file');
  return rasters;
}

async function readGeoTiff(bytes: Uint8Array): Promise<Raster> {
  const image = await (await fromArrayBuffer(new Uint8Array(bytes).buffer)).getImage();
  const keys = image.getGeoKeys();
  if (keys?.GTModelTypeGeoKey !== 2)
    throw new Refusal('its coordinates are not degrees; reproject it to EPSG:4326');
  if (image.getSamplesPerPixel() !== 1)
    throw new Refusal('it has several bands, so it is a picture and not heights');
  const [columns, rows] = [image.getWidth(), image.getHeight()];
  if (columns * rows > MAX_SAMPLES)
    throw new Refusal(`it has over ${MAX_SAMPLES / 1e6} million samples; crop it first`);
  const [west, north] = image.getOrigin() as [number, number];
  const [stepLon, stepDown] = image.getResolution() as [number, number];
  // The origin is a pixel's corner, unless the file says that its pixels are points.
  const inset = keys.GTRasterTypeGeoKey === 2 ? 0 : 0.5;
  const noData = image.getGDALNoData();
  return {
    west: west + inset * stepLon,
    north: north + inset * stepDown,
    stepLon,
    stepLat: -stepDown,
    columns,
    rows,
    values: await image.readRasters({ interleave: true }),
    noData: noData === null ? null : Math.fround(noData),
  };
}

function samplerOf(raster: Raster): HeightAt {
  const { west, north, stepLon, stepLat, columns, rows, values, noData } = raster;
  const valueAt = (index: number) => {
    const value = values[index]!;
    return value >= LOWEST_M && value <= HIGHEST_M && value !== noData ? value : null;
  };
  return ({ lat, lon }) =>
    sampleHeights(valueAt, columns, rows, (lon - west) / stepLon, (north - lat) / stepLat);
}

async function readRasters(file: string): Promise<Raster[]> {
  const bytes = await readFile(file);
  const opening = bytes.toString('latin1', 0, 2);
  if (/\.hgt$/i.test(file)) return [readSrtm(file, bytes)];
  if (opening !== 'PK' && opening !== 'II' && opening !== 'MM')
    throw new Refusal('it is not a GeoTIFF, an SRTM .hgt file or a zip of those .hgt files');
  try {
    return opening === 'PK' ? readZippedSrtm(bytes) : [await readGeoTiff(bytes)];
  } catch (error) {
    throw error instanceof Refusal ? error : new Refusal('it is damaged or cut short');
  }
}

/** Reads a GeoTIFF in degrees, or SRTM tiles, zipped or not. */
export async function readTerrain(file: string): Promise<HeightAt> {
  return firstHeightOf((await readRasters(file)).map(samplerOf));
}
