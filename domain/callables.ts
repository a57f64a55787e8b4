import { mapValues } from 'es-toolkit/object/mapValues';
import { z } from 'zod';

import type { Entitlement } from './entitlement';
import { COLLECTION_NAMES } from './records';
import { MINUTE_MS } from './units';
import { FREE_LIMITS, type Usage, type UsageCounter } from './usage';

export const FUNCTIONS_REGION = 'europe-west1';

export const EMAIL_LANGUAGES = ['en', 'de'] as const;
export const EMAIL_CODE_LENGTH = 6;
export const EMAIL_CODE_LIFETIME_MS = 10 * MINUTE_MS;
export const EMAIL_CODE_RESEND_INTERVAL_MS = MINUTE_MS;
export const PASSWORD_LENGTH = { min: 8, max: 128 } as const;

/** The limits of one `createRecords` call. `bytes` is the UTF-8 size of `records` as JSON. */
export const CREATE_RECORDS_LIMITS = { recordCount: 400, bytes: 4_000_000 } as const;

/** A guest merge may take a free account to twice the free limits, so two full sets are kept. */
export const GUEST_MERGE_LIMITS: Usage = mapValues(FREE_LIMITS, (limit) => limit * 2);

export type EmailLanguage = (typeof EMAIL_LANGUAGES)[number];

/** Normalises an address by trimming and lower-casing it, as Firebase Auth does. */
export const emailSchema = z.string().trim().toLowerCase().pipe(z.email().max(254));
export const emailCodeSchema = z.string().length(EMAIL_CODE_LENGTH).regex(/^\d+$/);
export const passwordSchema = z.string().min(PASSWORD_LENGTH.min).max(PASSWORD_LENGTH.max);

export const REQUEST_SCHEMAS = {
  requestEmailCode: z.object({ email: emailSchema, language: z.enum(EMAIL_LANGUAGES) }),
  verifyEmailCode: z.object({
    email: emailSchema,
    code: emailCodeSchema,
    /** Replaces a forgotten password, which ends the account's sessions on other devices. */
    newPassword: passwordSchema.nullish(),
  }),
  createRecords: z.object({
    /** Each `record` has no `sequence`. It is validated, and can be refused, on its own. */
    records: z
      .array(z.object({ collection: z.enum(COLLECTION_NAMES), record: z.unknown() }))
      .min(1)
      .max(CREATE_RECORDS_LIMITS.recordCount),
    isGuestMerge: z.boolean(),
  }),
  deleteAccount: z.object({}),
  verifyReceipt: z.object({ receipt: z.string().min(1).max(100_000) }),
};

export type CreateRecordResult =
  | { status: 'created'; sequence: number }
  /** The caller already has a record with this id. It is unchanged. */
  | { status: 'exists' }
  | { status: 'refused'; reason: 'limit-reached'; counter: UsageCounter }
  /** `wrong-owner`: `ownerId` is not the caller's uid, or another account uses this id. */
  | { status: 'refused'; reason: 'invalid-record' | 'wrong-owner' };

interface Responses {
  requestEmailCode: { resendAfterMs: number };
  /**
   * `token` is for `signInWithCustomToken`. A caller that is signed in as the address's
   * unverified user keeps its uid and password; for any other caller that user is replaced.
   */
  verifyEmailCode: { token: string };
  /** One result per record, in request order. */
  createRecords: { results: CreateRecordResult[] };
  deleteAccount: null;
  verifyReceipt: { entitlement: Entitlement };
}

export type CallableName = keyof typeof REQUEST_SCHEMAS;
export type CallableRequestOf<N extends CallableName> = z.infer<(typeof REQUEST_SCHEMAS)[N]>;
export type CallableResponseOf<N extends CallableName> = Responses[N];
