import {
  createUserWithEmailAndPassword,
  GoogleAuthProvider,
  onAuthStateChanged,
  signInWithCredential,
  signInWithCustomToken,
  signInWithEmailAndPassword,
  signOut,
  type User,
  type UserCredential,
} from 'firebase/auth';

import type { AuthService, AuthUser } from '../auth';
import type { FirebaseClient } from './firebaseClient';
import { sendRequest } from './sendRequest';

function toAuthUser({ uid, email, emailVerified }: User): AuthUser {
  // Every enabled sign-in method supplies an address.
  return { uid, email: email ?? '', isEmailVerified: emailVerified };
}

async function sendSignInRequest(signIn: () => Promise<UserCredential>): Promise<AuthUser> {
  return toAuthUser((await sendRequest(signIn)).user);
}

export function createFirebaseAuth({ auth }: FirebaseClient): AuthService {
  return {
    async getUser() {
      await auth.authStateReady();
      return auth.currentUser && toAuthUser(auth.currentUser);
    },

    onSessionEnd: (listener) =>
      onAuthStateChanged(auth, (user) => {
        if (user === null) {
          listener();
        }
      }),

    async refreshSession() {
      await sendRequest(async () => auth.currentUser?.reload());
    },

    signInWithGoogle: (idToken) =>
      sendSignInRequest(() => signInWithCredential(auth, GoogleAuthProvider.credential(idToken))),

    signInWithPassword: (email, password) =>
      sendSignInRequest(() => signInWithEmailAndPassword(auth, email, password)),

    signInWithToken: (customToken) =>
      sendSignInRequest(() => signInWithCustomToken(auth, customToken)),

    signUpWithPassword: (email, password) =>
      sendSignInRequest(() => createUserWithEmailAndPassword(auth, email, password)),

    signOut: () => signOut(auth),
  };
}
