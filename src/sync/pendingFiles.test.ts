import { Notebook } from '@/db/notebook';
import { EntryDraftEditor } from '@/store/entries/entryDraftEditor';
import { createNotebookStore } from '@/store/notebookStore';
import { createSamplePdf } from '@dev/device/sampleFiles';
import { createTestServices, type TestServices } from '@test/createTestServices';

import { deleteAbandonedFiles, PENDING_FILE_TIMEOUT_MS } from './pendingFiles';

let services: TestServices;
let editor: EntryDraftEditor;

beforeEach(async () => {
  services = createTestServices();
  const store = createNotebookStore(services);
  await store.getState().openLastNotebook();
  editor = new EntryDraftEditor({ kind: 'event' }, store, services);
});

function addPdf() {
  return editor.addFiles([services.files.addTemporaryFile(createSamplePdf())]);
}

/** Leaves the state of an app kill between copying a file and storing its draft. */
async function addPdfWithoutDraft() {
  services.storage.onWrite = (_, keys) => {
    if (keys.some((key) => key.includes('draft/'))) {
      throw new Error('Simulated app kill');
    }
  };
  await expect(addPdf()).rejects.toThrow('Simulated app kill');
  services.storage.stopFailing();
}

async function restartAfter(elapsedMs: number) {
  services.clock.advance(elapsedMs);
  const notebook = await Notebook.open(null, services);
  await deleteAbandonedFiles(services, notebook);
  return notebook;
}

it('deletes a copy that never reached its draft', async () => {
  await addPdfWithoutDraft();

  await restartAfter(PENDING_FILE_TIMEOUT_MS);

  expect(services.files.listDocumentPaths()).toEqual([]);
});

it('deletes a file that remained after its draft was discarded', async () => {
  await addPdf();
  await restartAfter(PENDING_FILE_TIMEOUT_MS);
  jest.spyOn(services.files, 'delete').mockRejectedValueOnce(new Error('Simulated app kill'));
  await editor.discard();

  await restartAfter(PENDING_FILE_TIMEOUT_MS);

  expect(services.files.listDocumentPaths()).toEqual([]);
});

it('keeps the file of a draft', async () => {
  await addPdf();

  await restartAfter(PENDING_FILE_TIMEOUT_MS);

  expect(services.files.listDocumentPaths()).toHaveLength(1);
});

it('keeps the file of a saved attachment', async () => {
  await addPdf();
  await editor.save();

  await restartAfter(PENDING_FILE_TIMEOUT_MS);

  expect(services.files.listDocumentPaths()).toHaveLength(1);
});

it('keeps a copy whose mark has not timed out', async () => {
  await addPdfWithoutDraft();

  await restartAfter(0);

  expect(services.files.listDocumentPaths()).toHaveLength(1);
});

it('keeps the files while a row is unreadable', async () => {
  await addPdfWithoutDraft();
  services.storage.getContents('guest').set('attachments/1', '{');

  await restartAfter(PENDING_FILE_TIMEOUT_MS);

  expect(services.files.listDocumentPaths()).toHaveLength(1);
});

it('removes the marks that it has checked', async () => {
  await addPdf();
  await editor.save();

  const notebook = await restartAfter(PENDING_FILE_TIMEOUT_MS);

  expect(notebook.listValueKeys()).toEqual([]);
});
