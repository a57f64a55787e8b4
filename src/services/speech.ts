export interface SpeechSupport {
  isAvailable: boolean;
  /** If false, recognition sends audio to the system's speech service. */
  isOnDevice: boolean;
  /** False before Android 13. */
  canPersistAudio: boolean;
}

export interface SpeechOptions {
  /** A BCP 47 tag, such as "de-DE". */
  locale: string;
  requiresOnDevice: boolean;
  /** Also records a WAV file, which reaches 25 MB after about 13 minutes. */
  persistsAudio: boolean;
}

export interface SpeechResult {
  /** The current segment only. A segment ends at a pause; append the final ones. */
  transcript: string;
  isFinal: boolean;
}

export type SpeechFailure = 'permission' | 'network' | 'language' | 'interrupted' | 'unknown';

export interface SpeechOutcome {
  /** The temporary WAV file, if `persistsAudio` was set and any audio was captured. */
  audioUri: string | null;
  /** Null after `stop`, and after silence. */
  failure: SpeechFailure | null;
}

export interface SpeechListener {
  onResult(result: SpeechResult): void;
  /** The input level, from 0 (silence) to 1, about ten times a second. */
  onLevel(level: number): void;
  /** Called exactly once and last, whether `stop` or the system ended the session. */
  onEnd(outcome: SpeechOutcome): void;
}

export interface SpeechSession {
  /** Delivers the last final result, then `onEnd`. */
  stop(): void;
}

export interface SpeechRecognizer {
  getSupport(locale: string): Promise<SpeechSupport>;
  /** Requires the "speech" permission. One session runs at a time, and never during a recording. */
  start(options: SpeechOptions, listener: SpeechListener): SpeechSession;
}
