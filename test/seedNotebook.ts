import { Notebook } from '@/db/notebook';
import type { CoreServices } from '@/services/coreServices';
import { COLLECTION_NAMES, type CollectionName, type RecordOf } from '@domain/records';

export type SeedRecords = { [C in CollectionName]?: RecordOf<C>[] };

/** Stores `records` as never-pushed rows and returns the notebook with its history loaded. */
export async function seedNotebook(
  services: CoreServices,
  records: SeedRecords = {},
  ownerId: string | null = null,
): Promise<Notebook> {
  const notebook = await Notebook.open(ownerId, services);
  await notebook.loadHistory();
  await notebook.transact((transaction) => {
    for (const collection of COLLECTION_NAMES) {
      for (const record of records[collection] ?? []) {
        transaction.putRow(collection, { record: { ...record, ownerId }, isOnServer: false });
      }
    }
  });
  return notebook;
}
