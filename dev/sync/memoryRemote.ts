import {
  RemoteError,
  type ChangeQuery,
  type RecordWrite,
  type RemoteDatabase,
  type RemoteDocument,
} from '@/services/remoteDatabase';
import {
  CREATE_RECORDS_LIMITS,
  type CallableRequestOf,
  type CreateRecordResult,
} from '@domain/callables';
import type { CollectionName } from '@domain/records';

import type { MemoryServer } from './memoryServer';

/** Delivers a write to the server by calling `commit`. */
export type WriteTransport = (commit: () => void) => void | Promise<void>;

/** One device's connection to a `MemoryServer`. */
export class MemoryRemote implements RemoteDatabase {
  /** While false, every request rejects as "unreachable". */
  isReachable = true;
  /** Replace it to act while a write is in flight, to delay a write or to lose its reply. */
  transport: WriteTransport = (commit) => commit();
  /** The document reads that Firestore would bill, without those that the rules make. */
  readCount = 0;

  constructor(
    readonly server: MemoryServer,
    private readonly getUid: () => Promise<string | null>,
  ) {}

  async fetchServerTime(): Promise<number> {
    await this.receiveRequest(await this.getUid());
    return this.server.clock.now();
  }

  async fetchSequence(ownerId: string): Promise<number> {
    await this.receiveRequest(ownerId);
    this.readCount += 1;
    return this.server.getAccount(ownerId).sequence;
  }

  async fetchChanges(query: ChangeQuery): Promise<RemoteDocument[]> {
    await this.receiveRequest(query.ownerId);
    const documents = this.server.listChanges(query);
    this.readCount += Math.max(1, documents.length);
    return documents;
  }

  async writeRecord<C extends CollectionName>(write: RecordWrite<C>): Promise<void> {
    const { ownerId, collection, id } = write;
    await this.receiveRequest(ownerId);
    this.readCount += 2;
    const document = this.server.getDocument(collection, id);
    if (document && document.ownerId !== ownerId) {
      throw new RemoteError('denied');
    }
    const { sequence, usage } = this.server.getAccount(ownerId);
    const replacement = await write.prepare(document, usage);
    if (!replacement) {
      return;
    }
    await this.transport(() => {
      const { record, usage: nextUsage } = replacement;
      const isOutdated = this.server.getAccount(ownerId).sequence !== sequence;
      if (isOutdated || !this.server.allowsWrite(ownerId, collection, record, nextUsage)) {
        throw new RemoteError('denied');
      }
      this.server.storeDocument(collection, record, nextUsage);
    });
  }

  async createRecords({
    records,
    isGuestMerge,
  }: CallableRequestOf<'createRecords'>): Promise<CreateRecordResult[]> {
    const uid = await this.getUid();
    await this.receiveRequest(uid);
    if (uid === null || this.server.deletedUids.has(uid)) {
      throw new RemoteError('unauthenticated');
    }
    const byteCount = new TextEncoder().encode(JSON.stringify(records)).length;
    if (
      records.length > CREATE_RECORDS_LIMITS.recordCount ||
      byteCount > CREATE_RECORDS_LIMITS.bytes
    ) {
      throw new Error(
        `A request with ${records.length} records and ${byteCount} bytes is too large`,
      );
    }
    this.readCount += records.length;
    let results: CreateRecordResult[] = [];
    await this.transport(() => {
      results = records.map(({ collection, record }) =>
        this.server.createRecord(uid, collection, record, isGuestMerge),
      );
    });
    return results;
  }

  private async receiveRequest(ownerId: string | null): Promise<void> {
    if (!this.isReachable) {
      throw new RemoteError('unreachable');
    }
    if (ownerId !== (await this.getUid())) {
      throw new RemoteError('denied');
    }
  }
}
