import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';

import type { AudioPlayer } from '../audio';

const STATUS_INTERVAL_MS = 100;

export const expoAudioPlayer: AudioPlayer = {
  load(uri, listener) {
    const player = createAudioPlayer({ uri }, { updateInterval: STATUS_INTERVAL_MS });

    const subscription = player.addListener('playbackStatusUpdate', (status) => {
      if (status.error) {
        listener.onError(new Error(status.error));
        return;
      }
      if (status.didJustFinish) {
        // Android's player would start again after the seek unless it is paused first.
        player.pause();
        player.seekTo(0).catch(listener.onError);
      }
      listener.onStatus({
        isPlaying: status.playing && !status.didJustFinish,
        positionMs: status.didJustFinish ? 0 : Math.round(status.currentTime * 1000),
        durationMs: Math.round(status.duration * 1000),
      });
    });

    return {
      play() {
        // The default mode is silent while the ring switch is off, and speech recognition leaves
        // the iOS audio session in a recording category.
        setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'doNotMix' })
          .then(() => player.play())
          .catch(listener.onError);
      },
      pause: () => player.pause(),
      seekTo: (positionMs) => player.seekTo(positionMs / 1000),
      release() {
        subscription.remove();
        player.pause();
        player.remove();
        player.release();
      },
    };
  },
};
