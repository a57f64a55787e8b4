import type { HttpsError } from 'firebase-functions/https';

import type { CallableRequestOf, CallableResponseOf } from '@domain/callables';

import { findUserByEmail } from '../accounts/authUsers';
import type { Caller } from '../caller';
import { createError } from '../errors';
import { areHashesEqual } from '../hashes';
import type { Backend } from '../services';
import { getEmailCodeReference, hashCode, type EmailCodeDocument } from './emailCodeDocument';
import { throttleCaller } from './throttleCaller';

const MAX_ATTEMPTS = 5;

/** Marks the code as used, or counts the failed attempt and throws. */
async function consumeCode(backend: Backend, email: string, code: string): Promise<void> {
  const reference = getEmailCodeReference(backend, email);
  // The callback returns its error, since throwing would roll the attempt count back.
  const error = await backend.firestore.runTransaction<HttpsError | null>(async (transaction) => {
    const stored = (await transaction.get(reference)).data() as EmailCodeDocument | undefined;
    if (!stored?.codeHash || stored.codeExpiresAt <= Date.now()) {
      return createError('code-expired', 'The address has no unused, unexpired code.');
    }
    if (stored.failedAttemptCount >= MAX_ATTEMPTS) {
      return createError('too-many-attempts', `A code allows ${MAX_ATTEMPTS} attempts.`);
    }
    if (!areHashesEqual(stored.codeHash, hashCode(backend, email, code))) {
      const failedAttemptCount = stored.failedAttemptCount + 1;
      transaction.update(reference, { failedAttemptCount });
      return createError('wrong-code', 'The code does not match.', {
        remainingAttempts: MAX_ATTEMPTS - failedAttemptCount,
      });
    }
    transaction.update(reference, { codeHash: null });
    return null;
  });
  if (error) {
    throw error;
  }
}

/** Returns the uid of the verified user for `email`, which the caller has proved to own. */
async function claimUser(
  { auth }: Backend,
  caller: Caller,
  email: string,
  password: string | undefined,
): Promise<string> {
  const user = await findUserByEmail(auth, email);
  if (user?.disabled) {
    throw createError('account-disabled', `User ${user.uid} is disabled.`);
  }
  if (user && (user.emailVerified || user.uid === caller.user?.uid)) {
    await auth.updateUser(user.uid, { emailVerified: true, password });
    return user.uid;
  }
  if (user) {
    // Someone else may have registered this address and would keep a password and a session.
    // The rules let no unverified user write, so no data is lost.
    await auth.deleteUser(user.uid);
  }
  return (await auth.createUser({ email, emailVerified: true, password })).uid;
}

export async function verifyEmailCode(
  backend: Backend,
  caller: Caller,
  { email, code, newPassword }: CallableRequestOf<'verifyEmailCode'>,
): Promise<CallableResponseOf<'verifyEmailCode'>> {
  await throttleCaller(backend, caller, 'verifyEmailCode');
  await consumeCode(backend, email, code);
  const uid = await claimUser(backend, caller, email, newPassword ?? undefined);
  return { token: await backend.auth.createCustomToken(uid) };
}
