import { getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from 'expo-audio';
import { getCalendarPermissionsAsync, requestCalendarPermissionsAsync } from 'expo-calendar/legacy';
import { getCameraPermissionsAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import { openSettings } from 'expo-linking';
import { ExpoSpeechRecognitionModule } from 'expo-speech-recognition';

import type { PermissionName, Permissions, PermissionStatus } from '../permissions';

type NativeCall = () => Promise<{ status: PermissionStatus }>;

const NATIVE_CALLS: Record<PermissionName, { get: NativeCall; request: NativeCall }> = {
  camera: { get: getCameraPermissionsAsync, request: requestCameraPermissionsAsync },
  microphone: { get: getRecordingPermissionsAsync, request: requestRecordingPermissionsAsync },
  speech: {
    get: () => ExpoSpeechRecognitionModule.getPermissionsAsync(),
    request: () => ExpoSpeechRecognitionModule.requestPermissionsAsync(),
  },
  calendar: { get: getCalendarPermissionsAsync, request: requestCalendarPermissionsAsync },
};

export const expoPermissions: Permissions = {
  getStatus: async (name) => (await NATIVE_CALLS[name].get()).status,
  request: async (name) => (await NATIVE_CALLS[name].request()).status,
  openSettings,
};
