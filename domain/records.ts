/** Sorted from most to least urgent. */
export const URGENCIES = ['very_urgent', 'urgent', 'when_time', 'not_urgent'] as const;
export const IDEA_STATUSES = ['active', 'completed'] as const;
export const ENTRY_KINDS = ['event', 'thought'] as const;
export const ATTACHMENT_TYPES = ['image', 'pdf', 'word', 'excel', 'audio'] as const;
export const CATEGORY_COLORS = [
  'green',
  'blue',
  'pink',
  'purple',
  'orange',
  'teal',
  'red',
  'yellow',
  'brown',
  'gray',
] as const;

/** Sorted so that a record references only records of earlier collections. */
export const COLLECTION_NAMES = ['categories', 'ideas', 'entries', 'attachments'] as const;

export type Urgency = (typeof URGENCIES)[number];
export type IdeaStatus = (typeof IDEA_STATUSES)[number];
export type EntryKind = (typeof ENTRY_KINDS)[number];
export type AttachmentType = (typeof ATTACHMENT_TYPES)[number];
export type CategoryColor = (typeof CATEGORY_COLORS)[number];
export type CollectionName = (typeof COLLECTION_NAMES)[number];

export const DEFAULT_URGENCY: Urgency = 'when_time';

/** Fields of every record. Timestamps are integer milliseconds since the Unix epoch. */
export interface RecordMetadata {
  id: string;
  /** The account's uid, or null in the guest's notebook. */
  ownerId: string | null;
  createdAt: number;
  updatedAt: number;
  deleted: boolean;
  /** Set exactly when `deleted` is true. */
  deletedAt: number | null;
  /** True for a deleted record whose content fields hold `ERASED_CONTENT`. */
  erased: boolean;
}

export interface Category extends RecordMetadata {
  name: string;
  color: CategoryColor;
  /** On a deleted category: the category with an equal name that replaces it. */
  mergedIntoId: string | null;
}

export interface Idea extends RecordMetadata {
  title: string;
  note: string;
  categoryId: string | null;
  urgency: Urgency;
  status: IdeaStatus;
  /** Set exactly when `status` is "completed". */
  completedAt: number | null;
  /** The identity of the record in the file that it was imported from. */
  importKey: string | null;
}

export interface Entry extends RecordMetadata {
  kind: EntryKind;
  ideaId: string | null;
  /** May be empty when the entry has an attachment. */
  text: string;
  occurredAt: number;
  /** The identity of the record in the file that it was imported from. */
  importKey: string | null;
}

export interface Attachment extends RecordMetadata {
  entryId: string;
  type: AttachmentType;
  /** The display name. It is never used as a path. */
  fileName: string;
  mime: string;
  sizeBytes: number;
  /** The `MediaStore` key, once the file is uploaded. */
  remoteKey: string | null;
  transcript: string | null;
  durationMs: number | null;
  /** Input levels of a recorded voice note, one digit (0-9) per bar. */
  waveform: string | null;
}

export interface RecordsByCollection {
  categories: Category;
  ideas: Idea;
  entries: Entry;
  attachments: Attachment;
}

export type RecordOf<C extends CollectionName> = RecordsByCollection[C];

/** The fields of a record that its creator chooses. */
export type ContentOf<C extends CollectionName> = Omit<RecordOf<C>, keyof RecordMetadata>;

/** The values that replace a record's content when it is erased. */
export const ERASED_CONTENT: { [C in CollectionName]: Partial<RecordOf<C>> } = {
  categories: { name: '' },
  ideas: { title: '', note: '', importKey: null },
  entries: { text: '', importKey: null },
  attachments: { fileName: '', remoteKey: null, transcript: null, waveform: null },
};
