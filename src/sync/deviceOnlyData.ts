import type { Notebook } from '@/db/notebook';
import type { FileSystem } from '@/services/files';
import { forEachInTimeSlices } from '@/utils/scheduling';
import { COLLECTION_NAMES } from '@domain/records';

import { listDraftFiles, listDraftKeys } from './drafts';
import { hasUnuploadedFile } from './media';

/** What would be lost if an account's notebook were removed from this device. */
export interface DeviceOnlyCounts {
  changeCount: number;
  fileCount: number;
  draftCount: number;
  conflictCopyCount: number;
}

export async function countDeviceOnlyData(notebook: Notebook): Promise<DeviceOnlyCounts> {
  await notebook.loadHistory();
  let conflictCopyCount = 0;
  for (const collection of COLLECTION_NAMES) {
    await forEachInTimeSlices(notebook.listRows(collection), (row) => {
      conflictCopyCount += row.conflictCopies?.length ?? 0;
    });
  }
  return {
    // An unreadable row may hold an unpushed edit.
    changeCount: notebook.getPendingRowCount() + notebook.unreadableKeys.size,
    fileCount: notebook.listRows('attachments').filter(hasUnuploadedFile).length,
    draftCount: listDraftKeys(notebook).length,
    conflictCopyCount,
  };
}

export function hasDeviceOnlyData(counts: DeviceOnlyCounts): boolean {
  return Object.values(counts).some((count) => count > 0);
}

/** Closes `notebook` and removes its files, then its database, so that a failure can be retried. */
export async function removeLocalData(
  notebook: Notebook,
  files: Pick<FileSystem, 'delete'>,
): Promise<void> {
  await notebook.loadHistory();
  await notebook.close();
  for (const { localUri } of [...notebook.listRows('attachments'), ...listDraftFiles(notebook)]) {
    if (localUri !== undefined) {
      await files.delete(localUri);
    }
  }
  await notebook.destroy();
}
