import type { Notebook } from '@/db/notebook';
import { applyLocalEdit, isRowPending, type Row } from '@/db/rows';
import type { RowChange } from '@/db/transaction';
import { forEachInTimeSlices } from '@/utils/scheduling';
import { TRASH_RETENTION_MS } from '@domain/limits';
import { COLLECTION_NAMES, type CollectionName, type RecordMetadata } from '@domain/records';
import { DAY_MS } from '@domain/units';

import { eraseRecords, type RecordReference } from './erasure';
import { storeInBatches } from './storeInBatches';
import type { SyncRun } from './syncRun';

/** How much of its retention period a deletion may have used up when it is pushed. */
const MAX_UNPUSHED_DELETION_AGE_MS = DAY_MS;

export function isPastRetention({ deletedAt }: RecordMetadata, now: number): boolean {
  return deletedAt !== null && now - deletedAt >= TRASH_RETENTION_MS;
}

/** Lists the rows that are deleted and not erased. Requires a loaded history. */
async function filterDeletedRows(
  notebook: Notebook,
  predicate: (row: Row) => boolean,
): Promise<RowChange[]> {
  const deletedRows: Record<CollectionName, readonly Row[]> = {
    categories: notebook
      .listRows('categories')
      .filter(({ record }) => record.deleted && !record.erased),
    ideas: notebook.indexes.ideas.get('deleted'),
    entries: notebook.indexes.entries.get('deleted'),
    attachments: notebook.indexes.attachments.get('deleted'),
  };
  const matches: RowChange[] = [];
  for (const collection of COLLECTION_NAMES) {
    await forEachInTimeSlices(deletedRows[collection], (row) => {
      if (predicate(row)) {
        matches.push({ collection, row });
      }
    });
  }
  return matches;
}

/** Lists the deleted records whose retention period is over. Requires a loaded history. */
export async function listExpiredRecords(
  notebook: Notebook,
  now: number,
): Promise<RecordReference[]> {
  const isExpired = (row: Row): boolean =>
    isPastRetention(row.record, now) && (notebook.ownerId === null || !isRowPending(row));
  const expiredRows = await filterDeletedRows(notebook, isExpired);
  return expiredRows.map(({ collection, row }) => ({ collection, id: row.record.id }));
}

/** An erasure reaches every device, so the server's clock must agree that a record has expired. */
export async function eraseExpiredAccountRecords(run: SyncRun): Promise<void> {
  const { notebook, services } = run;
  const deviceTime = services.clock.now();
  if ((await listExpiredRecords(notebook, deviceTime)).length === 0) {
    return;
  }
  run.throwIfStopped();
  const now = Math.min(deviceTime, await services.remoteDatabase.fetchServerTime());
  await eraseRecords(notebook, await listExpiredRecords(notebook, now));
}

function hasUnpushedDeletion({ isOnServer, baseValues }: Row): boolean {
  return !isOnServer || baseValues?.deletedAt !== undefined;
}

/**
 * Moves an old, unpushed `deletedAt` to the server's time. After a long time offline, or from a
 * clock that is behind, other devices would otherwise erase the record as soon as they pull it.
 */
export async function renewOldDeletions(run: SyncRun): Promise<void> {
  const { notebook, services } = run;
  const unpushedRows = await filterDeletedRows(notebook, hasUnpushedDeletion);
  if (unpushedRows.length === 0) {
    return;
  }
  run.throwIfStopped();
  const serverTime = await services.remoteDatabase.fetchServerTime();
  const oldTimes = new Set<number | null>(
    unpushedRows
      .map(({ row }) => row.record.deletedAt!)
      .filter((deletedAt) => serverTime - deletedAt > MAX_UNPUSHED_DELETION_AGE_MS),
  );
  // Records with one `deletedAt` are restored together, so the pushed ones among them move too.
  const isOld = ({ record }: Row): boolean => oldTimes.has(record.deletedAt) && !record.erased;
  const oldRows = await filterDeletedRows(notebook, isOld);
  await storeInBatches(notebook, oldRows, (transaction, { collection, row: listedRow }) => {
    const row = transaction.requireRow(collection, listedRow.record.id);
    if (isOld(row)) {
      // Passing `updatedAt` as the edit's time keeps the renewal from deciding a conflict.
      const renewedRow = applyLocalEdit(row, { deletedAt: serverTime }, row.record.updatedAt);
      transaction.putRow(collection, renewedRow);
    }
  });
}
