// @ts-expect-error The package declares this React Native export only in its implementation.
import { getReactNativePersistence, type Persistence } from 'firebase/auth';

import { DEVICE_DATABASE_NAME } from '@/db/storageKeys';

import { SecureSessionStorage } from '../native/secureSessionStorage';
import type { Storage } from '../storage';

export function createSecurePersistence(storage: Storage): Persistence {
  return getReactNativePersistence(
    new SecureSessionStorage(storage.openDatabase(DEVICE_DATABASE_NAME)),
  );
}
