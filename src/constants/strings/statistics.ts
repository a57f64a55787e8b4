import { defineCatalog, selectPlural } from './catalog';

export const statisticsStrings = defineCatalog({
  en: {
    title: 'Statistics',
    captured: 'Captured',
    completed: 'Completed',
    timeToDone: 'Time to done',
    medianTimeToDone: 'Median time from capture to completion',
    nothingCompleted: 'Nothing completed yet',
    durations: {
      minutes: (count: number): string => `${count} min`,
      hours: (count: number): string => `${count} ${selectPlural(count, 'hour', 'hours')}`,
      days: (count: number): string => `${count} ${selectPlural(count, 'day', 'days')}`,
    },
    eachWeek: 'Each week',
    describeWeek: (date: string, capturedCount: number, completedCount: number): string =>
      `Week of ${date}: ${capturedCount} captured, ${completedCount} completed`,
    earlierWeeks: 'Earlier weeks',
    laterWeeks: 'Later weeks',
    byUrgency: 'By urgency',
    byCategory: 'By category',
    describeTotal: (label: string, count: number): string =>
      `${label}: ${count} ${selectPlural(count, 'idea', 'ideas')}`,
    emptyTitle: 'Nothing to count yet',
    emptyMessage: 'Add an idea, and you’ll see what you capture and complete each week.',
    addIdea: 'Add an idea',
  },
  de: {
    title: 'Statistik',
    captured: 'Erfasst',
    completed: 'Erledigt',
    timeToDone: 'Bis erledigt',
    medianTimeToDone: 'Median der Zeit vom Erfassen bis zum Erledigen',
    nothingCompleted: 'Noch nichts erledigt',
    durations: {
      minutes: (count: number): string => `${count} Min.`,
      hours: (count: number): string => `${count} Std.`,
      days: (count: number): string => `${count} ${selectPlural(count, 'Tag', 'Tage')}`,
    },
    eachWeek: 'Pro Woche',
    describeWeek: (date: string, capturedCount: number, completedCount: number): string =>
      `Woche ab ${date}: ${capturedCount} erfasst, ${completedCount} erledigt`,
    earlierWeeks: 'Frühere Wochen',
    laterWeeks: 'Spätere Wochen',
    byUrgency: 'Nach Dringlichkeit',
    byCategory: 'Nach Kategorie',
    describeTotal: (label: string, count: number): string =>
      `${label}: ${count} ${selectPlural(count, 'Idee', 'Ideen')}`,
    emptyTitle: 'Noch nichts zu zählen',
    emptyMessage: 'Notiere eine Idee, dann siehst du, was du jede Woche erfasst und erledigst.',
    addIdea: 'Idee hinzufügen',
  },
});
