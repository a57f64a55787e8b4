import { mergeEqualCategories } from '@/db/categoryRepository';

import { removeErasedFiles, uploadFiles } from './media';
import { deleteOrphanAttachments } from './orphanAttachments';
import { pullChanges } from './pull';
import { pushChanges } from './push';
import type { SyncRun } from './syncRun';

async function exchangeRecords(run: SyncRun): Promise<void> {
  const writeCount = await pushChanges(run);
  await pullChanges(run, writeCount);
}

/** Runs one complete sync. If it rejects, everything unacknowledged is still pending. */
export async function synchronize(run: SyncRun): Promise<void> {
  const { notebook, services } = run;
  await notebook.loadHistory();
  await exchangeRecords(run);

  const pendingRowCount = notebook.getPendingRowCount();
  await notebook.transact(mergeEqualCategories);
  await deleteOrphanAttachments(run);
  await removeErasedFiles(services, notebook);
  await uploadFiles(run);
  if (notebook.getPendingRowCount() > pendingRowCount) {
    await exchangeRecords(run);
  }
}
