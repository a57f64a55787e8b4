import type { CollectionName, RecordOf } from '@domain/records';
import type { UsageCounter } from '@domain/usage';

/** Text that a sync merge overwrote, kept until the user restores or dismisses it. */
export interface ConflictCopy {
  field: string;
  text: string;
  createdAt: number;
}

/** Why the server did not accept a row: a free limit, or any other refusal. */
export type RefusalReason = UsageCounter | 'denied';

export interface CalendarReminder {
  calendarEventId: string;
  startsAt: number;
  /** Minutes between the alert and `startsAt`, or null for no alert. */
  alertOffsetMinutes: number | null;
}

/** The record in an imported file from which a row was created. */
export interface ImportSource<C extends CollectionName = CollectionName> {
  /** The record's id in this app's export, or else a hash. */
  key: string | null;
  updatedAt: number | null;
  /** The row's `baseValues` in the guest's notebook, which a guest merge does not keep. */
  guestBaseValues?: Partial<RecordOf<C>>;
}

export type UploadState = 'pending' | 'uploaded' | 'failed';

/**
 * The value stored under one key: a record with its pending-change state, so that saving and
 * queueing are one atomic write. Only `record` is synced. Rows are immutable.
 */
export interface Row<C extends CollectionName = CollectionName> {
  record: RecordOf<C>;
  /** False until the server has acknowledged the record, or `replacedById` is set. */
  isOnServer: boolean;
  /** For each field with an unpushed edit, its value before the first such edit. */
  baseValues?: Partial<RecordOf<C>>;
  /** The values of pushes whose outcome is unknown, oldest first. */
  sentValues?: Partial<RecordOf<C>>[];
  /** Set from a guest merge until the server has acknowledged the record. */
  isFromGuest?: true;
  /** Set from an import until the server has acknowledged the record. */
  importSource?: ImportSource<C>;
  /** On the device-only tombstone of an imported duplicate: the record that it was merged into. */
  replacedById?: string;
  refusalReason?: RefusalReason;
  conflictCopies?: ConflictCopy[];
  /** Ideas only. */
  reminder?: CalendarReminder;
  /** Attachments only: the file's path relative to the document directory, if it is local. */
  localUri?: string;
  /** Attachments only. */
  uploadState?: UploadState;
}

export type CategoryRow = Row<'categories'>;
export type IdeaRow = Row<'ideas'>;
export type EntryRow = Row<'entries'>;
export type AttachmentRow = Row<'attachments'>;

export function isRowPending(row: Row): boolean {
  return !row.isOnServer || row.baseValues !== undefined;
}

/** Fields that change and merge as one. */
const LINKED_FIELDS: readonly (readonly string[])[] = [
  ['status', 'completedAt'],
  ['deleted', 'deletedAt'],
];

/** Returns `field` together with the fields that merge as one with it. */
export function getLinkedFields<Field extends string>(field: Field): readonly Field[] {
  const linkedFields = LINKED_FIELDS.find((fields) => fields.includes(field));
  return (linkedFields as readonly Field[] | undefined) ?? [field];
}

/** Returns `row` with `changes` applied as a local edit, or `row` itself if no value differs. */
export function applyLocalEdit<C extends CollectionName>(
  row: Row<C>,
  changes: Partial<RecordOf<C>>,
  now: number,
): Row<C> {
  const { record } = row;
  const fields = Object.keys(changes) as (keyof RecordOf<C> & string)[];
  const changedFields = fields.filter((field) => changes[field] !== record[field]);
  if (changedFields.length === 0) {
    return row;
  }
  const previousValues: Partial<RecordOf<C>> = {};
  for (const field of changedFields.flatMap(getLinkedFields)) {
    previousValues[field] = record[field];
  }
  return {
    ...row,
    record: { ...record, ...changes, updatedAt: Math.max(now, record.updatedAt + 1) },
    baseValues: { ...previousValues, ...row.baseValues },
  };
}
