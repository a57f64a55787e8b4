import { scaleProgress, visitInSteps, type Steps } from '../steps';
import type { FindSibling } from './archiveIndex';
import { findCsvHeader, readCsvRows, type CsvHeader, type CsvRow } from './csvReader';
import { addKeepNote, isKeepNote } from './formats/googleKeep';
import { createOwnRowVisitor, detectOwnTable } from './formats/ownCsv';
import { isOwnExport, readOwnExport } from './formats/ownJson';
import { isSimplenoteExport, readSimplenoteExport } from './formats/simplenote';
import { readTextList } from './formats/textList';
import { isTodoistHeader, TodoistReader } from './formats/todoist';
import { findFrontMatter } from './frontMatter';
import type { ImportFormat } from './importedRecords';
import { ImportError } from './importError';
import { CHUNK_SIZE_BYTES, getPathExtension, readTextChunks, type InputFile } from './inputFile';
import { readJson } from './jsonReader';
import type { RecordCollector } from './recordCollector';

export const CSV_EXTENSIONS = ['csv', 'tsv'];
const MARKDOWN_EXTENSIONS = ['md', 'markdown'];
export const LIST_EXTENSIONS = ['txt', 'text', ...MARKDOWN_EXTENSIONS];

/** A line of a text list, such as "title, note", can look like a header with fewer columns. */
const MIN_TEXT_TABLE_COLUMNS = 3;

const JSON_START = /^\s*(?:\[\s*)?\{\s*"/;

function readHead(file: InputFile): string {
  let head = '';
  for (const { text } of readTextChunks(file)) {
    head += text;
    if (head.length >= CHUNK_SIZE_BYTES / 2) {
      break;
    }
  }
  return head;
}

function* readJsonFile(
  file: InputFile,
  collector: RecordCollector,
  findSibling: FindSibling,
): Steps<ImportFormat> {
  const document = yield* scaleProgress(readJson(file), 0, 0.5);
  if (isOwnExport(document)) {
    yield* scaleProgress(readOwnExport(document, collector, findSibling), 0.5, 1);
    return 'brainDumpNotes';
  }
  if (isSimplenoteExport(document)) {
    yield* scaleProgress(readSimplenoteExport(document, collector), 0.5, 1);
    return 'simplenote';
  }
  const notes: unknown[] = Array.isArray(document) ? document : [document];
  if (isKeepNote(notes[0])) {
    const steps = visitInSteps(notes, (note) => addKeepNote(note, collector, findSibling));
    yield* scaleProgress(steps, 0.5, 1);
    return 'googleKeep';
  }
  throw new ImportError('unknownFormat', `"${file.path}" is JSON in no supported format`);
}

function* readCsvFile(
  file: InputFile,
  header: CsvHeader,
  collector: RecordCollector,
): Steps<ImportFormat> {
  const ownTable = detectOwnTable(header.columnNames);
  const todoistReader = new TodoistReader(file.path, collector);
  const addRow = ownTable
    ? createOwnRowVisitor(ownTable, collector)
    : (row: CsvRow): void => todoistReader.addRow(row);
  yield* readCsvRows(file, header, (row) =>
    row.hasExtraCells ? collector.skip('invalidRecord', row.cells.join(' ')) : addRow(row),
  );
  return ownTable ? 'brainDumpNotes' : 'todoist';
}

function isKnownHeader(columnNames: string[]): boolean {
  return isTodoistHeader(columnNames) || detectOwnTable(columnNames) !== null;
}

/** A spreadsheet can save a table as .txt. In Markdown, a table is only a part of the text. */
function findTableHeader(head: string, extension: string): CsvHeader | null {
  if (MARKDOWN_EXTENSIONS.includes(extension)) {
    return null;
  }
  const minColumnCount = CSV_EXTENSIONS.includes(extension) ? 1 : MIN_TEXT_TABLE_COLUMNS;
  return findCsvHeader(head, (names) => names.length >= minColumnCount && isKnownHeader(names));
}

/** Detects the format of `file` from its extension and content, and adds its records. */
export function* readTextFile(
  file: InputFile,
  collector: RecordCollector,
  findSibling: FindSibling,
): Steps<ImportFormat> {
  const extension = getPathExtension(file.path);
  if (extension === 'json') {
    return yield* readJsonFile(file, collector, findSibling);
  }
  const head = readHead(file);
  if (head.includes('\0')) {
    throw new ImportError('unsupportedEncoding', `"${file.path}" contains NUL characters`);
  }
  if (JSON_START.test(head)) {
    return yield* readJsonFile(file, collector, findSibling);
  }
  const header = findTableHeader(head, extension);
  if (header) {
    return yield* readCsvFile(file, header, collector);
  }
  if (CSV_EXTENSIONS.includes(extension)) {
    throw new ImportError('unknownColumns', `"${file.path}" has no supported header row`);
  }
  yield* readTextList(file, findFrontMatter(head), collector);
  return 'textList';
}
