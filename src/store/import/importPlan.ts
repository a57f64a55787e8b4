import type {
  ImportedAttachment,
  ImportedCategory,
  ImportedEntry,
  ImportedIdea,
  SkippedRecord,
} from '@/utils/import/importedRecords';
import type { ZipEntry } from '@/utils/import/zipReader';
import type { EntryKind } from '@domain/records';

/** What happens to the ideas above the free limit. */
export type OverflowChoice = 'keepAsThoughts' | 'leaveOut';

export type RecordKind = 'idea' | EntryKind | 'file' | 'category';
export type RecordCounts = Record<RecordKind, number>;

export const RECORD_KINDS: readonly RecordKind[] = ['idea', 'event', 'thought', 'file', 'category'];

export function createZeroCounts(): RecordCounts {
  return { idea: 0, event: 0, thought: 0, file: 0, category: 0 };
}

export function sumCounts(counts: RecordCounts): number {
  return RECORD_KINDS.reduce((sum, kind) => sum + counts[kind], 0);
}

export type PackedAttachment = ImportedAttachment & { zipEntry: ZipEntry };

/**
 * An attachment is created if `existingId` is null. An existing one is restored if it is deleted,
 * and gets the file of `source` if this device lacks it.
 */
export interface AttachmentOperation {
  existingId: string | null;
  source: PackedAttachment | null;
}

/** No operation changes the content of an existing record, so none overwrites an edit. */
export type ImportOperation =
  | { type: 'createCategory'; category: ImportedCategory }
  | { type: 'restoreCategory'; id: string }
  | { type: 'createIdea'; idea: ImportedIdea }
  | { type: 'restoreIdea'; id: string }
  | { type: 'convertIdea'; idea: ImportedIdea; texts: string[] }
  | {
      type: 'saveEntry';
      entry: ImportedEntry;
      /** Null to create the entry. An existing one is restored if it is deleted. */
      existingId: string | null;
      attachments: AttachmentOperation[];
    };

export interface ImportPlan {
  /** Sorted so that a record follows the records that it references. */
  operations: ImportOperation[];
  /** The ids of the notebook's ideas, by the key that the file uses for them. */
  ideaIdsByKey: Map<string, string>;
  /** The ids of the notebook's categories, by `getCategoryNameKey` of their name in the file. */
  categoryIdsByNameKey: Map<string, string>;
  /** New and restored records. */
  addedCounts: RecordCounts;
  /** Records that do not fit the free limits. */
  leftOutCounts: RecordCounts;
  /** Ideas that become thoughts. `addedCounts` includes them as thoughts. */
  convertedIdeaCount: number;
  skippedRecords: SkippedRecord[];
}
