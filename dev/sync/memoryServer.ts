import type { Clock } from '@/services/coreServices';
import type { ChangeQuery, RemoteDocument } from '@/services/remoteDatabase';
import { GUEST_MERGE_LIMITS, type CreateRecordResult } from '@domain/callables';
import type { CollectionName, RecordOf } from '@domain/records';
import { RECORD_SCHEMAS } from '@domain/schemas';
import {
  applyUsageChange,
  findExceededCounter,
  FREE_LIMITS,
  USAGE_COUNTERS,
  ZERO_USAGE,
  type Usage,
  type UsageCounter,
} from '@domain/usage';

interface Account {
  sequence: number;
  usage: Usage;
}

/** The server state that the `MemoryRemote` of several devices share, with the server's rules. */
export class MemoryServer {
  readonly premiumUids = new Set<string>();
  clock: Clock = { now: () => Date.now() };

  private readonly accounts = new Map<string, Account>();
  /** Each map is in the order of its documents' last writes. */
  private readonly documents: Record<CollectionName, Map<string, RemoteDocument>> = {
    categories: new Map(),
    ideas: new Map(),
    entries: new Map(),
    attachments: new Map(),
  };

  constructor(readonly deletedUids = new Set<string>()) {}

  getAccount(uid: string): Account {
    const account = this.deletedUids.has(uid) ? undefined : this.accounts.get(uid);
    return account ?? { sequence: 0, usage: ZERO_USAGE };
  }

  getDocument(collection: CollectionName, id: string): RemoteDocument | null {
    const document = this.documents[collection].get(id);
    return document && !this.deletedUids.has(document.ownerId as string) ? document : null;
  }

  listChanges({ ownerId, collection, afterSequence, limit }: ChangeQuery): RemoteDocument[] {
    const changes: RemoteDocument[] = [];
    for (const document of this.deletedUids.has(ownerId)
      ? []
      : this.documents[collection].values()) {
      if (document.ownerId === ownerId && document.sequence > afterSequence) {
        changes.push(document);
      }
      if (changes.length === limit) {
        break;
      }
    }
    return changes;
  }

  /** Stores `fields` with the next sequence number and no checks, as an administrator would. */
  storeDocument(
    collection: CollectionName,
    fields: { id: string; ownerId: string | null },
    usage: Usage = this.getAccount(fields.ownerId!).usage,
  ): number {
    const sequence = this.getAccount(fields.ownerId!).sequence + 1;
    this.documents[collection].delete(fields.id);
    this.documents[collection].set(fields.id, { ...fields, sequence });
    this.accounts.set(fields.ownerId!, { sequence, usage });
    return sequence;
  }

  /** Returns whether the Firestore rules let `uid` write `record` together with `usage`. */
  allowsWrite<C extends CollectionName>(
    uid: string,
    collection: C,
    record: RecordOf<C>,
    usage: Usage,
  ): boolean {
    const previous = (this.getDocument(collection, record.id) ?? undefined) as
      RecordOf<C> | undefined;
    const expectedUsage = applyUsageChange(
      this.getAccount(uid).usage,
      collection,
      previous,
      record,
    );
    return (
      !this.deletedUids.has(uid) &&
      record.ownerId === uid &&
      RECORD_SCHEMAS[collection].safeParse(record).success &&
      (!previous || record.updatedAt > previous.updatedAt) &&
      USAGE_COUNTERS.every((counter) => usage[counter] === expectedUsage[counter]) &&
      this.findReachedLimit(uid, usage, FREE_LIMITS) === null
    );
  }

  /** Handles one record as the `createRecords` callable does. */
  createRecord(
    uid: string,
    collection: CollectionName,
    data: unknown,
    isGuestMerge: boolean,
  ): CreateRecordResult {
    const record = RECORD_SCHEMAS[collection].safeParse(data).data;
    if (!record) {
      return { status: 'refused', reason: 'invalid-record' };
    }
    const existingDocument = this.getDocument(collection, record.id);
    if (record.ownerId !== uid || (existingDocument && existingDocument.ownerId !== uid)) {
      return { status: 'refused', reason: 'wrong-owner' };
    }
    if (existingDocument) {
      return { status: 'exists' };
    }
    const usage = applyUsageChange(this.getAccount(uid).usage, collection, undefined, record);
    const counter = this.findReachedLimit(
      uid,
      usage,
      isGuestMerge ? GUEST_MERGE_LIMITS : FREE_LIMITS,
    );
    if (counter) {
      return { status: 'refused', reason: 'limit-reached', counter };
    }
    return { status: 'created', sequence: this.storeDocument(collection, record, usage) };
  }

  private findReachedLimit(uid: string, usage: Usage, limits: Usage): UsageCounter | null {
    const isPremium = this.premiumUids.has(uid);
    return isPremium ? null : findExceededCounter(this.getAccount(uid).usage, usage, limits);
  }
}
