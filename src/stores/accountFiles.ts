import { memoize } from 'es-toolkit/function';
import { getDependencies } from '@/platform/dependencies';
import type { KeyValueStorage, OpenStorage } from '@/platform/keyValueStorage';

const STORAGE_VERSION = 1;

/** The keys of the manifest are the names of all the files of the account. */
function openManifest(accountId: string): KeyValueStorage {
  return getDependencies().openStorage(`${accountId}.manifest`);
}

/** Returns an opener for the files of one account. A file opens on its first use. */
export function openAccountFiles(accountId: string): OpenStorage {
  const manifest = openManifest(accountId);
  return memoize((name: string) => {
    const fileName = `${accountId}.v${STORAGE_VERSION}.${name}`;
    manifest.set(fileName, name);
    return getDependencies().openStorage(fileName);
  });
}

export function eraseAccountFiles(accountId: string): void {
  const manifest = openManifest(accountId);
  for (const fileName of manifest.getAllKeys()) getDependencies().openStorage(fileName).clearAll();
  manifest.clearAll();
}
