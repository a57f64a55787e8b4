import { selectCategory } from '@/db/selectors';
import { useNotebook } from '@/hooks/useNotebook';
import type { Category } from '@domain/records';

/** Returns the live categories, oldest first. */
export function useCategories(): Category[] {
  const rows = useNotebook((notebook) => notebook.indexes.categories.get('live'));
  return rows.map((row) => row.record);
}

/** Follows merges, and returns null for a deleted category. */
export function useCategory(categoryId: string | null): Category | null {
  return useNotebook((notebook) => selectCategory(notebook, categoryId));
}
