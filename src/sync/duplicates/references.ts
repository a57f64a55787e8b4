import type { NotebookContents } from '@/db/notebookContents';
import type { Row } from '@/db/rows';
import type { Transaction } from '@/db/transaction';
import { COLLECTION_NAMES, type CollectionName } from '@domain/records';

import { addDraft, listDraftKeys } from '../drafts';

const UUID = /[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;

type RowSource = Pick<NotebookContents, 'getRow'>;

/** Returns `values` with a reference to a replaced duplicate changed to its original. */
export function redirectReference<Values extends object>(
  source: RowSource,
  values: Values,
): Values {
  const { ideaId, entryId } = values as { ideaId?: string | null; entryId?: string };
  const originalIdeaId = ideaId && source.getRow('ideas', ideaId)?.replacedById;
  if (originalIdeaId) {
    return { ...values, ideaId: originalIdeaId };
  }
  const originalEntryId = entryId && source.getRow('entries', entryId)?.replacedById;
  return originalEntryId ? { ...values, entryId: originalEntryId } : values;
}

export function referencesDuplicate(source: RowSource, { record }: Row): boolean {
  return redirectReference(source, record) !== record;
}

/** Records no edit, because the server never had the id of a duplicate. */
export function redirectRow(
  transaction: Transaction,
  collection: CollectionName,
  id: string,
): void {
  const row = transaction.requireRow(collection, id);
  transaction.putRow(collection, { ...row, record: redirectReference(transaction, row.record) });
}

/** Replaces the ids of duplicates in the key and the value of every draft, whatever its type. */
export function redirectDrafts(transaction: Transaction): void {
  const { committed } = transaction;
  const findOriginalId = (id: string): string | undefined =>
    COLLECTION_NAMES.map((name) => committed.getRow(name, id)?.replacedById).find(Boolean);
  for (const key of listDraftKeys(committed)) {
    const json = JSON.stringify([key, committed.getValue(key)]);
    const redirectedJson = json.replace(UUID, (id) => findOriginalId(id) ?? id);
    if (redirectedJson !== json) {
      const [redirectedKey, draft] = JSON.parse(redirectedJson) as [string, unknown];
      transaction.setValue(key, null);
      if (redirectedKey === key) {
        transaction.setValue<unknown>(key, draft);
      } else {
        addDraft(transaction, redirectedKey, draft);
      }
    }
  }
}
