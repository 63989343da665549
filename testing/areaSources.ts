// Small inputs for the area builder, written in the real file formats.
import { writeArrayBuffer } from 'geotiff';
import { deflateSync } from 'node:zlib';
import { PbfWriter } from 'pbf';

import type { Bbox, LatLon } from '../src/core/model';

/** A node has `lat` and `lon`, a way `refs`, and a relation `members`. */
export interface SourceElement extends Partial<LatLon> {
  id: number;
  tags?: object;
  refs?: number[];
  members?: [wayId: number, role: string][];
}

const BLOCK_ELEMENTS = 8000;

function message(write: (pbf: PbfWriter) => void) {
  const pbf = new PbfWriter();
  write(pbf);
  return pbf.finish();
}

function blob(type: string, content: Uint8Array) {
  const body = message((pbf) => {
    pbf.writeVarintField(2, content.length);
    pbf.writeBytesField(3, deflateSync(content));
  });
  const header = message((pbf) => {
    pbf.writeStringField(1, type);
    pbf.writeVarintField(3, body.length);
  });
  return Buffer.concat([Buffer.from([0, 0, 0, header.length]), header, body]);
}

const deltas = (values: number[]) => values.map((value, i) => value - (values[i - 1] ?? 0));

function dataBlock(elements: SourceElement[]) {
  const strings = new Map([['', 0]]);
  const idOf = (text: string) => strings.get(text) ?? strings.set(text, strings.size).size - 1;
  const groups = elements.map(({ id, tags = {}, lat = 0, lon = 0, refs, members }) => {
    const element = message((pbf) => {
      if (refs || members) pbf.writeVarintField(1, id);
      else pbf.writeSVarintField(1, id);
      pbf.writePackedVarint(2, Object.keys(tags).map(idOf));
      pbf.writePackedVarint(3, Object.values(tags).map(idOf));
      if (refs) return pbf.writePackedSVarint(8, deltas(refs));
      if (members) {
        pbf.writePackedVarint(
          8,
          members.map(([, role]) => idOf(role)),
        );
        pbf.writePackedSVarint(9, deltas(members.map(([wayId]) => wayId)));
        return pbf.writePackedVarint(
          10,
          members.map(() => 1),
        );
      }
      pbf.writeSVarintField(8, Math.round(lat * 1e7));
      pbf.writeSVarintField(9, Math.round(lon * 1e7));
    });
    return message((pbf) => pbf.writeBytesField(members ? 4 : refs ? 3 : 1, element));
  });
  return message((pbf) => {
    pbf.writeBytesField(
      1,
      message((table) => strings.forEach((_, text) => table.writeStringField(1, text))),
    );
    for (const group of groups) pbf.writeBytesField(2, group);
  });
}

export function pbfOf(
  elements: SourceElement[],
  { bbox, features = [] }: { bbox?: Bbox; features?: string[] } = {},
) {
  const header = message((pbf) => {
    if (bbox) {
      const edges = [bbox[0], bbox[2], bbox[3], bbox[1]].map((edge) => Math.round(edge * 1e9));
      pbf.writeBytesField(
        1,
        message((box) => edges.forEach((edge, i) => box.writeSVarintField(i + 1, edge))),
      );
    }
    for (const feature of ['OsmSchema-V0.6', ...features]) pbf.writeStringField(4, feature);
  });
  const blobs = [blob('OSMHeader', header)];
  for (let i = 0; i < elements.length; i += BLOCK_ELEMENTS)
    blobs.push(blob('OSMData', dataBlock(elements.slice(i, i + BLOCK_ELEMENTS))));
  return Buffer.concat(blobs);
}

/** An invented town that lies across the seam between two cells, at longitude 7.5146. */
export const TOWN = { lat: 45.5, lon: 7.5146 };

/** A square grid of streets about 110 m apart, with a park and a name. */
export function townElements({ lat, lon } = TOWN, side = 9): SourceElement[] {
  const steps = Array.from({ length: side }, (_, i) => i);
  const idAt = (row: number, column: number) => 1 + row * side + column;
  const half = (side - 1) / 2;
  const nodes = steps.flatMap((row) =>
    steps.map((column) => ({
      id: idAt(row, column),
      lat: lat + (row - half) * 0.001,
      lon: lon + (column - half) * 0.0014 + 0.0003,
    })),
  );
  const streets = steps.flatMap((i) => [
    { id: 100 + i, tags: { highway: 'residential' }, refs: steps.map((j) => idAt(i, j)) },
    { id: 200 + i, tags: { highway: 'footway' }, refs: steps.map((j) => idAt(j, i)) },
  ]);
  const green = [idAt(0, 0), idAt(0, 3), idAt(3, 3), idAt(3, 0), idAt(0, 0)];
  return [
    ...nodes,
    { id: 9000, lat, lon, tags: { place: 'village', name: 'Gridley' } },
    ...streets,
    { id: 300, tags: { leisure: 'park', name: 'The Green' }, refs: green },
  ];
}

/** An SRTM tile whose height is `heightOf(row, column)`, rows running from the north. */
export function hgtOf(heightOf: (row: number, column: number) => number) {
  const bytes = Buffer.alloc(2 * 1201 ** 2);
  for (let i = 0; i < 1201 ** 2; i++)
    bytes.writeInt16BE(heightOf(Math.floor(i / 1201), i % 1201), 2 * i);
  return bytes;
}

/** A GeoTIFF of square pixels, whose north-west corner is at `west`, `north`. */
export function geoTiffOf(
  rows: number[][],
  { west, north, step, ...tags }: Record<'west' | 'north' | 'step', number>,
) {
  const metadata = {
    width: rows[0]!.length,
    height: rows.length,
    ModelPixelScale: [step, step, 0],
    ModelTiepoint: [0, 0, 0, west, north, 0],
    GTModelTypeGeoKey: 2,
    GeographicTypeGeoKey: 4326,
    ...tags,
  };
  return Buffer.from(writeArrayBuffer(new Float32Array(rows.flat()), metadata));
}
