import Constants from 'expo-constants';
import { browserLocalPersistence } from 'firebase/auth';
import { Platform } from 'react-native';

import {
  createFirebaseServices,
  type FirebaseServices,
} from '@/services/firebase/createFirebaseServices';
import { createSecurePersistence } from '@/services/firebase/securePersistence';
import { createNetInfoNetwork } from '@/services/native/netInfoNetwork';
import type { Storage } from '@/services/storage';

import { createEmulatorClient } from './createEmulatorClient';
import { FakeNetwork } from './fakeNetwork';

/** The emulators run on the machine that serves the bundle. */
export function getEmulatorHost(): string | undefined {
  return Platform.OS === 'web'
    ? globalThis.location.hostname
    : Constants.expoConfig?.hostUri?.split(':')[0];
}

/** `network` follows the device's connection, and the dev menu can override it until it changes. */
export function createEmulatorServices(
  storage: Storage,
): FirebaseServices & { network: FakeNetwork } {
  const persistence =
    Platform.OS === 'web' ? browserLocalPersistence : createSecurePersistence(storage);
  const network = new FakeNetwork();
  createNetInfoNetwork().subscribe((isOnline) => network.setOnline(isOnline));
  return {
    ...createFirebaseServices(createEmulatorClient({ persistence }, getEmulatorHost())),
    network,
  };
}
