import { noteLabels } from '@/constants/strings/noteLabels';

import { runToCompletion, type Steps } from '../steps';
import type { ImportedRecords, ImportFormat, NoteLabels } from './importedRecords';
import { ImportError } from './importError';
import { checkLimit } from './importLimits';
import { createByteSource, getPathExtension, readRange, type ByteSource } from './inputFile';
import { readArchive } from './readArchive';
import { CSV_EXTENSIONS, LIST_EXTENSIONS, readTextFile } from './readTextFile';
import { RecordCollector } from './recordCollector';

/** A file without an extension is read by its content: some document providers remove it. */
const TEXT_EXTENSIONS = ['json', ...CSV_EXTENSIONS, ...LIST_EXTENSIONS, ''];
const OTHER_ARCHIVE_EXTENSIONS = ['tgz', 'gz', 'tar', '7z', 'rar'];
const OFFICE_EXTENSIONS = ['docx', 'xlsx', 'ods', 'odt', 'numbers'];
const ZIP_SIGNATURE_START = [0x50, 0x4b];
const MAX_ZIP_RECORD_TYPE = 8;

function hasZipSignature(source: ByteSource): boolean {
  const [first, second, recordType = Infinity] = source.read(0, 3);
  return (
    first === ZIP_SIGNATURE_START[0] &&
    second === ZIP_SIGNATURE_START[1] &&
    recordType <= MAX_ZIP_RECORD_TYPE
  );
}

function readRecords(
  fileName: string,
  source: ByteSource,
  collector: RecordCollector,
): Steps<ImportFormat> {
  const { sizeBytes } = source;
  const extension = getPathExtension(fileName);
  if (sizeBytes === 0) {
    throw new ImportError('emptyFile', `"${fileName}" has 0 bytes`);
  }
  if (extension === 'zip' || (hasZipSignature(source) && !OFFICE_EXTENSIONS.includes(extension))) {
    return readArchive(source, collector);
  }
  if (OTHER_ARCHIVE_EXTENSIONS.includes(extension)) {
    throw new ImportError('unsupportedArchive', `"${fileName}" is not a ZIP archive`);
  }
  if (!TEXT_EXTENSIONS.includes(extension)) {
    throw new ImportError('unknownFormat', `The extension "${extension}" is not supported`);
  }
  checkLimit('textBytes', sizeBytes);
  const file = { path: fileName, sizeBytes, readChunks: () => readRange(source, 0, sizeBytes) };
  return readTextFile(file, collector, () => null);
}

/**
 * Reads a file in any supported format, a chunk at a time.
 * @throws ImportError if the file is unknown, damaged, without notes or above a limit.
 */
export function* readImportFile(
  fileName: string,
  source: ByteSource,
  labels: NoteLabels,
): Steps<ImportedRecords> {
  const collector = new RecordCollector(labels);
  const format = yield* readRecords(fileName, source, collector);
  if (collector.countRecords() === 0) {
    throw new ImportError('noNotes', `"${fileName}" holds no records`);
  }
  return { format, ...collector.records };
}

/** Runs `readImportFile` on bytes in memory, without pausing. Added note text is in English. */
export function parseImportFile(fileName: string, bytes: Uint8Array): ImportedRecords {
  return runToCompletion(readImportFile(fileName, createByteSource(bytes), noteLabels.en));
}
