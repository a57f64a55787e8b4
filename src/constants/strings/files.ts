import type { FileRefusal } from '@domain/fileRefusal';
import { MAX_FILE_SIZE_BYTES } from '@domain/limits';
import { BYTES_PER_MB } from '@domain/units';

import { defineCatalog } from './catalog';

const MAX_MEGABYTES = MAX_FILE_SIZE_BYTES / BYTES_PER_MB;

/** Rounds up, so a file just over the limit never reads as exactly the limit. */
function formatMegabytes(sizeBytes: number, locale: string): string {
  return `${(Math.ceil((sizeBytes / BYTES_PER_MB) * 10) / 10).toLocaleString(locale)} MB`;
}

export const fileStrings = defineCatalog({
  en: {
    describeRefusal(refusal: FileRefusal): string {
      const name = refusal.fileName ? `“${refusal.fileName}”` : 'This file';
      switch (refusal.reason) {
        case 'unsupportedType':
          return `${name} can’t be attached. Allowed types are JPEG, PNG, HEIC, PDF, DOC, DOCX, XLS, XLSX, M4A, MP3, AAC and WAV.`;
        case 'tooLarge':
          return `${name} is ${formatMegabytes(refusal.sizeBytes, 'en')}. A file can be up to ${MAX_MEGABYTES} MB.`;
        case 'empty':
          return `${name} is empty. If it’s in the cloud, download it first.`;
        case 'unreadable':
          return `${name} couldn’t be copied. Check that it opens and that your device has free space.`;
      }
    },
  },
  de: {
    describeRefusal(refusal: FileRefusal): string {
      const name = refusal.fileName ? `„${refusal.fileName}“` : 'Diese Datei';
      switch (refusal.reason) {
        case 'unsupportedType':
          return `${name} kann nicht angehängt werden. Erlaubt sind JPEG, PNG, HEIC, PDF, DOC, DOCX, XLS, XLSX, M4A, MP3, AAC und WAV.`;
        case 'tooLarge':
          return `${name} ist ${formatMegabytes(refusal.sizeBytes, 'de')} groß. Eine Datei darf höchstens ${MAX_MEGABYTES} MB haben.`;
        case 'empty':
          return `${name} ist leer. Falls die Datei in der Cloud liegt, lade sie zuerst herunter.`;
        case 'unreadable':
          return `${name} konnte nicht kopiert werden. Prüfe, ob sich die Datei öffnen lässt und genug Speicher frei ist.`;
      }
    },
  },
});
