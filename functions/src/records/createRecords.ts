import { GrpcStatus, type Firestore, type Transaction } from 'firebase-admin/firestore';

import {
  CREATE_RECORDS_LIMITS,
  GUEST_MERGE_LIMITS,
  type CallableRequestOf,
  type CallableResponseOf,
  type CreateRecordResult,
} from '@domain/callables';
import { hasPremium, type Entitlement } from '@domain/entitlement';
import type { CollectionName } from '@domain/records';
import { RECORD_SCHEMAS } from '@domain/schemas';
import { FREE_LIMITS, type Usage } from '@domain/usage';

import { getAccountReference, readAccount } from '../accounts/readAccount';
import { requireVerifiedUser, type Caller } from '../caller';
import { createError } from '../errors';
import type { Backend } from '../services';
import { planCreation, type Candidate, type Refusal } from './planCreation';

function getLimits(entitlement: Entitlement | undefined, isGuestMerge: boolean): Usage | null {
  if (hasPremium(entitlement, Date.now())) {
    return null;
  }
  return isGuestMerge ? GUEST_MERGE_LIMITS : FREE_LIMITS;
}

function validateRecord(
  uid: string,
  collection: CollectionName,
  data: unknown,
): Candidate | Refusal {
  const record = RECORD_SCHEMAS[collection].safeParse(data).data;
  if (!record) {
    return { status: 'refused', reason: 'invalid-record' };
  }
  if (record.ownerId !== uid) {
    return { status: 'refused', reason: 'wrong-owner' };
  }
  return { status: 'valid', path: `${collection}/${record.id}`, collection, record };
}

/** Returns the `ownerId` of each existing document, by path. */
async function readOwnerIds(
  firestore: Firestore,
  transaction: Transaction,
  paths: string[],
): Promise<Map<string, string>> {
  if (paths.length === 0) {
    return new Map();
  }
  const references = paths.map((path) => firestore.doc(path));
  const documents = await transaction.getAll(...references, { fieldMask: ['ownerId'] });
  return new Map(
    documents
      .filter((document) => document.exists)
      .map((document) => [document.ref.path, document.get('ownerId')]),
  );
}

function isAlreadyExistsError(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === GrpcStatus.ALREADY_EXISTS;
}

export async function createRecords(
  { firestore }: Backend,
  caller: Caller,
  { records, isGuestMerge }: CallableRequestOf<'createRecords'>,
): Promise<CallableResponseOf<'createRecords'>> {
  const { uid } = requireVerifiedUser(caller);
  const byteCount = Buffer.byteLength(JSON.stringify(records));
  if (byteCount > CREATE_RECORDS_LIMITS.bytes) {
    throw createError(
      'invalid-request',
      `records has ${byteCount} bytes; the maximum is ${CREATE_RECORDS_LIMITS.bytes}.`,
    );
  }
  const items = records.map(({ collection, record }) => validateRecord(uid, collection, record));
  const paths = items.filter((item) => item.status === 'valid').map((item) => item.path);

  function commitRecords({ isRetry }: { isRetry: boolean }): Promise<CreateRecordResult[]> {
    return firestore.runTransaction(async (transaction) => {
      const { usage, entitlement } = await readAccount(firestore, transaction, uid);
      const limits = getLimits(entitlement, isGuestMerge);
      // The lookup adds half to the duration of a call, and `create` already fails the commit for
      // an existing record. With limits it is needed, or such a record could be refused instead.
      const needsLookup = isRetry || limits !== null;
      const ownerIds = await readOwnerIds(firestore, transaction, needsLookup ? paths : []);
      const plan = planCreation(items, ownerIds, usage, limits);
      for (const [path, record] of plan.recordsByPath) {
        transaction.create(firestore.doc(path), record);
      }
      if (plan.recordsByPath.size > 0) {
        transaction.set(getAccountReference(firestore, 'usage', uid), plan.usage);
      }
      return plan.results;
    });
  }

  try {
    return { results: await commitRecords({ isRetry: false }) };
  } catch (error) {
    if (!isAlreadyExistsError(error)) {
      throw error;
    }
    return { results: await commitRecords({ isRetry: true }) };
  }
}
