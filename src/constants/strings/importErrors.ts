import { defineCatalog } from './catalog';

/** By `ImportErrorCode`. The figures are those of `IMPORT_LIMITS`. */
export const importErrorStrings = defineCatalog({
  en: {
    title: 'Can’t import this file',
    unchanged: 'Your notes haven’t changed.',
    unreadable: 'The file couldn’t be opened. If it’s in cloud storage, download it first.',
    describeRow: (rowNumber: number) => `The problem starts in row ${rowNumber}.`,
    causes: {
      emptyFile: 'The file is empty. Export or download it again.',
      noNotes: 'There are no notes in it. Check that it’s the right file.',
      unknownFormat:
        'It isn’t an export from Brain Dump Notes, Google Keep, Todoist or Simplenote, or a text list.',
      unknownColumns:
        'Its header row wasn’t found. It needs the columns “title” and “note”, or Todoist’s “TYPE” and “CONTENT”.',
      unsupportedArchive:
        'Only ordinary ZIP archives can be opened. Export it again as a .zip file.',
      encryptedArchive: 'The archive has a password. Unpack it, and choose the file inside.',
      unsupportedEncoding:
        'Its text isn’t in UTF-8, so letters would be garbled. Save it again as UTF-8 (in Excel, “CSV UTF-8”).',
      damagedArchive: 'The ZIP archive is damaged or incomplete. Download or export it again.',
      damagedJson: 'The JSON file is damaged or incomplete. Download or export it again.',
      damagedCsv: 'The CSV file has a quotation mark that isn’t closed properly.',
      newerVersion: 'It comes from a newer version of this app. Update the app first.',
      tooLarge: 'It holds more than 200 MB of text or 20 GB of attachments. Export less at a time.',
      tooManyRecords: 'It holds more than 200,000 notes and files. Export fewer at a time.',
      recordTooLarge: 'One note in it is longer than 500,000 characters, or the file is damaged.',
    },
  },
  de: {
    title: 'Import nicht möglich',
    unchanged: 'Deine Notizen sind unverändert.',
    unreadable: 'Die Datei ließ sich nicht öffnen. Liegt sie in der Cloud, lade sie erst herunter.',
    describeRow: (rowNumber) => `Das Problem beginnt in Zeile ${rowNumber}.`,
    causes: {
      emptyFile: 'Die Datei ist leer. Exportiere sie noch einmal oder lade sie neu herunter.',
      noNotes: 'Sie enthält keine Notizen. Prüfe, ob es die richtige Datei ist.',
      unknownFormat:
        'Das ist kein Export aus Brain Dump Notes, Google Notizen, Todoist oder Simplenote und keine Textliste.',
      unknownColumns:
        'Die Kopfzeile fehlt. Nötig sind die Spalten „title“ und „note“ oder „TYPE“ und „CONTENT“ von Todoist.',
      unsupportedArchive:
        'Nur gewöhnliche ZIP-Archive lassen sich öffnen. Exportiere noch einmal als .zip-Datei.',
      encryptedArchive: 'Das Archiv hat ein Passwort. Entpacke es und wähle die Datei darin.',
      unsupportedEncoding:
        'Der Text ist nicht in UTF-8, Umlaute kämen falsch an. Speichere ihn als UTF-8 (in Excel „CSV UTF-8“).',
      damagedArchive:
        'Das ZIP-Archiv ist beschädigt oder unvollständig. Exportiere es noch einmal.',
      damagedJson: 'Die JSON-Datei ist beschädigt oder unvollständig. Exportiere sie noch einmal.',
      damagedCsv: 'In der CSV-Datei ist ein Anführungszeichen nicht richtig geschlossen.',
      newerVersion:
        'Die Datei stammt aus einer neueren Version der App. Aktualisiere erst die App.',
      tooLarge:
        'Sie enthält mehr als 200 MB Text oder 20 GB Anhänge. Exportiere weniger auf einmal.',
      tooManyRecords:
        'Sie enthält mehr als 200.000 Notizen und Dateien. Exportiere weniger auf einmal.',
      recordTooLarge:
        'Eine Notiz darin hat mehr als 500.000 Zeichen, oder die Datei ist beschädigt.',
    },
  },
});
