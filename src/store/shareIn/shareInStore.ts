import { partition } from 'es-toolkit/array/partition';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { createAttachment, type StoredFile } from '@/db/entryRepository';
import type { NotebookContents } from '@/db/notebookContents';
import type { ValueKey } from '@/db/storageKeys';
import type { Transaction } from '@/db/transaction';
import type { CoreServices } from '@/services/coreServices';
import type { IncomingShare } from '@/services/shareIn';
import {
  deleteStoredFiles,
  ingestFiles,
  type IngestionServices,
} from '@/store/attachments/fileIngestion';
import { createEntryDraft, getEntryDraftKey, type EntryTarget } from '@/store/entries/entryDrafts';
import type { NotebookStore } from '@/store/notebookStore';
import { markPendingFiles } from '@/sync/pendingFiles';
import { joinParagraphs } from '@/utils/joinParagraphs';
import type { FileRefusal } from '@domain/fileRefusal';
import { MAX_LENGTHS } from '@domain/limits';
import type { EntryKind } from '@domain/records';

/** What was shared and has no entry yet. As a draft, it survives an app kill. */
export interface WaitingShare {
  files: StoredFile[];
  /** The text that arrived with the files, such as a photo's caption. */
  text?: string;
}

const SHARE_DRAFT_KEY: ValueKey<WaitingShare> = 'draft/shareIn';
const EMPTY_SHARE: WaitingShare = { files: [] };

export function selectWaitingShare(notebook: NotebookContents): WaitingShare {
  return notebook.getValue(SHARE_DRAFT_KEY) ?? EMPTY_SHARE;
}

export function selectSharedFiles(notebook: NotebookContents): readonly StoredFile[] {
  return selectWaitingShare(notebook).files;
}

/** A share without files is removed. */
function updateWaitingShare(transaction: Transaction, changes: Partial<WaitingShare>): void {
  const share = { ...selectWaitingShare(transaction.committed), ...changes };
  transaction.setValue(SHARE_DRAFT_KEY, share.files.length > 0 ? share : null);
}

/** Replaces the waiting share with the draft of a new entry, apart from all other drafts. */
function moveShareToDraft(transaction: Transaction, target: EntryTarget): void {
  const { files, text } = selectWaitingShare(transaction.committed);
  const draft = createEntryDraft(target, transaction.now);
  const changes = text ? { text } : {};
  transaction.setValue(getEntryDraftKey(target), { ...draft, changes, files });
  transaction.setValue(SHARE_DRAFT_KEY, null);
}

export class SharedTextTooLongError extends Error {
  constructor(entryId: string) {
    super(`The shared text would take the text of entry ${entryId} above MAX_LENGTHS.entryText`);
    this.name = 'SharedTextTooLongError';
  }
}

function moveShareToEntry(transaction: Transaction, entryId: string): void {
  const { files, text: sharedText } = selectWaitingShare(transaction.committed);
  const text = joinParagraphs([transaction.requireRow('entries', entryId).record.text, sharedText]);
  if (text.length > MAX_LENGTHS.entryText) {
    throw new SharedTextTooLongError(entryId);
  }
  transaction.updateRecord('entries', entryId, { text });
  files.forEach((file) => createAttachment(transaction, entryId, file));
  transaction.setValue(SHARE_DRAFT_KEY, null);
}

interface ShareInState {
  copyingFileCount: number;
  refusals: FileRefusal[];
  /** The text of a share whose files were all refused. */
  refusedText: string | null;
  /** Copies the files into the app and adds them to the waiting share. Never rejects. */
  receiveShare(share: IncomingShare): Promise<void>;
  /**
   * Attaches the files to the entry and appends the text. If it rejects, the share keeps waiting.
   * @throws FreeLimitError
   * @throws SharedTextTooLongError
   */
  attachToEntry(entryId: string): Promise<void>;
  moveToEntryDraft(kind: EntryKind): Promise<EntryTarget>;
  /** Discarding the last file also discards the text. */
  discardFiles(localUris: readonly string[]): Promise<void>;
  discardText(): Promise<void>;
  clearRefusals(): void;
}

export type ShareInStore = StoreApi<ShareInState>;

export function createShareInStore(
  services: IngestionServices & Pick<CoreServices, 'generateId'>,
  notebookStore: NotebookStore,
): ShareInStore {
  const { write, writeWithHistory } = notebookStore.getState();

  /** Returns a refusal for each of `files` if the draft cannot be stored. */
  async function addToWaitingShare({ files, text }: WaitingShare): Promise<FileRefusal[]> {
    try {
      await write((transaction) => {
        const earlierShare = selectWaitingShare(transaction.committed);
        updateWaitingShare(transaction, {
          files: [...earlierShare.files, ...files],
          text: joinParagraphs([earlierShare.text, text]),
        });
      });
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
    refusedText: null,

    async receiveShare({ files: sources, text: untrimmedText }) {
      const { notebook } = notebookStore.getState();
      const text = untrimmedText?.trim();
      set((state) => ({ copyingFileCount: state.copyingFileCount + sources.length }));
      const { files, refusals } = await ingestFiles(services, sources, notebook);
      const storageRefusals = await addToWaitingShare({ files, text });
      const isTextRefused = text && selectSharedFiles(notebook).length === 0;
      set((state) => ({
        copyingFileCount: state.copyingFileCount - sources.length,
        refusals: [...state.refusals, ...refusals, ...storageRefusals],
        refusedText: isTextRefused ? text : state.refusedText,
      }));
    },

    attachToEntry: (entryId) =>
      writeWithHistory((transaction) => moveShareToEntry(transaction, entryId)),

    async moveToEntryDraft(kind) {
      const target = { kind, shareId: services.generateId() };
      await write((transaction) => moveShareToDraft(transaction, target));
      return target;
    },

    async discardFiles(localUris) {
      const discardedFiles = await write((transaction) => {
        const [discarded, kept] = partition(selectSharedFiles(transaction.committed), (file) =>
          localUris.includes(file.localUri),
        );
        markPendingFiles(transaction, localUris);
        updateWaitingShare(transaction, { files: kept });
        return discarded;
      });
      await deleteStoredFiles(services, discardedFiles);
    },

    discardText: () => write((transaction) => updateWaitingShare(transaction, { text: '' })),

    clearRefusals: () => set({ refusals: [], refusedText: null }),
  }));
}
