import dayjs from 'dayjs';
import { sumBy } from 'es-toolkit/math/sumBy';
import { strToU8 } from 'fflate';

import type { FileSystem } from '@/services/files';
import type { OutgoingFile } from '@/services/shareOut';
import { detectFileFormat } from '@/utils/attachmentTypes';
import { ZipWriter, type WriteChunk } from '@/utils/export/zipWriter';
import { removeExtension, splitIntoChunks } from '@/utils/import/inputFile';
import type { Task } from '@/utils/task';
import { splitAtLength } from '@/utils/textLimits';
import type { Attachment } from '@domain/records';

import { createExportDocuments, type DocumentName, type ExportDocument } from './exportDocuments';
import type { ExportSnapshot } from './exportSnapshot';

/** One document, a ZIP archive of all four, or that archive with the attachments' files. */
export type ExportKind = DocumentName | 'zip' | 'backup';

export interface BackupFile {
  attachment: Attachment;
  localUri: string;
}

const TEXT_CHUNK_LENGTH = 8 * 1024;
/** Packing this many bytes of a file takes about as long as writing one record. */
const BYTES_PER_WORK_UNIT = 1024;
const MAX_PATH_STEM_LENGTH = 50;
const UNSAFE_PATH_CHARACTERS = /[\\/:*?"<>|\p{Cc}\p{Cs}]/gu;

function createArchivePath(attachment: Attachment): string {
  const safeStem = removeExtension(attachment.fileName).replace(UNSAFE_PATH_CHARACTERS, '_');
  const [stem] = splitAtLength(safeStem, MAX_PATH_STEM_LENGTH);
  const extension = detectFileFormat(attachment)?.extensions[0] ?? 'bin';
  return `attachments/${attachment.id}-${stem}.${extension}`;
}

export function describeExportFile(
  kind: ExportKind,
  now: number,
): { fileName: string; mime: OutgoingFile['mime'] } {
  if (kind === 'zip' || kind === 'backup') {
    const suffix = `${kind === 'backup' ? 'backup-' : ''}${dayjs(now).format('YYYY-MM-DD')}`;
    return { fileName: `brain-dump-notes-${suffix}.zip`, mime: 'application/zip' };
  }
  return { fileName: kind, mime: kind.endsWith('.csv') ? 'text/csv' : 'application/json' };
}

/** Streams an export to `writeOutput`, holding one chunk of it in memory at a time. */
export async function writeExport(
  contents: { kind: ExportKind; snapshot: ExportSnapshot; backupFiles: BackupFile[] },
  files: FileSystem,
  writeOutput: WriteChunk,
  task: Task,
): Promise<void> {
  const { kind, snapshot, backupFiles } = contents;
  const archivePathsById = new Map<string, string>();
  for (const { attachment } of backupFiles) {
    archivePathsById.set(attachment.id, createArchivePath(attachment));
    await task.pause();
  }
  const allDocuments = createExportDocuments(snapshot, archivePathsById);
  const singleDocument = allDocuments.find((document) => document.name === kind);
  const totalWork =
    (singleDocument?.recordCount ?? sumBy(allDocuments, (document) => document.recordCount)) +
    sumBy(backupFiles, ({ attachment }) => attachment.sizeBytes / BYTES_PER_WORK_UNIT);
  let completedWork = 0;

  async function writeChunk(write: WriteChunk, chunk: Uint8Array): Promise<void> {
    await write(chunk);
    task.reportProgress(Math.min(1, completedWork / totalWork));
    await task.pause();
  }

  async function writeDocument({ lines }: ExportDocument, write: WriteChunk): Promise<void> {
    let text = '';
    for (const line of lines) {
      text += line;
      completedWork += 1;
      if (text.length >= TEXT_CHUNK_LENGTH) {
        await writeChunk(write, strToU8(text));
        text = '';
      }
    }
    await writeChunk(write, strToU8(text));
  }

  async function writeAttachment(localUri: string, write: WriteChunk): Promise<void> {
    for await (const bytes of files.readChunks(localUri)) {
      for (const chunk of splitIntoChunks(bytes)) {
        completedWork += chunk.length / BYTES_PER_WORK_UNIT;
        await writeChunk(write, chunk);
      }
    }
  }

  if (singleDocument) {
    return writeDocument(singleDocument, writeOutput);
  }
  const zip = new ZipWriter(writeOutput, snapshot.exportedAt);
  for (const document of allDocuments) {
    await zip.addFile(document.name, (write) => writeDocument(document, write));
  }
  for (const { attachment, localUri } of backupFiles) {
    const path = archivePathsById.get(attachment.id)!;
    await zip.addFile(path, (write) => writeAttachment(localUri, write));
  }
  await zip.finish();
}
