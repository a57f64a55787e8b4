import { partition } from 'es-toolkit/array';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { createAttachment, type StoredFile } from '@/db/entryRepository';
import type { NotebookContents } from '@/db/notebookContents';
import type { ValueKey } from '@/db/storageKeys';
import type { Transaction } from '@/db/transaction';
import type { CoreServices } from '@/services/coreServices';
import type { SourceFile } from '@/services/files';
import type { FileRefusal } from '@domain/fileRefusal';
import type { EntryKind } from '@domain/records';

import { createEntryDraft, getEntryDraftKey, type EntryTarget } from './entryDrafts';
import { deleteStoredFiles, ingestFiles, type IngestionServices } from './fileIngestion';
import type { NotebookStore } from './notebookStore';

/** The shared files that have no entry yet. As a draft, they survive an app kill. */
const SHARE_DRAFT_KEY: ValueKey<{ files: StoredFile[] }> = 'draft/shareIn';

const NO_FILES: readonly StoredFile[] = [];

export function selectSharedFiles(notebook: NotebookContents): readonly StoredFile[] {
  return notebook.getValue(SHARE_DRAFT_KEY)?.files ?? NO_FILES;
}

function setSharedFiles(transaction: Transaction, files: StoredFile[]): void {
  transaction.setValue(SHARE_DRAFT_KEY, files.length > 0 ? { files } : null);
}

/** Removes all files from the draft and returns them. */
function takeSharedFiles(transaction: Transaction): StoredFile[] {
  setSharedFiles(transaction, []);
  return [...selectSharedFiles(transaction.committed)];
}

export interface ShareInState {
  copyingFileCount: number;
  refusals: FileRefusal[];
  /** Copies `sources` into the app and adds them to the files that are waiting. Never rejects. */
  receiveFiles(sources: SourceFile[]): Promise<void>;
  /** @throws FreeLimitError, in which case the files keep waiting. */
  attachToEntry(entryId: string): Promise<void>;
  /** Hands the files to the draft of a new entry, apart from all other drafts. */
  moveToEntryDraft(kind: EntryKind): Promise<EntryTarget>;
  discardFiles(localUris: readonly string[]): Promise<void>;
  clearRefusals(): void;
}

export type ShareInStore = StoreApi<ShareInState>;

export function createShareInStore(
  services: IngestionServices & Pick<CoreServices, 'generateId'>,
  notebookStore: NotebookStore,
): ShareInStore {
  function write<Result>(mutate: (transaction: Transaction) => Result): Promise<Result> {
    return notebookStore.getState().write(mutate);
  }

  /** Returns a refusal for each of `files` if the draft cannot be stored. */
  async function addToDraft(files: StoredFile[]): Promise<FileRefusal[]> {
    try {
      await write((transaction) =>
        setSharedFiles(transaction, [...selectSharedFiles(transaction.committed), ...files]),
      );
      return [];
    } catch (error) {
      services.logger.logError('Storing the shared files failed', error);
      await deleteStoredFiles(services, files);
      return files.map(({ fileName }) => ({ reason: 'unreadable', fileName }));
    }
  }

  return createStore<ShareInState>((set) => ({
    copyingFileCount: 0,
    refusals: [],

    async receiveFiles(sources) {
      set((state) => ({ copyingFileCount: state.copyingFileCount + sources.length }));
      const { files, refusals } = await ingestFiles(services, sources);
      const storageRefusals = await addToDraft(files);
      set((state) => ({
        copyingFileCount: state.copyingFileCount - sources.length,
        refusals: [...state.refusals, ...refusals, ...storageRefusals],
      }));
    },

    attachToEntry: (entryId) =>
      notebookStore.getState().writeWithHistory((transaction) => {
        for (const file of takeSharedFiles(transaction)) {
          createAttachment(transaction, entryId, file);
        }
      }),

    moveToEntryDraft: (kind) =>
      write((transaction) => {
        const target = { kind, shareId: services.generateId() };
        const draft = createEntryDraft(target, transaction.now);
        const files = takeSharedFiles(transaction);
        transaction.setValue(getEntryDraftKey(target), { ...draft, files });
        return target;
      }),

    async discardFiles(localUris) {
      const discardedFiles = await write((transaction) => {
        const [discarded, kept] = partition(selectSharedFiles(transaction.committed), (file) =>
          localUris.includes(file.localUri),
        );
        setSharedFiles(transaction, kept);
        return discarded;
      });
      await deleteStoredFiles(services, discardedFiles);
    },

    clearRefusals: () => set({ refusals: [] }),
  }));
}
