import { doc, getDoc } from 'firebase/firestore/lite';

import { ACCOUNT_COLLECTIONS } from '@domain/serverDocuments';

import type { AccountApi } from '../accountApi';
import { callFunction } from './callFunction';
import type { FirebaseClient } from './firebaseClient';
import { sendRequest } from './sendRequest';

/** Deletion visits every record of the account. */
const DELETE_ACCOUNT_TIMEOUT_MS = 120_000;

export function createFirebaseAccountApi({ firestore, functions }: FirebaseClient): AccountApi {
  return {
    requestEmailCode: (request) => callFunction(functions, 'requestEmailCode', request),

    verifyEmailCode: (request) => callFunction(functions, 'verifyEmailCode', request),

    async deleteAccount() {
      await callFunction(functions, 'deleteAccount', {}, DELETE_ACCOUNT_TIMEOUT_MS);
    },

    async isAccountDeleted(uid) {
      const marker = doc(firestore, ACCOUNT_COLLECTIONS.deletedAccounts, uid);
      return (await sendRequest(() => getDoc(marker))).exists();
    },

    async verifyReceipt(receipt) {
      return (await callFunction(functions, 'verifyReceipt', { receipt })).entitlement;
    },
  };
}
