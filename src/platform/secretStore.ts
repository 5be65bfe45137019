import * as SecureStore from 'expo-secure-store';

export interface SecretStore {
  /** Throws when the keystore is locked, which does not mean that the secret is absent. */
  getSecret(key: string): string | null;
  setSecret(key: string, value: string): void;
  deleteSecret(key: string): Promise<void>;
}

/** Background tasks run while the phone is locked, where the default accessibility fails. */
const OPTIONS: SecureStore.SecureStoreOptions = {
  keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK,
};

export const nativeSecretStore: SecretStore = {
  getSecret: (key) => SecureStore.getItem(key, OPTIONS),
  setSecret: (key, value) => SecureStore.setItem(key, value, OPTIONS),
  deleteSecret: (key) => SecureStore.deleteItemAsync(key, OPTIONS),
};
