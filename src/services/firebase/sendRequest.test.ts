import { FirebaseError } from 'firebase/app';

import { REQUEST_TIMEOUT_MS, sendRequest } from './sendRequest';

afterEach(() => jest.useRealTimers());

test('rejects as unreachable when no response arrives before the timeout', async () => {
  jest.useFakeTimers();
  const result = sendRequest(() => new Promise(() => {}));

  jest.advanceTimersByTime(REQUEST_TIMEOUT_MS);

  await expect(result).rejects.toMatchObject({ details: { reason: 'unreachable' } });
});

test.each([
  ['auth/network-request-failed', 'unreachable'],
  ['functions/internal', 'unreachable'],
  ['unknown', 'unreachable'],
  ['auth/invalid-credential', 'wrong-credentials'],
  ['auth/too-many-requests', 'caller-throttled'],
  ['auth/operation-not-allowed', 'unexpected'],
])('maps the code %s to the reason %s', async (code, reason) => {
  const result = sendRequest(() => Promise.reject(new FirebaseError(code, 'Failed')));

  await expect(result).rejects.toMatchObject({ details: { reason } });
});

test("prefers a callable's details to its code", async () => {
  const details = { reason: 'email-not-sent' };
  const error = Object.assign(new FirebaseError('functions/unavailable', 'Failed'), { details });

  const result = sendRequest(() => Promise.reject(error));

  await expect(result).rejects.toMatchObject({ details });
});
