import { defineCatalog, selectPlural } from './catalog';

export const exportStrings = defineCatalog({
  en: {
    title: 'Export',
    heading: 'Take your notes with you',
    introduction: 'One ZIP file with everything you wrote, for spreadsheets and for other apps.',
    exportAll: 'Export everything',
    backupSection: 'With photos, documents and audio',
    backup: 'Full backup',
    backupDescription: 'Restores everything',
    singleFileSection: 'One file only',
    documents: {
      'ideas.csv': 'Ideas',
      'entries.csv': 'Events and thoughts',
      'categories.csv': 'Categories',
      'brain-dump-notes.json': 'All records',
    },
    preparing: 'Preparing your export',
    preparingBackup: 'Packing your backup',
    failed: 'Couldn’t export. Free up some storage and try again.',
    backupTooLarge: 'A backup holds up to 20 GB of files. Remove some, or export without them.',
    describeMissingFiles: (count: number) =>
      selectPlural(
        count,
        '1 file isn’t on this device, so the backup has only its name.',
        `${count} files aren’t on this device, so the backup has only their names.`,
      ),
    emptyTitle: 'Nothing to export yet',
    emptyMessage: 'Once you’ve added an idea, an event or a thought, you can export it here.',
  },
  de: {
    title: 'Exportieren',
    heading: 'Nimm deine Notizen mit',
    introduction: 'Eine ZIP-Datei mit all deinen Texten, für Tabellen und für andere Apps.',
    exportAll: 'Alles exportieren',
    backupSection: 'Mit Fotos, Dokumenten und Audio',
    backup: 'Komplettes Backup',
    backupDescription: 'Zum Wiederherstellen',
    singleFileSection: 'Nur eine Datei',
    documents: {
      'ideas.csv': 'Ideen',
      'entries.csv': 'Ereignisse und Gedanken',
      'categories.csv': 'Kategorien',
      'brain-dump-notes.json': 'Alle Daten',
    },
    preparing: 'Export wird vorbereitet',
    preparingBackup: 'Backup wird gepackt',
    failed: 'Export fehlgeschlagen. Gib Speicherplatz frei und versuche es erneut.',
    backupTooLarge:
      'Ein Backup fasst bis zu 20 GB an Dateien. Entferne einige oder exportiere ohne sie.',
    describeMissingFiles: (count) =>
      selectPlural(
        count,
        '1 Datei ist nicht auf diesem Gerät. Das Backup enthält nur ihren Namen.',
        `${count} Dateien sind nicht auf diesem Gerät. Das Backup enthält nur ihre Namen.`,
      ),
    emptyTitle: 'Noch nichts zu exportieren',
    emptyMessage: 'Sobald du Ideen, Ereignisse oder Gedanken hast, kannst du sie hier exportieren.',
  },
});
