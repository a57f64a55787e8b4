import type { NotebookContents } from '@/db/notebookContents';
import type { ImportedAttachment, ImportedIdentity } from '@/utils/import/importedRecords';
import { removeExtension } from '@/utils/import/inputFile';
import { visitInSteps, type Steps } from '@/utils/steps';
import type { Attachment, RecordOf } from '@domain/records';

type ImportableCollection = 'ideas' | 'entries';

/** Finds the notebook's records that correspond to a file's. Erased records match nothing. */
export class ExistingRecords {
  private readonly recordsByImportKey: { [C in ImportableCollection]: Map<string, RecordOf<C>> } = {
    ideas: new Map(),
    entries: new Map(),
  };
  private readonly attachmentsByEntryId = new Map<string, Attachment[]>();

  constructor(private readonly notebook: NotebookContents) {}

  /** Must complete before the other methods are called. */
  *buildIndexes(): Steps {
    yield* this.indexImportKeys('ideas');
    yield* this.indexImportKeys('entries');
    yield* visitInSteps(this.notebook.listRows('attachments'), ({ record }) => {
      if (!record.erased) {
        this.attachmentsByEntryId.set(record.entryId, [
          ...this.listAttachments(record.entryId),
          record,
        ]);
      }
    });
  }

  /** Prefers a live record to a deleted one. */
  findRecord<C extends ImportableCollection>(
    collection: C,
    { key, importKey }: ImportedIdentity,
  ): RecordOf<C> | undefined {
    const records = this.listMatches(collection, key);
    if (importKey !== key) {
      records.push(...this.listMatches(collection, importKey));
    }
    return records.find((record) => !record.deleted) ?? records[0];
  }

  /** Returns the live and deleted attachments of the entry with `entryId`. */
  listAttachments(entryId: string): readonly Attachment[] {
    return this.attachmentsByEntryId.get(entryId) ?? [];
  }

  private listMatches<C extends ImportableCollection>(collection: C, key: string): RecordOf<C>[] {
    return [
      this.notebook.getRow(collection, key)?.record,
      this.recordsByImportKey[collection].get(key),
    ].filter((record): record is RecordOf<C> => record !== undefined && !record.erased);
  }

  private indexImportKeys<C extends ImportableCollection>(collection: C): Steps {
    const recordsByImportKey = this.recordsByImportKey[collection];
    return visitInSteps(this.notebook.listRows(collection), ({ record }) => {
      if (
        record.importKey !== null &&
        recordsByImportKey.get(record.importKey)?.deleted !== false
      ) {
        recordsByImportKey.set(record.importKey, record);
      }
    });
  }
}

/**
 * An attachment has no `importKey`. Within its entry, its creation time and name identify it. The
 * extension is ignored, because ingestion converts HEIC to JPEG.
 */
export function isSameAttachment(existing: Attachment, imported: ImportedAttachment): boolean {
  return (
    existing.id === imported.sourceId ||
    (existing.createdAt === (imported.createdAt ?? existing.createdAt) &&
      removeExtension(existing.fileName) === removeExtension(imported.fileName))
  );
}
