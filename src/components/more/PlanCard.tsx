import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ProgressBar } from '@/components/ui/ProgressBar';
import { SettingsGroup } from '@/components/ui/SettingsGroup';
import { SettingsRow } from '@/components/ui/SettingsRow';
import { Text } from '@/components/ui/Text';
import { moreStrings } from '@/constants/strings/more';
import { SPACING } from '@/constants/theme';
import { usePremiumGate } from '@/hooks/premium/usePremiumGate';
import { useSubscriptionStatus } from '@/hooks/premium/useSubscription';
import { useFormatter } from '@/hooks/useFormatter';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { useNotebook } from '@/hooks/useNotebook';
import { useStrings } from '@/hooks/useStrings';
import { FREE_LIMITS, USAGE_COUNTERS, type UsageCounter } from '@domain/usage';

function UsageMeter({ counter }: { counter: UsageCounter }): ReactNode {
  const label = useStrings(moreStrings).usage[counter];
  const { formatNumber } = useFormatter();
  const count = useNotebook((notebook) => notebook.getUsage()[counter]);
  const limit = FREE_LIMITS[counter];
  const hasLargeText = useHasLargeText();

  return (
    <View style={[styles.meter, hasLargeText && styles.halfWidthMeter]}>
      <Text variant="caption" color="textSecondary" numberOfLines={1}>
        {label}
      </Text>
      <Text variant="secondary" color="textSecondary" style={styles.count}>
        <Text variant="secondaryMedium">{formatNumber(count)}</Text> / {limit}
      </Text>
      <ProgressBar
        label={label}
        progress={count / limit}
        color={count >= limit ? 'warning' : 'primary'}
      />
    </View>
  );
}

/** The current plan and, on the free plan, the usage of each limit. */
export function PlanCard(): ReactNode {
  const router = useRouter();
  const strings = useStrings(moreStrings);
  const { isPremium, openPaywall } = usePremiumGate();
  const status = useSubscriptionStatus();

  return (
    <SettingsGroup>
      <SettingsRow
        icon="star-four-points"
        color="premium"
        label={strings.premium}
        value={strings.planStatuses[status]}
        onPress={() => (status === 'free' ? openPaywall('upgrade') : router.navigate('/premium'))}
      />
      {!isPremium && (
        <View style={styles.meters}>
          {USAGE_COUNTERS.map((counter) => (
            <UsageMeter key={counter} counter={counter} />
          ))}
        </View>
      )}
    </SettingsGroup>
  );
}

const styles = StyleSheet.create({
  meters: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.sm,
    rowGap: SPACING.lg,
    paddingHorizontal: SPACING.md,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.sm,
  },
  meter: { flexGrow: 1, flexBasis: 0, gap: SPACING.xxs },
  halfWidthMeter: { flexBasis: '40%' },
  count: { flexGrow: 1, marginBottom: SPACING.xxs },
});
