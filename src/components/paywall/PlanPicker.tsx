import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ButtonRow } from '@/components/ui/ButtonRow';
import { RadioCard } from '@/components/ui/RadioCard';
import { Tag } from '@/components/ui/Tag';
import { paywallStrings } from '@/constants/strings/paywall';
import { SPACING } from '@/constants/theme';
import { useIsWideLayout } from '@/hooks/useIsWideLayout';
import { useStrings } from '@/hooks/useStrings';
import type { Plan, PlanId } from '@/services/billing';

const MONTHS_PER_YEAR = 12;

/** Returns how many per cent less `plan` costs than paying monthly. */
function calculateSaving(plan: Plan, plans: Plan[]): number {
  const monthlyPlan = plans.find(({ id }) => id === 'monthly');
  if (plan.id !== 'yearly' || !monthlyPlan) {
    return 0;
  }
  return Math.floor(100 * (1 - plan.priceMicros / (MONTHS_PER_YEAR * monthlyPlan.priceMicros)));
}

interface PlanPickerProps {
  plans: Plan[];
  selectedId: PlanId;
  onSelect(planId: PlanId): void;
}

export function PlanPicker({ plans, selectedId, onSelect }: PlanPickerProps): ReactNode {
  const strings = useStrings(paywallStrings);
  const isWide = useIsWideLayout();
  const cards = plans.map((plan) => {
    const saving = calculateSaving(plan, plans);
    return (
      <RadioCard
        key={plan.id}
        label={strings.planNames[plan.id]}
        description={strings.prices[plan.id](plan.priceText)}
        isSelected={plan.id === selectedId}
        onPress={() => onSelect(plan.id)}
        trailing={saving > 0 && <Tag color="success" label={strings.saving(saving)} />}
      />
    );
  });

  return (
    <View role="radiogroup" style={styles.plans}>
      {isWide ? <ButtonRow>{cards}</ButtonRow> : cards}
    </View>
  );
}

const styles = StyleSheet.create({
  plans: { gap: SPACING.sm },
});
