import { TimeoutError } from 'es-toolkit/error/TimeoutError';
import { withTimeout } from 'es-toolkit/promise/withTimeout';
import { FirebaseError } from 'firebase/app';

import { getCallableErrorDetails } from '@domain/callableErrors';

import { ServerError, type ServerErrorDetails, type ServerErrorReason } from '../serverError';

export const REQUEST_TIMEOUT_MS = 20_000;

const REASONS_BY_CODE: Record<string, ServerErrorReason> = {
  'auth/network-request-failed': 'unreachable',
  'auth/timeout': 'unreachable',
  'auth/invalid-credential': 'wrong-credentials',
  'auth/user-not-found': 'wrong-credentials',
  'auth/wrong-password': 'wrong-credentials',
  'auth/email-already-in-use': 'email-in-use',
  'auth/account-exists-with-different-credential': 'email-in-use',
  'auth/weak-password': 'weak-password',
  'auth/password-does-not-meet-requirements': 'weak-password',
  'auth/too-many-requests': 'caller-throttled',
  'auth/user-disabled': 'account-disabled',
  'auth/user-token-expired': 'signed-out',
  'functions/unauthenticated': 'signed-out',
  // The SDK reports a failed fetch as "functions/internal", and Firestore Lite as "unknown".
  'functions/internal': 'unreachable',
  'functions/deadline-exceeded': 'unreachable',
  'functions/unavailable': 'unreachable',
  unknown: 'unreachable',
  unavailable: 'unreachable',
  'deadline-exceeded': 'unreachable',
};

function classifyError(error: unknown): ServerErrorDetails {
  if (error instanceof TimeoutError) {
    return { reason: 'unreachable' };
  }
  const reason = error instanceof FirebaseError ? REASONS_BY_CODE[error.code] : undefined;
  return getCallableErrorDetails(error) ?? { reason: reason ?? 'unexpected' };
}

/**
 * Runs one Firebase SDK call with a timeout.
 * @throws ServerError with the SDK's error as its `cause`.
 */
export async function sendRequest<Result>(
  request: () => Promise<Result>,
  timeoutMs: number = REQUEST_TIMEOUT_MS,
): Promise<Result> {
  try {
    return await withTimeout(request, timeoutMs);
  } catch (error) {
    throw new ServerError(classifyError(error), { cause: error });
  }
}
