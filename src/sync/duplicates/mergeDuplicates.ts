import { mergeEqualCategories } from '@/db/categoryRepository';
import type { Notebook } from '@/db/notebook';
import type { Row } from '@/db/rows';
import type { RowChange, Transaction } from '@/db/transaction';
import { forEachInTimeSlices } from '@/utils/scheduling';
import { COLLECTION_NAMES } from '@domain/records';

import { listPendingRows } from '../pendingRows';
import { pullChanges } from '../pull';
import { storeInBatches } from '../storeInBatches';
import type { SyncRun } from '../syncRun';
import {
  mergeAttachment,
  mergeCategory,
  mergeEntry,
  mergeIdea,
  removeConvertedThought,
} from './mergeDuplicate';
import { OriginalFinder } from './originalFinder';
import { redirectDrafts, redirectRow, referencesDuplicate } from './references';

/** A row that the server has refused was checked before that push. */
function isUnchecked({ importSource, refusalReason, record }: Row): boolean {
  return importSource !== undefined && !refusalReason && !record.erased;
}

function mergeIfDuplicate(
  transaction: Transaction,
  finder: OriginalFinder,
  { collection, row: listedRow }: RowChange,
): void {
  const { id } = listedRow.record;
  function mergeInto(originalId: string | undefined, merge: typeof mergeIdea): void {
    if (originalId !== undefined) {
      merge(transaction, id, originalId);
    }
  }

  if (!isUnchecked(transaction.requireRow(collection, id))) {
    return;
  }
  switch (collection) {
    case 'categories':
      return mergeInto(
        finder.findCategoryId(transaction.requireRow(collection, id)),
        mergeCategory,
      );
    case 'ideas':
      return mergeInto(
        finder.findRecordId('ideas', transaction.requireRow('ideas', id)),
        mergeIdea,
      );
    case 'entries': {
      const row = transaction.requireRow(collection, id);
      // The later thoughts of a long converted idea have no importKey, and share its source.
      const entryId = row.record.importKey ? finder.findRecordId('entries', row) : undefined;
      return entryId === undefined
        ? mergeInto(finder.findRecordId('ideas', row), removeConvertedThought)
        : mergeEntry(transaction, id, entryId);
    }
    case 'attachments': {
      const row = transaction.requireRow(collection, id);
      return mergeInto(finder.findAttachmentId(row), mergeAttachment);
    }
  }
}

async function filterRows(
  rows: RowChange[],
  predicate: (change: RowChange) => boolean,
): Promise<RowChange[]> {
  const matches: RowChange[] = [];
  await forEachInTimeSlices(rows, (change) => {
    if (predicate(change)) {
      matches.push(change);
    }
  });
  return matches;
}

async function redirectRows(notebook: Notebook, pendingRows: RowChange[]): Promise<void> {
  const rows = await filterRows(pendingRows, ({ row }) => referencesDuplicate(notebook, row));
  await storeInBatches(notebook, rows, (transaction, { collection, row }) =>
    redirectRow(transaction, collection, row.record.id),
  );
}

/** Goes parents first, because an entry or attachment is compared by its redirected reference. */
async function mergeImportedRows(notebook: Notebook, importedRows: RowChange[]): Promise<void> {
  const finder = await OriginalFinder.create(notebook);
  for (const collectionName of COLLECTION_NAMES) {
    const rows = await filterRows(importedRows, ({ collection }) => collection === collectionName);
    await redirectRows(notebook, rows);
    await storeInBatches(notebook, rows, (transaction, row) =>
      mergeIfDuplicate(transaction, finder, row),
    );
    if (collectionName === 'categories') {
      await notebook.transact(mergeEqualCategories);
    }
  }
  await notebook.transact(redirectDrafts);
}

/**
 * Merges each imported row into the record that the account already has for it, if any. Call it
 * before a push. A duplicate is replaced atomically, so the next call resumes an interrupted one.
 */
export async function mergeDuplicates(run: SyncRun): Promise<void> {
  const { notebook } = run;
  let pendingRows = await listPendingRows(notebook);
  const importedRows = await filterRows(pendingRows, ({ row }) => isUnchecked(row));
  if (importedRows.length > 0) {
    await pullChanges(run, 0);
    await mergeImportedRows(notebook, importedRows);
    pendingRows = await listPendingRows(notebook);
  }
  // An editor that was open during an earlier call can still save the id of a duplicate.
  await redirectRows(notebook, pendingRows);
}
