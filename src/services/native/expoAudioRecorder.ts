import { clamp } from 'es-toolkit/math/clamp';
import {
  AudioModule,
  RecordingPresets,
  setAudioModeAsync,
  type RecordingOptions,
} from 'expo-audio';

import type { AppStateService } from '../appState';
import type { AudioRecorder, Recording, RecordingListener } from '../audio';

const POLL_INTERVAL_MS = 100;
const SILENCE_DECIBELS = -55;

/** Mono AAC in M4A, which reaches 25 MB after 54 minutes. `LOW_QUALITY` is 3GP on Android. */
const RECORDING_OPTIONS: RecordingOptions = {
  ...RecordingPresets.HIGH_QUALITY,
  numberOfChannels: 1,
  bitRate: 64_000,
  isMeteringEnabled: true,
};

type NativeRecorder = InstanceType<typeof AudioModule.AudioRecorder>;

function setRecordingAllowed(allowsRecording: boolean): Promise<void> {
  // iOS rejects `allowsRecording` without `playsInSilentMode`.
  return setAudioModeAsync({
    allowsRecording,
    playsInSilentMode: true,
    interruptionMode: 'doNotMix',
  });
}

function createNativeRecorder(): NativeRecorder {
  // The native constructor takes flat options, and iOS requires `audioQuality` among them.
  // `prepareToRecordAsync` then applies the nested options of the current platform.
  const flatOptions = { ...RECORDING_OPTIONS, audioQuality: RECORDING_OPTIONS.ios.audioQuality };
  return new AudioModule.AudioRecorder(flatOptions);
}

async function releaseRecorder(recorder: NativeRecorder): Promise<void> {
  recorder.release();
  await setRecordingAllowed(false);
}

function monitorRecorder(
  recorder: NativeRecorder,
  listener: RecordingListener,
  appState: AppStateService,
): Recording {
  let durationMs = 0;
  const timer = setInterval(pollStatus, POLL_INTERVAL_MS);
  // Timers stop in the background, so the poll would not see that the system paused the recorder.
  const unsubscribe = appState.subscribe((isInForeground) => {
    if (!isInForeground) {
      reportInterruption();
    }
  });

  function stopMonitoring(): void {
    clearInterval(timer);
    unsubscribe();
  }

  function reportInterruption(): void {
    stopMonitoring();
    listener.onInterruption();
  }

  function pollStatus(): void {
    const { isRecording, durationMillis, metering = SILENCE_DECIBELS } = recorder.getStatus();
    if (!isRecording) {
      reportInterruption();
      return;
    }
    durationMs = durationMillis;
    listener.onProgress({ durationMs, level: clamp(1 - metering / SILENCE_DECIBELS, 0, 1) });
  }

  return {
    async stop() {
      stopMonitoring();
      try {
        // Stopping resets the native duration to 0.
        durationMs = Math.max(durationMs, recorder.getStatus().durationMillis);
        await recorder.stop();
        if (!recorder.uri) {
          throw new Error('The recorder has no uri after stop()');
        }
        return { uri: recorder.uri, mime: 'audio/mp4', durationMs: Math.round(durationMs) };
      } finally {
        await releaseRecorder(recorder);
      }
    },
  };
}

export function createExpoAudioRecorder(appState: AppStateService): AudioRecorder {
  return {
    async start(listener) {
      await setRecordingAllowed(true);
      const recorder = createNativeRecorder();
      try {
        await recorder.prepareToRecordAsync(RECORDING_OPTIONS);
        recorder.record();
      } catch (error) {
        await releaseRecorder(recorder);
        throw error;
      }
      return monitorRecorder(recorder, listener, appState);
    },
  };
}
