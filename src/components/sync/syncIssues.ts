import type { NotebookContents } from '@/db/notebookContents';
import type { RefusalReason, Row } from '@/db/rows';

export interface RecordReference {
  collection: 'ideas' | 'entries';
  id: string;
}

/** Returns the record's row and, for an entry, the rows of its attachments. */
export function selectRowsWithFiles(
  notebook: NotebookContents,
  { collection, id }: RecordReference,
): Row[] {
  const row = notebook.getRow(collection, id);
  return row ? [row, ...notebook.indexes.attachmentsByEntry.get(id)] : [];
}

export function selectRefusalReason(
  notebook: NotebookContents,
  reference: RecordReference,
): RefusalReason | undefined {
  return selectRowsWithFiles(notebook, reference).find((row) => row.refusalReason)?.refusalReason;
}

export function selectHasConflict(notebook: NotebookContents, reference: RecordReference): boolean {
  return selectRowsWithFiles(notebook, reference).some((row) => row.conflictCopies);
}
