import { ENTITLEMENT_KEY } from '@/db/selectors';
import { useServices } from '@/hooks/useAppContext';
import { useNotebook } from '@/hooks/useNotebook';
import {
  selectSubscriptionStatus,
  type SubscriptionStatus,
} from '@/store/premium/subscriptionStatus';
import { PENDING_PURCHASE_KEY } from '@/store/premium/subscriptionStore';
import type { Entitlement } from '@domain/entitlement';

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
