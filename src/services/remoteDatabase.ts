import type { CallableRequestOf, CreateRecordResult } from '@domain/callables';
import type { CollectionName, RecordOf } from '@domain/records';
import type { Usage } from '@domain/usage';

/**
 * - "denied": nothing was written, because of the rules or a concurrent write.
 * - "unauthenticated": the session has ended or the account is deleted.
 * - "unreachable": a network failure or a timeout. A write may still have been applied.
 */
export type RemoteErrorCode = 'denied' | 'unauthenticated' | 'unreachable';

export class RemoteError extends Error {
  constructor(
    readonly code: RemoteErrorCode,
    options?: ErrorOptions,
  ) {
    super(`The remote database request failed with code "${code}"`, options);
    this.name = 'RemoteError';
  }
}

export function isRemoteError(error: unknown, code: RemoteErrorCode): boolean {
  return error instanceof RemoteError && error.code === code;
}

/** A record as the server stores it. Only `sequence` is validated. */
export type RemoteDocument = Record<string, unknown> & { sequence: number };

export interface ChangeQuery {
  ownerId: string;
  collection: CollectionName;
  afterSequence: number;
  limit: number;
}

export interface RecordWrite<C extends CollectionName> {
  ownerId: string;
  collection: C;
  id: string;
  /**
   * Receives the stored document (null if there is none) and the account's counts. Returns what
   * replaces them, or null to write nothing. It is called at most once.
   */
  prepare(
    document: RemoteDocument | null,
    usage: Usage,
  ): Promise<{ record: RecordOf<C>; usage: Usage } | null>;
}

/** The signed-in account's records on the server. Each method rejects with `RemoteError`. */
export interface RemoteDatabase {
  /** Returns a recent time by the server's clock. It may lag, but is never in the future. */
  fetchServerTime(): Promise<number>;
  /** Returns the sequence number of the account's latest write, or 0 before the first. */
  fetchSequence(ownerId: string): Promise<number>;
  /** Returns the documents written after `afterSequence`, ordered by `sequence`. */
  fetchChanges(query: ChangeQuery): Promise<RemoteDocument[]>;
  /** Writes one record with the next sequence number, unless the account changed meanwhile. */
  writeRecord<C extends CollectionName>(write: RecordWrite<C>): Promise<void>;
  /** Creates the records that do not exist yet. Returns one result per record, in order. */
  createRecords(request: CallableRequestOf<'createRecords'>): Promise<CreateRecordResult[]>;
}
