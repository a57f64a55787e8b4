import { strToU8 } from 'fflate';

import { noteLabels } from '@/constants/strings/noteLabels';
import { updateCategory } from '@/db/categoryRepository';
import { deleteIdeaWithEntries } from '@/db/ideaRepository';
import { yieldToEventLoop } from '@/utils/scheduling';
import { ERASED_CONTENT } from '@domain/records';
import { buildAttachment, buildCategory, buildEntry, buildIdea } from '@test/builders';
import { buildKeepNote, buildTakeout, buildTextList, encodeJson } from '@test/transfer/importFiles';
import { TransferDevice } from '@test/transfer/transferDevice';

const FILE_BYTES = Uint8Array.of(1, 2, 3);

const createList = (text: string) => ({ fileName: 'list.txt', bytes: strToU8(text) });
const createLongList = (count: number) => ({ fileName: 'list.txt', bytes: buildTextList(count) });

function createTakeoutWithPicture(filePath = 'bike.png') {
  const note = buildKeepNote({ attachments: [{ filePath, mimetype: 'image/png' }] });
  return { fileName: 'takeout.zip', bytes: buildTakeout([note], { [filePath]: FILE_BYTES }) };
}

async function createDeviceWithHistory() {
  const category = buildCategory();
  const idea = buildIdea({ categoryId: category.id });
  const entry = buildEntry({ ideaId: idea.id });
  const attachment = buildAttachment({ entryId: entry.id, sizeBytes: FILE_BYTES.length });
  const records = {
    categories: [category],
    ideas: [idea],
    entries: [entry],
    attachments: [attachment],
  };
  const device = await TransferDevice.create({
    records,
    fileContents: { [attachment.id]: FILE_BYTES },
  });
  return { device, records, category, idea };
}

describe('picking a file', () => {
  it('previews it without writing', async () => {
    const device = await TransferDevice.create();

    await device.pickFile(createList('milk\neggs'));

    expect(device.requireStage('preview').preview.foundCounts.idea).toBe(2);
    expect(device.listLiveTitles()).toEqual([]);
  });

  it('stays at the start when the user cancels the picker', async () => {
    const device = await TransferDevice.create();

    await device.importState.pickFile(noteLabels.en);

    expect(device.importState.stage).toEqual({ name: 'start' });
  });

  it('reports a picker failure', async () => {
    const device = await TransferDevice.create();
    device.services.pickers.enqueue(new Error('Simulated picker failure'));

    await device.importState.pickFile(noteLabels.en);

    expect(device.importState.stage).toEqual({ name: 'unreadable', error: null });
  });

  it('stays at the start when reading is cancelled', async () => {
    const device = await TransferDevice.create();
    device.importStore.subscribe(({ stage, reset }) => stage.name === 'reading' && reset());

    await device.pickFile(createList('milk'));

    expect(device.importState.stage).toEqual({ name: 'start' });
  });

  it.each([
    ['a completed import', createList('milk')],
    ['an unknown file', { fileName: 'scan.pdf', bytes: FILE_BYTES }],
  ])('deletes the temporary copy after %s', async (_, file) => {
    const device = await TransferDevice.create();

    await device.pickFile(file);
    await device.importState.startImport('leaveOut');

    expect(device.services.files.listTemporaryUris()).toEqual([]);
  });
});

