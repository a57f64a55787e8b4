import type { NotebookContents } from '@/db/notebookContents';
import { isRowPending, type Row } from '@/db/rows';
import type { RowChange } from '@/db/transaction';
import { forEachInTimeSlices } from '@/utils/scheduling';
import { COLLECTION_NAMES } from '@domain/records';

import type { SyncRun } from './syncRun';

/** Returns the pending rows, each after the rows that it references. */
export async function listPendingRows(notebook: NotebookContents): Promise<RowChange[]> {
  const pendingRows: RowChange[] = [];
  for (const collection of COLLECTION_NAMES) {
    if (pendingRows.length < notebook.getPendingRowCount()) {
      await forEachInTimeSlices(notebook.listRows(collection), (row) => {
        if (isRowPending(row)) {
          pendingRows.push({ collection, row });
        }
      });
    }
  }
  return pendingRows;
}

/** A live attachment is pushed only once the server has its entry's creation or restoration. */
function isWaitingForEntry(notebook: NotebookContents, { record }: Row): boolean {
  const entryRow = 'entryId' in record && notebook.getRow('entries', record.entryId);
  if (!entryRow || record.deleted) {
    return false;
  }
  return !entryRow.isOnServer || entryRow.baseValues?.deleted !== undefined;
}

export function isReadyToPush(run: SyncRun, row: Row): boolean {
  return (
    isRowPending(row) && !run.isHeldBack(row.record.id) && !isWaitingForEntry(run.notebook, row)
  );
}
