import { chunk } from 'es-toolkit/array/chunk';

import type { Notebook } from '@/db/notebook';
import type { Transaction } from '@/db/transaction';
import { yieldToEventLoop } from '@/utils/scheduling';

/** The number of rows that one transaction stores without blocking the UI. */
const WRITE_BATCH_SIZE = 200;

/** Calls `mutate` for each of `items`, in order, in as many transactions as their number needs. */
export async function storeInBatches<Item>(
  notebook: Notebook,
  items: readonly Item[],
  mutate: (transaction: Transaction, item: Item) => void,
): Promise<void> {
  const isBulkWrite = items.length >= WRITE_BATCH_SIZE;
  for (const batch of chunk(items, WRITE_BATCH_SIZE)) {
    if (isBulkWrite) {
      await yieldToEventLoop();
    }
    await notebook.transact((transaction) => batch.forEach((item) => mutate(transaction, item)));
    if (isBulkWrite) {
      await yieldToEventLoop();
      notebook.sortIndexes();
    }
  }
}
