import type { Attachment, ContentOf, Entry } from '@domain/records';

import type { Transaction } from './transaction';

// The functions in this module require a notebook whose history is loaded.

export type EntryFields = Pick<Entry, 'kind' | 'ideaId' | 'text' | 'occurredAt'>;

/** A file that is already in the document directory and can become an attachment. */
export interface StoredFile extends Omit<ContentOf<'attachments'>, 'entryId' | 'remoteKey'> {
  localUri: string;
}

export function createEntry(transaction: Transaction, fields: EntryFields): Entry {
  const { kind, ideaId, text, occurredAt } = fields;
  return transaction.createRecord('entries', { kind, ideaId, text, occurredAt, importKey: null });
}

export function createAttachment(
  transaction: Transaction,
  entryId: string,
  { localUri, ...content }: StoredFile,
): Attachment {
  const { attachmentsByEntry } = transaction.committed.indexes;
  const lastCreatedAt = attachmentsByEntry.get(entryId).at(-1)?.record.createdAt ?? 0;
  const record = transaction.createRecord('attachments', {
    ...content,
    entryId,
    remoteKey: null,
    // Attachments sort by createdAt, so files added together get increasing values.
    createdAt: Math.max(transaction.now, lastCreatedAt + 1) + transaction.rowChanges.size,
  });
  transaction.putRow('attachments', {
    record,
    isOnServer: false,
    localUri,
    uploadState: 'pending',
  });
  return record;
}

export function deleteAttachment(transaction: Transaction, id: string): void {
  transaction.updateRecord('attachments', id, { deleted: true, deletedAt: transaction.now });
}

/** Deletes an entry and its attachments with one `deletedAt`. */
export function deleteEntry(transaction: Transaction, id: string): void {
  for (const { record } of transaction.committed.indexes.attachmentsByEntry.get(id)) {
    deleteAttachment(transaction, record.id);
  }
  transaction.updateRecord('entries', id, { deleted: true, deletedAt: transaction.now });
}

/** Restores deleted entries and exactly the attachments that were deleted with each of them. */
export function restoreEntries(transaction: Transaction, ids: readonly string[]): void {
  const deletedAtByEntryId = new Map(
    ids.map((id) => [id, transaction.requireRow('entries', id).record.deletedAt]),
  );
  for (const id of ids) {
    restoreRecord(transaction, 'entries', id);
  }
  for (const { record } of transaction.committed.indexes.attachments.get('deleted')) {
    if (deletedAtByEntryId.get(record.entryId) === record.deletedAt) {
      restoreRecord(transaction, 'attachments', record.id);
    }
  }
}

/** Restores one record without its children. An erased record has no content and stays erased. */
export function restoreRecord(
  transaction: Transaction,
  collection: 'ideas' | 'entries' | 'attachments',
  id: string,
): void {
  if (!transaction.requireRow(collection, id).record.erased) {
    transaction.updateRecord(collection, id, { deleted: false, deletedAt: null });
  }
}
