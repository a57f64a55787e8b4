import { useStore } from 'zustand';

import { useCategory } from '@/hooks/categories/useCategories';
import { useStores } from '@/hooks/useAppContext';
import type { IdeaFilterState } from '@/store/ideas/ideaFilterStore';

/** Returns the Ideas list's filters. A deleted category no longer filters. */
export function useIdeaFilters(): Pick<IdeaFilterState, 'filters' | 'updateFilters'> {
  const { filters, updateFilters } = useStore(useStores().ideaFilterStore);
  const categoryId = useCategory(filters.categoryId)?.id ?? null;
  return { filters: { ...filters, categoryId }, updateFilters };
}
