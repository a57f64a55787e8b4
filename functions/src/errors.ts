import { HttpsError, type FunctionsErrorCode } from 'firebase-functions/https';

import type { CallableErrorDetails, CallableErrorReason } from '@domain/callableErrors';

const ERROR_CODES: Record<CallableErrorReason, FunctionsErrorCode> = {
  'invalid-request': 'invalid-argument',
  'signed-out': 'unauthenticated',
  'email-unverified': 'permission-denied',
  'account-deleted': 'permission-denied',
  'resend-too-soon': 'resource-exhausted',
  'daily-code-limit': 'resource-exhausted',
  'email-not-sent': 'unavailable',
  'caller-throttled': 'resource-exhausted',
  'wrong-code': 'invalid-argument',
  'code-expired': 'failed-precondition',
  'too-many-attempts': 'resource-exhausted',
  'account-disabled': 'permission-denied',
  'verification-unavailable': 'unavailable',
  'receipt-invalid': 'invalid-argument',
  'receipt-expired': 'failed-precondition',
  'receipt-foreign': 'permission-denied',
  'trial-already-used': 'failed-precondition',
};

/** `message` is for developers. The app chooses its own text by `reason`. */
export function createError(
  reason: CallableErrorReason,
  message: string,
  details: Omit<CallableErrorDetails, 'reason'> = {},
): HttpsError {
  return new HttpsError(ERROR_CODES[reason], message, { reason, ...details });
}
