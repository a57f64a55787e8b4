import { compact } from 'es-toolkit/array';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Hero } from '@/components/ui/Hero';
import { isUsageCounter, type PaywallReason } from '@/constants/paywall';
import { paywallStrings } from '@/constants/strings/paywall';
import { SPACING } from '@/constants/theme';
import { useEntitlement, useSubscriptionStatus } from '@/hooks/premium/useSubscription';
import { useNotebook } from '@/hooks/useNotebook';
import { useStrings } from '@/hooks/useStrings';
import { FREE_LIMITS } from '@domain/usage';

interface PaywallHeroProps {
  reason: PaywallReason;
  draftTitle: string | undefined;
}

/** Names the reason for the Paywall, with the real count if it is a free limit. */
export function PaywallHero({ reason, draftTitle }: PaywallHeroProps): ReactNode {
  const strings = useStrings(paywallStrings);
  const explanation = useNotebook((notebook) =>
    isUsageCounter(reason)
      ? strings.limitMessages[reason](notebook.getUsage()[reason], FREE_LIMITS[reason])
      : strings.featureMessages[reason],
  );
  const hasEnded = useSubscriptionStatus() === 'ended';
  const endNotice =
    useEntitlement()?.source === 'trial' ? strings.trialEnded : strings.premiumEnded;
  const message = compact([
    hasEnded && endNotice,
    explanation,
    draftTitle && strings.draftKept(draftTitle),
  ]).join(' ');

  return (
    <View style={styles.hero}>
      <Hero
        icon="star-four-points"
        color="premium"
        title={strings.titles[reason]}
        message={message}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { marginBottom: SPACING.sm },
});
