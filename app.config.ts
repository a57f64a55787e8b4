import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = 'com.braindumpnotes.app';

const config: ExpoConfig = {
  name: 'Brain Dump Notes',
  slug: 'brain-dump-notes',
  version: '1.0.0',
  // The second scheme receives the redirect from Google sign-in.
  scheme: ['braindumpnotes', APPLICATION_ID],
  platforms: ['android', 'ios'],
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: APPLICATION_ID, supportsTablet: true },
  android: { package: APPLICATION_ID },
  plugins: ['expo-router'],
  experiments: { typedRoutes: true, reactCompiler: true },
};

export default config;
