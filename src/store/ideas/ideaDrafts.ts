import { maxBy } from 'es-toolkit/array/maxBy';
import { pick } from 'es-toolkit/object/pick';

import { ensureCategory } from '@/db/categoryRepository';
import { restoreRecord } from '@/db/entryRepository';
import { createIdea, type IdeaFields } from '@/db/ideaRepository';
import type { NotebookContents } from '@/db/notebookContents';
import { resolveRecordId, selectCategory, selectIdea } from '@/db/selectors';
import type { ValueKey } from '@/db/storageKeys';
import type { Transaction } from '@/db/transaction';
import { keepPulledText } from '@/sync/conflictCopies';
import { pickChanges } from '@/utils/pickChanges';
import { moveTitleOverflowToNote } from '@/utils/textLimits';
import { DEFAULT_URGENCY, type Idea } from '@domain/records';

const NEW_IDEA_KEY_PREFIX = 'draft/newIdea/';
const IDEA_FIELD_NAMES = ['title', 'note', 'categoryId', 'urgency'] as const;

export interface IdeaFormValues extends IdeaFields {
  /** A category name that is typed but not yet added. Saving creates the category. */
  newCategoryName: string;
}

export interface IdeaDraft {
  /** The values before the user's changes. */
  initialValues: IdeaFormValues;
  values: IdeaFormValues;
  updatedAt: number;
}

/** What one opening of the Idea editor works on. */
export interface IdeaEditorSession extends Omit<IdeaDraft, 'updatedAt'> {
  draftKey: ValueKey<IdeaDraft>;
  /** Null for a new idea. */
  ideaId: string | null;
}

const EMPTY_VALUES: IdeaFormValues = {
  title: '',
  note: '',
  categoryId: null,
  urgency: DEFAULT_URGENCY,
  newCategoryName: '',
};

export function findLatestNewIdeaDraft(
  notebook: NotebookContents,
): (IdeaDraft & Pick<IdeaEditorSession, 'draftKey'>) | undefined {
  const drafts = notebook
    .listValueKeys(NEW_IDEA_KEY_PREFIX)
    .map((draftKey) => ({ draftKey, ...notebook.getValue<IdeaDraft>(draftKey)! }));
  return maxBy(drafts, (draft) => draft.updatedAt);
}

/**
 * Resumes the latest unsaved new idea, or starts one in `categoryId`. `text` always starts a
 * draft of its own, and an earlier draft returns once that one is saved or discarded.
 */
export function startNewIdea(
  notebook: NotebookContents,
  { categoryId, text, draftId }: { categoryId?: string; text?: string; draftId: string },
): IdeaEditorSession {
  const latestDraft = findLatestNewIdeaDraft(notebook);
  if (latestDraft && !text) {
    return { ...latestDraft, ideaId: null };
  }
  // A deep link can name any category.
  const category = selectCategory(notebook, categoryId ?? null);
  const initialValues = { ...EMPTY_VALUES, categoryId: category?.id ?? null };
  return {
    draftKey: NEW_IDEA_KEY_PREFIX + draftId,
    ideaId: null,
    initialValues,
    values: { ...initialValues, ...moveTitleOverflowToNote({ title: text ?? '', note: '' }) },
  };
}

/** Applies the changes of an earlier draft to the idea's current fields. Null if it is deleted. */
export function startIdeaEdit(notebook: NotebookContents, id: string): IdeaEditorSession | null {
  const idea = selectIdea(notebook, id);
  if (!idea) {
    return null;
  }
  const draftKey: ValueKey<IdeaDraft> = `draft/idea/${id}`;
  const draft = notebook.getValue(draftKey);
  const currentValues = { ...EMPTY_VALUES, ...pick(idea, IDEA_FIELD_NAMES) };
  return {
    draftKey,
    ideaId: id,
    initialValues: {
      ...currentValues,
      ...(draft && pickChanges(draft.values, draft.initialValues)),
    },
    values: { ...currentValues, ...(draft && pickChanges(draft.initialValues, draft.values)) },
  };
}

/**
 * Stores valid `values` and removes the draft. An edit writes only the changed fields. If another
 * device deleted the idea meanwhile, it is restored, or created again once it is erased.
 */
export function saveIdeaForm(
  transaction: Transaction,
  { draftKey, ideaId, initialValues }: IdeaEditorSession,
  values: IdeaFormValues,
): Idea {
  const fields: IdeaFields = {
    ...moveTitleOverflowToNote(values),
    urgency: values.urgency,
    categoryId:
      values.newCategoryName.trim() === ''
        ? values.categoryId
        : ensureCategory(transaction, values.newCategoryName).id,
  };
  transaction.setValue(draftKey, null);

  const id = ideaId && resolveRecordId(transaction, 'ideas', ideaId);
  const idea = id === null ? undefined : transaction.getRow('ideas', id)?.record;
  if (!idea || idea.erased) {
    return createIdea(transaction, fields);
  }
  if (idea.deleted) {
    restoreRecord(transaction, 'ideas', idea.id);
  }
  const changes = pickChanges<IdeaFields>(initialValues, fields);
  keepPulledText(transaction, 'ideas', idea.id, initialValues, changes);
  transaction.updateRecord('ideas', idea.id, changes);
  return transaction.requireRow('ideas', idea.id).record;
}
