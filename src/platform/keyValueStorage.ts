/** The part of an MMKV instance that the app uses. Each call is atomic; a sequence is not. */
export interface KeyValueStorage {
  getString(key: string): string | undefined;
  set(key: string, value: string): void;
  remove(key: string): void;
  getAllKeys(): string[];
  clearAll(): void;
}

export type OpenStorage = (name: string) => KeyValueStorage;

export function readJson<Value>(storage: KeyValueStorage, key: string, defaultValue: Value): Value {
  const text = storage.getString(key);
  return text === undefined ? defaultValue : (JSON.parse(text) as Value);
}

export function writeJson(storage: KeyValueStorage, key: string, value: unknown): void {
  storage.set(key, JSON.stringify(value));
}
