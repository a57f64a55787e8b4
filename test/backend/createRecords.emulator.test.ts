import { randomUUID } from 'node:crypto';

import { CREATE_RECORDS_LIMITS, type CreateRecordResult } from '@domain/callables';
import { MAX_LENGTHS } from '@domain/limits';
import { COLLECTION_NAMES, type CollectionName } from '@domain/records';
import { DAY_MS } from '@domain/units';
import { FREE_LIMITS } from '@domain/usage';

import { createTestAccount, setEntitlement, type TestAccount } from './accounts';
import { callFunction } from './callables';
import { listOwnedDocuments, readDocument } from './firestoreClients';
import { COUNTED_RECORDS, editRecord, RecordOwner, type AnyRecord } from './recordOwner';

interface Item {
  collection: CollectionName;
  record: AnyRecord;
}

let account: TestAccount;
let owner: RecordOwner;

beforeEach(async () => {
  account = await createTestAccount();
  owner = new RecordOwner(account.uid);
});

function buildItems(count: number, collection: CollectionName, fields: object = {}): Item[] {
  return Array.from({ length: count }, () => ({
    collection,
    record: owner.buildRecord(collection, fields),
  }));
}

async function createRecords(
  records: Item[],
  { isGuestMerge = false } = {},
): Promise<CreateRecordResult[]> {
  return (await callFunction('createRecords', { records, isGuestMerge }, account)).results;
}

it('stores the records with consecutive sequence numbers', async () => {
  await owner.seedRecord('categories');
  const items = COLLECTION_NAMES.flatMap((collection) => buildItems(1, collection));

  const results = await createRecords(items);

  expect(results).toEqual([2, 3, 4, 5].map((sequence) => ({ status: 'created', sequence })));
  for (const [index, { collection, record }] of items.entries()) {
    expect(await readDocument(`${collection}/${record.id}`)).toEqual({
      ...record,
      sequence: index + 2,
    });
  }
});

it('counts the records in usage', async () => {
  const items = [...buildItems(2, 'ideas'), ...buildItems(1, 'entries', { kind: 'thought' })];

  await createRecords(items);

  expect(await owner.readUsage()).toEqual({
    sequence: 3,
    lastCollection: 'entries',
    lastRecordId: items[2]!.record.id,
    activeIdeaCount: 2,
    eventCount: 0,
    thoughtCount: 1,
    attachmentCount: 0,
  });
});

it('leaves documents that the rules let the client update', async () => {
  const items = buildItems(1, 'ideas');
  await createRecords(items);

  await expect(owner.pushRecord('ideas', editRecord(items[0]!.record))).resolves.toBeUndefined();
});

it('reports an existing record as existing even at the limit', async () => {
  const items = buildItems(FREE_LIMITS.activeIdeaCount, 'ideas');
  await createRecords(items);

  expect(await createRecords(items)).toEqual(items.map(() => ({ status: 'exists' })));
});

it.each([
  ['invalid-record', { title: '' }],
  ['invalid-record', { sequence: 99 }],
  ['wrong-owner', { ownerId: 'another-uid' }],
  ['wrong-owner', { ownerId: null }],
])('refuses as %s a record with %j and creates the others', async (reason, fields) => {
  const results = await createRecords([
    ...buildItems(1, 'ideas', fields),
    ...buildItems(1, 'ideas'),
  ]);

  expect(results).toEqual([
    { status: 'refused', reason },
    { status: 'created', sequence: 1 },
  ]);
});

it('writes nothing if every record is invalid', async () => {
  await createRecords(buildItems(1, 'ideas', { id: 'no/uuid' }));

  expect(await readDocument(owner.usagePath)).toBeUndefined();
});

describe.each(['free', 'premium'] as const)('an id that is in use, on the %s plan', (plan) => {
  beforeEach(() => setEntitlement(account.uid, { plan }));

  it('reports an existing record and leaves it unchanged', async () => {
    const idea = await owner.seedRecord('ideas');
    const edited: Item = { collection: 'ideas', record: editRecord(idea, { title: 'Sell bike' }) };

    const results = await createRecords([edited, ...buildItems(1, 'ideas')]);

    expect(results).toEqual([{ status: 'exists' }, { status: 'created', sequence: 2 }]);
    expect(await readDocument(`ideas/${idea.id}`)).toEqual({ ...idea, sequence: 1 });
  });

  it("does not overwrite another account's record", async () => {
    const otherIdea = await new RecordOwner().seedRecord('ideas');

    const results = await createRecords(buildItems(1, 'ideas', { id: otherIdea.id }));

    expect(results).toEqual([{ status: 'refused', reason: 'wrong-owner' }]);
    expect(await readDocument(`ideas/${otherIdea.id}`)).toMatchObject(otherIdea);
  });

  it('creates a record once if the request repeats it', async () => {
    const items = buildItems(1, 'ideas');

    const results = await createRecords([...items, ...items]);

    expect(results).toEqual([{ status: 'created', sequence: 1 }, { status: 'exists' }]);
  });
});

