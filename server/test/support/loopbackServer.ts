import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';

/** Serves `handleRequest` on a free loopback port. */
export async function startLoopbackServer(handleRequest: RequestListener) {
  const server = createServer(handleRequest).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;

  async function closeServer() {
    server.close();
    server.closeAllConnections();
    await once(server, 'close');
  }

  return { url: `http://127.0.0.1:${port}`, closeServer };
}
