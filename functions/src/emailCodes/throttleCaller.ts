import { Timestamp } from 'firebase-admin/firestore';

import { HOUR_MS } from '@domain/units';

import type { Caller } from '../caller';
import { createError } from '../errors';
import { createKeyedHash } from '../hashes';
import { SERVER_COLLECTIONS } from '../serverCollections';
import type { Backend } from '../services';

const WINDOW_MS = HOUR_MS;

/** Calls per window. Mobile carriers put many users behind one address. */
const CALL_LIMITS = { requestEmailCode: 30, verifyEmailCode: 60 } as const;

interface ThrottleDocument {
  callCount: number;
  /** The end of the window, and the field of the TTL policy. */
  deleteAt: Timestamp;
}

/** Counts one call, or throws `caller-throttled` if the caller has reached its limit. */
export async function throttleCaller(
  backend: Backend,
  caller: Caller,
  callableName: keyof typeof CALL_LIMITS,
): Promise<void> {
  const reference = backend.firestore
    .collection(SERVER_COLLECTIONS.callerThrottles)
    .doc(createKeyedHash(backend.getHashKey(), callableName, caller.throttleKey));
  const callLimit = CALL_LIMITS[callableName];

  await backend.firestore.runTransaction(async (transaction) => {
    const stored = (await transaction.get(reference)).data() as ThrottleDocument | undefined;
    const now = Date.now();
    if (!stored || stored.deleteAt.toMillis() <= now) {
      transaction.set(reference, { callCount: 1, deleteAt: Timestamp.fromMillis(now + WINDOW_MS) });
      return;
    }
    if (stored.callCount >= callLimit) {
      throw createError('caller-throttled', `${callableName} allows ${callLimit} calls an hour.`, {
        retryAfterMs: stored.deleteAt.toMillis() - now,
      });
    }
    transaction.update(reference, { callCount: stored.callCount + 1 });
  });
}
