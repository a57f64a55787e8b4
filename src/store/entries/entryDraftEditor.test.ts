import { deleteEntry } from '@/db/entryRepository';
import { createNotebookStore, FreeLimitError } from '@/store/notebookStore';
import { createDeviceStandIns } from '@dev/device/createDeviceStandIns';
import { createSamplePdf } from '@dev/device/sampleFiles';
import { ERASED_CONTENT } from '@domain/records';
import { FREE_LIMITS } from '@domain/usage';
import { buildAttachment, buildEntry, buildIdea } from '@test/builders';
import { createFakeCoreServices } from '@test/fakes/coreServices';
import { FakeEntitlements } from '@test/fakes/fakeEntitlements';
import { seedNotebook, type SeedRecords } from '@test/seedNotebook';

import { EntryDraftEditor } from './entryDraftEditor';
import { selectEntryDrafts, validateEntry, type EntryTarget } from './entryDrafts';

function createServices() {
  return {
    ...createFakeCoreServices(),
    ...createDeviceStandIns(),
    entitlements: new FakeEntitlements(),
  };
}

async function openEditor(
  target: EntryTarget = { kind: 'event' },
  records: SeedRecords = {},
  services = createServices(),
) {
  await seedNotebook(services, records);
  const store = createNotebookStore(services);
  await store.getState().openLastNotebook();
  const { notebook } = store.getState();
  await notebook.loadHistory();
  const editor = new EntryDraftEditor(target, store, services);
  const addPdf = (fileName = 'Quote.pdf') =>
    editor.addFiles([services.files.addTemporaryFile(createSamplePdf(fileName, 500))]);
  const getEntry = (id: string) => notebook.getRow('entries', id)?.record;
  const listFileNames = (id: string) =>
    notebook.indexes.attachmentsByEntry.get(id).map(({ record }) => record.fileName);
  return { services, store, notebook, editor, addPdf, getEntry, listFileNames };
}

describe('a draft', () => {
  it('has its text and attachments after the system kills the app', async () => {
    const { editor, addPdf, services } = await openEditor();
    await editor.setValues({ text: 'eggs' });
    await addPdf();

    const restarted = await openEditor({ kind: 'event' }, {}, services);

    const { changes, files } = restarted.editor.getDraft();
    expect(changes.text).toBe('eggs');
    expect(files.map((file) => file.localUri)).toEqual(services.files.listDocumentPaths());
    expect(files).toHaveLength(1);
  });

  it('is removed when its only change is undone', async () => {
    const { editor, notebook } = await openEditor();
    await editor.setValues({ text: 'e' });

    await editor.setValues({ text: '' });

    expect(selectEntryDrafts(notebook, 'event')).toEqual([]);
  });

  it('is not affected by a draft of shared files', async () => {
    const { editor, store, services } = await openEditor();
    await editor.setValues({ text: 'Typed' });
    const shareEditor = new EntryDraftEditor({ kind: 'event', shareId: 'share' }, store, services);

    await shareEditor.setValues({ text: 'Shared' });
    await shareEditor.save();

    expect(editor.getDraft().changes.text).toBe('Typed');
  });

  it('deletes a file that is removed from it', async () => {
    const { editor, addPdf, services } = await openEditor();
    await addPdf();

    await editor.removeFile(editor.getDraft().files[0]!);

    expect(services.files.listDocumentPaths()).toEqual([]);
  });

  it('deletes a file that is still being copied when it is discarded', async () => {
    const { editor, addPdf, services, notebook } = await openEditor();

    await Promise.all([addPdf(), editor.discard()]);

    expect(services.files.listDocumentPaths()).toEqual([]);
    expect(selectEntryDrafts(notebook, 'event')).toEqual([]);
  });
});

describe('saving a new entry', () => {
  it('stores the trimmed text, the link and the time at which the editor opened', async () => {
    const idea = buildIdea();
    const services = createServices();
    services.clock.freezeAt(5_000);
    const target = { kind: 'thought', ideaId: idea.id } as const;
    const { editor, getEntry } = await openEditor(target, { ideas: [idea] }, services);
    await editor.setValues({ text: ' Ask for less rent\n' });
    services.clock.advance(60_000);

    const id = await editor.save();

    expect(getEntry(id)).toMatchObject({ ...target, text: 'Ask for less rent', occurredAt: 5_000 });
  });

  it('attaches the files in order, including one that is still being copied', async () => {
    const { editor, addPdf, listFileNames } = await openEditor();
    await addPdf('B.pdf');

    const [, id] = await Promise.all([addPdf('A.pdf'), editor.save()]);

    expect(listFileNames(id)).toEqual(['B.pdf', 'A.pdf']);
  });

  it('removes the draft', async () => {
    const { editor, notebook } = await openEditor();
    await editor.setValues({ text: 'Called' });

    await editor.save();

    expect(selectEntryDrafts(notebook, 'event')).toEqual([]);
  });

  it.each([
    ['event', 'eventCount'],
    ['thought', 'thoughtCount'],
  ] as const)('keeps the draft at the free %s limit', async (kind, counter) => {
    const entries = Array.from({ length: FREE_LIMITS[counter] }, () => buildEntry({ kind }));
    const { editor } = await openEditor({ kind }, { entries });
    await editor.setValues({ text: 'One more' });

    await expect(editor.save()).rejects.toEqual(new FreeLimitError(counter));

    expect(editor.getDraft().changes.text).toBe('One more');
  });

  it('keeps the draft and its file at the free attachment limit', async () => {
    const attachments = Array.from({ length: FREE_LIMITS.attachmentCount }, () =>
      buildAttachment(),
    );
    const { editor, addPdf, services } = await openEditor({ kind: 'event' }, { attachments });
    await addPdf();

    await expect(editor.save()).rejects.toEqual(new FreeLimitError('attachmentCount'));

    expect(editor.getDraft().files).toHaveLength(1);
    expect(services.files.listDocumentPaths()).toHaveLength(1);
  });
});

