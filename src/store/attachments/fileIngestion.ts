import type { StoredFile } from '@/db/entryRepository';
import type { Notebook } from '@/db/notebook';
import type { CoreServices } from '@/services/coreServices';
import type { DeviceServices } from '@/services/deviceServices';
import type { FileLocation, SourceFile } from '@/services/files';
import { markPendingFiles } from '@/sync/pendingFiles';
import {
  detectFileFormat,
  JPEG_FORMAT,
  PNG_FORMAT,
  type FileFormat,
} from '@/utils/attachmentTypes';
import { createDisplayName } from '@/utils/fileNames';
import type { FileRefusal } from '@domain/fileRefusal';
import { MAX_FILE_SIZE_BYTES } from '@domain/limits';

const MAX_IMAGE_SIDE_PIXELS = 2048;

type DeletionServices = Pick<CoreServices, 'logger'> & Pick<DeviceServices, 'files'>;

export type IngestionServices = DeletionServices &
  Pick<CoreServices, 'clock'> &
  Pick<DeviceServices, 'imageCompressor'>;

interface IngestionResult {
  files: StoredFile[];
  refusals: FileRefusal[];
}

/**
 * Validates `sources`, compresses the images, copies the accepted files into the document directory
 * and deletes the temporary originals. A refused file does not affect the others. Never rejects.
 * With a `notebook`, each copy is marked as a pending file before it is written.
 */
export async function ingestFiles(
  services: IngestionServices,
  sources: readonly SourceFile[],
  notebook?: Notebook,
): Promise<IngestionResult> {
  const result: IngestionResult = { files: [], refusals: [] };
  // One file at a time, because decoding several full-size photos at once can exhaust memory.
  for (const source of sources) {
    const outcome = await ingestFile(services, source, notebook).catch(
      (error: unknown): FileRefusal => {
        services.logger.logError('Ingesting a file failed', error);
        return { reason: 'unreadable', fileName: source.fileName };
      },
    );
    if ('reason' in outcome) {
      result.refusals.push(outcome);
    } else {
      result.files.push(outcome);
    }
  }
  for (const { uri } of sources) {
    await deleteFile(services, uri);
  }
  return result;
}

/** Deletes the files of a discarded draft. A failure is logged, since it only wastes storage. */
export async function deleteStoredFiles(
  services: DeletionServices,
  storedFiles: readonly Pick<StoredFile, 'localUri'>[],
): Promise<void> {
  await Promise.all(storedFiles.map(({ localUri }) => deleteFile(services, localUri)));
}

async function ingestFile(
  services: IngestionServices,
  source: SourceFile,
  notebook: Notebook | undefined,
): Promise<StoredFile | FileRefusal> {
  const format = detectFileFormat(source);
  if (!format) {
    return { reason: 'unsupportedType', fileName: source.fileName };
  }
  if (format.type !== 'image') {
    return storeFile(services, source, format, notebook);
  }
  // PNG stays PNG for its transparency. Neither platform's encoder writes HEIC.
  const isPng = format === PNG_FORMAT;
  const uri = await services.imageCompressor.compress(source.uri, {
    maxSidePixels: MAX_IMAGE_SIDE_PIXELS,
    format: isPng ? 'png' : 'jpeg',
  });
  try {
    return await storeFile(
      services,
      { ...source, uri },
      isPng ? PNG_FORMAT : JPEG_FORMAT,
      notebook,
    );
  } finally {
    await deleteFile(services, uri);
  }
}

async function storeFile(
  services: IngestionServices,
  { uri, fileName }: SourceFile,
  format: FileFormat,
  notebook: Notebook | undefined,
): Promise<StoredFile | FileRefusal> {
  const { files, clock, logger } = services;
  const sizeBytes = await files.getSize(uri);
  if (sizeBytes === 0) {
    return { reason: 'empty', fileName };
  }
  if (sizeBytes > MAX_FILE_SIZE_BYTES) {
    return { reason: 'tooLarge', fileName, sizeBytes };
  }
  const localUri = files.generatePath(format.extensions[0]);
  // A failed mark can only waste storage, whereas refusing the file could lose a recording.
  await notebook
    ?.transact((transaction) => markPendingFiles(transaction, [localUri]))
    .catch((error: unknown) => logger.logError('Marking a pending file failed', error));
  try {
    await files.copy(uri, localUri);
  } catch (error) {
    // A full disk leaves a partial copy.
    await deleteFile(services, localUri);
    throw error;
  }
  return {
    type: format.type,
    fileName: createDisplayName(fileName, format, clock.now()),
    mime: format.mimes[0],
    sizeBytes,
    localUri,
    transcript: null,
    durationMs: null,
    waveform: null,
  };
}

async function deleteFile(
  { files, logger }: DeletionServices,
  location: FileLocation,
): Promise<void> {
  try {
    await files.delete(location);
  } catch (error) {
    logger.logError('Deleting a file failed', error);
  }
}
