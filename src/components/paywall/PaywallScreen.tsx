import { useState, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { Header } from '@/components/ui/Header';
import { LoadingState } from '@/components/ui/LoadingState';
import { Screen } from '@/components/ui/Screen';
import { ScreenFooter } from '@/components/ui/ScreenFooter';
import { ScrollContent } from '@/components/ui/ScrollContent';
import type { PaywallReason } from '@/constants/paywall';
import { usePlans } from '@/hooks/paywall/usePlans';
import { usePurchaseFlow } from '@/hooks/paywall/usePurchaseFlow';
import { useSubscriptionStatus } from '@/hooks/premium/useSubscription';
import { useServices } from '@/hooks/useAppContext';
import { useIsWideLayout } from '@/hooks/useIsWideLayout';
import { useNotebook } from '@/hooks/useNotebook';
import type { PlanId } from '@/services/billing';
import { canKeepDraftAsThought } from '@/store/ideas/ideaDraftThoughts';

import { BenefitList } from './BenefitList';
import { PaywallActions } from './PaywallActions';
import { PaywallHero } from './PaywallHero';
import { PaywallSuccess } from './PaywallSuccess';
import { PlanPicker } from './PlanPicker';
import { RestoreButton } from './RestoreButton';

/** The window heights, at a `fontScale` of 1, from which both plans fit above a fixed footer. */
const FIXED_FOOTER_MIN_HEIGHTS = { narrow: 840, wide: 700 };

function useHasFixedFooter(): boolean {
  const { height, fontScale } = useWindowDimensions();
  const minHeight = FIXED_FOOTER_MIN_HEIGHTS[useIsWideLayout() ? 'wide' : 'narrow'];
  return height >= minHeight * fontScale;
}

interface PaywallScreenProps {
  reason: PaywallReason;
  draftTitle: string | undefined;
}

export function PaywallScreen({ reason, draftTitle }: PaywallScreenProps): ReactNode {
  const { billing } = useServices();
  const isWide = useIsWideLayout();
  const hasFixedFooter = useHasFixedFooter();
  // In the grace period Premium still works, and the user can already subscribe again.
  const isActive = useSubscriptionStatus() === 'active';
  const [wasActiveOnOpening] = useState(isActive);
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
  const hasStackedButtons = offersThought && !isWide;
  const hasDraft = Boolean(draftTitle);

  if (isActive) {
    return (
      <Screen>
        <PaywallSuccess isNewSubscriber={!wasActiveOnOpening} hasDraft={hasDraft} />
      </Screen>
    );
  }

  const actions = (
    <PaywallActions
      offer={offer}
      flow={flow}
      plan={selectedPlan}
      hasDraft={hasDraft}
      offersThought={offersThought}
    />
  );

  return (
    <Screen>
      <Header leading="close">{billing && <RestoreButton flow={flow} />}</Header>
      <ScrollContent>
        <PaywallHero reason={reason} draftTitle={draftTitle} isCompact={hasStackedButtons} />
        {hasFixedFooter && <BenefitList />}
        {offer.status === 'loading' && <LoadingState />}
        {selectedPlan && (
          <PlanPicker
            plans={offer.plans}
            selectedId={selectedPlan.id}
            onSelect={(planId) => !flow.runningAction && setSelectedPlanId(planId)}
          />
        )}
        {!hasFixedFooter && (
          <>
            {actions}
            <BenefitList />
          </>
        )}
      </ScrollContent>
      {hasFixedFooter && <ScreenFooter>{actions}</ScreenFooter>}
    </Screen>
  );
}
