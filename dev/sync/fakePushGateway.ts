import type { PushGateway } from '@/services/pushGateway';

export class FakePushGateway implements PushGateway {
  private isRegistered = false;
  private readonly listeners = new Set<() => void>();

  async register(): Promise<void> {
    this.isRegistered = true;
  }

  onMessage(listener: () => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** Delivers a message if the device is registered. */
  sendMessage(): void {
    if (this.isRegistered) {
      this.listeners.forEach((listener) => listener());
    }
  }
}
