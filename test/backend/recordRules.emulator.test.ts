import { omit } from 'es-toolkit/object';
import { collection as getCollection, deleteDoc, doc, getDocs } from 'firebase/firestore/lite';
import { randomUUID } from 'node:crypto';

import { MAX_FILE_SIZE_BYTES, MAX_LENGTHS } from '@domain/limits';
import {
  ATTACHMENT_TYPES,
  CATEGORY_COLORS,
  COLLECTION_NAMES,
  ERASED_CONTENT,
  URGENCIES,
  type CollectionName,
} from '@domain/records';
import { RECORD_SCHEMAS } from '@domain/schemas';

import {
  adminClient,
  commitDocuments,
  createClient,
  createUserClient,
  listOwnedDocuments,
  PERMISSION_DENIED,
  readDocument,
} from './firestoreClients';
import { editRecord, RecordOwner, TOMBSTONE_FIELDS, type AnyRecord } from './recordOwner';

let owner: RecordOwner;

beforeEach(() => {
  owner = new RecordOwner();
});

describe.each(COLLECTION_NAMES)('%s', (collection) => {
  const ERASED_FIELDS = { ...TOMBSTONE_FIELDS, erased: true, ...ERASED_CONTENT[collection] };

  describe('the owner', () => {
    it('creates and reads a record', async () => {
      const record = owner.buildRecord(collection);

      await owner.pushRecord(collection, record);

      const stored = await readDocument(`${collection}/${record.id}`, owner.client);
      expect(stored).toEqual({ ...record, sequence: 1 });
    });

    it('lists own records', async () => {
      await owner.seedRecord(collection);

      expect(await listOwnedDocuments(collection, owner.uid, owner.client)).toHaveLength(1);
    });

    it('reads a missing record as missing', async () => {
      expect(await readDocument(`${collection}/${randomUUID()}`, owner.client)).toBeUndefined();
    });

    it.each([
      ['updates', {}],
      ['tombstones', TOMBSTONE_FIELDS],
      ['erases', ERASED_FIELDS],
    ])('%s a record', async (_action, fields) => {
      const edited = editRecord(await owner.seedRecord(collection), fields);

      await owner.pushRecord(collection, edited);

      expect(await readDocument(`${collection}/${edited.id}`)).toEqual({ ...edited, sequence: 2 });
    });

    it('returns an erased record to the trash with its content', async () => {
      const { id } = await owner.seedRecord(collection, ERASED_FIELDS);
      const record = editRecord(owner.buildRecord(collection, { id }), TOMBSTONE_FIELDS);

      await expect(owner.pushRecord(collection, record)).resolves.toBeUndefined();
    });

    it('cannot hard-delete a record', async () => {
      const { id } = await owner.seedRecord(collection);

      const deletion = deleteDoc(doc(owner.client, collection, id));

      await expect(deletion).rejects.toMatchObject(PERMISSION_DENIED);
    });

    it('cannot change ownerId', async () => {
      const edited = editRecord(await owner.seedRecord(collection), { ownerId: randomUUID() });

      await expect(owner.pushRecord(collection, edited)).rejects.toMatchObject(PERMISSION_DENIED);
    });

    it('cannot update without increasing updatedAt', async () => {
      const record = await owner.seedRecord(collection);

      await expect(owner.pushRecord(collection, record)).rejects.toMatchObject(PERMISSION_DENIED);
    });

    it('cannot write with an unverified e-mail address', async () => {
      const client = createUserClient(owner.uid, { isVerified: false });

      const push = owner.pushRecord(collection, owner.buildRecord(collection), client);

      await expect(push).rejects.toMatchObject(PERMISSION_DENIED);
    });

    it('cannot write once the account is deleted', async () => {
      await commitDocuments(adminClient, { [`deletedAccounts/${owner.uid}`]: {} });

      const push = owner.pushRecord(collection, owner.buildRecord(collection));

      await expect(push).rejects.toMatchObject(PERMISSION_DENIED);
    });

    it('cannot list the whole collection', async () => {
      const listing = getDocs(getCollection(owner.client, collection));

      await expect(listing).rejects.toMatchObject(PERMISSION_DENIED);
    });
  });

  describe.each([
    ['another user', createUserClient(randomUUID())],
    ['a signed-out client', createClient()],
  ])('%s', (_description, client) => {
    it.each<[string, (record: AnyRecord) => Promise<unknown>]>([
      ['read', ({ id }) => readDocument(`${collection}/${id}`, client)],
      ['list', () => listOwnedDocuments(collection, owner.uid, client)],
      ['create', () => owner.pushRecord(collection, owner.buildRecord(collection), client)],
      ['update', (record) => owner.pushRecord(collection, editRecord(record), client)],
      ['delete', ({ id }) => deleteDoc(doc(client, collection, id))],
    ])("cannot %s the owner's records", async (_action, sendRequest) => {
      const record = await owner.seedRecord(collection);

      await expect(sendRequest(record)).rejects.toMatchObject(PERMISSION_DENIED);
    });
  });

  it('refuses a user who takes over a record by setting ownerId', async () => {
    const otherUser = new RecordOwner();
    const edited = editRecord(await owner.seedRecord(collection), { ownerId: otherUser.uid });

    await expect(otherUser.pushRecord(collection, edited)).rejects.toMatchObject(PERMISSION_DENIED);
  });

  describe('shape', () => {
    const fieldNames = Object.keys(new RecordOwner().buildRecord(collection)).filter(
      (name) => name !== 'id',
    );

    it.each(fieldNames)('refuses a record without %s', async (name) => {
      const record = omit(owner.buildRecord(collection), [name as never]) as AnyRecord;

      await expect(owner.pushRecord(collection, record)).rejects.toMatchObject(PERMISSION_DENIED);
    });

    it.each(fieldNames)('refuses a fractional number in %s', async (name) => {
      const record = owner.buildRecord(collection, { [name]: 1.5 });

      await expect(owner.pushRecord(collection, record)).rejects.toMatchObject(PERMISSION_DENIED);
    });

    it.each([
      ['an unknown field', { localUri: 'files/photo.jpg' }],
      ['an id that is no UUID', { id: `record-${randomUUID()}` }],
      ['deleted without deletedAt', { deleted: true }],
      ['deletedAt without deleted', { deletedAt: 1 }],
      ['an erased record with content', { ...TOMBSTONE_FIELDS, erased: true }],
      ['an erased record that is not deleted', { erased: true, ...ERASED_CONTENT[collection] }],
    ])('refuses %s', async (_description, fields) => {
      const record = owner.buildRecord(collection, fields);

      await expect(owner.pushRecord(collection, record)).rejects.toMatchObject(PERMISSION_DENIED);
    });

    it('refuses an id field that differs from the document id', async () => {
      const record = owner.buildRecord(collection);
      const documents = await owner.preparePush(collection, record);
      documents[`${collection}/${record.id}`]!.id = randomUUID();

      await expect(commitDocuments(owner.client, documents)).rejects.toMatchObject(
        PERMISSION_DENIED,
      );
    });
  });
});

