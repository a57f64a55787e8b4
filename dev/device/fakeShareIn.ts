import type { IncomingShare, ShareIn, ShareInListener } from '@/services/shareIn';

import type { FileContents, MemoryFileSystem } from './memoryFileSystem';

export class FakeShareIn implements ShareIn {
  private listener: ShareInListener | null = null;
  private readonly undeliveredShares: IncomingShare[] = [];

  constructor(private readonly files: MemoryFileSystem) {}

  /** Shares into the app. Called before the app renders, it simulates a cold start. */
  simulateShare(contents: { text?: string; files?: FileContents[] }): IncomingShare {
    const share = {
      text: contents.text ?? null,
      files: (contents.files ?? []).map((file) => this.files.addTemporaryFile(file)),
    };
    this.undeliveredShares.push(share);
    this.deliverShares();
    return share;
  }

  simulateError(): void {
    this.listener?.onError(new Error('Simulated share failure'));
  }

  subscribe(listener: ShareInListener): () => void {
    this.listener = listener;
    this.deliverShares();
    return () => {
      this.listener = null;
    };
  }

  private deliverShares(): void {
    const { listener } = this;
    if (listener) {
      this.undeliveredShares.splice(0).forEach((share) => listener.onShare(share));
    }
  }
}
