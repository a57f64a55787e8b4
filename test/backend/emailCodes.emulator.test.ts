import { randomUUID } from 'node:crypto';

import { doc, updateDoc } from 'firebase/firestore/lite';

import { getBackendAddresses } from '@dev/backend/addresses';
import { createAuthUser } from '@dev/backend/emulatorAdmin';
import { fetchEmailCode, fetchEmails, REFUSED_EMAIL_DOMAIN } from '@dev/backend/mailInbox';
import { DEV_HASH_KEY } from '@dev/functions/settings';
import { EMAIL_CODE_LIFETIME_MS } from '@domain/callables';
import { DAY_MS } from '@domain/units';

import { createKeyedHash } from '../../functions/src/hashes';
import {
  createTestAccount,
  createUniqueEmail,
  exchangeCustomToken,
  fetchIdToken,
  getEmailCodePath,
  resetCodeThrottle,
} from './accounts';
import { callFunction, collectOutcomes, requestCode } from './callables';
import { adminClient, readDocument } from './firestoreClients';

const { mailInboxUrl } = getBackendAddresses();

let email: string;

beforeEach(() => {
  email = createUniqueEmail();
});

function getWrongCode(code: string): string {
  return code === '000000' ? '111111' : '000000';
}

function verifyCode(code: string): Promise<unknown> {
  return callFunction('verifyEmailCode', { email, code });
}

function updateCodeDocument(fields: Record<string, unknown>): Promise<void> {
  return updateDoc(doc(adminClient, getEmailCodePath(email)), fields);
}

/** Signs in with a new code and returns the claims of the resulting ID token. */
async function signInWithCode(
  address: string,
  { idToken, newPassword }: { idToken?: string; newPassword?: string } = {},
): Promise<Record<string, unknown>> {
  const request = { email: address, code: await requestCode(address), newPassword };
  const { token } = await callFunction('verifyEmailCode', request, { idToken });
  const [, payload] = (await exchangeCustomToken(token)).split('.');
  return JSON.parse(Buffer.from(payload!, 'base64url').toString());
}

async function repeatCall(callCount: number, sendCall: () => Promise<unknown>): Promise<string[]> {
  const outcomes: string[] = [];
  while (outcomes.length < callCount) {
    outcomes.push(...(await collectOutcomes([sendCall()])));
  }
  return outcomes;
}

describe('requestEmailCode', () => {
  it.each([
    ['en', 'is your Brain Dump Notes code'],
    ['de', 'ist dein Code für Brain Dump Notes'],
  ])('sends the code as text and HTML in language %s', async (language, subjectText) => {
    await callFunction('requestEmailCode', { email, language });

    const code = await fetchEmailCode(mailInboxUrl, email);
    expect(await fetchEmails(mailInboxUrl, email)).toMatchObject([
      { subject: `${code} ${subjectText}`, html: expect.stringContaining(`>${code}</p>`) },
    ]);
  });

  it('stores neither the code nor the address', async () => {
    const code = await requestCode(email);

    const values = Object.values((await readDocument(getEmailCodePath(email)))!);
    expect(values).not.toContain(code);
    expect(values).not.toContain(email);
  });

  it('responds alike for a known and an unknown address', async () => {
    const account = await createTestAccount();

    const known = await callFunction('requestEmailCode', { email: account.email, language: 'en' });
    const unknown = await callFunction('requestEmailCode', { email, language: 'en' });

    expect(known).toEqual(unknown);
  });

  it.each([
    null,
    { email: 'no-at-sign', language: 'en' },
    { email: 'a@example.com, b@example.com', language: 'en' },
    { email: 'a@example.com', language: 'fr' },
  ])('refuses the request %j', async (request) => {
    const call = callFunction('requestEmailCode', request);

    await expect(call).rejects.toMatchObject({ reason: 'invalid-request' });
  });

  it('refuses a second request within a minute, however the address is cased', async () => {
    await requestCode(email);

    await expect(requestCode(` ${email.toUpperCase()} `)).rejects.toMatchObject({
      reason: 'resend-too-soon',
      retryAfterMs: expect.any(Number),
    });
  });

  it('sends one e-mail for parallel requests', async () => {
    const outcomes = await collectOutcomes([requestCode(email), requestCode(email)]);

    expect(outcomes).toEqual(['ok', 'resend-too-soon']);
    expect(await fetchEmails(mailInboxUrl, email)).toHaveLength(1);
  });

  it('sends ten codes a day to one address', async () => {
    const outcomes = await repeatCall(11, () =>
      requestCode(email).then(() => resetCodeThrottle(email)),
    );

    expect(outcomes).toEqual([...Array(10).fill('ok'), 'daily-code-limit']);
  });

  it('does not count sends older than a day', async () => {
    await requestCode(email);
    await updateCodeDocument({ nextSendAt: 0, sendTimes: Array(10).fill(Date.now() - DAY_MS) });

    await expect(requestCode(email)).resolves.toMatch(/^\d{6}$/);
  });

  it('reports a failed send and allows an immediate retry', async () => {
    const address = `${randomUUID()}@${REFUSED_EMAIL_DOMAIN}`;

    const outcomes = await repeatCall(2, () => requestCode(address));

    expect(outcomes).toEqual(['email-not-sent', 'email-not-sent']);
  });
});

