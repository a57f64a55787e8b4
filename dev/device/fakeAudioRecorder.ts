import type { AudioRecorder, Recording, RecordingListener } from '@/services/audio';

import type { MemoryFileSystem } from './memoryFileSystem';
import { createSampleAudio } from './sampleFiles';

/** Returns a level between 0 and 1 that rises and falls like speech. */
export function getSimulatedLevel(elapsedMs: number): number {
  return 0.15 + 0.85 * Math.abs(Math.sin(elapsedMs / 170) * Math.cos(elapsedMs / 730));
}

/** Time passes only through `advance`. */
export class FakeAudioRecorder implements AudioRecorder {
  /** Set it to simulate a microphone that another app holds. */
  startError: Error | null = null;

  private take: { listener: RecordingListener; durationMs: number; isPaused: boolean } | null =
    null;

  constructor(private readonly files: MemoryFileSystem) {}

  get isRecording(): boolean {
    return this.take !== null;
  }

  advance(durationMs: number): void {
    const { take } = this;
    if (take && !take.isPaused) {
      take.durationMs += durationMs;
      take.listener.onProgress({
        durationMs: take.durationMs,
        level: getSimulatedLevel(take.durationMs),
      });
    }
  }

  /** Simulates a call or the lock screen. */
  interrupt(): void {
    if (this.take) {
      this.take.isPaused = true;
      this.take.listener.onInterruption();
    }
  }

  async start(listener: RecordingListener): Promise<Recording> {
    if (this.startError) {
      throw this.startError;
    }
    const take = { listener, durationMs: 0, isPaused: false };
    this.take = take;
    return {
      stop: async () => {
        this.take = null;
        const { uri } = this.files.addTemporaryFile(createSampleAudio(take.durationMs));
        return { uri, mime: 'audio/wav', durationMs: take.durationMs };
      },
    };
  }
}
