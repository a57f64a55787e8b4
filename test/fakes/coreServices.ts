import { randomUUID } from 'node:crypto';

import type { Clock, Logger } from '@/services/coreServices';

import { MemoryStorage } from './memoryStorage';

/** Follows the system clock from a settable offset, or stands still after `freezeAt`. */
class FakeClock implements Clock {
  private offsetMs = 0;
  private frozenTime: number | null = null;

  now = () => (this.frozenTime ?? Date.now()) + this.offsetMs;

  freezeAt(time: number) {
    this.frozenTime = time;
    this.offsetMs = 0;
  }

  advance(durationMs: number) {
    this.offsetMs += durationMs;
  }
}

class RecordingLogger implements Logger {
  readonly errors: { message: string; error: unknown }[] = [];

  logError(message: string, error: unknown) {
    this.errors.push({ message, error });
  }
}

export function createFakeCoreServices() {
  return {
    storage: new MemoryStorage(),
    clock: new FakeClock(),
    logger: new RecordingLogger(),
    generateId: (): string => randomUUID(),
  };
}
