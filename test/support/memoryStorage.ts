import type { KeyValueStorage } from '@/platform/keyValueStorage';

/** A phone's MMKV files in memory. `beforeWrite` can throw, to end the process at that write. */
export function createMemoryStorage(beforeWrite = () => {}) {
  const files = new Map<string, Map<string, string>>();

  function openStorage(name: string): KeyValueStorage {
    const values = files.get(name) ?? new Map<string, string>();
    files.set(name, values);
    return {
      getString: (key) => values.get(key),
      getAllKeys: () => [...values.keys()],
      set(key, value) {
        beforeWrite();
        values.set(key, value);
      },
      remove(key) {
        beforeWrite();
        values.delete(key);
      },
      clearAll() {
        beforeWrite();
        values.clear();
      },
    };
  }

  return { files, openStorage };
}
