import { createEntryDraft, getEntryDraftKey } from '@/store/entries/entryDrafts';
import { createNotebookStore, FreeLimitError } from '@/store/notebookStore';
import type { FileContents } from '@dev/device/memoryFileSystem';
import { createSamplePdf } from '@dev/device/sampleFiles';
import { MAX_LENGTHS } from '@domain/limits';
import { FREE_LIMITS } from '@domain/usage';
import { buildAttachment, buildEntry } from '@test/builders';
import { createTestServices } from '@test/createTestServices';
import { seedNotebook, type SeedRecords } from '@test/seedNotebook';

import {
  createShareInStore,
  selectSharedFiles,
  selectWaitingShare,
  SharedTextTooLongError,
} from './shareInStore';

async function openApp(records: SeedRecords = {}, services = createTestServices()) {
  await seedNotebook(services, records);
  const notebookStore = createNotebookStore(services);
  await notebookStore.getState().openLastNotebook();
  const { notebook } = notebookStore.getState();
  const store = createShareInStore(services, notebookStore);
  const shareWithText = (text: string | null, ...contents: FileContents[]) => {
    const files = contents.map((file) => services.files.addTemporaryFile(file));
    return store.getState().receiveShare({ files, text });
  };
  return {
    services,
    notebook,
    store,
    share: (...files: FileContents[]) => shareWithText(null, ...files),
    shareWithText,
    listWaitingNames: () => selectSharedFiles(notebook).map((file) => file.fileName),
  };
}

it('attaches a file whose source disappeared after it arrived', async () => {
  const entry = buildEntry();
  const { services, notebook, store } = await openApp({ entries: [entry] });
  const pdf = createSamplePdf();
  const source = services.files.addTemporaryFile(pdf);
  await store.getState().receiveShare({ files: [source], text: null });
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

describe('text that arrives with files', () => {
  it('becomes the text of a new entry', async () => {
    const app = await openApp();
    await app.shareWithText('Your invoice\n', createSamplePdf());

    const target = await app.store.getState().moveToEntryDraft('event');

    expect(app.notebook.getValue(getEntryDraftKey(target))?.changes.text).toBe('Your invoice');
  });

  it('is appended to the text of an existing entry', async () => {
    const entry = buildEntry({ text: 'The plumber came.' });
    const app = await openApp({ entries: [entry] });
    await app.shareWithText('Your invoice', createSamplePdf());

    await app.store.getState().attachToEntry(entry.id);

    expect(app.notebook.getRow('entries', entry.id)?.record.text).toBe(
      'The plumber came.\n\nYour invoice',
    );
  });

  it('keeps waiting with the files if the entry would exceed the text limit', async () => {
    const entry = buildEntry({ text: 'a'.repeat(MAX_LENGTHS.entryText) });
    const app = await openApp({ entries: [entry] });
    await app.shareWithText('Your invoice', createSamplePdf());

    const attaching = app.store.getState().attachToEntry(entry.id);

    await expect(attaching).rejects.toThrow(SharedTextTooLongError);
    expect(selectWaitingShare(app.notebook)).toMatchObject({ text: 'Your invoice', files: [{}] });
  });

  it('follows the text of an earlier share', async () => {
    const app = await openApp();
    await app.shareWithText('First', createSamplePdf());

    await app.shareWithText('Second', createSamplePdf());

    expect(selectWaitingShare(app.notebook).text).toBe('First\n\nSecond');
  });

  it('can be discarded without the files', async () => {
    const app = await openApp();
    await app.shareWithText('Sent from my phone', createSamplePdf());

    await app.store.getState().discardText();

    expect(selectWaitingShare(app.notebook)).toMatchObject({ text: '', files: [{}] });
  });
});
