import { collection as getCollection, deleteDoc, doc, getDocs } from 'firebase/firestore/lite';
import { randomUUID } from 'node:crypto';

import { PREMIUM_GRACE_PERIOD_MS } from '@domain/entitlement';
import { FREE_LIMITS, USAGE_COUNTERS } from '@domain/usage';
import { PERMANENT_PREMIUM } from '@test/fakes/fakeEntitlements';

import { SERVER_COLLECTIONS } from '../../functions/src/serverCollections';
import { setEntitlement } from './accounts';
import {
  adminClient,
  commitDocuments,
  createClient,
  createUserClient,
  PERMISSION_DENIED,
  readDocument,
  type DocumentsByPath,
} from './firestoreClients';
import { COUNTED_RECORDS, editRecord, RecordOwner, TOMBSTONE_FIELDS } from './recordOwner';

const COMPLETED_FIELDS = { status: 'completed', completedAt: 1 };
const CLOCK_MARGIN_MS = 5 * 60_000;

let owner: RecordOwner;

beforeEach(() => {
  owner = new RecordOwner();
});

async function expectDenied(request: Promise<unknown>): Promise<void> {
  await expect(request).rejects.toMatchObject(PERMISSION_DENIED);
}

describe.each(COUNTED_RECORDS)('the limit on $counter', ({ counter, collection, fields }) => {
  const limit = FREE_LIMITS[counter];

  function createRecord(): Promise<void> {
    return owner.pushRecord(collection, owner.buildRecord(collection, fields));
  }

  it('allows the last free record', async () => {
    await owner.seedCounts({ [counter]: limit - 1 });

    await createRecord();

    expect((await owner.readUsage())[counter]).toBe(limit);
  });

  it('refuses one more on the free plan', async () => {
    await owner.seedCounts({ [counter]: limit });

    await expectDenied(createRecord());
  });

  it.each([limit - 1, limit])('allows one more than %i with premium', async (count) => {
    await owner.seedCounts({ [counter]: count });
    await setEntitlement(owner.uid);

    await createRecord();

    expect((await owner.readUsage())[counter]).toBe(count + 1);
  });

  it('refuses a restore at the limit', async () => {
    const record = await owner.seedRecord(collection, { ...fields, ...TOMBSTONE_FIELDS });
    await owner.seedCounts({ [counter]: limit });

    const restored = editRecord(record, { deleted: false, deletedAt: null });

    await expectDenied(owner.pushRecord(collection, restored));
  });

  it.each([
    ['an edit', {}, 0],
    ['a deletion', TOMBSTONE_FIELDS, -1],
  ])('allows %s above the limit', async (_description, changes, countChange) => {
    const record = await owner.seedRecord(collection, fields);
    await owner.seedCounts({ [counter]: limit + 35 });

    await owner.pushRecord(collection, editRecord(record, changes));

    expect((await owner.readUsage())[counter]).toBe(limit + 35 + countChange);
  });
});

describe('moving between counted groups', () => {
  it('allows completing an idea above the limit', async () => {
    const idea = await owner.seedRecord('ideas');
    await owner.seedCounts({ activeIdeaCount: 40 });

    await owner.pushRecord('ideas', editRecord(idea, COMPLETED_FIELDS));

    expect(await owner.readUsage()).toMatchObject({ activeIdeaCount: 39 });
  });

  it('refuses reopening an idea at the limit', async () => {
    const idea = await owner.seedRecord('ideas', COMPLETED_FIELDS);
    await owner.seedCounts(FREE_LIMITS);

    const reopened = editRecord(idea, { status: 'active', completedAt: null });

    await expectDenied(owner.pushRecord('ideas', reopened));
  });

  it('moves the count when an event becomes a thought', async () => {
    const event = await owner.seedRecord('entries', { kind: 'event' });

    await owner.pushRecord('entries', editRecord(event, { kind: 'thought' }));

    expect(await owner.readUsage()).toMatchObject({ eventCount: 0, thoughtCount: 1 });
  });

  it('refuses turning an event into a thought at the thought limit', async () => {
    const event = await owner.seedRecord('entries', { kind: 'event' });
    await owner.seedCounts({ thoughtCount: FREE_LIMITS.thoughtCount });

    await expectDenied(owner.pushRecord('entries', editRecord(event, { kind: 'thought' })));
  });
});

describe('the end of premium', () => {
  const graceEndsNow = Date.now() - PREMIUM_GRACE_PERIOD_MS;

  it.each([
    ['has no end date', { expiresAt: null }],
    ['is within its grace period', { expiresAt: graceEndsNow + CLOCK_MARGIN_MS }],
  ])('lifts the limits if the entitlement %s', async (_description, entitlement) => {
    await owner.seedCounts(FREE_LIMITS);
    await setEntitlement(owner.uid, entitlement);

    await expect(owner.pushRecord('ideas', owner.buildRecord('ideas'))).resolves.toBeUndefined();
  });

  it.each([
    ['is past its grace period', { expiresAt: graceEndsNow - CLOCK_MARGIN_MS }],
    ['has the free plan', { plan: 'free' as const }],
  ])('applies the limits if the entitlement %s', async (_description, entitlement) => {
    await owner.seedCounts(FREE_LIMITS);
    await setEntitlement(owner.uid, entitlement);

    await expectDenied(owner.pushRecord('ideas', owner.buildRecord('ideas')));
  });
});

