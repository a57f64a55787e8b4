import { isEqual } from 'es-toolkit/predicate/isEqual';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { Notebook, type LoadStatus } from '@/db/notebook';
import { ENTITLEMENT_KEY, selectIsPremium } from '@/db/selectors';
import { DEVICE_DATABASE_NAME } from '@/db/storageKeys';
import type { Transaction } from '@/db/transaction';
import type { CoreServices } from '@/services/coreServices';
import type { EntitlementService } from '@/services/entitlements';
import { findExceededCounter, type UsageCounter } from '@domain/usage';

const ACTIVE_OWNER_KEY = 'activeOwnerId';

export class FreeLimitError extends Error {
  constructor(readonly counter: UsageCounter) {
    super(`The write would take ${counter} above the free limit`);
    this.name = 'FreeLimitError';
  }
}

export interface NotebookState {
  /** The open notebook. It is mutable, so components read it only inside a selector. */
  notebook: Notebook;
  status: LoadStatus;
  /** Why `status` is "failed". */
  loadError: unknown;
  /** Increases with every change to `notebook`. */
  revision: number;
  /** Opens the notebook that was open last, without waiting for auth or the network. */
  openLastNotebook(): Promise<void>;
  /** Makes `notebook` the open one, now and at the next launch. The previous one stays usable. */
  switchNotebook(notebook: Notebook): Promise<void>;
  /**
   * Stores the changes of `mutate`. Undo and sync call `notebook.transact`, which has no limits.
   * @throws FreeLimitError if the changes take a counter above the free plan's limit.
   */
  write<Result>(mutate: (transaction: Transaction) => Result): Promise<Result>;
  /** Like `write`, for changes that read or count entries or attachments. */
  writeWithHistory<Result>(mutate: (transaction: Transaction) => Result): Promise<Result>;
  /** Replaces the stored entitlement with the server's. Rejects if the server is unreachable. */
  refreshEntitlement(): Promise<void>;
}

export type NotebookStore = StoreApi<NotebookState>;

export function createNotebookStore(
  services: CoreServices & { entitlements: EntitlementService },
): NotebookStore {
  const deviceDatabase = services.storage.openDatabase(DEVICE_DATABASE_NAME);
  let unsubscribe: (() => void) | undefined;

  return createStore<NotebookState>((set, get) => {
    function showNotebook(notebook: Notebook): void {
      unsubscribe?.();
      unsubscribe = notebook.subscribe(() => set({ revision: get().revision + 1 }));
      set({ notebook, status: 'ready', loadError: null, revision: get().revision + 1 });
    }

    return {
      notebook: new Notebook(null, services),
      status: 'loading',
      loadError: null,
      revision: 0,

      async openLastNotebook() {
        set({ status: 'loading' });
        try {
          const storedValues = await deviceDatabase.getMany([ACTIVE_OWNER_KEY]);
          showNotebook(await Notebook.open(storedValues[ACTIVE_OWNER_KEY] || null, services));
        } catch (error) {
          services.logger.logError('Opening the notebook failed', error);
          set({ status: 'failed', loadError: error });
        }
      },

      async switchNotebook(notebook) {
        await deviceDatabase.setMany({ [ACTIVE_OWNER_KEY]: notebook.ownerId ?? '' });
        showNotebook(notebook);
      },

      write(mutate) {
        const { notebook } = get();
        return notebook.transact((transaction) => {
          const result = mutate(transaction);
          const exceededCounter = findExceededCounter(notebook.getUsage(), transaction.getUsage());
          if (exceededCounter && !selectIsPremium(notebook, transaction.now)) {
            throw new FreeLimitError(exceededCounter);
          }
          return result;
        });
      },

      async writeWithHistory(mutate) {
        await get().notebook.loadHistory();
        return get().write(mutate);
      },

      async refreshEntitlement() {
        const { notebook } = get();
        const previous = notebook.getValue(ENTITLEMENT_KEY);
        const entitlement = await services.entitlements.fetchEntitlement(notebook.ownerId);
        if (!isEqual(entitlement, notebook.getValue(ENTITLEMENT_KEY) ?? null)) {
          await notebook.transact((transaction) => {
            // A purchase that was verified during the request is newer than its response.
            if (notebook.getValue(ENTITLEMENT_KEY) === previous) {
              transaction.setValue(ENTITLEMENT_KEY, entitlement);
            }
          });
        }
      },
    };
  });
}
