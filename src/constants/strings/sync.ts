import { defineCatalog, selectPlural } from './catalog';

export const syncStrings = defineCatalog({
  en: {
    summaries: {
      synced: 'Everything is synced',
      pending: 'Not everything is synced yet',
      syncing: 'Syncing…',
      offline: 'Offline',
      unreachable: 'Can’t reach the server',
      failed: 'Sync didn’t finish',
      expired: 'Your session has ended',
    },
    pendingCount: (count: number) =>
      `${count} ${selectPlural(count, 'change', 'changes')} waiting to sync`,
    progressTitles: { upload: 'Uploading your notes', download: 'Fetching your notes' },
    progressCount: (completedCount: string, totalCount: string) =>
      `${completedCount} of ${totalCount}`,
    refusalMarks: { limit: 'Not synced: free limit', denied: 'Not synced: refused' },
    refusalTitle: 'Not synced yet',
    refusalReasons: {
      activeIdeaCount:
        'Your account already has as many active ideas as the free plan allows. This one is safe on this device and will sync when there is room.',
      eventCount:
        'Your account already has as many events as the free plan allows. This one is safe on this device and will sync when there is room.',
      thoughtCount:
        'Your account already has as many thoughts as the free plan allows. This one is safe on this device and will sync when there is room.',
      attachmentCount:
        'Your account already has as many files as the free plan allows. The new ones are safe on this device and will sync when there is room.',
      denied:
        'The server didn’t accept the latest change. It is safe on this device, and the next sync will try again.',
    },
    seePremium: 'See Premium',
    conflictTitle: 'Also edited on another device',
    conflictMark: 'Edited twice',
    conflictFields: {
      title: 'The other title',
      note: 'The other note',
      text: 'The other text',
    },
    dismiss: 'Dismiss',
    conflictDismissed: 'Other version dismissed',
  },
  de: {
    summaries: {
      synced: 'Alles ist synchronisiert',
      pending: 'Noch nicht alles synchronisiert',
      syncing: 'Wird synchronisiert …',
      offline: 'Offline',
      unreachable: 'Server nicht erreichbar',
      failed: 'Synchronisierung abgebrochen',
      expired: 'Sitzung abgelaufen',
    },
    pendingCount: (count: number) =>
      `${count} ${selectPlural(count, 'Änderung steht', 'Änderungen stehen')} aus`,
    progressTitles: { upload: 'Wird hochgeladen', download: 'Wird geladen' },
    progressCount: (completedCount: string, totalCount: string) =>
      `${completedCount} von ${totalCount}`,
    refusalMarks: { limit: 'Nur hier: Limit erreicht', denied: 'Nur hier: abgelehnt' },
    refusalTitle: 'Noch nicht synchronisiert',
    refusalReasons: {
      activeIdeaCount:
        'Dein Konto hat schon so viele aktive Ideen, wie kostenlos möglich sind. Diese bleibt auf dem Gerät und folgt, sobald Platz ist.',
      eventCount:
        'Dein Konto hat schon so viele Ereignisse, wie kostenlos möglich sind. Dieses bleibt auf dem Gerät und folgt, sobald Platz ist.',
      thoughtCount:
        'Dein Konto hat schon so viele Gedanken, wie kostenlos möglich sind. Dieser bleibt auf dem Gerät und folgt, sobald Platz ist.',
      attachmentCount:
        'Dein Konto hat schon so viele Dateien, wie kostenlos möglich sind. Die neuen bleiben auf dem Gerät und folgen, sobald Platz ist.',
      denied:
        'Der Server hat die letzte Änderung nicht angenommen. Sie bleibt auf dem Gerät und wird beim nächsten Mal erneut gesendet.',
    },
    seePremium: 'Premium ansehen',
    conflictTitle: 'Auch auf einem anderen Gerät bearbeitet',
    conflictMark: 'Zwei Fassungen',
    conflictFields: {
      title: 'Der andere Titel',
      note: 'Die andere Notiz',
      text: 'Der andere Text',
    },
    dismiss: 'Verwerfen',
    conflictDismissed: 'Andere Fassung verworfen',
  },
});
