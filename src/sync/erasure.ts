import type { Notebook } from '@/db/notebook';
import { applyLocalEdit, isRowPending, type Row } from '@/db/rows';
import type { Transaction } from '@/db/transaction';
import { forEachInTimeSlices } from '@/utils/scheduling';
import { TRASH_RETENTION_MS } from '@domain/limits';
import {
  ERASED_CONTENT,
  type CollectionName,
  type RecordMetadata,
  type RecordOf,
} from '@domain/records';

import { storeInBatches } from './storeInBatches';
import type { SyncRun } from './syncRun';

export interface RecordReference {
  collection: CollectionName;
  id: string;
}

export function isPastRetention({ deletedAt }: RecordMetadata, now: number): boolean {
  return deletedAt !== null && now - deletedAt >= TRASH_RETENTION_MS;
}

/**
 * In an account, the old text stays in `baseValues` and the conflict copies stay in the row until
 * the server accepts the erasure. A guest's erasure is final at once.
 */
function eraseRow<C extends CollectionName>(
  transaction: Transaction,
  collection: C,
  id: string,
): void {
  const row = transaction.requireRow(collection, id);
  if (!row.record.deleted || row.record.erased) {
    return;
  }
  const changes = { ...ERASED_CONTENT[collection], erased: true } as Partial<RecordOf<C>>;
  const erasedRow = applyLocalEdit(row, changes, transaction.now);
  if (row.record.ownerId === null) {
    transaction.putRow(collection, {
      record: erasedRow.record,
      isOnServer: false,
      localUri: row.localUri,
    });
  } else if ('remoteKey' in row.record && row.record.remoteKey !== null) {
    // `uploadState` tells `removeErasedFiles` that the media store has a file to remove.
    transaction.putRow(collection, { ...erasedRow, uploadState: 'uploaded' });
  } else {
    transaction.putRow(collection, erasedRow);
  }
}

/** Lists `references` with the entries that were deleted with an idea, and entries' attachments. */
async function listWithChildren(
  notebook: Notebook,
  references: readonly RecordReference[],
): Promise<RecordReference[]> {
  const ids = new Set(references.map(({ id }) => id));
  const entries: RecordReference[] = [];
  await forEachInTimeSlices(notebook.indexes.entries.get('deleted'), ({ record }) => {
    const isIdeaErased = record.ideaId !== null && ids.has(record.ideaId);
    if (
      isIdeaErased &&
      notebook.getRow('ideas', record.ideaId!)?.record.deletedAt === record.deletedAt
    ) {
      entries.push({ collection: 'entries', id: record.id });
      ids.add(record.id);
    }
  });
  const attachments = notebook.indexes.attachments
    .get('deleted')
    .filter(({ record }) => ids.has(record.entryId))
    .map(({ record }): RecordReference => ({ collection: 'attachments', id: record.id }));
  return [...attachments, ...entries, ...references];
}

/** Erases deleted records with their children, children first. A live record is left as it is. */
export async function eraseRecords(
  notebook: Notebook,
  references: readonly RecordReference[],
): Promise<void> {
  await notebook.loadHistory();
  const allReferences = await listWithChildren(notebook, references);
  await storeInBatches(notebook, allReferences, (transaction, { collection, id }) =>
    eraseRow(transaction, collection, id),
  );
}

/** Lists the deleted records whose retention period is over. Requires a loaded history. */
export async function listExpiredRecords(
  notebook: Notebook,
  now: number,
): Promise<RecordReference[]> {
  const deletedRows: Record<CollectionName, readonly Row[]> = {
    categories: notebook.listRows('categories').filter(({ record }) => !record.erased),
    ideas: notebook.indexes.ideas.get('deleted'),
    entries: notebook.indexes.entries.get('deleted'),
    attachments: notebook.indexes.attachments.get('deleted'),
  };
  const references: RecordReference[] = [];
  for (const collection of Object.keys(deletedRows) as CollectionName[]) {
    await forEachInTimeSlices(deletedRows[collection], (row) => {
      const awaitsPush = notebook.ownerId !== null && isRowPending(row);
      if (isPastRetention(row.record, now) && !awaitsPush) {
        references.push({ collection, id: row.record.id });
      }
    });
  }
  return references;
}

/**
 * An erasure reaches every device, so the server's clock must agree that the retention period is
 * over. Requires a loaded history.
 */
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
