import type { Services } from '@/services/services';
import type { Stores } from '@/store/createStores';
import { selectUndoRecordIds } from '@/store/toastStore';

export const SYNC_INTERVAL_MS = 60_000;
/** Lets a burst of edits go out in one run. */
export const WRITE_SYNC_DELAY_MS = 2_000;

/** Starts a sync at each of its occasions, until the returned function is called. */
export function subscribeSyncTriggers(
  { appState, network, pushGateway }: Pick<Services, 'appState' | 'network' | 'pushGateway'>,
  {
    notebookStore,
    syncStore,
    toastStore,
  }: Pick<Stores, 'notebookStore' | 'syncStore' | 'toastStore'>,
): () => void {
  const getPendingRowCount = (): number => notebookStore.getState().notebook.getPendingRowCount();
  let lastPendingRowCount = getPendingRowCount();
  let delayTimer: ReturnType<typeof setTimeout> | undefined;

  function syncNow(): void {
    clearTimeout(delayTimer);
    delayTimer = undefined;
    void syncStore.getState().syncNow();
  }

  function syncSoon(): void {
    if (syncStore.getState().status !== 'stopped') {
      delayTimer ??= setTimeout(syncNow, WRITE_SYNC_DELAY_MS);
    }
  }

  const intervalTimer = setInterval(() => {
    if (appState.isInForeground()) {
      syncNow();
    }
  }, SYNC_INTERVAL_MS);

  const unsubscribers = [
    network.subscribe(syncNow),
    pushGateway?.onMessage(syncNow),
    appState.subscribe((isInForeground) => {
      // Timers stop in the background, so a change that is still waiting goes out at once.
      if (isInForeground || getPendingRowCount() > 0) {
        syncNow();
      }
    }),
    notebookStore.subscribe(() => {
      if (getPendingRowCount() > lastPendingRowCount) {
        syncSoon();
      }
      lastPendingRowCount = getPendingRowCount();
    }),
    toastStore.subscribe((_state, previousState) => {
      if (selectUndoRecordIds(previousState).length > 0) {
        syncSoon();
      }
    }),
  ];

  return () => {
    clearInterval(intervalTimer);
    clearTimeout(delayTimer);
    unsubscribers.forEach((unsubscribe) => unsubscribe?.());
  };
}
