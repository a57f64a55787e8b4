import { restoreEntries, restoreRecord } from '@/db/entryRepository';
import { applyLocalEdit, type Row } from '@/db/rows';
import { selectCategory } from '@/db/selectors';
import type { Transaction } from '@/db/transaction';
import { splitIdeaIntoThoughts } from '@/utils/textLimits';
import { ERASED_CONTENT, type CollectionName, type RecordOf } from '@domain/records';

import { addConflictCopy } from '../conflictCopies';
import { listFields, pickFields, type FieldOf } from '../fields';
import { mergeServerRecord } from '../merge';
import { markTextAsEdited } from '../rowState';
import { redirectReference } from './references';

/** Deleting a duplicate must not delete its original, which the user may never have seen here. */
const DELETION_FIELDS: readonly string[] = ['deleted', 'deletedAt', 'mergedIntoId'];

/** Returns the imported value of each field that has been edited since the import. */
function getImportedValues<C extends CollectionName>(row: Row<C>): Partial<RecordOf<C>> {
  const baseValues = { ...row.baseValues, ...row.importSource?.guestBaseValues } as Partial<
    RecordOf<C>
  >;
  const importedRecord = { ...row.record, ...baseValues };
  const editedFields = listFields<C>(baseValues).filter(
    (field) => !DELETION_FIELDS.includes(field),
  );
  return pickFields(importedRecord, editedFields);
}

/** If so, the file can hold text that never reached the account. */
function isFileCurrent({ importSource }: Row, original: { updatedAt: number }): boolean {
  return (importSource?.updatedAt ?? -Infinity) >= original.updatedAt;
}

/** Categories merge by name, so two ids can stand for one category. */
function alignCategoryId<Values extends object>(
  transaction: Transaction,
  values: Values,
  original: object,
): Values {
  if (!('categoryId' in values && 'categoryId' in original)) {
    return values;
  }
  const resolve = (id: unknown): unknown => selectCategory(transaction, id as string | null)?.id;
  const isSameCategory = resolve(values.categoryId) === resolve(original.categoryId);
  return isSameCategory ? { ...values, categoryId: original.categoryId } : values;
}

/** Applies the edits of `duplicate` to its original, by the rules of a sync merge. */
function mergeEdits<C extends CollectionName>(
  transaction: Transaction,
  collection: C,
  duplicate: Row<C>,
  originalId: string,
): void {
  let original = transaction.requireRow(collection, originalId);
  const importedValues = redirectReference(transaction, getImportedValues(duplicate));
  const editedRow: Row<C> = {
    ...duplicate,
    baseValues: alignCategoryId(transaction, importedValues, original.record),
  };
  const { record, baseValues, conflictCopies } = mergeServerRecord(
    collection,
    isFileCurrent(duplicate, original.record) ? markTextAsEdited(collection, editedRow) : editedRow,
    original.record,
    transaction.now,
  );
  for (const { field, text, createdAt } of conflictCopies ?? []) {
    original = addConflictCopy(original, field as FieldOf<C>, text, createdAt);
  }
  const changes = pickFields(record, listFields<C>(baseValues ?? {}));
  transaction.putRow(collection, applyLocalEdit(original, changes, duplicate.record.updatedAt));
}

/** Leaves a tombstone that is never pushed. `removeErasedFiles` deletes its `localUri`. */
function eraseDuplicate<C extends CollectionName>(
  transaction: Transaction,
  collection: C,
  { record }: Row<C>,
  deviceFields: Pick<Row, 'replacedById' | 'localUri'>,
): void {
  const erasure = { deleted: true, deletedAt: transaction.now, erased: true };
  transaction.putRow(collection, {
    record: { ...record, ...ERASED_CONTENT[collection], ...erasure },
    isOnServer: true,
    ...deviceFields,
  });
}

/** Gives both categories one name and colour, after which `mergeEqualCategories` merges them. */
export function mergeCategory(transaction: Transaction, id: string, originalId: string): void {
  const duplicate = transaction.requireRow('categories', id);
  if (duplicate.record.deleted) {
    return;
  }
  mergeEdits(transaction, 'categories', duplicate, originalId);
  transaction.updateRecord('categories', originalId, { deleted: false, deletedAt: null });
  const { name, color } = transaction.requireRow('categories', originalId).record;
  const record = { ...duplicate.record, name, color };
  transaction.putRow('categories', { ...duplicate, record, importSource: undefined });
}

export function mergeIdea(transaction: Transaction, id: string, originalId: string): void {
  const duplicate = transaction.requireRow('ideas', id);
  mergeEdits(transaction, 'ideas', duplicate, originalId);
  if (!duplicate.record.deleted) {
    restoreRecord(transaction, 'ideas', originalId);
  }
  const original = transaction.requireRow('ideas', originalId);
  transaction.putRow('ideas', { ...original, reminder: duplicate.reminder ?? original.reminder });
  eraseDuplicate(transaction, 'ideas', duplicate, { replacedById: originalId });
}

export function mergeEntry(transaction: Transaction, id: string, originalId: string): void {
  const duplicate = transaction.requireRow('entries', id);
  mergeEdits(transaction, 'entries', duplicate, originalId);
  if (!duplicate.record.deleted && transaction.requireRow('entries', originalId).record.deleted) {
    restoreEntries(transaction, [originalId]);
  }
  eraseDuplicate(transaction, 'entries', duplicate, { replacedById: originalId });
}

/** The original takes the imported file, which may be the only one on this device. */
export function mergeAttachment(transaction: Transaction, id: string, originalId: string): void {
  const duplicate = transaction.requireRow('attachments', id);
  if (!duplicate.record.deleted) {
    restoreRecord(transaction, 'attachments', originalId);
  }
  const original = transaction.requireRow('attachments', originalId);
  const uploadState = original.record.remoteKey === null ? 'pending' : 'uploaded';
  transaction.putRow('attachments', { ...original, localUri: duplicate.localUri, uploadState });
  const deviceFields = { replacedById: originalId, localUri: original.localUri };
  eraseDuplicate(transaction, 'attachments', duplicate, deviceFields);
}

/** Removes a thought that replaced an idea above the free limit, unless it adds to that idea. */
export function removeConvertedThought(transaction: Transaction, id: string, ideaId: string): void {
  const thought = transaction.requireRow('entries', id);
  const idea = transaction.requireRow('ideas', ideaId).record;
  const categoryName = selectCategory(transaction, idea.categoryId)?.name ?? null;
  const hasOwnContent =
    Object.keys(getImportedValues(thought)).length > 0 ||
    transaction.committed.indexes.attachmentsByEntry.getSize(id) > 0 ||
    (isFileCurrent(thought, idea) &&
      !splitIdeaIntoThoughts(idea, categoryName).includes(thought.record.text));
  if (!idea.deleted && !hasOwnContent) {
    eraseDuplicate(transaction, 'entries', thought, {});
  }
}
