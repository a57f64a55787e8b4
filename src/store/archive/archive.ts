import dayjs from 'dayjs';
import { chunk } from 'es-toolkit/array/chunk';

import type { Notebook } from '@/db/notebook';
import type { AttachmentRow } from '@/db/rows';
import { selectLiveRecord } from '@/db/selectors';
import { createNotebookSelector } from '@/store/createNotebookSelector';
import type { AttachmentType, Entry } from '@domain/records';

export const ARCHIVE_TABS = ['photos', 'documents', 'audio'] as const;

export type ArchiveTab = (typeof ARCHIVE_TABS)[number];

const TABS_BY_TYPE: Record<AttachmentType, ArchiveTab> = {
  image: 'photos',
  pdf: 'documents',
  word: 'documents',
  excel: 'documents',
  audio: 'audio',
};

export interface ArchiveFile {
  row: AttachmentRow;
  entry: Entry;
}

/** One line of the archive's list. */
export type ArchiveItem =
  | { type: 'month'; key: string; startsAt: number; fileCount: number }
  | { type: 'files'; key: string; files: ArchiveFile[] };

interface ArchiveMonth {
  startsAt: number;
  files: ArchiveFile[];
}

/** Latest entry first. The files of one entry stay in the order in which they were attached. */
function listFiles(notebook: Notebook, tab: ArchiveTab): ArchiveFile[] {
  const files: ArchiveFile[] = [];
  for (const row of notebook.indexes.attachments.get('live')) {
    const entry =
      TABS_BY_TYPE[row.record.type] === tab &&
      selectLiveRecord(notebook, 'entries', row.record.entryId);
    if (entry) {
      files.push({ row, entry });
    }
  }
  return files.sort(
    (first, second) =>
      second.entry.occurredAt - first.entry.occurredAt ||
      first.row.record.createdAt - second.row.record.createdAt,
  );
}

/** Requires history. Memoised. */
export const selectArchiveFiles = createNotebookSelector(
  ({ indexes }, tab: ArchiveTab) => [
    tab,
    indexes.attachments.get('live'),
    indexes.allEntries.get('live'),
  ],
  listFiles,
);

function groupByMonth(sortedFiles: ArchiveFile[]): ArchiveMonth[] {
  const months: ArchiveMonth[] = [];
  for (const file of sortedFiles) {
    const month = months.at(-1);
    if (month && file.entry.occurredAt >= month.startsAt) {
      month.files.push(file);
    } else {
      const startsAt = dayjs(file.entry.occurredAt).startOf('month').valueOf();
      months.push({ startsAt, files: [file] });
    }
  }
  return months;
}

/**
 * Returns the files of `tab` in lines of up to `columnCount`, under a header for each local month.
 * A file has the date of its entry. Requires history. Memoised.
 */
export const selectArchiveItems = createNotebookSelector(
  (notebook, tab: ArchiveTab, columnCount: number) => [
    selectArchiveFiles(notebook, tab),
    columnCount,
  ],
  (notebook, tab, columnCount): ArchiveItem[] =>
    groupByMonth(selectArchiveFiles(notebook, tab)).flatMap(({ startsAt, files }) => [
      { type: 'month', key: String(startsAt), startsAt, fileCount: files.length },
      ...chunk(files, columnCount).map((line): ArchiveItem => ({
        type: 'files',
        key: line[0]!.row.record.id,
        files: line,
      })),
    ]),
);
