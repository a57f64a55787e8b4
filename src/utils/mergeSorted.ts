export type Comparator<Item> = (first: Item, second: Item) => number;

/** Returns the index at or after `start` at which `item` belongs in `sortedItems`. */
function findInsertionIndex<Item>(
  sortedItems: readonly Item[],
  item: Item,
  start: number,
  compare: Comparator<Item>,
): number {
  let low = start;
  let high = sortedItems.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (compare(sortedItems[middle]!, item) < 0) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return low;
}

/** Merges with a binary search per addition, so a few additions cost few comparisons. */
export function mergeSorted<Item>(
  sortedItems: readonly Item[],
  sortedAdditions: readonly Item[],
  compare: Comparator<Item>,
): Item[] {
  const merged: Item[] = [];
  let index = 0;
  for (const addition of sortedAdditions) {
    const insertionIndex = findInsertionIndex(sortedItems, addition, index, compare);
    while (index < insertionIndex) {
      merged.push(sortedItems[index++]!);
    }
    merged.push(addition);
  }
  return merged.concat(sortedItems.slice(index));
}
