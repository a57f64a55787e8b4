import { randomUUID } from 'node:crypto';

import { deleteApp } from 'firebase/app';
import { inMemoryPersistence } from 'firebase/auth';

import { createFirebaseServices } from '@/services/firebase/createFirebaseServices';
import type { FirebaseClient } from '@/services/firebase/firebaseClient';
import { createEmulatorClient } from '@dev/account/createEmulatorClient';
import { getBackendAddresses } from '@dev/backend/addresses';
import { fetchEmailCode } from '@dev/backend/mailInbox';

import { createTestServices } from '../createTestServices';

const clients: FirebaseClient[] = [];

afterAll(() => Promise.all(clients.map(({ app }) => deleteApp(app))));

/** Returns one device's services, with the real Firebase adapters connected to the emulators. */
export function createEmulatorTestServices() {
  const client = createEmulatorClient({ persistence: inMemoryPersistence, appName: randomUUID() });
  clients.push(client);
  return createTestServices(createFirebaseServices(client));
}

export function fetchSentCode(email: string): Promise<string> {
  return fetchEmailCode(getBackendAddresses().mailInboxUrl, email);
}
