import type { SourceFile } from './files';

export interface IncomingShare {
  /** Shared text or a link. */
  text: string | null;
  /** Their URIs can become invalid at any time, so copy them on arrival. */
  files: SourceFile[];
}

export interface ShareInListener {
  onShare(share: IncomingShare): void;
  onError(error: Error): void;
}

export interface ShareIn {
  /**
   * Delivers each share once, starting with the one that launched the app. Returns the
   * unsubscribe function.
   */
  subscribe(listener: ShareInListener): () => void;
}
