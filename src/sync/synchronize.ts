import { mergeEqualCategories } from '@/db/categoryRepository';

import { mergeDuplicates } from './duplicates/mergeDuplicates';
import { removeErasedFiles, uploadFiles } from './media';
import { deleteOrphanAttachments } from './orphanAttachments';
import { pullChanges } from './pull';
import { pushChanges } from './push';
import { eraseExpiredAccountRecords, renewOldDeletions } from './retention';
import type { SyncRun } from './syncRun';

async function exchangeRecords(run: SyncRun): Promise<void> {
  await mergeDuplicates(run);
  const writeCount = await pushChanges(run);
  await pullChanges(run, writeCount);
  await removeErasedFiles(run.services, run.notebook);
}

/** Runs one complete sync. If it rejects, everything unacknowledged is still pending. */
export async function synchronizeNotebook(run: SyncRun): Promise<void> {
  const { notebook } = run;
  await notebook.loadHistory();
  await renewOldDeletions(run);
  await exchangeRecords(run);

  const pendingRowCount = notebook.getPendingRowCount();
  await notebook.transact(mergeEqualCategories);
  await deleteOrphanAttachments(run);
  // An orphan takes its entry's `deletedAt`, which may have expired.
  await renewOldDeletions(run);
  await eraseExpiredAccountRecords(run);
  await uploadFiles(run);
  if (notebook.getPendingRowCount() > pendingRowCount) {
    await exchangeRecords(run);
  }
}
