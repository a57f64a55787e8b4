import type {
  SpeechFailure,
  SpeechListener,
  SpeechOptions,
  SpeechRecognizer,
  SpeechSession,
  SpeechSupport,
} from '@/services/speech';

import { getSimulatedLevel } from './fakeAudioRecorder';
import type { MemoryFileSystem } from './memoryFileSystem';
import { createSampleAudio } from './sampleFiles';

const WORD_DURATION_MS = 400;

interface ActiveSession {
  options: SpeechOptions;
  listener: SpeechListener;
  elapsedMs: number;
  interimTranscript: string;
}

/** Hears what `emitResult` is given, and the sentences of `script` as `advance` passes time. */
export class FakeSpeechRecognizer implements SpeechRecognizer {
  support: SpeechSupport = { isAvailable: true, isOnDevice: true, canPersistAudio: true };
  script: readonly string[] = [];
  /** The options of every session, oldest first. */
  readonly startedOptions: SpeechOptions[] = [];

  private session: ActiveSession | null = null;

  constructor(private readonly files: MemoryFileSystem) {}

  get isListening(): boolean {
    return this.session !== null;
  }

  emitResult(transcript: string, isFinal = true): void {
    if (this.session) {
      this.session.interimTranscript = isFinal ? '' : transcript;
      this.session.listener.onResult({ transcript, isFinal });
    }
  }

  advance(durationMs: number): void {
    const { session } = this;
    if (!session) {
      return;
    }
    const results = this.script.flatMap((sentence) =>
      sentence.split(' ').map((_, index, words) => ({
        transcript: words.slice(0, index + 1).join(' '),
        isFinal: index === words.length - 1,
      })),
    );
    const startIndex = Math.floor(session.elapsedMs / WORD_DURATION_MS);
    session.elapsedMs += durationMs;
    session.listener.onLevel(getSimulatedLevel(session.elapsedMs));
    for (const result of results.slice(startIndex, session.elapsedMs / WORD_DURATION_MS)) {
      this.emitResult(result.transcript, result.isFinal);
    }
  }

  /** Ends the session as the system does. */
  endSession(failure: SpeechFailure | null = null): void {
    const { session } = this;
    if (!session) {
      return;
    }
    if (session.interimTranscript !== '' && failure === null) {
      this.emitResult(session.interimTranscript);
    }
    this.session = null;
    const audioUri = session.options.persistsAudio
      ? this.files.addTemporaryFile(createSampleAudio(session.elapsedMs)).uri
      : null;
    session.listener.onEnd({ audioUri, failure });
  }

  async getSupport(): Promise<SpeechSupport> {
    return this.support;
  }

  start(options: SpeechOptions, listener: SpeechListener): SpeechSession {
    this.startedOptions.push(options);
    this.session = { options, listener, elapsedMs: 0, interimTranscript: '' };
    return { stop: () => this.endSession() };
  }
}
