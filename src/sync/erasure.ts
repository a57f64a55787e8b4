import type { Notebook } from '@/db/notebook';
import { applyLocalEdit } from '@/db/rows';
import type { Transaction } from '@/db/transaction';
import { forEachInTimeSlices } from '@/utils/scheduling';
import { ERASED_CONTENT, type CollectionName, type RecordOf } from '@domain/records';

import { storeInBatches } from './storeInBatches';

export interface RecordReference {
  collection: CollectionName;
  id: string;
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
