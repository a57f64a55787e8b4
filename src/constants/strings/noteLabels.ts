import { defineCatalog } from './catalog';

/** Written into an imported note, before a detail that has no field in this app. */
export const noteLabels = defineCatalog({
  en: {
    untitled: 'Untitled',
    labels: 'Labels',
    section: 'Section',
    parentTask: 'Part of',
    dueDate: 'Due',
    deadline: 'Deadline',
    duration: 'Duration',
  },
  de: {
    untitled: 'Ohne Titel',
    labels: 'Labels',
    section: 'Abschnitt',
    parentTask: 'Teil von',
    dueDate: 'Fällig',
    deadline: 'Frist',
    duration: 'Dauer',
  },
});