describe.each(COUNTED_RECORDS)('the limit on $counter', ({ counter, collection, fields }) => {
  const limit = FREE_LIMITS[counter];
  const created = { status: 'created' };
  const refused = { status: 'refused', reason: 'limit-reached', counter };

  it('fills a free account up to the limit', async () => {
    await owner.seedCounts({ [counter]: limit - 1 });

    expect(await createRecords(buildItems(2, collection, fields))).toMatchObject([
      created,
      refused,
    ]);
  });

  it('lets a guest merge fill a free account up to twice the limit', async () => {
    await owner.seedCounts({ [counter]: 2 * limit - 1 });

    const results = await createRecords(buildItems(2, collection, fields), { isGuestMerge: true });

    expect(results).toMatchObject([created, refused]);
  });

  it('does not apply to premium', async () => {
    await owner.seedCounts({ [counter]: 2 * limit });
    await setEntitlement(account.uid);

    expect(await createRecords(buildItems(1, collection, fields))).toMatchObject([created]);
  });
});

it('never lets repeated guest merges pass the ceiling', async () => {
  for (let mergeCount = 0; mergeCount < 3; mergeCount += 1) {
    await createRecords(buildItems(5, 'ideas'), { isGuestMerge: true });
  }

  expect(await listOwnedDocuments('ideas', account.uid)).toHaveLength(10);
});

it('never lets parallel calls pass the limit', async () => {
  await Promise.all([createRecords(buildItems(4, 'ideas')), createRecords(buildItems(4, 'ideas'))]);

  const ideas = await listOwnedDocuments('ideas', account.uid);
  expect(ideas.map((idea) => idea.sequence).sort()).toEqual([1, 2, 3, 4, 5]);
});

it('applies the limits after premium has lapsed', async () => {
  await owner.seedCounts(FREE_LIMITS);
  await setEntitlement(account.uid, { expiresAt: Date.now() - 4 * DAY_MS });

  expect(await createRecords(buildItems(1, 'ideas'))).toMatchObject([{ reason: 'limit-reached' }]);
});

it('creates a completed idea at the limit', async () => {
  await owner.seedCounts(FREE_LIMITS);

  const results = await createRecords(
    buildItems(1, 'ideas', { status: 'completed', completedAt: 1 }),
  );

  expect(results).toMatchObject([{ status: 'created' }]);
});

describe('the request', () => {
  it('may hold the maximum number of records', async () => {
    const results = await createRecords(
      buildItems(CREATE_RECORDS_LIMITS.recordCount, 'categories'),
    );

    expect(results.at(-1)).toEqual({
      status: 'created',
      sequence: CREATE_RECORDS_LIMITS.recordCount,
    });
  });

  it.each<[string, () => Item[]]>([
    ['no records', () => []],
    ['too many records', () => buildItems(CREATE_RECORDS_LIMITS.recordCount + 1, 'categories')],
    ['too many bytes', () => buildItems(200, 'ideas', { note: 'ü'.repeat(MAX_LENGTHS.note) })],
  ])('is refused with %s', async (_description, buildRequestItems) => {
    await expect(createRecords(buildRequestItems())).rejects.toMatchObject({
      reason: 'invalid-request',
    });
  });

  it('is refused for a collection that holds no records', async () => {
    const records = [{ collection: 'entitlements', record: { id: randomUUID() } }];

    const call = callFunction('createRecords', { records, isGuestMerge: false }, account);

    await expect(call).rejects.toMatchObject({ reason: 'invalid-request' });
  });

  it('is refused without a signed-in caller', async () => {
    const call = callFunction('createRecords', {
      records: buildItems(1, 'ideas'),
      isGuestMerge: false,
    });

    await expect(call).rejects.toMatchObject({ reason: 'signed-out' });
  });

  it('is refused for an unverified caller', async () => {
    account = await createTestAccount({ isVerified: false });

    const call = createRecords(buildItems(1, 'ideas', { ownerId: account.uid }));

    await expect(call).rejects.toMatchObject({ reason: 'email-unverified' });
  });
});
