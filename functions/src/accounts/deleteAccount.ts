import type { Query } from 'firebase-admin/firestore';

import type { CallableResponseOf } from '@domain/callables';
import { COLLECTION_NAMES } from '@domain/records';

import { requireUser, type Caller } from '../caller';
import { getEmailCodeReference } from '../emailCodes/emailCodeDocument';
import { SERVER_COLLECTIONS } from '../serverCollections';
import type { Backend } from '../services';
import { deleteUserIfPresent } from './authUsers';
import { getAccountReference } from './readAccount';

const PAGE_SIZE = 500;

async function deleteQueryResults(query: Query): Promise<void> {
  const pageQuery = query.select().limit(PAGE_SIZE);
  let page = await pageQuery.get();
  while (!page.empty) {
    const batch = query.firestore.batch();
    page.docs.forEach((document) => batch.delete(document.ref));
    await batch.commit();
    page = await pageQuery.startAfter(page.docs.at(-1)).get();
  }
}

/** Every step is idempotent and the auth user goes last, so a failed call can be retried. */
export async function deleteAccount(
  backend: Backend,
  caller: Caller,
): Promise<CallableResponseOf<'deleteAccount'>> {
  const { auth, firestore, fileRemover } = backend;
  const { uid, verifiedEmail } = requireUser(caller);

  // From here on, the rules and the other callables refuse this account's writes.
  await getAccountReference(firestore, 'deletedAccounts', uid).set({});

  await fileRemover?.removeUserFiles(uid);
  await Promise.all([
    ...[...COLLECTION_NAMES, SERVER_COLLECTIONS.subscriptions].map((collection) =>
      deleteQueryResults(firestore.collection(collection).where('ownerId', '==', uid)),
    ),
    getAccountReference(firestore, 'usage', uid).delete(),
    getAccountReference(firestore, 'entitlements', uid).delete(),
  ]);
  // An unverified user may not own the address, and must not be able to reset its throttle.
  if (verifiedEmail !== null) {
    await getEmailCodeReference(backend, verifiedEmail.toLowerCase()).delete();
  }
  await deleteUserIfPresent(auth, uid);
  return null;
}
