import { useRouter } from 'expo-router';
import { Keyboard } from 'react-native';

import type { PaywallReason, PremiumFeature } from '@/constants/paywall';
import { useIsPremium } from '@/hooks/useNotebook';

/** `draftTitle` names the draft that a free limit kept from being saved. */
type OpenPaywall = (reason: PaywallReason, draftTitle?: string) => void;

interface PremiumGate {
  isPremium: boolean;
  /** Returns whether the user may use `feature`, and opens the Paywall if not. */
  requirePremium(feature: PremiumFeature): boolean;
  openPaywall: OpenPaywall;
}

export function useOpenPaywall(): OpenPaywall {
  const router = useRouter();
  return (reason, draftTitle) => {
    Keyboard.dismiss();
    router.navigate({
      pathname: '/paywall',
      params: { reason, ...(draftTitle && { draftTitle }) },
    });
  };
}

export function usePremiumGate(): PremiumGate {
  const isPremium = useIsPremium();
  const openPaywall = useOpenPaywall();

  function requirePremium(feature: PremiumFeature): boolean {
    if (!isPremium) {
      openPaywall(feature);
    }
    return isPremium;
  }

  return { isPremium, requirePremium, openPaywall };
}
