import type { AppStateService } from '@/services/appState';

export class FakeAppState implements AppStateService {
  private isForeground = true;
  private readonly listeners = new Set<(isInForeground: boolean) => void>();

  setInForeground(isInForeground: boolean): void {
    if (isInForeground !== this.isForeground) {
      this.isForeground = isInForeground;
      this.listeners.forEach((listener) => listener(isInForeground));
    }
  }

  /** Simulates a visit to another app, such as Settings. */
  leaveAndReturn(): void {
    this.setInForeground(false);
    this.setInForeground(true);
  }

  isInForeground(): boolean {
    return this.isForeground;
  }

  subscribe(listener: (isInForeground: boolean) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }
}
