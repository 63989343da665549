import { readFileSync } from 'node:fs';

import { type Guide, prepareGuide } from '../../src/core/following/guide';
import { messageOf, Refusal } from '../../src/core/refusal';
import { readLine } from '../../src/core/trace/readLine';
import { readTrace } from '../../src/core/trace/readTrace';
import { replay } from '../../src/core/trace/replay';

interface Options {
  autoPause?: boolean;
  route?: string;
  reverse?: boolean;
}

function readWith<T>(file: string, read: (text: string) => T): T {
  try {
    return read(new TextDecoder().decode(readFileSync(file)));
  } catch (error) {
    throw new Refusal(`${file}: ${messageOf(error)}`);
  }
}

function readGuide(file: string, reverse: boolean): Guide {
  return readWith(file, (text) => {
    const geometry = readLine(text);
    return prepareGuide({
      geometry: reverse ? geometry.reverse() : geometry,
      skips: [],
      stops: [],
    });
  });
}

export function run(
  traces: string[],
  { autoPause = false, route, reverse = false }: Options,
): void {
  if (reverse && !route) throw new Refusal('--reverse needs --route.');
  const guide = route ? readGuide(route, reverse) : null;
  for (const file of traces) {
    const fixes = readWith(file, readTrace);
    const { result, endT } = replay(fixes, { autoPause, guide });
    const leftOut = fixes.filter(({ t }) => t > endT).length;
    if (leftOut > 0)
      console.error(
        `${file}: the walk ends at t = ${endT}, before hours of silence. Later fixes left out: ${leftOut}.`,
      );
    console.log(JSON.stringify(result));
  }
}
