import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { attachmentStrings } from '@/constants/strings/attachments';
import { useServices, useStores } from '@/hooks/useAppContext';
import { useStrings } from '@/hooks/useStrings';
import { useToast } from '@/hooks/useToast';
import type { PlaybackStatus } from '@/services/audio';
import { selectPlaybackStatus } from '@/store/attachments/playbackStore';

interface PlaybackControls extends PlaybackStatus {
  play(): void;
  pause(): void;
  seekTo(positionMs: number): void;
}

/** Plays the file at `localUri` until its player unmounts or its screen loses the focus. */
export function usePlayback(localUri: string): PlaybackControls {
  const { logger } = useServices();
  const { playbackStore } = useStores();
  const strings = useStrings(attachmentStrings);
  const { showToast } = useToast();
  const status = useStore(
    playbackStore,
    useShallow((state) => selectPlaybackStatus(state, localUri)),
  );

  useFocusEffect(
    useCallback(
      () => () => {
        if (playbackStore.getState().localUri === localUri) {
          playbackStore.getState().unload();
        }
      },
      [playbackStore, localUri],
    ),
  );

  function loadFile(): void {
    playbackStore.getState().load(localUri, (error) => {
      logger.logError('Playing audio failed', error);
      showToast(strings.playFailed);
    });
  }

  return {
    ...status,
    play() {
      loadFile();
      playbackStore.getState().play();
    },
    pause: () => playbackStore.getState().pause(),
    seekTo(positionMs) {
      loadFile();
      playbackStore.getState().seekTo(positionMs);
    },
  };
}
