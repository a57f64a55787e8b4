import { compareLatestEntryFirst, type IdeaGroup } from '@/db/indexes';
import type { Notebook } from '@/db/notebook';
import type { AttachmentRow, EntryRow, IdeaRow } from '@/db/rows';
import { concatenateArrays } from '@/utils/concatenate';
import { mergeSorted } from '@/utils/sortedArrays';
import { yieldToEventLoop } from '@/utils/scheduling';
import { foldQuery } from '@/utils/search';
import { URGENCIES } from '@domain/records';

import { createNotebookSelector } from './createNotebookSelector';
import { RowSearcher } from './rowSearcher';

export type LiveIdeaGroup = Exclude<IdeaGroup, 'deleted'>;

/** In display order. */
export const LIVE_IDEA_GROUPS: readonly LiveIdeaGroup[] = [...URGENCIES, 'completed'];

const NO_ENTRIES: readonly EntryRow[] = [];

// Fields are joined by a line break, which the one-line search field cannot contain.
const ideaSearcher = new RowSearcher<IdeaRow>(({ record }) => `${record.title}\n${record.note}`);
const entrySearcher = new RowSearcher<EntryRow>(({ record }) => record.text);
const attachmentSearcher = new RowSearcher<AttachmentRow>(
  ({ record }) => `${record.fileName}\n${record.transcript ?? ''}`,
);

/** Returns the ideas of `group` whose title or note matches. An empty `query` matches all. */
export function searchIdeaGroup(
  notebook: Notebook,
  group: LiveIdeaGroup,
  query: string,
): readonly IdeaRow[] {
  return ideaSearcher.search(notebook.indexes.ideas.get(group), foldQuery(query));
}

/** Returns the matching ideas, most urgent first and completed last. Memoised. */
export const searchIdeas = createNotebookSelector(
  ({ indexes }, query: string) => [
    query,
    ...LIVE_IDEA_GROUPS.map((group) => indexes.ideas.get(group)),
  ],
  (notebook, query): readonly IdeaRow[] =>
    concatenateArrays(LIVE_IDEA_GROUPS.map((group) => searchIdeaGroup(notebook, group, query))),
);

/** Returns the entries that match `foldedQuery` through an attachment but not through text. */
function searchEntriesByAttachment(notebook: Notebook, foldedQuery: string): EntryRow[] {
  const attachments = notebook.indexes.attachments.get('live');
  const entries = new Set<EntryRow>();
  for (const { record } of attachmentSearcher.search(attachments, foldedQuery)) {
    const entry = notebook.getRow('entries', record.entryId);
    if (
      entry?.record.deleted === false &&
      !entrySearcher.getFoldedText(entry).includes(foldedQuery)
    ) {
      entries.add(entry);
    }
  }
  return [...entries].sort(compareLatestEntryFirst);
}

const searchLoadedEntries = createNotebookSelector(
  ({ indexes }, foldedQuery: string) => [
    indexes.allEntries.get('live'),
    indexes.attachments.get('live'),
    foldedQuery,
  ],
  (notebook, foldedQuery): readonly EntryRow[] =>
    mergeSorted(
      entrySearcher.search(notebook.indexes.allEntries.get('live'), foldedQuery),
      foldedQuery === '' ? [] : searchEntriesByAttachment(notebook, foldedQuery),
      compareLatestEntryFirst,
    ),
);

/**
 * Returns the entries whose text, file names or transcripts match, latest first; none until the
 * history is loaded. An empty `query` matches all. Memoised.
 */
export function searchEntries(notebook: Notebook, query: string): readonly EntryRow[] {
  return notebook.historyStatus === 'ready'
    ? searchLoadedEntries(notebook, foldQuery(query))
    : NO_ENTRIES;
}

/** Folds the text of every row that is not folded yet, without blocking the UI. */
export async function prepareSearch(notebook: Notebook): Promise<void> {
  const { ideas, allEntries, attachments } = notebook.indexes;
  for (const group of LIVE_IDEA_GROUPS) {
    await ideaSearcher.prepare(ideas.get(group));
    await yieldToEventLoop();
  }
  await entrySearcher.prepare(allEntries.get('live'));
  await yieldToEventLoop();
  await attachmentSearcher.prepare(attachments.get('live'));
}
