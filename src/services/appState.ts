export interface AppStateService {
  isInForeground(): boolean;
  /**
   * Reports moves between foreground and background. iOS's "inactive" state (a system prompt, the
   * app switcher) counts as foreground. Returns the unsubscribe function.
   */
  subscribe(listener: (isInForeground: boolean) => void): () => void;
}
