import { z } from 'zod';

import { ENTITLEMENT_SOURCES, PLANS, type Entitlement } from './entitlement';
import { MAX_FILE_SIZE_BYTES, MAX_LENGTHS } from './limits';
import {
  ATTACHMENT_TYPES,
  CATEGORY_COLORS,
  ENTRY_KINDS,
  ERASED_CONTENT,
  IDEA_STATUSES,
  URGENCIES,
  type CollectionName,
  type RecordMetadata,
  type RecordOf,
} from './records';

/** Limits `length` (UTF-16 code units). zod's own `max` counts code points. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .refine((text) => text.length <= maxLength, `length must be at most ${maxLength}`);
}

const idSchema = z.guid();
const timestampSchema = z.int();
const importKeySchema = createTextSchema(MAX_LENGTHS.importKey).nullable();

const metadataSchema = z
  .strictObject({
    id: idSchema,
    ownerId: z.string().min(1).nullable(),
    createdAt: timestampSchema,
    updatedAt: timestampSchema,
    deleted: z.boolean(),
    deletedAt: timestampSchema.nullable(),
    erased: z.boolean(),
  })
  .refine(
    (record) => record.deleted === (record.deletedAt !== null),
    'deletedAt must be set exactly when deleted is true',
  );

function isErasureConsistent(collection: CollectionName, record: RecordMetadata): boolean {
  const hasNoContent = (): boolean =>
    Object.entries(ERASED_CONTENT[collection]).every(
      ([field, value]) => Reflect.get(record, field) === value,
    );
  return !record.erased || (record.deleted && hasNoContent());
}

const ERASURE_MESSAGE = 'an erased record must be deleted and have no content';

export const RECORD_SCHEMAS: { [C in CollectionName]: z.ZodType<RecordOf<C>> } = {
  categories: metadataSchema
    .safeExtend({
      name: createTextSchema(MAX_LENGTHS.categoryName),
      color: z.enum(CATEGORY_COLORS),
      mergedIntoId: idSchema.nullable(),
    })
    .refine((category) => category.erased || category.name !== '', 'name must not be empty')
    .refine((category) => isErasureConsistent('categories', category), ERASURE_MESSAGE),
  ideas: metadataSchema
    .safeExtend({
      title: createTextSchema(MAX_LENGTHS.title),
      note: createTextSchema(MAX_LENGTHS.note),
      categoryId: idSchema.nullable(),
      urgency: z.enum(URGENCIES),
      status: z.enum(IDEA_STATUSES),
      completedAt: timestampSchema.nullable(),
      importKey: importKeySchema,
    })
    .refine((idea) => idea.erased || idea.title !== '', 'title must not be empty')
    .refine(
      (idea) => (idea.status === 'completed') === (idea.completedAt !== null),
      'completedAt must be set exactly when status is "completed"',
    )
    .refine((idea) => isErasureConsistent('ideas', idea), ERASURE_MESSAGE),
  entries: metadataSchema
    .safeExtend({
      kind: z.enum(ENTRY_KINDS),
      ideaId: idSchema.nullable(),
      text: createTextSchema(MAX_LENGTHS.entryText),
      occurredAt: timestampSchema,
      importKey: importKeySchema,
    })
    .refine((entry) => isErasureConsistent('entries', entry), ERASURE_MESSAGE),
  attachments: metadataSchema
    .safeExtend({
      entryId: idSchema,
      type: z.enum(ATTACHMENT_TYPES),
      fileName: createTextSchema(MAX_LENGTHS.fileName),
      mime: createTextSchema(MAX_LENGTHS.mime),
      sizeBytes: z.int().min(0).max(MAX_FILE_SIZE_BYTES),
      remoteKey: createTextSchema(MAX_LENGTHS.remoteKey).nullable(),
      transcript: createTextSchema(MAX_LENGTHS.transcript).nullable(),
      durationMs: z.int().min(0).nullable(),
      waveform: createTextSchema(MAX_LENGTHS.waveform).nullable(),
    })
    .refine((file) => file.erased || file.fileName !== '', 'fileName must not be empty')
    .refine((file) => isErasureConsistent('attachments', file), ERASURE_MESSAGE),
};

export const entitlementSchema: z.ZodType<Entitlement> = z.object({
  userId: z.string(),
  plan: z.enum(PLANS),
  source: z.enum(ENTITLEMENT_SOURCES),
  expiresAt: timestampSchema.nullable(),
  verifiedAt: timestampSchema,
});
