import { mergeSorted, removeSorted, type Comparator } from '@/utils/sortedArrays';

interface Group<Item> {
  sortedItems: readonly Item[];
  addedItems: Item[];
  removedItems: Item[];
}

const NO_ITEMS: readonly never[] = [];

/**
 * Partitions items into sorted groups. Changes are buffered and merged on the next read, so one
 * edit never sorts a whole group and a bulk write costs one merge. A group's array is immutable
 * and keeps its identity until the group changes.
 */
export class GroupedIndex<Item, Key> {
  private readonly groups = new Map<Key, Group<Item>>();

  /** `getKey` returns null for an item that belongs to no group. `compare` is a total order. */
  constructor(
    private readonly getKey: (item: Item) => Key | null,
    private readonly compare: Comparator<Item>,
  ) {}

  /** `next` must be an object that this index has not held before. */
  replace(previous: Item | undefined, next: Item): void {
    if (previous) {
      this.findGroup(previous)?.removedItems.push(previous);
    }
    this.findGroup(next)?.addedItems.push(next);
  }

  get(key: Key): readonly Item[] {
    const group = this.groups.get(key);
    if (!group) {
      return NO_ITEMS;
    }
    if (group.addedItems.length > 0 || group.removedItems.length > 0) {
      this.mergeChanges(group);
    }
    return group.sortedItems;
  }

  /** Equals `get(key).length`, without sorting the group. */
  getSize(key: Key): number {
    const group = this.groups.get(key);
    return group
      ? group.sortedItems.length + group.addedItems.length - group.removedItems.length
      : 0;
  }

  /** Merges the buffered changes of every group. */
  sortGroups(): void {
    for (const key of this.groups.keys()) {
      this.get(key);
    }
  }

  private mergeChanges(group: Group<Item>): void {
    const { compare } = this;
    let { sortedItems } = group;
    let addedItems = group.addedItems.sort(compare);
    if (group.removedItems.length > 0) {
      const removedItems = new Set(group.removedItems);
      addedItems = addedItems.filter((item) => !removedItems.has(item));
      sortedItems = removeSorted(sortedItems, group.removedItems.sort(compare), compare);
    }
    group.sortedItems = mergeSorted(sortedItems, addedItems, compare);
    group.addedItems = [];
    group.removedItems = [];
  }

  private findGroup(item: Item): Group<Item> | undefined {
    const key = this.getKey(item);
    if (key === null) {
      return undefined;
    }
    let group = this.groups.get(key);
    if (!group) {
      group = { sortedItems: NO_ITEMS, addedItems: [], removedItems: [] };
      this.groups.set(key, group);
    }
    return group;
  }
}
