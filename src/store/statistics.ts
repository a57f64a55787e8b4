import dayjs from 'dayjs';
import { median, range, sumBy } from 'es-toolkit/math';

import type { Notebook } from '@/db/notebook';
import type { IdeaRow } from '@/db/rows';
import { URGENCIES, type Category, type Urgency } from '@domain/records';

import { selectCategorySummaries } from './categoryList';
import { createNotebookSelector } from './createNotebookSelector';
import { LIVE_IDEA_GROUPS } from './search';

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

function listCategoryTotals(notebook: Notebook, capturedCount: number): CategoryTotal[] {
  const summaries = selectCategorySummaries(notebook);
  const uncategorisedCount = capturedCount - sumBy(summaries, ({ ideaCount }) => ideaCount);
  return [...summaries, { category: null, ideaCount: uncategorisedCount }]
    .filter(({ ideaCount }) => ideaCount > 0)
    .sort((first, second) => second.ideaCount - first.ideaCount);
}

/** Memoised. */
export const selectIdeaTotals = createNotebookSelector(
  (notebook) => [notebook.indexes.categories.get('live'), ...listIdeaGroups(notebook)],
  (notebook): IdeaTotals => {
    const rows = listIdeaGroups(notebook).flat();
    const countsByUrgency = Object.fromEntries(
      URGENCIES.map((urgency) => [urgency, 0]),
    ) as IdeaTotals['countsByUrgency'];
    const completionDurations: number[] = [];
    let firstCapturedAt = Infinity;
    for (const { record } of rows) {
      countsByUrgency[record.urgency] += 1;
      firstCapturedAt = Math.min(firstCapturedAt, record.createdAt);
      if (record.completedAt !== null) {
        // The two timestamps can come from devices whose clocks disagree.
        completionDurations.push(Math.max(0, record.completedAt - record.createdAt));
      }
    }
    return {
      capturedCount: rows.length,
      completedCount: completionDurations.length,
      medianCompletionMs: completionDurations.length > 0 ? median(completionDurations) : null,
      firstCapturedAt,
      countsByUrgency,
      categoryTotals: listCategoryTotals(notebook, rows.length),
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

    for (const { record } of listIdeaGroups(notebook).flat()) {
      incrementCount(record.createdAt, 'capturedCount');
      incrementCount(record.completedAt, 'completedCount');
    }
    return weeks;
  },
);
