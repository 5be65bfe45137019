import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { getRequestListener } from '@hono/node-server';

// Shorter than the 30 s after which process supervisors commonly send SIGKILL.
const SHUTDOWN_TIMEOUT_MS = 25_000;

interface HttpServer {
  port: number;
  /** Refuses new connections and waits for running requests, up to SHUTDOWN_TIMEOUT_MS. */
  closeServer: () => Promise<void>;
}

/** Listens on every interface unless `host` is given. */
export async function startHttpServer(
  handleRequest: Parameters<typeof getRequestListener>[0],
  address: { port: number; host?: string },
): Promise<HttpServer> {
  const listener = getRequestListener(handleRequest);
  const server = createServer((request, response) => void listener(request, response));
  await once(server.listen(address), 'listening');
  return {
    port: (server.address() as AddressInfo).port,
    async closeServer() {
      const timeout = setTimeout(() => server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
      await once(server.close(), 'close');
      clearTimeout(timeout);
    },
  };
}
