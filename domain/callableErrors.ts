import { z } from 'zod';

const CALLABLE_ERROR_REASONS = [
  // Every callable.
  'invalid-request',
  // createRecords and verifyReceipt. deleteAccount returns only the first.
  'signed-out',
  'email-unverified',
  'account-deleted',
  // requestEmailCode. Each throttle sets `retryAfterMs`.
  'resend-too-soon',
  'daily-code-limit',
  'email-not-sent',
  // requestEmailCode and verifyEmailCode.
  'caller-throttled',
  // verifyEmailCode. `code-expired` also covers a used code and one that was never requested.
  'wrong-code',
  'code-expired',
  'too-many-attempts',
  'account-disabled',
  // verifyReceipt.
  'verification-unavailable',
  'receipt-invalid',
  'receipt-expired',
  'receipt-foreign',
  'trial-already-used',
] as const;

const detailsSchema = z.object({
  reason: z.enum(CALLABLE_ERROR_REASONS),
  retryAfterMs: z.number().optional(),
  /** Set for `wrong-code`. */
  remainingAttempts: z.number().optional(),
});

/** The `details` of every error that a callable throws on purpose. */
export type CallableErrorDetails = z.infer<typeof detailsSchema>;
export type CallableErrorReason = CallableErrorDetails['reason'];

/** Returns null for any other error, such as a network failure or a timeout. */
export function getCallableErrorDetails(error: unknown): CallableErrorDetails | null {
  return z.object({ details: detailsSchema }).safeParse(error).data?.details ?? null;
}
