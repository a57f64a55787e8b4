import type { DocumentReference, Timestamp } from 'firebase-admin/firestore';

import { createKeyedHash } from '../hashes';
import { SERVER_COLLECTIONS } from '../serverCollections';
import type { Backend } from '../services';

/** The latest code and the recent sends of one e-mail address. */
export interface EmailCodeDocument {
  /** Null once the code is used. */
  codeHash: string | null;
  codeExpiresAt: number;
  failedAttemptCount: number;
  nextSendAt: number;
  /** The times of the sends in the 24 hours up to the latest, oldest first. */
  sendTimes: number[];
  /** The field of the TTL policy. */
  deleteAt: Timestamp;
}

/** The id is a keyed hash, so the collection reveals no address. */
export function getEmailCodeReference(backend: Backend, email: string): DocumentReference {
  return backend.firestore
    .collection(SERVER_COLLECTIONS.emailCodes)
    .doc(createKeyedHash(backend.getHashKey(), email));
}

export function hashCode(backend: Backend, email: string, code: string): string {
  return createKeyedHash(backend.getHashKey(), email, code);
}
