import { createReadStream } from 'node:fs';
import { pipeline } from 'node:stream';

import { OSMTransform } from 'osm-pbf-parser-node';

import { Refusal } from '../../src/core/refusal';

export type Tags = Readonly<Record<string, string | undefined>>;

export interface Member {
  type: 'node' | 'way' | 'relation';
  ref: number;
  role: string;
}

export type Element =
  | { type: 'node'; id: number; lat: number; lon: number; tags?: Tags }
  | { type: 'way'; id: number; refs: number[]; tags?: Tags }
  | { type: 'relation'; id: number; members: Member[]; tags?: Tags }
  | { type?: undefined; required_features: string[]; bbox: Nanodegrees | null };

type Nanodegrees = Record<'left' | 'bottom' | 'right' | 'top', number>;

/** Every PBF file opens with a four-byte length and then a header of this type. */
const SIGNATURE = '\n\tOSMHeader';

/** The parser throws from inside its stream callbacks, where no caller could catch it. */
class Parser extends OSMTransform {
  override _transform(...[chunk, encoding, next]: Parameters<OSMTransform['_transform']>): void {
    try {
      super._transform(chunk, encoding, next);
    } catch {
      next(new Refusal('it is damaged, or compressed with something other than zlib'));
    }
  }

  override _flush(...[done]: Parameters<OSMTransform['_flush']>): void {
    try {
      super._flush(done);
    } catch {
      done(new Refusal('it is cut short'));
    }
  }
}

/** Hands each element of an .osm.pbf file to `take`, in the file's order. */
export async function readElements(file: string, take: (element: Element) => void): Promise<void> {
  const opening = Buffer.concat(await createReadStream(file, { start: 4, end: 14 }).toArray());
  if (opening.toString('latin1') !== SIGNATURE) throw new Refusal('it is not an .osm.pbf file');
  // A failure in either stream reaches the loop below, so the callback has nothing to do.
  const blocks: AsyncIterable<Element[]> = pipeline(createReadStream(file), new Parser(), () => {});
  for await (const block of blocks) block.forEach(take);
}
