import { z } from 'zod';

import { COLLECTION_NAMES, type CollectionName, type RecordOf } from './records';
import { RECORD_SCHEMAS } from './schemas';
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

export const usageDocumentSchema: z.ZodType<UsageDocument> = z.object({
  sequence: z.int(),
  lastCollection: z.enum(COLLECTION_NAMES).nullable(),
  lastRecordId: z.string().nullable(),
  activeIdeaCount: z.int(),
  eventCount: z.int(),
  thoughtCount: z.int(),
  attachmentCount: z.int(),
});

/** Returns `data` as a server record of `collection`, or null if it is malformed. */
export function parseServerRecord<C extends CollectionName>(
  collection: C,
  data: Record<string, unknown>,
): ServerRecord<C> | null {
  const { sequence, ...fields } = data;
  const result = RECORD_SCHEMAS[collection].safeParse(fields);
  return result.success && typeof sequence === 'number' ? { ...result.data, sequence } : null;
}
