import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ShareOut } from '@/services/shareOut';
import { deleteStoredFiles } from '@/store/attachments/fileIngestion';
import { Task, TaskCancelledError } from '@/utils/task';

import type { NotebookStore } from '../notebookStore';
import { BackupTooLargeError, createExportFile, type ExportServices } from './createExportFile';
import type { ExportKind } from './writeExport';

export type ExportStage =
  | { name: 'idle' }
  | { name: 'writing'; kind: ExportKind; progress: number }
  | { name: 'sharing' }
  | { name: 'shared'; missingFileCount: number }
  | { name: 'tooLarge' }
  | { name: 'failed'; kind: ExportKind };

export interface ExportState {
  stage: ExportStage;
  /** Writes the file and opens the share sheet. Does nothing during another export. Never rejects. */
  shareExport(kind: ExportKind): Promise<void>;
  /** Cancels an export that is being written, and returns to the stage "idle". */
  reset(): void;
}

export type ExportStore = StoreApi<ExportState>;

export function createExportStore(
  services: ExportServices & { shareOut: ShareOut },
  notebookStore: NotebookStore,
): ExportStore {
  let task = new Task();
  /** Kept until the next export: on Android the receiving app reads it after the sheet closes. */
  let lastSharedUri: string | null = null;

  return createStore<ExportState>((set, get) => ({
    stage: { name: 'idle' },

    async shareExport(kind) {
      if (['writing', 'sharing'].includes(get().stage.name)) {
        return;
      }
      const exportTask = new Task((progress) =>
        set({ stage: { name: 'writing', kind, progress } }),
      );
      task = exportTask;
      set({ stage: { name: 'writing', kind, progress: 0 } });
      try {
        await deleteStoredFiles(services, lastSharedUri ? [{ localUri: lastSharedUri }] : []);
        const { notebook } = notebookStore.getState();
        const { missingFileCount, ...file } = await createExportFile(
          services,
          notebook,
          kind,
          exportTask,
        );
        lastSharedUri = file.uri;
        await exportTask.pause();
        set({ stage: { name: 'sharing' } });
        await services.shareOut.shareFile(file);
        set({ stage: { name: 'shared', missingFileCount } });
      } catch (error) {
        if (error instanceof BackupTooLargeError) {
          set({ stage: { name: 'tooLarge' } });
        } else if (!(error instanceof TaskCancelledError)) {
          services.logger.logError(`Exporting "${kind}" failed`, error);
          set({ stage: { name: 'failed', kind } });
        }
      }
    },

    reset() {
      task.cancel();
      set({ stage: { name: 'idle' } });
    },
  }));
}
