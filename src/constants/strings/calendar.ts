import { defineCatalog } from './catalog';

export const calendarStrings = defineCatalog({
  en: {
    addToCalendar: 'Add to calendar',
    changeReminder: 'Change reminder',
    inCalendar: (time: string) => `In your calendar: ${time}`,
    date: 'Date',
    time: 'Time',
    chooseDate: 'Choose a date',
    chooseTime: 'Choose a time',
    alert: 'Alert',
    alertOffsets: {
      0: 'At the time',
      10: '10 min before',
      60: '1 hour before',
      1440: '1 day before',
      none: 'No alert',
    },
    add: 'Add',
    remove: 'Remove',
    removeFromCalendar: 'Remove from calendar',
    keep: 'Keep it',
    added: 'Added to your calendar',
    changed: 'Reminder changed',
    removed: 'Removed from your calendar',
    removalTitle: 'Remove the reminder too?',
    removalMessage: (title: string, time: string) =>
      `“${title}” is still in your calendar for ${time}.`,
    removalDenied: 'Turn it on in Settings, or delete the event in your calendar app.',
    removalFailed: 'Couldn’t remove the reminder. You can delete it in your calendar app.',
    errors: {
      startInPast: 'That time has passed. Choose a later one.',
      alertInPast: 'That alert would be in the past. Choose a shorter one or a later time.',
      noCalendar:
        'This device has no calendar that takes new events. Set one up in your calendar app, then try again.',
      saveFailed: 'Couldn’t save the reminder. Please try again.',
    },
  },
  de: {
    addToCalendar: 'In den Kalender',
    changeReminder: 'Erinnerung ändern',
    inCalendar: (time) => `In deinem Kalender: ${time}`,
    date: 'Datum',
    time: 'Uhrzeit',
    chooseDate: 'Datum wählen',
    chooseTime: 'Uhrzeit wählen',
    alert: 'Hinweis',
    alertOffsets: {
      0: 'Zum Termin',
      10: '10 Min. vorher',
      60: '1 Stunde vorher',
      1440: '1 Tag vorher',
      none: 'Kein Hinweis',
    },
    add: 'Eintragen',
    remove: 'Entfernen',
    removeFromCalendar: 'Aus dem Kalender entfernen',
    keep: 'Behalten',
    added: 'In deinen Kalender eingetragen',
    changed: 'Erinnerung geändert',
    removed: 'Aus deinem Kalender entfernt',
    removalTitle: 'Auch die Erinnerung entfernen?',
    removalMessage: (title, time) => `„${title}“ steht noch in deinem Kalender: ${time}.`,
    removalDenied:
      'Erlaube ihn in den Einstellungen oder lösche den Termin in deiner Kalender-App.',
    removalFailed:
      'Die Erinnerung wurde nicht entfernt. Du kannst sie in deiner Kalender-App löschen.',
    errors: {
      startInPast: 'Dieser Zeitpunkt ist schon vorbei. Wähle einen späteren.',
      alertInPast:
        'Der Hinweis läge in der Vergangenheit. Wähle weniger Vorlauf oder einen späteren Termin.',
      noCalendar:
        'Auf diesem Gerät gibt es keinen Kalender für neue Termine. Richte einen in deiner Kalender-App ein und versuche es erneut.',
      saveFailed: 'Die Erinnerung wurde nicht gespeichert. Bitte versuche es erneut.',
    },
  },
});
