import { range } from 'es-toolkit/math';
import { setDependencies } from '@/platform/dependencies';
import { createMemoryStorage } from '@test/support/memoryStorage';
import { failWritesAfter, listStoredValues } from '@test/support/storageFaults';
import { eraseAccountFiles, NewerStorageError, openAccountFiles } from './accountFiles';

const convertToMilligrams = ({ state }) => ({ targets: { saltMg: state.saltG * 1000 } });

function createFormat1Storage() {
  const beforeWrite = jest.fn();
  const storage = createMemoryStorage(beforeWrite);
  setDependencies({ openStorage: storage.openStorage });
  openAccountFiles('account', [])('state').set('saltG', '5');
  return { storage, beforeWrite };
}

it('runs each pending migration in order', () => {
  createFormat1Storage();
  const renameFile = ({ targets }) => ({ goals: targets });

  const openStorage = openAccountFiles('account', [convertToMilligrams, renameFile]);

  expect(openStorage('goals').getString('saltMg')).toBe('5000');
});

it('runs a migration only once', () => {
  createFormat1Storage();
  const migration = jest.fn(convertToMilligrams);

  openAccountFiles('account', [migration]);
  openAccountFiles('account', [migration]);

  expect(migration).toHaveBeenCalledTimes(1);
});

it('keeps the old data when a migration throws', () => {
  createFormat1Storage();
  const failMigration = () => {
    throw new Error('migration failed');
  };

  expect(() => openAccountFiles('account', [failMigration])).toThrow('migration failed');
  expect(openAccountFiles('account', [])('state').getString('saltG')).toBe('5');
});

it.each(range(5))('completes a migration that was interrupted after %i writes', (writeCount) => {
  const { beforeWrite } = createFormat1Storage();
  failWritesAfter(beforeWrite, writeCount);
  expect(() => openAccountFiles('account', [convertToMilligrams])).toThrow();
  beforeWrite.mockReset();

  const openStorage = openAccountFiles('account', [convertToMilligrams]);

  expect(openStorage('targets').getString('saltMg')).toBe('5000');
});

it('refuses a format that is newer than the app', () => {
  createFormat1Storage();
  openAccountFiles('account', [convertToMilligrams]);

  expect(() => openAccountFiles('account', [])).toThrow(NewerStorageError);
});

it('erases a format that is newer than the app', () => {
  const { storage } = createFormat1Storage();
  openAccountFiles('account', [convertToMilligrams]);

  eraseAccountFiles('account');

  expect(listStoredValues(storage)).toEqual([]);
});

it('erases only the given account', () => {
  createFormat1Storage();
  openAccountFiles('other', [])('state').set('saltG', '6');

  eraseAccountFiles('account');

  expect(openAccountFiles('other', [])('state').getString('saltG')).toBe('6');
});
