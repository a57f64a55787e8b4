import type { Notebook } from '@/db/notebook';
import type { AttachmentType, Entry } from '@domain/records';
import { buildAttachment, buildEntry } from '@test/builders';
import { createFakeCoreServices } from '@test/fakes/coreServices';
import { seedNotebook, type SeedRecords } from '@test/seedNotebook';
import { setTimeZone } from '@test/timeZone';

import { selectArchiveItems, type ArchiveTab } from './archive';

setTimeZone('America/New_York');

function openNotebook(records: SeedRecords) {
  return seedNotebook(createFakeCoreServices(), records);
}

function buildEntryAt(time: string): Entry {
  return buildEntry({ occurredAt: Date.parse(time) });
}

function buildFiles(entry: Entry, type: AttachmentType, ...fileNames: string[]) {
  return fileNames.map((fileName, createdAt) =>
    buildAttachment({ entryId: entry.id, type, fileName, createdAt }),
  );
}

function listLines(notebook: Notebook, tab: ArchiveTab): string[] {
  return selectArchiveItems(notebook, tab, 2).map((item) =>
    item.type === 'month'
      ? `month ${new Date(item.startsAt).getMonth() + 1} (${item.fileCount})`
      : item.files.map(({ row }) => row.record.fileName).join(' '),
  );
}

it('groups photos by the local month of their entry, latest first', async () => {
  const october = buildEntryAt('2026-11-01T03:59Z');
  const november = buildEntryAt('2026-11-01T04:00Z');
  const notebook = await openNotebook({
    entries: [october, november],
    attachments: [
      ...buildFiles(october, 'image', 'd'),
      ...buildFiles(november, 'image', 'a', 'b', 'c'),
    ],
  });

  expect(listLines(notebook, 'photos')).toEqual(['month 11 (3)', 'a b', 'c', 'month 10 (1)', 'd']);
});

it.each([
  ['photos', ['image']],
  ['documents', ['excel', 'pdf', 'word']],
  ['audio', ['audio']],
] as const)('lists under %s only the types %j', async (tab, expectedTypes) => {
  const entry = buildEntry();
  const types = ['image', 'pdf', 'word', 'excel', 'audio'] as const;
  const attachments = types.flatMap((type) => buildFiles(entry, type, type));
  const notebook = await openNotebook({ entries: [entry], attachments });

  expect(listLines(notebook, tab).slice(1).join(' ').split(' ').sort()).toEqual(expectedTypes);
});

it('leaves out the files of a deleted or missing entry', async () => {
  const entry = buildEntry({ deleted: true, deletedAt: 1 });
  const attachments = [...buildFiles(entry, 'image', 'a'), buildAttachment({ type: 'image' })];
  const notebook = await openNotebook({ entries: [entry], attachments });

  expect(listLines(notebook, 'photos')).toEqual([]);
});

it('moves a file when the date of its entry changes', async () => {
  const entry = buildEntryAt('2026-11-10');
  const notebook = await openNotebook({
    entries: [entry],
    attachments: buildFiles(entry, 'image', 'a'),
  });
  listLines(notebook, 'photos');

  await notebook.transact((transaction) =>
    transaction.updateRecord('entries', entry.id, { occurredAt: Date.parse('2026-03-10') }),
  );

  expect(listLines(notebook, 'photos')).toEqual(['month 3 (1)', 'a']);
});
