import assert from 'node:assert/strict';

import { execa } from 'execa';
import type { ExpoConfig } from 'expo/config';
import type { AndroidConfig, InfoPlist } from 'expo/config-plugins';

type AndroidManifest = AndroidConfig.Manifest.AndroidManifest;

interface IntrospectedConfig extends ExpoConfig {
  _internal: {
    modResults: { android: { manifest: AndroidManifest }; ios: { infoPlist: InfoPlist } };
  };
}

/** Gradle later adds the permissions in the libraries' own manifests, such as CAMERA. */
const EXPECTED_ANDROID_PERMISSIONS = [
  'INTERNET',
  'MODIFY_AUDIO_SETTINGS',
  'READ_CALENDAR',
  'RECORD_AUDIO',
  'VIBRATE',
  'WRITE_CALENDAR',
  'WRITE_EXTERNAL_STORAGE',
];

const EXPECTED_IOS_USAGE_DESCRIPTIONS = [
  'NSCalendarsFullAccessUsageDescription',
  'NSCalendarsUsageDescription',
  'NSCameraUsageDescription',
  // Added by expo-dev-client, which removes it from release builds.
  'NSLocalNetworkUsageDescription',
  'NSMicrophoneUsageDescription',
  'NSPhotoLibraryUsageDescription',
  'NSSpeechRecognitionUsageDescription',
];

const REQUIRED_SHARE_MIMES = [
  'image/*',
  'audio/*',
  'application/pdf',
  'application/msword',
  'application/vnd.openxmlformats-officedocument.wordprocessingml.document',
  'application/vnd.ms-excel',
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
];

function checkAndroidPermissions({ manifest }: AndroidManifest): void {
  const permissions = (manifest['uses-permission'] ?? [])
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
  assert.deepEqual(permissions.sort(), EXPECTED_ANDROID_PERMISSIONS);
}

function checkAndroidShareFilter({ manifest }: AndroidManifest, action: string): void {
  const mimes = (manifest.application?.[0]?.activity ?? [])
    .flatMap((activity) => activity['intent-filter'] ?? [])
    .filter((filter) => filter.action?.some(({ $ }) => $['android:name'] === action))
    .flatMap((filter) => filter.data ?? [])
    .map(({ $ }) => $['android:mimeType']);
  const missingMimes = REQUIRED_SHARE_MIMES.filter((mime) => !mimes.includes(mime));
  assert.deepEqual(missingMimes, [], `The ${action} filter lacks MIME types`);
}

function checkIosPermissions(infoPlist: InfoPlist): void {
  const keys = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));
  assert.deepEqual(keys.sort(), EXPECTED_IOS_USAGE_DESCRIPTIONS);
  assert.deepEqual(infoPlist.UIBackgroundModes ?? [], [], 'Info.plist has UIBackgroundModes');
}

function checkIosShareRules({ plugins = [] }: ExpoConfig): void {
  const sharePlugin = plugins.find((plugin) => plugin[0] === 'expo-share-intent');
  const rules = sharePlugin?.[1]?.iosActivationRules ?? {};
  for (const kind of ['Image', 'File']) {
    const ruleName = `NSExtensionActivationSupports${kind}WithMaxCount`;
    assert(rules[ruleName] > 0, `The share extension lacks the rule ${ruleName}`);
  }
}

/** Checks the Android manifest and Info.plist that the config plugins generate. */
export async function checkNativeConfig(env: Record<string, string>): Promise<void> {
  const { stdout } = await execa('expo', ['config', '--type', 'introspect', '--json'], {
    env,
    preferLocal: true,
  });
  const config = JSON.parse(stdout) as IntrospectedConfig;
  const { android, ios } = config._internal.modResults;
  checkAndroidPermissions(android.manifest);
  checkAndroidShareFilter(android.manifest, 'android.intent.action.SEND');
  checkAndroidShareFilter(android.manifest, 'android.intent.action.SEND_MULTIPLE');
  checkIosPermissions(ios.infoPlist);
  checkIosShareRules(config);
  console.log('The permissions and share filters are as expected.');
}
