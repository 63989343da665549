import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { filesOf } from '../../src/core/area/catalog';
import { readAreaFolder } from './folder';

const HOST = join(__dirname, '../../areas');
const LONDON = [-0.5, 51.3, 0.3, 51.7];

test('the committed host folder holds each file as its index lists it', async () => {
  const listed = filesOf((await readAreaFolder(HOST)).regions);
  expect(listed).toHaveLength(9);
  for (const { path, sizeBytes, sha256 } of listed) {
    const bytes = readFileSync(join(HOST, path));
    expect([bytes.length, createHash('sha256').update(bytes).digest('hex')]).toEqual([
      sizeBytes,
      sha256,
    ]);
  }
});

test('with no folder named, only the bundled packages are read', async () => {
  expect(await (await readAreaFolder()).packagesTouching(LONDON)).toHaveLength(4);
});

test('a folder with no index is refused in one sentence', async () => {
  await expect(readAreaFolder(__dirname)).rejects.toThrow(
    /^Cannot read .*index.json: no such file or directory\.$/,
  );
});
