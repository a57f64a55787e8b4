export interface NetworkStatus {
  /** False only if the device is known to have no connection. The server may still be down. */
  isOnline(): boolean;
  /** Reports each change of `isOnline`. Returns the unsubscribe function. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}
