import { getRandomValues } from 'expo-crypto';
import { createMMKV } from 'react-native-mmkv';
import { generateId } from './ids';
import type { OpenStorage } from './keyValueStorage';
import type { SecretStore } from './secretStore';

const SECRET_NAME = 'storageKey';
/** 24 bytes are 32 Base64 characters, the longest key that MMKV accepts. */
const KEY_BYTE_COUNT = 24;

interface StorageKey {
  keyId: string;
  encryptionKey: string;
}

function loadStorageKey(secretStore: SecretStore): StorageKey {
  const storedKey = secretStore.getSecret(SECRET_NAME);
  if (storedKey !== null) return JSON.parse(storedKey) as StorageKey;

  const bytes = getRandomValues(new Uint8Array(KEY_BYTE_COUNT));
  const key = { keyId: generateId(), encryptionKey: btoa(String.fromCharCode(...bytes)) };
  secretStore.setSecret(SECRET_NAME, JSON.stringify(key));
  return key;
}

/**
 * File names include the key's id. A backup can restore the files without the key; the new key
 * then opens new files instead of misreading the old ones.
 */
export function createEncryptedStorageOpener(secretStore: SecretStore): OpenStorage {
  let key: StorageKey | undefined;
  return (name) => {
    key ??= loadStorageKey(secretStore);
    return createMMKV({
      id: `${key.keyId}.${name}`,
      encryptionKey: key.encryptionKey,
      encryptionType: 'AES-256',
      recoveryStrategy: 'recover-on-error',
    });
  };
}
