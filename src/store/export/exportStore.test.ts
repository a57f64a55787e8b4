import { readFileSync } from 'node:fs';

import { strFromU8, unzipSync } from 'fflate';
import Papa from 'papaparse';

import { writeFile } from '@/services/files';
import { IMPORT_LIMITS } from '@/utils/import/importLimits';
import { COLLECTION_NAMES, type Idea } from '@domain/records';
import { buildAttachment, buildCategory, buildEntry, buildIdea } from '@test/builders';
import { TransferDevice } from '@test/transfer/transferDevice';

const DELETION = { deleted: true, deletedAt: 1 };
const FILE_BYTES = Uint8Array.of(1, 2, 3);

const createDeviceWithIdea = (fields: Partial<Idea> = {}) =>
  TransferDevice.create({ records: { ideas: [buildIdea(fields)] } });

async function createDeviceWithAttachment(fileName: string, isLocal: boolean) {
  const entry = buildEntry();
  const attachment = buildAttachment({ entryId: entry.id, fileName });
  const device = await TransferDevice.create({
    records: { entries: [entry], attachments: [attachment] },
    fileContents: isLocal ? { [attachment.id]: FILE_BYTES } : {},
  });
  return { device, attachment };
}

async function exportJson(device: TransferDevice) {
  return JSON.parse(strFromU8((await device.exportFile('brain-dump-notes.json')).bytes));
}

async function exportIdeaRows(device: TransferDevice) {
  const csv = strFromU8((await device.exportFile('ideas.csv')).bytes);
  return Papa.parse(csv, { header: true, skipEmptyLines: true }).data;
}

