import { BYTES_PER_MB, DAY_MS } from './units';

/** Maximum text lengths in UTF-16 code units, the unit that the Firestore rules count. */
export const MAX_LENGTHS = {
  categoryName: 40,
  title: 120,
  note: 10_000,
  entryText: 10_000,
  transcript: 10_000,
  fileName: 255,
  mime: 127,
  remoteKey: 255,
  importKey: 255,
  waveform: 64,
} as const;

export const MAX_FILE_SIZE_BYTES = 25 * BYTES_PER_MB;

/** How long a deleted record stays restorable before it is erased. */
export const TRASH_RETENTION_MS = 30 * DAY_MS;
