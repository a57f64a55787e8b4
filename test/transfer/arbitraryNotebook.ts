import * as fc from 'fast-check';

import { getCategoryNameKey } from '@/db/categoryRepository';
import { MAX_LENGTHS } from '@domain/limits';
import { CATEGORY_COLORS, ENTRY_KINDS, URGENCIES } from '@domain/records';

import { buildAttachment, buildCategory, buildEntry, buildIdea } from '../builders';

const SYNTAX_FRAGMENTS = [...'",;\t\n\\=+-@\'{}[] ', '🚲', '修理', 'ü', '\ufeff'];
const FILE_TYPES = [
  { type: 'image', mime: 'image/jpeg', extension: 'jpg' },
  { type: 'pdf', mime: 'application/pdf', extension: 'pdf' },
  { type: 'word', mime: 'application/msword', extension: 'doc' },
  { type: 'audio', mime: 'audio/mp4', extension: 'm4a' },
] as const;

const timestamp = fc.integer({ min: 0, max: Date.UTC(2100, 0) });
const timestamps = { createdAt: timestamp, updatedAt: timestamp };
const deletion = fc.integer({ min: 0, max: 5 }).map((value) => ({
  deleted: value === 0,
  deletedAt: value === 0 ? 1 : null,
}));
const reference = fc.option(fc.nat());

function selectId(records: { id: string }[], index: number | null): string | null {
  return index === null ? null : (records[index % records.length]?.id ?? null);
}

/** Generates any notebook that the app can hold. `extraFragments` join the text's alphabet. */
export function createArbitraryNotebook(extraFragments: string[] = []) {
  const unit = fc.oneof(
    fc.constantFrom(...SYNTAX_FRAGMENTS, ...extraFragments),
    fc.string({ unit: 'grapheme', minLength: 1, maxLength: 1 }),
  );
  const shortText = fc.string({ unit });
  const text = fc.oneof(
    { weight: 5, arbitrary: shortText },
    shortText.map((value) => value.padEnd(MAX_LENGTHS.note, ' word')),
  );
  const name = shortText
    .map((value) => value.replace(/[\r\n]/g, '').trim())
    .filter((value) => value !== '' && value.length <= MAX_LENGTHS.categoryName);
  const file = fc.record({
    format: fc.constantFrom(...FILE_TYPES),
    stem: name,
    bytes: fc.uint8Array({ minLength: 1, maxLength: 40_000, size: 'large' }),
    transcript: fc.option(shortText),
    durationMs: fc.option(fc.nat()),
    ...timestamps,
  });
  const category = fc.record({ name, color: fc.constantFrom(...CATEGORY_COLORS), ...timestamps });
  const idea = fc.record({
    title: name,
    note: text,
    urgency: fc.constantFrom(...URGENCIES),
    completedAt: fc.option(timestamp),
    ...timestamps,
  });
  const entry = fc.record({
    kind: fc.constantFrom(...ENTRY_KINDS),
    text,
    occurredAt: timestamp,
    ...timestamps,
  });

  return fc
    .record({
      categories: fc.uniqueArray(fc.tuple(category, deletion), {
        selector: ([{ name: categoryName }]) => getCategoryNameKey(categoryName),
        maxLength: 4,
      }),
      ideas: fc.array(fc.tuple(idea, deletion, reference), { maxLength: 6 }),
      entries: fc.array(
        fc
          .tuple(entry, reference, fc.array(file, { maxLength: 2 }))
          .filter(([fields, , files]) => fields.text.trim() !== '' || files.length > 0),
        { maxLength: 6 },
      ),
    })
    .map((drafts) => {
      const categories = drafts.categories.map(([fields, state]) =>
        buildCategory({ ...fields, ...state }),
      );
      const ideas = drafts.ideas.map(([fields, state, index]) =>
        buildIdea({
          ...fields,
          ...state,
          status: fields.completedAt === null ? 'active' : 'completed',
          categoryId: selectId(categories, index),
        }),
      );
      const entries = drafts.entries.map(([fields, index]) =>
        buildEntry({ ...fields, ideaId: selectId(ideas, index) }),
      );
      const fileContents: Record<string, Uint8Array> = {};
      const attachments = drafts.entries.flatMap(([, , files], index) =>
        files.map(({ format: { extension, ...format }, stem, bytes, ...fields }) => {
          const attachment = buildAttachment({
            ...fields,
            ...format,
            entryId: entries[index]!.id,
            fileName: `${stem}.${extension}`,
            sizeBytes: bytes.length,
          });
          fileContents[attachment.id] = bytes;
          return attachment;
        }),
      );
      return { records: { categories, ideas, entries, attachments }, fileContents };
    });
}
