import type { AudioPlayer, Playback, PlaybackListener, PlaybackStatus } from '@/services/audio';

import type { MemoryFileSystem } from './memoryFileSystem';
import { SAMPLE_AUDIO_BYTES_PER_MS } from './sampleFiles';

class FakePlayback implements Playback {
  status: PlaybackStatus = { isPlaying: false, positionMs: 0, durationMs: 0 };
  isReleased = false;

  constructor(private readonly listener: PlaybackListener) {}

  play = (): void => this.updateStatus({ isPlaying: true });
  pause = (): void => this.updateStatus({ isPlaying: false });
  seekTo = async (positionMs: number): Promise<void> => this.updateStatus({ positionMs });

  release = (): void => {
    this.isReleased = true;
  };

  advance(elapsedMs: number): void {
    if (this.status.isPlaying) {
      const positionMs = this.status.positionMs + elapsedMs;
      const hasEnded = positionMs >= this.status.durationMs;
      this.updateStatus(hasEnded ? { isPlaying: false, positionMs: 0 } : { positionMs });
    }
  }

  updateStatus(changes: Partial<PlaybackStatus>): void {
    if (!this.isReleased) {
      this.status = { ...this.status, ...changes };
      this.listener.onStatus(this.status);
    }
  }
}

/** Plays no sound. A file lasts as long as a sample WAV of its size; time passes in `advance`. */
export class FakeAudioPlayer implements AudioPlayer {
  /** Oldest first, including released ones. */
  readonly playbacks: FakePlayback[] = [];

  constructor(private readonly files: MemoryFileSystem) {}

  advance(durationMs: number): void {
    this.playbacks.forEach((playback) => playback.advance(durationMs));
  }

  load(uri: string, listener: PlaybackListener): Playback {
    const playback = new FakePlayback(listener);
    this.playbacks.push(playback);
    this.files.getSize(uri).then((sizeBytes) => {
      playback.updateStatus({ durationMs: Math.floor(sizeBytes / SAMPLE_AUDIO_BYTES_PER_MS) });
    }, listener.onError);
    return playback;
  }
}
