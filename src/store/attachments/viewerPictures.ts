import type { Notebook } from '@/db/notebook';
import type { AttachmentRow } from '@/db/rows';
import { selectArchiveFiles } from '@/store/archive/archive';

/** Which pictures the image viewer pages through: those of one entry, or all of them. */
export type ViewerScope = 'entry' | 'archive';

function listEntryRows(notebook: Notebook, attachmentId: string): readonly AttachmentRow[] {
  const entryId = notebook.getRow('attachments', attachmentId)?.record.entryId;
  return entryId ? notebook.indexes.attachmentsByEntry.get(entryId) : [];
}

/** Returns the pictures on this device that are in `scope` with `attachmentId`. */
export function selectViewerPictures(
  notebook: Notebook,
  attachmentId: string,
  scope: ViewerScope,
): AttachmentRow[] {
  const rows =
    scope === 'archive'
      ? selectArchiveFiles(notebook, 'photos').map(({ row }) => row)
      : listEntryRows(notebook, attachmentId);
  return rows.filter((row) => row.record.type === 'image' && row.localUri !== undefined);
}
