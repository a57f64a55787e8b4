export type ImportErrorCode =
  | 'emptyFile'
  | 'noNotes'
  | 'unknownFormat'
  | 'unknownColumns'
  | 'unsupportedArchive'
  | 'encryptedArchive'
  | 'unsupportedEncoding'
  | 'damagedArchive'
  | 'damagedJson'
  | 'damagedCsv'
  | 'newerVersion'
  | 'tooLarge'
  | 'tooManyRecords'
  | 'recordTooLarge';

/** A file that cannot be imported. `code` selects the message that the user sees. */
export class ImportError extends Error {
  /** `rowNumber` is the 1-based CSV row that caused the error. */
  constructor(
    readonly code: ImportErrorCode,
    message: string,
    readonly rowNumber: number | null = null,
  ) {
    super(message);
    this.name = 'ImportError';
  }
}
