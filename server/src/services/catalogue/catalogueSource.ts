import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';

const DOWNLOAD_TIMEOUT_MS = 120_000;

export function isUrl(source: string): boolean {
  return /^https?:\/\//i.test(source);
}

async function downloadFile(url: URL, signal: AbortSignal): Promise<Buffer | null> {
  const response = await fetch(url, {
    signal: AbortSignal.any([signal, AbortSignal.timeout(DOWNLOAD_TIMEOUT_MS)]),
  });
  if (response.ok) return Buffer.from(await response.arrayBuffer());
  await response.body?.cancel();
  if (response.status === 404) return null;
  throw new Error(`GET ${url.pathname} answered HTTP ${response.status}`);
}

/** Reads `fileName` from a directory given by URL or by path. Null when it has no such file. */
export async function readSourceFile(
  source: string,
  fileName: string,
  signal: AbortSignal,
): Promise<Buffer | null> {
  if (isUrl(source)) {
    return downloadFile(new URL(fileName, source.endsWith('/') ? source : `${source}/`), signal);
  }
  const fileNames = await readdir(source);
  return fileNames.includes(fileName) ? readFile(join(source, fileName), { signal }) : null;
}
