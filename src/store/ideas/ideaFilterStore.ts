import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Notebook } from '@/db/notebook';
import { selectCategory } from '@/db/selectors';

import { DEFAULT_IDEA_FILTERS, findIdeaIndex, selectIdeaList, type IdeaFilters } from './ideaList';

export interface IdeaFilterState {
  filters: IdeaFilters;
  /** The idea that the list has yet to scroll to. */
  revealedId: string | null;
  updateFilters(changes: Partial<IdeaFilters>): void;
  /** Has the list scroll to the idea with `id`. Clears the search and chips if they hide it. */
  revealIdea(notebook: Notebook, id: string): void;
  clearRevealedId(): void;
}

export type IdeaFilterStore = StoreApi<IdeaFilterState>;

export function createIdeaFilterStore(): IdeaFilterStore {
  return createStore<IdeaFilterState>((set, get) => ({
    filters: DEFAULT_IDEA_FILTERS,
    revealedId: null,

    updateFilters: (changes) => set({ filters: { ...get().filters, ...changes } }),

    revealIdea(notebook, id) {
      const { filters, updateFilters } = get();
      const categoryId = selectCategory(notebook, filters.categoryId)?.id ?? null;
      const { items } = selectIdeaList(notebook, { ...filters, categoryId });
      if (findIdeaIndex(items, id) === -1) {
        updateFilters({ query: '', categoryId: null, urgency: null });
      }
      set({ revealedId: id });
    },

    clearRevealedId: () => set({ revealedId: null }),
  }));
}
