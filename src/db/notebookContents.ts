import type { CollectionName } from '@domain/records';
import { getUsageCounter, ZERO_USAGE, type Usage } from '@domain/usage';

import { createIndexes, groupIndexesByCollection, type Indexes } from './indexes';
import { isRowPending, type Row } from './rows';
import type { ValueKey } from './storageKeys';

/** The in-memory copy of a notebook's database. Only the subclass `Notebook` changes it. */
export class NotebookContents {
  readonly indexes: Indexes = createIndexes();

  private readonly indexesByCollection = groupIndexesByCollection(this.indexes);
  private readonly rowsById: { [C in CollectionName]: Map<string, Row<C>> } = {
    categories: new Map(),
    ideas: new Map(),
    entries: new Map(),
    attachments: new Map(),
  };
  private readonly values = new Map<string, unknown>();
  private readonly usage: Usage = { ...ZERO_USAGE };
  private pendingRowCount = 0;

  /** Returns the row with `id`, including a deleted or erased one. */
  getRow<C extends CollectionName>(collection: C, id: string): Row<C> | undefined {
    return this.rowsById[collection].get(id);
  }

  /** Returns every row of `collection`, including deleted and erased ones, in a new array. */
  listRows<C extends CollectionName>(collection: C): Row<C>[] {
    return [...this.rowsById[collection].values()];
  }

  getValue<Value>(key: ValueKey<Value>): Value | undefined {
    return this.values.get(key) as Value | undefined;
  }

  listValueKeys(prefix = ''): string[] {
    return [...this.values.keys()].filter((key) => key.startsWith(prefix));
  }

  /** Returns a new object. Entry and attachment counts are complete once the history is loaded. */
  getUsage(): Usage {
    return { ...this.usage };
  }

  getPendingRowCount(): number {
    return this.pendingRowCount;
  }

  /**
   * Call it after each batch of a bulk write. Otherwise the next read of a large group sorts all
   * the new rows in one step, which blocks the UI.
   */
  sortIndexes(): void {
    const { ideas, entries, allEntries, attachments } = this.indexes;
    [ideas, entries, allEntries, attachments].forEach((index) => index.sortGroups());
  }

  protected setRow<C extends CollectionName>(collection: C, row: Row<C>): void {
    const rowsById = this.rowsById[collection];
    const previous = rowsById.get(row.record.id);
    rowsById.set(row.record.id, row);
    for (const index of this.indexesByCollection[collection]) {
      index.replace(previous, row);
    }
    if (previous) {
      this.addToCounts(collection, previous, -1);
    }
    this.addToCounts(collection, row, 1);
  }

  /** A null `value` removes `key`. */
  protected setValue(key: string, value: unknown): void {
    if (value === null) {
      this.values.delete(key);
    } else {
      this.values.set(key, value);
    }
  }

  private addToCounts<C extends CollectionName>(collection: C, row: Row<C>, amount: 1 | -1): void {
    const counter = getUsageCounter(collection, row.record);
    if (counter) {
      this.usage[counter] += amount;
    }
    if (isRowPending(row)) {
      this.pendingRowCount += amount;
    }
  }
}
