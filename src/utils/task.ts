import { TimeSlicer } from './scheduling';
import type { Steps } from './steps';

export class TaskCancelledError extends Error {
  constructor() {
    super('The task was cancelled');
    this.name = 'TaskCancelledError';
  }
}

/** Long work that shares the UI thread: it pauses regularly, reports progress and can be cancelled. */
export class Task {
  private readonly slicer = new TimeSlicer();
  private isCancelled = false;
  private progress = 0;

  /** `onProgress` receives the completed fraction, from 0 to 1, once per whole per cent. */
  constructor(private readonly onProgress: (progress: number) => void = () => {}) {}

  cancel(): void {
    this.isCancelled = true;
  }

  /** Reported progress never decreases. */
  reportProgress(fraction: number): void {
    const progress = Math.floor(fraction * 100) / 100;
    if (progress > this.progress && !this.isCancelled) {
      this.progress = progress;
      this.onProgress(progress);
    }
  }

  /** Callers check this first in a loop over records, because an await per record is slow. */
  needsPause(): boolean {
    return this.slicer.isExpired();
  }

  /**
   * Yields to the event loop if the time slice is used up.
   * @throws TaskCancelledError
   */
  async pause(): Promise<void> {
    if (this.needsPause()) {
      await this.slicer.startNextSlice();
    }
    if (this.isCancelled) {
      throw new TaskCancelledError();
    }
  }

  /** Runs `steps` with pauses, and reports their progress unless `isSilent` is true. */
  async run<Result>(steps: Steps<Result>, { isSilent = false } = {}): Promise<Result> {
    let step = steps.next();
    while (!step.done) {
      if (this.needsPause()) {
        this.reportProgress(isSilent ? 0 : step.value);
        await this.pause();
      }
      step = steps.next();
    }
    await this.pause();
    return step.value;
  }
}
