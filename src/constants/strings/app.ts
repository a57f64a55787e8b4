import { defineCatalog, selectPlural } from './catalog';

export const appStrings = defineCatalog({
  en: {
    loadFailedTitle: 'Couldn’t open your notes',
    loadFailedMessage:
      'Nothing has been deleted. Try again, and if that doesn’t help, restart your device.',
    unreadableTitle: (count: number): string =>
      `${count} ${selectPlural(count, 'item', 'items')} couldn’t be read`,
    unreadableMessage:
      'The damaged data stays on this device, untouched. Everything else has loaded as usual.',
    goToIdeas: 'Go to Ideas',
  },
  de: {
    loadFailedTitle: 'Deine Notizen lassen sich nicht öffnen',
    loadFailedMessage:
      'Es wurde nichts gelöscht. Versuche es erneut und starte notfalls dein Gerät neu.',
    unreadableTitle: (count: number): string =>
      `${count} ${selectPlural(count, 'Element ist', 'Elemente sind')} nicht lesbar`,
    unreadableMessage:
      'Die beschädigten Daten bleiben unverändert auf diesem Gerät. Alles andere wurde geladen.',
    goToIdeas: 'Zu den Ideen',
  },
});
