import { useState, type ReactNode } from 'react';

import { Header } from '@/components/ui/Header';
import { LoadingState } from '@/components/ui/LoadingState';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import type { PaywallReason } from '@/constants/paywall';
import { useServices } from '@/hooks/useAppContext';
import { useIsPremium, useNotebook } from '@/hooks/useNotebook';
import { usePlans } from '@/hooks/usePlans';
import { usePurchaseFlow } from '@/hooks/usePurchaseFlow';
import type { PlanId } from '@/services/billing';
import { canKeepDraftAsThought } from '@/store/ideaDraftThoughts';

import { BenefitList } from './BenefitList';
import { PaywallFooter } from './PaywallFooter';
import { PaywallHero } from './PaywallHero';
import { PaywallSuccess } from './PaywallSuccess';
import { PlanPicker } from './PlanPicker';
import { RestoreButton } from './RestoreButton';

interface PaywallScreenProps {
  reason: PaywallReason;
  draftTitle: string | undefined;
}

export function PaywallScreen({ reason, draftTitle }: PaywallScreenProps): ReactNode {
  const { billing } = useServices();
  const isPremium = useIsPremium();
  const [wasPremiumOnOpening] = useState(isPremium);
  const [selectedPlanId, setSelectedPlanId] = useState<PlanId>('yearly');
  const offer = usePlans(billing);
  const flow = usePurchaseFlow(billing);
  const offersThought = useNotebook(
    (notebook) =>
      reason === 'activeIdeaCount' &&
      draftTitle !== undefined &&
      canKeepDraftAsThought(notebook, draftTitle),
  );
  const selectedPlan = offer.plans.find(({ id }) => id === selectedPlanId) ?? offer.plans[0];

  if (isPremium) {
    return (
      <Screen>
        <PaywallSuccess isNewSubscriber={!wasPremiumOnOpening} hasDraft={Boolean(draftTitle)} />
      </Screen>
    );
  }
  return (
    <Screen>
      <Header leading="close">{billing && <RestoreButton flow={flow} />}</Header>
      <ScrollContent>
        <PaywallHero reason={reason} draftTitle={draftTitle} />
        <BenefitList />
        {offer.status === 'loading' && <LoadingState />}
        {selectedPlan && (
          <PlanPicker
            plans={offer.plans}
            selectedId={selectedPlan.id}
            onSelect={(planId) => !flow.runningAction && setSelectedPlanId(planId)}
          />
        )}
      </ScrollContent>
      <PaywallFooter offer={offer} flow={flow} plan={selectedPlan} offersThought={offersThought} />
    </Screen>
  );
}
