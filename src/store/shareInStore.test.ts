import type { FileContents } from '@dev/device/memoryFileSystem';
import { createSamplePdf } from '@dev/device/sampleFiles';
import { FREE_LIMITS } from '@domain/usage';
import { buildAttachment, buildEntry } from '@test/builders';
import { createTestServices } from '@test/createTestServices';
import { seedNotebook, type SeedRecords } from '@test/seedNotebook';

import { createEntryDraft, getEntryDraftKey } from './entryDrafts';
import { createNotebookStore, FreeLimitError } from './notebookStore';
import { createShareInStore, selectSharedFiles } from './shareInStore';

async function openApp(records: SeedRecords = {}, services = createTestServices()) {
  await seedNotebook(services, records);
  const notebookStore = createNotebookStore(services);
  await notebookStore.getState().openLastNotebook();
  const { notebook } = notebookStore.getState();
  const store = createShareInStore(services, notebookStore);
  return {
    services,
    notebook,
    store,
    share: (...files: FileContents[]) =>
      store.getState().receiveFiles(files.map((file) => services.files.addTemporaryFile(file))),
    listWaitingNames: () => selectSharedFiles(notebook).map((file) => file.fileName),
  };
}

it('attaches a file whose source disappeared after it arrived', async () => {
  const entry = buildEntry();
  const { services, notebook, store } = await openApp({ entries: [entry] });
  const pdf = createSamplePdf();
  const source = services.files.addTemporaryFile(pdf);
  await store.getState().receiveFiles([source]);
  await services.files.delete(source.uri);

  await store.getState().attachToEntry(entry.id);

  const [attachment] = notebook.indexes.attachmentsByEntry.get(entry.id);
  expect(await services.files.getSize(attachment!.localUri!)).toBe(pdf.bytes.length);
});

it('keeps the waiting files across a restart', async () => {
  const app = await openApp();
  await app.share(createSamplePdf('Invoice.pdf'));

  const restartedApp = await openApp({}, app.services);

  expect(restartedApp.listWaitingNames()).toEqual(['Invoice.pdf']);
});

it('keeps the files of two shares that arrive at once', async () => {
  const app = await openApp();

  await Promise.all([app.share(createSamplePdf('A.pdf')), app.share(createSamplePdf('B.pdf'))]);

  expect(app.listWaitingNames()).toEqual(['A.pdf', 'B.pdf']);
});

it('keeps the files waiting at the free attachment limit', async () => {
  const entry = buildEntry();
  const attachments = Array.from({ length: FREE_LIMITS.attachmentCount }, () =>
    buildAttachment({ entryId: entry.id }),
  );
  const app = await openApp({ entries: [entry], attachments });
  await app.share(createSamplePdf('Invoice.pdf'));

  await expect(app.store.getState().attachToEntry(entry.id)).rejects.toThrow(FreeLimitError);

  expect(app.listWaitingNames()).toEqual(['Invoice.pdf']);
});

it('moves the files to a new entry draft', async () => {
  const app = await openApp();
  await app.share(createSamplePdf('Invoice.pdf'));

  const target = await app.store.getState().moveToEntryDraft('event');

  expect(app.notebook.getValue(getEntryDraftKey(target))?.files).toMatchObject([
    { fileName: 'Invoice.pdf' },
  ]);
  expect(app.listWaitingNames()).toEqual([]);
});

it('leaves an existing draft of the same kind unchanged', async () => {
  const app = await openApp();
  const draft = { ...createEntryDraft({ kind: 'event' }, 0), changes: { text: 'Half a line' } };
  await app.notebook.saveDraft(getEntryDraftKey(draft.target), draft);
  await app.share(createSamplePdf());

  await app.store.getState().moveToEntryDraft('event');

  expect(app.notebook.getValue(getEntryDraftKey(draft.target))).toEqual(draft);
});

it('deletes only the discarded file', async () => {
  const app = await openApp();
  await app.share(createSamplePdf('A.pdf'), createSamplePdf('B.pdf'));
  const [discardedFile, keptFile] = selectSharedFiles(app.notebook);

  await app.store.getState().discardFiles([discardedFile!.localUri]);

  expect(app.listWaitingNames()).toEqual(['B.pdf']);
  expect(app.services.files.listDocumentPaths()).toEqual([keptFile!.localUri]);
});

it('refuses the files and deletes their copies when the draft cannot be stored', async () => {
  const app = await openApp();
  app.services.storage.failWrites();

  await app.share(createSamplePdf('Invoice.pdf'));

  expect(app.store.getState().refusals).toEqual([
    { reason: 'unreadable', fileName: 'Invoice.pdf' },
  ]);
  expect(app.services.files.listDocumentPaths()).toEqual([]);
});
