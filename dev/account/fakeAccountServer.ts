import type { AuthUser } from '@/services/auth';
import { ServerError } from '@/services/serverError';

export const FAKE_EMAIL_CODE = '481502';

const MAX_CODE_ATTEMPTS = 5;

interface FakeAccount extends AuthUser {
  password: string | null;
  /** A session is valid only while it holds the account's current value. */
  sessionVersion: number;
}

/** The state that the fake auth and account services of several devices share. */
export class FakeAccountServer {
  /** While set, every request rejects with this error. */
  failure: ServerError | null = null;
  readonly deletedUids = new Set<string>();
  /** The recipient of each code e-mail, oldest first. */
  readonly codeRecipients: string[] = [];

  private readonly accountsByEmail = new Map<string, FakeAccount>();
  private readonly remainingAttemptsByEmail = new Map<string, number>();
  private createdAccountCount = 0;

  receiveRequest(): void {
    if (this.failure) {
      throw this.failure;
    }
  }

  findAccount(email: string): FakeAccount | undefined {
    return this.accountsByEmail.get(email);
  }

  /** Replaces any account with the same `email`. */
  createAccount(
    email: string,
    password: string | null = null,
    isEmailVerified = true,
  ): FakeAccount {
    this.createdAccountCount += 1;
    const uid = `user-${this.createdAccountCount}`;
    const account = { uid, email, isEmailVerified, password, sessionVersion: 0 };
    this.accountsByEmail.set(email, account);
    return account;
  }

  deleteAccount(email: string): void {
    this.deletedUids.add(this.requireAccount(email).uid);
    this.accountsByEmail.delete(email);
  }

  revokeSessions(email: string): void {
    this.requireAccount(email).sessionVersion += 1;
  }

  sendCode(email: string): void {
    this.codeRecipients.push(email);
    this.remainingAttemptsByEmail.set(email, MAX_CODE_ATTEMPTS);
  }

  /** @throws ServerError unless `code` is the unused code of `email`. */
  consumeCode(email: string, code: string): void {
    const remainingAttempts = this.remainingAttemptsByEmail.get(email);
    if (remainingAttempts === undefined) {
      throw new ServerError({ reason: 'code-expired' });
    }
    if (remainingAttempts === 0) {
      throw new ServerError({ reason: 'too-many-attempts' });
    }
    if (code !== FAKE_EMAIL_CODE) {
      this.remainingAttemptsByEmail.set(email, remainingAttempts - 1);
      throw new ServerError({ reason: 'wrong-code', remainingAttempts: remainingAttempts - 1 });
    }
    this.remainingAttemptsByEmail.delete(email);
  }

  requireAccount(email: string): FakeAccount {
    const account = this.findAccount(email);
    if (!account) {
      throw new Error(`No account with email "${email}"`);
    }
    return account;
  }
}
