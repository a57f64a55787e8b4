import type { CoreServices } from '@/services/coreServices';
import type { CollectionName, ContentOf, RecordMetadata, RecordOf } from '@domain/records';
import { applyUsageChange, type Usage } from '@domain/usage';

import type { NotebookContents } from './notebookContents';
import { applyLocalEdit, type Row } from './rows';
import { getRowKey, type ValueKey } from './storageKeys';

export interface RowChange {
  collection: CollectionName;
  row: Row;
}

class RecordNotFoundError extends Error {
  constructor(collection: CollectionName, id: string) {
    super(`No record with id ${id} in collection "${collection}"`);
    this.name = 'RecordNotFoundError';
  }
}

/** Collects the changes of one write. Nothing is stored or visible until it commits. */
export class Transaction {
  /** The time of every edit in this transaction. */
  readonly now: number;
  /** By storage key, in the order in which they are stored. */
  readonly rowChanges = new Map<string, RowChange>();
  readonly valueChanges = new Map<string, unknown>();

  /** `committed` is the notebook without this transaction's changes. */
  constructor(
    readonly committed: NotebookContents,
    private readonly ownerId: string | null,
    private readonly services: Pick<CoreServices, 'clock' | 'generateId'>,
  ) {
    this.now = services.clock.now();
  }

  getRow<C extends CollectionName>(collection: C, id: string): Row<C> | undefined {
    const changedRow = this.rowChanges.get(getRowKey(collection, id))?.row as Row<C> | undefined;
    return changedRow ?? this.committed.getRow(collection, id);
  }

  /** @throws RecordNotFoundError */
  requireRow<C extends CollectionName>(collection: C, id: string): Row<C> {
    const row = this.getRow(collection, id);
    if (!row) {
      throw new RecordNotFoundError(collection, id);
    }
    return row;
  }

  /** Stores `row` as given, without recording an edit. For sync and device-only fields. */
  putRow<C extends CollectionName>(collection: C, row: Row<C>): void {
    if (row !== this.getRow(collection, row.record.id)) {
      // The copy gives the indexes an object that they have not held before.
      this.rowChanges.set(getRowKey(collection, row.record.id), { collection, row: { ...row } });
    }
  }

  createRecord<C extends CollectionName>(
    collection: C,
    content: ContentOf<C> & Partial<Pick<RecordMetadata, 'createdAt' | 'updatedAt'>>,
  ): RecordOf<C> {
    const metadata: RecordMetadata = {
      id: this.services.generateId(),
      ownerId: this.ownerId,
      createdAt: this.now,
      updatedAt: this.now,
      deleted: false,
      deletedAt: null,
      erased: false,
    };
    const record = { ...metadata, ...content } as unknown as RecordOf<C>;
    this.putRow(collection, { record, isOnServer: false });
    return record;
  }

  /** Applies a local edit, which queues the changed fields for sync. */
  updateRecord<C extends CollectionName>(
    collection: C,
    id: string,
    changes: Partial<RecordOf<C>>,
  ): void {
    this.putRow(collection, applyLocalEdit(this.requireRow(collection, id), changes, this.now));
  }

  /** Sets a device-only value. A null `value` removes `key`. */
  setValue<Value>(key: ValueKey<Value>, value: NoInfer<Value> | null): void {
    this.valueChanges.set(key, value);
  }

  /** Returns the usage that the notebook has once this transaction commits. */
  getUsage(): Usage {
    let usage = this.committed.getUsage();
    for (const { collection, row } of this.rowChanges.values()) {
      const previous = this.committed.getRow(collection, row.record.id)?.record;
      usage = applyUsageChange(usage, collection, previous, row.record);
    }
    return usage;
  }
}
