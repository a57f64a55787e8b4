import { defineCatalog, selectPlural } from './catalog';

export const trashStrings = defineCatalog({
  en: {
    title: 'Recently deleted',
    explanation:
      'Deleted ideas, events, thoughts and attachments stay here for 30 days. Then they are erased.',
    emptyTitle: 'Nothing deleted lately',
    attachment: 'Attachment',
    attachmentsOnly: 'Attachments only',
    countEntries: (count: number) => `${count} ${selectPlural(count, 'entry', 'entries')}`,
    countDaysLeft: (count: number) => `${count} ${selectPlural(count, 'day', 'days')} left`,
    restoreItem: (title: string) => `Restore ${title}`,
    restored: 'Restored',
    erase: 'Delete for good',
    eraseItem: (title: string) => `Delete ${title} for good`,
    eraseTitle: 'Delete for good?',
    eraseMessage: 'The text and files will be erased. This cannot be undone.',
    eraseAll: 'Delete all',
    eraseAllTitle: 'Delete everything here for good?',
    erased: 'Deleted for good',
  },
  de: {
    title: 'Zuletzt gelöscht',
    explanation:
      'Gelöschte Ideen, Ereignisse, Gedanken und Anhänge bleiben 30 Tage hier. Danach werden sie endgültig gelöscht.',
    emptyTitle: 'Nichts gelöscht',
    attachment: 'Anhang',
    attachmentsOnly: 'Nur Anhänge',
    countEntries: (count) => `${count} ${selectPlural(count, 'Eintrag', 'Einträge')}`,
    countDaysLeft: (count) => `Noch ${count} ${selectPlural(count, 'Tag', 'Tage')}`,
    restoreItem: (title) => `${title} wiederherstellen`,
    restored: 'Wiederhergestellt',
    erase: 'Endgültig löschen',
    eraseItem: (title) => `${title} endgültig löschen`,
    eraseTitle: 'Endgültig löschen?',
    eraseMessage: 'Text und Dateien werden gelöscht. Das lässt sich nicht rückgängig machen.',
    eraseAll: 'Alle löschen',
    eraseAllTitle: 'Alles hier endgültig löschen?',
    erased: 'Endgültig gelöscht',
  },
});
