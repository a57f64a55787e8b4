import type { ExpoConfig } from 'expo/config';

// Native settings and plugins come from the root config, which the development build is made from.
const config: ExpoConfig = {
  name: 'Brain Dump Notes',
  slug: 'brain-dump-notes',
  version: '0.0.0',
  scheme: 'braindumpnotes',
  platforms: ['android', 'ios', 'web'],
  userInterfaceStyle: 'automatic',
  web: { bundler: 'metro', output: 'single', favicon: '../assets/images/icon.png' },
  experiments: { reactCompiler: true },
};

export default config;
