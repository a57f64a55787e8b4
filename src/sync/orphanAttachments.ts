import type { NotebookContents } from '@/db/notebookContents';
import type { Transaction } from '@/db/transaction';
import { forEachInTimeSlices } from '@/utils/scheduling';
import type { Attachment } from '@domain/records';

import type { SyncRun } from './syncRun';
import { selectSyncState } from './syncState';

function isOrphan(source: Pick<NotebookContents, 'getRow'>, attachment: Attachment): boolean {
  return !attachment.deleted && !!source.getRow('entries', attachment.entryId)?.record.deleted;
}

function deleteWithEntry(transaction: Transaction, { id, entryId }: Attachment): void {
  if (transaction.requireRow('entries', entryId).record.erased) {
    // The file is an edit that the erasing device never saw, so the entry returns, without text.
    transaction.updateRecord('entries', entryId, { erased: false, deletedAt: transaction.now });
  }
  const { deletedAt } = transaction.requireRow('entries', entryId).record;
  transaction.updateRecord('attachments', id, { deleted: true, deletedAt });
}

/**
 * An attachment can be added on one device while another deletes its entry. It then takes the
 * entry's `deletedAt`, so that it counts against no limit and is restored with the entry.
 */
export async function deleteOrphanAttachments(run: SyncRun): Promise<void> {
  const { notebook, ownerId, services } = run;
  const orphanIds: string[] = [];
  await forEachInTimeSlices(notebook.indexes.attachments.get('live'), ({ record }) => {
    if (isOrphan(notebook, record)) {
      orphanIds.push(record.id);
    }
  });
  if (orphanIds.length === 0) {
    return;
  }
  // A write during the pull can pair a restored attachment with the old version of its entry.
  run.throwIfStopped();
  const sequence = await services.remoteDatabase.fetchSequence(ownerId);
  if (sequence !== selectSyncState(notebook).lastPulledSequence) {
    return;
  }
  await notebook.transact((transaction) => {
    for (const id of orphanIds) {
      const { record } = transaction.requireRow('attachments', id);
      if (isOrphan(transaction, record)) {
        deleteWithEntry(transaction, record);
      }
    }
  });
}
