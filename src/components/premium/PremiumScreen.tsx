import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { BenefitList } from '@/components/paywall/BenefitList';
import { OutcomeBanner } from '@/components/paywall/OutcomeBanner';
import { RestoreButton } from '@/components/paywall/RestoreButton';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Header } from '@/components/ui/Header';
import { Hero } from '@/components/ui/Hero';
import { Screen } from '@/components/ui/Screen';
import { ScreenFooter } from '@/components/ui/ScreenFooter';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { paywallStrings } from '@/constants/strings/paywall';
import { subscriptionStrings } from '@/constants/strings/subscription';
import { SPACING } from '@/constants/theme';
import { usePurchaseFlow } from '@/hooks/paywall/usePurchaseFlow';
import { useOpenPaywall } from '@/hooks/premium/usePremiumGate';
import { useEntitlement, useSubscriptionStatus } from '@/hooks/premium/useSubscription';
import { useServices } from '@/hooks/useAppContext';
import { useIsWideLayout } from '@/hooks/useIsWideLayout';
import { useStrings } from '@/hooks/useStrings';

import { SubscriptionDetails } from './SubscriptionDetails';

const HERO_STYLES = {
  free: { icon: 'star-four-points-outline', color: 'neutral' },
  active: { icon: 'star-four-points', color: 'premium' },
  gracePeriod: { icon: 'clock-outline', color: 'warning' },
  ended: { icon: 'star-four-points-outline', color: 'neutral' },
} as const;

export function PremiumScreen(): ReactNode {
  const { billing } = useServices();
  const strings = useStrings(subscriptionStrings);
  const { unavailable } = useStrings(paywallStrings);
  const openPaywall = useOpenPaywall();
  const entitlement = useEntitlement();
  const status = useSubscriptionStatus();
  const flow = usePurchaseFlow(billing);
  const isWide = useIsWideLayout();
  const buttons = [
    <Button key="plans" label={strings.seePlans} onPress={() => openPaywall('upgrade')} />,
    <RestoreButton key="restore" flow={flow} />,
  ];

  return (
    <Screen>
      <Header title={strings.title} />
      <ScrollContent style={styles.content}>
        <Hero
          {...HERO_STYLES[status]}
          title={strings.statusTitles[status]}
          message={strings.statusMessages[status]}
        />
        {entitlement && status !== 'free' && (
          <SubscriptionDetails entitlement={entitlement} status={status} />
        )}
        <View>
          <SectionHeader title={strings.included} />
          <BenefitList />
        </View>
      </ScrollContent>
      {(status !== 'active' || flow.outcome) && (
        <ScreenFooter>
          {flow.outcome && <OutcomeBanner outcome={flow.outcome} />}
          {!billing && <Banner icon="information-outline" color="neutral" message={unavailable} />}
          {billing && status !== 'active' && (isWide ? <ButtonRow>{buttons}</ButtonRow> : buttons)}
        </ScreenFooter>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.lg },
});
