import type { RemoteDocument } from '@/services/remoteDatabase';
import type { CollectionName, RecordOf } from '@domain/records';
import { RECORD_SCHEMAS } from '@domain/schemas';

export class MalformedRecordError extends Error {
  constructor(collection: CollectionName, sequence: number, options: ErrorOptions) {
    super(`The document with sequence ${sequence} in "${collection}" is malformed`, options);
    this.name = 'MalformedRecordError';
  }
}

/** @throws MalformedRecordError */
export function parseRemoteDocument<C extends CollectionName>(
  collection: C,
  { sequence, ...fields }: RemoteDocument,
): RecordOf<C> {
  const result = RECORD_SCHEMAS[collection].safeParse(fields);
  if (!result.success) {
    throw new MalformedRecordError(collection, sequence, { cause: result.error });
  }
  return result.data;
}