describe('usage', () => {
  let ideaPath: string;
  let documents: DocumentsByPath;

  beforeEach(async () => {
    await owner.seedRecord('ideas');
    const idea = owner.buildRecord('ideas');
    ideaPath = `ideas/${idea.id}`;
    documents = await owner.preparePush('ideas', idea);
  });

  function commitWithUsage(changes: object): Promise<void> {
    const usage = { ...documents[owner.usagePath], ...changes };
    return commitDocuments(owner.client, { ...documents, [owner.usagePath]: usage });
  }

  it('accepts an unaltered push', async () => {
    await expect(commitWithUsage({})).resolves.toBeUndefined();
  });

  it.each(USAGE_COUNTERS)('refuses a push that lowers %s', async (counter) => {
    await expectDenied(commitWithUsage({ [counter]: documents[owner.usagePath]![counter] - 1 }));
  });

  it.each([
    ['names another record', { lastRecordId: randomUUID() }],
    ['names another collection', { lastCollection: 'entries' }],
    ['has an unknown field', { isPremium: true }],
  ])('refuses a push whose usage %s', async (_description, changes) => {
    await expectDenied(commitWithUsage(changes));
  });

  it.each([1, 3])('refuses sequence %i after sequence 1', async (sequence) => {
    documents[ideaPath]!.sequence = sequence;

    await expectDenied(commitWithUsage({ sequence }));
  });

  it("refuses a record whose sequence differs from usage's", async () => {
    documents[ideaPath]!.sequence = 3;

    await expectDenied(commitWithUsage({}));
  });

  it('refuses a record without a usage write', async () => {
    await expectDenied(commitDocuments(owner.client, { [ideaPath]: documents[ideaPath]! }));
  });

  it('refuses a usage write without a record write', async () => {
    const usage = { ...(await owner.readUsage()), sequence: 2, activeIdeaCount: 0 };

    await expectDenied(commitDocuments(owner.client, { [owner.usagePath]: usage }));
  });

  it("refuses a usage write that names another user's record", async () => {
    const otherUser = new RecordOwner();
    await otherUser.seedRecord('ideas');
    await otherUser.seedRecord('ideas');
    const usage = { ...(await otherUser.readUsage()), activeIdeaCount: 0 };

    await expectDenied(commitDocuments(owner.client, { [owner.usagePath]: usage }));
  });

  it.each([2, 50])('refuses a batch of %i records on one increment', async (recordCount) => {
    for (let index = 1; index < recordCount; index += 1) {
      const idea = owner.buildRecord('ideas', { sequence: 2 });
      documents[`ideas/${idea.id}`] = idea;
    }

    await expectDenied(commitWithUsage({}));
  });

  it('refuses a batch that uses one id in two collections', async () => {
    const category = owner.buildRecord('categories');
    const categoryPush = await owner.preparePush('categories', category);
    const idea = owner.buildRecord('ideas', { ...COMPLETED_FIELDS, id: category.id, sequence: 2 });

    await expectDenied(
      commitDocuments(owner.client, { ...categoryPush, [`ideas/${idea.id}`]: idea }),
    );
  });
});

describe.each(['usage', 'entitlements'])('access to %s', (collection) => {
  beforeEach(async () => {
    await owner.seedRecord('ideas');
    await setEntitlement(owner.uid);
  });

  it('lets the owner read', async () => {
    expect(await readDocument(`${collection}/${owner.uid}`, owner.client)).toBeDefined();
  });

  it.each([
    ['another user', createUserClient(randomUUID())],
    ['a signed-out client', createClient()],
  ])('does not let %s read', async (_description, client) => {
    await expectDenied(readDocument(`${collection}/${owner.uid}`, client));
  });
});

describe('entitlements', () => {
  it('cannot be created by a client', async () => {
    const entitlement = { ...PERMANENT_PREMIUM, userId: owner.uid };

    await expectDenied(
      commitDocuments(owner.client, { [`entitlements/${owner.uid}`]: entitlement }),
    );
  });

  it('cannot be extended by a client', async () => {
    await setEntitlement(owner.uid);
    const entitlement = { ...PERMANENT_PREMIUM, userId: owner.uid };

    await expectDenied(
      commitDocuments(owner.client, { [`entitlements/${owner.uid}`]: entitlement }),
    );
  });
});

describe('deletedAccounts', () => {
  it('lets a signed-out client read a marker', async () => {
    await commitDocuments(adminClient, { [`deletedAccounts/${owner.uid}`]: {} });

    expect(await readDocument(`deletedAccounts/${owner.uid}`, createClient())).toEqual({});
  });
});

describe.each(['usage', 'entitlements', 'deletedAccounts'])('a client of %s', (collection) => {
  it('cannot list it', async () => {
    await expectDenied(getDocs(getCollection(owner.client, collection)));
  });

  it('cannot delete its own document', async () => {
    await commitDocuments(adminClient, { [`${collection}/${owner.uid}`]: {} });

    await expectDenied(deleteDoc(doc(owner.client, collection, owner.uid)));
  });
});

it.each(Object.values(SERVER_COLLECTIONS))('a client cannot read %s', async (collection) => {
  await expectDenied(readDocument(`${collection}/${owner.uid}`, owner.client));
});

it.each([...Object.values(SERVER_COLLECTIONS), 'deletedAccounts', 'roles'])(
  'a client cannot write %s',
  async (collection) => {
    const documents = { [`${collection}/${owner.uid}`]: { ownerId: owner.uid } };

    await expectDenied(commitDocuments(owner.client, documents));
  },
);
