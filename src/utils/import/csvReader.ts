import Papa, { type ParseResult } from 'papaparse';

import type { Steps } from '../steps';
import { ImportError } from './importError';
import { checkLimit } from './importLimits';
import { readTextChunks, type InputFile } from './inputFile';

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_ROWS_ABOVE_HEADER = 50;

export interface CsvHeader {
  delimiter: string;
  rowIndex: number;
  /** In lower case, without spaces, hyphens and underscores. */
  columnNames: string[];
}

export interface CsvRow {
  /** Returns "" for a column that the file lacks. `columnName` is spelled as in `columnNames`. */
  getCell(columnName: string): string;
  /** True if the row has text beyond the last column, so that its cells cannot be trusted. */
  hasExtraCells: boolean;
  cells: readonly string[];
}

function normalizeColumnName(cell: string): string {
  return cell.replace(/[\s_"-]/g, '').toLowerCase();
}

function isBlank(cell: string): boolean {
  return cell.trim() === '';
}

/** Returns the first row near the start of `text` that `isHeader` accepts, with any delimiter. */
export function findCsvHeader(
  text: string,
  isHeader: (columnNames: string[]) => boolean,
): CsvHeader | null {
  for (const delimiter of DELIMITERS) {
    const config = { delimiter, newline: '\n', preview: MAX_ROWS_ABOVE_HEADER + 1 } as const;
    const rows = Papa.parse<string[]>(text, config).data.map((row) => row.map(normalizeColumnName));
    const rowIndex = rows.findIndex(isHeader);
    if (rowIndex !== -1) {
      return { delimiter, rowIndex, columnNames: rows[rowIndex]! };
    }
  }
  return null;
}

/** Visits each row below `header`, except blank rows and repetitions of the header. */
export function* readCsvRows(
  file: InputFile,
  { delimiter, rowIndex: headerIndex, columnNames }: CsvHeader,
  visit: (row: CsvRow) => void,
): Steps {
  const parser = new Papa.Parser({ delimiter, newline: '\n' });
  const isHeader = (cells: string[]): boolean =>
    columnNames.every((name, index) => normalizeColumnName(cells[index] ?? '') === name);
  let pendingText = '';
  let rowCount = 0;
  for (const { text, progress, isLast } of readTextChunks(file)) {
    pendingText += text;
    const { data, errors, meta }: ParseResult<string[]> = parser.parse(pendingText, 0, !isLast);
    // An error in the incomplete last row is reported again once that row is complete.
    const error = errors.find(({ row = 0 }) => row < data.length && rowCount + row > headerIndex);
    if (error) {
      const rowNumber = rowCount + (error.row ?? 0) + 1;
      throw new ImportError('damagedCsv', `Row ${rowNumber}: ${error.message}`, rowNumber);
    }
    for (const cells of data) {
      if (rowCount++ > headerIndex && !cells.every(isBlank) && !isHeader(cells)) {
        visit({
          getCell: (columnName) => cells[columnNames.indexOf(columnName)] ?? '',
          hasExtraCells: !cells.slice(columnNames.length).every(isBlank),
          cells,
        });
        yield progress;
      }
    }
    pendingText = pendingText.slice(meta.cursor);
    checkLimit('recordLength', pendingText.length);
    yield progress;
  }
}
