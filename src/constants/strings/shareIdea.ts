import { defineCatalog, selectPlural } from './catalog';

export const shareIdeaStrings = defineCatalog({
  en: {
    shareIdea: 'Share idea',
    share: 'Share',
    formats: {
      text: { name: 'Text', description: 'For a message or an e-mail' },
      pdf: { name: 'PDF report', description: 'A dated document with the photos' },
    },
    describeEvents: (count: number): string =>
      count === 0 ? 'No events yet' : `With ${count} ${selectPlural(count, 'event', 'events')}`,
    includeThoughts: 'Include thoughts',
    describePrivateThoughts: (count: number): string =>
      `${count} ${selectPlural(count, 'thought stays', 'thoughts stay')} private`,
    describeSharedThoughts: (count: number): string =>
      `${count} ${selectPlural(count, 'thought is', 'thoughts are')} shared too`,
    preparing: 'Preparing the report',
    failed: 'Couldn’t share this idea. Free up some storage and try again.',
    omittedPhotosTitle: (count: number): string =>
      `${count} ${selectPlural(count, 'photo isn’t', 'photos aren’t')} in the report`,
    omittedPhotosMessage: (limit: number): string =>
      `A report shows up to ${limit} photos that this device can load. The others are listed by name.`,
    shareAnyway: 'Share anyway',
    reportDate: (date: string): string => `Report of ${date}`,
    urgency: 'Urgency',
    category: 'Category',
    captured: 'Captured',
    completed: 'Completed',
    attachment: 'Attachment',
  },
  de: {
    shareIdea: 'Idee teilen',
    share: 'Teilen',
    formats: {
      text: { name: 'Text', description: 'Für eine Nachricht oder E-Mail' },
      pdf: { name: 'PDF-Bericht', description: 'Ein datiertes Dokument mit den Fotos' },
    },
    describeEvents: (count: number): string =>
      count === 0
        ? 'Noch keine Ereignisse'
        : `Mit ${count} ${selectPlural(count, 'Ereignis', 'Ereignissen')}`,
    includeThoughts: 'Gedanken einbeziehen',
    describePrivateThoughts: (count: number): string =>
      `${count} ${selectPlural(count, 'Gedanke bleibt', 'Gedanken bleiben')} privat`,
    describeSharedThoughts: (count: number): string =>
      `${count} ${selectPlural(count, 'Gedanke wird', 'Gedanken werden')} auch geteilt`,
    preparing: 'Bericht wird erstellt',
    failed: 'Teilen fehlgeschlagen. Gib Speicherplatz frei und versuche es erneut.',
    omittedPhotosTitle: (count: number): string =>
      `${count} ${selectPlural(count, 'Foto fehlt', 'Fotos fehlen')} im Bericht`,
    omittedPhotosMessage: (limit: number): string =>
      `Ein Bericht zeigt bis zu ${limit} Fotos, die dieses Gerät laden kann. Die übrigen stehen mit ihrem Namen darin.`,
    shareAnyway: 'Trotzdem teilen',
    reportDate: (date: string): string => `Bericht vom ${date}`,
    urgency: 'Dringlichkeit',
    category: 'Kategorie',
    captured: 'Erfasst',
    completed: 'Erledigt',
    attachment: 'Anhang',
  },
});
