import { clamp } from 'es-toolkit/math/clamp';
import { getLocales } from 'expo-localization';
import {
  ExpoSpeechRecognitionModule as speechModule,
  type ExpoSpeechRecognitionErrorCode,
} from 'expo-speech-recognition';
import { Platform } from 'react-native';

import type { SpeechFailure, SpeechOutcome, SpeechRecognizer } from '../speech';

const LEVEL_INTERVAL_MS = 100;
/** "volumechange" values run from -2 to 10, and those below 0 are inaudible. */
const MAX_VOLUME = 10;

/** After `stop`, the library waits for the recognizer's last result without a timeout. */
export const STOP_TIMEOUT_MS = 5000;

const FAILURES_BY_ERROR_CODE: Record<ExpoSpeechRecognitionErrorCode, SpeechFailure | null> = {
  aborted: null,
  'no-speech': null,
  'speech-timeout': null,
  'not-allowed': 'permission',
  network: 'network',
  'language-not-supported': 'language',
  interrupted: 'interrupted',
  'audio-capture': 'interrupted',
  'service-not-allowed': 'unknown',
  'bad-grammar': 'unknown',
  busy: 'unknown',
  client: 'unknown',
  'too-many-requests': 'unknown',
  unknown: 'unknown',
};

async function isModelInstalled(locale: string): Promise<boolean> {
  if (Platform.OS === 'ios') {
    // iOS reports on-device support for the system language only, and sends the audio of a
    // language without a model to its server even if `requiresOnDeviceRecognition` is set.
    return locale.split('-')[0] === getLocales()[0].languageCode;
  }
  try {
    const { installedLocales } = await speechModule.getSupportedLocales({});
    return installedLocales.includes(locale);
  } catch {
    // Android rejects when its on-device service cannot be queried, so that service is unusable.
    return false;
  }
}

/** The library leaves the iOS audio session active, which keeps other apps' audio paused. */
function releaseAudioSession(): void {
  if (Platform.OS !== 'ios') {
    return;
  }
  try {
    speechModule.setAudioSessionActiveIOS(false, { notifyOthersOnDeactivation: true });
  } catch {
    // iOS refuses while this app plays other audio, whose player then owns the session.
  }
}

export const expoSpeechRecognizer: SpeechRecognizer = {
  async getSupport(locale) {
    return {
      isAvailable: speechModule.isRecognitionAvailable(),
      isOnDevice: speechModule.supportsOnDeviceRecognition() && (await isModelInstalled(locale)),
      canPersistAudio: speechModule.supportsRecording(),
    };
  },

  start({ locale, requiresOnDevice, persistsAudio }, listener) {
    const outcome: SpeechOutcome = { audioUri: null, failure: null };
    let interimTranscript = '';
    let isActive = true;
    let hasStarted = false;
    let stopTimeout: ReturnType<typeof setTimeout> | undefined;

    function stopRecognizer(): void {
      stopTimeout = setTimeout(() => speechModule.abort(), STOP_TIMEOUT_MS);
      speechModule.stop();
    }

    function finishSession(): void {
      isActive = false;
      clearTimeout(stopTimeout);
      subscriptions.forEach((subscription) => subscription.remove());
      releaseAudioSession();
      // A session can end without a final result for the words that were already shown.
      if (interimTranscript !== '') {
        listener.onResult({ transcript: interimTranscript, isFinal: true });
      }
      listener.onEnd(outcome);
    }

    const subscriptions = [
      // On iOS, an earlier `stop` emits "end" and the microphone then starts all the same.
      speechModule.addListener('audiostart', () => {
        hasStarted = true;
        if (!isActive) {
          stopRecognizer();
        }
      }),
      speechModule.addListener('result', ({ results, isFinal }) => {
        // Segments after the first start with a space.
        const transcript = results[0]?.transcript.trim() || interimTranscript;
        interimTranscript = isFinal ? '' : transcript;
        if (transcript !== '') {
          listener.onResult({ transcript, isFinal });
        }
      }),
      speechModule.addListener('volumechange', ({ value }) => {
        listener.onLevel(clamp(value / MAX_VOLUME, 0, 1));
      }),
      speechModule.addListener('audioend', ({ uri }) => {
        outcome.audioUri = uri;
      }),
      speechModule.addListener('error', ({ error }) => {
        // Android reports "client" when a continuous session is stopped.
        outcome.failure = isActive ? FAILURES_BY_ERROR_CODE[error] : outcome.failure;
        // iOS emits no "end" after this error if it could not create the recognizer.
        if (error === 'not-allowed' && !hasStarted) {
          finishSession();
        }
      }),
      speechModule.addListener('end', finishSession),
    ];

    speechModule.start({
      lang: locale,
      interimResults: true,
      continuous: true,
      addsPunctuation: true,
      requiresOnDeviceRecognition: requiresOnDevice,
      volumeChangeEventOptions: { enabled: true, intervalMillis: LEVEL_INTERVAL_MS },
      // The iOS default, 32-bit floats at the hardware rate, reaches 25 MB in two minutes.
      recordingOptions: {
        persist: persistsAudio,
        outputSampleRate: 16_000,
        outputEncoding: 'pcmFormatInt16',
      },
    });

    return {
      stop() {
        if (isActive && hasStarted) {
          stopRecognizer();
        }
        isActive = false;
      },
    };
  },
};
