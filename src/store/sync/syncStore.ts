import { Mutex } from 'es-toolkit/promise/mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { Notebook } from '@/db/notebook';
import type { NetworkStatus } from '@/services/network';
import { isRemoteError, RemoteError } from '@/services/remoteDatabase';
import type { NotebookStore } from '@/store/notebookStore';
import { selectUndoRecordIds, type ToastStore } from '@/store/toastStore';
import { promoteQueuedDrafts } from '@/sync/drafts';
import { redirectDrafts } from '@/sync/duplicates/references';
import { eraseRecords, type RecordReference } from '@/sync/erasure';
import { copyGuestRows, finishGuestMerge } from '@/sync/guestMerge';
import { downloadFile, removeErasedFiles } from '@/sync/media';
import { listExpiredRecords } from '@/sync/retention';
import { synchronizeNotebook } from '@/sync/synchronize';
import type { SyncEngineServices, SyncProgress, SyncRun } from '@/sync/syncRun';
import { runExclusively } from '@/utils/runExclusively';

/**
 * - "stopped": a guest, or an account without a session.
 * - "unreachable": the device is online, but the server did not answer.
 * - "failed": the server refused the session, or storage failed.
 */
export type SyncStatus = 'stopped' | 'idle' | 'syncing' | 'offline' | 'unreachable' | 'failed';

export interface SyncStoreState {
  status: SyncStatus;
  /** Set during a bulk upload and a first download. */
  progress: SyncProgress | null;
  transferringAttachmentIds: ReadonlySet<string>;
  /** Merges the guest's notebook into that of `uid` and opens it. It is safe to repeat. */
  openAccountNotebook(uid: string): Promise<void>;
  /** Binds sync to the open notebook, whose owner must be the signed-in user, and syncs. */
  start(): void;
  /** Resolves once the current run, if any, has ended. */
  stop(): Promise<void>;
  /** Resolves after a run that began after the call. It never rejects: see `status`. */
  syncNow(): Promise<void>;
  /** Reports a refused or unauthenticated request. Returns the unsubscribe function. */
  subscribeToRefusals(listener: () => void): () => void;
  /** Deletes records for good, with their children and files. */
  eraseRecords(references: readonly RecordReference[]): Promise<void>;
  /** Erases a guest's records whose retention period is over. Sync does so for an account. */
  eraseExpiredGuestRecords(): Promise<void>;
  /**
   * Returns the attachment's `localUri`, downloading the file first if necessary.
   * @throws FileNotUploadedError
   */
  downloadAttachment(id: string): Promise<string>;
}

export type SyncStore = StoreApi<SyncStoreState>;

/** The time from one `start` to the next `stop`. */
interface Binding {
  notebook: Notebook;
  ownerId: string;
  isGuestMergeFinished: boolean;
}

class SyncStoppedError extends Error {}

