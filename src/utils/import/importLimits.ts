import { BYTES_PER_MB } from '@domain/units';

import { ImportError } from './importError';

export const IMPORT_LIMITS = {
  /** Categories, ideas, entries, attachments and skipped records together. */
  recordCount: 200_000,
  /** One text file, or all text files of an archive once unpacked. */
  textBytes: 200 * BYTES_PER_MB,
  /** One JSON record, CSV row or list item, in UTF-16 code units. */
  recordLength: 500_000,
  archiveEntryCount: 500_000,
  /** One picture in an archive, before it is compressed to the attachment size limit. */
  sourceFileBytes: 100 * BYTES_PER_MB,
  /** All attachment files of an archive once unpacked. */
  attachmentBytes: 20 * 1024 * BYTES_PER_MB,
} as const;

const ERROR_CODES = {
  recordCount: 'tooManyRecords',
  textBytes: 'tooLarge',
  recordLength: 'recordTooLarge',
  archiveEntryCount: 'tooManyRecords',
  attachmentBytes: 'tooLarge',
} as const;

/** @throws ImportError if `value` is above the limit. */
export function checkLimit(limitName: keyof typeof ERROR_CODES, value: number): void {
  const limit = IMPORT_LIMITS[limitName];
  if (value > limit) {
    throw new ImportError(
      ERROR_CODES[limitName],
      `${limitName} is ${value}, above the limit of ${limit}`,
    );
  }
}
