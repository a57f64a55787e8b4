import dayjs from 'dayjs';

import { MAX_LENGTHS } from '@domain/limits';

import { findFormatByExtension, getFileExtension, type FileFormat } from './attachmentTypes';
import { splitAtLength } from './textLimits';

/** Control characters, and the bidirectional overrides that can disguise an extension. */
const INVISIBLE_CHARACTERS = /[\p{Cc}\u202a-\u202e\u2066-\u2069]/gu;

/**
 * Returns the display name of a file stored in `format`: `fileName` within the length limit, ending
 * in an extension of `format`. A file without a name is named after the local time `now`.
 */
export function createDisplayName(
  fileName: string | null,
  format: FileFormat,
  now: number,
): string {
  const name = (fileName ?? '').replace(INVISIBLE_CHARACTERS, '').trim();
  const extension = getFileExtension(name);
  const stemLength = findFormatByExtension(extension)
    ? name.length - extension.length - 1
    : name.length;
  const stem = name.slice(0, stemLength) || dayjs(now).format('YYYY-MM-DD HH.mm.ss');
  const suffix = format.extensions.includes(extension)
    ? name.slice(stemLength)
    : `.${format.extensions[0]}`;
  const [shortenedStem] = splitAtLength(stem, MAX_LENGTHS.fileName - suffix.length);
  return shortenedStem + suffix;
}
