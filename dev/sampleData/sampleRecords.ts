import { chunk } from 'es-toolkit/array';

import type { Notebook } from '@/db/notebook';
import { MAX_KEYS_PER_CALL } from '@/services/storage';
import { yieldToEventLoop } from '@/utils/scheduling';
import {
  COLLECTION_NAMES,
  type CollectionName,
  type RecordMetadata,
  type RecordOf,
} from '@domain/records';

export type SampleRecords = { [C in CollectionName]: RecordOf<C>[] };

export function createMetadata(id: string, createdAt: number): RecordMetadata {
  return {
    id,
    ownerId: null,
    createdAt,
    updatedAt: createdAt,
    deleted: false,
    deletedAt: null,
    erased: false,
  };
}

/** Adds `records` to `notebook` as never-pushed rows, ignoring the free limits. */
export async function storeSampleRecords(
  notebook: Notebook,
  records: SampleRecords,
): Promise<void> {
  await notebook.loadHistory();
  const { ownerId } = notebook;
  for (const collection of COLLECTION_NAMES) {
    for (const batch of chunk<RecordOf<CollectionName>>(records[collection], MAX_KEYS_PER_CALL)) {
      await notebook.transact((transaction) => {
        for (const record of batch) {
          transaction.putRow(collection, { record: { ...record, ownerId }, isOnServer: false });
        }
      });
      await yieldToEventLoop();
    }
  }
}