describe('the per-caller throttle', () => {
  it('allows 30 code requests an hour, whatever address the client claims', async () => {
    const callerAddress = randomUUID();

    const outcomes = await repeatCall(31, () =>
      requestCode(createUniqueEmail(), { forwardedFor: `${randomUUID()}, ${callerAddress}` }),
    );

    expect(outcomes).toEqual([...Array(30).fill('ok'), 'caller-throttled']);
  });

  it('allows 60 verifications an hour', async () => {
    const forwardedFor = randomUUID();

    const outcomes = await repeatCall(61, () =>
      callFunction('verifyEmailCode', { email, code: '000000' }, { forwardedFor }),
    );

    expect(outcomes).toEqual([...Array(60).fill('code-expired'), 'caller-throttled']);
  });

  it('starts again when the hour ends', async () => {
    const forwardedFor = randomUUID();
    await requestCode(createUniqueEmail(), { forwardedFor });
    const id = createKeyedHash(DEV_HASH_KEY, 'requestEmailCode', forwardedFor);
    await updateDoc(doc(adminClient, 'callerThrottles', id), {
      callCount: 30,
      deleteAt: new Date(),
    });

    await expect(requestCode(email, { forwardedFor })).resolves.toMatch(/^\d{6}$/);
  });
});

describe('checking a code', () => {
  it('refuses a wrong code and reports the remaining attempts', async () => {
    const code = await requestCode(email);

    await expect(verifyCode(getWrongCode(code))).rejects.toMatchObject({
      reason: 'wrong-code',
      remainingAttempts: 4,
    });
  });

  it.each([
    [4, 'ok'],
    [5, 'too-many-attempts'],
  ])('after %i wrong codes, answers the right one with %s', async (attemptCount, expected) => {
    const code = await requestCode(email);
    await repeatCall(attemptCount, () => verifyCode(getWrongCode(code)));

    expect(await collectOutcomes([verifyCode(code)])).toEqual([expected]);
  });

  it('counts parallel wrong codes against the same five attempts', async () => {
    const wrongCode = getWrongCode(await requestCode(email));
    await repeatCall(4, () => verifyCode(wrongCode));

    const outcomes = await collectOutcomes([verifyCode(wrongCode), verifyCode(wrongCode)]);

    expect(outcomes).toEqual(['too-many-attempts', 'wrong-code']);
  });

  it('accepts one of two parallel uses of the right code', async () => {
    const code = await requestCode(email);

    const outcomes = await collectOutcomes([verifyCode(code), verifyCode(code)]);

    expect(outcomes).toEqual(['code-expired', 'ok']);
  });

  it('refuses a used code', async () => {
    const code = await requestCode(email);
    await verifyCode(code);

    await expect(verifyCode(code)).rejects.toMatchObject({ reason: 'code-expired' });
  });

  it('refuses a code after ten minutes', async () => {
    const code = await requestCode(email);
    const { codeExpiresAt } = (await readDocument(getEmailCodePath(email)))!;
    await updateCodeDocument({ codeExpiresAt: codeExpiresAt - EMAIL_CODE_LIFETIME_MS });

    await expect(verifyCode(code)).rejects.toMatchObject({ reason: 'code-expired' });
  });

  it('gives a new code five new attempts', async () => {
    await requestCode(email);
    await updateCodeDocument({ failedAttemptCount: 5, nextSendAt: 0 });

    await expect(verifyCode(await requestCode(email))).resolves.toHaveProperty('token');
  });

  it("refuses another address's code", async () => {
    const otherCode = await requestCode(createUniqueEmail());

    await expect(verifyCode(otherCode)).rejects.toMatchObject({ reason: 'code-expired' });
  });

  it.each([{ code: '12345' }, { code: 123456 }, { code: '123456', newPassword: 'short' }])(
    'refuses the request %j',
    async (fields) => {
      const call = callFunction('verifyEmailCode', { email, ...fields });

      await expect(call).rejects.toMatchObject({ reason: 'invalid-request' });
    },
  );
});

describe('signing in with a code', () => {
  it('creates a verified user for a new address', async () => {
    expect(await signInWithCode(email)).toMatchObject({ email, email_verified: true });
  });

  it('keeps the uid and password of a verified user', async () => {
    const account = await createTestAccount();

    expect(await signInWithCode(account.email)).toMatchObject({ sub: account.uid });
    await expect(fetchIdToken(account)).resolves.toBeDefined();
  });

  it('confirms a password sign-up while signed in as that user', async () => {
    const account = await createTestAccount({ isVerified: false });

    const claims = await signInWithCode(account.email, { idToken: account.idToken });

    expect(claims).toMatchObject({ sub: account.uid, email_verified: true });
    await expect(fetchIdToken(account)).resolves.toBeDefined();
  });

  it('replaces an unverified user that someone else registered with the address', async () => {
    const earlierUser = await createTestAccount({ isVerified: false });

    const claims = await signInWithCode(earlierUser.email);

    expect(claims.sub).not.toBe(earlierUser.uid);
    await expect(fetchIdToken(earlierUser)).rejects.toThrow('INVALID_PASSWORD');
  });

  it('replaces a forgotten password and keeps the uid', async () => {
    const account = await createTestAccount();

    const claims = await signInWithCode(account.email, { newPassword: 'another-password' });

    expect(claims.sub).toBe(account.uid);
    await expect(fetchIdToken({ ...account, password: 'another-password' })).resolves.toBeDefined();
    await expect(fetchIdToken(account)).rejects.toThrow('INVALID_PASSWORD');
  });

  it('refuses a disabled user', async () => {
    await createAuthUser(getBackendAddresses(), { email, emailVerified: true, disabled: true });

    await expect(signInWithCode(email)).rejects.toMatchObject({ reason: 'account-disabled' });
  });
});
