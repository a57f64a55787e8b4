import { createEntry } from '@/db/entryRepository';
import type { NotebookContents } from '@/db/notebookContents';
import type { Transaction } from '@/db/transaction';
import { moveTitleOverflowToNote, splitIdeaIntoThoughts } from '@/utils/textLimits';
import { FREE_LIMITS } from '@domain/usage';

import { findLatestNewIdeaDraft, type IdeaFormValues } from './ideaDrafts';

/** A title and a full note exceed one entry's limit, so a draft can need two thoughts. */
function listThoughtTexts({ title, note, newCategoryName }: IdeaFormValues): string[] {
  return splitIdeaIntoThoughts({ title: title.trim(), note }, newCategoryName.trim());
}

/** True if the latest new-idea draft has `title` and its thoughts are within the free limit. */
export function canKeepDraftAsThought(notebook: NotebookContents, title: string): boolean {
  const values = findLatestNewIdeaDraft(notebook)?.values;
  return (
    values !== undefined &&
    moveTitleOverflowToNote(values).title === title &&
    notebook.getUsage().thoughtCount + listThoughtTexts(values).length <= FREE_LIMITS.thoughtCount
  );
}

/** Replaces the latest new-idea draft with thoughts that hold all its text. Requires history. */
export function keepDraftAsThought(transaction: Transaction): void {
  const { draftKey, values } = findLatestNewIdeaDraft(transaction.committed)!;
  listThoughtTexts(values).forEach((text, index) => {
    // Timelines show the latest entry first, so each further part is dated earlier.
    const occurredAt = transaction.now - index;
    createEntry(transaction, { kind: 'thought', ideaId: null, text, occurredAt });
  });
  transaction.setValue(draftKey, null);
}
