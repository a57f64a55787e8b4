import { randomUUID } from 'node:crypto';

import { issueFakeReceipt } from '@dev/backend/fakeReceipts';
import type { Entitlement } from '@domain/entitlement';
import { DAY_MS } from '@domain/units';
import { FREE_LIMITS } from '@domain/usage';

import { createTestAccount, setEntitlement, type TestAccount } from './accounts';
import { callFunction, collectOutcomes } from './callables';
import { PERMISSION_DENIED, readDocument } from './firestoreClients';
import { RecordOwner } from './recordOwner';

const NOW = Date.now();
const LAPSED_AT = NOW - 4 * DAY_MS;

let account: TestAccount;
let subscriptionId: string;

beforeEach(async () => {
  account = await createTestAccount();
  subscriptionId = randomUUID();
});

function issueReceipt(source: Entitlement['source'], remainingDays: number): string {
  return issueFakeReceipt({ subscriptionId, source, expiresAt: NOW + remainingDays * DAY_MS });
}

async function verifyReceipt(receipt: string, caller = account): Promise<Entitlement> {
  return (await callFunction('verifyReceipt', { receipt }, caller)).entitlement;
}

function readEntitlement({ uid } = account): Promise<unknown> {
  return readDocument(`entitlements/${uid}`);
}

async function pushIdeaPastFreeLimit(): Promise<void> {
  const owner = new RecordOwner(account.uid);
  await owner.seedCounts(FREE_LIMITS);
  await owner.pushRecord('ideas', owner.buildRecord('ideas'));
}

describe('a valid receipt', () => {
  it.each([
    ['trial', 7],
    ['monthly', 30],
    ['yearly', 365],
  ] as const)('stores and returns a %s entitlement', async (source, days) => {
    const entitlement = await verifyReceipt(issueReceipt(source, days));

    expect(entitlement).toEqual({
      userId: account.uid,
      plan: 'premium',
      source,
      expiresAt: NOW + days * DAY_MS,
      verifiedAt: expect.any(Number),
    });
    expect(await readEntitlement()).toEqual(entitlement);
  });

  it('lifts the free limits in the rules', async () => {
    await verifyReceipt(issueReceipt('trial', 7));

    await expect(pushIdeaPastFreeLimit()).resolves.toBeUndefined();
  });

  it('extends a trial when the subscription renews', async () => {
    await verifyReceipt(issueReceipt('trial', 7));

    await verifyReceipt(issueReceipt('monthly', 37));

    expect(await readEntitlement()).toMatchObject({
      source: 'monthly',
      expiresAt: NOW + 37 * DAY_MS,
    });
  });

  it.each(['trial', 'monthly'] as const)(
    'changes nothing when a %s is restored',
    async (source) => {
      const entitlement = await verifyReceipt(issueReceipt(source, 7));

      expect(await verifyReceipt(issueReceipt(source, 7))).toEqual(entitlement);
      expect(await readEntitlement()).toEqual(entitlement);
    },
  );

  it('does not shorten premium when an older receipt is replayed', async () => {
    const entitlement = await verifyReceipt(issueReceipt('yearly', 372));

    await verifyReceipt(issueReceipt('trial', 7));

    expect(await readEntitlement()).toEqual(entitlement);
  });

  it('can be restored to a new account after its account is deleted', async () => {
    await verifyReceipt(issueReceipt('yearly', 365));
    await callFunction('deleteAccount', {}, account);
    const newAccount = await createTestAccount();

    await verifyReceipt(issueReceipt('yearly', 365), newAccount);

    expect(await readEntitlement(newAccount)).toMatchObject({ plan: 'premium' });
  });
});

describe('after a lapse', () => {
  beforeEach(async () => {
    await verifyReceipt(issueReceipt('trial', 7));
    await setEntitlement(account.uid, { source: 'trial', expiresAt: LAPSED_AT });
  });

  it('applies the free limits again', async () => {
    await expect(pushIdeaPastFreeLimit()).rejects.toMatchObject(PERMISSION_DENIED);
  });

  it('grants a new purchase', async () => {
    await verifyReceipt(issueReceipt('monthly', 30));

    await expect(pushIdeaPastFreeLimit()).resolves.toBeUndefined();
  });

  it('refuses a second trial from another store account', async () => {
    subscriptionId = randomUUID();

    const verification = verifyReceipt(issueReceipt('trial', 7));

    await expect(verification).rejects.toMatchObject({ reason: 'trial-already-used' });
    expect(await readEntitlement()).toMatchObject({ expiresAt: LAPSED_AT });
  });
});

describe('a refused receipt', () => {
  it.each<[string, string, () => string]>([
    ['a forged', 'receipt-invalid', () => issueReceipt('trial', 7).replace('trial', 'yearly')],
    ['an expired', 'receipt-expired', () => issueReceipt('monthly', -1)],
    ['an empty', 'invalid-request', () => ''],
  ])('%s receipt gives %s and grants nothing', async (_description, reason, createReceipt) => {
    await expect(verifyReceipt(createReceipt())).rejects.toMatchObject({ reason });
    expect(await readEntitlement()).toBeUndefined();
  });

  it("any receipt of another account's subscription grants nothing", async () => {
    await verifyReceipt(issueReceipt('monthly', 30), await createTestAccount());

    const verification = verifyReceipt(issueReceipt('monthly', 60));

    await expect(verification).rejects.toMatchObject({ reason: 'receipt-foreign' });
    expect(await readEntitlement()).toBeUndefined();
  });

  it('only one of two accounts that present a receipt in parallel gets it', async () => {
    const receipt = issueReceipt('monthly', 30);
    const otherAccount = await createTestAccount();

    const outcomes = await collectOutcomes([
      verifyReceipt(receipt),
      verifyReceipt(receipt, otherAccount),
    ]);

    expect(outcomes).toEqual(['ok', 'receipt-foreign']);
  });
});

describe('the caller', () => {
  it('must be signed in', async () => {
    const call = callFunction('verifyReceipt', { receipt: issueReceipt('monthly', 30) });

    await expect(call).rejects.toMatchObject({ reason: 'signed-out' });
  });

  it('must have a verified address', async () => {
    const caller = await createTestAccount({ isVerified: false });

    const verification = verifyReceipt(issueReceipt('monthly', 30), caller);

    await expect(verification).rejects.toMatchObject({ reason: 'email-unverified' });
  });
});
