import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';

import { PremiumGate } from '@/components/premium/PremiumGate';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { commonStrings } from '@/constants/strings/common';
import { statisticsStrings } from '@/constants/strings/statistics';
import { URGENCY_STYLES } from '@/constants/urgency';
import { useNotebook } from '@/hooks/useNotebook';
import { useStrings } from '@/hooks/useStrings';
import { selectIdeaTotals } from '@/store/statistics/statistics';
import { URGENCIES } from '@domain/records';

import { SummaryTiles } from './SummaryTiles';
import { TotalsCard } from './TotalsCard';
import { WeeklyChart } from './WeeklyChart';

function StatisticsContent(): ReactNode {
  const router = useRouter();
  const strings = useStrings(statisticsStrings);
  const { urgencies, uncategorised } = useStrings(commonStrings);
  const totals = useNotebook(selectIdeaTotals);

  if (totals.capturedCount === 0) {
    return (
      <EmptyState icon="chart-bar" title={strings.emptyTitle} message={strings.emptyMessage}>
        <Button
          icon="plus"
          label={strings.addIdea}
          onPress={() => router.navigate('/idea-editor')}
        />
      </EmptyState>
    );
  }

  return (
    <ScrollContent>
      <SummaryTiles totals={totals} />
      <WeeklyChart firstCapturedAt={totals.firstCapturedAt} />
      <TotalsCard
        title={strings.byUrgency}
        totals={URGENCIES.map((urgency) => ({
          key: urgency,
          label: urgencies[urgency],
          count: totals.countsByUrgency[urgency],
          color: URGENCY_STYLES[urgency].color,
        }))}
      />
      <TotalsCard
        title={strings.byCategory}
        totals={totals.categoryTotals.map(({ category, ideaCount }) => ({
          key: category?.id ?? 'uncategorised',
          label: category?.name ?? uncategorised,
          count: ideaCount,
          color: 'neutral',
          categoryColor: category?.color,
        }))}
      />
    </ScrollContent>
  );
}

export function StatisticsScreen(): ReactNode {
  const strings = useStrings(statisticsStrings);

  return (
    <Screen>
      <Header title={strings.title} />
      <PremiumGate feature="statistics">
        <StatisticsContent />
      </PremiumGate>
    </Screen>
  );
}
