import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { createServer, get } from 'node:http';
import { join } from 'node:path';

/** Serves areas/ over real HTTP on loopback. `intercept(path, response, bytes)` may answer instead. */
export async function startHost() {
  const host = { requests: [], intercept: null };
  const server = createServer((request, response) => {
    const path = request.url.slice(1).split('?')[0];
    const bytes = readFileSync(join(__dirname, '../areas', path));
    host.requests.push({ path, url: request.url, headers: request.headers });
    if (!host.intercept?.(path, response, bytes)) response.end(bytes);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return Object.assign(host, {
    address: `http://127.0.0.1:${server.address().port}`,
    close: () => (server.close(), server.closeAllConnections()),
  });
}

/** expo/fetch over Node's sockets. As a native request can, it never settles once it is aborted. */
export function fetch(url, { headers, signal }) {
  const unlessAborted = (work) =>
    work.catch((error) => (signal.aborted ? new Promise(() => {}) : Promise.reject(error)));
  const request = get(url, { headers, agent: false }).on('error', () => {});
  signal.addEventListener('abort', () => request.destroy());
  return unlessAborted(once(request, 'response')).then(([response]) => {
    const chunks = response[Symbol.asyncIterator]();
    return {
      status: response.statusCode,
      ok: response.statusCode < 300,
      body: { getReader: () => ({ read: () => unlessAborted(chunks.next()) }) },
    };
  });
}
