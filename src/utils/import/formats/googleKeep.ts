import { isPlainObject } from 'es-toolkit/predicate/isPlainObject';
import { z } from 'zod';

import { MAX_LENGTHS } from '@domain/limits';

import { detectAttachmentType } from '../../attachmentTypes';
import { joinParagraphs } from '../../joinParagraphs';
import { splitAtLength } from '../../textLimits';
import type { FindSibling } from '../archiveIndex';
import { createContentKey } from '../contentKeys';
import { IMPORT_LIMITS } from '../importLimits';
import { getBaseName } from '../inputFile';
import type { RecordCollector } from '../recordCollector';

const MICROSECONDS_PER_MILLISECOND = 1000;

const textSchema = z
  .string()
  .nullish()
  .transform((text) => text ?? '');

/** Keep omits a timestamp, or writes 0, where it has none. */
const microsecondsSchema = z.coerce
  .number()
  .min(1)
  .max(Number.MAX_SAFE_INTEGER)
  .transform((microseconds) => Math.floor(microseconds / MICROSECONDS_PER_MILLISECOND))
  .nullable()
  .catch(null);

const noteSchema = z.object({
  title: textSchema,
  textContent: textSchema,
  listContent: z.array(z.object({ text: textSchema, isChecked: z.boolean().nullish() })).nullish(),
  createdTimestampUsec: microsecondsSchema,
  userEditedTimestampUsec: microsecondsSchema,
  isTrashed: z.boolean().nullish(),
  isArchived: z.boolean().nullish(),
  labels: z.array(z.object({ name: textSchema })).nullish(),
  attachments: z.array(z.object({ filePath: textSchema, mimetype: textSchema })).nullish(),
  annotations: z.array(z.object({ title: textSchema, url: textSchema })).nullish(),
});

type KeepNote = z.output<typeof noteSchema>;

const KEEP_FIELDS = ['userEditedTimestampUsec', 'textContent', 'listContent', 'isTrashed'];

export function isKeepNote(value: unknown): value is Record<string, unknown> {
  return isPlainObject(value) && KEEP_FIELDS.some((field) => field in value);
}

function formatBody({ textContent, listContent, annotations }: KeepNote): string {
  const checklist = (listContent ?? [])
    .filter((item) => item.text.trim() !== '')
    .map((item) => `${item.isChecked ? '[x]' : '[ ]'} ${item.text}`);
  const text = joinParagraphs([textContent.trim(), checklist.join('\n')]);
  const links = (annotations ?? [])
    .filter(({ url }) => !text.includes(url))
    .map(({ title, url }) => `${title} ${url}`.trim());
  return joinParagraphs([text, links.join('\n')]);
}

/** Returns "" where the collector should take the title from the body's first line. */
function selectTitle(note: KeepNote, body: string, untitledLabel: string): string {
  if (note.title.trim() !== '' || note.textContent.trim() !== '') {
    return note.title;
  }
  const firstItem = note.listContent?.find((item) => item.text.trim() !== '');
  return firstItem?.text ?? (body === '' && note.attachments?.length ? untitledLabel : '');
}

/** Attachments belong to entries, so a note's files go on one thought without text. */
function addAttachments(
  note: KeepNote,
  ideaKey: string,
  collector: RecordCollector,
  findSibling: FindSibling,
): void {
  const entryKey = `${ideaKey}/files`;
  const occurredAt = note.createdTimestampUsec ?? note.userEditedTimestampUsec;
  let hasAttachments = false;
  for (const [index, { filePath, mimetype: mime }] of (note.attachments ?? []).entries()) {
    const zipEntry = findSibling(filePath);
    const [fileName] = splitAtLength(getBaseName(zipEntry?.path ?? filePath), MAX_LENGTHS.fileName);
    const type = detectAttachmentType({ fileName, mime });
    if (type === null) {
      collector.skip('unsupportedFile', fileName);
    } else if (zipEntry === null) {
      collector.skip('missingFile', fileName);
    } else if (zipEntry.sizeBytes > IMPORT_LIMITS.sourceFileBytes) {
      collector.skip('oversizedFile', fileName);
    } else {
      const createdAt = occurredAt === null ? null : occurredAt + index;
      collector.addAttachment({
        sourceId: null,
        entryKey,
        type,
        fileName,
        mime,
        transcript: null,
        durationMs: null,
        waveform: null,
        createdAt,
        updatedAt: createdAt,
        zipEntry,
        needsIngestion: true,
      });
      hasAttachments = true;
    }
  }
  if (hasAttachments) {
    collector.addEntry({ key: entryKey, ideaKey, text: '', occurredAt });
  }
}

export function addKeepNote(
  value: unknown,
  collector: RecordCollector,
  findSibling: FindSibling,
): void {
  const note = isKeepNote(value) ? noteSchema.safeParse(value).data : undefined;
  if (!note) {
    collector.skipInvalidRecord(value);
    return;
  }
  const body = formatBody(note);
  const title = selectTitle(note, body, collector.noteLabels.untitled);
  if (note.isTrashed) {
    collector.skip('trashed', title.trim() || body);
    return;
  }
  const { createdTimestampUsec: createdAt, userEditedTimestampUsec: updatedAt } = note;
  const filePaths = (note.attachments ?? []).map((attachment) => attachment.filePath);
  const key = createContentKey('keep', [
    createdAt ?? updatedAt ?? 0,
    note.title,
    body,
    ...filePaths,
  ]);
  const isAdded = collector.addIdea({
    key,
    title,
    note: body,
    labels: note.labels?.map((label) => label.name),
    status: note.isArchived ? 'completed' : 'active',
    createdAt,
    updatedAt,
  });
  if (isAdded) {
    addAttachments(note, key, collector, findSibling);
  }
}
