import { sumBy } from 'es-toolkit/math/sumBy';

import type { Notebook } from '@/db/notebook';
import type { CoreServices } from '@/services/coreServices';
import type { FileSystem } from '@/services/files';
import type { OutgoingFile } from '@/services/shareOut';
import { deleteStoredFiles } from '@/store/attachments/fileIngestion';
import { findLocalFiles } from '@/store/attachments/localFiles';
import { IMPORT_LIMITS } from '@/utils/import/importLimits';
import type { Task } from '@/utils/task';

import { createExportSnapshot, type ExportSnapshot } from './exportSnapshot';
import { describeExportFile, writeExport, type BackupFile, type ExportKind } from './writeExport';

export interface ExportServices extends Pick<CoreServices, 'clock' | 'logger'> {
  files: FileSystem;
  /** Downloads an uploaded attachment's file, and resolves to its `localUri`. */
  downloadAttachment(id: string): Promise<string>;
}

export interface ExportFile extends OutgoingFile {
  /** The attachments that a backup lists without their file, which this device could not get. */
  missingFileCount: number;
}

export class BackupTooLargeError extends Error {
  constructor(byteCount: number) {
    super(`byteCount is ${byteCount}, above the import limit of ${IMPORT_LIMITS.attachmentBytes}`);
    this.name = 'BackupTooLargeError';
  }
}

/** Refuses a backup that could not be imported again. */
function checkBackupSize(backupFiles: BackupFile[]): void {
  const byteCount = sumBy(backupFiles, ({ attachment }) => attachment.sizeBytes);
  if (byteCount > IMPORT_LIMITS.attachmentBytes) {
    throw new BackupTooLargeError(byteCount);
  }
}

async function collectBackupFiles(
  services: ExportServices,
  snapshot: ExportSnapshot,
  task: Task,
): Promise<BackupFile[]> {
  const localUrisById = await findLocalFiles(snapshot.notebook, services.files, task);
  const backupFiles: BackupFile[] = [];
  let canDownload = true;
  for (const { record: attachment } of snapshot.attachments) {
    let localUri = localUrisById.get(attachment.id);
    if (localUri === undefined && attachment.remoteKey !== null && canDownload) {
      try {
        localUri = await services.downloadAttachment(attachment.id);
      } catch (error) {
        // Without a connection, each further download would wait for its own timeout.
        canDownload = false;
        services.logger.logError('Downloading an attachment for a backup failed', error);
      }
    }
    if (localUri !== undefined) {
      backupFiles.push({ attachment, localUri });
    }
    await task.pause();
  }
  return backupFiles;
}

/**
 * Writes an export of `notebook` to a temporary file. If it rejects, it leaves no file.
 * @throws BackupTooLargeError
 */
export async function createExportFile(
  services: ExportServices,
  notebook: Notebook,
  kind: ExportKind,
  task: Task,
): Promise<ExportFile> {
  const { files, clock } = services;
  await notebook.loadHistory();
  const snapshot = createExportSnapshot(notebook, clock.now());
  const isBackup = kind === 'backup';
  const backupFiles = isBackup ? await collectBackupFiles(services, snapshot, task) : [];
  checkBackupSize(backupFiles);
  const { fileName, mime } = describeExportFile(kind, snapshot.exportedAt);
  const uri = files.createTemporaryUri(fileName);
  try {
    const writer = await files.openWriter(uri);
    try {
      await writeExport(
        { kind, snapshot, backupFiles },
        files,
        (bytes) => writer.write(bytes),
        task,
      );
    } finally {
      await writer.close();
    }
  } catch (error) {
    await deleteStoredFiles(services, [{ localUri: uri }]);
    throw error;
  }
  const missingFileCount = isBackup ? snapshot.attachments.length - backupFiles.length : 0;
  return { uri, mime, missingFileCount };
}
