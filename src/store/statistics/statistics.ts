import dayjs from 'dayjs';
import { range } from 'es-toolkit/math/range';

import type { Notebook } from '@/db/notebook';
import type { IdeaRow } from '@/db/rows';
import { selectCategory } from '@/db/selectors';
import { createNotebookSelector } from '@/store/createNotebookSelector';
import { LIVE_IDEA_GROUPS } from '@/store/search';
import { URGENCIES, type Category, type Urgency } from '@domain/records';

interface CategoryTotal {
  /** Null for the ideas without a category. */
  category: Category | null;
  ideaCount: number;
}

/** Totals over all active and completed ideas. */
export interface IdeaTotals {
  capturedCount: number;
  completedCount: number;
  /** Null while no idea is completed. */
  medianCompletionMs: number | null;
  /** `Infinity` while there is no idea. */
  firstCapturedAt: number;
  countsByUrgency: Record<Urgency, number>;
  /** Largest first, without the categories that have no idea. */
  categoryTotals: CategoryTotal[];
}

export interface WeekCounts {
  startsAt: number;
  capturedCount: number;
  completedCount: number;
}

function listIdeaGroups({ indexes }: Notebook): (readonly IdeaRow[])[] {
  return LIVE_IDEA_GROUPS.map((group) => indexes.ideas.get(group));
}

/** Rows lie in memory in load order, so a pass in that order has fewer cache misses than a sorted one. */
function listLiveIdeas(notebook: Notebook): IdeaRow[] {
  return notebook.listRows('ideas').filter(({ record }) => !record.deleted);
}

/** Several ids can resolve to one category: a merged one to its replacement, a deleted one to null. */
function listCategoryTotals(
  notebook: Notebook,
  countsByCategoryId: Map<string | null, number>,
): CategoryTotal[] {
  const countsByCategory = new Map<Category | null, number>();
  for (const [categoryId, ideaCount] of countsByCategoryId) {
    const category = selectCategory(notebook, categoryId);
    countsByCategory.set(category, (countsByCategory.get(category) ?? 0) + ideaCount);
  }
  return [...countsByCategory]
    .map(([category, ideaCount]) => ({ category, ideaCount }))
    .sort((first, second) => second.ideaCount - first.ideaCount);
}

/** A typed array sorts natively. es-toolkit's `median` calls a comparator, which is slow without a JIT. */
function calculateMedian(values: number[]): number | null {
  const sortedValues = new Float64Array(values).sort();
  const middleIndex = (values.length - 1) / 2;
  return values.length === 0
    ? null
    : (sortedValues[Math.floor(middleIndex)]! + sortedValues[Math.ceil(middleIndex)]!) / 2;
}

/** Memoised. */
export const selectIdeaTotals = createNotebookSelector(
  (notebook) => [notebook.indexes.categories.get('live'), ...listIdeaGroups(notebook)],
  (notebook): IdeaTotals => {
    const rows = listLiveIdeas(notebook);
    const countsByUrgency = Object.fromEntries(
      URGENCIES.map((urgency) => [urgency, 0]),
    ) as IdeaTotals['countsByUrgency'];
    const countsByCategoryId = new Map<string | null, number>();
    const completionDurations: number[] = [];
    let firstCapturedAt = Infinity;
    for (const { record } of rows) {
      countsByUrgency[record.urgency] += 1;
      countsByCategoryId.set(
        record.categoryId,
        (countsByCategoryId.get(record.categoryId) ?? 0) + 1,
      );
      firstCapturedAt = Math.min(firstCapturedAt, record.createdAt);
      if (record.completedAt !== null) {
        // The two timestamps can come from devices whose clocks disagree.
        completionDurations.push(Math.max(0, record.completedAt - record.createdAt));
      }
    }
    return {
      capturedCount: rows.length,
      completedCount: completionDurations.length,
      medianCompletionMs: calculateMedian(completionDurations),
      firstCapturedAt,
      countsByUrgency,
      categoryTotals: listCategoryTotals(notebook, countsByCategoryId),
    };
  },
);

/** Adds calendar weeks, so a week with a daylight saving change still ends at local midnight. */
export function addWeeks(weekStart: number, weekCount: number): number {
  return dayjs(weekStart).add(weekCount, 'week').startOf('day').valueOf();
}

/** Returns `weekCount` consecutive weeks from `firstWeekStart`, oldest first. Memoised. */
export const selectWeeklyCounts = createNotebookSelector(
  (notebook, firstWeekStart: number, weekCount: number) => [
    firstWeekStart,
    weekCount,
    ...listIdeaGroups(notebook),
  ],
  (notebook, firstWeekStart, weekCount): WeekCounts[] => {
    const endsAt = addWeeks(firstWeekStart, weekCount);
    const weeks = range(weekCount).map((index) => ({
      startsAt: addWeeks(firstWeekStart, index),
      capturedCount: 0,
      completedCount: 0,
    }));

    function incrementCount(time: number | null, field: 'capturedCount' | 'completedCount'): void {
      if (time !== null && time >= firstWeekStart && time < endsAt) {
        weeks.findLast(({ startsAt }) => startsAt <= time)![field] += 1;
      }
    }

    for (const { record } of listLiveIdeas(notebook)) {
      incrementCount(record.createdAt, 'capturedCount');
      incrementCount(record.completedAt, 'completedCount');
    }
    return weeks;
  },
);
