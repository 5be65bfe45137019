import { createMemoryStorage } from '@test/support/memoryStorage';
import { createAccountStore, loadAccountStores } from './persistedStore';

const DEFAULTS = { arm: 'left', isEnabled: true };
const store = createAccountStore('preferences', DEFAULTS);

it('loads the state that was set before', () => {
  const storage = createMemoryStorage().openStorage('state');
  loadAccountStores(storage);
  store.setState({ arm: 'right' });

  loadAccountStores(null);
  loadAccountStores(storage);

  expect(store.getState().arm).toBe('right');
});

it('returns to its defaults for another account', () => {
  const { openStorage } = createMemoryStorage();
  loadAccountStores(openStorage('first'));
  store.setState({ arm: 'right' });

  loadAccountStores(openStorage('second'));

  expect(store.getState()).toEqual(DEFAULTS);
});

it('gives the default to a field that the stored state lacks', () => {
  const storage = createMemoryStorage().openStorage('state');
  storage.set('preferences', '{"arm":"right"}');

  loadAccountStores(storage);

  expect(store.getState()).toEqual({ arm: 'right', isEnabled: true });
});

it('keeps its state when the storage write fails', () => {
  const { openStorage } = createMemoryStorage(() => {
    throw new Error('no space left on device');
  });
  loadAccountStores(openStorage('state'));

  expect(() => store.setState({ arm: 'right' })).toThrow('no space left on device');
  expect(store.getState()).toEqual(DEFAULTS);
});
