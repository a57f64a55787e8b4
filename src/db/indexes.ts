import type { CollectionName, EntryKind, RecordMetadata, Urgency } from '@domain/records';

import { GroupedIndex } from './groupedIndex';
import type { AttachmentRow, CategoryRow, EntryRow, IdeaRow, Row } from './rows';

export type IdeaGroup = Urgency | 'completed' | 'deleted';
export type EntryGroup = EntryKind | 'deleted';

/** Sorted views of a notebook's rows. Erased rows are in none of them. */
export interface Indexes {
  /** Oldest first. */
  categories: GroupedIndex<CategoryRow, 'live'>;
  /** Active ideas by urgency, completed ideas and deleted ideas; last updated first. */
  ideas: GroupedIndex<IdeaRow, IdeaGroup>;
  /** Live entries by kind, and deleted entries; latest `occurredAt` first. */
  entries: GroupedIndex<EntryRow, EntryGroup>;
  /** Live entries of both kinds; latest `occurredAt` first. */
  allEntries: GroupedIndex<EntryRow, 'live'>;
  /** Live entries by `ideaId`; latest `occurredAt` first. */
  entriesByIdea: GroupedIndex<EntryRow, string>;
  /** Newest first. */
  attachments: GroupedIndex<AttachmentRow, 'live' | 'deleted'>;
  /** Live attachments by `entryId`; oldest first. */
  attachmentsByEntry: GroupedIndex<AttachmentRow, string>;
}

function compareIds(first: Row, second: Row): number {
  return first.record.id < second.record.id ? -1 : 1;
}

function compareOldestFirst(first: Row, second: Row): number {
  return first.record.createdAt - second.record.createdAt || compareIds(first, second);
}

function compareLastUpdatedFirst(first: Row, second: Row): number {
  return second.record.updatedAt - first.record.updatedAt || compareIds(first, second);
}

export function compareLatestEntryFirst(first: EntryRow, second: EntryRow): number {
  return second.record.occurredAt - first.record.occurredAt || compareOldestFirst(second, first);
}

function getGroupKey<Key>(record: RecordMetadata, liveKey: Key): Key | 'deleted' | null {
  if (record.erased) {
    return null;
  }
  return record.deleted ? 'deleted' : liveKey;
}

export function createIndexes(): Indexes {
  return {
    categories: new GroupedIndex<CategoryRow, 'live'>(
      ({ record }) => (record.deleted ? null : 'live'),
      compareOldestFirst,
    ),
    ideas: new GroupedIndex<IdeaRow, IdeaGroup>(
      ({ record }) =>
        getGroupKey(record, record.status === 'active' ? record.urgency : 'completed'),
      compareLastUpdatedFirst,
    ),
    entries: new GroupedIndex<EntryRow, EntryGroup>(
      ({ record }) => getGroupKey(record, record.kind),
      compareLatestEntryFirst,
    ),
    allEntries: new GroupedIndex<EntryRow, 'live'>(
      ({ record }) => (record.deleted ? null : 'live'),
      compareLatestEntryFirst,
    ),
    entriesByIdea: new GroupedIndex<EntryRow, string>(
      ({ record }) => (record.deleted ? null : record.ideaId),
      compareLatestEntryFirst,
    ),
    attachments: new GroupedIndex<AttachmentRow, 'live' | 'deleted'>(
      ({ record }) => getGroupKey(record, 'live' as const),
      (first, second) => compareOldestFirst(second, first),
    ),
    attachmentsByEntry: new GroupedIndex<AttachmentRow, string>(
      ({ record }) => (record.deleted ? null : record.entryId),
      compareOldestFirst,
    ),
  };
}

export type IndexesByCollection = { [C in CollectionName]: GroupedIndex<Row<C>, string>[] };

export function groupIndexesByCollection(indexes: Indexes): IndexesByCollection {
  return {
    categories: [indexes.categories],
    ideas: [indexes.ideas],
    entries: [indexes.entries, indexes.allEntries, indexes.entriesByIdea],
    attachments: [indexes.attachments, indexes.attachmentsByEntry],
  };
}
