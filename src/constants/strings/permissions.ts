import { defineCatalog } from './catalog';

export const permissionStrings = defineCatalog({
  en: {
    camera: {
      title: 'Camera access is off',
      message: 'Turn it on in Settings to take a photo here. You can still pick one from Photos.',
    },
    microphone: {
      title: 'Microphone access is off',
      message: 'Turn it on in Settings to record a voice note. Everything else keeps working.',
    },
    speech: {
      title: 'Dictation access is off',
      message: 'Allow the microphone and speech recognition in Settings. You can still type.',
    },
    calendar: {
      title: 'Calendar access is off',
      message:
        'Turn it on in Settings to put this idea in your calendar. Everything else keeps working.',
    },
  },
  de: {
    camera: {
      title: 'Kein Zugriff auf die Kamera',
      message:
        'Erlaube ihn in den Einstellungen, um hier zu fotografieren. Vorhandene Fotos kannst du weiterhin auswählen.',
    },
    microphone: {
      title: 'Kein Zugriff auf das Mikrofon',
      message:
        'Erlaube ihn in den Einstellungen, um eine Sprachnotiz aufzunehmen. Alles andere funktioniert weiter.',
    },
    speech: {
      title: 'Kein Zugriff fürs Diktieren',
      message:
        'Erlaube Mikrofon und Spracherkennung in den Einstellungen. Tippen kannst du weiterhin.',
    },
    calendar: {
      title: 'Kein Zugriff auf den Kalender',
      message:
        'Erlaube ihn in den Einstellungen, um diese Idee in deinen Kalender einzutragen. Alles andere funktioniert weiter.',
    },
  },
});
