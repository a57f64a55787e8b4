import { Notebook } from '@/db/notebook';
import { selectCategory, selectIsPremium } from '@/db/selectors';
import { createStores } from '@/store/createStores';
import { getEntryDraftKey } from '@/store/entries/entryDrafts';
import { findLatestNewIdeaDraft } from '@/store/ideas/ideaDrafts';
import { selectSyncState } from '@/sync/syncState';
import { COLLECTION_NAMES } from '@domain/records';
import { RECORD_SCHEMAS } from '@domain/schemas';

import { createTestServices } from './createTestServices';
import versionOneDatabases from './fixtures/storage-version-1.json';

// The fixture is what format version 1 left on a device. Never edit it: add a migration instead.

function createVersionOneServices() {
  const services = createTestServices();
  for (const [databaseName, values] of Object.entries(versionOneDatabases)) {
    const contents = services.storage.getContents(databaseName);
    Object.entries(values).forEach(([key, value]) => contents.set(key, value));
  }
  return services;
}

async function openGuestNotebook() {
  const notebook = await Notebook.open(null, createVersionOneServices());
  await notebook.loadHistory();
  return notebook;
}

async function openLastNotebook() {
  const { notebookStore } = createStores(createVersionOneServices());
  await notebookStore.getState().openLastNotebook();
  return notebookStore.getState().notebook;
}

describe('device storage of format version 1', () => {
  it('loads every record in a form that the current schemas accept', async () => {
    const notebook = await openGuestNotebook();

    const validRecordCounts = COLLECTION_NAMES.map(
      (collection) =>
        notebook
          .listRows(collection)
          .filter(({ record }) => RECORD_SCHEMAS[collection].safeParse(record).success).length,
    );

    expect(validRecordCounts).toEqual([2, 4, 2, 1]);
  });

  it('keeps an idea with its text, category, history, file and reminder', async () => {
    const notebook = await openGuestNotebook();

    const { record, reminder } = notebook.indexes.ideas.get('very_urgent')[0]!;
    const entry = notebook.indexes.entriesByIdea.get(record.id)[0]!.record;

    expect({
      title: record.title,
      note: record.note,
      categoryName: selectCategory(notebook, record.categoryId)?.name,
      calendarEventId: reminder?.calendarEventId,
      entryText: entry.text,
      localUri: notebook.indexes.attachmentsByEntry.get(entry.id)[0]?.localUri,
    }).toEqual({
      title: 'Küche 修理 🔧',
      note: '- milk, "oat"\nsecond line',
      categoryName: 'Home',
      calendarEventId: '42',
      entryText: 'Got a quote',
      localUri: 'attachments/00000000-0000-4000-8000-000000000009.pdf',
    });
  });

  it('keeps the drafts', async () => {
    const notebook = await openGuestNotebook();

    expect(findLatestNewIdeaDraft(notebook)?.values.title).toBe('eggs');
    expect(notebook.getValue(getEntryDraftKey({ kind: 'thought' }))?.changes.text).toBe(
      'Half a sentence',
    );
  });

  it('keeps the sync state of the signed-in account', async () => {
    const notebook = await openLastNotebook();

    const conflictCopies = notebook.listRows('ideas').flatMap((row) => row.conflictCopies ?? []);

    expect(notebook.getPendingRowCount()).toBe(1);
    expect(selectSyncState(notebook).lastPulledSequence).toBe(7);
    expect(conflictCopies).toMatchObject([{ text: 'Pay on the 2nd' }]);
  });

  it('keeps the entitlement', async () => {
    expect(selectIsPremium(await openLastNotebook(), Date.UTC(2027, 5, 1))).toBe(true);
  });

  it('keeps the settings', async () => {
    const { settingsStore } = createStores(createVersionOneServices());

    await settingsStore.getState().loadSettings();

    expect(settingsStore.getState()).toMatchObject({ appearance: 'dark', language: 'de' });
  });
});
