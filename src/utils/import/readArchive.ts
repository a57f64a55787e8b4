import { sumBy } from 'es-toolkit/math/sumBy';

import { scaleProgress, visitInSteps, type Steps } from '../steps';
import { ArchiveIndex } from './archiveIndex';
import type { ImportFormat } from './importedRecords';
import { ImportError, type ImportErrorCode } from './importError';
import { checkLimit } from './importLimits';
import { getBaseName, getPathExtension, type ByteSource } from './inputFile';
import { CSV_EXTENSIONS, LIST_EXTENSIONS, readTextFile } from './readTextFile';
import type { RecordCollector } from './recordCollector';
import { listZipEntries, openZipEntry, type ZipEntry } from './zipReader';

/** The metadata that macOS adds to an archive, and the settings and bin of an Obsidian vault. */
const METADATA_PATH = /(?:^|\/)(?:(?:__MACOSX|\.obsidian|\.trash)\/|\._)/;
/** Keep's list of label names, which a Takeout archive can hold without any note. */
const KEEP_LABEL_LIST = /^Takeout\/[^/]+\/Labels\.txt$/;
/** These mark a file of another product, such as the rest of a Takeout archive. */
const FOREIGN_FILE_CODES: ImportErrorCode[] = ['unknownFormat', 'unknownColumns'];
/** These apply to the whole archive, so they end the import. */
const FATAL_CODES: ImportErrorCode[] = ['tooManyRecords', 'newerVersion', 'encryptedArchive'];

class ArchiveReader {
  format: ImportFormat | null = null;
  firstError: ImportError | null = null;

  readonly jsonEntries: ZipEntry[] = [];
  readonly csvEntries: ZipEntry[] = [];
  readonly listEntries: ZipEntry[] = [];

  private readonly attachmentIndex = new ArchiveIndex();
  private textByteCount = 0;

  constructor(
    private readonly source: ByteSource,
    private readonly collector: RecordCollector,
  ) {}

  classifyEntry(entry: ZipEntry): void {
    const extension = getPathExtension(entry.path);
    if (
      METADATA_PATH.test(entry.path) ||
      KEEP_LABEL_LIST.test(entry.path) ||
      extension === 'html'
    ) {
      return;
    }
    if (extension === 'json') {
      this.jsonEntries.push(entry);
    } else if (CSV_EXTENSIONS.includes(extension)) {
      this.csvEntries.push(entry);
    } else if (LIST_EXTENSIONS.includes(extension)) {
      this.listEntries.push(entry);
    } else {
      this.attachmentIndex.add(entry);
    }
  }

  *readEntries(entries: ZipEntry[]): Steps {
    const totalByteCount = sumBy(entries, (entry) => entry.sizeBytes);
    this.textByteCount += totalByteCount;
    checkLimit('textBytes', this.textByteCount);
    let progress = 0;
    for (const entry of entries) {
      const start = progress;
      progress += entry.sizeBytes / Math.max(1, totalByteCount);
      yield* scaleProgress(this.readEntry(entry), start, progress);
      yield progress;
    }
  }

  /** A damaged file fails alone: its records are removed and it is reported as skipped. */
  private *readEntry(entry: ZipEntry): Steps {
    const rollBack = this.collector.createCheckpoint();
    try {
      const findSibling = this.attachmentIndex.createSiblingFinder(entry.path);
      const file = openZipEntry(this.source, entry);
      const format = yield* readTextFile(file, this.collector, findSibling);
      this.format ??= format;
    } catch (error) {
      if (!(error instanceof ImportError) || FATAL_CODES.includes(error.code)) {
        throw error;
      }
      rollBack();
      if (!FOREIGN_FILE_CODES.includes(error.code)) {
        this.firstError ??= error;
        this.collector.skip('unreadableFile', getBaseName(entry.path));
      }
    }
  }
}

/** Adds the records of a ZIP archive. Attachment files stay packed until they are imported. */
export function* readArchive(source: ByteSource, collector: RecordCollector): Steps<ImportFormat> {
  const reader = new ArchiveReader(source, collector);
  const entries = yield* scaleProgress(listZipEntries(source), 0, 0.04);
  const classifyEntries = visitInSteps(entries, (entry) => reader.classifyEntry(entry));
  yield* scaleProgress(classifyEntries, 0.04, 0.05);

  const jsonEnd = reader.jsonEntries.length > 0 ? 1 : 0.05;
  yield* scaleProgress(reader.readEntries(reader.jsonEntries), 0.05, jsonEnd);
  // Beside a supported JSON file, CSV and text files repeat it or belong to another Google product.
  if (reader.format === null) {
    yield* scaleProgress(reader.readEntries(reader.csvEntries), jsonEnd, 1);
  }
  if (reader.format === null && reader.firstError === null) {
    yield* scaleProgress(reader.readEntries(reader.listEntries), jsonEnd, 1);
  }

  if (reader.format === null) {
    throw reader.firstError ?? new ImportError('noNotes', 'The archive has no supported file');
  }
  const { attachments } = collector.records;
  checkLimit(
    'attachmentBytes',
    sumBy(attachments, ({ zipEntry }) => zipEntry?.sizeBytes ?? 0),
  );
  return reader.format;
}
