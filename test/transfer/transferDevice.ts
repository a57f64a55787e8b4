import { sortBy } from 'es-toolkit/array';

import { noteLabels } from '@/constants/strings/noteLabels';
import { selectCategory, selectIdea } from '@/db/selectors';
import { writeFile } from '@/services/files';
import { createExportStore } from '@/store/export/exportStore';
import type { ExportKind } from '@/store/export/writeExport';
import type { OverflowChoice } from '@/store/import/importPlan';
import { createImportStore, type ImportStage } from '@/store/import/importStore';
import type { CollectionName } from '@domain/records';

import { seedNotebook, type SeedRecords } from '../seedNotebook';
import { TestDevice, UID } from '../sync/testDevice';

export interface PickedFile {
  fileName: string;
  bytes: Uint8Array;
}

interface DeviceOptions {
  records?: SeedRecords;
  /** The file of each attachment that has one on this device, by attachment id. */
  fileContents?: Record<string, Uint8Array>;
  isPremium?: boolean;
}

/** A `TestDevice` that exports and imports through the stores, as the screens do. */
export class TransferDevice extends TestDevice {
  importStore = this.createImportStore();
  exportStore = this.createExportStore();

  static async create({ records, fileContents = {}, isPremium = true }: DeviceOptions = {}) {
    const device = new TransferDevice();
    await seedNotebook(device.services, records);
    await device.launch();
    for (const [id, bytes] of Object.entries(fileContents)) {
      const localUri = device.services.files.generatePath('bin');
      await writeFile(device.services.files, localUri, bytes);
      await device.write((transaction) =>
        transaction.putRow('attachments', {
          ...transaction.requireRow('attachments', id),
          localUri,
        }),
      );
    }
    if (isPremium) {
      await device.subscribe();
    }
    return device;
  }

  get importState() {
    return this.importStore.getState();
  }

  get exportState() {
    return this.exportStore.getState();
  }

  override async launch() {
    await super.launch();
    this.importStore = this.createImportStore();
    this.exportStore = this.createExportStore();
  }

  async subscribe() {
    this.server.premiumUids.add(UID);
    await this.stores.notebookStore.getState().refreshEntitlement();
  }

  async exportFile(kind: ExportKind) {
    const { sharedFiles } = this.services.shareOut;
    const sharedFileCount = sharedFiles.length;
    await this.exportState.shareExport(kind);
    expect(sharedFiles).toHaveLength(sharedFileCount + 1);
    return sharedFiles.at(-1)!;
  }

  async pickFile({ fileName, bytes }: PickedFile) {
    this.services.pickers.enqueue([{ fileName, bytes, mime: null }]);
    await this.importState.pickFile(noteLabels.en);
  }

  async importFile(file: PickedFile, choice: OverflowChoice = 'leaveOut') {
    await this.pickFile(file);
    await this.importState.startImport(choice);
    return this.requireStage('summary').report;
  }

  requireStage<Name extends ImportStage['name']>(name: Name) {
    expect(this.importState.stage).toMatchObject({ name });
    return this.importState.stage as Extract<ImportStage, { name: Name }>;
  }

  listLiveRecords<C extends CollectionName>(collection: C) {
    return this.notebook
      .listRows(collection)
      .map((row) => row.record)
      .filter((record) => !record.deleted);
  }

  listLiveTitles() {
    return this.listLiveRecords('ideas').map((idea) => idea.title);
  }

  /** Returns the live contents without ids, so that the notebooks of two devices compare. */
  async describeContents() {
    const { notebook } = this;
    const identity = { id: null, ownerId: null, importKey: null };
    const describeCategory = (id: string | null) => {
      const category = selectCategory(notebook, id);
      return category && { ...category, ...identity };
    };
    const describeIdea = (id: string | null) => {
      const idea = selectIdea(notebook, id);
      return idea && { ...idea, ...identity, categoryId: describeCategory(idea.categoryId) };
    };
    const describeAttachments = (entryId: string) =>
      Promise.all(
        notebook.indexes.attachmentsByEntry.get(entryId).map(async ({ record, localUri }) => ({
          ...record,
          ...identity,
          entryId: null,
          bytes:
            localUri && Buffer.from(await this.services.files.readBytes(localUri)).toString('hex'),
        })),
      );
    const sortByContent = <Item extends object>(items: Item[]) =>
      sortBy(items, [(item) => JSON.stringify(item, listSortedKeys(item))]);
    const entries = this.listLiveRecords('entries').map(async (entry) => ({
      ...entry,
      ...identity,
      ideaId: describeIdea(entry.ideaId),
      attachments: sortByContent(await describeAttachments(entry.id)),
    }));
    return {
      categories: sortByContent(
        this.listLiveRecords('categories').map(({ id }) => describeCategory(id)!),
      ),
      ideas: sortByContent(this.listLiveRecords('ideas').map(({ id }) => describeIdea(id)!)),
      entries: sortByContent(await Promise.all(entries)),
    };
  }

  private createImportStore() {
    const { syncNow } = this.syncState;
    return createImportStore({ ...this.services, syncNow }, this.stores.notebookStore);
  }

  private createExportStore() {
    const { downloadAttachment } = this.syncState;
    return createExportStore({ ...this.services, downloadAttachment }, this.stores.notebookStore);
  }
}

function listSortedKeys(item: object): string[] {
  return Object.keys(item).sort();
}
