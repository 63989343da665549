import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { join, sep } from 'node:path';
import sirv from 'sirv';
import { messageOf, Refusal } from '../../src/core/refusal';
import { buildSite, HOST_PATH, PACKED_SITE, ROOT } from '../preview/build';

export async function run({ port }: { port: number }): Promise<void> {
  const isInstalled = ROOT.split(sep).includes('node_modules');
  const app = sirv(isInstalled ? PACKED_SITE : buildSite(), {
    single: true,
    etag: true,
    dotfiles: true,
  });
  const host = sirv(join(ROOT, 'areas'), { dev: true });
  const server = createServer((request, response) => {
    if (!request.url?.startsWith(`${HOST_PATH}/`)) return app(request, response);
    request.url = request.url.slice(HOST_PATH.length);
    return host(request, response);
  });
  await once(server.listen(port, '127.0.0.1'), 'listening').catch((error: unknown) => {
    throw new Refusal(
      `Port ${port} cannot be used (${messageOf(error)}). Choose another with --port.`,
    );
  });
  const address = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  console.error(`The preview is at ${address}/ and its download host at ${address}${HOST_PATH}/`);
}
