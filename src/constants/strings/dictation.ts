import { defineCatalog } from './catalog';

export const dictationStrings = defineCatalog({
  en: {
    dictate: 'Dictate',
    dictateLocked: 'Dictate, part of Premium',
    stop: 'Stop dictating',
    listening: 'Listening…',
    consentTitle: 'Use the system’s speech service?',
    consentMessage:
      'This device can’t turn speech into text on its own, so what you dictate is sent to its speech service, usually Apple’s or Google’s. Once you allow it, you won’t be asked again.',
    consentAllow: 'Allow and dictate',
    describeDurationLimit: (minuteCount: number): string =>
      `Dictation stops after ${minuteCount} minutes. Everything is kept, and you can start again.`,
    problems: {
      unavailable: 'This device has no speech recognition. Check that dictation is on in Settings.',
      permission:
        'Dictation access is off. Allow the microphone and speech recognition in Settings.',
      network: 'The speech service can’t be reached. Check your connection and try again.',
      language: 'Speech recognition lacks this language. Add it in your device’s Settings.',
      interrupted: 'Dictation was interrupted. What you said so far is kept.',
      unknown: 'Dictation stopped working. Your text is kept, so try again.',
    },
  },
  de: {
    dictate: 'Diktieren',
    dictateLocked: 'Diktieren, gehört zu Premium',
    stop: 'Diktat beenden',
    listening: 'Sprich jetzt …',
    consentTitle: 'Sprachdienst des Systems nutzen?',
    consentMessage:
      'Dieses Gerät kann Sprache nicht selbst in Text umwandeln. Dein Diktat geht deshalb an seinen Sprachdienst, meist den von Apple oder Google. Wenn du zustimmst, fragen wir nicht noch einmal.',
    consentAllow: 'Erlauben und diktieren',
    describeDurationLimit: (minuteCount: number): string =>
      `Das Diktat endet nach ${minuteCount} Minuten. Alles bleibt erhalten, und du kannst neu starten.`,
    problems: {
      unavailable:
        'Dieses Gerät hat keine Spracherkennung. Prüfe in den Einstellungen, ob das Diktieren aktiviert ist.',
      permission: 'Kein Zugriff. Erlaube Mikrofon und Spracherkennung in den Einstellungen.',
      network:
        'Der Sprachdienst ist nicht erreichbar. Prüfe deine Verbindung und versuche es erneut.',
      language:
        'Der Spracherkennung fehlt diese Sprache. Füge sie in den Geräteeinstellungen hinzu.',
      interrupted: 'Das Diktat wurde unterbrochen. Was du gesagt hast, bleibt erhalten.',
      unknown: 'Das Diktat ist fehlgeschlagen. Dein Text bleibt erhalten, versuche es erneut.',
    },
  },
});
