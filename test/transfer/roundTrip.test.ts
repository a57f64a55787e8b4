import { readFileSync } from 'node:fs';

import * as fc from 'fast-check';

import { deleteIdea } from '@/db/ideaRepository';
import { sumCounts } from '@/store/import/importPlan';
import { COLLECTION_NAMES } from '@domain/records';
import { RECORD_SCHEMAS } from '@domain/schemas';

import { buildAttachment, buildEntry, buildIdea } from '../builders';
import { UID } from '../sync/testDevice';
import { createArbitraryNotebook } from './arbitraryNotebook';
import { buildKeepNote, buildTakeout, buildZip } from './importFiles';
import { TransferDevice, type PickedFile } from './transferDevice';

const PROPERTY_OPTIONS = { seed: 20270110, numRuns: 40 };

describe('export followed by import', () => {
  it('reproduces any notebook from a full backup, attachments included', async () => {
    await fc.assert(
      fc.asyncProperty(createArbitraryNotebook(['\r', '\0', '\ud83d']), async (notebook) => {
        const source = await TransferDevice.create(notebook);
        const expectedContents = await source.describeContents();
        fc.pre(Object.values(expectedContents).flat().length > 0);
        const target = await TransferDevice.create();

        await target.importFile(await source.exportFile('backup'));

        expect(await target.describeContents()).toEqual(expectedContents);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('reproduces any ideas from categories.csv and ideas.csv', async () => {
    await fc.assert(
      fc.asyncProperty(createArbitraryNotebook(), async (notebook) => {
        const source = await TransferDevice.create(notebook);
        const { ideas } = await source.describeContents();
        fc.pre(ideas.length > 0);
        const target = await TransferDevice.create();
        const bytes = buildZip({
          'categories.csv': (await source.exportFile('categories.csv')).bytes,
          'ideas.csv': (await source.exportFile('ideas.csv')).bytes,
        });

        await target.importFile({ fileName: 'tables.zip', bytes });

        expect((await target.describeContents()).ideas).toEqual(ideas);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('adds nothing when any backup is imported a second time', async () => {
    await fc.assert(
      fc.asyncProperty(createArbitraryNotebook(), async (notebook) => {
        fc.pre(notebook.records.entries.length > 0);
        const backup = await (await TransferDevice.create(notebook)).exportFile('backup');
        const target = await TransferDevice.create();
        await target.importFile(backup);

        const report = await target.importFile(backup);

        expect(sumCounts(report.addedCounts)).toBe(0);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('leaves any account unchanged when a guest imports its backup and signs in', async () => {
    await fc.assert(
      fc.asyncProperty(createArbitraryNotebook(['\r', '\0']), async (notebook) => {
        fc.pre(notebook.records.entries.length > 0);
        const source = await TransferDevice.create(notebook);
        await source.signIn();
        await source.sync();
        const { sequence } = source.server.getAccount(UID);
        const guest = new TransferDevice(source.server, source.mediaFiles);
        await guest.launch();
        await guest.importFile(await source.exportFile('backup'), 'keepAsThoughts');

        await guest.signIn();
        await guest.sync();

        expect(guest.notebook.getUsage()).toEqual(source.notebook.getUsage());
        for (const collection of ['ideas', 'entries', 'attachments'] as const) {
          const query = { ownerId: UID, collection, afterSequence: sequence, limit: 1 };
          expect(source.server.listChanges(query)).toEqual([]);
          expect(guest.notebook.listRows(collection).filter((row) => row.conflictCopies)).toEqual(
            [],
          );
        }
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('restores an attachment that is itself a ZIP archive', async () => {
    const entry = buildEntry();
    const bytes = buildZip({ 'word/document.xml': '<document/>' });
    const attachment = buildAttachment({ entryId: entry.id, sizeBytes: bytes.length });
    const source = await TransferDevice.create({
      records: { entries: [entry], attachments: [attachment] },
      fileContents: { [attachment.id]: bytes },
    });
    const target = await TransferDevice.create();

    await target.importFile(await source.exportFile('backup'));

    expect(await target.describeContents()).toEqual(await source.describeContents());
  });

  it('recognises records that come back from another notebook', async () => {
    const first = await TransferDevice.create({ records: { ideas: [buildIdea()] } });
    const second = await TransferDevice.create();
    await second.importFile(await first.exportFile('zip'));

    await first.importFile(await second.exportFile('ideas.csv'));

    expect(first.listLiveTitles()).toEqual(['Fix bike']);
  });

  it('leaves exactly 3 ideas on every device after deleting 3 and importing them twice', async () => {
    const phone = await TransferDevice.create();
    const tablet = new TransferDevice(phone.server);
    await tablet.launch();
    await Promise.all([phone.signIn(), tablet.signIn()]);
    const ids = await phone.addIdeas(3);
    const file = await phone.exportFile('zip');
    await phone.write((transaction) => ids.forEach((id) => deleteIdea(transaction, id)));
    await phone.sync();
    await tablet.sync();

    await phone.importFile(file);
    await phone.importFile(file);
    await phone.sync();
    await tablet.sync();

    expect(phone.listLiveTitles().sort()).toEqual(['Idea 0', 'Idea 1', 'Idea 2']);
    expect(tablet.listLiveTitles().sort()).toEqual(['Idea 0', 'Idea 1', 'Idea 2']);
  });
});

describe('an export of format version 1', () => {
  it('opens with all its records', async () => {
    const bytes = readFileSync('test/fixtures/export-version-1.json');
    const device = await TransferDevice.create();

    await device.importFile({ fileName: 'brain-dump-notes.json', bytes });

    expect(await device.describeContents()).toMatchObject({
      categories: [{ name: 'Home', color: 'teal' }],
      ideas: [
        { title: 'Küche 修理 🔧', status: 'completed', completedAt: Date.UTC(2027, 0, 5, 18) },
        {
          title: 'Fix bike',
          note: 'Rear brake\n"Spongy" lever',
          categoryId: { name: 'Home' },
          urgency: 'urgent',
          status: 'active',
          createdAt: Date.UTC(2027, 0, 2, 9),
        },
      ],
      entries: [
        { kind: 'event', text: 'Got a quote', ideaId: { title: 'Fix bike' } },
        { kind: 'thought', text: 'Cycle more in spring', ideaId: null },
      ],
    });
  });
});

describe('a storage failure at any write of an import', () => {
  /** Returns a backup that needs several batches, with records of every collection. */
  async function createBackup(seed: number): Promise<PickedFile> {
    const notebooks = await fc.sample(createArbitraryNotebook(), { seed, numRuns: 12 });
    const source = await TransferDevice.create({
      records: {
        categories: notebooks[0]!.records.categories,
        ideas: notebooks.flatMap(({ records }) => records.ideas),
        entries: notebooks.flatMap(({ records }) => records.entries),
        attachments: notebooks.flatMap(({ records }) => records.attachments),
      },
      fileContents: Object.assign({}, ...notebooks.map(({ fileContents }) => fileContents)),
    });
    return source.exportFile('backup');
  }

  function createTakeout(): PickedFile {
    const notes = Array.from({ length: 20 }, (_, index) =>
      buildKeepNote({
        title: `Note ${index}`,
        textContent: 'long '.repeat(index * 200),
        attachments: [{ filePath: 'photo.png', mimetype: 'image/png' }],
      }),
    );
    return {
      fileName: 'takeout.zip',
      bytes: buildTakeout(notes, { 'photo.png': Uint8Array.of(1) }),
    };
  }

  it.each([
    ['a backup', () => createBackup(7), true],
    ['a Keep archive on the free plan', createTakeout, false],
  ])('loses and duplicates nothing of %s after a restart', async (_, createFile, isPremium) => {
    const file = await createFile();
    const reference = await TransferDevice.create({ isPremium });
    let writeCount = 0;
    reference.services.storage.onWrite = () => void (writeCount += 1);
    await reference.importFile(file, 'keepAsThoughts');
    expect(writeCount).toBeGreaterThan(2);

    for (let failingIndex = 0; failingIndex < writeCount; failingIndex += 1) {
      const device = await TransferDevice.create({ isPremium });
      let writeIndex = 0;
      device.services.storage.onWrite = () => {
        if (writeIndex++ === failingIndex) {
          throw new Error('Simulated storage write failure');
        }
      };
      await device.pickFile(file);
      await device.importState.startImport('keepAsThoughts');
      device.requireStage('interrupted');

      await device.launch();
      await device.importFile(file, 'keepAsThoughts');

      expect(await device.describeContents()).toEqual(await reference.describeContents());
      expect(device.services.files.listDocumentPaths()).toHaveLength(
        reference.services.files.listDocumentPaths().length,
      );
    }
  });
});

describe('imported records', () => {
  it('pass the schemas that the server applies', async () => {
    const note = buildKeepNote({
      title: 'long title '.repeat(50),
      textContent: 'long note '.repeat(2_500),
      isArchived: true,
      labels: [{ name: 'long label '.repeat(5) }],
      attachments: [{ filePath: 'photo.png', mimetype: 'image/png' }],
    });
    const device = await TransferDevice.create();

    await device.importFile({
      fileName: 'takeout.zip',
      bytes: buildTakeout([note], { 'photo.png': Uint8Array.of(1) }),
    });

    for (const collection of COLLECTION_NAMES) {
      const records = device.listLiveRecords(collection);
      expect(records.length).toBeGreaterThan(0);
      expect(RECORD_SCHEMAS[collection].array().safeParse(records).error).toBeUndefined();
    }
  });
});
