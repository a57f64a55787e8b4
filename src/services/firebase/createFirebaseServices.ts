import type { Services } from '../services';
import { createFirebaseAccountApi } from './firebaseAccountApi';
import { createFirebaseAuth } from './firebaseAuth';
import type { FirebaseClient } from './firebaseClient';
import { createFirestoreDatabase } from './firestoreDatabase';
import { createFirestoreEntitlements } from './firestoreEntitlements';

export type FirebaseServices = Pick<
  Services,
  'auth' | 'accountApi' | 'entitlements' | 'remoteDatabase'
>;

export function createFirebaseServices(client: FirebaseClient): FirebaseServices {
  return {
    auth: createFirebaseAuth(client),
    accountApi: createFirebaseAccountApi(client),
    entitlements: createFirestoreEntitlements(client),
    remoteDatabase: createFirestoreDatabase(client),
  };
}
