import { selectIsPremium } from '@/db/selectors';
import type { FileReader, SourceFile } from '@/services/files';
import { deleteStoredFiles, type IngestionServices } from '@/store/attachments/fileIngestion';
import { findLocalFiles } from '@/store/attachments/localFiles';
import { selectLastSyncedAt } from '@/sync/syncState';
import type { ImportedRecords, NoteLabels } from '@/utils/import/importedRecords';
import { readImportFile } from '@/utils/import/parseImportFile';
import type { Task } from '@/utils/task';

import type { NotebookStore } from '../notebookStore';
import { applyImport } from './applyImport';
import type { ImportPlan, OverflowChoice } from './importPlan';
import {
  createFileOverview,
  createImportReport,
  type FileOverview,
  type ImportReport,
} from './importReport';
import { planImport } from './planImport';

const SILENT = { isSilent: true };

export interface ImportServices extends IngestionServices {
  /** Resolves after one sync, or at once for a guest. It never rejects. */
  syncNow(): Promise<void>;
}

export interface ImportPreview extends FileOverview {
  /** The owner of the notebook that the reports were computed for. */
  ownerId: string | null;
  /** Whether the reports were computed without the free limits. */
  isPremium: boolean;
  reports: Record<OverflowChoice, ImportReport>;
}

/** One picked file from reading to import. It owns the picker's temporary copy until `close`. */
export class ImportSession {
  private constructor(
    private readonly services: ImportServices,
    private readonly notebookStore: NotebookStore,
    private readonly file: SourceFile,
    private readonly records: ImportedRecords,
  ) {}

  /** @throws ImportError if the file cannot be imported. The temporary copy is then deleted. */
  static async open(
    services: ImportServices,
    notebookStore: NotebookStore,
    { file, noteLabels }: { file: SourceFile; noteLabels: NoteLabels },
    task: Task,
  ): Promise<ImportSession> {
    try {
      const records = await withReader(services, file, (reader) =>
        task.run(readImportFile(file.fileName ?? '', reader, noteLabels)),
      );
      return new ImportSession(services, notebookStore, file, records);
    } catch (error) {
      await deleteStoredFiles(services, [{ localUri: file.uri }]);
      throw error;
    }
  }

  /** Changes nothing. */
  async createPreview(task: Task): Promise<ImportPreview> {
    const createReport = async (choice: OverflowChoice): Promise<ImportReport> => {
      const plan = await this.createPlan(choice, task);
      return task.run(createImportReport(plan, plan.skippedRecords), SILENT);
    };
    await this.awaitFirstSync();
    const { ownerId } = this.notebookStore.getState().notebook;
    const isPremium = this.checkIsPremium();
    const leaveOut = await createReport('leaveOut');
    const keepAsThoughts =
      leaveOut.leftOutCounts.idea > 0 ? await createReport('keepAsThoughts') : leaveOut;
    const overview = await task.run(createFileOverview(this.records), SILENT);
    return { ...overview, ownerId, isPremium, reports: { leaveOut, keepAsThoughts } };
  }

  /** Plans again, since the notebook may have changed after the preview. Safe to repeat. */
  async importRecords(choice: OverflowChoice, task: Task): Promise<ImportReport> {
    const { services } = this;
    await this.awaitFirstSync();
    const { notebook, write } = this.notebookStore.getState();
    const plan = await this.createPlan(choice, task);
    const { addedCounts, skippedFiles } = await withReader(services, this.file, (reader) =>
      applyImport(plan, reader, { services, notebook, write }, task),
    );
    const skippedRecords = plan.skippedRecords.concat(skippedFiles);
    return task.run(createImportReport({ ...plan, addedCounts }, skippedRecords), SILENT);
  }

  close(): Promise<void> {
    return deleteStoredFiles(this.services, [{ localUri: this.file.uri }]);
  }

  /** A new device would otherwise import the records that it is about to download. */
  private async awaitFirstSync(): Promise<void> {
    if (selectLastSyncedAt(this.notebookStore.getState().notebook) === null) {
      await this.services.syncNow();
    }
  }

  private checkIsPremium(): boolean {
    return selectIsPremium(this.notebookStore.getState().notebook, this.services.clock.now());
  }

  private async createPlan(overflowChoice: OverflowChoice, task: Task): Promise<ImportPlan> {
    const { notebook } = this.notebookStore.getState();
    await notebook.loadHistory();
    const options = {
      overflowChoice,
      isPremium: this.checkIsPremium(),
      localFileIds: await findLocalFiles(notebook, this.services.files, task),
    };
    return task.run(planImport(this.records, notebook, options), SILENT);
  }
}

async function withReader<Result>(
  { files }: IngestionServices,
  file: SourceFile,
  read: (reader: FileReader) => Promise<Result>,
): Promise<Result> {
  const reader = await files.openReader(file.uri);
  try {
    return await read(reader);
  } finally {
    reader.close();
  }
}
