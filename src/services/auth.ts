export interface AuthUser {
  uid: string;
  email: string;
  /** An unverified user may hold no data, so the app treats it as a guest. */
  isEmailVerified: boolean;
}

/** Methods that contact the server reject with `ServerError`. */
export interface AuthService {
  /** Waits until the stored session is restored, which may take a request. */
  getUser(): Promise<AuthUser | null>;
  /**
   * Calls `listener` when there is no longer a user: after `signOut`, or when the server reports
   * that the session is revoked or the account deleted. Returns the unsubscribe function.
   */
  onSessionEnd(listener: () => void): () => void;
  /** Asks the server whether the session is still valid, and ends it if it is not. */
  refreshSession(): Promise<void>;
  signInWithGoogle(idToken: string): Promise<AuthUser>;
  signInWithPassword(email: string, password: string): Promise<AuthUser>;
  signInWithToken(customToken: string): Promise<AuthUser>;
  /** Creates an unverified user and signs in as that user. */
  signUpWithPassword(email: string, password: string): Promise<AuthUser>;
  /** Removes the session from this device. It makes no request. */
  signOut(): Promise<void>;
}
