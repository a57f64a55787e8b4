import type { Notebook } from '@/db/notebook';
import { buildAttachment, buildCategory, buildEntry, buildIdea } from '@test/builders';
import { createFakeCoreServices } from '@test/fakes/coreServices';
import { seedNotebook } from '@test/seedNotebook';

import {
  DEFAULT_IDEA_FILTERS,
  isIdeaRow,
  isSectionHeader,
  selectIdeaList,
  type IdeaFilters,
} from './ideaList';

const home = buildCategory();
const bike = buildIdea({ title: 'Fix bike', urgency: 'urgent', categoryId: home.id, updatedAt: 1 });
const budget = buildIdea({ title: 'Budget', note: 'Bike lease', urgency: 'urgent', updatedAt: 2 });
const lights = buildIdea({ title: 'Bike lights', status: 'completed', completedAt: 1 });
const attic = buildIdea({ title: 'Attic', urgency: 'not_urgent', categoryId: home.id });
const quote = buildEntry({ text: 'Bike shop quote', ideaId: bike.id, occurredAt: 1 });
const memo = buildEntry({ text: 'Memo', kind: 'thought', occurredAt: 2 });
const recording = buildAttachment({
  entryId: memo.id,
  fileName: 'Voice.m4a',
  transcript: 'cargo bike',
});

let notebook: Notebook;

beforeEach(async () => {
  notebook = await seedNotebook(createFakeCoreServices(), {
    categories: [home],
    ideas: [attic, bike, budget, lights],
    entries: [quote, memo],
    attachments: [recording],
  });
});

function selectList(filters: Partial<IdeaFilters> = {}) {
  return selectIdeaList(notebook, { ...DEFAULT_IDEA_FILTERS, ...filters });
}

function listLabels(filters: Partial<IdeaFilters> = {}) {
  return selectList(filters).items.map((item) => {
    if (isSectionHeader(item)) {
      return `${item.section} ${item.rowCount}`;
    }
    return isIdeaRow(item) ? item.record.title : item.record.text;
  });
}

it('sorts by urgency, then by last update', () => {
  expect(listLabels()).toEqual(['urgent 2', 'Budget', 'Fix bike', 'not_urgent 1', 'Attic']);
});

it('lists completed ideas after the active ones', () => {
  expect(listLabels({ showCompleted: true }).slice(-2)).toEqual(['completed 1', 'Bike lights']);
});

it('applies the category and urgency filters together', () => {
  expect(listLabels({ categoryId: home.id, urgency: 'urgent' })).toEqual(['urgent 1', 'Fix bike']);
});

it('searches titles, notes, entry text and transcripts', () => {
  expect(listLabels({ query: 'bike' })).toEqual([
    'ideas 2',
    'Budget',
    'Fix bike',
    'entries 2',
    'Memo',
    'Bike shop quote',
  ]);
});

it('searches file names', () => {
  expect(listLabels({ query: 'voice.m' })).toEqual(['entries 1', 'Memo']);
});

it('shows only the entries of ideas that pass the filter', () => {
  expect(listLabels({ query: 'bike', categoryId: home.id })).toEqual([
    'ideas 1',
    'Fix bike',
    'entries 1',
    'Bike shop quote',
  ]);
});

it('counts the matches that the filters hide', () => {
  expect(selectList({ query: 'bike', categoryId: home.id }).hiddenMatchCount).toBe(3);
});

it('widens the results when letters are deleted from the query', () => {
  selectList({ query: 'bike shop' });

  expect(listLabels({ query: 'bike' })).toContain('Fix bike');
});

it('finds text that was edited during the search', async () => {
  selectList({ query: 'bike' });

  await notebook.transact((transaction) =>
    transaction.updateRecord('ideas', attic.id, { note: 'Old bike' }),
  );

  expect(listLabels({ query: 'bike' })).toContain('Attic');
});

it('returns the same list until an input changes', async () => {
  const list = selectList({ query: 'bike' });
  selectList({ query: 'attic' });

  await notebook.saveDraft('draft/test', 'eggs');

  expect(selectList({ query: 'bike' })).toBe(list);
});