describe('importing', () => {
  it('shows an undated list in the order of the file', async () => {
    const device = await TransferDevice.create();

    await device.importFile(createList('c\na\nb'));

    const rows = device.notebook.indexes.ideas.get('when_time');
    expect(rows.map(({ record }) => record.title)).toEqual(['c', 'a', 'b']);
  });

  it('uses one category for names that differ only in case', async () => {
    const device = await TransferDevice.create({ records: { categories: [buildCategory()] } });

    await device.importFile(createList('mop #home\nplan #Work\ncall #WORK'));

    expect(device.listLiveRecords('categories').map(({ name }) => name)).toEqual(['Home', 'Work']);
  });

  it('adds only the new lines of a list that has grown', async () => {
    const device = await TransferDevice.create();
    await device.importFile(createList('milk'));

    await device.importFile(createList('eggs\n- [x] milk'));

    expect(device.listLiveTitles()).toEqual(['milk', 'eggs']);
  });

  it('keeps an edit that is newer than the file', async () => {
    const { device, idea } = await createDeviceWithHistory();
    const file = await device.exportFile('zip');
    await device.editIdea(idea.id, { title: 'Sell bike' });

    await device.importFile(file);

    expect(device.listLiveTitles()).toEqual(['Sell bike']);
  });

  it('does not recreate a category that was renamed', async () => {
    const { device, category } = await createDeviceWithHistory();
    const file = await device.exportFile('zip');
    await device.write((transaction) =>
      updateCategory(transaction, category.id, { name: 'House', color: 'green' }),
    );

    await device.importFile(file);

    expect(device.listLiveRecords('categories')).toMatchObject([{ name: 'House' }]);
  });

  it('restores deleted records with the edits that they had', async () => {
    const { device, idea } = await createDeviceWithHistory();
    const file = await device.exportFile('zip');
    await device.editIdea(idea.id, { title: 'Sell bike' });
    await device.write((transaction) => deleteIdeaWithEntries(transaction, idea.id));

    await device.importFile(file);

    expect((await device.describeContents()).entries).toMatchObject([
      { ideaId: { title: 'Sell bike' }, attachments: [{ bytes: '010203' }] },
    ]);
  });

  it('creates an erased idea again', async () => {
    const { device, idea } = await createDeviceWithHistory();
    const file = await device.exportFile('ideas.csv');
    const erasure = { ...ERASED_CONTENT.ideas, deleted: true, deletedAt: 1, erased: true };
    await device.editIdea(idea.id, erasure);

    await device.importFile(file);

    expect(device.listLiveTitles()).toEqual(['Fix bike']);
  });

  it('links the entries of entries.csv to ideas from an earlier import', async () => {
    const { device: source } = await createDeviceWithHistory();
    const device = await TransferDevice.create();
    await device.importFile(await source.exportFile('ideas.csv'));

    await device.importFile(await source.exportFile('entries.csv'));

    expect((await device.describeContents()).entries).toMatchObject([
      { ideaId: { title: 'Fix bike' } },
    ]);
  });

  it('imports a note that the file holds twice once', async () => {
    const device = await TransferDevice.create();
    const bytes = buildTakeout([buildKeepNote(), buildKeepNote()]);

    const report = await device.importFile({ fileName: 'takeout.zip', bytes });

    expect(report).toMatchObject({
      addedCounts: { idea: 1 },
      skipGroups: [{ reason: 'repeated' }],
    });
  });

  it('imports a spreadsheet row that was copied and edited as a new idea', async () => {
    const device = await TransferDevice.create();

    await device.importFile({ fileName: 'ideas.csv', bytes: strToU8('id,title\n1,Milk\n1,Eggs') });

    expect(device.listLiveTitles()).toEqual(['Milk', 'Eggs']);
  });

  it('adds nothing that the first sync of a new device is about to download', async () => {
    const oldDevice = await TransferDevice.create({ records: { ideas: [buildIdea()] } });
    await oldDevice.signIn();
    await oldDevice.sync();
    const backup = await oldDevice.exportFile('backup');
    const newDevice = new TransferDevice(oldDevice.server);
    await newDevice.launch();
    await newDevice.signIn();
    const { remoteDatabase } = newDevice.services;
    const fetchChanges = remoteDatabase.fetchChanges.bind(remoteDatabase);
    remoteDatabase.fetchChanges = (query) => yieldToEventLoop().then(() => fetchChanges(query));
    newDevice.syncState.start();

    await newDevice.importFile(backup);

    await newDevice.sync();
    expect(newDevice.listLiveTitles()).toHaveLength(1);
  });

  it('imports once when it is started twice', async () => {
    const device = await TransferDevice.create();
    await device.pickFile(createList('milk'));

    await Promise.all([1, 2].map(() => device.importState.startImport('leaveOut')));

    expect(device.listLiveTitles()).toEqual(['milk']);
  });

  it('continues with the rest after the user stops it', async () => {
    const device = await TransferDevice.create();
    await device.pickFile(createLongList(400));
    const unsubscribe = device.notebook.subscribe(device.importState.stopImport);
    await device.importState.startImport('leaveOut');
    unsubscribe();
    expect(device.listLiveTitles().length).toBeLessThan(400);

    await device.importState.startImport(device.requireStage('interrupted').choice);

    expect(device.listLiveTitles()).toHaveLength(400);
  });

  it('writes nothing to a notebook that is opened meanwhile', async () => {
    const device = await TransferDevice.create();
    await device.pickFile(createList('milk'));
    const { files } = device.services;
    const openReader = files.openReader.bind(files);
    files.openReader = async (location) => {
      await device.signIn();
      return openReader(location);
    };

    await device.importState.startImport('leaveOut');

    expect(device.requireStage('interrupted').cause).toBe('failed');
    expect(device.listLiveTitles()).toEqual([]);
  });
});

