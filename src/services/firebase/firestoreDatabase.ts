import { FirebaseError } from 'firebase/app';
import {
  collection as getCollection,
  doc,
  getDoc,
  getDocs,
  limit as limitTo,
  orderBy,
  query,
  runTransaction,
  where,
  type DocumentReference,
  type DocumentSnapshot,
  type Transaction,
} from 'firebase/firestore/lite';

import { forEachInTimeSlices } from '@/utils/scheduling';
import type { CollectionName } from '@domain/records';
import {
  ACCOUNT_COLLECTIONS,
  EMPTY_USAGE_DOCUMENT,
  type UsageDocument,
} from '@domain/serverDocuments';

import {
  RemoteError,
  type RecordWrite,
  type RemoteDatabase,
  type RemoteDocument,
  type RemoteErrorCode,
} from '../remoteDatabase';
import type { ServerError, ServerErrorReason } from '../serverError';
import { callFunction } from './callFunction';
import type { FirebaseClient } from './firebaseClient';
import { sendRequest } from './sendRequest';

/** A page or a batch can hold several megabytes. */
const BULK_TIMEOUT_MS = 60_000;

type CodesByFirestoreCode = Record<string, RemoteErrorCode>;

const READ_ERROR_CODES: CodesByFirestoreCode = {
  'permission-denied': 'denied',
  unauthenticated: 'unauthenticated',
};

/** Each of these means that a commit changed nothing, mostly because another one came first. */
const WRITE_ERROR_CODES: CodesByFirestoreCode = {
  ...READ_ERROR_CODES,
  aborted: 'denied',
  'already-exists': 'denied',
  'failed-precondition': 'denied',
  'invalid-argument': 'denied',
};

const CODES_BY_REASON: Partial<Record<ServerErrorReason, RemoteErrorCode>> = {
  unreachable: 'unreachable',
  'signed-out': 'unauthenticated',
  'email-unverified': 'unauthenticated',
  'account-deleted': 'unauthenticated',
  'account-disabled': 'unauthenticated',
};

/** Rethrows a known failure as `RemoteError`, and any other, such as one of `prepare`, as it was. */
async function translateErrors<Result>(
  request: Promise<Result>,
  codes: CodesByFirestoreCode = READ_ERROR_CODES,
): Promise<Result> {
  try {
    return await request;
  } catch (error) {
    const { cause, details } = error as ServerError;
    const firestoreCode = cause instanceof FirebaseError ? codes[cause.code] : undefined;
    const code = firestoreCode ?? CODES_BY_REASON[details.reason];
    throw code ? new RemoteError(code, { cause }) : cause;
  }
}

function readUsage(snapshot: DocumentSnapshot): UsageDocument {
  return (snapshot.data() as UsageDocument | undefined) ?? EMPTY_USAGE_DOCUMENT;
}

export function createFirestoreDatabase({
  auth,
  firestore,
  functions,
}: FirebaseClient): RemoteDatabase {
  function getUsageReference(ownerId: string): DocumentReference {
    return doc(firestore, ACCOUNT_COLLECTIONS.usage, ownerId);
  }

  async function writeRecord<C extends CollectionName>(write: RecordWrite<C>): Promise<void> {
    const recordReference = doc(firestore, write.collection, write.id);
    const usageReference = getUsageReference(write.ownerId);
    let isAbandoned = false;

    async function updateDocuments(transaction: Transaction): Promise<void> {
      const [recordSnapshot, usageSnapshot] = await Promise.all([
        transaction.get(recordReference),
        transaction.get(usageReference),
      ]);
      // The SDK cannot abort a request, so the reads may answer after the caller has moved on.
      if (isAbandoned) {
        return;
      }
      const usage = readUsage(usageSnapshot);
      const document = (recordSnapshot.data() as RemoteDocument | undefined) ?? null;
      const replacement = await write.prepare(document, usage);
      if (replacement) {
        const sequence = usage.sequence + 1;
        const lastWrite = { sequence, lastCollection: write.collection, lastRecordId: write.id };
        transaction.set(recordReference, { ...replacement.record, sequence });
        transaction.set(usageReference, { ...replacement.usage, ...lastWrite });
      }
    }

    // With its own retries, the SDK would repeat a commit whose outcome is unknown.
    const commit = (): Promise<void> =>
      runTransaction(firestore, updateDocuments, { maxAttempts: 1 });
    try {
      await translateErrors(sendRequest(commit), WRITE_ERROR_CODES);
    } finally {
      isAbandoned = true;
    }
  }

  return {
    writeRecord,

    // The server stamps the ID token, which the SDK renews every hour.
    async fetchServerTime() {
      const user = auth.currentUser;
      if (!user) {
        throw new RemoteError('unauthenticated');
      }
      const { issuedAtTime } = await translateErrors(sendRequest(() => user.getIdTokenResult()));
      return Date.parse(issuedAtTime);
    },

    async fetchSequence(ownerId) {
      const snapshot = await translateErrors(sendRequest(() => getDoc(getUsageReference(ownerId))));
      return readUsage(snapshot).sequence;
    },

    async fetchChanges({ ownerId, collection, afterSequence, limit }) {
      const changes = query(
        getCollection(firestore, collection),
        where('ownerId', '==', ownerId),
        where('sequence', '>', afterSequence),
        orderBy('sequence'),
        limitTo(limit),
      );
      const { docs } = await translateErrors(sendRequest(() => getDocs(changes), BULK_TIMEOUT_MS));
      const documents: RemoteDocument[] = [];
      await forEachInTimeSlices(docs, (snapshot) =>
        documents.push(snapshot.data() as RemoteDocument),
      );
      return documents;
    },

    async createRecords(request) {
      const call = callFunction(functions, 'createRecords', request, BULK_TIMEOUT_MS);
      return (await translateErrors(call)).results;
    },
  };
}
