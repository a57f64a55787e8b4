import { DEMO_PROJECT_ID, getBackendAddresses } from '@dev/backend/addresses';
import { fetchEmailCode } from '@dev/backend/mailInbox';
import { FUNCTIONS_REGION, type CallableName, type CallableResponseOf } from '@domain/callables';

interface CallOptions {
  idToken?: string;
  /** The value of `X-Forwarded-For`. */
  forwardedFor?: string;
}

/**
 * Calls a function over the callable protocol. `data` is untyped so that a test can send invalid
 * input. Rejects with an error that has the fields of its `details`.
 */
export async function callFunction<N extends CallableName>(
  name: N,
  data: unknown,
  { idToken, forwardedFor }: CallOptions = {},
): Promise<CallableResponseOf<N>> {
  const { host, functionsPort } = getBackendAddresses();
  const url = `http://${host}:${functionsPort}/${DEMO_PROJECT_ID}/${FUNCTIONS_REGION}/${name}`;
  const response = await fetch(url, {
    method: 'POST',
    headers: {
      'Content-Type': 'application/json',
      ...(idToken && { Authorization: `Bearer ${idToken}` }),
      ...(forwardedFor && { 'X-Forwarded-For': forwardedFor }),
    },
    body: JSON.stringify({ data }),
  });
  const { result, error } = await response.json();
  if (error) {
    throw Object.assign(new Error(error.message), error.details);
  }
  return result;
}

/** Requests a code for `email` and returns it from the inbox. */
export async function requestCode(email: string, options?: CallOptions): Promise<string> {
  await callFunction('requestEmailCode', { email, language: 'en' }, options);
  return fetchEmailCode(getBackendAddresses().mailInboxUrl, email);
}

/** Returns "ok" or the error's reason for each call, sorted. */
export async function collectOutcomes(calls: Promise<unknown>[]): Promise<string[]> {
  const outcomes = calls.map((call) => call.then(() => 'ok').catch((error) => error.reason));
  return (await Promise.all(outcomes)).sort();
}
