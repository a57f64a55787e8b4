import type { DocumentReference, Firestore, Transaction } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import { hash } from 'node:crypto';

import type { CallableRequestOf, CallableResponseOf } from '@domain/callables';
import type { Entitlement } from '@domain/entitlement';

import { getAccountReference, readAccount } from '../accounts/readAccount';
import { requireVerifiedUser, type Caller } from '../caller';
import { createError } from '../errors';
import { SERVER_COLLECTIONS } from '../serverCollections';
import type { Backend, Purchase, ReceiptVerifier } from '../services';

/** Binds a store subscription to the first account that presents one of its receipts. */
interface SubscriptionDocument {
  ownerId: string;
}

/** The id is hashed because a store's id may be too long for a document id or contain a slash. */
function getSubscriptionReference(firestore: Firestore, purchase: Purchase): DocumentReference {
  return firestore
    .collection(SERVER_COLLECTIONS.subscriptions)
    .doc(hash('sha256', purchase.subscriptionId));
}

async function fetchPurchase(
  verifier: ReceiptVerifier | undefined,
  receipt: string,
): Promise<Purchase> {
  if (!verifier) {
    throw createError('verification-unavailable', 'No receipt verifier is configured.');
  }
  const purchase = await verifier.verifyReceipt(receipt).catch((error: unknown) => {
    logger.error('The receipt verifier failed.', error);
    throw createError('verification-unavailable', 'The receipt verifier failed.');
  });
  if (!purchase) {
    throw createError('receipt-invalid', 'The store did not issue this receipt.');
  }
  if (purchase.expiresAt <= Date.now()) {
    throw createError('receipt-expired', `The receipt expired at ${purchase.expiresAt}.`);
  }
  return purchase;
}

function coversPurchase(entitlement: Entitlement, purchase: Purchase): boolean {
  return (
    entitlement.plan === 'premium' && (entitlement.expiresAt ?? Infinity) >= purchase.expiresAt
  );
}

async function grantPurchase(
  firestore: Firestore,
  transaction: Transaction,
  uid: string,
  purchase: Purchase,
): Promise<Entitlement> {
  const reference = getSubscriptionReference(firestore, purchase);
  const { entitlement: current } = await readAccount(firestore, transaction, uid);
  const stored = (await transaction.get(reference)).data() as SubscriptionDocument | undefined;
  if (stored && stored.ownerId !== uid) {
    throw createError('receipt-foreign', 'The subscription belongs to another account.');
  }
  transaction.set(reference, { ownerId: uid } satisfies SubscriptionDocument);

  // The end date comes from the receipt alone, so a replayed or older receipt changes nothing.
  if (current && coversPurchase(current, purchase)) {
    return current;
  }
  if (current && purchase.source === 'trial') {
    throw createError('trial-already-used', `Account ${uid} has had premium before.`);
  }
  const entitlement: Entitlement = {
    userId: uid,
    plan: 'premium',
    source: purchase.source,
    expiresAt: purchase.expiresAt,
    verifiedAt: Date.now(),
  };
  transaction.set(getAccountReference(firestore, 'entitlements', uid), entitlement);
  return entitlement;
}

export async function verifyReceipt(
  { firestore, receiptVerifier }: Backend,
  caller: Caller,
  { receipt }: CallableRequestOf<'verifyReceipt'>,
): Promise<CallableResponseOf<'verifyReceipt'>> {
  const { uid } = requireVerifiedUser(caller);
  const purchase = await fetchPurchase(receiptVerifier, receipt);
  const entitlement = await firestore.runTransaction((transaction) =>
    grantPurchase(firestore, transaction, uid, purchase),
  );
  return { entitlement };
}
