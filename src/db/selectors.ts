import { hasPremium, type Entitlement } from '@domain/entitlement';
import type { Category, CollectionName, Idea, RecordOf } from '@domain/records';

import type { NotebookContents } from './notebookContents';
import type { ValueKey } from './storageKeys';

/** The last entitlement that the server returned, so Premium works offline. */
export const ENTITLEMENT_KEY: ValueKey<Entitlement> = 'entitlement';

type RowSource = Pick<NotebookContents, 'getRow'>;

/** Returns the record with `id`, or null if `id` is null or the record is deleted or missing. */
export function selectLiveRecord<C extends CollectionName>(
  source: RowSource,
  collection: C,
  id: string | null,
): RecordOf<C> | null {
  const record = id === null ? undefined : source.getRow(collection, id)?.record;
  return record && !record.deleted ? record : null;
}

/** Returns the id of the original if sync has replaced an imported duplicate, or else `id`. */
export function resolveRecordId(source: RowSource, collection: CollectionName, id: string): string {
  return source.getRow(collection, id)?.replacedById ?? id;
}

/** Resolves an entry's `ideaId`. A deleted or missing idea resolves to null. */
export function selectIdea(source: RowSource, ideaId: string | null): Idea | null {
  return selectLiveRecord(source, 'ideas', ideaId);
}

/** Resolves an idea's `categoryId`, following merges. A deleted or missing one resolves to null. */
export function selectCategory(source: RowSource, categoryId: string | null): Category | null {
  const category =
    categoryId === null ? undefined : source.getRow('categories', categoryId)?.record;
  if (!category?.deleted) {
    return category ?? null;
  }
  // A merge always points to a smaller id, so following only those references terminates.
  const { id, mergedIntoId } = category;
  return mergedIntoId !== null && mergedIntoId < id ? selectCategory(source, mergedIntoId) : null;
}

export function selectIsPremium(notebook: NotebookContents, now: number): boolean {
  return hasPremium(notebook.getValue(ENTITLEMENT_KEY), now);
}

/** Returns the number of live attachments on the live entries of the idea with `ideaId`. */
export function countIdeaAttachments({ indexes }: NotebookContents, ideaId: string): number {
  return indexes.entriesByIdea
    .get(ideaId)
    .reduce((count, { record }) => count + indexes.attachmentsByEntry.getSize(record.id), 0);
}
