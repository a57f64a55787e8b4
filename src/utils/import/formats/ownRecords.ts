import { isEqual } from 'es-toolkit/predicate/isEqual';
import { z } from 'zod';

import { MAX_LENGTHS } from '@domain/limits';
import {
  CATEGORY_COLORS,
  DEFAULT_URGENCY,
  ENTRY_KINDS,
  IDEA_STATUSES,
  URGENCIES,
} from '@domain/records';

import { createContentKey, createKeyGenerator } from '../contentKeys';
import type { ImportedIdentity, ImportedTimestamps } from '../importedRecords';
import { normalizeKeyword } from '../keywords';
import type { RecordCollector } from '../recordCollector';
import { parseTimestamp } from '../timestamps';

/** Leaves room for the suffixes of the entries that continue a long text. */
const MAX_KEY_LENGTH = MAX_LENGTHS.importKey - 32;

/** The words of the app's screens, which people type into a spreadsheet. */
const SYNONYMS = new Map([
  ['when_you_have_time', 'when_time'],
  ['sehr_dringend', 'very_urgent'],
  ['dringend', 'urgent'],
  ['wenn_zeit_ist', 'when_time'],
  ['nicht_dringend', 'not_urgent'],
  ['open', 'active'],
  ['offen', 'active'],
  ['aktiv', 'active'],
  ['done', 'completed'],
  ['erledigt', 'completed'],
]);

const optionalText = z.string().nullish();
const metadataSchema = z.object({
  id: optionalText,
  importKey: optionalText,
  createdAt: optionalText,
  updatedAt: optionalText,
});

export const categorySchema = metadataSchema.extend({ name: z.string(), color: optionalText });
export const ideaSchema = metadataSchema.extend({
  title: optionalText,
  note: optionalText,
  categoryId: optionalText,
  urgency: optionalText,
  status: optionalText,
  completedAt: optionalText,
});
export const entrySchema = metadataSchema.extend({
  kind: optionalText,
  ideaId: optionalText,
  text: z.string(),
  occurredAt: optionalText,
});

type Metadata = z.output<typeof metadataSchema>;
type OptionalText = z.output<typeof optionalText>;

/** Returns the key for an exported id or `importKey`, or null if the cell is blank. */
export function parseKey(text: OptionalText): string | null {
  const key = text?.trim() || null;
  return key !== null && key.length > MAX_KEY_LENGTH ? createContentKey('id', [key]) : key;
}

/** Reads the records of one of this app's JSON or CSV files, which a person may have edited. */
export class OwnRecordReader {
  private readonly generateKey = createKeyGenerator('row');
  private readonly usedImportKeys = new Set<string>();
  private readonly contentsById = {
    ideas: new Map<string, string[]>(),
    entries: new Map<string, string[]>(),
  };

  constructor(private readonly collector: RecordCollector) {}

  addCategory(category: z.output<typeof categorySchema>): void {
    const { name } = category;
    this.collector.addCategory({
      sourceId: parseKey(category.id),
      name,
      color: this.readChoice(name, 'color', category.color, CATEGORY_COLORS),
      ...this.readTimestamps(name, category),
    });
  }

  addIdea(idea: z.output<typeof ideaSchema>, categoryName: string): void {
    const title = idea.title ?? '';
    const note = idea.note ?? '';
    this.collector.addIdea({
      ...this.readIdentity('ideas', idea, [title, note]),
      ...this.readTimestamps(title, idea),
      title,
      note,
      labels: [categoryName],
      urgency: this.readChoice(title, 'urgency', idea.urgency, URGENCIES) ?? DEFAULT_URGENCY,
      status: this.readChoice(title, 'status', idea.status, IDEA_STATUSES) ?? 'active',
      completedAt: this.readTimestamp(title, 'completed_at', idea.completedAt),
    });
  }

  addEntry(entry: z.output<typeof entrySchema>): void {
    const { text } = entry;
    this.collector.addEntry({
      ...this.readIdentity('entries', entry, [entry.ideaId ?? '', text]),
      ...this.readTimestamps(text, entry),
      kind: this.readChoice(text, 'kind', entry.kind, ENTRY_KINDS) ?? 'thought',
      ideaKey: parseKey(entry.ideaId),
      text,
      occurredAt: this.readTimestamp(text, 'occurred_at', entry.occurredAt),
    });
  }

  readTimestamps(label: string, record: Metadata): ImportedTimestamps {
    return {
      createdAt: this.readTimestamp(label, 'created_at', record.createdAt),
      updatedAt: this.readTimestamp(label, 'updated_at', record.updatedAt),
    };
  }

  /** Keeps an earlier `importKey`, so a record is recognised after passing through notebooks. */
  private readIdentity(
    collection: 'ideas' | 'entries',
    record: Metadata,
    content: string[],
  ): ImportedIdentity {
    const key =
      this.claimId(this.contentsById[collection], record, content) ?? this.generateKey(content);
    const earlierKey = parseKey(record.importKey);
    // Two devices that import one file while offline create two records with one importKey.
    if (earlierKey === null || this.usedImportKeys.has(earlierKey)) {
      return { key, importKey: key };
    }
    this.usedImportKeys.add(earlierKey);
    return { key, importKey: earlierKey };
  }

  /** Returns null for a missing id, and for that of a row that was copied and then edited. */
  private claimId(
    contentsById: Map<string, string[]>,
    record: Metadata,
    content: string[],
  ): string | null {
    const id = parseKey(record.id);
    if (id === null) {
      return null;
    }
    const earlierContent = contentsById.get(id);
    if (earlierContent) {
      return isEqual(earlierContent, content) ? id : null;
    }
    contentsById.set(id, content);
    return id;
  }

  private readTimestamp(label: string, field: string, text: OptionalText): number | null {
    return this.readValue(label, field, text, parseTimestamp);
  }

  private readChoice<Choice extends string>(
    label: string,
    field: string,
    text: OptionalText,
    choices: readonly Choice[],
  ): Choice | null {
    return this.readValue(label, field, text, (value) => {
      const word = normalizeKeyword(value);
      return choices.find((choice) => choice === (SYNONYMS.get(word) ?? word)) ?? null;
    });
  }

  private readValue<Value>(
    label: string,
    field: string,
    text: OptionalText,
    parse: (text: string) => Value | null,
  ): Value | null {
    const trimmedText = text?.trim();
    if (!trimmedText) {
      return null;
    }
    const value = parse(trimmedText);
    if (value === null) {
      this.collector.reportReplacedValue(label, field, trimmedText);
    }
    return value;
  }
}
