import type { KeyValueStorage } from '@/platform/keyValueStorage';
import type { SecretStore } from '@/platform/secretStore';

/** Keeps secrets unencrypted in `storage`, where there is no keystore. */
export function createPlainSecretStore(storage: KeyValueStorage): SecretStore {
  return {
    getSecret: (key) => storage.getString(key) ?? null,
    setSecret: (key, value) => storage.set(key, value),
    deleteSecret: (key) => Promise.resolve(storage.remove(key)),
  };
}