describe('attachments', () => {
  it('compresses a Keep picture and attaches it to a linked thought', async () => {
    const device = await TransferDevice.create();
    device.services.imageCompressor.encodeImage = async () => Uint8Array.of(9);

    await device.importFile(createTakeoutWithPicture());

    expect((await device.describeContents()).entries).toMatchObject([
      { ideaId: { title: 'Fix bike' }, attachments: [{ fileName: 'bike.png', bytes: '09' }] },
    ]);
  });

  it('reports a picture that cannot be decoded and leaves no empty thought', async () => {
    const device = await TransferDevice.create();
    device.services.imageCompressor.encodeImage = () => Promise.reject(new Error('Not an image'));

    const report = await device.importFile(createTakeoutWithPicture());

    expect(report.skipGroups).toEqual([
      { reason: 'unreadableFile', count: 1, examples: ['bike.png'] },
    ]);
    expect(device.listLiveRecords('entries')).toEqual([]);
  });

  it('stores a file under a generated name whatever its path in the archive', async () => {
    const device = await TransferDevice.create();

    await device.importFile(createTakeoutWithPicture('../../settings.png'));

    expect(device.services.files.listDocumentPaths()).toEqual([
      expect.stringMatching(/^attachments\/[\da-f-]{36}\.png$/),
    ]);
  });

  it('adds the files of a backup to entries that an export without files brought', async () => {
    const { device: source } = await createDeviceWithHistory();
    const device = await TransferDevice.create();
    await device.importFile(await source.exportFile('zip'));

    await device.importFile(await source.exportFile('backup'));

    expect(await device.describeContents()).toEqual(await source.describeContents());
  });

  it('supplies the file of an attachment that synced without it', async () => {
    const { device: source, records } = await createDeviceWithHistory();
    const device = await TransferDevice.create({ records });

    await device.importFile(await source.exportFile('backup'));

    expect(await device.describeContents()).toEqual(await source.describeContents());
  });

  it('is interrupted, and leaves no partial file, when the disk is full', async () => {
    const device = await TransferDevice.create();
    await device.pickFile(await (await createDeviceWithHistory()).device.exportFile('backup'));
    device.services.files.writeError = new Error('Simulated full disk');

    await device.importState.startImport('leaveOut');

    expect(device.requireStage('interrupted').cause).toBe('failed');
    expect(device.services.files.listDocumentPaths()).toEqual([]);
  });
});

describe('the free plan', () => {
  const createFreeDevice = (ideaCount = 0) =>
    TransferDevice.create({
      isPremium: false,
      records: { ideas: Array.from({ length: ideaCount }, () => buildIdea({ title: 'Old' })) },
    });

  it('previews what fits with each choice', async () => {
    const device = await createFreeDevice(2);

    await device.pickFile(createLongList(110));

    expect(device.requireStage('preview').preview.reports).toMatchObject({
      leaveOut: { addedCounts: { idea: 3, thought: 0 }, leftOutCounts: { idea: 107 } },
      keepAsThoughts: { addedCounts: { idea: 3, thought: 100 }, leftOutCounts: { idea: 7 } },
    });
  });

  it('gives the free slots to the most urgent ideas', async () => {
    const device = await createFreeDevice(4);

    await device.importFile(createList('milk\nrent !!\neggs !'));

    expect(device.listLiveTitles().slice(4)).toEqual(['rent']);
  });

  it('imports completed ideas when no slot is free', async () => {
    const device = await createFreeDevice(5);

    const report = await device.importFile(createList('- [x] milk'));

    expect(report.addedCounts.idea).toBe(1);
  });

  it('keeps the title, note and category of an idea that becomes a thought', async () => {
    const device = await createFreeDevice(5);

    await device.importFile(createList('shop #home\n  milk'), 'keepAsThoughts');

    expect(device.listLiveRecords('entries')).toMatchObject([
      { kind: 'thought', text: 'shop\nmilk\n#home' },
    ]);
  });

  it('does not import an idea again that became a thought', async () => {
    const device = await createFreeDevice(5);
    await device.importFile(createList('shop'), 'keepAsThoughts');
    await device.subscribe();

    const report = await device.importFile(createList('shop'));

    expect(report.skipGroups).toMatchObject([{ reason: 'alreadyImported', count: 1 }]);
  });

  it('leaves out an idea whose long note would not fit whole', async () => {
    const entries = Array.from({ length: 100 }, () => buildEntry({ kind: 'thought' }));
    const device = await TransferDevice.create({ isPremium: false, records: { entries } });
    const bytes = encodeJson(buildKeepNote({ textContent: 'x'.repeat(10_001) }));

    const report = await device.importFile({ fileName: 'note.json', bytes });

    expect(report).toMatchObject({ addedCounts: { idea: 0 }, leftOutCounts: { idea: 1 } });
  });

  it('adds what was left out, linked, once the user subscribes', async () => {
    const device = await createFreeDevice(5);
    await device.importFile(createTakeoutWithPicture());
    await device.subscribe();

    await device.importFile(createTakeoutWithPicture());

    expect((await device.describeContents()).entries).toMatchObject([
      { ideaId: { title: 'Fix bike' }, attachments: [{ fileName: 'bike.png' }] },
    ]);
  });

  it('imports at most 50 files', async () => {
    const device = await createFreeDevice();
    const attachments = Array(52).fill({ filePath: 'bike.png', mimetype: 'image/png' });
    const bytes = buildTakeout([buildKeepNote({ attachments })], { 'bike.png': FILE_BYTES });

    const report = await device.importFile({ fileName: 'takeout.zip', bytes });

    expect(report).toMatchObject({ addedCounts: { file: 50 }, leftOutCounts: { file: 2 } });
  });
});
