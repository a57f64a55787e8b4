import { isRowPending, type RefusalReason } from '@/db/rows';
import { selectIsPremium } from '@/db/selectors';
import { isRemoteError, type RemoteDocument } from '@/services/remoteDatabase';
import type { CollectionName, RecordOf } from '@domain/records';
import {
  applyUsageChange,
  findExceededCounter,
  type Usage,
  type UsageCounter,
} from '@domain/usage';

import { listChangedFields, listFields, pickFields } from './fields';
import { mergeServerRecord } from './merge';
import { MalformedRecordError, parseRemoteDocument } from './remoteRecords';
import { acknowledgePush, addSentValues, markGuestTextAsEdited } from './rowState';
import type { SyncRun } from './syncRun';

/** The server also denies a write that races another device's, so a first denial is retried. */
const MAX_ATTEMPT_COUNT = 3;

/** The fields that decide which limit a record counts against. */
const COUNTED_FIELDS: readonly string[] = ['status', 'completedAt', 'deleted', 'deletedAt', 'kind'];

export interface RowPushResult {
  didWrite: boolean;
  refusalReason?: RefusalReason;
}

interface Attempt<C extends CollectionName> {
  /** What the server holds if the attempt succeeds. */
  record: RecordOf<C>;
  /** Null if the server already holds `record`. */
  write: { record: RecordOf<C>; usage: Usage } | null;
  exceededCounter: UsageCounter | null;
}

/** Merges the server's record into the row and stores that, with its conflict copies, first. */
async function prepareAttempt<C extends CollectionName>(
  run: SyncRun,
  collection: C,
  id: string,
  server: { document: RemoteDocument | null; usage: Usage; time: number },
  withholdsCountedFields: boolean,
): Promise<Attempt<C>> {
  const serverRecord = server.document
    ? parseRemoteDocument(collection, server.document)
    : undefined;
  const row = await run.notebook.transact((transaction) => {
    const localRow = transaction.requireRow(collection, id);
    // The merge can start a new retention period, which a clock that is behind would shorten.
    const now = Math.max(transaction.now, server.time);
    const mergedRow = serverRecord
      ? mergeServerRecord(
          collection,
          markGuestTextAsEdited(collection, localRow),
          serverRecord,
          now,
        )
      : localRow;
    transaction.putRow(collection, addSentValues(mergedRow));
    return mergedRow;
  });

  let { record } = row;
  if (serverRecord) {
    const withheldFields = listFields<C>(record).filter(
      (field) => withholdsCountedFields && COUNTED_FIELDS.includes(field),
    );
    const updatedAt = Math.max(record.updatedAt, serverRecord.updatedAt + 1);
    record = { ...record, ...pickFields(serverRecord, withheldFields), updatedAt };
    // After a push with an unknown outcome, even an equal record is written. That makes the
    // earlier push fail its precondition if it arrives late.
    if (listChangedFields(record, serverRecord).length === 0 && !row.sentValues) {
      return { record: serverRecord, write: null, exceededCounter: null };
    }
  }
  const usage = applyUsageChange(server.usage, collection, serverRecord, record);
  const exceededCounter = findExceededCounter(server.usage, usage);
  return { record, write: { record, usage }, exceededCounter };
}

/**
 * Runs one server transaction. With `reachedLimit`, it pushes only the edits that do not change
 * the record's counter, and the row stays flagged.
 */
async function attemptPush<C extends CollectionName>(
  run: SyncRun,
  collection: C,
  id: string,
  reachedLimit?: UsageCounter,
): Promise<RowPushResult> {
  const { notebook, ownerId, services } = run;
  const { sentValues } = notebook.getRow(collection, id)!;
  let attempt: Attempt<C> | undefined;
  const time = await services.remoteDatabase.fetchServerTime();
  run.throwIfStopped();
  try {
    await services.remoteDatabase.writeRecord({
      ownerId,
      collection,
      id,
      async prepare(document, usage) {
        const server = { document, usage, time };
        attempt = await prepareAttempt(run, collection, id, server, !!reachedLimit);
        return attempt.write;
      },
    });
  } catch (error) {
    if (error instanceof MalformedRecordError) {
      services.logger.logError('Pushing a row failed', error);
    } else if (!isRemoteError(error, 'denied')) {
      throw error;
    }
    // Nothing was written, so this attempt's values are not among those with an unknown outcome.
    await notebook.transact((transaction) => {
      const row = transaction.requireRow(collection, id);
      if (row.sentValues) {
        transaction.putRow(collection, { ...row, sentValues });
      }
    });
    const isPremium = selectIsPremium(notebook, services.clock.now());
    return { didWrite: false, refusalReason: (!isPremium && attempt?.exceededCounter) || 'denied' };
  }

  const { record, write } = attempt!;
  await notebook.transact((transaction) => {
    const row = acknowledgePush(transaction.requireRow(collection, id), record);
    if (!isRowPending(row)) {
      transaction.putRow(collection, row);
    } else if (reachedLimit) {
      transaction.putRow(collection, { ...row, refusalReason: reachedLimit });
    } else {
      transaction.putRow(collection, row);
      run.onEditInFlight();
    }
  });
  return { didWrite: write !== null };
}

/** Pushes one pending row, or flags it with the reason for which the server refuses it. */
export async function pushRow(
  run: SyncRun,
  collection: CollectionName,
  id: string,
): Promise<RowPushResult> {
  const { notebook } = run;
  const maxAttemptCount = notebook.getRow(collection, id)!.refusalReason ? 1 : MAX_ATTEMPT_COUNT;
  let result = await attemptPush(run, collection, id);
  for (let count = 1; count < maxAttemptCount && result.refusalReason === 'denied'; count++) {
    result = await attemptPush(run, collection, id);
  }
  const { refusalReason } = result;
  if (!refusalReason) {
    return result;
  }

  await notebook.transact((transaction) => {
    const row = transaction.requireRow(collection, id);
    if (isRowPending(row) && row.refusalReason !== refusalReason) {
      transaction.putRow(collection, { ...row, refusalReason });
    }
  });
  if (refusalReason === 'denied') {
    run.onRefusal();
    return result;
  }
  const { isOnServer, baseValues = {} } = notebook.getRow(collection, id)!;
  if (isOnServer && Object.keys(baseValues).some((field) => !COUNTED_FIELDS.includes(field))) {
    const { didWrite } = await attemptPush(run, collection, id, refusalReason);
    return { didWrite, refusalReason };
  }
  return result;
}
