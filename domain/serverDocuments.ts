import type { CollectionName, RecordOf } from './records';
import { ZERO_USAGE, type Usage } from './usage';

/** The Firestore collections that hold one document per account, keyed by uid. */
export const ACCOUNT_COLLECTIONS = {
  usage: 'usage',
  entitlements: 'entitlements',
  deletedAccounts: 'deletedAccounts',
} as const;

/** The document `{collection}/{id}`. `sequence` orders all writes of one account, from 1. */
export type ServerRecord<C extends CollectionName = CollectionName> = RecordOf<C> & {
  sequence: number;
};

/** The document `usage/{uid}`. Every record write updates it in the same commit. */
export interface UsageDocument extends Usage {
  /** The `sequence` of the account's latest record write. */
  sequence: number;
  /** With `lastRecordId`, the record that carries `sequence`. Null before the first write. */
  lastCollection: CollectionName | null;
  lastRecordId: string | null;
}

/** The value of a missing usage document. */
export const EMPTY_USAGE_DOCUMENT: UsageDocument = {
  ...ZERO_USAGE,
  sequence: 0,
  lastCollection: null,
  lastRecordId: null,
};
