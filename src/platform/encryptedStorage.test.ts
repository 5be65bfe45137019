import { createMMKV } from 'react-native-mmkv';
import { createPlainSecretStore } from '@dev/standIns/plainSecretStore';
import { createMemoryStorage } from '@test/support/memoryStorage';
import { createEncryptedStorageOpener } from './encryptedStorage';

jest.mock('react-native-mmkv', () => ({ createMMKV: jest.fn() }));

function createSecretStore() {
  return createPlainSecretStore(createMemoryStorage().openStorage('secrets'));
}

/** Opens a file as a new process would, and returns the configuration that MMKV received. */
function openDeviceStorage(secretStore = createSecretStore()) {
  createEncryptedStorageOpener(secretStore)('device');
  return jest.mocked(createMMKV).mock.lastCall?.[0];
}

it('passes an AES-256 key of 32 bytes', () => {
  const configuration = openDeviceStorage();

  expect(configuration).toMatchObject({
    encryptionType: 'AES-256',
    encryptionKey: expect.stringMatching(/^[\w+/]{32}$/),
  });
});

it('opens the same file with the same key after a restart', () => {
  const secretStore = createSecretStore();

  expect(openDeviceStorage(secretStore)).toEqual(openDeviceStorage(secretStore));
});

it('opens another file when the key is lost', () => {
  expect(openDeviceStorage()?.id).not.toBe(openDeviceStorage()?.id);
});

it('does not replace the key while the keystore is locked', () => {
  const getSecret = () => {
    throw new Error('keystore is locked');
  };
  const secretStore = { getSecret, setSecret: jest.fn(), deleteSecret: jest.fn() };

  expect(() => openDeviceStorage(secretStore)).toThrow('keystore is locked');
  expect(secretStore.setSecret).not.toHaveBeenCalled();
});
