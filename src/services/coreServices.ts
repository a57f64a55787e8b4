import type { Storage } from './storage';

export interface Clock {
  /** Returns milliseconds since the Unix epoch. */
  now(): number;
}

export interface Logger {
  /** Records an error that was handled. `message` names the operation and holds no user text. */
  logError(message: string, error: unknown): void;
}

/** The services that the local notebook needs. */
export interface CoreServices {
  storage: Storage;
  clock: Clock;
  logger: Logger;
  /** Returns a new UUID. */
  generateId(): string;
}
