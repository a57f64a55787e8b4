import { defineCatalog, selectPlural } from './catalog';

export const shareInStrings = defineCatalog({
  en: {
    title: 'Save to your notes',
    copying: (count: number) => selectPlural(count, 'Copying the file…', `Copying ${count} files…`),
    orAddTo: (count: number) => selectPlural(count, 'Or add it to', 'Or add them to'),
    search: 'Search events and thoughts',
    noMatches: 'No event or thought matches.',
    removeFile: (fileName: string) => `Remove ${fileName}`,
    sharedText: 'Shared text',
    removeText: 'Remove the shared text',
    keepTextAsIdea: 'Save the text as an idea',
    textTooLongTitle: 'The text does not fit',
    textTooLongMessage:
      'With the shared text, this entry would be too long. Start a new event or thought, or remove the text.',
    showAll: (count: number) => `Show all ${count} files`,
    nothingToSave: 'Nothing to save',
    howToShare: 'Share a photo or a document from another app, and it appears here.',
    saved: (count: number) => selectPlural(count, 'File saved', `${count} files saved`),
    discardTitle: (count: number) =>
      selectPlural(count, 'Discard the shared file?', `Discard the ${count} shared files?`),
    discardMessage: 'Nothing changes in the app you shared from.',
    keep: 'Keep',
    waiting: (count: number) =>
      selectPlural(
        count,
        'A shared file is not saved yet',
        `${count} shared files are not saved yet`,
      ),
    review: 'Save now',
    failed: 'Couldn’t receive what you shared. Please share it again.',
  },
  de: {
    title: 'In deinen Notizen speichern',
    copying: (count) =>
      selectPlural(count, 'Datei wird kopiert …', `${count} Dateien werden kopiert …`),
    orAddTo: () => 'Oder anhängen an',
    search: 'Ereignisse und Gedanken suchen',
    noMatches: 'Kein Ereignis und kein Gedanke passt dazu.',
    removeFile: (fileName) => `${fileName} entfernen`,
    sharedText: 'Geteilter Text',
    removeText: 'Geteilten Text entfernen',
    keepTextAsIdea: 'Text als Idee speichern',
    textTooLongTitle: 'Der Text passt nicht',
    textTooLongMessage:
      'Mit dem geteilten Text wäre dieser Eintrag zu lang. Lege einen neuen Eintrag an oder entferne den Text.',
    showAll: (count) => `Alle ${count} Dateien anzeigen`,
    nothingToSave: 'Nichts zu speichern',
    howToShare: 'Teile ein Foto oder Dokument aus einer anderen App, dann erscheint es hier.',
    saved: (count) => selectPlural(count, 'Datei gespeichert', `${count} Dateien gespeichert`),
    discardTitle: (count) =>
      selectPlural(count, 'Geteilte Datei verwerfen?', `${count} geteilte Dateien verwerfen?`),
    discardMessage: 'In der App, aus der du geteilt hast, ändert sich nichts.',
    keep: 'Behalten',
    waiting: (count) =>
      selectPlural(
        count,
        'Eine geteilte Datei ist noch nicht gespeichert',
        `${count} geteilte Dateien sind noch nicht gespeichert`,
      ),
    review: 'Speichern',
    failed: 'Das Geteilte ist nicht angekommen. Bitte teile es noch einmal.',
  },
});
