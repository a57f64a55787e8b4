import { defineCatalog } from './catalog';

export const archiveStrings = defineCatalog({
  en: {
    title: 'Archive',
    photos: {
      name: 'Photos',
      emptyTitle: 'No photos yet',
      emptyMessage: 'Attach a photo to an event or a thought, and it appears here by date.',
    },
    documents: {
      name: 'Documents',
      emptyTitle: 'No documents yet',
      emptyMessage: 'Attach a PDF, Word or Excel file to an event or a thought to find it here.',
    },
    audio: {
      name: 'Audio',
      emptyTitle: 'No audio yet',
      emptyMessage: 'Record a voice note in an event or a thought, and it appears here by date.',
    },
    openEntry: { event: 'Open event', thought: 'Open thought' },
  },
  de: {
    title: 'Archiv',
    photos: {
      name: 'Fotos',
      emptyTitle: 'Noch keine Fotos',
      emptyMessage: 'Hänge ein Foto an ein Ereignis oder einen Gedanken, dann findest du es hier.',
    },
    documents: {
      name: 'Dokumente',
      emptyTitle: 'Noch keine Dokumente',
      emptyMessage: 'Hier findest du die PDF-, Word- und Excel-Dateien, die du anhängst.',
    },
    audio: {
      name: 'Audio',
      emptyTitle: 'Noch keine Aufnahmen',
      emptyMessage: 'Hier findest du die Sprachnotizen deiner Ereignisse und Gedanken.',
    },
    openEntry: { event: 'Ereignis öffnen', thought: 'Gedanken öffnen' },
  },
});
