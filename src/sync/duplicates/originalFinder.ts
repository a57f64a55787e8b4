import type { NotebookContents } from '@/db/notebookContents';
import type { AttachmentRow, CategoryRow, Row } from '@/db/rows';
import { selectCategory } from '@/db/selectors';
import { forEachInTimeSlices } from '@/utils/scheduling';
import type { CollectionName } from '@domain/records';

type KeyedCollection = 'ideas' | 'entries';

/** A row that awaits its upload after an import could be a duplicate itself. */
function canBeOriginal<C extends CollectionName>(row: Row<C> | undefined): row is Row<C> {
  return row !== undefined && !row.record.erased && !row.importSource;
}

/** Finds the record that the account had before an import created it again. */
export class OriginalFinder {
  private readonly idsByImportKey = {
    ideas: new Map<string, string>(),
    entries: new Map<string, string>(),
  };

  private constructor(private readonly notebook: NotebookContents) {}

  static async create(notebook: NotebookContents): Promise<OriginalFinder> {
    const finder = new OriginalFinder(notebook);
    await finder.indexImportKeys('ideas');
    await finder.indexImportKeys('entries');
    return finder;
  }

  /** Follows a merge. A category that was deleted without one is returned as it is. */
  findCategoryId({ importSource }: CategoryRow): string | undefined {
    const original = this.notebook.getRow('categories', importSource?.key ?? '');
    if (!canBeOriginal(original)) {
      return undefined;
    }
    const { id, mergedIntoId } = original.record;
    return mergedIntoId === null ? id : selectCategory(this.notebook, id)?.id;
  }

  /** Searches `collection` by id and by `importKey`, and prefers a live record. */
  findRecordId(
    collection: KeyedCollection,
    { importSource, record }: Row<KeyedCollection>,
  ): string | undefined {
    const originals = [importSource?.key ?? '', record.importKey ?? '']
      .flatMap((key) => [key, this.idsByImportKey[collection].get(key) ?? ''])
      .map((id) => this.notebook.getRow(collection, id))
      .filter(canBeOriginal);
    return (originals.find((row) => !row.record.deleted) ?? originals[0])?.record.id;
  }

  /** The `entryId` of the row must already be that of the original entry. */
  findAttachmentId({ importSource, record }: AttachmentRow): string | undefined {
    const source = this.notebook.getRow('attachments', importSource?.key ?? '');
    if (canBeOriginal(source) && source.record.entryId === record.entryId) {
      return source.record.id;
    }
    const isSameFile = (row: AttachmentRow): boolean =>
      canBeOriginal(row) &&
      row.record.createdAt === record.createdAt &&
      row.record.fileName === record.fileName &&
      row.record.sizeBytes === record.sizeBytes;
    return this.notebook.indexes.attachmentsByEntry.get(record.entryId).find(isSameFile)?.record.id;
  }

  private indexImportKeys(collection: KeyedCollection): Promise<void> {
    const idsByImportKey = this.idsByImportKey[collection];
    return forEachInTimeSlices(this.notebook.listRows(collection), (row) => {
      const { id, importKey, deleted } = row.record;
      if (importKey !== null && canBeOriginal(row) && !(deleted && idsByImportKey.has(importKey))) {
        idsByImportKey.set(importKey, id);
      }
    });
  }
}
