import { compact } from 'es-toolkit/array/compact';

import type { NotebookContents } from '@/db/notebookContents';
import { selectCategory } from '@/db/selectors';
import type { ValueKey } from '@/db/storageKeys';
import type { Transaction } from '@/db/transaction';
import type { IdeaEditorSession, IdeaFormValues } from '@/store/ideas/ideaDrafts';
import { getMarkerName } from '@/utils/brainDump/categoryMarkers';
import {
  concatenateDumpDrafts,
  createDumpDraft,
  EMPTY_DUMP_DRAFT,
  type DumpDraft,
} from '@/utils/brainDump/dumpDraft';
import { splitLines } from '@/utils/ideaLines';
import type { TitleAndNote } from '@/utils/textLimits';

export const DUMP_DRAFT_KEY: ValueKey<DumpDraft> = 'draft/brainDump';

export function selectDumpDraft(notebook: NotebookContents): DumpDraft {
  return notebook.getValue(DUMP_DRAFT_KEY) ?? EMPTY_DUMP_DRAFT;
}

/** Returns the value to store for `draft`: null, which removes the key, if it has no text. */
export function toStoredDraft(draft: DumpDraft): DumpDraft | null {
  return draft.text === '' ? null : draft;
}

/** Returns the lines of one idea: its title, then its note, indented. */
export function formatIdeaAsLines({ title, note }: TitleAndNote): string {
  const noteLines = compact(splitLines(note)).map((line) => `  ${line}`);
  return title.trim() === '' ? note : [title, ...noteLines].join('\n');
}

/**
 * Removes the Idea editor's draft and appends `text` to the brain dump's. The urgency and category
 * of `values` apply to the first line of `text`.
 */
export function moveIdeaDraftToDump(
  transaction: Transaction,
  { draftKey }: IdeaEditorSession,
  values: IdeaFormValues,
  text: string,
): void {
  transaction.setValue(draftKey, null);
  if (text.trim() === '') {
    return;
  }
  const category = selectCategory(transaction, values.categoryId);
  const markerName = getMarkerName(values.newCategoryName.trim() || (category?.name ?? ''));
  const [firstLine, ...otherLines] = splitLines(text.replace(/^\s*\n/, ''));
  const lines = [markerName ? `${firstLine} #${markerName}` : firstLine, ...otherLines];
  const addedDraft = createDumpDraft(lines.join('\n'), values.urgency);
  transaction.setValue(
    DUMP_DRAFT_KEY,
    concatenateDumpDrafts(selectDumpDraft(transaction.committed), addedDraft),
  );
}
