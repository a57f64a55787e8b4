import { randomUUID } from 'node:crypto';

import { inMemoryPersistence, signInWithEmailAndPassword } from 'firebase/auth';

import type { FirebaseClient } from '@/services/firebase/firebaseClient';
import { createEmulatorClient } from '@dev/account/createEmulatorClient';

import type { TestAccount } from '../backend/accounts';

/** Returns a new client that is signed in to `account` on the emulators. */
export async function connectToAccount({ email, password }: TestAccount): Promise<FirebaseClient> {
  const client = createEmulatorClient({ persistence: inMemoryPersistence, appName: randomUUID() });
  await signInWithEmailAndPassword(client.auth, email, password);
  return client;
}
