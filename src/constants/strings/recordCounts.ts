import { defineCatalog } from './catalog';

/** The singular and the plural of each kind of record. */
export const recordCountStrings = defineCatalog({
  en: {
    nouns: {
      idea: { one: 'idea', other: 'ideas' },
      event: { one: 'event', other: 'events' },
      thought: { one: 'thought', other: 'thoughts' },
      file: { one: 'file', other: 'files' },
      category: { one: 'category', other: 'categories' },
    },
    and: 'and',
    formatPercentage: (percentage: number) => `${percentage}%`,
  },
  de: {
    nouns: {
      idea: { one: 'Idee', other: 'Ideen' },
      event: { one: 'Ereignis', other: 'Ereignisse' },
      thought: { one: 'Gedanke', other: 'Gedanken' },
      file: { one: 'Datei', other: 'Dateien' },
      category: { one: 'Kategorie', other: 'Kategorien' },
    },
    and: 'und',
    formatPercentage: (percentage) => `${percentage}\u00a0%`,
  },
});
