import type { GoogleSignIn } from '@/services/googleSignIn';

/** Issues the unsigned JSON token that the Auth emulator accepts as a Google ID token. */
export class FakeGoogleSignIn implements GoogleSignIn {
  /** The account that the user chooses, or null if the user cancels. */
  constructor(public email: string | null = 'google.user@example.com') {}

  async requestIdToken(): Promise<string | null> {
    const { email } = this;
    return email && JSON.stringify({ sub: `google-${email}`, email, email_verified: true });
  }
}
