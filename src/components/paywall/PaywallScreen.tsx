import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import type { PaywallReason } from '@/constants/paywall';
import { paywallStrings } from '@/constants/strings/paywall';
import { useServices } from '@/hooks/useAppContext';
import { useIsPremium } from '@/hooks/useNotebook';
import { useStrings } from '@/hooks/useStrings';

import { BenefitList } from './BenefitList';
import { PaywallHero } from './PaywallHero';
import { PlanPicker } from './PlanPicker';

interface PaywallScreenProps {
  reason: PaywallReason;
  draftTitle: string | undefined;
}

export function PaywallScreen({ reason, draftTitle }: PaywallScreenProps): ReactNode {
  const { billing } = useServices();
  const strings = useStrings(paywallStrings);
  const isPremium = useIsPremium();
  const offer = billing ? (
    <PlanPicker billing={billing} />
  ) : (
    <Banner icon="information-outline" color="neutral" message={strings.unavailable} />
  );

  return (
    <Screen>
      <Header leading="close" />
      <ScrollContent>
        <PaywallHero reason={reason} draftTitle={draftTitle} />
        <BenefitList />
        {!isPremium && offer}
      </ScrollContent>
    </Screen>
  );
}
