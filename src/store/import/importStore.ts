import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Pickers } from '@/services/pickers';
import type { NoteLabels } from '@/utils/import/importedRecords';
import { ImportError } from '@/utils/import/importError';
import { Task, TaskCancelledError } from '@/utils/task';

import type { NotebookStore } from '../notebookStore';
import type { OverflowChoice } from './importPlan';
import type { ImportReport } from './importReport';
import { ImportSession, type ImportPreview, type ImportServices } from './importSession';

export type ImportStage =
  | { name: 'start' }
  | { name: 'reading' }
  /** `error` is null if the device failed to deliver the file. */
  | { name: 'unreadable'; error: ImportError | null }
  | { name: 'preview'; preview: ImportPreview }
  | { name: 'importing' }
  | { name: 'interrupted'; cause: 'stopped' | 'failed'; choice: OverflowChoice }
  | { name: 'summary'; report: ImportReport };

export interface ImportState {
  stage: ImportStage;
  fileName: string;
  /** From 0 to 1, in the stages "reading" and "importing". */
  progress: number;
  /** Opens the picker, and reads the picked file into a preview. Never rejects. */
  pickFile(noteLabels: NoteLabels): Promise<void>;
  /** Recomputes a preview that is showing, after the free limits or the notebook changed. */
  refreshPreview(): Promise<void>;
  /** Imports the previewed file, or the rest of it after an interruption. Never rejects. */
  startImport(choice: OverflowChoice): Promise<void>;
  /** Stops the import after its current batch. */
  stopImport(): void;
  /** Discards the picked file and returns to the stage "start". A running import continues. */
  reset(): void;
  /** Like `reset`, but also stops a running import, which then cannot be continued. */
  discardImport(): void;
}

export type ImportStore = StoreApi<ImportState>;

export function createImportStore(
  services: ImportServices & { pickers: Pickers },
  notebookStore: NotebookStore,
): ImportStore {
  let session: ImportSession | null = null;
  let task = new Task();
  let isPickerOpen = false;

  return createStore<ImportState>((set, get) => {
    function startTask(): Task {
      task.cancel();
      task = new Task((progress) => set({ progress }));
      return task;
    }

    function closeSession(): void {
      void session?.close();
      session = null;
    }

    function showReadError(error: unknown): void {
      if (error instanceof TaskCancelledError) {
        return;
      }
      if (!(error instanceof ImportError)) {
        services.logger.logError('Reading the file to import failed', error);
      }
      closeSession();
      set({ stage: { name: 'unreadable', error: error instanceof ImportError ? error : null } });
    }

    return {
      stage: { name: 'start' },
      fileName: '',
      progress: 0,

      async pickFile(noteLabels) {
        if (isPickerOpen) {
          return;
        }
        isPickerOpen = true;
        try {
          const [file] = await services.pickers.pickAnyFile().finally(() => {
            isPickerOpen = false;
          });
          if (file) {
            const readTask = startTask();
            closeSession();
            set({ stage: { name: 'reading' }, fileName: file.fileName ?? '', progress: 0 });
            const source = { file, noteLabels };
            session = await ImportSession.open(services, notebookStore, source, readTask);
            set({ stage: { name: 'preview', preview: await session.createPreview(readTask) } });
          }
        } catch (error) {
          showReadError(error);
        }
      },

      async refreshPreview() {
        if (session && get().stage.name === 'preview') {
          try {
            set({ stage: { name: 'preview', preview: await session.createPreview(startTask()) } });
          } catch (error) {
            showReadError(error);
          }
        }
      },

      async startImport(choice) {
        if (!session || get().stage.name === 'importing') {
          return;
        }
        const importedSession = session;
        set({ stage: { name: 'importing' }, progress: 0 });
        try {
          const report = await session.importRecords(choice, startTask());
          closeSession();
          set({ stage: { name: 'summary', report } });
        } catch (error) {
          if (session !== importedSession) {
            return;
          }
          const isStopped = error instanceof TaskCancelledError;
          if (!isStopped) {
            services.logger.logError('Storing imported records failed', error);
          }
          set({ stage: { name: 'interrupted', cause: isStopped ? 'stopped' : 'failed', choice } });
        }
      },

      stopImport: () => task.cancel(),

      reset() {
        if (get().stage.name !== 'importing') {
          get().discardImport();
        }
      },

      discardImport() {
        task.cancel();
        closeSession();
        set({ stage: { name: 'start' }, fileName: '', progress: 0 });
      },
    };
  });
}
