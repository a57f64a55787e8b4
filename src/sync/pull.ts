import { isEqual } from 'es-toolkit/predicate/isEqual';

import type { Transaction } from '@/db/transaction';
import type { RemoteDocument } from '@/services/remoteDatabase';
import { forEachInTimeSlices } from '@/utils/scheduling';
import { COLLECTION_NAMES, type CollectionName, type RecordOf } from '@domain/records';

import { mergeServerRecord } from './merge';
import { parseRemoteDocument } from './remoteRecords';
import { markGuestTextAsEdited } from './rowState';
import { storeInBatches } from './storeInBatches';
import type { SyncRun } from './syncRun';
import { selectSyncState, SYNC_STATE_KEY } from './syncState';

/** The SDK decodes a page in one step, so a larger one would block the UI. */
export const PULL_PAGE_SIZE = 500;

function storeRecord<C extends CollectionName>(
  transaction: Transaction,
  collection: C,
  record: RecordOf<C>,
): void {
  const row = transaction.getRow(collection, record.id);
  const mergedRow = row
    ? mergeServerRecord(collection, markGuestTextAsEdited(collection, row), record, transaction.now)
    : { record, isOnServer: true };
  if (!isEqual(mergedRow, row)) {
    transaction.putRow(collection, mergedRow);
  }
}

/** Returns the number of malformed documents, which it reports and skips. */
async function storeDocuments(
  { notebook, services }: SyncRun,
  collection: CollectionName,
  documents: RemoteDocument[],
): Promise<number> {
  const records: RecordOf<CollectionName>[] = [];
  await forEachInTimeSlices(documents, (document) => {
    try {
      records.push(parseRemoteDocument(collection, document));
    } catch (error) {
      services.logger.logError('Pulling a record failed', error);
    }
  });
  await storeInBatches(notebook, records, (transaction, record) =>
    storeRecord(transaction, collection, record),
  );
  return documents.length - records.length;
}

/** Passes each page to `handlePage` while the request for the next one is in flight. */
async function forEachPage(
  run: SyncRun,
  collection: CollectionName,
  startSequence: number,
  handlePage: (documents: RemoteDocument[]) => Promise<void>,
): Promise<void> {
  const { ownerId, services } = run;
  async function fetchPage(afterSequence: number): Promise<RemoteDocument[]> {
    run.throwIfStopped();
    const query = { ownerId, collection, afterSequence, limit: PULL_PAGE_SIZE };
    return services.remoteDatabase.fetchChanges(query);
  }

  let page = await fetchPage(startSequence);
  while (page.length === PULL_PAGE_SIZE) {
    // Settling defers a failure of the request until the current page is stored.
    const nextRequest = Promise.allSettled([fetchPage(page.at(-1)!.sequence)]);
    await handlePage(page);
    const [result] = await nextRequest;
    if (result.status === 'rejected') {
      throw result.reason;
    }
    page = result.value;
  }
  await handlePage(page);
}

/** Stores every record written after `startSequence`. Returns the number of skipped documents. */
async function pullRecords(run: SyncRun, startSequence: number): Promise<number> {
  let completedCount = 0;
  let skippedCount = 0;
  for (const collection of COLLECTION_NAMES) {
    await forEachPage(run, collection, startSequence, async (page) => {
      skippedCount += await storeDocuments(run, collection, page);
      completedCount += page.length;
      if (startSequence === 0) {
        run.onProgress({ direction: 'download', completedCount, totalCount: null });
      }
    });
  }
  run.onProgress(null);
  return skippedCount;
}

/**
 * Brings the notebook up to the server's current sequence number. `ownWriteCount` is the number of
 * records that this device is certain to have written since the last pull.
 */
export async function pullChanges(run: SyncRun, ownWriteCount: number): Promise<void> {
  const { notebook, ownerId, services } = run;
  const state = selectSyncState(notebook);
  run.throwIfStopped();
  const sequence = await services.remoteDatabase.fetchSequence(ownerId);

  // The sequence number goes back only if the account was deleted or restored from a backup.
  const wasServerReset = sequence < state.lastPulledSequence;
  if (wasServerReset) {
    run.onRefusal();
  }
  const wasAppUpdated = ![null, services.appVersion].includes(state.skippedInAppVersion);
  const startsOver = wasServerReset || wasAppUpdated;

  let skippedInAppVersion = startsOver ? null : state.skippedInAppVersion;
  if (startsOver || sequence !== state.lastPulledSequence + ownWriteCount) {
    const skippedCount = await pullRecords(run, startsOver ? 0 : state.lastPulledSequence);
    if (skippedCount > 0) {
      skippedInAppVersion = services.appVersion;
    }
  }
  await notebook.transact((transaction) =>
    transaction.setValue(SYNC_STATE_KEY, {
      lastPulledSequence: sequence,
      lastPulledAt: transaction.now,
      skippedInAppVersion,
    }),
  );
}
