import { zip } from 'es-toolkit/array/zip';

import { isRowPending, type RefusalReason, type Row } from '@/db/rows';
import { selectIsPremium } from '@/db/selectors';
import type { RowChange, Transaction } from '@/db/transaction';
import { forEachInTimeSlices, yieldToEventLoop } from '@/utils/scheduling';
import { CREATE_RECORDS_LIMITS, type CreateRecordResult } from '@domain/callables';

import { isReadyToPush } from './pendingRows';
import { acknowledgePush, addSentValues } from './rowState';
import { storeInBatches } from './storeInBatches';
import type { SyncRun } from './syncRun';

/** Fewer new rows are pushed one by one, which avoids the callable's cold start. */
const MIN_BULK_ROW_COUNT = 20;

/** A UTF-16 code unit takes at most 3 bytes in UTF-8. */
const MAX_BATCH_JSON_LENGTH = CREATE_RECORDS_LIMITS.bytes / 3;

export interface BulkPushResult {
  writeCount: number;
  refusalReasons: Set<RefusalReason>;
}

/** A batch holds one collection, so that an entry is acknowledged before its attachments go. */
function* createBatches(run: SyncRun, pendingRows: RowChange[]): Generator<RowChange[]> {
  let batch: RowChange[] = [];
  let jsonLength = 0;
  for (const { collection, row: listedRow } of pendingRows) {
    const rowLength = JSON.stringify({ collection, record: listedRow.record }).length + 1;
    const isFull =
      batch.length === CREATE_RECORDS_LIMITS.recordCount ||
      jsonLength + rowLength >= MAX_BATCH_JSON_LENGTH;
    if (batch[0] && (isFull || batch[0].collection !== collection)) {
      yield batch;
      batch = [];
      jsonLength = 0;
    }
    if (isReadyToPush(run, listedRow)) {
      batch.push({ collection, row: listedRow });
      jsonLength += rowLength;
    }
  }
  if (batch.length > 0) {
    yield batch;
  }
}

function getRefusalReason(result: CreateRecordResult): RefusalReason | undefined {
  if (result.status !== 'refused') {
    return undefined;
  }
  return result.reason === 'limit-reached' ? result.counter : 'denied';
}

/** A record that already exists stays pending, and is then merged by a single push. */
function applyResult(
  run: SyncRun,
  transaction: Transaction,
  { collection, row: sentRow }: RowChange,
  result: CreateRecordResult,
): void {
  const row = transaction.requireRow(collection, sentRow.record.id);
  if (result.status !== 'created') {
    const refusalReason = getRefusalReason(result);
    transaction.putRow(collection, { ...row, sentValues: sentRow.sentValues, refusalReason });
    return;
  }
  const acknowledgedRow = acknowledgePush(row, sentRow.record);
  transaction.putRow(collection, acknowledgedRow);
  if (isRowPending(acknowledgedRow)) {
    run.onEditInFlight();
  }
}

async function pushBatch(
  run: SyncRun,
  batch: RowChange[],
  isGuestMerge: boolean,
): Promise<CreateRecordResult[]> {
  run.throwIfStopped();
  const sentRows = await run.notebook.transact((transaction) =>
    batch.map(({ collection, row: listedRow }) => {
      const row = transaction.requireRow(collection, listedRow.record.id);
      transaction.putRow(collection, addSentValues(row));
      return { collection, row };
    }),
  );
  const records = sentRows.map(({ collection, row }) => ({ collection, record: row.record }));
  const results = await run.services.remoteDatabase.createRecords({ records, isGuestMerge });
  await storeInBatches(run.notebook, zip(sentRows, results), (transaction, [sentRow, result]) =>
    applyResult(run, transaction, sentRow, result),
  );
  return results;
}

/** Creates the rows of a guest merge, and other never-pushed rows if there are many, in batches. */
export async function pushInBulk(run: SyncRun, pendingRows: RowChange[]): Promise<BulkPushResult> {
  const isPremium = selectIsPremium(run.notebook, run.services.clock.now());
  // A flagged row would be refused again, at one read per row and sync, until the plan changes.
  const isAcceptable = ({ refusalReason }: Row): boolean =>
    !refusalReason || (isPremium && refusalReason !== 'denied');
  const guestRows: RowChange[] = [];
  const otherRows: RowChange[] = [];
  await forEachInTimeSlices(pendingRows, (pendingRow) => {
    const { row } = pendingRow;
    if (!row.isOnServer && isAcceptable(row)) {
      (row.isFromGuest ? guestRows : otherRows).push(pendingRow);
    }
  });
  const groups = [
    { rows: guestRows, isGuestMerge: true },
    { rows: otherRows.length >= MIN_BULK_ROW_COUNT ? otherRows : [], isGuestMerge: false },
  ];

  const totalCount = groups.reduce((count, { rows }) => count + rows.length, 0);
  const pushResult: BulkPushResult = { writeCount: 0, refusalReasons: new Set() };
  let completedCount = 0;
  for (const { rows, isGuestMerge } of groups) {
    for (const batch of createBatches(run, rows)) {
      run.onProgress({ direction: 'upload', completedCount, totalCount });
      for (const result of await pushBatch(run, batch, isGuestMerge)) {
        const refusalReason = getRefusalReason(result);
        if (refusalReason) {
          pushResult.refusalReasons.add(refusalReason);
        } else if (result.status === 'created') {
          pushResult.writeCount += 1;
        }
      }
      completedCount += batch.length;
      await yieldToEventLoop();
    }
  }
  run.onProgress(null);
  return pushResult;
}
