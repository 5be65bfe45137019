import { memoize } from 'es-toolkit/function';
import { getDependencies } from '@/platform/dependencies';
import {
  readJson,
  writeJson,
  type KeyValueStorage,
  type OpenStorage,
} from '@/platform/keyValueStorage';

/** The parsed values of an account's files, by file name and key. */
type FileContents = Record<string, Record<string, unknown>>;
type Migration = (contents: FileContents) => FileContents;

/** The migration at index 0 converts format 1 to format 2. Each format has a test fixture. */
const MIGRATIONS: readonly Migration[] = [];

interface Manifest {
  version: number;
  /** Every file that the account has used, in any version. */
  names: string[];
}

export class NewerStorageError extends Error {
  override readonly name = 'NewerStorageError';
}

function openManifestFile(accountId: string): KeyValueStorage {
  return getDependencies().openStorage(`${accountId}.manifest`);
}

function openFile(accountId: string, version: number, name: string): KeyValueStorage {
  return getDependencies().openStorage(`${accountId}.v${version}.${name}`);
}

function readManifest(accountId: string, defaultVersion: number): Manifest {
  return readJson(openManifestFile(accountId), 'manifest', { version: defaultVersion, names: [] });
}

function writeManifest(accountId: string, manifest: Manifest): void {
  writeJson(openManifestFile(accountId), 'manifest', manifest);
}

/** Lists the file in the manifest before it can hold data, so that erasing always finds it. */
function openListedFile(accountId: string, version: number, name: string): KeyValueStorage {
  const manifest = readManifest(accountId, version);
  if (!manifest.names.includes(name)) {
    writeManifest(accountId, { ...manifest, names: [...manifest.names, name] });
  }
  return openFile(accountId, version, name);
}

function readValues(file: KeyValueStorage): Record<string, unknown> {
  return Object.fromEntries(file.getAllKeys().map((key) => [key, readJson(file, key, null)]));
}

/** Writes the next format beside the stored one, which stays in use until the copy is complete. */
function migrateFiles(accountId: string, version: number, migration: Migration): void {
  const { names } = readManifest(accountId, version);
  const contents = Object.fromEntries(
    names.map((name) => [name, readValues(openFile(accountId, version, name))]),
  );
  for (const [name, values] of Object.entries(migration(contents))) {
    const file = openListedFile(accountId, version + 1, name);
    file.clearAll();
    for (const [key, value] of Object.entries(values)) writeJson(file, key, value);
  }
  writeManifest(accountId, { ...readManifest(accountId, version), version: version + 1 });
  for (const name of names) openFile(accountId, version, name).clearAll();
}

/**
 * Migrates the files of one account to the current format and returns an opener for them. A file
 * opens on its first use.
 */
export function openAccountFiles(accountId: string, migrations = MIGRATIONS): OpenStorage {
  const currentVersion = migrations.length + 1;
  const { version } = readManifest(accountId, currentVersion);
  if (version > currentVersion) {
    throw new NewerStorageError(`storage version ${version} is newer than ${currentVersion}`);
  }
  migrations
    .slice(version - 1)
    .forEach((migration, index) => migrateFiles(accountId, version + index, migration));
  return memoize((name: string) => openListedFile(accountId, currentVersion, name));
}

/** Erases every version, because an interrupted migration leaves two. */
export function eraseAccountFiles(accountId: string): void {
  const currentVersion = MIGRATIONS.length + 1;
  const manifest = readManifest(accountId, currentVersion);
  for (let version = 1; version <= Math.max(manifest.version, currentVersion); version++) {
    for (const name of manifest.names) openFile(accountId, version, name).clearAll();
  }
  openManifestFile(accountId).clearAll();
}
