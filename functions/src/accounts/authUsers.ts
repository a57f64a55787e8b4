import { FirebaseAuthError, type Auth, type UserRecord } from 'firebase-admin/auth';

function ignoreMissingUser(error: unknown): undefined {
  if (error instanceof FirebaseAuthError && error.code === 'auth/user-not-found') {
    return undefined;
  }
  throw error;
}

export function findUserByEmail(auth: Auth, email: string): Promise<UserRecord | undefined> {
  return auth.getUserByEmail(email).catch(ignoreMissingUser);
}

export function deleteUserIfPresent(auth: Auth, uid: string): Promise<void> {
  return auth.deleteUser(uid).catch(ignoreMissingUser);
}
