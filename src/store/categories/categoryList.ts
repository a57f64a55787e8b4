import { countBy } from 'es-toolkit/array/countBy';

import { selectCategory } from '@/db/selectors';
import { createNotebookSelector } from '@/store/createNotebookSelector';
import { LIVE_IDEA_GROUPS } from '@/store/search';
import type { Category } from '@domain/records';

export interface CategorySummary {
  category: Category;
  /** Active and completed ideas. */
  ideaCount: number;
}

/** Returns the live categories, oldest first. Memoised. */
export const selectCategorySummaries = createNotebookSelector(
  ({ indexes }) => [
    indexes.categories.get('live'),
    ...LIVE_IDEA_GROUPS.map((group) => indexes.ideas.get(group)),
  ],
  (notebook): CategorySummary[] => {
    const ideaCounts = countBy(
      LIVE_IDEA_GROUPS.flatMap((group) => notebook.indexes.ideas.get(group)),
      ({ record }) => selectCategory(notebook, record.categoryId)?.id ?? '',
    );
    return notebook.indexes.categories
      .get('live')
      .map(({ record }) => ({ category: record, ideaCount: ideaCounts[record.id] ?? 0 }));
  },
);
