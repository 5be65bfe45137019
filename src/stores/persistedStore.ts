import { create, createStore, type StoreApi, type UseBoundStore } from 'zustand';
import { readJson, writeJson, type KeyValueStorage } from '@/platform/keyValueStorage';

type StorageScope = StoreApi<{ storage: KeyValueStorage | null }>;
type StateUpdate<State> = Partial<State> | ((state: State) => Partial<State>);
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

  return create<State>((setState, getState, store) => {
    scope.subscribe(() => setState(loadState(), true));
    // Storage is written first, so a failed write throws and leaves the state as it was.
    store.setState = (update: StateUpdate<State>, shouldReplace?: boolean) => {
      const changes = typeof update === 'function' ? update(getState()) : update;
      const state = { ...(shouldReplace ? defaults : getState()), ...changes };
      const { storage } = scope.getState();
      if (storage) writeJson(storage, key, state);
      setState(state, true);
    };
    return loadState();
  });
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
