export interface GoogleSignIn {
  /** Shows Google's account chooser. Returns the ID token, or null if the user cancels. */
  requestIdToken(): Promise<string | null>;
}
