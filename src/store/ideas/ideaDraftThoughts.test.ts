import { range } from 'es-toolkit/math';

import { MAX_LENGTHS } from '@domain/limits';
import { FREE_LIMITS } from '@domain/usage';
import { buildEntry } from '@test/builders';
import { createFakeCoreServices } from '@test/fakes/coreServices';
import { seedNotebook } from '@test/seedNotebook';

import { findLatestNewIdeaDraft, startNewIdea, type IdeaFormValues } from './ideaDrafts';
import { canKeepDraftAsThought, keepDraftAsThought } from './ideaDraftThoughts';

async function openNotebookWithDraft(changes: Partial<IdeaFormValues>, thoughtCount = 0) {
  const entries = range(thoughtCount).map(() => buildEntry({ kind: 'thought' }));
  const notebook = await seedNotebook(createFakeCoreServices(), { entries });
  const { draftKey, initialValues } = startNewIdea(notebook, { draftId: 'draft' });
  const values = { ...initialValues, title: 'Renew passport', ...changes };
  await notebook.saveDraft(draftKey, { initialValues, values, updatedAt: 1 });
  return notebook;
}

async function convertDraft(changes: Partial<IdeaFormValues>): Promise<string[]> {
  const notebook = await openNotebookWithDraft(changes);
  await notebook.transact(keepDraftAsThought);
  return notebook.indexes.entries.get('thought').map(({ record }) => record.text);
}

describe('keepDraftAsThought', () => {
  it('keeps the title, the note and a typed category name', async () => {
    const texts = await convertDraft({ note: 'Photos first', newCategoryName: 'Travel ' });

    expect(texts).toEqual(['Renew passport\nPhotos first\n#Travel']);
  });

  it('splits text above the entry limit over two thoughts, in reading order', async () => {
    const note = '🚲'.repeat(MAX_LENGTHS.note / 2);

    const texts = await convertDraft({ note });

    expect(texts.join('')).toBe(`Renew passport\n${note}`);
    expect(texts.map((text) => text.length)).toEqual([9_999, 16]);
  });

  it('removes the draft', async () => {
    const notebook = await openNotebookWithDraft({});

    await notebook.transact(keepDraftAsThought);

    expect(findLatestNewIdeaDraft(notebook)).toBeUndefined();
  });
});

describe('canKeepDraftAsThought', () => {
  it('is true while one thought is free', async () => {
    const notebook = await openNotebookWithDraft({}, FREE_LIMITS.thoughtCount - 1);

    expect(canKeepDraftAsThought(notebook, 'Renew passport')).toBe(true);
  });

  it('is false at the thought limit', async () => {
    const notebook = await openNotebookWithDraft({}, FREE_LIMITS.thoughtCount);

    expect(canKeepDraftAsThought(notebook, 'Renew passport')).toBe(false);
  });

  it('is false for the title of another draft', async () => {
    const notebook = await openNotebookWithDraft({});

    expect(canKeepDraftAsThought(notebook, 'Fix bike')).toBe(false);
  });
});