describe('the rules agree with the zod schemas', () => {
  type Case = [collection: CollectionName, description: string, fields: object];

  const TEXT_FIELDS: [CollectionName, string, number][] = [
    ['categories', 'name', MAX_LENGTHS.categoryName],
    ['ideas', 'title', MAX_LENGTHS.title],
    ['ideas', 'note', MAX_LENGTHS.note],
    ['ideas', 'importKey', MAX_LENGTHS.importKey],
    ['entries', 'text', MAX_LENGTHS.entryText],
    ['entries', 'importKey', MAX_LENGTHS.importKey],
    ['attachments', 'fileName', MAX_LENGTHS.fileName],
    ['attachments', 'mime', MAX_LENGTHS.mime],
    ['attachments', 'remoteKey', MAX_LENGTHS.remoteKey],
    ['attachments', 'transcript', MAX_LENGTHS.transcript],
    ['attachments', 'waveform', MAX_LENGTHS.waveform],
  ];

  function createLengthCases(excessLength: number): Case[] {
    return TEXT_FIELDS.map(([collection, name, maxLength]) => [
      collection,
      `${name} of length ${maxLength + excessLength}`,
      { [name]: '🚲'.padEnd(maxLength + excessLength, 'ü') },
    ]);
  }

  it.each<Case>([
    ...createLengthCases(0),
    ...CATEGORY_COLORS.map((color): Case => ['categories', `color ${color}`, { color }]),
    ...URGENCIES.map((urgency): Case => ['ideas', `urgency ${urgency}`, { urgency }]),
    ...ATTACHMENT_TYPES.map((type): Case => ['attachments', `type ${type}`, { type }]),
    ['categories', 'a merged category', { ...TOMBSTONE_FIELDS, mergedIntoId: randomUUID() }],
    ['ideas', 'a categoryId', { categoryId: randomUUID() }],
    ['entries', 'an ideaId and no text', { ideaId: randomUUID(), text: '' }],
    ['entries', 'occurredAt before 1970', { occurredAt: -1 }],
    ['attachments', 'the largest file', { sizeBytes: MAX_FILE_SIZE_BYTES, durationMs: 0 }],
  ])('%s: both accept %s', async (collection, _description, fields) => {
    const record = owner.buildRecord(collection, fields);

    expect(RECORD_SCHEMAS[collection].safeParse(record).success).toBe(true);
    await expect(owner.pushRecord(collection, record)).resolves.toBeUndefined();
  });

  it.each<Case>([
    ...createLengthCases(1),
    ['categories', 'an empty name', { name: '' }],
    ['categories', 'an unknown color', { color: 'black' }],
    ['ideas', 'an empty title', { title: '' }],
    ['ideas', 'an unknown urgency', { urgency: 'someday' }],
    ['ideas', 'a categoryId that is no UUID', { categoryId: 'home' }],
    ['ideas', 'completed without completedAt', { status: 'completed' }],
    ['ideas', 'completedAt while active', { completedAt: 1 }],
    ['entries', 'an unknown kind', { kind: 'dream' }],
    ['attachments', 'an empty fileName', { fileName: '' }],
    ['attachments', 'an unknown type', { type: 'video' }],
    ['attachments', 'too large a file', { sizeBytes: MAX_FILE_SIZE_BYTES + 1 }],
    ['attachments', 'a negative size', { sizeBytes: -1 }],
    ['attachments', 'a negative duration', { durationMs: -1 }],
  ])('%s: both refuse %s', async (collection, _description, fields) => {
    const record = owner.buildRecord(collection, fields);

    expect(RECORD_SCHEMAS[collection].safeParse(record).success).toBe(false);
    await expect(owner.pushRecord(collection, record)).rejects.toMatchObject(PERMISSION_DENIED);
  });
});
