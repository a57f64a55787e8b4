import { isEqual } from 'es-toolkit/predicate/isEqual';

import type { Row } from '@/db/rows';
import type { CollectionName, RecordOf } from '@domain/records';

import { listChangedFields, listFields, pickFields, TEXT_FIELDS, type FieldOf } from './fields';

/**
 * Returns `row` holding `record`, with `pendingFields` queued as edits of `serverRecord`. Without
 * pending fields, the row holds `serverRecord` and no sync state.
 */
export function rebaseRow<C extends CollectionName>(
  row: Row<C>,
  record: RecordOf<C>,
  serverRecord: RecordOf<C>,
  pendingFields: readonly FieldOf<C>[] = listChangedFields(record, serverRecord),
): Row<C> {
  const {
    baseValues,
    sentValues,
    refusalReason,
    isFromGuest,
    importSource,
    conflictCopies,
    ...rest
  } = row;
  if (pendingFields.length === 0) {
    const keptCopies = conflictCopies && !serverRecord.erased && { conflictCopies };
    return { ...rest, ...keptCopies, record: serverRecord, isOnServer: true };
  }
  return {
    ...rest,
    record: { ...record, updatedAt: Math.max(row.record.updatedAt, serverRecord.updatedAt) },
    isOnServer: true,
    baseValues: pickFields(serverRecord, pendingFields),
    sentValues,
    refusalReason,
    conflictCopies,
  };
}

/** Records the edited values before a push, so that a lost acknowledgement is no conflict. */
export function addSentValues<C extends CollectionName>(row: Row<C>): Row<C> {
  if (!row.baseValues) {
    return row;
  }
  const values = pickFields(row.record, listFields(row.baseValues));
  const sentValues = row.sentValues ?? [];
  return isEqual(sentValues.at(-1), values) ? row : { ...row, sentValues: [...sentValues, values] };
}

/** A field that was edited while the push was in flight stays pending, based on `sentRecord`. */
export function acknowledgePush<C extends CollectionName>(
  row: Row<C>,
  sentRecord: RecordOf<C>,
): Row<C> {
  const settledRow = { ...row, sentValues: undefined, refusalReason: undefined };
  return rebaseRow(settledRow, row.record, sentRecord);
}

/** For a row whose common version with the server's record is unknown, so that no text is lost. */
export function markTextAsEdited<C extends CollectionName>(collection: C, row: Row<C>): Row<C> {
  const fields = TEXT_FIELDS[collection].filter((field) => row.record[field] !== '');
  if (fields.length === 0) {
    return row;
  }
  const emptyValues = Object.fromEntries(fields.map((field) => [field, '']));
  return { ...row, baseValues: { ...emptyValues, ...row.baseValues } as Partial<RecordOf<C>> };
}

/** The server can already have a guest's record if a phone backup restored the guest's notebook. */
export function markGuestTextAsEdited<C extends CollectionName>(
  collection: C,
  row: Row<C>,
): Row<C> {
  return row.isFromGuest ? markTextAsEdited(collection, row) : row;
}
