import type { Idea, IdeaStatus } from '@domain/records';

import { deleteEntry, restoreEntries, restoreRecord } from './entryRepository';
import type { CalendarReminder } from './rows';
import type { Transaction } from './transaction';

export type IdeaFields = Pick<Idea, 'title' | 'note' | 'categoryId' | 'urgency'>;

export function createIdea(transaction: Transaction, fields: IdeaFields): Idea {
  const { title, note, categoryId, urgency } = fields;
  return transaction.createRecord('ideas', {
    title,
    note,
    categoryId,
    urgency,
    status: 'active',
    completedAt: null,
    importKey: null,
  });
}

export function setIdeaStatus(transaction: Transaction, id: string, status: IdeaStatus): void {
  if (transaction.requireRow('ideas', id).record.status !== status) {
    const completedAt = status === 'completed' ? transaction.now : null;
    transaction.updateRecord('ideas', id, { status, completedAt });
  }
}

export function setIdeaReminder(
  transaction: Transaction,
  id: string,
  reminder: CalendarReminder | undefined,
): void {
  transaction.putRow('ideas', { ...transaction.requireRow('ideas', id), reminder });
}

/** The idea's entries are not rewritten: `selectIdea` resolves their reference to null. */
export function deleteIdea(transaction: Transaction, id: string): void {
  transaction.updateRecord('ideas', id, { deleted: true, deletedAt: transaction.now });
}

/** Deletes an idea, its entries and their attachments with one `deletedAt`. Requires history. */
export function deleteIdeaWithEntries(transaction: Transaction, id: string): void {
  for (const { record } of transaction.committed.indexes.entriesByIdea.get(id)) {
    deleteEntry(transaction, record.id);
  }
  deleteIdea(transaction, id);
}

/** Restores an idea and exactly the entries that were deleted with it. Requires history. */
export function restoreIdea(transaction: Transaction, id: string): void {
  const { deletedAt } = transaction.requireRow('ideas', id).record;
  const entryIds = transaction.committed.indexes.entries
    .get('deleted')
    .filter(({ record }) => record.ideaId === id && record.deletedAt === deletedAt)
    .map(({ record }) => record.id);
  restoreEntries(transaction, entryIds);
  restoreRecord(transaction, 'ideas', id);
}
