import { useEffect, useEffectEvent } from 'react';

import { subscriptionStrings } from '@/constants/strings/subscription';
import { useSessionStatus } from '@/hooks/account/useSession';
import { useServices, useStores } from '@/hooks/useAppContext';
import { useAppForeground } from '@/hooks/useAppForeground';
import { useDialog } from '@/hooks/useDialog';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useStrings } from '@/hooks/useStrings';
import { useToast } from '@/hooks/useToast';
import { watchSubscriptionExpiry } from '@/store/premium/subscriptionStatus';

import { useSubscriptionStatus } from './useSubscription';

/** Applies expiry and renewals, and completes a purchase whose verification was interrupted. */
export function useSubscriptionEffects(): void {
  const { appState, billing, clock } = useServices();
  const { notebookStore, subscriptionStore } = useStores();
  const strings = useStrings(subscriptionStrings);
  const { showToast } = useToast();
  const { showAlert } = useDialog();
  const status = useSubscriptionStatus();
  const isSignedIn = useSessionStatus() === 'signedIn';
  const canVerify = useIsOnline() && isSignedIn;

  async function reconcileWithStore(): Promise<void> {
    if (!billing || !canVerify) {
      return;
    }
    const outcome = await subscriptionStore.getState().resumePurchase(billing);
    if (outcome === 'activated') {
      showToast(strings.outcomes.activated);
    } else if (outcome !== null && outcome !== 'verificationPending') {
      void showAlert({ title: strings.refusedTitle, message: strings.outcomes[outcome] });
    }
    await subscriptionStore.getState().checkRenewal(billing);
  }

  const reconcileOnChange = useEffectEvent(() => void reconcileWithStore());
  useEffect(() => reconcileOnChange(), [canVerify, status]);
  useAppForeground(() => void reconcileWithStore());

  useEffect(
    () => watchSubscriptionExpiry({ appState, clock }, notebookStore),
    [appState, clock, notebookStore],
  );

  // `checkRenewal` fetches a renewal that arrives offline or without a session.
  useEffect(() => {
    if (canVerify) {
      return billing?.onEntitlementChange(subscriptionStore.getState().applyRenewal);
    }
    return undefined;
  }, [billing, canVerify, subscriptionStore]);
}
