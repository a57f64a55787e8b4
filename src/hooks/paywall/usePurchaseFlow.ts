import { useMutation } from '@tanstack/react-query';
import { useIsFocused, useRouter } from 'expo-router';
import { useEffect, useEffectEvent, useRef } from 'react';

import { useSessionStatus } from '@/hooks/account/useSession';
import { useStores } from '@/hooks/useAppContext';
import type { Billing, Plan } from '@/services/billing';
import type { SubscriptionOutcome } from '@/store/premium/subscriptionStore';

type PurchaseAction = { type: 'purchase'; plan: Plan } | { type: 'restore' };

export interface PurchaseFlow {
  /** Without a session, opens sign-in first and continues after it. */
  start(action: PurchaseAction): void;
  runningAction: PurchaseAction['type'] | null;
  /** The result of the last action. */
  outcome: SubscriptionOutcome | undefined;
}

/** `start` requires `billing`, so render no control for it while `billing` is null. */
export function usePurchaseFlow(billing: Billing | null): PurchaseFlow {
  const router = useRouter();
  const { subscriptionStore } = useStores();
  const isSignedIn = useSessionStatus() === 'signedIn';
  const isFocused = useIsFocused();
  const actionAfterSignIn = useRef<PurchaseAction | null>(null);
  const isRunning = useRef(false);

  const { mutate, isPending, variables, data } = useMutation({
    mutationFn(action: PurchaseAction) {
      const { purchase, restore } = subscriptionStore.getState();
      return action.type === 'purchase' ? purchase(billing!, action.plan) : restore(billing!);
    },
    onSettled() {
      isRunning.current = false;
    },
  });

  function start(action: PurchaseAction): void {
    if (!isSignedIn) {
      actionAfterSignIn.current = action;
      router.navigate('/sign-in');
    } else if (!isRunning.current) {
      isRunning.current = true;
      mutate(action);
    }
  }

  const continueAfterSignIn = useEffectEvent(() => {
    const action = actionAfterSignIn.current;
    actionAfterSignIn.current = null;
    if (action && isSignedIn) {
      start(action);
    }
  });

  useEffect(() => {
    if (isFocused) {
      continueAfterSignIn();
    }
  }, [isFocused]);

  return { start, runningAction: isPending ? variables.type : null, outcome: data };
}
