import { create, createStore, type StoreApi, type UseBoundStore } from 'zustand';
import { readJson, writeJson, type KeyValueStorage } from '@/platform/keyValueStorage';

type StorageScope = StoreApi<{ storage: KeyValueStorage | null }>;
export type Store<State> = UseBoundStore<StoreApi<State>>;

const deviceScope: StorageScope = createStore(() => ({ storage: null }));
const accountScope: StorageScope = createStore(() => ({ storage: null }));

function createPersistedStore<State extends object>(
  scope: StorageScope,
  key: string,
  defaults: State,
): Store<State> {
  function loadState(): State {
    const { storage } = scope.getState();
    return { ...defaults, ...(storage && readJson<Partial<State>>(storage, key, {})) };
  }

  const store = create<State>(loadState);
  scope.subscribe(() => store.setState(loadState(), true));
  store.subscribe((state) => {
    const { storage } = scope.getState();
    if (storage) writeJson(storage, key, state);
  });
  return store;
}

/** Creates a store of JSON state that is kept on this phone for all accounts. */
export function createDeviceStore<State extends object>(
  key: string,
  defaults: State,
): Store<State> {
  return createPersistedStore(deviceScope, key, defaults);
}

/** Creates a store of JSON state that is kept on this phone per account and is never synced. */
export function createAccountStore<State extends object>(
  key: string,
  defaults: State,
): Store<State> {
  return createPersistedStore(accountScope, key, defaults);
}

export function loadDeviceStores(storage: KeyValueStorage): void {
  deviceScope.setState({ storage });
}

/** With null, every account store returns to its defaults. */
export function loadAccountStores(storage: KeyValueStorage | null): void {
  accountScope.setState({ storage });
}
