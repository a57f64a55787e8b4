import type { NotebookContents } from '@/db/notebookContents';
import type { AttachmentRow, CategoryRow, EntryRow, IdeaRow } from '@/db/rows';
import { selectLiveRecord } from '@/db/selectors';
import { concatenateArrays } from '@/utils/concatenate';
import { ENTRY_KINDS, URGENCIES } from '@domain/records';

/** The live rows at the start of an export. Rows are immutable, so later edits change none. */
export interface ExportSnapshot {
  /** For resolving references. */
  notebook: NotebookContents;
  exportedAt: number;
  categories: readonly CategoryRow[];
  /** In the order of the Ideas list. */
  ideas: readonly IdeaRow[];
  /** Events, then thoughts, each oldest first. */
  entries: readonly EntryRow[];
  attachments: readonly AttachmentRow[];
}

/** Requires a notebook whose history is loaded. */
export function createExportSnapshot(notebook: NotebookContents, now: number): ExportSnapshot {
  const { indexes } = notebook;
  const ideaGroups = [...URGENCIES, 'completed' as const];
  return {
    notebook,
    exportedAt: now,
    categories: indexes.categories.get('live'),
    ideas: concatenateArrays(ideaGroups.map((group) => indexes.ideas.get(group))),
    entries: concatenateArrays(ENTRY_KINDS.map((kind) => indexes.entries.get(kind).toReversed())),
    attachments: indexes.attachments
      .get('live')
      .filter(({ record }) => selectLiveRecord(notebook, 'entries', record.entryId))
      .reverse(),
  };
}
