export type SortKey = string | number | boolean;

function compareKeys(leftKeys: SortKey[], rightKeys: SortKey[]): number {
  for (const [index, left] of leftKeys.entries()) {
    const right = rightKeys[index];
    if (right !== undefined && left !== right) return left < right ? -1 : 1;
  }
  return leftKeys.length - rightKeys.length;
}

/** Sorts ascending by each key in turn; false precedes true. */
export function sortByKeys<Item>(items: Item[], getKeys: (item: Item) => SortKey[]): Item[] {
  return items
    .map((item) => ({ item, keys: getKeys(item) }))
    .sort((left, right) => compareKeys(left.keys, right.keys))
    .map(({ item }) => item);
}
