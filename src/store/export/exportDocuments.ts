import Papa from 'papaparse';

import { selectCategory, selectIdea } from '@/db/selectors';
import {
  EXPORT_FORMAT_NAME,
  EXPORT_FORMAT_VERSION,
  FORMULA_START,
} from '@/utils/export/exportFormat';
import { COLLECTION_NAMES, type CollectionName, type RecordOf } from '@domain/records';

import type { ExportSnapshot } from './exportSnapshot';

export const DOCUMENT_NAMES = [
  'ideas.csv',
  'entries.csv',
  'categories.csv',
  'brain-dump-notes.json',
] as const;

export type DocumentName = (typeof DOCUMENT_NAMES)[number];

/** A text file of the export, produced one record at a time. */
export interface ExportDocument {
  name: DocumentName;
  recordCount: number;
  lines: Iterable<string>;
}

type Rows<C extends CollectionName> = readonly { record: RecordOf<C> }[];
type Columns<C extends CollectionName> = Record<string, (record: RecordOf<C>) => string | null>;

/** Excel reads a CSV file as UTF-8 only if it starts with a byte-order mark. */
const BYTE_ORDER_MARK = '\ufeff';
/** Quoting every cell also keeps it whole where Excel's separator is the semicolon. */
const CSV_OPTIONS = { quotes: true, escapeFormulae: FORMULA_START };

function formatTimestamp(timestamp: number | null): string | null {
  return timestamp === null ? null : new Date(timestamp).toISOString();
}

function* generateCsvLines<C extends CollectionName>(
  rows: Rows<C>,
  contentColumns: Columns<C>,
): Generator<string> {
  const columns: Columns<C> = {
    id: (record) => record.id,
    ...contentColumns,
    created_at: (record) => formatTimestamp(record.createdAt),
    updated_at: (record) => formatTimestamp(record.updatedAt),
  };
  const cellGetters = Object.values(columns);
  yield `${BYTE_ORDER_MARK}${Object.keys(columns).join(',')}\r\n`;
  for (const { record } of rows) {
    yield `${Papa.unparse([cellGetters.map((getCell) => getCell(record))], CSV_OPTIONS)}\r\n`;
  }
}

function* generateJsonLines(
  snapshot: ExportSnapshot,
  archivePathsById: ReadonlyMap<string, string>,
): Generator<string> {
  const { notebook } = snapshot;
  const contentGetters: { [C in CollectionName]: (record: RecordOf<C>) => object } = {
    categories: ({ name, color }) => ({ name, color }),
    ideas: (idea) => ({
      title: idea.title,
      note: idea.note,
      categoryId: selectCategory(notebook, idea.categoryId)?.id ?? null,
      urgency: idea.urgency,
      status: idea.status,
      completedAt: formatTimestamp(idea.completedAt),
      importKey: idea.importKey,
    }),
    entries: (entry) => ({
      kind: entry.kind,
      ideaId: selectIdea(notebook, entry.ideaId)?.id ?? null,
      text: entry.text,
      occurredAt: formatTimestamp(entry.occurredAt),
      importKey: entry.importKey,
    }),
    attachments: (attachment) => ({
      entryId: attachment.entryId,
      type: attachment.type,
      fileName: attachment.fileName,
      mime: attachment.mime,
      sizeBytes: attachment.sizeBytes,
      transcript: attachment.transcript,
      durationMs: attachment.durationMs,
      waveform: attachment.waveform,
      path: archivePathsById.get(attachment.id) ?? null,
    }),
  };

  function formatRecord<C extends CollectionName>(collection: C, record: RecordOf<C>): string {
    return JSON.stringify({
      id: record.id,
      ...contentGetters[collection](record),
      createdAt: formatTimestamp(record.createdAt),
      updatedAt: formatTimestamp(record.updatedAt),
    });
  }

  yield (
    `{\n  "format": "${EXPORT_FORMAT_NAME}",\n  "version": ${EXPORT_FORMAT_VERSION},\n` +
    `  "exportedAt": "${formatTimestamp(snapshot.exportedAt)}"`
  );
  for (const collection of COLLECTION_NAMES) {
    yield `,\n  "${collection}": [`;
    let separator = '';
    for (const { record } of snapshot[collection]) {
      yield `${separator}\n    ${formatRecord(collection, record)}`;
      separator = ',';
    }
    yield '\n  ]';
  }
  yield '\n}\n';
}

/** `archivePathsById` holds the path of each attachment whose file the export includes. */
export function createExportDocuments(
  snapshot: ExportSnapshot,
  archivePathsById: ReadonlyMap<string, string>,
): ExportDocument[] {
  const { notebook, categories, ideas, entries, attachments } = snapshot;
  return [
    {
      name: 'ideas.csv',
      recordCount: ideas.length,
      lines: generateCsvLines<'ideas'>(ideas, {
        title: (idea) => idea.title,
        note: (idea) => idea.note,
        category: (idea) => selectCategory(notebook, idea.categoryId)?.name ?? null,
        urgency: (idea) => idea.urgency,
        status: (idea) => idea.status,
        completed_at: (idea) => formatTimestamp(idea.completedAt),
        import_key: (idea) => idea.importKey,
      }),
    },
    {
      name: 'entries.csv',
      recordCount: entries.length,
      lines: generateCsvLines<'entries'>(entries, {
        kind: (entry) => entry.kind,
        text: (entry) => entry.text,
        occurred_at: (entry) => formatTimestamp(entry.occurredAt),
        idea_title: (entry) => selectIdea(notebook, entry.ideaId)?.title ?? null,
        idea_id: (entry) => selectIdea(notebook, entry.ideaId)?.id ?? null,
        attachments: (entry) =>
          notebook.indexes.attachmentsByEntry
            .get(entry.id)
            .map(({ record }) => record.fileName)
            .join('\n'),
        import_key: (entry) => entry.importKey,
      }),
    },
    {
      name: 'categories.csv',
      recordCount: categories.length,
      lines: generateCsvLines<'categories'>(categories, {
        name: (category) => category.name,
        color: (category) => category.color,
      }),
    },
    {
      name: 'brain-dump-notes.json',
      recordCount: categories.length + ideas.length + entries.length + attachments.length,
      lines: generateJsonLines(snapshot, archivePathsById),
    },
  ];
}
