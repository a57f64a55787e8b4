import { restoreEntries, restoreRecord } from '@/db/entryRepository';
import { restoreIdea } from '@/db/ideaRepository';
import type { NotebookContents } from '@/db/notebookContents';
import type { EntryRow, IdeaRow } from '@/db/rows';
import { selectLiveRecord } from '@/db/selectors';
import type { Transaction } from '@/db/transaction';
import { TRASH_RETENTION_MS } from '@domain/limits';
import type { Attachment, Entry, Idea, RecordMetadata } from '@domain/records';
import { DAY_MS } from '@domain/units';

export type TrashItem =
  | {
      collection: 'ideas';
      record: Idea;
      /** The entries that were deleted with the idea. They are restored and erased with it. */
      entryIds: string[];
    }
  | { collection: 'entries'; record: Entry }
  | { collection: 'attachments'; record: Attachment };

/** Returns the days until a deleted `record` is erased, rounded up; 0 once it has expired. */
export function countDaysLeft({ deletedAt }: RecordMetadata, now: number): number {
  // A device whose clock is ahead can write a deletedAt that is later than now.
  const elapsedMs = Math.max(0, now - deletedAt!);
  return Math.max(0, Math.ceil((TRASH_RETENTION_MS - elapsedMs) / DAY_MS));
}

/** Returns the deleted attachments of live entries. The others depend on their entry. */
export function selectRemovedAttachments(notebook: NotebookContents): Attachment[] {
  return notebook.indexes.attachments
    .get('deleted')
    .map(({ record }) => record)
    .filter(({ entryId }) => selectLiveRecord(notebook, 'entries', entryId) !== null);
}

/** Returns the records that can be restored at `now`, last deleted first. */
export function listTrashItems(
  deletedIdeas: readonly IdeaRow[],
  deletedEntries: readonly EntryRow[],
  removedAttachments: readonly Attachment[],
  now: number,
): TrashItem[] {
  const ideaItemsById = new Map(
    deletedIdeas.map(({ record }) => [
      record.id,
      { collection: 'ideas' as const, record, entryIds: [] as string[] },
    ]),
  );
  const items: TrashItem[] = [
    ...ideaItemsById.values(),
    ...removedAttachments.map((record) => ({ collection: 'attachments' as const, record })),
  ];
  for (const { record } of deletedEntries) {
    const ideaItem = record.ideaId === null ? undefined : ideaItemsById.get(record.ideaId);
    if (ideaItem?.record.deletedAt === record.deletedAt) {
      ideaItem.entryIds.push(record.id);
    } else {
      items.push({ collection: 'entries', record });
    }
  }
  return items
    .filter(({ record }) => countDaysLeft(record, now) > 0)
    .sort((first, second) => second.record.deletedAt! - first.record.deletedAt!);
}

/** Restores `item` with the records that were deleted with it. Requires history. */
export function restoreTrashItem(transaction: Transaction, item: TrashItem): void {
  const { id } = item.record;
  switch (item.collection) {
    case 'ideas':
      return restoreIdea(transaction, id);
    case 'entries':
      return restoreEntries(transaction, [id]);
    case 'attachments':
      return restoreRecord(transaction, 'attachments', id);
  }
}
