import { doc, getDoc } from 'firebase/firestore/lite';

import { entitlementSchema } from '@domain/schemas';
import { ACCOUNT_COLLECTIONS } from '@domain/serverDocuments';

import type { EntitlementService } from '../entitlements';
import type { FirebaseClient } from './firebaseClient';
import { sendRequest } from './sendRequest';

export function createFirestoreEntitlements({ firestore }: FirebaseClient): EntitlementService {
  return {
    async fetchEntitlement(userId) {
      if (userId === null) {
        return null;
      }
      const reference = doc(firestore, ACCOUNT_COLLECTIONS.entitlements, userId);
      const snapshot = await sendRequest(() => getDoc(reference));
      return snapshot.exists() ? entitlementSchema.parse(snapshot.data()) : null;
    },
  };
}
