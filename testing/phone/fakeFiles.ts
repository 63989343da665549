// What area storage uses of expo-file-system and expo-asset, misbehaving as Android does.
import { readFileSync } from 'node:fs';

/** Lives on `globalThis`, so that it outlives `jest.resetModules()` as a disk outlives a process. */
export const volume = (globalThis.fakeVolume ??= {
  files: new Map(),
  /** Past this many bytes in all, a write stops short with no error. */
  capacity: Infinity,
  /** Awaited before each rename: hang in it to kill the process there. */
  beforeMove: null,
});

export function wipeVolume() {
  Object.assign(volume, { files: new Map(), capacity: Infinity, beforeMove: null });
}

class Entry {
  constructor(...parts) {
    this.uri = parts.map((part) => part.uri ?? part).join('/');
  }
  get name() {
    return this.uri.split('/').at(-1);
  }
}

export class File extends Entry {
  get size() {
    return volume.files.get(this.uri)?.length ?? 0;
  }
  async bytes() {
    if (this.uri.startsWith('asset:')) return new Uint8Array(readFileSync(this.uri.slice(6)));
    if (!volume.files.has(this.uri)) throw new Error('ENOENT (No such file or directory)');
    return volume.files.get(this.uri).slice();
  }
  write(bytes) {
    const used = [...volume.files.values()].reduce((sum, { length }) => sum + length, 0);
    volume.files.set(this.uri, bytes.slice(0, Math.max(0, volume.capacity - used)));
  }
  async move(to, { overwrite } = {}) {
    await volume.beforeMove?.();
    if (volume.files.has(to.uri) && !overwrite) throw new Error('Destination already exists');
    volume.files.set(to.uri, volume.files.get(this.uri));
    this.delete();
    this.uri = to.uri;
  }
  delete() {
    if (!volume.files.delete(this.uri)) throw new Error('Unable to delete: it does not exist');
  }
}

export class Directory extends Entry {
  create() {}
  list() {
    return [...volume.files.keys()]
      .filter((uri) => uri.startsWith(`${this.uri}/`))
      .map((uri) => new File(uri));
  }
}

/** Under Jest, an asset's module is its path: see testing/assetPath.js. */
export const Asset = {
  fromModule: (path) => ({ downloadAsync: async () => ({ localUri: `asset:${path}` }) }),
};
