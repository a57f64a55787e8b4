/** Silent push messages, which say only that the account's data changed on another device. */
export interface PushGateway {
  /** Registers this device for the signed-in account's messages. It is safe to repeat. */
  register(): Promise<void>;
  /** Returns the unsubscribe function. */
  onMessage(listener: () => void): () => void;
}
