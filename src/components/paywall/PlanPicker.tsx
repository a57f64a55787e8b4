import { useQuery } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { LoadingState } from '@/components/ui/LoadingState';
import { RadioCard } from '@/components/ui/RadioCard';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { commonStrings } from '@/constants/strings/common';
import { paywallStrings } from '@/constants/strings/paywall';
import { SPACING } from '@/constants/theme';
import { useStrings } from '@/hooks/useStrings';
import type { Billing, Plan, PlanId } from '@/services/billing';

const MONTHS_PER_YEAR = 12;

/** Returns how many per cent less `plan` costs than paying monthly. */
function calculateSaving(plan: Plan, plans: Plan[]): number {
  const monthlyPlan = plans.find(({ id }) => id === 'monthly');
  if (plan.id !== 'yearly' || !monthlyPlan) {
    return 0;
  }
  return Math.floor(100 * (1 - plan.priceMicros / (MONTHS_PER_YEAR * monthlyPlan.priceMicros)));
}

export function PlanPicker({ billing }: { billing: Billing }): ReactNode {
  const strings = useStrings(paywallStrings);
  const common = useStrings(commonStrings);
  const [selectedId, setSelectedId] = useState<PlanId>('yearly');
  const plansQuery = useQuery({ queryKey: ['plans'], queryFn: () => billing.getPlans() });
  const plans = plansQuery.data ?? [];
  const selectedPlan = plans.find(({ id }) => id === selectedId) ?? plans[0];

  if (!selectedPlan) {
    return plansQuery.isFetching ? (
      <LoadingState />
    ) : (
      <Banner
        icon="cloud-off-outline"
        color="warning"
        message={strings.plansFailed}
        action={{ label: common.retry, onPress: () => plansQuery.refetch() }}
      />
    );
  }

  const { id, priceText, trialDays } = selectedPlan;
  const price = strings.prices[id](priceText);

  return (
    <>
      <View role="radiogroup" style={styles.plans}>
        {plans.map((plan) => {
          const saving = calculateSaving(plan, plans);
          return (
            <RadioCard
              key={plan.id}
              label={strings.planNames[plan.id]}
              description={strings.prices[plan.id](plan.priceText)}
              isSelected={plan === selectedPlan}
              onPress={() => setSelectedId(plan.id)}
              trailing={saving > 0 && <Tag color="success" label={strings.saving(saving)} />}
            />
          );
        })}
      </View>
      <Text variant="caption" color="textSecondary" align="center">
        {trialDays > 0 ? strings.trialTerms(trialDays, price) : strings.terms(price)}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  plans: { gap: SPACING.sm },
});
