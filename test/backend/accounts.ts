import { randomUUID } from 'node:crypto';

import { DEMO_FIREBASE_OPTIONS, getBackendAddresses } from '@dev/backend/addresses';
import { createAuthUser, mergeDocument, writeEntitlement } from '@dev/backend/emulatorAdmin';
import { DEV_HASH_KEY } from '@dev/functions/settings';
import type { Entitlement } from '@domain/entitlement';

import { createKeyedHash } from '../../functions/src/hashes';
import { SERVER_COLLECTIONS } from '../../functions/src/serverCollections';

export interface TestAccount {
  uid: string;
  email: string;
  password: string;
  idToken: string;
}

/** Tests share one backend and isolate themselves by using their own users. */
export function createUniqueEmail(): string {
  return `user-${randomUUID()}@example.com`;
}

/** Signs in through the Auth emulator's REST API and returns the ID token. */
async function requestIdToken(method: string, credentials: object): Promise<string> {
  const url = `${getBackendAddresses().authUrl}/identitytoolkit.googleapis.com/v1/accounts:${method}`;
  const response = await fetch(`${url}?key=${DEMO_FIREBASE_OPTIONS.apiKey}`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ ...credentials, returnSecureToken: true }),
  });
  const body = await response.json();
  if (!response.ok) {
    throw new Error(`${method} failed: ${body.error.message}`);
  }
  return body.idToken;
}

export function fetchIdToken({
  email,
  password,
}: Pick<TestAccount, 'email' | 'password'>): Promise<string> {
  return requestIdToken('signInWithPassword', { email, password });
}

export function exchangeCustomToken(token: string): Promise<string> {
  return requestIdToken('signInWithCustomToken', { token });
}

export function setEntitlement(uid: string, overrides: Partial<Entitlement> = {}): Promise<void> {
  return writeEntitlement(getBackendAddresses(), uid, overrides);
}

export async function createTestAccount({
  isVerified = true,
  isPremium = false,
} = {}): Promise<TestAccount> {
  const credentials = { email: createUniqueEmail(), password: 'test-password' };
  const uid = await createAuthUser(getBackendAddresses(), {
    ...credentials,
    emailVerified: isVerified,
  });
  if (isPremium) {
    await setEntitlement(uid);
  }
  return { uid, ...credentials, idToken: await fetchIdToken(credentials) };
}

export function getEmailCodePath(email: string): string {
  return `${SERVER_COLLECTIONS.emailCodes}/${createKeyedHash(DEV_HASH_KEY, email)}`;
}

/** Lets an address that has been sent a code request another without waiting a minute. */
export function resetCodeThrottle(email: string): Promise<void> {
  return mergeDocument(getBackendAddresses(), getEmailCodePath(email), { nextSendAt: 0 });
}
