import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import type { PremiumFeature } from '@/constants/paywall';
import { attachmentStrings } from '@/constants/strings/attachments';
import { paywallStrings } from '@/constants/strings/paywall';
import { usePremiumGate } from '@/hooks/premium/usePremiumGate';
import { useStrings } from '@/hooks/useStrings';

interface PremiumGateProps {
  feature: PremiumFeature;
  children: ReactNode;
}

/** Renders `children` for a subscriber, and a lock after a deep link or when Premium lapses. */
export function PremiumGate({ feature, children }: PremiumGateProps): ReactNode {
  const { titles, featureMessages } = useStrings(paywallStrings);
  const { seePremium } = useStrings(attachmentStrings);
  const { isPremium, openPaywall } = usePremiumGate();

  if (isPremium) {
    return children;
  }
  return (
    <EmptyState
      icon="lock"
      color="premium"
      title={titles[feature]}
      message={featureMessages[feature]}
    >
      <Button label={seePremium} onPress={() => openPaywall(feature)} />
    </EmptyState>
  );
}
