import { httpsCallable, type Functions } from 'firebase/functions';

import type { CallableName, CallableRequestOf, CallableResponseOf } from '@domain/callables';

import { REQUEST_TIMEOUT_MS, sendRequest } from './sendRequest';

/** @throws ServerError */
export async function callFunction<Name extends CallableName>(
  functions: Functions,
  name: Name,
  request: CallableRequestOf<Name>,
  timeoutMs: number = REQUEST_TIMEOUT_MS,
): Promise<CallableResponseOf<Name>> {
  const call = httpsCallable<CallableRequestOf<Name>, CallableResponseOf<Name>>(functions, name, {
    timeout: timeoutMs,
  });
  // The SDK's own timeout starts only after it has refreshed the ID token.
  const { data } = await sendRequest(() => call(request), timeoutMs);
  return data;
}
