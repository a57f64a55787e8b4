import { Mutex } from 'es-toolkit/promise/mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AuthService, AuthUser } from '@/services/auth';
import { getServerErrorDetails, type ServerErrorReason } from '@/services/serverError';
import type { NotebookStore } from '@/store/notebookStore';
import type { SyncStore } from '@/store/sync/syncStore';
import { countDeviceOnlyData, type DeviceOnlyCounts } from '@/sync/deviceOnlyData';
import { runExclusively } from '@/utils/runExclusively';
import type { CallableRequestOf } from '@domain/callables';

import { AccountLifecycle, type SessionServices } from './accountLifecycle';

/** Outcomes of a background request that the session's state already reflects. */
const EXPECTED_REASONS: ServerErrorReason[] = ['unreachable', 'signed-out', 'account-disabled'];

export interface SessionState {
  /**
   * "unknown" lasts until the stored session is restored; the last notebook is open meanwhile.
   * "expired" is an account's notebook without a session: it works, and does not sync.
   */
  status: 'unknown' | 'guest' | 'signedIn' | 'expired';
  /** True after the notebook of an account that was deleted elsewhere has been removed. */
  hasDeletionNotice: boolean;
  /** Applies the stored session, then checks it with the server. It never rejects. */
  checkSession(): Promise<void>;
  /**
   * Resolves to null if the user cancels. Each sign-in opens the account only if the returned
   * user `isEmailVerified`; otherwise `signInWithCode` must confirm the address first.
   */
  signInWithGoogle(): Promise<AuthUser | null>;
  signInWithPassword(email: string, password: string): Promise<AuthUser>;
  signInWithCode(request: CallableRequestOf<'verifyEmailCode'>): Promise<AuthUser>;
  signUp(email: string, password: string): Promise<AuthUser>;
  /** Ends the session of a user whose address was never confirmed. It never rejects. */
  discardUnverifiedSession(): Promise<void>;
  /** Tries a last sync, and counts what still exists only on this device. */
  prepareSignOut(): Promise<DeviceOnlyCounts>;
  signOut(): Promise<void>;
  deleteAccount(): Promise<void>;
  dismissDeletionNotice(): void;
}

export type SessionStore = StoreApi<SessionState>;

/** Repeating a sign-up that was never confirmed continues it, if `password` is the same. */
async function signUpOrResume(
  auth: AuthService,
  email: string,
  password: string,
): Promise<AuthUser> {
  try {
    return await auth.signUpWithPassword(email, password);
  } catch (signUpError) {
    if (getServerErrorDetails(signUpError).reason !== 'email-in-use') {
      throw signUpError;
    }
    return auth.signInWithPassword(email, password).catch(() => Promise.reject(signUpError));
  }
}

export function createSessionStore(
  services: SessionServices,
  notebookStore: NotebookStore,
  syncStore: SyncStore,
): SessionStore {
  const { auth, accountApi, googleSignIn, network, logger } = services;
  const lifecycle = new AccountLifecycle(services, notebookStore, syncStore);
  const mutex = new Mutex();
  let isServerCheckRunning = false;

  function logUnexpectedError(error: unknown): void {
    if (!EXPECTED_REASONS.includes(getServerErrorDetails(error).reason)) {
      logger.logError('Updating the session failed', error);
    }
  }

  async function applyStoredSession(): Promise<void> {
    const user = await auth.getUser();
    if (!user?.isEmailVerified) {
      await syncStore.getState().stop();
      store.setState({ status: lifecycle.getOwnerId() === null ? 'guest' : 'expired' });
    } else if (store.getState().status !== 'signedIn' || lifecycle.getOwnerId() !== user.uid) {
      await lifecycle.openAccount(user);
      store.setState({ status: 'signedIn' });
    }
  }

  async function leaveAccount(options: { isDeleted: boolean }): Promise<void> {
    await syncStore.getState().stop();
    await auth.signOut();
    await lifecycle.closeAccount(options);
    store.setState({ status: 'guest' });
  }

  /** The SDK reports revocation and deletion alike, so only the marker justifies a wipe. */
  async function checkWithServer(uid: string): Promise<void> {
    await auth.refreshSession().catch(logUnexpectedError);
    await runExclusively(mutex, applyStoredSession);
    if (!(await accountApi.isAccountDeleted(uid))) {
      return;
    }
    await runExclusively(mutex, async () => {
      if (lifecycle.getOwnerId() !== uid) {
        return;
      }
      if ((await auth.getUser())?.uid === uid) {
        // The auth user is deleted last, so a valid session means that the deletion is incomplete.
        await accountApi.deleteAccount().catch(logUnexpectedError);
      }
      await leaveAccount({ isDeleted: true });
      store.setState({ hasDeletionNotice: true });
    });
  }

  async function checkSession(): Promise<void> {
    if (notebookStore.getState().status !== 'ready') {
      return;
    }
    await runExclusively(mutex, applyStoredSession).catch(logUnexpectedError);
    const uid = lifecycle.getOwnerId();
    if (uid !== null && network.isOnline() && !isServerCheckRunning) {
      isServerCheckRunning = true;
      await checkWithServer(uid).catch(logUnexpectedError);
      isServerCheckRunning = false;
    }
  }

  function signIn(authenticate: () => Promise<AuthUser>): Promise<AuthUser> {
    return runExclusively(mutex, async () => {
      const user = await authenticate();
      try {
        await applyStoredSession();
      } catch (error) {
        // The user is told that signing in failed, so it must not complete at the next launch.
        await auth.signOut();
        throw error;
      }
      return user;
    });
  }

  const store = createStore<SessionState>((set) => ({
    status: 'unknown',
    hasDeletionNotice: false,
    checkSession,

    async signInWithGoogle() {
      const idToken = await googleSignIn.requestIdToken();
      return idToken === null ? null : signIn(() => auth.signInWithGoogle(idToken));
    },

    signInWithPassword: (email, password) => signIn(() => auth.signInWithPassword(email, password)),

    signInWithCode: (request) =>
      signIn(async () => auth.signInWithToken((await accountApi.verifyEmailCode(request)).token)),

    signUp: (email, password) => signIn(() => signUpOrResume(auth, email, password)),

    discardUnverifiedSession: () =>
      runExclusively(mutex, async () => {
        if ((await auth.getUser())?.isEmailVerified === false) {
          await auth.signOut();
        }
      }).catch(logUnexpectedError),

    async prepareSignOut() {
      await syncStore.getState().syncNow();
      return countDeviceOnlyData(notebookStore.getState().notebook);
    },

    signOut: () => runExclusively(mutex, () => leaveAccount({ isDeleted: false })),

    deleteAccount: () =>
      runExclusively(mutex, async () => {
        await syncStore.getState().stop();
        try {
          await accountApi.deleteAccount();
        } catch (error) {
          syncStore.getState().start();
          throw error;
        }
        await leaveAccount({ isDeleted: true });
      }),

    dismissDeletionNotice: () => set({ hasDeletionNotice: false }),
  }));

  auth.onSessionEnd(checkSession);
  syncStore.getState().subscribeToRefusals(checkSession);
  return store;
}
