import { useMutation, useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { useServices, useStores } from '@/hooks/useAppContext';

import { readPlanOverride, writePlanOverride, type PlanOverride } from '../../planOverride';
import { DevChoice, DevSection, DevText } from '../controls';

const PLAN_OPTIONS: PlanOverride[] = ['server', 'free', 'premium'];

export const sortOrder = 20;

export default function PlanSection(): ReactElement {
  const { storage } = useServices();
  const { notebookStore } = useStores();
  const planQuery = useQuery({
    queryKey: ['planOverride'],
    queryFn: () => readPlanOverride(storage),
  });
  const planMutation = useMutation({
    async mutationFn(plan: PlanOverride) {
      await writePlanOverride(storage, plan);
      await notebookStore.getState().refreshEntitlement();
    },
    onSettled: () => planQuery.refetch(),
  });

  return (
    <DevSection title="Subscription">
      <DevChoice
        label="Plan"
        options={PLAN_OPTIONS}
        value={planQuery.data}
        onChange={planMutation.mutate}
      />
      <DevText>
        {planMutation.error?.message ??
          'An override changes the app only, not the server’s limits.'}
      </DevText>
    </DevSection>
  );
}