describe('CSV', () => {
  it('starts with the byte-order mark that Excel needs', async () => {
    const { bytes } = await (await createDeviceWithIdea()).exportFile('ideas.csv');

    expect([...bytes.slice(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
  });

  it('keeps any script, quotes, commas and line breaks in one cell each', async () => {
    const fields = { title: 'Küche 修理 🔧', note: '- milk, "oat"\nsecond line' };

    expect(await exportIdeaRows(await createDeviceWithIdea(fields))).toMatchObject([
      { title: fields.title, note: `'${fields.note}` },
    ]);
  });

  it.each(['=1+1', '+49 30', '-5', '@home', '\tx', '=A1\nsecond line'])(
    'keeps %j from running as a formula',
    async (note) => {
      expect(await exportIdeaRows(await createDeviceWithIdea({ note }))).toMatchObject([
        { note: `'${note}` },
      ]);
    },
  );
});

describe('JSON', () => {
  it('holds the exact text', async () => {
    const fields = { title: '=Küche 修理 🔧', note: '- milk, "oat"\r\nsecond line' };

    expect((await exportJson(await createDeviceWithIdea(fields))).ideas).toMatchObject([fields]);
  });

  it('has exactly the fields of format version 1', async () => {
    const fixture = JSON.parse(readFileSync('test/fixtures/export-version-1.json', 'utf8'));
    const entry = buildEntry();
    const device = await TransferDevice.create({
      records: {
        categories: [buildCategory()],
        ideas: [buildIdea()],
        entries: [entry],
        attachments: [buildAttachment({ entryId: entry.id })],
      },
    });
    const listFields = (document: typeof fixture) =>
      [document, ...COLLECTION_NAMES.map((name) => document[name][0])].map(Object.keys);

    expect(listFields(await exportJson(device))).toEqual(listFields(fixture));
  });

  it('holds no account or device-only field', async () => {
    const { device } = await createDeviceWithAttachment('Quote.pdf', true);

    expect(JSON.stringify(await exportJson(device))).not.toMatch(
      /ownerId|localUri|uploadState|remoteKey|calendarEventId|isOnServer/,
    );
  });

  it('omits deleted records and resolves references to them to null', async () => {
    const category = buildCategory(DELETION);
    const deletedIdea = buildIdea(DELETION);
    const device = await TransferDevice.create({
      records: {
        categories: [category],
        ideas: [deletedIdea, buildIdea({ categoryId: category.id })],
        entries: [buildEntry({ ideaId: deletedIdea.id }), buildEntry(DELETION)],
      },
    });

    expect(await exportJson(device)).toMatchObject({
      categories: [],
      ideas: [{ categoryId: null }],
      entries: [{ ideaId: null }],
    });
  });

  it('follows a category merge', async () => {
    const survivor = buildCategory({ id: '0' });
    const merged = buildCategory({ ...DELETION, id: '1', mergedIntoId: survivor.id });
    const device = await TransferDevice.create({
      records: { categories: [survivor, merged], ideas: [buildIdea({ categoryId: merged.id })] },
    });

    expect((await exportJson(device)).ideas).toMatchObject([{ categoryId: survivor.id }]);
  });
});

describe('a full backup', () => {
  it('holds each file under a safe path that the JSON file names', async () => {
    const { device, attachment } = await createDeviceWithAttachment('../Café: 1/2.pdf', true);

    const files = unzipSync((await device.exportFile('backup')).bytes);

    const [{ path }] = JSON.parse(strFromU8(files['brain-dump-notes.json']!)).attachments;
    expect(path).toBe(`attachments/${attachment.id}-.._Café_ 1_2.pdf`);
    expect(files[path]).toEqual(FILE_BYTES);
  });

  it('marks its entries as Unix files, so that unzip keeps their accented names', async () => {
    const { device } = await createDeviceWithAttachment('Café.pdf', true);

    const { bytes } = await device.exportFile('backup');

    const modes = new Set<number>();
    unzipSync(bytes, {
      filter: ({ attrs }) => {
        modes.add(attrs >>> 16);
        return false;
      },
    });
    expect([...modes]).toEqual([0o100644]);
  });

  it('downloads a file that is only in the media store', async () => {
    const { device, attachment } = await createDeviceWithAttachment('Quote.pdf', false);
    const localUri = device.services.files.generatePath('pdf');
    await writeFile(device.services.files, localUri, FILE_BYTES);
    await device.services.mediaStore.put({ localUri, mime: attachment.mime }, 'key');
    await device.write((transaction) =>
      transaction.updateRecord('attachments', attachment.id, { remoteKey: 'key' }),
    );

    const files = unzipSync((await device.exportFile('backup')).bytes);

    expect(files[`attachments/${attachment.id}-Quote.pdf`]).toEqual(FILE_BYTES);
  });

  it('is refused if its files exceed what an import accepts', async () => {
    const { device, attachment } = await createDeviceWithAttachment('Quote.pdf', true);
    await device.write((transaction) =>
      transaction.updateRecord('attachments', attachment.id, {
        sizeBytes: IMPORT_LIMITS.attachmentBytes + 1,
      }),
    );

    await device.exportState.shareExport('backup');

    expect(device.exportState.stage).toEqual({ name: 'tooLarge' });
  });

  it('reports the files that are only on another device', async () => {
    const { device } = await createDeviceWithAttachment('Quote.pdf', false);

    await device.exportFile('backup');

    expect(device.exportState.stage).toEqual({ name: 'shared', missingFileCount: 1 });
  });
});

describe('an export', () => {
  it('reports increasing progress', async () => {
    const ideas = Array.from({ length: 200 }, () => buildIdea());
    const device = await TransferDevice.create({ records: { ideas } });
    const values: number[] = [];
    device.exportStore.subscribe(
      ({ stage }) => stage.name === 'writing' && values.push(stage.progress),
    );

    await device.exportFile('zip');

    expect(values.length).toBeGreaterThan(3);
    expect(values).toEqual([...values].sort());
  });

  it('opens one share sheet when it is started twice', async () => {
    const device = await createDeviceWithIdea();

    await Promise.all([1, 2].map(() => device.exportState.shareExport('zip')));

    expect(device.services.shareOut.sharedFiles).toHaveLength(1);
  });

  it('shares nothing and leaves no file when it is cancelled', async () => {
    const device = await createDeviceWithIdea();

    const exportPromise = device.exportState.shareExport('zip');
    device.exportState.reset();
    await exportPromise;

    expect(device.services.shareOut.sharedFiles).toEqual([]);
    expect(device.services.files.listTemporaryUris()).toEqual([]);
  });

  it('fails and leaves no file when the disk is full', async () => {
    const device = await createDeviceWithIdea();
    device.services.files.writeError = new Error('Simulated full disk');

    await device.exportState.shareExport('zip');

    expect(device.exportState.stage).toEqual({ name: 'failed', kind: 'zip' });
    expect(device.services.files.listTemporaryUris()).toEqual([]);
  });

  it('deletes the file of the previous export', async () => {
    const device = await createDeviceWithIdea();
    await device.exportFile('zip');

    await device.exportFile('ideas.csv');

    expect(device.services.files.listTemporaryUris()).toHaveLength(1);
  });
});
