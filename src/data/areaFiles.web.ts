import { Refusal } from '@core/refusal';
import { Asset } from 'expo-asset';
import type { AreaFiles } from './areaFiles';

// Cache Storage outlasts a reload, and stores a whole response or none of it.
const shelf = () => caches.open('areas');
const keyOf = (name: string) => `/stored-areas/${name}`;

async function bytesOf(response: Response | undefined): Promise<Uint8Array<ArrayBuffer>> {
  if (!response?.ok) throw new Refusal('An area’s file is missing.');
  return new Uint8Array(await response.arrayBuffer());
}

export const areaFiles: AreaFiles = {
  names: async () => (await (await shelf()).keys()).map(({ url }) => url.split('/').pop()!),
  read: async (name) => bytesOf(await (await shelf()).match(keyOf(name))),
  write: async (name, bytes) => (await shelf()).put(keyOf(name), new Response(bytes)),
  remove: async (name) => void (await (await shelf()).delete(keyOf(name))),
  readAsset: async (module) => bytesOf(await fetch(Asset.fromModule(module).uri)),
};
