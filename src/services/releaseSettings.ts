import type { FirebaseOptions } from 'firebase/app';

import type { LegalUrls } from './legalUrls';

export interface ReleaseSettings {
  firebaseOptions: FirebaseOptions;
  googleClientIds: { ios: string; android: string };
  legalUrls: LegalUrls;
}

/**
 * Reads the settings that `.env.example` lists.
 * @throws Error that names every missing variable.
 */
export function readReleaseSettings(): ReleaseSettings {
  // Expo inlines only variables that are written out as `process.env.NAME`.
  const variables = {
    EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY ?? '',
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID ?? '',
    EXPO_PUBLIC_FIREBASE_APP_ID: process.env.EXPO_PUBLIC_FIREBASE_APP_ID ?? '',
    EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID: process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID ?? '',
    EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID: process.env.EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID ?? '',
    EXPO_PUBLIC_TERMS_OF_USE_URL: process.env.EXPO_PUBLIC_TERMS_OF_USE_URL ?? '',
    EXPO_PUBLIC_PRIVACY_POLICY_URL: process.env.EXPO_PUBLIC_PRIVACY_POLICY_URL ?? '',
  };
  const missingNames = Object.entries(variables)
    .filter(([, value]) => value.trim() === '')
    .map(([name]) => name);
  if (missingNames.length > 0) {
    throw new Error(`Missing environment variables: ${missingNames.join(', ')}. See .env.example.`);
  }
  return {
    firebaseOptions: {
      apiKey: variables.EXPO_PUBLIC_FIREBASE_API_KEY,
      projectId: variables.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
      appId: variables.EXPO_PUBLIC_FIREBASE_APP_ID,
    },
    googleClientIds: {
      ios: variables.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
      android: variables.EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID,
    },
    legalUrls: {
      termsOfUse: variables.EXPO_PUBLIC_TERMS_OF_USE_URL,
      privacyPolicy: variables.EXPO_PUBLIC_PRIVACY_POLICY_URL,
    },
  };
}
