import type { ConflictCopy, Row } from '@/db/rows';
import type { Transaction } from '@/db/transaction';
import type { CollectionName, RecordOf } from '@domain/records';

import { pickFields, TEXT_FIELDS, type FieldOf } from './fields';

function hasSameText(first: ConflictCopy, second: ConflictCopy): boolean {
  return first.field === second.field && first.text === second.text;
}

/** Returns `row` with `text` kept as a conflict copy, unless it is empty or already kept. */
export function addConflictCopy<C extends CollectionName>(
  row: Row<C>,
  field: FieldOf<C>,
  text: string,
  now: number,
): Row<C> {
  const copies = row.conflictCopies ?? [];
  const newCopy = { field, text, createdAt: now };
  if (text === '' || copies.some((copy) => hasSameText(copy, newCopy))) {
    return row;
  }
  return { ...row, conflictCopies: [...copies, newCopy] };
}

export function dismissConflictCopy(
  transaction: Transaction,
  collection: CollectionName,
  id: string,
  dismissedCopy: ConflictCopy,
): void {
  const row = transaction.requireRow(collection, id);
  const copies = row.conflictCopies?.filter((copy) => !hasSameText(copy, dismissedCopy));
  transaction.putRow(collection, { ...row, conflictCopies: copies?.length ? copies : undefined });
}

/** Swaps `copy` with the record's current text, which becomes a conflict copy in turn. */
export function restoreConflictCopy<C extends CollectionName>(
  transaction: Transaction,
  collection: C,
  id: string,
  copy: ConflictCopy,
): void {
  const field = copy.field as FieldOf<C>;
  const row = transaction.requireRow(collection, id);
  const replacedText = row.record[field] as string;
  transaction.putRow(collection, addConflictCopy(row, field, replacedText, transaction.now));
  transaction.updateRecord(collection, id, { [field]: copy.text } as Partial<RecordOf<C>>);
  dismissConflictCopy(transaction, collection, id, copy);
}

/**
 * Call it before saving an editor's `changes`. `initialValues` is what the editor opened with.
 * Text that a pull has put into a changed field since then becomes a conflict copy, and a record
 * that a pull has erased returns to Recently deleted with its initial text.
 */
export function keepPulledText<C extends CollectionName>(
  transaction: Transaction,
  collection: C,
  id: string,
  initialValues: Partial<RecordOf<C>>,
  changes: Partial<RecordOf<C>>,
): void {
  const textFields = TEXT_FIELDS[collection];
  let row = transaction.requireRow(collection, id);
  if (row.record.erased) {
    transaction.updateRecord(collection, id, {
      ...pickFields({ ...row.record, ...initialValues }, textFields),
      erased: false,
      deletedAt: transaction.now,
    });
    return;
  }
  for (const field of textFields) {
    const text = row.record[field];
    if (field in changes && text !== initialValues[field] && text !== changes[field]) {
      row = addConflictCopy(row, field, text as string, transaction.now);
    }
  }
  transaction.putRow(collection, row);
}
