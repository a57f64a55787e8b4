import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Playback, PlaybackStatus } from '@/services/audio';
import type { DeviceServices } from '@/services/deviceServices';

interface PlaybackState extends PlaybackStatus {
  /** The identity of the loaded file, or null. */
  fileId: string | null;
  /** Replaces the loaded file with `localUri`, paused at its start. */
  load(fileId: string, localUri: string, onError: (error: Error) => void): void;
  play(): void;
  pause(): void;
  /** A failure reaches the `onError` of `load`. */
  seekTo(positionMs: number): void;
  unload(): void;
}

export type PlaybackStore = StoreApi<PlaybackState>;

const UNLOADED_STATE = { fileId: null, isPlaying: false, positionMs: 0, durationMs: 0 };

/** Holds the app's one audio player, so starting a file stops the previous one. */
export function createPlaybackStore({
  audioPlayer,
  files,
}: Pick<DeviceServices, 'audioPlayer' | 'files'>): PlaybackStore {
  let loaded: { playback: Playback; handleError(error: Error): void } | null = null;

  return createStore<PlaybackState>((set, get) => ({
    ...UNLOADED_STATE,

    load(fileId, localUri, onError) {
      get().unload();
      const handleError = (error: Error): void => {
        if (get().fileId === fileId) {
          get().unload();
          onError(error);
        }
      };
      const playback = audioPlayer.load(files.resolveUri(localUri), {
        onStatus: (status) => set(status),
        onError: handleError,
      });
      loaded = { playback, handleError };
      set({ fileId });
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
