import type { AuthService, AuthUser } from '@/services/auth';
import { ServerError } from '@/services/serverError';

import type { FakeAccountServer } from './fakeAccountServer';

/** One device's session. Keep the instance across two app instances to simulate a restart. */
export class FakeAuth implements AuthService {
  private session: { user: AuthUser; version: number } | null = null;
  private readonly sessionEndListeners = new Set<() => void>();

  constructor(private readonly server: FakeAccountServer) {}

  async getUser(): Promise<AuthUser | null> {
    return this.session?.user ?? null;
  }

  onSessionEnd(listener: () => void): () => void {
    this.sessionEndListeners.add(listener);
    return () => this.sessionEndListeners.delete(listener);
  }

  async refreshSession(): Promise<void> {
    if (!this.session) {
      return;
    }
    this.server.receiveRequest();
    const { user, version } = this.session;
    const account = this.server.findAccount(user.email);
    if (account?.uid !== user.uid || account.sessionVersion !== version) {
      await this.signOut();
      throw new ServerError({ reason: 'signed-out' });
    }
  }

  async signInWithGoogle(idToken: string): Promise<AuthUser> {
    this.server.receiveRequest();
    const { email } = JSON.parse(idToken) as { email: string };
    if (!this.server.findAccount(email)?.isEmailVerified) {
      this.server.createAccount(email);
    }
    return this.startSession(email);
  }

  async signInWithPassword(email: string, password: string): Promise<AuthUser> {
    this.server.receiveRequest();
    if (this.server.findAccount(email)?.password !== password) {
      throw new ServerError({ reason: 'wrong-credentials' });
    }
    return this.startSession(email);
  }

  /** The token from `createFakeAccountApi` is the account's address. */
  async signInWithToken(customToken: string): Promise<AuthUser> {
    this.server.receiveRequest();
    return this.startSession(customToken);
  }

  async signUpWithPassword(email: string, password: string): Promise<AuthUser> {
    this.server.receiveRequest();
    if (this.server.findAccount(email)) {
      throw new ServerError({ reason: 'email-in-use' });
    }
    this.server.createAccount(email, password, false);
    return this.startSession(email);
  }

  async signOut(): Promise<void> {
    this.session = null;
    this.sessionEndListeners.forEach((listener) => listener());
  }

  private startSession(email: string): AuthUser {
    const { uid, isEmailVerified, sessionVersion } = this.server.requireAccount(email);
    const user = { uid, email, isEmailVerified };
    this.session = { user, version: sessionVersion };
    return user;
  }
}
