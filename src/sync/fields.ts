import { getLinkedFields } from '@/db/rows';
import type { CollectionName, RecordOf } from '@domain/records';

export type FieldOf<C extends CollectionName> = keyof RecordOf<C> & string;

/** The fields whose overwritten value is kept as a conflict copy. */
export const TEXT_FIELDS: { [C in CollectionName]: readonly FieldOf<C>[] } = {
  categories: [],
  ideas: ['title', 'note'],
  entries: ['text'],
  attachments: [],
};

export function listFields<C extends CollectionName>(values: Partial<RecordOf<C>>): FieldOf<C>[] {
  return Object.keys(values) as FieldOf<C>[];
}

/** Returns the fields that differ, with their linked fields and without `updatedAt`. */
export function listChangedFields<C extends CollectionName>(
  record: RecordOf<C>,
  otherRecord: RecordOf<C>,
): FieldOf<C>[] {
  return listFields<C>(record).filter(
    (field) =>
      field !== 'updatedAt' &&
      getLinkedFields(field).some(
        (linkedField) => record[linkedField] !== otherRecord[linkedField],
      ),
  );
}

export function pickFields<C extends CollectionName>(
  record: RecordOf<C>,
  fields: readonly FieldOf<C>[],
): Partial<RecordOf<C>> {
  return Object.fromEntries(fields.map((field) => [field, record[field]])) as Partial<RecordOf<C>>;
}
