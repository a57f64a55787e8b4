import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Notebook } from '@/db/notebook';
import { selectCategory } from '@/db/selectors';

import { DEFAULT_IDEA_FILTERS, isIdeaRow, selectIdeaList, type IdeaFilters } from './ideaList';

export interface IdeaFilterState {
  filters: IdeaFilters;
  updateFilters(changes: Partial<IdeaFilters>): void;
  /** Clears the search and the chips if they hide the idea with `id`. */
  revealIdea(notebook: Notebook, id: string): void;
}

export type IdeaFilterStore = StoreApi<IdeaFilterState>;

export function createIdeaFilterStore(): IdeaFilterStore {
  return createStore<IdeaFilterState>((set, get) => ({
    filters: DEFAULT_IDEA_FILTERS,

    updateFilters: (changes) => set({ filters: { ...get().filters, ...changes } }),

    revealIdea(notebook, id) {
      const { filters, updateFilters } = get();
      const categoryId = selectCategory(notebook, filters.categoryId)?.id ?? null;
      const { items } = selectIdeaList(notebook, { ...filters, categoryId });
      if (!items.some((item) => isIdeaRow(item) && item.record.id === id)) {
        updateFilters({ query: '', categoryId: null, urgency: null });
      }
    },
  }));
}