export function createSyncStore(
  services: SyncEngineServices & { network: NetworkStatus },
  { notebookStore, toastStore }: { notebookStore: NotebookStore; toastStore: ToastStore },
): SyncStore {
  const mutex = new Mutex();
  const refusalListeners = new Set<() => void>();
  const downloadsById = new Map<string, Promise<string>>();
  let activeBinding: Binding | null = null;
  let queuedRun: Promise<void> | null = null;

  const getNotebook = (): Notebook => notebookStore.getState().notebook;
  const isActive = (binding: Binding): boolean =>
    binding === activeBinding && binding.notebook === getNotebook();
  const notifyRefusal = (): void => refusalListeners.forEach((listener) => listener());

  return createStore<SyncStoreState>((set, get) => {
    function setTransferring(id: string, isTransferring: boolean): void {
      const otherIds = [...get().transferringAttachmentIds].filter((otherId) => otherId !== id);
      set({ transferringAttachmentIds: new Set(isTransferring ? [...otherIds, id] : otherIds) });
    }

    function createRun(binding: Binding): SyncRun {
      return {
        services,
        notebook: binding.notebook,
        ownerId: binding.ownerId,
        isHeldBack: (id) => selectUndoRecordIds(toastStore.getState()).includes(id),
        throwIfStopped() {
          if (!isActive(binding)) {
            throw new SyncStoppedError();
          }
        },
        onProgress: (progress) => set({ progress }),
        onUpload: setTransferring,
        onRefusal: notifyRefusal,
        onEditInFlight: () => void get().syncNow(),
      };
    }

    async function runSync(binding: Binding): Promise<SyncStatus> {
      const { notebook } = binding;
      // A crash can interrupt a merge after the account's notebook has become the open one.
      if (!binding.isGuestMergeFinished) {
        await finishGuestMerge(await Notebook.open(null, services), notebook);
        // In a later run, an open editor could be about to write to the draft's key.
        await notebook.transact(redirectDrafts);
        await notebook.transact(promoteQueuedDrafts);
        binding.isGuestMergeFinished = true;
      }
      const run = createRun(binding);
      run.throwIfStopped();
      if (!services.network.isOnline()) {
        return 'offline';
      }
      set({ status: 'syncing' });
      const [refresh] = await Promise.allSettled([notebookStore.getState().refreshEntitlement()]);
      await synchronizeNotebook(run);
      if (refresh.status === 'rejected') {
        services.logger.logError('Refreshing the entitlement failed', refresh.reason);
      }
      return 'idle';
    }

    function handleFailure(error: unknown): SyncStatus {
      if (isRemoteError(error, 'unreachable')) {
        return services.network.isOnline() ? 'unreachable' : 'offline';
      }
      if (error instanceof RemoteError) {
        notifyRefusal();
      } else if (!(error instanceof SyncStoppedError)) {
        services.logger.logError('Sync failed', error);
      }
      return 'failed';
    }

    async function runQueuedSync(): Promise<void> {
      queuedRun = null;
      const binding = activeBinding;
      if (binding && isActive(binding)) {
        const status = await runSync(binding).catch(handleFailure);
        set(isActive(binding) ? { status, progress: null } : { progress: null });
      }
    }

    return {
      status: 'stopped',
      progress: null,
      transferringAttachmentIds: new Set(),

      openAccountNotebook: (uid) =>
        runExclusively(mutex, async () => {
          const previous = getNotebook();
          if (previous.ownerId === uid) {
            return;
          }
          const account = await Notebook.open(uid, services);
          const guest = previous.ownerId === null ? previous : await Notebook.open(null, services);
          // The guest's notebook stays open and writable during this first, long copy.
          await copyGuestRows(guest, account);
          await notebookStore.getState().switchNotebook(account);
          await previous.close();
          await finishGuestMerge(guest, account);
        }),

      start() {
        const notebook = getNotebook();
        if (notebook.ownerId === null || activeBinding?.notebook === notebook) {
          return;
        }
        activeBinding = { notebook, ownerId: notebook.ownerId, isGuestMergeFinished: false };
        set({ status: services.network.isOnline() ? 'syncing' : 'offline' });
        void get().syncNow();
        services.pushGateway?.register().catch((error: unknown) => {
          services.logger.logError('Registering for push messages failed', error);
        });
      },

      stop() {
        activeBinding = null;
        set({ status: 'stopped', progress: null });
        return runExclusively(mutex, async () => {});
      },

      syncNow() {
        queuedRun ??= runExclusively(mutex, runQueuedSync);
        return queuedRun;
      },

      subscribeToRefusals(listener) {
        refusalListeners.add(listener);
        return () => refusalListeners.delete(listener);
      },

      async eraseRecords(references) {
        const notebook = getNotebook();
        await eraseRecords(notebook, references);
        // An account's files go in the sync run that confirms the erasure.
        if (notebook.ownerId === null) {
          await removeErasedFiles(services, notebook);
        }
      },

      async eraseExpiredGuestRecords() {
        const notebook = getNotebook();
        if (notebook.ownerId !== null) {
          return;
        }
        await notebook.loadHistory();
        const references = await listExpiredRecords(notebook, services.clock.now());
        if (notebook === getNotebook()) {
          await get().eraseRecords(references);
        }
      },

      downloadAttachment(id) {
        let download = downloadsById.get(id);
        if (!download) {
          setTransferring(id, true);
          download = downloadFile(services, getNotebook(), id).finally(() => {
            downloadsById.delete(id);
            setTransferring(id, false);
          });
          downloadsById.set(id, download);
        }
        return download;
      },
    };
  });
}
