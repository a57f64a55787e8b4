import { createStore, type StoreApi } from 'zustand/vanilla';

import type { RecordedAudio, Recording } from '@/services/audio';
import type { DeviceServices } from '@/services/deviceServices';
import { encodeWaveform, METER_LEVEL_COUNT } from '@/utils/waveform';
import { MINUTE_MS } from '@domain/units';

/** The recorder's 64 kbit/s reach `MAX_FILE_SIZE_BYTES` after about 54 minutes. */
export const MAX_RECORDING_MINUTES = 50;
export const MAX_RECORDING_DURATION_MS = MAX_RECORDING_MINUTES * MINUTE_MS;

export type StopReason = 'user' | 'interruption' | 'durationLimit';

export interface VoiceNote extends RecordedAudio {
  waveform: string;
}

interface VoiceNoteListener {
  onRecorded(voiceNote: VoiceNote, reason: StopReason): Promise<void>;
  onError(error: unknown): void;
}

interface VoiceNoteRecorderState {
  isRecording: boolean;
  durationMs: number;
  /** The latest input levels, oldest first. */
  meterLevels: number[];
  /** Does nothing during a recording. Never rejects. */
  start(listener: VoiceNoteListener): Promise<void>;
  /** Resolves after `onRecorded` has finished, or at once without a recording. Never rejects. */
  stop(reason: StopReason): Promise<void>;
}

export type VoiceNoteRecorder = StoreApi<VoiceNoteRecorderState>;

interface Session {
  recording: Promise<Recording>;
  listener: VoiceNoteListener;
  levels: number[];
  unsubscribe(): void;
  stopPromise?: Promise<void>;
}

/** Records one voice note at a time. However a recording ends, its audio reaches `onRecorded`. */
export function createVoiceNoteRecorder({
  audioRecorder,
  appState,
}: Pick<DeviceServices, 'audioRecorder' | 'appState'>): VoiceNoteRecorder {
  let session: Session | null = null;

  return createStore<VoiceNoteRecorderState>((set, get) => {
    async function finishSession(endedSession: Session, reason: StopReason): Promise<void> {
      const { recording, listener, levels, unsubscribe } = endedSession;
      unsubscribe();
      try {
        const audio = await (await recording).stop();
        await listener.onRecorded({ ...audio, waveform: encodeWaveform(levels) }, reason);
      } catch (error) {
        listener.onError(error);
      }
      session = null;
      set({ isRecording: false, durationMs: 0, meterLevels: [] });
    }

    return {
      isRecording: false,
      durationMs: 0,
      meterLevels: [],

      async start(listener) {
        if (session) {
          return;
        }
        const { stop } = get();
        const levels: number[] = [];
        const recording = audioRecorder.start({
          onProgress({ durationMs, level }) {
            levels.push(level);
            set({ durationMs, meterLevels: levels.slice(-METER_LEVEL_COUNT) });
            if (durationMs >= MAX_RECORDING_DURATION_MS) {
              void stop('durationLimit');
            }
          },
          onInterruption: () => void stop('interruption'),
        });
        const unsubscribe = appState.subscribe((isInForeground) => {
          if (!isInForeground) {
            void stop('interruption');
          }
        });
        session = { recording, listener, levels, unsubscribe };
        set({ isRecording: true });
        // Stopping awaits the same promise, so it reports the failure and ends the session.
        await recording.catch(() => stop('interruption'));
      },

      async stop(reason) {
        if (session) {
          session.stopPromise ??= finishSession(session, reason);
          await session.stopPromise;
        }
      },
    };
  });
}
