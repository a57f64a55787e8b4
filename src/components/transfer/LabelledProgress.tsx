import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { recordCountStrings } from '@/constants/strings/recordCounts';
import { SPACING } from '@/constants/theme';
import { useStrings } from '@/hooks/useStrings';

interface LabelledProgressProps {
  label: string;
  /** From 0 to 1. */
  progress: number;
}

export function LabelledProgress({ label, progress }: LabelledProgressProps): ReactNode {
  const { formatPercentage } = useStrings(recordCountStrings);

  return (
    <View style={styles.container}>
      <View style={styles.labels}>
        <Text variant="secondaryMedium" numberOfLines={1} style={styles.label}>
          {label}
        </Text>
        <Text variant="secondary" color="textSecondary" style={styles.percentage}>
          {formatPercentage(Math.round(progress * 100))}
        </Text>
      </View>
      <ProgressBar progress={progress} label={label} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.sm, paddingBottom: SPACING.xs },
  labels: { flexDirection: 'row', gap: SPACING.md },
  label: { flex: 1 },
  percentage: { fontVariant: ['tabular-nums'] },
});
