import { getLinkedFields, type Row } from '@/db/rows';
import { ERASED_CONTENT, type CollectionName, type RecordOf } from '@domain/records';

import { addConflictCopy } from './conflictCopies';
import { listFields, pickFields, TEXT_FIELDS, type FieldOf } from './fields';
import { isPastRetention } from './retention';
import { rebaseRow } from './rowState';

/** Edits of these fields are no reason to keep a record that another device erased. */
const NON_CONTENT_FIELDS: readonly string[] = ['deleted', 'deletedAt', 'mergedIntoId', 'remoteKey'];

function hasEqualField<C extends CollectionName>(
  field: FieldOf<C>,
  first: Partial<RecordOf<C>>,
  second: Partial<RecordOf<C>>,
): boolean {
  return getLinkedFields(field).every((linkedField) => first[linkedField] === second[linkedField]);
}

function getBaseRecord<C extends CollectionName>(row: Row<C>): RecordOf<C> {
  return { ...row.record, ...row.baseValues };
}

/** A value that this row sent earlier is a lost acknowledgement, not another device's change. */
function isUnchangedOnServer<C extends CollectionName>(
  field: FieldOf<C>,
  row: Row<C>,
  serverRecord: RecordOf<C>,
): boolean {
  const knownValues = [getBaseRecord(row), ...(row.sentValues ?? [])];
  return knownValues.some((values) => hasEqualField(field, values, serverRecord));
}

function hasContentEdit<C extends CollectionName>({ baseValues = {} }: Row<C>): boolean {
  return Object.keys(baseValues).some((field) => !NON_CONTENT_FIELDS.includes(field));
}

function mergeFields<C extends CollectionName>(
  collection: C,
  row: Row<C>,
  serverRecord: RecordOf<C>,
  now: number,
): Row<C> {
  const { record } = row;
  const isLocalLater = record.updatedAt > serverRecord.updatedAt;
  const pendingFields: FieldOf<C>[] = [];
  let rowWithCopies = row;
  for (const field of listFields<C>(row.baseValues ?? {})) {
    if (hasEqualField(field, record, serverRecord)) {
      // A reverted edit stays pending, because a push of the edit may still be in flight.
      if (hasEqualField(field, getBaseRecord(row), serverRecord)) {
        pendingFields.push(field);
      }
      continue;
    }
    const isConflict = !isUnchangedOnServer(field, row, serverRecord);
    if (!isConflict || isLocalLater) {
      pendingFields.push(field);
    }
    if (isConflict && TEXT_FIELDS[collection].includes(field)) {
      const overwrittenText = (isLocalLater ? serverRecord : record)[field] as string;
      rowWithCopies = addConflictCopy(rowWithCopies, field, overwrittenText, now);
    }
  }
  const mergedRecord = { ...serverRecord, ...pickFields(record, pendingFields) };
  return rebaseRow(rowWithCopies, mergedRecord, serverRecord, pendingFields);
}

/** An erasure holds only if no other device has restored the record or changed its text. */
function mergeLocalErasure<C extends CollectionName>(
  collection: C,
  row: Row<C>,
  serverRecord: RecordOf<C>,
  now: number,
): Row<C> {
  const isUnchanged = (field: FieldOf<C>): boolean => isUnchangedOnServer(field, row, serverRecord);
  if (!isUnchanged('deletedAt')) {
    return rebaseRow(row, serverRecord, serverRecord);
  }
  if (!TEXT_FIELDS[collection].every(isUnchanged)) {
    return rebaseRow(row, { ...serverRecord, deleted: true, deletedAt: now }, serverRecord);
  }
  const erasure = { deleted: true, deletedAt: row.record.deletedAt, erased: true };
  const erasedRecord = { ...serverRecord, ...ERASED_CONTENT[collection], ...erasure };
  return rebaseRow(row, erasedRecord, serverRecord);
}

/** An unpushed edit returns the whole record to Recently deleted, and a restore to the notebook. */
function mergeServerErasure<C extends CollectionName>(
  row: Row<C>,
  serverRecord: RecordOf<C>,
  now: number,
): Row<C> {
  const isRestored = getBaseRecord(row).deleted && !row.record.deleted;
  if (row.record.erased || !(isRestored || hasContentEdit(row))) {
    return rebaseRow(row, serverRecord, serverRecord);
  }
  const record = {
    ...row.record,
    ...(!isRestored && { deleted: true, deletedAt: now }),
    // The erasure removed the uploaded file, so it has to be uploaded again.
    ...('remoteKey' in row.record && { remoteKey: null }),
  };
  return rebaseRow(row, record, serverRecord);
}

/**
 * Returns `row` brought up to date with `serverRecord`. The unpushed edits that hold stay pending,
 * and the text that loses a conflict is kept in the row. Push and pull both merge with it.
 */
export function mergeServerRecord<C extends CollectionName>(
  collection: C,
  row: Row<C>,
  serverRecord: RecordOf<C>,
  now: number,
): Row<C> {
  if (!row.baseValues) {
    return rebaseRow(row, serverRecord, serverRecord);
  }
  if (serverRecord.erased) {
    return mergeServerErasure(row, serverRecord, now);
  }
  if (row.record.erased) {
    return mergeLocalErasure(collection, row, serverRecord, now);
  }
  const mergedRow = mergeFields(collection, row, serverRecord, now);
  if (hasContentEdit(row) && isPastRetention(mergedRow.record, now)) {
    // Without a new retention period, the next run would erase the edit before any device shows it.
    return rebaseRow(mergedRow, { ...mergedRow.record, deletedAt: now }, serverRecord);
  }
  return mergedRow;
}
