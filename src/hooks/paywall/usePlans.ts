import { useQuery } from '@tanstack/react-query';

import { useEntitlement } from '@/hooks/premium/useSubscription';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { Billing, Plan } from '@/services/billing';

export interface PlanOffer {
  status: 'unavailable' | 'offline' | 'loading' | 'failed' | 'ready';
  /** Not empty while `status` is "ready". */
  plans: Plan[];
  reload(): void;
}

/** Loads the store's plans. An account that has had Premium is offered no trial. */
export function usePlans(billing: Billing | null): PlanOffer {
  const isOnline = useIsOnline();
  const hasHadPremium = useEntitlement() !== null;
  const { data, isFetching, isError, refetch } = useQuery({
    queryKey: ['plans'],
    queryFn: () => billing!.getPlans(),
    enabled: billing !== null && isOnline,
  });
  const plans = (data ?? []).map((plan) => (hasHadPremium ? { ...plan, trialDays: 0 } : plan));

  function getStatus(): PlanOffer['status'] {
    if (!billing) {
      return 'unavailable';
    }
    if (!isOnline) {
      return 'offline';
    }
    if (data) {
      return plans.length > 0 ? 'ready' : 'unavailable';
    }
    return isError && !isFetching ? 'failed' : 'loading';
  }

  return { status: getStatus(), plans, reload: () => void refetch() };
}
