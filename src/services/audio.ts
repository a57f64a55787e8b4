export interface RecordingProgress {
  durationMs: number;
  /** The input level, from 0 (silence) to 1. */
  level: number;
}

export interface RecordingListener {
  /** Called about ten times a second. */
  onProgress(progress: RecordingProgress): void;
  /** The system paused the recording (a call, the lock screen). `stop` returns what was recorded. */
  onInterruption(): void;
}

export interface RecordedAudio {
  /** A temporary file. */
  uri: string;
  mime: string;
  durationMs: number;
}

export interface Recording {
  /** Ends the recording and releases the microphone. Call it exactly once. */
  stop(): Promise<RecordedAudio>;
}

export interface AudioRecorder {
  /** Requires the "microphone" permission. Must not run during speech recognition. */
  start(listener: RecordingListener): Promise<Recording>;
}

export interface PlaybackStatus {
  isPlaying: boolean;
  positionMs: number;
  /** 0 until the file is loaded. */
  durationMs: number;
}

export interface PlaybackListener {
  /** At the end of the file, playback pauses and `positionMs` returns to 0. */
  onStatus(status: PlaybackStatus): void;
  onError(error: Error): void;
}

export interface Playback {
  play(): void;
  pause(): void;
  seekTo(positionMs: number): Promise<void>;
  /** Stops playback and frees the native player. Call it exactly once. */
  release(): void;
}

export interface AudioPlayer {
  /** `uri` comes from `FileSystem.resolveUri`. Playback starts paused. */
  load(uri: string, listener: PlaybackListener): Playback;
}
