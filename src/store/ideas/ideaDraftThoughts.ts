import { compact } from 'es-toolkit/array';

import { createEntry } from '@/db/entryRepository';
import type { NotebookContents } from '@/db/notebookContents';
import type { Transaction } from '@/db/transaction';
import { moveTitleOverflowToNote, splitAtWord } from '@/utils/textLimits';
import { MAX_LENGTHS } from '@domain/limits';
import { FREE_LIMITS } from '@domain/usage';

import { findLatestNewIdeaDraft, type IdeaFormValues } from './ideaDrafts';

/** A title and a full note exceed one entry's limit, so a draft can need two thoughts. */
function splitIntoThoughts({ title, note, newCategoryName }: IdeaFormValues): string[] {
  const categoryTag = newCategoryName.trim() && `#${newCategoryName.trim()}`;
  const text = compact([title.trim(), note, categoryTag]).join('\n');
  const [head, tail] = splitAtWord(text, MAX_LENGTHS.entryText);
  return compact([head, ...splitAtWord(tail, MAX_LENGTHS.entryText)]);
}

/** True if the latest new-idea draft has `title`, and the free plan has room for its thoughts. */
export function canKeepDraftAsThought(notebook: NotebookContents, title: string): boolean {
  const values = findLatestNewIdeaDraft(notebook)?.values;
  return (
    values !== undefined &&
    moveTitleOverflowToNote(values).title === title &&
    notebook.getUsage().thoughtCount + splitIntoThoughts(values).length <= FREE_LIMITS.thoughtCount
  );
}

/** Replaces the latest new-idea draft with thoughts that hold all its text. Requires history. */
export function keepDraftAsThought(transaction: Transaction): void {
  const { draftKey, values } = findLatestNewIdeaDraft(transaction.committed)!;
  splitIntoThoughts(values).forEach((text, index) => {
    // Timelines show the latest entry first, so each further part is dated earlier.
    const occurredAt = transaction.now - index;
    createEntry(transaction, { kind: 'thought', ideaId: null, text, occurredAt });
  });
  transaction.setValue(draftKey, null);
}
