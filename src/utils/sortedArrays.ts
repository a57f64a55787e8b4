import { concatenateArrays } from './concatenate';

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

/** Costs a binary search per addition. The items in between are copied natively, in slices. */
export function mergeSorted<Item>(
  sortedItems: readonly Item[],
  sortedAdditions: readonly Item[],
  compare: Comparator<Item>,
): Item[] {
  const slices: Item[][] = [];
  let itemIndex = 0;
  let additionIndex = 0;
  while (itemIndex < sortedItems.length && additionIndex < sortedAdditions.length) {
    const addition = sortedAdditions[additionIndex]!;
    const insertionIndex = findInsertionIndex(sortedItems, addition, itemIndex, compare);
    slices.push(sortedItems.slice(itemIndex, insertionIndex), [addition]);
    itemIndex = insertionIndex;
    additionIndex += 1;
  }
  slices.push(sortedItems.slice(itemIndex), sortedAdditions.slice(additionIndex));
  return concatenateArrays(slices);
}

/** Costs a binary search per removal. Ignores a removal that `sortedItems` does not contain. */
export function removeSorted<Item>(
  sortedItems: readonly Item[],
  sortedRemovals: readonly Item[],
  compare: Comparator<Item>,
): Item[] {
  const slices: Item[][] = [];
  let itemIndex = 0;
  for (const removal of sortedRemovals) {
    const removalIndex = findInsertionIndex(sortedItems, removal, itemIndex, compare);
    if (sortedItems[removalIndex] === removal) {
      slices.push(sortedItems.slice(itemIndex, removalIndex));
      itemIndex = removalIndex + 1;
    }
  }
  slices.push(sortedItems.slice(itemIndex));
  return concatenateArrays(slices);
}
