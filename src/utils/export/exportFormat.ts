// The parts of the export format that the exporter and the importer share. See docs/formats.md.

export const EXPORT_FORMAT_NAME = 'brain-dump-notes';
export const EXPORT_FORMAT_VERSION = 1;

/**
 * Matches a cell that a spreadsheet would run as a formula, which is exported behind an
 * apostrophe. It also matches such a cell behind apostrophes, so the escape is reversible.
 */
export const FORMULA_START = /^'*[=+\-@\t\r\n]/;

export function unescapeFormula(cell: string): string {
  return cell.startsWith("'") && FORMULA_START.test(cell) ? cell.slice(1) : cell;
}
