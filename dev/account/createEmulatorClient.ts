import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore/lite';
import { connectFunctionsEmulator } from 'firebase/functions';

import {
  createFirebaseClient,
  type FirebaseClient,
  type FirebaseClientOptions,
} from '@/services/firebase/firebaseClient';

import { DEMO_FIREBASE_OPTIONS, getBackendAddresses } from '../backend/addresses';

/** `host` is the machine that runs the emulators; it defaults to the loopback address. */
export function createEmulatorClient(
  options: Omit<FirebaseClientOptions, 'firebaseOptions'>,
  host?: string,
): FirebaseClient {
  const addresses = getBackendAddresses(host);
  const client = createFirebaseClient({ ...options, firebaseOptions: DEMO_FIREBASE_OPTIONS });
  connectAuthEmulator(client.auth, addresses.authUrl, { disableWarnings: true });
  connectFirestoreEmulator(client.firestore, addresses.host, addresses.firestorePort);
  connectFunctionsEmulator(client.functions, addresses.host, addresses.functionsPort);
  return client;
}
