import type { Firestore } from 'firebase/firestore/lite';
import { randomUUID } from 'node:crypto';

import type { CollectionName, RecordOf } from '@domain/records';
import { EMPTY_USAGE_DOCUMENT, type UsageDocument } from '@domain/serverDocuments';
import { applyUsageChange, type Usage, type UsageCounter } from '@domain/usage';
import { buildAttachment, buildCategory, buildEntry, buildIdea } from '@test/builders';

import {
  adminClient,
  commitDocuments,
  createUserClient,
  readDocument,
  type DocumentsByPath,
} from './firestoreClients';

export type AnyRecord = RecordOf<CollectionName>;

export const TOMBSTONE_FIELDS = { deleted: true, deletedAt: Date.UTC(2027, 0, 5) };

/** For each counter, a kind of record that adds to it. */
export const COUNTED_RECORDS: {
  counter: UsageCounter;
  collection: CollectionName;
  fields: object;
}[] = [
  { counter: 'activeIdeaCount', collection: 'ideas', fields: {} },
  { counter: 'eventCount', collection: 'entries', fields: { kind: 'event' } },
  { counter: 'thoughtCount', collection: 'entries', fields: { kind: 'thought' } },
  { counter: 'attachmentCount', collection: 'attachments', fields: {} },
];

const BUILDERS = {
  categories: buildCategory,
  ideas: buildIdea,
  entries: buildEntry,
  attachments: buildAttachment,
};

/** `fields` is untyped so that a test can build an invalid record. */
export function editRecord(record: AnyRecord, fields: object = {}): AnyRecord {
  return { ...record, updatedAt: record.updatedAt + 1, ...fields };
}

/** A user who writes records as the app's push does. */
export class RecordOwner {
  readonly uid: string;
  readonly client: Firestore;
  readonly usagePath: string;

  constructor(uid: string = randomUUID()) {
    this.uid = uid;
    this.client = createUserClient(uid);
    this.usagePath = `usage/${uid}`;
  }

  buildRecord(collection: CollectionName, fields: object = {}): AnyRecord {
    return { ...BUILDERS[collection](), ownerId: this.uid, ...fields };
  }

  async readUsage(): Promise<UsageDocument> {
    return { ...EMPTY_USAGE_DOCUMENT, ...(await readDocument(this.usagePath)) };
  }

  /** Returns the two documents of a correct push of `record`. */
  async preparePush(collection: CollectionName, record: AnyRecord): Promise<DocumentsByPath> {
    const recordPath = `${collection}/${record.id}`;
    const previous = (await readDocument(recordPath)) as AnyRecord | undefined;
    const usage = await this.readUsage();
    const sequence = usage.sequence + 1;
    return {
      [recordPath]: { ...record, sequence },
      [this.usagePath]: {
        ...applyUsageChange(usage, collection, previous, record),
        sequence,
        lastCollection: collection,
        lastRecordId: record.id,
      },
    };
  }

  async pushRecord(
    collection: CollectionName,
    record: AnyRecord,
    client = this.client,
  ): Promise<void> {
    await commitDocuments(client, await this.preparePush(collection, record));
  }

  /** Stores a new record without the rules. */
  async seedRecord(collection: CollectionName, fields: object = {}): Promise<AnyRecord> {
    const record = this.buildRecord(collection, fields);
    await this.pushRecord(collection, record, adminClient);
    return record;
  }

  /** Sets counters without the rules, in place of storing that many records. */
  async seedCounts(counts: Partial<Usage>): Promise<void> {
    const usage = { ...(await this.readUsage()), ...counts };
    await commitDocuments(adminClient, { [this.usagePath]: usage });
  }
}
