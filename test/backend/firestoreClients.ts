import { initializeApp } from 'firebase/app';
import {
  collection,
  connectFirestoreEmulator,
  doc,
  getDoc,
  getDocs,
  getFirestore,
  query,
  setLogLevel,
  where,
  writeBatch,
  type DocumentData,
  type EmulatorMockTokenOptions,
  type Firestore,
} from 'firebase/firestore/lite';
import { randomUUID } from 'node:crypto';

import { DEMO_FIREBASE_OPTIONS, getBackendAddresses } from '@dev/backend/addresses';

export type DocumentsByPath = Record<string, DocumentData>;

export const PERMISSION_DENIED = { code: 'permission-denied' };

// The SDK logs a warning for each refused request.
setLogLevel('error');

/** Returns a client of the SDK that the app uses. Without `mockUserToken` it is signed out. */
export function createClient(mockUserToken?: EmulatorMockTokenOptions | string): Firestore {
  const { host, firestorePort } = getBackendAddresses();
  const client = getFirestore(initializeApp(DEMO_FIREBASE_OPTIONS, randomUUID()));
  connectFirestoreEmulator(client, host, firestorePort, { mockUserToken });
  return client;
}

/** Bypasses the rules. */
export const adminClient = createClient('owner');

export function createUserClient(uid: string, { isVerified = true } = {}): Firestore {
  return createClient({ sub: uid, email_verified: isVerified });
}

/** Replaces the documents in one atomic commit. */
export function commitDocuments(client: Firestore, documents: DocumentsByPath): Promise<void> {
  const batch = writeBatch(client);
  for (const [path, data] of Object.entries(documents)) {
    batch.set(doc(client, path), data);
  }
  return batch.commit();
}

export async function readDocument(
  path: string,
  client = adminClient,
): Promise<DocumentData | undefined> {
  return (await getDoc(doc(client, path))).data();
}

export async function listOwnedDocuments(
  collectionName: string,
  ownerId: string,
  client = adminClient,
): Promise<DocumentData[]> {
  const ownedQuery = query(collection(client, collectionName), where('ownerId', '==', ownerId));
  return (await getDocs(ownedQuery)).docs.map((document) => document.data());
}
