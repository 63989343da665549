import {
  INDEX_FILE,
  type ListedFile,
  MAX_INDEX_BYTES,
  readCatalog,
  type Region,
} from '@core/area/catalog';
import { openPackage } from '@core/area/package';
import { Refusal } from '@core/refusal';
import { buildSettings } from '@lib/buildSettings';
import { isConnected } from '@lib/network';
import { CryptoDigestAlgorithm, digest } from 'expo-crypto';
import { fetch } from 'expo/fetch';

// The app's only requests. A file is held in memory until it is verified, so no part is ever stored.

const STALL_MS = 30_000;

interface Transfer {
  signal?: AbortSignal;
  /** The bytes received so far. */
  onProgress?: (bytes: number) => void;
}

function joined(chunks: Uint8Array[], length: number): Uint8Array<ArrayBuffer> {
  const bytes = new Uint8Array(length);
  let at = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, at);
    at += chunk.length;
  }
  return bytes;
}

/** Gives null as soon as more than `maxBytes` have arrived. */
async function receive(path: string, maxBytes: number, { signal, onProgress }: Transfer) {
  const request = new AbortController();
  let watchdog: ReturnType<typeof setTimeout> | undefined;
  let stop: (reason: Refusal) => void;
  // A native request does not always settle when it is aborted, so each wait also races this.
  const stopped = new Promise<never>((_, reject) => (stop = reject));
  const cancel = () => stop(new Refusal('The download was canceled.'));
  const patiently = <T>(work: Promise<T>): Promise<T> => {
    clearTimeout(watchdog);
    watchdog = setTimeout(() => stop(new Refusal('The download stalled.')), STALL_MS);
    return Promise.race([stopped, work]);
  };
  if (signal?.aborted) cancel();
  signal?.addEventListener('abort', cancel);
  try {
    const response = await patiently(
      fetch(`${buildSettings.areaHost}/${path}`, {
        signal: request.signal,
        credentials: 'omit',
        // The system's HTTP cache would keep a list of the walker's areas that we cannot erase.
        headers: { 'Cache-Control': 'no-store' },
      }),
    );
    if (response.status === 404) throw new Refusal('A file is missing from the download host.');
    if (!response.ok) throw new Refusal(`The download host gave error ${response.status}.`);
    const reader = response.body!.getReader();
    const chunks: Uint8Array[] = [];
    for (let length = 0; length <= maxBytes;) {
      const { done, value } = await patiently(reader.read());
      if (done) return joined(chunks, length);
      chunks.push(value);
      length += value.length;
      onProgress?.(length);
    }
    return null;
  } catch (cause) {
    if (cause instanceof Refusal) throw cause;
    const problem = (await isConnected())
      ? 'The connection to the download host failed.'
      : 'You are offline. Connect to the internet to download areas.';
    throw new Refusal(problem, { cause });
  } finally {
    clearTimeout(watchdog);
    signal?.removeEventListener('abort', cancel);
    request.abort();
  }
}

/** The regions that the host offers. */
export async function fetchRegions(signal?: AbortSignal): Promise<Region[]> {
  if (!buildSettings.areaHost) throw new Refusal('This build of the app has no download host.');
  const bytes = await receive(INDEX_FILE, MAX_INDEX_BYTES, { signal });
  if (!bytes) throw new Refusal('The list of areas is too large to read.');
  return readCatalog(new TextDecoder().decode(bytes));
}

export async function isIntact(
  bytes: Uint8Array<ArrayBuffer>,
  listed: ListedFile,
): Promise<boolean> {
  if (bytes.length !== listed.sizeBytes) return false;
  const hash = new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes));
  return Array.from(hash, (byte) => byte.toString(16).padStart(2, '0')).join('') === listed.sha256;
}

/** A file of the listed size and checksum, in a format that this version can open. */
export async function fetchPackage(
  listed: ListedFile,
  transfer: Transfer = {},
): Promise<Uint8Array<ArrayBuffer>> {
  // The query keeps a CDN from answering with an earlier build of the same path.
  const path = `${listed.path}?v=${listed.sha256.slice(0, 12)}`;
  const bytes = await receive(path, listed.sizeBytes, transfer);
  if (!bytes || !(await isIntact(bytes, listed))) throw new Refusal('A file arrived damaged.');
  openPackage(bytes);
  return bytes;
}
