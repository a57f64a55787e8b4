import type { Attachment, CategoryColor, EntryKind, IdeaStatus, Urgency } from '@domain/records';

import type { ZipEntry } from './zipReader';

export type ImportFormat = 'brainDumpNotes' | 'googleKeep' | 'todoist' | 'simplenote' | 'textList';

/** A timestamp is null if the source has none. The time of the import replaces it. */
export interface ImportedTimestamps {
  createdAt: number | null;
  updatedAt: number | null;
}

export interface ImportedIdentity {
  /** The record's id in this app's export, or else a hash. References within a file use it. */
  key: string;
  /** Stored on the new record. It differs from `key` for a record that was imported before. */
  importKey: string;
}

export interface ImportedCategory extends ImportedTimestamps {
  sourceId: string | null;
  name: string;
  color: CategoryColor | null;
}

export interface ImportedIdea extends ImportedIdentity, ImportedTimestamps {
  title: string;
  note: string;
  categoryName: string | null;
  urgency: Urgency;
  status: IdeaStatus;
  completedAt: number | null;
}

export interface ImportedEntry extends ImportedIdentity, ImportedTimestamps {
  kind: EntryKind;
  ideaKey: string | null;
  text: string;
  occurredAt: number | null;
  /** True if `text` is the part of its idea's note beyond the note limit. */
  isNoteOverflow: boolean;
}

export interface ImportedAttachment
  extends
    Pick<Attachment, 'type' | 'fileName' | 'mime' | 'transcript' | 'durationMs' | 'waveform'>,
    ImportedTimestamps {
  sourceId: string | null;
  entryKey: string;
  /** Null if the imported file does not contain the attachment's bytes. */
  zipEntry: ZipEntry | null;
  /** False for a file from this app's backup, which was compressed when it was first attached. */
  needsIngestion: boolean;
}

export type SkipReason =
  | 'alreadyImported'
  | 'repeated'
  | 'trashed'
  | 'empty'
  | 'emptyHeading'
  | 'frontMatter'
  | 'invalidRecord'
  | 'unreadableFile'
  | 'missingFile'
  | 'unsupportedFile'
  | 'oversizedFile';

export interface SkippedRecord {
  reason: SkipReason;
  /** The start of the record's title or text, or a file name. It may be empty. */
  label: string;
}

/** A value that could not be read. Its record is imported with the field's default. */
export interface ReplacedValue {
  label: string;
  field: string;
  value: string;
}

/** The contents of an imported file. Every text is within the limits of `MAX_LENGTHS`. */
export interface ImportedRecords {
  format: ImportFormat;
  categories: ImportedCategory[];
  ideas: ImportedIdea[];
  entries: ImportedEntry[];
  attachments: ImportedAttachment[];
  skippedRecords: SkippedRecord[];
  replacedValues: ReplacedValue[];
}

/** The text that an importer adds to a note, in the user's language. */
export interface NoteLabels {
  untitled: string;
  labels: string;
  section: string;
  parentTask: string;
  dueDate: string;
  deadline: string;
  duration: string;
}
