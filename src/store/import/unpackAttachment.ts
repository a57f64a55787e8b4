import type { StoredFile } from '@/db/entryRepository';
import type { FileLocation, FileSystem } from '@/services/files';
import {
  deleteStoredFiles,
  ingestFiles,
  type IngestionServices,
} from '@/store/attachments/fileIngestion';
import { detectFileFormat } from '@/utils/attachmentTypes';
import type { SkipReason } from '@/utils/import/importedRecords';
import { ImportError } from '@/utils/import/importError';
import type { ByteSource, InputFile } from '@/utils/import/inputFile';
import { openZipEntry } from '@/utils/import/zipReader';
import type { Task } from '@/utils/task';
import type { FileRefusal } from '@domain/fileRefusal';

import type { PackedAttachment } from './importPlan';

const SKIP_REASONS: Record<FileRefusal['reason'], SkipReason> = {
  unsupportedType: 'unsupportedFile',
  tooLarge: 'oversizedFile',
  empty: 'unreadableFile',
  unreadable: 'unreadableFile',
};

async function copyFile(
  files: FileSystem,
  input: InputFile,
  target: FileLocation,
  task: Task,
): Promise<void> {
  const writer = await files.openWriter(target);
  try {
    for (const chunk of input.readChunks()) {
      await writer.write(chunk);
      await task.pause();
    }
  } finally {
    await writer.close();
  }
}

/**
 * Stores the attachment's file under a generated name, or returns why it is skipped. Rejects, and
 * leaves no file, if the device cannot write it or `task` is cancelled.
 */
export async function unpackAttachment(
  services: IngestionServices,
  source: ByteSource,
  attachment: PackedAttachment,
  task: Task,
): Promise<StoredFile | SkipReason> {
  const { files } = services;
  const { type, fileName, mime, transcript, durationMs, waveform, zipEntry } = attachment;
  // The importers have already skipped every attachment without a supported format.
  const [extension] = detectFileFormat(attachment)!.extensions;
  const location = attachment.needsIngestion
    ? files.createTemporaryUri(`import.${extension}`)
    : files.generatePath(extension);
  try {
    await copyFile(files, openZipEntry(source, zipEntry), location, task);
  } catch (error) {
    await deleteStoredFiles(services, [{ localUri: location }]);
    if (error instanceof ImportError) {
      return 'unreadableFile';
    }
    throw error;
  }
  if (attachment.needsIngestion) {
    const result = await ingestFiles(services, [{ uri: location, fileName, mime }]);
    return result.files[0] ?? SKIP_REASONS[result.refusals[0]!.reason];
  }
  const { sizeBytes } = zipEntry;
  return { type, fileName, mime, sizeBytes, transcript, durationMs, waveform, localUri: location };
}
