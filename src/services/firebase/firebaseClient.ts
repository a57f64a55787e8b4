import { initializeApp, type FirebaseApp, type FirebaseOptions } from 'firebase/app';
import { initializeAuth, type Auth, type Persistence } from 'firebase/auth';
import { getFirestore, type Firestore } from 'firebase/firestore/lite';
import { getFunctions, type Functions } from 'firebase/functions';

import { FUNCTIONS_REGION } from '@domain/callables';

export interface FirebaseClient {
  app: FirebaseApp;
  auth: Auth;
  firestore: Firestore;
  functions: Functions;
}

export interface FirebaseClientOptions {
  firebaseOptions: FirebaseOptions;
  /** Where the session is stored between launches. */
  persistence: Persistence;
  /** Distinguishes several clients in one process. */
  appName?: string;
}

/** Returns at once. It makes no request unless `persistence` holds a session to refresh. */
export function createFirebaseClient({
  firebaseOptions,
  persistence,
  appName,
}: FirebaseClientOptions): FirebaseClient {
  const app = initializeApp(firebaseOptions, appName);
  return {
    app,
    auth: initializeAuth(app, { persistence }),
    firestore: getFirestore(app),
    functions: getFunctions(app, FUNCTIONS_REGION),
  };
}
