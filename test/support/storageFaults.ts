import type { createMemoryStorage } from './memoryStorage';

/** Makes every write after the next `writeCount` throw, until `beforeWrite.mockReset()`. */
export function failWritesAfter(beforeWrite: jest.Mock, writeCount: number) {
  let remainingWriteCount = writeCount;
  beforeWrite.mockImplementation(() => {
    if (remainingWriteCount-- <= 0) throw new Error('storage write failed');
  });
}

/** Returns the values in the files whose name starts with `prefix`. */
export function listStoredValues({ files }: ReturnType<typeof createMemoryStorage>, prefix = '') {
  return [...files].flatMap(([name, values]) =>
    name.startsWith(prefix) ? [...values.values()] : [],
  );
}
