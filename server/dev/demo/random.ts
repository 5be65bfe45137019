import { createHash } from 'node:crypto';

// Each value is a function of its seed alone, so every restart generates the same records.

function hashSeed(seed: string): Buffer {
  return createHash('sha256').update(seed).digest();
}

/** Returns a number from `min` inclusive to `max` exclusive. */
export function sampleNumber(seed: string, min: number, max: number): number {
  return min + (hashSeed(seed).readUInt32BE() / 2 ** 32) * (max - min);
}

export function sampleBoolean(seed: string, probability: number): boolean {
  return sampleNumber(seed, 0, 1) < probability;
}

export function sampleItem<Item>(seed: string, items: readonly Item[]): Item {
  const item = items[Math.floor(sampleNumber(seed, 0, items.length))];
  if (item === undefined) throw new Error('items must not be empty');
  return item;
}

export function sampleUuid(seed: string): string {
  return hashSeed(seed)
    .toString('hex', 0, 15)
    .replace(/(.{8})(.{4})(.{3})(.{3})(.{12})/, '$1-$2-4$3-8$4-$5');
}
