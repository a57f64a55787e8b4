import dayjs from 'dayjs';

import type { Attachment, EntryKind } from '@domain/records';

import { splitAtLength } from '../textLimits';

/** At up to 3 UTF-8 bytes each, this stays within the 255 bytes that file systems allow. */
const MAX_FILE_STEM_LENGTH = 60;
/** Everything that a path, a URI or the receiving app could read as syntax. */
const UNSAFE_FILE_NAME_CHARACTERS = /[^\p{L}\p{M}\p{N}_,'’()!-]+/gu;

export interface ReportEntry {
  kind: EntryKind;
  kindName: string;
  date: string;
  text: string;
  attachments: Attachment[];
}

/** An idea as the recipient reads it. Every string is plain text, in the user's language. */
export interface IdeaReport {
  language: string;
  title: string;
  note: string;
  facts: { label: string; value: string }[];
  /** Oldest first. */
  entries: ReportEntry[];
  labels: Record<'appName' | 'reportDate' | 'history' | 'attachment', string>;
}

/** Returns a name such as "Fix bike 2027-01-06.pdf", with the local date of `now`. */
export function createReportFileName(title: string, now: number, extension: string): string {
  const safeTitle = title.replace(UNSAFE_FILE_NAME_CHARACTERS, ' ').trim();
  const [stem] = splitAtLength(safeTitle, MAX_FILE_STEM_LENGTH);
  return `${stem.trim()} ${dayjs(now).format('YYYY-MM-DD')}.${extension}`.trim();
}
