import { isEqual } from 'es-toolkit/predicate/isEqual';

import type { StoredFile } from '@/db/entryRepository';
import type { NotebookContents } from '@/db/notebookContents';
import type { Transaction } from '@/db/transaction';

const DRAFT_KEY_PREFIX = 'draft/';
const QUEUED_DRAFT_KEY_PREFIX = 'draft/queued/';

export function listDraftKeys(notebook: NotebookContents): string[] {
  return notebook.listValueKeys(DRAFT_KEY_PREFIX);
}

export function listDraftFiles(notebook: NotebookContents): StoredFile[] {
  return listDraftKeys(notebook).flatMap(
    (key) => notebook.getValue<{ files?: StoredFile[] }>(key)?.files ?? [],
  );
}

/**
 * Stores `draft` under `key` and queues the draft that had that key. An editor that stays open
 * during sign-in keeps writing `draft` to `key`, which would overwrite any other draft there.
 */
export function addDraft(transaction: Transaction, key: string, draft: unknown): void {
  const existingDraft = transaction.committed.getValue(key);
  if (existingDraft !== undefined && !isEqual(existingDraft, draft)) {
    addDraft(transaction, QUEUED_DRAFT_KEY_PREFIX + key, existingDraft);
  }
  transaction.setValue<unknown>(key, draft);
}

/** Moves each queued draft to its own key, if the draft before it has been saved or discarded. */
export function promoteQueuedDrafts(transaction: Transaction): void {
  const { committed } = transaction;
  for (const queuedKey of listDraftKeys(committed)) {
    const key = queuedKey.slice(QUEUED_DRAFT_KEY_PREFIX.length);
    if (queuedKey.startsWith(QUEUED_DRAFT_KEY_PREFIX) && committed.getValue(key) === undefined) {
      transaction.setValue<unknown>(key, committed.getValue(queuedKey));
      transaction.setValue(queuedKey, null);
    }
  }
}
