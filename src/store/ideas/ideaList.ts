import type { Notebook } from '@/db/notebook';
import type { EntryRow, IdeaRow } from '@/db/rows';
import { selectCategory, selectIdea } from '@/db/selectors';
import { createNotebookSelector } from '@/store/createNotebookSelector';
import {
  LIVE_IDEA_GROUPS,
  searchEntries,
  searchIdeaGroup,
  type LiveIdeaGroup,
} from '@/store/search';
import { concatenateArrays } from '@/utils/concatenate';
import { foldQuery } from '@/utils/search';
import { URGENCIES, type Idea, type Urgency } from '@domain/records';

export interface IdeaFilters {
  query: string;
  categoryId: string | null;
  urgency: Urgency | null;
  showCompleted: boolean;
}

export const DEFAULT_IDEA_FILTERS: IdeaFilters = {
  query: '',
  categoryId: null,
  urgency: null,
  showCompleted: false,
};

export interface SectionHeader {
  /** Search results have the sections "ideas" and "entries" instead of the idea groups. */
  section: LiveIdeaGroup | 'ideas' | 'entries';
  rowCount: number;
}

/** Rows are items themselves, so a result of any size allocates no wrapper objects. */
export type IdeaListItem = SectionHeader | IdeaRow | EntryRow;

export interface IdeaList {
  items: readonly IdeaListItem[];
  /** Search matches that the filters hide, completed ideas included. 0 without a query. */
  hiddenMatchCount: number;
}

export function isSectionHeader(item: IdeaListItem): item is SectionHeader {
  return 'section' in item;
}

export function isIdeaRow(item: IdeaListItem): item is IdeaRow {
  return 'record' in item && 'title' in item.record;
}

/** Returns -1 if `items` does not contain the idea with `id`. */
export function findIdeaIndex(items: readonly IdeaListItem[], id: string): number {
  return items.findIndex((item) => isIdeaRow(item) && item.record.id === id);
}

function hasChipFilter({ categoryId, urgency }: IdeaFilters): boolean {
  return categoryId !== null || urgency !== null;
}

function matchesChipFilters(notebook: Notebook, idea: Idea, filters: IdeaFilters): boolean {
  const { categoryId, urgency } = filters;
  return (
    (urgency === null || idea.urgency === urgency) &&
    (categoryId === null || selectCategory(notebook, idea.categoryId)?.id === categoryId)
  );
}

function listVisibleIdeas(
  notebook: Notebook,
  group: LiveIdeaGroup,
  filters: IdeaFilters,
): readonly IdeaRow[] {
  if (group === 'completed' && !filters.showCompleted) {
    return [];
  }
  const rows = searchIdeaGroup(notebook, group, filters.query);
  return hasChipFilter(filters)
    ? rows.filter(({ record }) => matchesChipFilters(notebook, record, filters))
    : rows;
}

function listVisibleEntries(notebook: Notebook, filters: IdeaFilters): readonly EntryRow[] {
  const rows = searchEntries(notebook, filters.query);
  if (!hasChipFilter(filters)) {
    return rows;
  }
  return rows.filter(({ record }) => {
    const idea = selectIdea(notebook, record.ideaId);
    return idea !== null && matchesChipFilters(notebook, idea, filters);
  });
}

function createSection(
  section: SectionHeader['section'],
  rows: readonly IdeaListItem[],
): IdeaListItem[] {
  return rows.length === 0 ? [] : concatenateArrays([[{ section, rowCount: rows.length }], rows]);
}

function buildGroupedList(notebook: Notebook, filters: IdeaFilters): IdeaList {
  const sections = LIVE_IDEA_GROUPS.map((group) =>
    createSection(group, listVisibleIdeas(notebook, group, filters)),
  );
  return { items: concatenateArrays(sections), hiddenMatchCount: 0 };
}

function buildSearchResults(notebook: Notebook, filters: IdeaFilters): IdeaList {
  const ideas = concatenateArrays(
    LIVE_IDEA_GROUPS.map((group) => listVisibleIdeas(notebook, group, filters)),
  );
  const entries = listVisibleEntries(notebook, filters);
  const matchCount = LIVE_IDEA_GROUPS.reduce(
    (count, group) => count + searchIdeaGroup(notebook, group, filters.query).length,
    searchEntries(notebook, filters.query).length,
  );
  return {
    items: concatenateArrays([createSection('ideas', ideas), createSection('entries', entries)]),
    hiddenMatchCount: matchCount - ideas.length - entries.length,
  };
}

export function isSearching({ query }: IdeaFilters): boolean {
  return foldQuery(query) !== '';
}

/** Returns the items of the Ideas list. `filters.categoryId` must be a live category. Memoised. */
export const selectIdeaList = createNotebookSelector(
  (notebook, filters: IdeaFilters) => [
    filters.query,
    filters.categoryId,
    filters.urgency,
    filters.showCompleted,
    notebook.indexes.categories.get('live'),
    ...URGENCIES.map((urgency) => notebook.indexes.ideas.get(urgency)),
    // Reading a group sorts it, so start-up does not read the hidden completed ideas.
    (filters.showCompleted || isSearching(filters)) && notebook.indexes.ideas.get('completed'),
    isSearching(filters) && searchEntries(notebook, filters.query),
  ],
  (notebook, filters): IdeaList =>
    isSearching(filters)
      ? buildSearchResults(notebook, filters)
      : buildGroupedList(notebook, filters),
);
