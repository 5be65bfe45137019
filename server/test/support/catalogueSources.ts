import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import type { RequestListener } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';
import { startLoopbackServer } from './loopbackServer.js';

// Each function returns a value for a *_CATALOGUE_SOURCE setting that lasts until the test ends.

export async function serveRequests(handleRequest: RequestListener) {
  const server = await startLoopbackServer(handleRequest);
  onTestFinished(server.closeServer);
  return `${server.url}/release`;
}

export function serveFiles(files: Record<string, Buffer>) {
  return serveRequests((request, response) => {
    const file = files[decodeURIComponent(request.url ?? '').replace(/^\/release\//, '')];
    response.writeHead(file ? 200 : 404).end(file);
  });
}

export async function writeDirectory(files: Record<string, Buffer>) {
  const directory = await mkdtemp(join(tmpdir(), 'saltline-catalogue-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  for (const [fileName, content] of Object.entries(files)) {
    await writeFile(join(directory, fileName), content);
  }
  return directory;
}
