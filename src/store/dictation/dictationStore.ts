import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Services } from '@/services/services';
import type { SpeechFailure, SpeechOptions, SpeechOutcome, SpeechSession } from '@/services/speech';
import { splitAtWord } from '@/utils/textLimits';
import { encodeWaveform, METER_LEVEL_COUNT } from '@/utils/waveform';
import { MAX_LENGTHS } from '@domain/limits';
import { MINUTE_MS } from '@domain/units';

/** The recogniser's WAV file reaches `MAX_FILE_SIZE_BYTES` after about 13 minutes. */
export const MAX_DICTATION_MINUTES = 12;

const MAX_DICTATION_DURATION_MS = MAX_DICTATION_MINUTES * MINUTE_MS;
/** A shorter recording without recognised words comes from a failed or accidental start. */
const MIN_AUDIO_DURATION_MS = 3000;

export type DictationProblem = SpeechFailure | 'unavailable' | 'durationLimit';

export interface DictatedAudio {
  uri: string;
  durationMs: number;
  waveform: string;
  transcript: string | null;
}

/** Both callbacks can run after the editor has closed, so they write to its stored draft. */
export interface DictationTarget {
  /** Receives the text between two pauses. */
  onSegment(segment: string): void;
  /** If set, the audio is kept where the device supports it. Must not reject. */
  onAudio?(audio: DictatedAudio): Promise<void>;
}

/** Resolves to the session's options, to "unavailable", or to null if the user declines. */
type PrepareSession = () => Promise<SpeechOptions | 'unavailable' | null>;

interface DictationState {
  status: 'idle' | 'preparing' | 'listening';
  /** The words of the current segment, which the recogniser may still revise. */
  interimText: string;
  durationMs: number;
  /** The latest input levels, oldest first. */
  meterLevels: number[];
  /** Why the last session did not start, or ended early. */
  problem: DictationProblem | null;
  /** Does nothing unless idle. Resolves once the session has ended. Never rejects. */
  start(prepareSession: PrepareSession, target: DictationTarget): Promise<void>;
  /** Resolves once the last segment and the audio have reached the target. */
  stop(): Promise<void>;
}

export type DictationStore = StoreApi<DictationState>;

/** Runs one dictation at a time. However it ends, every word shown reaches the target. */
export function createDictationStore(
  services: Pick<Services, 'speechRecognizer' | 'appState' | 'clock' | 'files' | 'logger'>,
): DictationStore {
  const { speechRecognizer, appState, clock, files, logger } = services;
  let session: SpeechSession | null = null;
  let isStopRequested = false;
  let completion = Promise.resolve();

  return createStore<DictationState>((set, get) => {
    function stopEarly(problem: DictationProblem): void {
      set({ problem });
      session?.stop();
    }

    async function runSession(options: SpeechOptions, target: DictationTarget): Promise<void> {
      const startTime = clock.now();
      const segments: string[] = [];
      const levels: number[] = [];

      function commitSegment(segment: string): void {
        set({ interimText: '' });
        if (segment !== '') {
          segments.push(segment);
          target.onSegment(segment);
        }
      }

      function updateLevel(level: number): void {
        levels.push(level);
        const durationMs = clock.now() - startTime;
        set({ durationMs, meterLevels: levels.slice(-METER_LEVEL_COUNT) });
        if (options.persistsAudio && durationMs >= MAX_DICTATION_DURATION_MS) {
          stopEarly('durationLimit');
        }
      }

      const unsubscribe = appState.subscribe((isInForeground) => {
        if (!isInForeground) {
          stopEarly('interrupted');
        }
      });
      set({ status: 'listening' });
      const { audioUri, failure } = await new Promise<SpeechOutcome>((resolve) => {
        session = speechRecognizer.start(options, {
          onResult: ({ transcript, isFinal }) =>
            isFinal ? commitSegment(transcript) : set({ interimText: transcript }),
          onLevel: updateLevel,
          onEnd: resolve,
        });
      }).finally(unsubscribe);
      commitSegment(get().interimText);
      set({ problem: failure ?? get().problem });

      if (audioUri === null) {
        return;
      }
      const durationMs = Math.max(0, clock.now() - startTime);
      if (segments.length === 0 && durationMs < MIN_AUDIO_DURATION_MS) {
        await files.delete(audioUri);
        return;
      }
      // The target has received the whole text, so shortening the transcript loses nothing.
      const [transcript] = splitAtWord(segments.join(' '), MAX_LENGTHS.transcript);
      const waveform = encodeWaveform(levels);
      await target.onAudio?.({
        uri: audioUri,
        durationMs,
        waveform,
        transcript: transcript || null,
      });
    }

    async function runDictation(
      prepareSession: PrepareSession,
      target: DictationTarget,
    ): Promise<void> {
      isStopRequested = false;
      set({ status: 'preparing', problem: null });
      try {
        const options = await prepareSession();
        if (options === 'unavailable') {
          set({ problem: options });
        } else if (options && !isStopRequested) {
          await runSession(options, target);
        }
      } catch (error) {
        logger.logError('Dictation failed', error);
        set({ problem: 'unknown' });
      }
      session = null;
      set({ status: 'idle', durationMs: 0, meterLevels: [] });
    }

    return {
      status: 'idle',
      interimText: '',
      durationMs: 0,
      meterLevels: [],
      problem: null,

      start(prepareSession, target) {
        if (get().status === 'idle') {
          completion = runDictation(prepareSession, target);
        }
        return completion;
      },

      stop() {
        isStopRequested = true;
        session?.stop();
        return completion;
      },
    };
  });
}
