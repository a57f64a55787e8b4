import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { statisticsStrings } from '@/constants/strings/statistics';
import { SPACING } from '@/constants/theme';
import { useFormatter } from '@/hooks/useFormatter';
import { useStrings } from '@/hooks/useStrings';
import type { IdeaTotals } from '@/store/statistics/statistics';
import { roundDuration } from '@/utils/roundDuration';

interface SummaryTileProps {
  label: string;
  value: string;
  accessibilityLabel?: string;
}

function SummaryTile({ label, value, accessibilityLabel }: SummaryTileProps): ReactNode {
  return (
    <Card
      accessible
      role="group"
      aria-label={accessibilityLabel ?? `${label}: ${value}`}
      style={styles.tile}
    >
      <Text variant="heading">{value}</Text>
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
    </Card>
  );
}

export function SummaryTiles({ totals }: { totals: IdeaTotals }): ReactNode {
  const strings = useStrings(statisticsStrings);
  const { formatNumber } = useFormatter();
  const { capturedCount, completedCount, medianCompletionMs } = totals;
  const duration = medianCompletionMs === null ? null : roundDuration(medianCompletionMs);
  const durationText = duration && strings.durations[duration.unit](duration.count);

  return (
    <View style={styles.tiles}>
      <SummaryTile label={strings.captured} value={formatNumber(capturedCount)} />
      <SummaryTile label={strings.completed} value={formatNumber(completedCount)} />
      <SummaryTile
        label={strings.timeToDone}
        value={durationText ?? '–'}
        accessibilityLabel={`${strings.medianTimeToDone}: ${durationText ?? strings.nothingCompleted}`}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  tile: { flexGrow: 1, minWidth: '26%' },
});
