import { isPlainObject } from 'es-toolkit/predicate/isPlainObject';
import { z } from 'zod';

import { MAX_FILE_SIZE_BYTES, MAX_LENGTHS } from '@domain/limits';
import { ATTACHMENT_TYPES, COLLECTION_NAMES, type CollectionName } from '@domain/records';
import { createTextSchema } from '@domain/schemas';

import { detectAttachmentType } from '../../attachmentTypes';
import { EXPORT_FORMAT_NAME, EXPORT_FORMAT_VERSION } from '../../export/exportFormat';
import { scaleProgress, visitInSteps, type Steps } from '../../steps';
import type { FindSibling } from '../archiveIndex';
import { ImportError } from '../importError';
import type { RecordCollector } from '../recordCollector';
import { categorySchema, entrySchema, ideaSchema, OwnRecordReader, parseKey } from './ownRecords';

const attachmentSchema = z.object({
  id: z.string(),
  entryId: z.string(),
  type: z.enum(ATTACHMENT_TYPES),
  fileName: createTextSchema(MAX_LENGTHS.fileName).min(1),
  mime: createTextSchema(MAX_LENGTHS.mime),
  transcript: createTextSchema(MAX_LENGTHS.transcript).nullable().default(null),
  durationMs: z.int().min(0).nullable().default(null),
  waveform: createTextSchema(MAX_LENGTHS.waveform).nullable().default(null),
  path: z.string().nullish(),
  createdAt: z.string().nullish(),
  updatedAt: z.string().nullish(),
});

type OwnExport = Record<string, unknown>;

export function isOwnExport(value: unknown): value is OwnExport {
  return isPlainObject(value) && value.format === EXPORT_FORMAT_NAME;
}

function checkVersion(document: OwnExport): void {
  const version = z.coerce.number().min(1).safeParse(document.version).data;
  if (version === undefined) {
    throw new ImportError('damagedJson', 'The field "version" must be a number of at least 1');
  }
  if (version > EXPORT_FORMAT_VERSION) {
    const message = `version is ${version}, and the latest supported is ${EXPORT_FORMAT_VERSION}`;
    throw new ImportError('newerVersion', message);
  }
}

function getRecords(document: OwnExport, collection: CollectionName): unknown[] {
  const records = document[collection] ?? [];
  if (!Array.isArray(records)) {
    throw new ImportError('damagedJson', `The field "${collection}" must be an array`);
  }
  return records;
}

export function* readOwnExport(
  document: OwnExport,
  collector: RecordCollector,
  findSibling: FindSibling,
): Steps {
  checkVersion(document);
  const reader = new OwnRecordReader(collector);
  const categoryNamesById = new Map<string, string>();

  function createVisitor<Parsed>(
    schema: z.ZodType<Parsed>,
    add: (record: Parsed) => void,
  ): (value: unknown) => void {
    return (value) => {
      const result = schema.safeParse(value);
      return result.success ? add(result.data) : collector.skipInvalidRecord(value);
    };
  }

  function addAttachment(attachment: z.output<typeof attachmentSchema>): void {
    const { type, fileName, mime, transcript, durationMs, waveform, path } = attachment;
    const zipEntry = path ? findSibling(path) : null;
    if (detectAttachmentType({ fileName, mime }) === null) {
      collector.skip('unsupportedFile', fileName);
    } else if (zipEntry && zipEntry.sizeBytes > MAX_FILE_SIZE_BYTES) {
      collector.skip('oversizedFile', fileName);
    } else {
      collector.addAttachment({
        sourceId: attachment.id,
        entryKey: parseKey(attachment.entryId) ?? '',
        type,
        fileName,
        mime,
        transcript,
        durationMs,
        waveform,
        ...reader.readTimestamps(fileName, attachment),
        zipEntry,
        needsIngestion: false,
      });
    }
  }

  const visitors = {
    categories: createVisitor(categorySchema, (category) => {
      if (category.id) {
        categoryNamesById.set(category.id, category.name);
      }
      reader.addCategory(category);
    }),
    ideas: createVisitor(ideaSchema, (idea) =>
      reader.addIdea(idea, categoryNamesById.get(idea.categoryId ?? '') ?? ''),
    ),
    entries: createVisitor(entrySchema, (entry) => reader.addEntry(entry)),
    attachments: createVisitor(attachmentSchema, addAttachment),
  };
  const share = 1 / COLLECTION_NAMES.length;
  for (const [index, collection] of COLLECTION_NAMES.entries()) {
    const steps = visitInSteps(getRecords(document, collection), visitors[collection]);
    yield* scaleProgress(steps, index * share, (index + 1) * share);
  }
}
