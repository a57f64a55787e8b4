import type { CreateRecordResult } from '@domain/callables';
import type { CollectionName, RecordOf } from '@domain/records';
import type { ServerRecord, UsageDocument } from '@domain/serverDocuments';
import { applyUsageChange, findExceededCounter, type Usage } from '@domain/usage';

/** A valid record of the caller, with its document path. */
export interface Candidate {
  status: 'valid';
  path: string;
  collection: CollectionName;
  record: RecordOf<CollectionName>;
}

export type Refusal = Extract<CreateRecordResult, { status: 'refused' }>;

interface CreationPlan {
  results: CreateRecordResult[];
  recordsByPath: Map<string, ServerRecord>;
  usage: UsageDocument;
}

/**
 * Decides each item in order, so earlier records take the free slots.
 *
 * @param storedOwnerIds The `ownerId` of each existing document, by path.
 * @param limits Null for an account without limits.
 */
export function planCreation(
  items: (Candidate | Refusal)[],
  storedOwnerIds: Map<string, string>,
  initialUsage: UsageDocument,
  limits: Usage | null,
): CreationPlan {
  const recordsByPath = new Map<string, ServerRecord>();
  let usage = initialUsage;

  function addCandidate({ path, collection, record }: Candidate): CreateRecordResult {
    const existingOwnerId = storedOwnerIds.get(path) ?? recordsByPath.get(path)?.ownerId;
    if (existingOwnerId === record.ownerId) {
      return { status: 'exists' };
    }
    if (existingOwnerId) {
      return { status: 'refused', reason: 'wrong-owner' };
    }
    const counts = applyUsageChange(usage, collection, undefined, record);
    const counter = limits && findExceededCounter(usage, counts, limits);
    if (counter) {
      return { status: 'refused', reason: 'limit-reached', counter };
    }
    const sequence = usage.sequence + 1;
    usage = { ...counts, sequence, lastCollection: collection, lastRecordId: record.id };
    recordsByPath.set(path, { ...record, sequence });
    return { status: 'created', sequence };
  }

  const results = items.map((item) => (item.status === 'valid' ? addCandidate(item) : item));
  return { results, recordsByPath, usage };
}
