import type { NotebookContents } from '@/db/notebookContents';
import type { ConflictCopy, RefusalReason } from '@/db/rows';

export interface NoteReference {
  collection: 'ideas' | 'entries';
  id: string;
}

/** An entry also reports the refusal of one of its attachments. */
export function selectRefusalReason(
  notebook: NotebookContents,
  { collection, id }: NoteReference,
): RefusalReason | undefined {
  const rows = [notebook.getRow(collection, id), ...notebook.indexes.attachmentsByEntry.get(id)];
  return rows.find((row) => row?.refusalReason)?.refusalReason;
}

export function selectConflictCopies(
  notebook: NotebookContents,
  { collection, id }: NoteReference,
): ConflictCopy[] | undefined {
  return notebook.getRow(collection, id)?.conflictCopies;
}
