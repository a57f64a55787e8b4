import * as fc from 'fast-check';

import type { Notebook } from '@/db/notebook';
import { ENTITLEMENT_KEY } from '@/db/selectors';
import { createDumpDraft } from '@/utils/brainDump/dumpDraft';
import { MAX_LENGTHS } from '@domain/limits';
import { findExceededCounter, FREE_LIMITS } from '@domain/usage';
import { buildCategory, buildEntry, buildIdea } from '@test/builders';
import { createFakeCoreServices } from '@test/fakes/coreServices';
import { PERMANENT_PREMIUM } from '@test/fakes/fakeEntitlements';
import { seedNotebook, type SeedRecords } from '@test/seedNotebook';

import { DUMP_DRAFT_KEY, selectDumpDraft } from './dumpDrafts';
import type { ExcessDestination } from './planDump';
import { saveDump, undoDump } from './saveDump';

const LONG_NOTE = `${'word '.repeat(2500)}end`;

function openFreeNotebook(ideaCount = 0, thoughtCount = 0) {
  return seedNotebook(createFakeCoreServices(), {
    ideas: Array.from({ length: ideaCount }, () => buildIdea({ urgency: 'not_urgent' })),
    entries: Array.from({ length: thoughtCount }, () => buildEntry({ kind: 'thought', text: '-' })),
  });
}

async function openPremiumNotebook(records?: SeedRecords) {
  const notebook = await seedNotebook(createFakeCoreServices(), records);
  await notebook.transact((transaction) =>
    transaction.setValue(ENTITLEMENT_KEY, PERMANENT_PREMIUM),
  );
  return notebook;
}

async function saveText(notebook: Notebook, text: string, excess: ExcessDestination = 'draft') {
  await notebook.saveDraft(DUMP_DRAFT_KEY, createDumpDraft(text));
  return notebook.transact((transaction) => saveDump(transaction, excess));
}

function listIdeas(notebook: Notebook) {
  return notebook.indexes.ideas.get('when_time').map((row) => row.record);
}

function listNewThoughts(notebook: Notebook) {
  const thoughts = notebook.indexes.entries.get('thought').map((row) => row.record);
  return thoughts.filter(({ text }) => text !== '-');
}

function listCategoryNames(notebook: Notebook) {
  return notebook.indexes.categories.get('live').map((row) => row.record.name);
}

describe('saving', () => {
  test('lists 1,000 ideas in the typed order', async () => {
    const notebook = await openPremiumNotebook();
    const titles = Array.from({ length: 1000 }, (_, index) => `idea ${index}`);

    await saveText(notebook, titles.join('\n'));

    expect(listIdeas(notebook).map(({ title }) => title)).toEqual(titles);
  });

  test('creates a category once, whatever the case of its markers', async () => {
    const notebook = await openPremiumNotebook({ categories: [buildCategory({ name: 'Home' })] });

    await saveText(notebook, 'a #Garden\nb #garden\nc #HOME');

    expect(listCategoryNames(notebook)).toEqual(['Home', 'Garden']);
  });

  test('keeps a marker that is too long for a category in the title', async () => {
    const notebook = await openFreeNotebook();
    const line = `read #${'x'.repeat(MAX_LENGTHS.categoryName + 1)}`;

    await saveText(notebook, line);

    expect(listIdeas(notebook)).toMatchObject([{ title: line, categoryId: null }]);
  });

  test('continues a note that is over its limit in a linked thought', async () => {
    const notebook = await openFreeNotebook();

    await saveText(notebook, `essay\n  ${LONG_NOTE}`);

    const [idea] = listIdeas(notebook);
    const [thought] = listNewThoughts(notebook);
    expect(idea!.note.length).toBeLessThanOrEqual(MAX_LENGTHS.note);
    expect(thought!.ideaId).toBe(idea!.id);
    expect(`${idea!.note} ${thought!.text}`).toBe(LONG_NOTE);
  });
});

describe('on the free plan', () => {
  test('keeps the excess lines as thoughts, as typed and in order', async () => {
    const notebook = await openFreeNotebook(4);

    await saveText(notebook, 'a\nb !! #home\n  note\nc', 'thoughts');

    expect(listNewThoughts(notebook).map(({ text }) => text)).toEqual(['b !! #home\n  note', 'c']);
  });

  test('leaves the lines above the thought limit in the draft', async () => {
    const notebook = await openFreeNotebook(5, FREE_LIMITS.thoughtCount - 1);

    await saveText(notebook, 'a\nb\nc', 'thoughts');

    expect(selectDumpDraft(notebook).text).toBe('b\nc');
  });

  test('leaves an idea in the draft if its note needs a thought and none fits', async () => {
    const notebook = await openFreeNotebook(0, FREE_LIMITS.thoughtCount);

    await saveText(notebook, `essay\n  ${LONG_NOTE}\nmilk`);

    expect(selectDumpDraft(notebook).text).toBe(`essay\n  ${LONG_NOTE}`);
  });

  test('stores every line exactly once and exceeds no limit, at any usage', async () => {
    const property = fc.asyncProperty(
      fc.integer({ min: 0, max: 7 }),
      fc.integer({ min: 90, max: 102 }),
      fc.integer({ min: 1, max: 20 }),
      fc.constantFrom<ExcessDestination>('thoughts', 'draft'),
      async (ideaCount, thoughtCount, lineCount, excess) => {
        const notebook = await openFreeNotebook(ideaCount, thoughtCount);
        const usageBefore = notebook.getUsage();
        const lines = Array.from({ length: lineCount }, (_, index) => `line ${index}`);

        await saveText(notebook, lines.join('\n'), excess);

        expect([
          ...listIdeas(notebook).map(({ title }) => title),
          ...listNewThoughts(notebook).map(({ text }) => text),
          ...(notebook.getValue(DUMP_DRAFT_KEY)?.text.split('\n') ?? []),
        ]).toEqual(lines);
        expect(findExceededCounter(usageBefore, notebook.getUsage())).toBeNull();
      },
    );

    await fc.assert(property, { seed: 6, numRuns: 50 });
  });
});

describe('undoing', () => {
  test('deletes the ideas, thoughts and categories that saving created', async () => {
    const notebook = await openFreeNotebook(4);
    const usageBefore = notebook.getUsage();
    const savedDump = await saveText(notebook, 'a #garden\nb', 'thoughts');

    await notebook.transact((transaction) => undoDump(transaction, savedDump));

    expect(notebook.getUsage()).toEqual(usageBefore);
    expect(listCategoryNames(notebook)).toEqual([]);
  });

  test('returns the text as typed after a partial save', async () => {
    const notebook = await openFreeNotebook(4);
    const savedDump = await saveText(notebook, '- a\n\n- b\n');

    await notebook.transact((transaction) => undoDump(transaction, savedDump));

    expect(selectDumpDraft(notebook).text).toBe('- a\n\n- b\n');
  });

  test('keeps the text that was typed after saving', async () => {
    const notebook = await openFreeNotebook();
    const savedDump = await saveText(notebook, 'a\nb');
    await notebook.saveDraft(DUMP_DRAFT_KEY, createDumpDraft('c'));

    await notebook.transact((transaction) => undoDump(transaction, savedDump));

    expect(selectDumpDraft(notebook).text).toBe('a\nb\nc');
  });
});