describe('saving an edit', () => {
  const entry = buildEntry();
  const target = { kind: entry.kind, entryId: entry.id };

  it('keeps a change that was pulled into another field', async () => {
    const { editor, notebook, getEntry } = await openEditor(target, { entries: [entry] });
    await editor.setValues({ text: 'Edited' });
    await notebook.transact((transaction) =>
      transaction.updateRecord('entries', entry.id, { occurredAt: 7 }),
    );

    await editor.save();

    expect(getEntry(entry.id)).toMatchObject({ text: 'Edited', occurredAt: 7 });
  });

  it('keeps text that was pulled during the edit as a conflict copy', async () => {
    const { editor, notebook } = await openEditor(target, { entries: [entry] });
    await editor.setValues({ text: 'Edited' });
    await notebook.transact((transaction) =>
      transaction.updateRecord('entries', entry.id, { text: 'Pulled' }),
    );
    await editor.setValues({ text: 'Edited again' });

    await editor.save();

    expect(notebook.getRow('entries', entry.id)?.conflictCopies).toMatchObject([
      { text: 'Pulled' },
    ]);
  });

  it('succeeds above the free limit', async () => {
    const others = Array.from({ length: FREE_LIMITS.eventCount }, () => buildEntry());
    const { editor, getEntry } = await openEditor(target, { entries: [entry, ...others] });
    await editor.setValues({ text: 'Edited' });

    await editor.save();

    expect(getEntry(entry.id)?.text).toBe('Edited');
  });

  it('deletes the removed attachments only', async () => {
    const removed = buildAttachment({ entryId: entry.id });
    const remainingAttachment = buildAttachment({ entryId: entry.id, fileName: 'Kept.pdf' });
    const records = { entries: [entry], attachments: [removed, remainingAttachment] };
    const { editor, listFileNames } = await openEditor(target, records);
    await editor.removeAttachment(removed.id);

    await editor.save();

    expect(listFileNames(entry.id)).toEqual(['Kept.pdf']);
  });

  it('leaves the tombstone of a removed attachment that was deleted during the edit', async () => {
    const attachment = buildAttachment({ entryId: entry.id, deleted: true, deletedAt: 1 });
    const records = { entries: [entry], attachments: [attachment] };
    const { editor, notebook } = await openEditor(target, records);
    await editor.removeAttachment(attachment.id);

    await editor.save();

    expect(notebook.getRow('attachments', attachment.id)?.record).toEqual(attachment);
  });

  it('restores an entry that was deleted during the edit', async () => {
    const { editor, notebook, getEntry } = await openEditor(target, { entries: [entry] });
    await editor.setValues({ text: 'Edited' });
    await notebook.transact((transaction) => deleteEntry(transaction, entry.id));

    await editor.save();

    expect(getEntry(entry.id)).toMatchObject({ text: 'Edited', deleted: false });
  });

  it('creates a new entry if the edited one was erased', async () => {
    const erasure = { deleted: true, deletedAt: 1, erased: true, ...ERASED_CONTENT.entries };
    const { editor, getEntry } = await openEditor(target, { entries: [{ ...entry, ...erasure }] });
    await editor.setValues({ text: 'Edited' });

    const id = await editor.save();

    expect(id).not.toBe(entry.id);
    expect(getEntry(id)).toMatchObject({ text: 'Edited', deleted: false });
  });
});

describe('validateEntry', () => {
  it('rejects blank text without an attachment', () => {
    expect(validateEntry(' \n', 0)).toBe('empty');
  });

  it('accepts an attachment without text', () => {
    expect(validateEntry('', 1)).toBeUndefined();
  });

  it('counts the text limit in UTF-16 code units', () => {
    expect(validateEntry('a'.repeat(10_000), 0)).toBeUndefined();
    expect(validateEntry(`${'a'.repeat(9_999)}🚲`, 0)).toBe('tooLong');
  });
});
