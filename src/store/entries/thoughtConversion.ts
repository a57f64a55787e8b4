import { createIdea } from '@/db/ideaRepository';
import { selectIdea } from '@/db/selectors';
import type { Transaction } from '@/db/transaction';
import { moveTitleOverflowToNote } from '@/utils/textLimits';
import { DEFAULT_URGENCY, type Idea } from '@domain/records';

/**
 * Creates an idea from the text of a thought, or from its first attachment if it has no text. The
 * thought keeps its attachments and starts the new idea's history, unless it already belongs to
 * another idea's. Requires history.
 */
export function createIdeaFromThought(
  transaction: Transaction,
  thoughtId: string,
  fallbackTitle: string,
): Idea {
  const thought = transaction.requireRow('entries', thoughtId).record;
  const attachment = transaction.committed.indexes.attachmentsByEntry.get(thoughtId)[0]?.record;
  const text = [thought.text, attachment?.transcript, attachment?.fileName].find((candidate) =>
    candidate?.trim(),
  );
  const idea = createIdea(transaction, {
    ...moveTitleOverflowToNote({ title: text ?? fallbackTitle, note: '' }),
    categoryId: null,
    urgency: DEFAULT_URGENCY,
  });
  if (!selectIdea(transaction, thought.ideaId)) {
    transaction.updateRecord('entries', thoughtId, { ideaId: idea.id });
  }
  return idea;
}
