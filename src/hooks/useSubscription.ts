import { ENTITLEMENT_KEY } from '@/db/selectors';
import { selectSubscriptionStatus, type SubscriptionStatus } from '@/store/subscriptionStatus';
import { PENDING_PURCHASE_KEY } from '@/store/subscriptionStore';
import type { Entitlement } from '@domain/entitlement';

import { useServices } from './useAppContext';
import { useNotebook } from './useNotebook';

export function useEntitlement(): Entitlement | null {
  return useNotebook((notebook) => notebook.getValue(ENTITLEMENT_KEY) ?? null);
}

export function useSubscriptionStatus(): SubscriptionStatus {
  const { clock } = useServices();
  return useNotebook((notebook) => selectSubscriptionStatus(notebook, clock.now()));
}

/** True from the store's confirmation of a purchase until the server has answered. */
export function useHasUnverifiedReceipt(): boolean {
  return useNotebook((notebook) => Boolean(notebook.getValue(PENDING_PURCHASE_KEY)?.receipt));
}
