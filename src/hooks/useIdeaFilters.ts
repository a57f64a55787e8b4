import { useStore } from 'zustand';

import type { IdeaFilterState } from '@/store/ideaFilterStore';

import { useStores } from './useAppContext';
import { useCategory } from './useCategories';

/** Returns the Ideas list's filters. A deleted category no longer filters. */
export function useIdeaFilters(): Pick<IdeaFilterState, 'filters' | 'updateFilters'> {
  const { filters, updateFilters } = useStore(useStores().ideaFilterStore);
  const categoryId = useCategory(filters.categoryId)?.id ?? null;
  return { filters: { ...filters, categoryId }, updateFilters };
}
