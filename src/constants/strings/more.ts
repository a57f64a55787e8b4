import { defineCatalog } from './catalog';

export const moreStrings = defineCatalog({
  en: {
    premium: 'Premium',
    planStatuses: { free: 'Free plan', active: 'Active', gracePeriod: 'Ends soon', ended: 'Ended' },
    usage: {
      activeIdeaCount: 'Ideas',
      eventCount: 'Events',
      thoughtCount: 'Thoughts',
      attachmentCount: 'Files',
    },
    yourNotes: 'Your notes',
    app: 'App',
    appearance: 'Appearance',
    appearances: { system: 'System', light: 'Light', dark: 'Dark' },
    language: 'Language',
    languages: { system: 'System', en: 'English', de: 'Deutsch' },
    followsDevice: 'Follows your device’s setting',
    about: 'About',
    version: (version: string): string => `Version ${version}`,
    legal: 'Legal',
    privacy: 'Your privacy',
    privacyStatements: {
      guest: {
        label: 'No account needed',
        description:
          'Without an account, your notes stay on this device and in its own backup. We receive none of them.',
      },
      account: {
        label: 'Private to your account',
        description:
          'If you sign in, your e-mail address and notes are stored with Google Firebase so that your devices can sync. No other user can read them.',
      },
      advertising: {
        label: 'No ads, no data selling',
        description: 'The app has no advertising or tracking, and your data is never sold.',
      },
      deletion: {
        label: 'Yours to delete',
        description: 'Deleting your account in the app removes all of its notes and files.',
      },
    },
  },
  de: {
    premium: 'Premium',
    planStatuses: {
      free: 'Kostenlos',
      active: 'Aktiv',
      gracePeriod: 'Endet bald',
      ended: 'Abgelaufen',
    },
    usage: {
      activeIdeaCount: 'Ideen',
      eventCount: 'Ereignisse',
      thoughtCount: 'Gedanken',
      attachmentCount: 'Dateien',
    },
    yourNotes: 'Deine Notizen',
    app: 'App',
    appearance: 'Darstellung',
    appearances: { system: 'System', light: 'Hell', dark: 'Dunkel' },
    language: 'Sprache',
    languages: { system: 'System', en: 'English', de: 'Deutsch' },
    followsDevice: 'Folgt der Einstellung deines Geräts',
    about: 'Über die App',
    version: (version: string): string => `Version ${version}`,
    legal: 'Rechtliches',
    privacy: 'Datenschutz',
    privacyStatements: {
      guest: {
        label: 'Kein Konto nötig',
        description:
          'Ohne Konto bleiben deine Notizen auf diesem Gerät und in dessen Backup. Wir erhalten keine davon.',
      },
      account: {
        label: 'Nur für dein Konto',
        description:
          'Wenn du dich anmeldest, werden deine E-Mail-Adresse und deine Notizen bei Google Firebase gespeichert, damit deine Geräte synchron bleiben. Andere Nutzer können sie nicht lesen.',
      },
      advertising: {
        label: 'Keine Werbung, kein Datenverkauf',
        description: 'Die App hat weder Werbung noch Tracking. Deine Daten werden nie verkauft.',
      },
      deletion: {
        label: 'Jederzeit löschbar',
        description:
          'Wenn du dein Konto in der App löschst, werden alle Notizen und Dateien entfernt.',
      },
    },
  },
});
