import type { DocumentReference, Firestore, Transaction } from 'firebase-admin/firestore';

import type { Entitlement } from '@domain/entitlement';
import {
  ACCOUNT_COLLECTIONS,
  EMPTY_USAGE_DOCUMENT,
  type UsageDocument,
} from '@domain/serverDocuments';

import { createError } from '../errors';

export interface Account {
  usage: UsageDocument;
  entitlement: Entitlement | undefined;
}

export function getAccountReference(
  firestore: Firestore,
  collection: keyof typeof ACCOUNT_COLLECTIONS,
  uid: string,
): DocumentReference {
  return firestore.collection(ACCOUNT_COLLECTIONS[collection]).doc(uid);
}

/**
 * Throws `account-deleted` once deletion has begun. The marker is read in `transaction`, so the
 * transaction's writes either precede the deletion, which then removes them, or never commit.
 */
export async function readAccount(
  firestore: Firestore,
  transaction: Transaction,
  uid: string,
): Promise<Account> {
  const [marker, usage, entitlement] = await transaction.getAll(
    getAccountReference(firestore, 'deletedAccounts', uid),
    getAccountReference(firestore, 'usage', uid),
    getAccountReference(firestore, 'entitlements', uid),
  );
  if (marker?.exists) {
    throw createError('account-deleted', `Account ${uid} is deleted.`);
  }
  return {
    usage: (usage?.data() as UsageDocument | undefined) ?? EMPTY_USAGE_DOCUMENT,
    entitlement: entitlement?.data() as Entitlement | undefined,
  };
}
