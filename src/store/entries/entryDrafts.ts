import { pickBy } from 'es-toolkit/object/pickBy';
import { z } from 'zod';

import {
  createAttachment,
  createEntry,
  deleteAttachment,
  restoreEntries,
  type StoredFile,
} from '@/db/entryRepository';
import type { NotebookContents } from '@/db/notebookContents';
import type { AttachmentRow } from '@/db/rows';
import { resolveRecordId, selectLiveRecord } from '@/db/selectors';
import type { ValueKey } from '@/db/storageKeys';
import type { Transaction } from '@/db/transaction';
import { keepPulledText } from '@/sync/conflictCopies';
import { MAX_LENGTHS } from '@domain/limits';
import type { Entry, EntryKind } from '@domain/records';

const KEY_PREFIX = 'draft/entry/';

export type EntryValues = Pick<Entry, 'text' | 'occurredAt' | 'ideaId'>;

/** What an entry editor works on. Editors with different targets have separate drafts. */
export interface EntryTarget {
  kind: EntryKind;
  /** The entry to edit. Absent for a new entry. */
  entryId?: string;
  /** The idea that a new entry is linked to initially. */
  ideaId?: string;
  /** Separates a draft of shared files from the drafts that the user already has. */
  shareId?: string;
}

export interface EntryDraft {
  target: EntryTarget;
  /** The default `occurredAt` of a new entry. */
  startedAt: number;
  /** Only the fields that the user changed, so saving keeps a change pulled in the meantime. */
  changes: Partial<EntryValues>;
  /** The text from which `changes.text` was edited. */
  baseText: string;
  /** The files to attach. The draft owns them until it is saved or discarded. */
  files: StoredFile[];
  removedAttachmentIds: string[];
}

export type EntryFormError = 'empty' | 'tooLong';

const entryFormSchema = z
  .object({ text: z.string().trim(), attachmentCount: z.int() })
  .refine(({ text }) => text.length <= MAX_LENGTHS.entryText, 'tooLong')
  .refine(({ text, attachmentCount }) => text !== '' || attachmentCount > 0, 'empty');

export function validateEntry(text: string, attachmentCount: number): EntryFormError | undefined {
  const { error } = entryFormSchema.safeParse({ text, attachmentCount });
  return error?.issues[0]?.message as EntryFormError | undefined;
}

export function getEntryDraftKey(target: EntryTarget): ValueKey<EntryDraft> {
  const { kind, entryId, ideaId, shareId } = target;
  return `${KEY_PREFIX}${kind}/${entryId ?? ideaId ?? shareId ?? 'unlinked'}`;
}

export function createEntryDraft(target: EntryTarget, startedAt: number): EntryDraft {
  return { target, startedAt, changes: {}, baseText: '', files: [], removedAttachmentIds: [] };
}

export function isEntryDraftChanged({ changes, files, removedAttachmentIds }: EntryDraft): boolean {
  return Object.keys(changes).length + files.length + removedAttachmentIds.length > 0;
}

/** Returns the stored drafts of `kind`, latest first. */
export function selectEntryDrafts(notebook: NotebookContents, kind: EntryKind): EntryDraft[] {
  return notebook
    .listValueKeys(`${KEY_PREFIX}${kind}/`)
    .map((key) => notebook.getValue<EntryDraft>(key)!)
    .sort((first, second) => second.startedAt - first.startedAt);
}

function selectEditedEntry(
  source: Pick<NotebookContents, 'getRow'>,
  { entryId }: EntryTarget,
): Entry | undefined {
  return entryId
    ? source.getRow('entries', resolveRecordId(source, 'entries', entryId))?.record
    : undefined;
}

/** Returns the values without the draft's changes: the stored entry's, or a new entry's. */
function selectBaseValues(notebook: NotebookContents, draft: EntryDraft): EntryValues {
  const { ideaId = null } = draft.target;
  const entry = selectEditedEntry(notebook, draft.target);
  return entry
    ? { text: entry.text, occurredAt: entry.occurredAt, ideaId: entry.ideaId }
    : { text: '', occurredAt: draft.startedAt, ideaId };
}

export function selectDraftValues(notebook: NotebookContents, draft: EntryDraft): EntryValues {
  return { ...selectBaseValues(notebook, draft), ...draft.changes };
}

/** Returns the edited entry's attachments without those that the user removed. */
export function selectKeptAttachments(
  notebook: NotebookContents,
  { target, removedAttachmentIds }: EntryDraft,
): AttachmentRow[] {
  const entry = selectEditedEntry(notebook, target);
  const rows = entry ? notebook.indexes.attachmentsByEntry.get(entry.id) : [];
  return rows.filter(({ record }) => !removedAttachmentIds.includes(record.id));
}

/** Returns `draft` with `values` applied. A field set back to its base value is no change. */
export function applyDraftValues(
  notebook: NotebookContents,
  draft: EntryDraft,
  values: Partial<EntryValues>,
): EntryDraft {
  const baseValues = selectBaseValues(notebook, draft);
  const changes = pickBy(
    { ...draft.changes, ...values },
    (value, field) => value !== baseValues[field],
  );
  const baseText = draft.changes.text === undefined ? baseValues.text : draft.baseText;
  return { ...draft, changes, baseText };
}

/**
 * Creates or updates the draft's entry with its attachments, removes the draft, and returns the
 * entry's id. An entry that was deleted during the edit is restored, or replaced if it was erased,
 * so the edit is not lost. Requires history.
 */
export function saveEntryDraft(transaction: Transaction, draft: EntryDraft): string {
  const { target, changes } = draft;
  const text = changes.text?.trim();
  const savedChanges = text === undefined ? changes : { ...changes, text };

  let entry = selectEditedEntry(transaction, target);
  if (!entry || entry.erased) {
    const baseValues = selectBaseValues(transaction.committed, draft);
    entry = createEntry(transaction, { kind: target.kind, ...baseValues, ...savedChanges });
  } else {
    if (entry.deleted) {
      restoreEntries(transaction, [entry.id]);
    }
    keepPulledText(transaction, 'entries', entry.id, { text: draft.baseText }, savedChanges);
    transaction.updateRecord('entries', entry.id, savedChanges);
  }
  for (const id of draft.removedAttachmentIds) {
    // Another device may have deleted or erased the attachment during the edit.
    if (selectLiveRecord(transaction, 'attachments', id)) {
      deleteAttachment(transaction, id);
    }
  }
  for (const file of draft.files) {
    createAttachment(transaction, entry.id, file);
  }
  transaction.setValue(getEntryDraftKey(target), null);
  return entry.id;
}
