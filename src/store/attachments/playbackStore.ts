import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Playback, PlaybackStatus } from '@/services/audio';
import type { DeviceServices } from '@/services/deviceServices';

interface PlaybackState extends PlaybackStatus {
  /** The loaded file, or null. */
  localUri: string | null;
  /** Replaces the loaded file, paused at its start. Does nothing if `localUri` is loaded. */
  load(localUri: string, onError: (error: Error) => void): void;
  play(): void;
  pause(): void;
  /** A failure reaches the `onError` of `load`. */
  seekTo(positionMs: number): void;
  unload(): void;
}

export type PlaybackStore = StoreApi<PlaybackState>;

const IDLE_STATUS: PlaybackStatus = { isPlaying: false, positionMs: 0, durationMs: 0 };
const UNLOADED_STATE = { ...IDLE_STATUS, localUri: null };

export function selectPlaybackStatus(state: PlaybackState, localUri: string): PlaybackStatus {
  const { isPlaying, positionMs, durationMs } = state;
  return state.localUri === localUri ? { isPlaying, positionMs, durationMs } : IDLE_STATUS;
}

/** Holds the app's one audio player, so starting a file stops the previous one. */
export function createPlaybackStore({
  audioPlayer,
  files,
}: Pick<DeviceServices, 'audioPlayer' | 'files'>): PlaybackStore {
  let loaded: { playback: Playback; handleError(error: Error): void } | null = null;

  return createStore<PlaybackState>((set, get) => ({
    ...UNLOADED_STATE,

    load(localUri, onError) {
      if (get().localUri === localUri) {
        return;
      }
      get().unload();
      const handleError = (error: Error): void => {
        if (get().localUri === localUri) {
          get().unload();
          onError(error);
        }
      };
      const playback = audioPlayer.load(files.resolveUri(localUri), {
        onStatus: (status) => set(status),
        onError: handleError,
      });
      loaded = { playback, handleError };
      set({ localUri });
    },

    play: () => loaded?.playback.play(),
    pause: () => loaded?.playback.pause(),

    seekTo(positionMs) {
      set({ positionMs });
      loaded?.playback.seekTo(positionMs).catch(loaded.handleError);
    },

    unload() {
      loaded?.playback.release();
      loaded = null;
      set(UNLOADED_STATE);
    },
  }));
}
