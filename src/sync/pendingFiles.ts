import type { Notebook } from '@/db/notebook';
import type { ValueKey } from '@/db/storageKeys';
import type { Transaction } from '@/db/transaction';
import type { CoreServices } from '@/services/coreServices';
import type { FileSystem } from '@/services/files';
import { HOUR_MS } from '@domain/units';

import { listDraftFiles } from './drafts';

// The file system and the database share no transaction, so an app kill can leave a file that
// nothing references. A file is therefore marked before it is created or loses its reference.
// Listing the directory instead would also find the files of the notebooks that are closed.

const KEY_PREFIX = 'pendingFile/';

/** A more recent mark may belong to a copy that is still running. */
export const PENDING_FILE_TIMEOUT_MS = HOUR_MS;

/** The value is the time of the mark. */
function getMarkKey(localUri: string): ValueKey<number> {
  return KEY_PREFIX + localUri;
}

/** Makes `deleteAbandonedFiles` check whether a row or a draft references each of `localUris`. */
export function markPendingFiles(transaction: Transaction, localUris: readonly string[]): void {
  localUris.forEach((localUri) => transaction.setValue(getMarkKey(localUri), transaction.now));
}

/** Deletes the marked files that no row or draft references, and removes the expired marks. */
export async function deleteAbandonedFiles(
  { clock, files }: Pick<CoreServices, 'clock'> & { files: Pick<FileSystem, 'delete'> },
  notebook: Notebook,
): Promise<void> {
  await notebook.loadHistory();
  const expiredUris = notebook
    .listValueKeys(KEY_PREFIX)
    .filter((key) => clock.now() - notebook.getValue<number>(key)! >= PENDING_FILE_TIMEOUT_MS)
    .map((key) => key.slice(KEY_PREFIX.length));
  // An unreadable row or draft may reference any of the files.
  if (expiredUris.length === 0 || notebook.unreadableKeys.size > 0) {
    return;
  }
  const referencedUris = new Set(
    [...notebook.listRows('attachments'), ...listDraftFiles(notebook)].map((file) => file.localUri),
  );
  for (const localUri of expiredUris.filter((uri) => !referencedUris.has(uri))) {
    await files.delete(localUri);
  }
  await notebook.transact((transaction) =>
    expiredUris.forEach((localUri) => transaction.setValue(getMarkKey(localUri), null)),
  );
}
