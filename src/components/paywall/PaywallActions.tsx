import { compact } from 'es-toolkit/array/compact';
import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Text } from '@/components/ui/Text';
import { commonStrings } from '@/constants/strings/common';
import { paywallStrings } from '@/constants/strings/paywall';
import { subscriptionStrings } from '@/constants/strings/subscription';
import { useSessionStatus } from '@/hooks/account/useSession';
import type { PlanOffer } from '@/hooks/paywall/usePlans';
import type { PurchaseFlow } from '@/hooks/paywall/usePurchaseFlow';
import { useHasUnverifiedReceipt } from '@/hooks/premium/useSubscription';
import { useGoBack } from '@/hooks/useGoBack';
import { useIsWideLayout } from '@/hooks/useIsWideLayout';
import { useStrings } from '@/hooks/useStrings';
import type { Plan } from '@/services/billing';

import { KeepAsThoughtButton } from './KeepAsThoughtButton';
import { LegalLinks } from './LegalLinks';
import { OutcomeBanner } from './OutcomeBanner';

function StatusBanner({ offer, flow }: { offer: PlanOffer; flow: PurchaseFlow }): ReactNode {
  const { unavailable, plansFailed } = useStrings(paywallStrings);
  const { offline } = useStrings(subscriptionStrings);
  const { retry } = useStrings(commonStrings);
  const hasUnverifiedReceipt = useHasUnverifiedReceipt();

  if (flow.runningAction) {
    return null;
  }
  if (hasUnverifiedReceipt) {
    return <OutcomeBanner outcome="verificationPending" />;
  }
  if (offer.status === 'offline') {
    return <Banner icon="cloud-off-outline" color="warning" message={offline} />;
  }
  return (
    <>
      {offer.status === 'unavailable' && (
        <Banner icon="information-outline" color="neutral" message={unavailable} />
      )}
      {offer.status === 'failed' && (
        <Banner
          icon="cloud-off-outline"
          color="warning"
          message={plansFailed}
          action={{ label: retry, onPress: offer.reload }}
        />
      )}
      {flow.outcome && flow.outcome !== 'activated' && <OutcomeBanner outcome={flow.outcome} />}
    </>
  );
}

function PlanTerms({ plan }: { plan: Plan }): ReactNode {
  const { prices, terms, trialTerms } = useStrings(paywallStrings);
  const { signInFirst } = useStrings(subscriptionStrings);
  const isSignedIn = useSessionStatus() === 'signedIn';
  const price = prices[plan.id](plan.priceText);
  const termsText = plan.trialDays > 0 ? trialTerms(plan.trialDays, price) : terms(price);

  return (
    <Text variant="caption" color="textSecondary" align="center">
      {compact([termsText, !isSignedIn && signInFirst]).join(' ')}
    </Text>
  );
}

interface PaywallActionsProps {
  offer: PlanOffer;
  flow: PurchaseFlow;
  /** Undefined until the plans have loaded. */
  plan: Plan | undefined;
  hasDraft: boolean;
  offersThought: boolean;
}

export function PaywallActions({
  offer,
  flow,
  plan,
  hasDraft,
  offersThought,
}: PaywallActionsProps): ReactNode {
  const strings = useStrings(subscriptionStrings);
  const isWide = useIsWideLayout();
  const goBack = useGoBack();
  const hasUnverifiedReceipt = useHasUnverifiedReceipt();

  function getPurchaseLabel(): string {
    if (hasUnverifiedReceipt) {
      return strings.confirmPurchase;
    }
    return plan?.trialDays ? strings.startTrial(plan.trialDays) : strings.subscribe;
  }

  const buttons = compact([
    offer.status === 'unavailable' ? (
      <Button
        key="back"
        label={hasDraft ? strings.backToDraft : strings.continueFree}
        onPress={goBack}
      />
    ) : (
      <Button
        key="purchase"
        label={getPurchaseLabel()}
        isLoading={flow.runningAction === 'purchase'}
        disabled={offer.status !== 'ready' || flow.runningAction === 'restore'}
        onPress={() => flow.start({ type: 'purchase', plan: plan! })}
      />
    ),
    offersThought && <KeepAsThoughtButton key="thought" disabled={flow.runningAction !== null} />,
  ]);

  return (
    <>
      <StatusBanner offer={offer} flow={flow} />
      {isWide ? <ButtonRow>{buttons}</ButtonRow> : buttons}
      {plan && <PlanTerms plan={plan} />}
      <LegalLinks />
    </>
  );
}
