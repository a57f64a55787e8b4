import { deleteIdea } from '@/db/ideaRepository';
import type { Notebook } from '@/db/notebook';
import { selectCategory } from '@/db/selectors';
import type { Idea } from '@domain/records';
import { buildIdea } from '@test/builders';
import { createFakeCoreServices } from '@test/fakes/coreServices';
import { seedNotebook } from '@test/seedNotebook';

import {
  saveIdeaForm,
  startIdeaEdit,
  startNewIdea,
  type IdeaEditorSession,
  type IdeaFormValues,
} from './ideaDrafts';

const idea = buildIdea({ title: 'Fix bike', note: 'Chain' });
let notebook: Notebook;

beforeEach(async () => {
  notebook = await seedNotebook(createFakeCoreServices(), { ideas: [idea] });
});

function storeDraft(session: IdeaEditorSession, changes: Partial<IdeaFormValues>, updatedAt = 1) {
  const values = { ...session.values, ...changes };
  return notebook.saveDraft(session.draftKey, { ...session, values, updatedAt });
}

function saveForm(session: IdeaEditorSession, changes: Partial<IdeaFormValues> = {}) {
  return notebook.transact((transaction) =>
    saveIdeaForm(transaction, session, { ...session.values, ...changes }),
  );
}

function changeElsewhere(changes: Partial<Idea>) {
  return notebook.transact((transaction) => transaction.updateRecord('ideas', idea.id, changes));
}

describe('a new idea', () => {
  test('splits prefilled text into a title and a note', () => {
    const session = startNewIdea(notebook, { text: 'Read this\nexample.com', draftId: 'a' });

    expect(session.values).toMatchObject({ title: 'Read this', note: 'example.com' });
  });

  test('ignores a categoryId that names no category', () => {
    const session = startNewIdea(notebook, { categoryId: 'unknown', draftId: 'a' });

    expect(session.values.categoryId).toBeNull();
  });

  test('resumes the earlier draft after prefilled text is saved', async () => {
    await storeDraft(startNewIdea(notebook, { draftId: 'a' }), { title: 'eggs' });
    const prefilledSession = startNewIdea(notebook, { text: 'Shared', draftId: 'b' });
    await storeDraft(prefilledSession, {}, 2);

    await saveForm(prefilledSession);

    expect(startNewIdea(notebook, { draftId: 'c' }).values.title).toBe('eggs');
  });

  test('resumes the latest of several drafts', async () => {
    await storeDraft(startNewIdea(notebook, { text: 'Later', draftId: 'a' }), {}, 2);
    await storeDraft(startNewIdea(notebook, { text: 'Earlier', draftId: 'b' }), {}, 1);

    expect(startNewIdea(notebook, { draftId: 'c' }).values.title).toBe('Later');
  });

  test('gets the category whose name was typed but not added', async () => {
    const session = startNewIdea(notebook, { text: 'Weed', draftId: 'a' });

    const { categoryId } = await saveForm(session, { newCategoryName: 'Garden' });

    expect(selectCategory(notebook, categoryId)?.name).toBe('Garden');
  });
});

describe('an edit', () => {
  test('keeps a change to another field that arrived while the editor was open', async () => {
    const session = startIdeaEdit(notebook, idea.id)!;
    await changeElsewhere({ urgency: 'urgent' });

    const savedIdea = await saveForm(session, { note: 'Brakes' });

    expect(savedIdea).toMatchObject({ urgency: 'urgent', note: 'Brakes' });
  });

  test('keeps a note that arrived while the editor was open as a conflict copy', async () => {
    const session = startIdeaEdit(notebook, idea.id)!;
    await changeElsewhere({ note: 'Tyres' });

    await saveForm(session, { note: 'Brakes' });

    expect(notebook.getRow('ideas', idea.id)?.conflictCopies).toMatchObject([{ text: 'Tyres' }]);
  });

  test('applies only the changes of an old draft to the current idea', async () => {
    await storeDraft(startIdeaEdit(notebook, idea.id)!, { note: 'Brakes' });
    await changeElsewhere({ title: 'Fix the red bike' });

    const { values } = startIdeaEdit(notebook, idea.id)!;

    expect(values).toMatchObject({ title: 'Fix the red bike', note: 'Brakes' });
  });

  test('restores an idea that was deleted while the editor was open', async () => {
    const session = startIdeaEdit(notebook, idea.id)!;
    await notebook.transact((transaction) => deleteIdea(transaction, idea.id));

    const savedIdea = await saveForm(session, { note: 'Brakes' });

    expect(savedIdea).toMatchObject({ id: idea.id, deleted: false, note: 'Brakes' });
  });

  test('creates the idea again if it was erased while the editor was open', async () => {
    const session = startIdeaEdit(notebook, idea.id)!;
    await changeElsewhere({ deleted: true, deletedAt: 1, erased: true, title: '', note: '' });

    const savedIdea = await saveForm(session, { note: 'Brakes' });

    expect(savedIdea).toMatchObject({ title: 'Fix bike', note: 'Brakes', erased: false });
  });
});
