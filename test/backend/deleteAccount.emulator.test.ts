import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { issueFakeReceipt } from '@dev/backend/fakeReceipts';
import { getMediaDirectory } from '@dev/functions/settings';
import { COLLECTION_NAMES } from '@domain/records';
import { DAY_MS } from '@domain/units';

import { createTestAccount, fetchIdToken, getEmailCodePath, type TestAccount } from './accounts';
import { callFunction, requestCode } from './callables';
import {
  adminClient,
  commitDocuments,
  listOwnedDocuments,
  PERMISSION_DENIED,
  readDocument,
} from './firestoreClients';
import { RecordOwner } from './recordOwner';

let account: TestAccount;
let owner: RecordOwner;

beforeEach(async () => {
  account = await createTestAccount();
  owner = new RecordOwner(account.uid);
});

function deleteAccount(): Promise<null> {
  return callFunction('deleteAccount', {}, account);
}

function purchaseSubscription(subscriber: TestAccount): Promise<unknown> {
  const receipt = issueFakeReceipt({
    subscriptionId: randomUUID(),
    source: 'monthly',
    expiresAt: Date.now() + DAY_MS,
  });
  return callFunction('verifyReceipt', { receipt }, subscriber);
}

function createCategoryInBulk(): Promise<unknown> {
  const records = [{ collection: 'categories', record: owner.buildRecord('categories') }];
  return callFunction('createRecords', { records, isGuestMerge: false }, account);
}

/** Stores one document in each of the 8 collections that hold a user's data. */
async function seedDocuments(user: TestAccount): Promise<void> {
  for (const collection of COLLECTION_NAMES) {
    await new RecordOwner(user.uid).seedRecord(collection);
  }
  await purchaseSubscription(user);
  await requestCode(user.email);
}

async function listDocuments({ uid, email }: TestAccount): Promise<unknown[]> {
  const documents = await Promise.all([
    ...[...COLLECTION_NAMES, 'subscriptions'].map((name) => listOwnedDocuments(name, uid)),
    readDocument(`usage/${uid}`),
    readDocument(`entitlements/${uid}`),
    readDocument(getEmailCodePath(email)),
  ]);
  return documents.flat().filter((document) => document !== undefined);
}

it('removes every document of the user', async () => {
  await seedDocuments(account);

  await deleteAccount();

  expect(await listDocuments(account)).toEqual([]);
});

it("keeps another user's documents", async () => {
  const otherAccount = await createTestAccount();
  await seedDocuments(otherAccount);

  await deleteAccount();

  expect(await listDocuments(otherAccount)).toHaveLength(8);
});

it('removes more records than one batch holds', async () => {
  const entries = Array.from({ length: 501 }, () => owner.buildRecord('entries'));
  await commitDocuments(
    adminClient,
    Object.fromEntries(entries.map((entry) => [`entries/${entry.id}`, entry])),
  );

  await deleteAccount();

  expect(await listDocuments(account)).toEqual([]);
});

it("removes the user's files", async () => {
  const filePath = path.join(getMediaDirectory(), account.uid, randomUUID());
  await mkdir(path.dirname(filePath), { recursive: true });
  await writeFile(filePath, 'photo');

  await deleteAccount();

  expect(existsSync(filePath)).toBe(false);
});

it('removes the auth user', async () => {
  await deleteAccount();

  await expect(fetchIdToken(account)).rejects.toThrow('EMAIL_NOT_FOUND');
});

it('leaves an empty marker', async () => {
  await deleteAccount();

  expect(await readDocument(`deletedAccounts/${account.uid}`)).toEqual({});
});

it('finishes an interrupted deletion', async () => {
  await seedDocuments(account);
  await commitDocuments(adminClient, { [`deletedAccounts/${account.uid}`]: {} });

  await deleteAccount();

  expect(await listDocuments(account)).toEqual([]);
});

it('succeeds again after a lost response', async () => {
  await deleteAccount();

  await expect(deleteAccount()).resolves.toBeNull();
});

it('refuses a signed-out caller', async () => {
  await expect(callFunction('deleteAccount', {})).rejects.toMatchObject({ reason: 'signed-out' });
});

it("does not let an unverified user reset the address's throttle", async () => {
  account = await createTestAccount({ isVerified: false });
  await requestCode(account.email);

  await deleteAccount();

  await expect(requestCode(account.email)).rejects.toMatchObject({ reason: 'resend-too-soon' });
});

describe('a second device with a valid token', () => {
  it.each<[string, () => Promise<unknown>, object]>([
    [
      'pushes',
      () => owner.pushRecord('categories', owner.buildRecord('categories')),
      PERMISSION_DENIED,
    ],
    ['bulk uploads', createCategoryInBulk, { reason: 'account-deleted' }],
  ])('leaves no document if its %s race the deletion', async (_description, write, refusal) => {
    async function writeUntilRefused(): Promise<never> {
      for (;;) {
        await write();
      }
    }
    await write();

    const [writes, deletion] = await Promise.allSettled([writeUntilRefused(), deleteAccount()]);

    expect(deletion.status).toBe('fulfilled');
    expect(writes).toMatchObject({ reason: refusal });
    expect(await listDocuments(account)).toEqual([]);
  });

  it('cannot verify a receipt afterwards', async () => {
    await deleteAccount();

    await expect(purchaseSubscription(account)).rejects.toMatchObject({
      reason: 'account-deleted',
    });
  });
});
