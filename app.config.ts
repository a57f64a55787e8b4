import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = 'com.braindumpnotes.app';

const ENGLISH_PERMISSION_TEXTS = {
  NSCalendarsFullAccessUsageDescription:
    'Adds your ideas to the calendar as reminders, and changes or removes them when you ask.',
  NSCameraUsageDescription: 'Takes photos for your events and thoughts.',
  NSMicrophoneUsageDescription: 'Records your voice notes and dictation.',
  NSPhotoLibraryUsageDescription: 'Attaches the photos you choose to your events and thoughts.',
  NSSpeechRecognitionUsageDescription: 'Turns what you say into text.',
};

const GERMAN_PERMISSION_TEXTS: typeof ENGLISH_PERMISSION_TEXTS = {
  NSCalendarsFullAccessUsageDescription:
    'Trägt deine Ideen als Erinnerung in den Kalender ein und ändert oder entfernt sie auf Wunsch.',
  NSCameraUsageDescription: 'Nimmt Fotos für deine Ereignisse und Gedanken auf.',
  NSMicrophoneUsageDescription: 'Nimmt deine Sprachnotizen und Diktate auf.',
  NSPhotoLibraryUsageDescription: 'Hängt ausgewählte Fotos an deine Ereignisse und Gedanken an.',
  NSSpeechRecognitionUsageDescription: 'Wandelt in Text um, was du sagst.',
};

/** Adds the calendar key that iOS 16 reads. */
function listPermissionTexts(texts: typeof ENGLISH_PERMISSION_TEXTS): Record<string, string> {
  return { ...texts, NSCalendarsUsageDescription: texts.NSCalendarsFullAccessUsageDescription };
}

const SHARED_FILE_MIMES = [
  'image/*',
  'audio/*',
  'application/pdf',
  'application/msword',
  'application/vnd.openxmlformats-officedocument.wordprocessingml.document',
  'application/vnd.ms-excel',
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  // Mail apps and file managers send documents under this type. The file name then decides.
  'application/octet-stream',
];

const MAX_SHARED_FILE_COUNT = 50;

const config: ExpoConfig = {
  name: 'Brain Dump Notes',
  slug: 'brain-dump-notes',
  version: '1.0.0',
  // The second scheme receives the redirect from Google sign-in.
  scheme: ['braindumpnotes', APPLICATION_ID],
  platforms: ['android', 'ios'],
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  icon: './assets/images/icon.png',
  locales: {
    en: { ios: listPermissionTexts(ENGLISH_PERMISSION_TEXTS) },
    de: { ios: listPermissionTexts(GERMAN_PERMISSION_TEXTS) },
  },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    icon: { light: './assets/images/icon.png', dark: './assets/images/icon-dark.png' },
    // The plugins below keep a text that is already in Info.plist.
    infoPlist: listPermissionTexts(ENGLISH_PERMISSION_TEXTS),
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-icon.png',
      monochromeImage: './assets/images/adaptive-icon-monochrome.png',
      backgroundColor: '#1766d3',
    },
    allowBackup: true,
    // WRITE_EXTERNAL_STORAGE stays, because the camera requires it before Android 10.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
    ],
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    // Registers the font at launch. Otherwise iOS draws the first screen without its icons.
    '@react-native-vector-icons/material-design-icons',
    [
      'expo-splash-screen',
      {
        image: './assets/images/splash.png',
        imageWidth: 180,
        backgroundColor: '#f6f7f9',
        dark: { image: './assets/images/splash-dark.png', backgroundColor: '#121316' },
      },
    ],
    ['expo-audio', { enableBackgroundPlayback: false }],
    ['expo-calendar', { remindersPermission: false }],
    // `microphonePermission: false` here would block recording in the whole Android app.
    'expo-image-picker',
    'expo-speech-recognition',
    ['expo-localization', { supportedLocales: ['en', 'de'] }],
    '@react-native-community/datetimepicker',
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    './plugins/withDeviceBackup',
    './plugins/withShareIntentDelivery',
    // expo-sharing's plugin stays out: its share target would intercept these intents.
    [
      'expo-share-intent',
      {
        androidIntentFilters: ['text/plain', ...SHARED_FILE_MIMES],
        androidMultiIntentFilters: SHARED_FILE_MIMES,
        iosShareExtensionDisplayName: 'Brain Dump Notes',
        iosActivationRules: {
          NSExtensionActivationSupportsText: true,
          NSExtensionActivationSupportsWebURLWithMaxCount: 1,
          NSExtensionActivationSupportsWebPageWithMaxCount: 1,
          NSExtensionActivationSupportsImageWithMaxCount: MAX_SHARED_FILE_COUNT,
          NSExtensionActivationSupportsFileWithMaxCount: MAX_SHARED_FILE_COUNT,
        },
      },
    ],
  ],
  experiments: { typedRoutes: true, reactCompiler: true },
};

export default config;
