import type { Entitlement } from '@domain/entitlement';
import { ACCOUNT_COLLECTIONS } from '@domain/serverDocuments';
import { DAY_MS } from '@domain/units';

import { DEMO_PROJECT_ID, type BackendAddresses } from './addresses';

/** The emulators' REST APIs give the token "owner" administrator rights. */
async function sendAdminRequest<T>(method: string, url: string, body: object): Promise<T> {
  const response = await fetch(url, {
    method,
    headers: { Authorization: 'Bearer owner', 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
  });
  if (!response.ok) {
    throw new Error(`${method} ${url} returned ${response.status}: ${await response.text()}`);
  }
  return response.json();
}

function getAccountsUrl({ authUrl }: BackendAddresses): string {
  return `${authUrl}/identitytoolkit.googleapis.com/v1/projects/${DEMO_PROJECT_ID}/accounts`;
}

/** Returns the new user's uid. */
export async function createAuthUser(
  addresses: BackendAddresses,
  user: { email: string; password?: string; emailVerified: boolean; disabled?: boolean },
): Promise<string> {
  const url = getAccountsUrl(addresses);
  return (await sendAdminRequest<{ localId: string }>('POST', url, user)).localId;
}

export async function hasAuthUser(addresses: BackendAddresses, email: string): Promise<boolean> {
  const url = `${getAccountsUrl(addresses)}:lookup`;
  const { users } = await sendAdminRequest<{ users?: unknown[] }>('POST', url, { email: [email] });
  return users !== undefined;
}

type FieldValue = string | number | null;

function encodeValue(value: FieldValue): object {
  if (value === null) {
    return { nullValue: null };
  }
  return typeof value === 'string' ? { stringValue: value } : { integerValue: value };
}

/** Sets `fields` in the document at `path`, which is created if it is missing. */
export async function mergeDocument(
  { host, firestorePort }: BackendAddresses,
  path: string,
  fields: Record<string, FieldValue>,
): Promise<void> {
  const entries = Object.entries(fields);
  const documentsUrl = `http://${host}:${firestorePort}/v1/projects/${DEMO_PROJECT_ID}/databases/(default)/documents`;
  const updateMask = entries.map(([name]) => `updateMask.fieldPaths=${name}`).join('&');
  await sendAdminRequest('PATCH', `${documentsUrl}/${path}?${updateMask}`, {
    fields: Object.fromEntries(entries.map(([name, value]) => [name, encodeValue(value)])),
  });
}

/** Gives the account a year of premium. A past `expiresAt` in `overrides` makes it lapse. */
export async function writeEntitlement(
  addresses: BackendAddresses,
  userId: string,
  overrides: Partial<Entitlement> = {},
): Promise<void> {
  const now = Date.now();
  await mergeDocument(addresses, `${ACCOUNT_COLLECTIONS.entitlements}/${userId}`, {
    userId,
    plan: 'premium',
    source: 'yearly',
    expiresAt: now + 365 * DAY_MS,
    verifiedAt: now,
    ...overrides,
  } satisfies Entitlement);
}
