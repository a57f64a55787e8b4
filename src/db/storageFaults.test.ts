import * as fc from 'fast-check';

import { COLLECTION_NAMES } from '@domain/records';
import { buildEntry, buildIdea } from '@test/builders';
import { createFakeCoreServices } from '@test/fakes/coreServices';

import { ensureCategory } from './categoryRepository';
import { createEntry } from './entryRepository';
import { createIdea, deleteIdeaWithEntries, restoreIdea, setIdeaStatus } from './ideaRepository';
import { Notebook } from './notebook';
import type { Transaction } from './transaction';

const SAVES = {
  createIdea(transaction: Transaction, text: string) {
    const categoryId = ensureCategory(transaction, text).id;
    createIdea(transaction, buildIdea({ title: text, categoryId }));
  },
  createEntry: (transaction: Transaction, text: string, ideaId: string) =>
    createEntry(transaction, buildEntry({ text, ideaId })),
  editIdea: (transaction: Transaction, note: string, ideaId: string) =>
    transaction.updateRecord('ideas', ideaId, { note }),
  completeIdea: (transaction: Transaction, _: string, ideaId: string) =>
    setIdeaStatus(transaction, ideaId, 'completed'),
  deleteIdea: (transaction: Transaction, _: string, ideaId: string) =>
    deleteIdeaWithEntries(transaction, ideaId),
  restoreIdea: (transaction: Transaction, _: string, ideaId: string) =>
    restoreIdea(transaction, ideaId),
};

type SaveName = keyof typeof SAVES;

async function openNotebook(services: ReturnType<typeof createFakeCoreServices>) {
  const notebook = await Notebook.open(null, services);
  await notebook.loadHistory();
  return notebook;
}

/** Runs the saves with one failing storage write. Returns the records after a restart, without ids. */
async function runSaves(saveNames: SaveName[], failingWriteIndex: number) {
  const services = createFakeCoreServices();
  services.clock.freezeAt(1000);
  let writeIndex = 0;
  services.storage.onWrite = () => {
    if (writeIndex++ === failingWriteIndex) {
      throw new Error('Simulated storage write failure');
    }
  };

  let notebook = await openNotebook(services);
  for (const [index, saveName] of ['createIdea' as const, ...saveNames].entries()) {
    const ideaId = notebook.listRows('ideas')[0]?.record.id ?? '';
    const save = (transaction: Transaction) =>
      SAVES[saveName](transaction, `Text ${index}`, ideaId);
    await notebook.transact(save).catch(async () => {
      // The user restarts the app and saves again.
      notebook = await openNotebook(services);
      await notebook.transact(save);
    });
  }
  notebook = await openNotebook(services);
  return COLLECTION_NAMES.flatMap((collection) =>
    notebook
      .listRows(collection)
      .map(({ record }) => ({ ...record, id: '', categoryId: '', ideaId: '' })),
  );
}

it('loses and duplicates nothing when any one write fails and the save is repeated', async () => {
  const saveName = fc.constantFrom(...(Object.keys(SAVES) as SaveName[]));
  await fc.assert(
    fc.asyncProperty(fc.array(saveName, { maxLength: 8 }), async (saveNames) => {
      const expectedRecords = await runSaves(saveNames, -1);
      // One write per save, plus the first idea and the format version.
      for (let writeIndex = 0; writeIndex < saveNames.length + 2; writeIndex += 1) {
        expect(await runSaves(saveNames, writeIndex)).toEqual(expectedRecords);
      }
    }),
    { seed: 1, numRuns: 25 },
  );
});
