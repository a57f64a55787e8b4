import type { Notebook } from '@/db/notebook';
import { isRowPending, type AttachmentRow } from '@/db/rows';
import type { MediaStore } from '@/services/mediaStore';
import { detectFileFormat } from '@/utils/attachmentTypes';
import { forEachInTimeSlices } from '@/utils/scheduling';
import type { Attachment } from '@domain/records';

import { markPendingFiles } from './pendingFiles';
import type { SyncEngineServices, SyncRun } from './syncRun';

export class FileNotUploadedError extends Error {
  constructor(attachmentId: string) {
    super(`The file of attachment ${attachmentId} is neither local nor in the media store`);
    this.name = 'FileNotUploadedError';
  }
}

/** The key is derived, so a repeated upload leaves no second object and erasure needs no key. */
function getMediaKey({ ownerId, id }: Attachment): string {
  return `${ownerId}/${id}`;
}

async function filterAttachmentRows(
  notebook: Notebook,
  predicate: (row: AttachmentRow) => boolean,
): Promise<AttachmentRow[]> {
  const rows: AttachmentRow[] = [];
  await forEachInTimeSlices(notebook.listRows('attachments'), (row) => {
    if (predicate(row)) {
      rows.push(row);
    }
  });
  return rows;
}

export function hasUnuploadedFile({ record, localUri }: AttachmentRow): boolean {
  return localUri !== undefined && record.remoteKey === null && !record.erased;
}

async function uploadFile(
  { notebook, services }: SyncRun,
  mediaStore: MediaStore,
  { record, localUri }: AttachmentRow,
): Promise<void> {
  const remoteKey = getMediaKey(record);
  let uploadState: AttachmentRow['uploadState'] = 'uploaded';
  try {
    await mediaStore.put({ localUri: localUri!, mime: record.mime }, remoteKey);
  } catch (error) {
    uploadState = 'failed';
    services.logger.logError('Uploading a file failed', error);
  }
  await notebook.transact((transaction) => {
    const row = transaction.requireRow('attachments', record.id);
    transaction.putRow('attachments', { ...row, uploadState });
    if (uploadState === 'uploaded' && !row.record.erased) {
      transaction.updateRecord('attachments', record.id, { remoteKey });
    }
  });
}

/** Uploads the files of attachments that the server has accepted, including earlier failures. */
export async function uploadFiles(run: SyncRun): Promise<void> {
  const { mediaStore } = run.services;
  if (!mediaStore) {
    return;
  }
  const isUploadable = (row: AttachmentRow): boolean => row.isOnServer && hasUnuploadedFile(row);
  for (const row of await filterAttachmentRows(run.notebook, isUploadable)) {
    run.throwIfStopped();
    run.onUpload(row.record.id, true);
    try {
      await uploadFile(run, mediaStore, row);
    } finally {
      run.onUpload(row.record.id, false);
    }
  }
}

/**
 * Returns the attachment's `localUri`, after downloading the file if it is not on this device.
 * @throws FileNotUploadedError if the file is only on another device.
 */
export async function downloadFile(
  { files, mediaStore }: SyncEngineServices,
  notebook: Notebook,
  id: string,
): Promise<string> {
  const row = notebook.getRow('attachments', id);
  if (row?.localUri !== undefined && (await files.exists(row.localUri))) {
    return row.localUri;
  }
  if (!row?.record.remoteKey || !mediaStore) {
    throw new FileNotUploadedError(id);
  }
  // The system viewers choose an app by the extension.
  const localUri = files.generatePath(detectFileFormat(row.record)?.extensions[0] ?? 'bin');
  await notebook.transact((transaction) => markPendingFiles(transaction, [localUri]));
  try {
    await files.download(await mediaStore.getUrl(row.record.remoteKey), localUri);
    await notebook.transact((transaction) =>
      transaction.putRow('attachments', {
        ...transaction.requireRow('attachments', id),
        localUri,
        uploadState: 'uploaded',
      }),
    );
  } catch (error) {
    await files.delete(localUri);
    throw error;
  }
  return localUri;
}

/** Removes the files of attachments whose erasure is final. The next call retries a failure. */
export async function removeErasedFiles(
  { files, mediaStore, logger }: SyncEngineServices,
  notebook: Notebook,
): Promise<void> {
  const isGuest = notebook.ownerId === null;
  const hasFileToRemove = (row: AttachmentRow): boolean =>
    row.record.erased && (isGuest || !isRowPending(row)) && !!(row.localUri ?? row.uploadState);
  for (const { record, localUri } of await filterAttachmentRows(notebook, hasFileToRemove)) {
    try {
      if (localUri !== undefined) {
        await files.delete(localUri);
      }
      if (!isGuest) {
        await mediaStore?.remove(getMediaKey(record));
      }
    } catch (error) {
      logger.logError('Removing an erased file failed', error);
      continue;
    }
    await notebook.transact((transaction) => {
      const row = transaction.requireRow('attachments', record.id);
      transaction.putRow('attachments', { ...row, localUri: undefined, uploadState: undefined });
    });
  }
}
