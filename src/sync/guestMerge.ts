import { isEqual } from 'es-toolkit/predicate/isEqual';

import type { Notebook } from '@/db/notebook';
import type { Row } from '@/db/rows';
import type { Transaction } from '@/db/transaction';
import { COLLECTION_NAMES, type CollectionName } from '@domain/records';

import { addDraft, listDraftKeys } from './drafts';
import { mergeServerRecord } from './merge';
import { storeInBatches } from './storeInBatches';

function copyRow<C extends CollectionName>(
  transaction: Transaction,
  collection: C,
  { record: guestRecord, baseValues, importSource, ...deviceFields }: Row<C>,
  ownerId: string,
): void {
  const record = { ...guestRecord, ownerId };
  const earlierCopy = transaction.getRow(collection, record.id);
  if (earlierCopy?.isOnServer) {
    return;
  }
  // An earlier copy may have been edited. The guest's record is then the other side of a merge.
  const mergedRow =
    earlierCopy && mergeServerRecord(collection, earlierCopy, record, transaction.now);
  const row: Row<C> = {
    record,
    ...mergedRow,
    ...deviceFields,
    ...(importSource && { importSource: { ...importSource, guestBaseValues: baseValues ?? {} } }),
    isOnServer: false,
    isFromGuest: true,
  };
  if (!isEqual(row, earlierCopy)) {
    transaction.putRow(collection, row);
  }
}

/**
 * Copies the guest's rows to `account`, stamped with its uid. Files are shared by their `localUri`.
 * A repeated call copies what has changed, as long as the account has not synced in between.
 */
export async function copyGuestRows(guest: Notebook, account: Notebook): Promise<void> {
  await guest.loadHistory();
  await account.loadHistory();
  for (const collection of COLLECTION_NAMES) {
    await storeInBatches(account, guest.listRows(collection), (transaction, row) => {
      if (row.record.ownerId === null) {
        copyRow(transaction, collection, row, account.ownerId!);
      }
    });
  }
}

/** Closes `guest`, copies all that `account` still lacks, and only then clears it. */
export async function finishGuestMerge(guest: Notebook, account: Notebook): Promise<void> {
  await guest.close();
  await copyGuestRows(guest, account);
  await account.transact((transaction) =>
    listDraftKeys(guest).forEach((key) => addDraft(transaction, key, guest.getValue(key))),
  );
  await account.copyUnreadableValues(guest);
  await guest.destroy();
}
