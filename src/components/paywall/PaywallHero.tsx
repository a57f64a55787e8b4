import { compact } from 'es-toolkit/array/compact';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Hero } from '@/components/ui/Hero';
import { isUsageCounter, type PaywallReason } from '@/constants/paywall';
import { paywallStrings } from '@/constants/strings/paywall';
import { SPACING } from '@/constants/theme';
import { useEntitlement, useSubscriptionStatus } from '@/hooks/premium/useSubscription';
import { useNotebook } from '@/hooks/useNotebook';
import { useStrings } from '@/hooks/useStrings';
import { splitAtWord } from '@/utils/textLimits';
import { FREE_LIMITS, type UsageCounter } from '@domain/usage';

/** A longer draft title would push the plans out of view. */
const MAX_QUOTED_TITLE_LENGTH = 32;

function shortenTitle(title: string): string {
  const [head, tail] = splitAtWord(title, MAX_QUOTED_TITLE_LENGTH);
  return tail === '' ? head : `${head}…`;
}

/** States `count`, and how many records to complete or delete so that one more fits the limit. */
function describeLimit(
  counter: UsageCounter,
  count: number,
  strings: typeof paywallStrings.en,
): string {
  const limit = FREE_LIMITS[counter];
  const excessCount = count + 1 - limit;
  return compact([
    strings.limitMessages[counter](count, limit),
    excessCount > 0 && strings.freeAlternatives[counter](excessCount),
  ]).join(' ');
}

interface PaywallHeroProps {
  reason: PaywallReason;
  draftTitle: string | undefined;
  isCompact: boolean;
}

/** Names the reason for the Paywall, with the real count if it is a free limit. */
export function PaywallHero({ reason, draftTitle, isCompact }: PaywallHeroProps): ReactNode {
  const strings = useStrings(paywallStrings);
  const explanation = useNotebook((notebook) =>
    isUsageCounter(reason)
      ? describeLimit(reason, notebook.getUsage()[reason], strings)
      : strings.featureMessages[reason],
  );
  const hasEnded = useSubscriptionStatus() === 'ended';
  const endNotice =
    useEntitlement()?.source === 'trial' ? strings.trialEnded : strings.premiumEnded;
  const message = compact([
    hasEnded && endNotice,
    explanation,
    draftTitle && strings.draftKept(shortenTitle(draftTitle)),
  ]).join(' ');

  return (
    <View style={styles.hero}>
      <Hero
        icon="star-four-points"
        color="premium"
        title={strings.titles[reason]}
        message={message}
        isCompact={isCompact}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { marginBottom: SPACING.sm },
});
