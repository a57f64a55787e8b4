import { openURL } from 'expo-linking';

import type { CoreServices } from '../coreServices';
import type { DeviceServices } from '../deviceServices';
import { expoAudioPlayer } from './expoAudioPlayer';
import { createExpoAudioRecorder } from './expoAudioRecorder';
import { expoCalendar } from './expoCalendar';
import { createExpoFileSystem } from './expoFileSystem';
import { expoImageCompressor } from './expoImageCompressor';
import { expoPdfPrinter } from './expoPdfPrinter';
import { expoPermissions } from './expoPermissions';
import { expoPickers } from './expoPickers';
import { createExpoShareIn } from './expoShareIn';
import { expoShareOut } from './expoShareOut';
import { expoSpeechRecognizer } from './expoSpeechRecognizer';
import { nativeAppState } from './nativeAppState';
import { NativeDateTimePicker } from './NativeDateTimePicker';

export function createDeviceServices({ generateId }: CoreServices): DeviceServices {
  return {
    files: createExpoFileSystem(generateId),
    imageCompressor: expoImageCompressor,
    pickers: expoPickers,
    permissions: expoPermissions,
    audioRecorder: createExpoAudioRecorder(nativeAppState),
    audioPlayer: expoAudioPlayer,
    speechRecognizer: expoSpeechRecognizer,
    calendar: expoCalendar,
    shareIn: createExpoShareIn(nativeAppState),
    shareOut: expoShareOut,
    pdfPrinter: expoPdfPrinter,
    DateTimePicker: NativeDateTimePicker,
    appState: nativeAppState,
    async openUrl(url) {
      await openURL(url);
    },
  };
}
