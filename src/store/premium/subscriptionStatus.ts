import type { NotebookContents } from '@/db/notebookContents';
import { ENTITLEMENT_KEY } from '@/db/selectors';
import type { Services } from '@/services/services';
import type { NotebookStore } from '@/store/notebookStore';
import { hasPremium } from '@domain/entitlement';

export const EXPIRY_CHECK_INTERVAL_MS = 10_000;

/** In "gracePeriod", `expiresAt` has passed and Premium still works. */
export type SubscriptionStatus = 'free' | 'active' | 'gracePeriod' | 'ended';

export function selectSubscriptionStatus(
  notebook: NotebookContents,
  now: number,
): SubscriptionStatus {
  const entitlement = notebook.getValue(ENTITLEMENT_KEY);
  if (entitlement?.plan !== 'premium') {
    return 'free';
  }
  if (!hasPremium(entitlement, now)) {
    return 'ended';
  }
  return now > (entitlement.expiresAt ?? Infinity) ? 'gracePeriod' : 'active';
}

/**
 * Makes the notebook's selectors run again when time alone changes the subscription status. It
 * polls, because one long timer would pause in the background and miss a change of the clock.
 * Returns the function that stops it.
 */
export function watchSubscriptionExpiry(
  { appState, clock }: Pick<Services, 'appState' | 'clock'>,
  notebookStore: NotebookStore,
): () => void {
  const getStatus = (): SubscriptionStatus =>
    selectSubscriptionStatus(notebookStore.getState().notebook, clock.now());
  let lastStatus = getStatus();

  function checkStatus(): void {
    if (getStatus() !== lastStatus) {
      notebookStore.setState(({ revision }) => ({ revision: revision + 1 }));
    }
  }

  const timer = setInterval(checkStatus, EXPIRY_CHECK_INTERVAL_MS);
  const unsubscribers = [
    appState.subscribe(checkStatus),
    notebookStore.subscribe(() => {
      lastStatus = getStatus();
    }),
  ];
  return () => {
    clearInterval(timer);
    unsubscribers.forEach((unsubscribe) => unsubscribe());
  };
}
