import { buildAttachment, buildCategory, buildEntry, buildIdea } from '@test/builders';

import { ERASED_CONTENT, type CollectionName } from './records';
import { RECORD_SCHEMAS } from './schemas';

const VALID_RECORDS: [CollectionName, object][] = [
  ['categories', buildCategory()],
  ['ideas', buildIdea()],
  ['entries', buildEntry()],
  ['attachments', buildAttachment()],
];
const ERASURE = { deleted: true, deletedAt: 1, erased: true };

describe.each(VALID_RECORDS)('the %s schema', (collection, record) => {
  const isValid = (value: object) => RECORD_SCHEMAS[collection].safeParse(value).success;

  it('accepts a valid record', () => {
    expect(isValid(record)).toBe(true);
  });

  it('accepts an erased record without content', () => {
    expect(isValid({ ...record, ...ERASURE, ...ERASED_CONTENT[collection] })).toBe(true);
  });

  it('rejects an erased record with content', () => {
    expect(isValid({ ...record, ...ERASURE })).toBe(false);
  });

  it('rejects an unknown field', () => {
    expect(isValid({ ...record, localUri: 'file.jpg' })).toBe(false);
  });
});

it('counts a title in UTF-16 code units', () => {
  const idea = buildIdea({ title: `${'a'.repeat(119)}🚲` });

  expect(RECORD_SCHEMAS.ideas.safeParse(idea).success).toBe(false);
});
