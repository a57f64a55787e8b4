import type { DeviceServices } from '@/services/deviceServices';

import { FakeAppState } from './fakeAppState';
import { FakeAudioPlayer } from './fakeAudioPlayer';
import { FakeAudioRecorder } from './fakeAudioRecorder';
import { FakeCalendar } from './fakeCalendar';
import { FakeImageCompressor } from './fakeImageCompressor';
import { FakePdfPrinter } from './fakePdfPrinter';
import { FakePermissions } from './fakePermissions';
import { FakePickers } from './fakePickers';
import { FakeShareIn } from './fakeShareIn';
import { FakeShareOut } from './fakeShareOut';
import { FakeSpeechRecognizer } from './fakeSpeechRecognizer';
import { MemoryFileSystem } from './memoryFileSystem';

export interface DeviceStandIns extends DeviceServices {
  files: MemoryFileSystem;
  imageCompressor: FakeImageCompressor;
  pickers: FakePickers;
  permissions: FakePermissions;
  audioRecorder: FakeAudioRecorder;
  audioPlayer: FakeAudioPlayer;
  speechRecognizer: FakeSpeechRecognizer;
  calendar: FakeCalendar;
  shareIn: FakeShareIn;
  shareOut: FakeShareOut;
  pdfPrinter: FakePdfPrinter;
  appState: FakeAppState;
  openedUrls: string[];
}

/** Runs in plain Node. Code that renders replaces `DateTimePicker` with `DateTimePickerStandIn`. */
export function createDeviceStandIns(files = new MemoryFileSystem()): DeviceStandIns {
  const permissions = new FakePermissions();
  const openedUrls: string[] = [];
  return {
    files,
    imageCompressor: new FakeImageCompressor(files),
    pickers: new FakePickers(files),
    permissions,
    audioRecorder: new FakeAudioRecorder(files),
    audioPlayer: new FakeAudioPlayer(files),
    speechRecognizer: new FakeSpeechRecognizer(files),
    calendar: new FakeCalendar(permissions),
    shareIn: new FakeShareIn(files),
    shareOut: new FakeShareOut(files),
    pdfPrinter: new FakePdfPrinter(files),
    DateTimePicker: () => null,
    appState: new FakeAppState(),
    openedUrls,
    async openUrl(url) {
      openedUrls.push(url);
    },
  };
}
