import type { RefusalReason, Row } from '@/db/rows';
import type { RowChange } from '@/db/transaction';
import { forEachInTimeSlices, TimeSlicer } from '@/utils/scheduling';
import type { CollectionName } from '@domain/records';
import { getUsageCounter } from '@domain/usage';

import { pushInBulk } from './bulkPush';
import { isReadyToPush, listPendingRows } from './pendingRows';
import { pushRow } from './pushRow';
import type { SyncRun } from './syncRun';

/** True for a change that takes a record out of its counter, and for an erasure. */
function isRemoval({ collection, row: { record, baseValues } }: RowChange): boolean {
  if (!baseValues) {
    return false;
  }
  const baseCounter = getUsageCounter(collection, { ...record, ...baseValues } as Row['record']);
  return (
    record.erased || (baseCounter !== null && baseCounter !== getUsageCounter(collection, record))
  );
}

/** Returns the number of records written. Adds the reason of each refusal to `refusalReasons`. */
async function pushOneByOne(
  run: SyncRun,
  pendingRows: RowChange[],
  refusalReasons: Set<RefusalReason>,
): Promise<number> {
  // One refusal by a limit stands for all new rows that are already flagged with that limit.
  const isKnownToExceedLimit = (collection: CollectionName, row: Row): boolean => {
    const counter = getUsageCounter(collection, row.record);
    return !row.isOnServer && row.refusalReason === counter && refusalReasons.has(counter);
  };

  const slicer = new TimeSlicer();
  let writeCount = 0;
  for (const { collection, row: listedRow } of pendingRows) {
    if (slicer.isExpired()) {
      await slicer.startNextSlice();
    }
    const row = run.notebook.getRow(collection, listedRow.record.id)!;
    if (isReadyToPush(run, row) && !isKnownToExceedLimit(collection, row)) {
      const { didWrite, refusalReason } = await pushRow(run, collection, row.record.id);
      writeCount += didWrite ? 1 : 0;
      if (refusalReason) {
        refusalReasons.add(refusalReason);
      }
    }
  }
  return writeCount;
}

/** Pushes the pending rows and returns the number of records that it wrote to the server. */
export async function pushChanges(run: SyncRun): Promise<number> {
  const removals: RowChange[] = [];
  const otherRows: RowChange[] = [];
  await forEachInTimeSlices(await listPendingRows(run.notebook), (pendingRow) => {
    (isRemoval(pendingRow) ? removals : otherRows).push(pendingRow);
  });

  // Removals go first, because they free slots, and children go before their parents, so that the
  // server never has a live attachment of a deleted entry.
  const removalCount = await pushOneByOne(run, removals.reverse(), new Set());
  const bulk = await pushInBulk(run, otherRows);
  const singleCount = await pushOneByOne(run, otherRows, bulk.refusalReasons);
  return removalCount + bulk.writeCount + singleCount;
}
