import type { EntryRow, IdeaRow } from '@/db/rows';
import { DAY_MS, TRASH_RETENTION_MS } from '@domain/limits';
import type { Entry, Idea, RecordMetadata } from '@domain/records';

export type TrashItem =
  | {
      collection: 'ideas';
      record: Idea;
      /** The entries that were deleted with the idea. They are restored and erased with it. */
      entryIds: string[];
    }
  | { collection: 'entries'; record: Entry };

/** Returns the days until a deleted `record` is erased, rounded up; 0 once it has expired. */
export function countDaysLeft({ deletedAt }: RecordMetadata, now: number): number {
  // A device whose clock is ahead can write a deletedAt that is later than now.
  const elapsedMs = Math.max(0, now - deletedAt!);
  return Math.max(0, Math.ceil((TRASH_RETENTION_MS - elapsedMs) / DAY_MS));
}

/** Returns the records that can be restored at `now`, last deleted first. */
export function listTrashItems(
  deletedIdeas: readonly IdeaRow[],
  deletedEntries: readonly EntryRow[],
  now: number,
): TrashItem[] {
  const ideaItemsById = new Map(
    deletedIdeas.map(({ record }) => [
      record.id,
      { collection: 'ideas' as const, record, entryIds: [] as string[] },
    ]),
  );
  const items: TrashItem[] = [...ideaItemsById.values()];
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
