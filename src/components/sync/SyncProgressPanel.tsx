import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { syncStrings } from '@/constants/strings/sync';
import { RADIUS, SPACING } from '@/constants/theme';
import { useFormatter } from '@/hooks/useFormatter';
import { useStrings } from '@/hooks/useStrings';
import { useTheme } from '@/hooks/useTheme';
import type { SyncProgress } from '@/sync/syncRun';

interface SyncProgressPanelProps {
  progress: SyncProgress;
}

/** The progress of a bulk upload or a first download. */
export function SyncProgressPanel({ progress }: SyncProgressPanelProps): ReactNode {
  const strings = useStrings(syncStrings);
  const { formatNumber } = useFormatter();
  const { colors, tints } = useTheme();
  const { direction, completedCount, totalCount } = progress;
  const title = strings.progressTitles[direction];

  return (
    <View style={[styles.panel, { backgroundColor: tints.primary }]}>
      <View style={styles.row}>
        <ActivityIndicator aria-hidden color={colors.primary} />
        <Text variant="secondaryMedium" color="primary" style={styles.title}>
          {title}
        </Text>
        <Text variant="secondary" color="primary" style={styles.count}>
          {totalCount !== null
            ? strings.progressCount(formatNumber(completedCount), formatNumber(totalCount))
            : completedCount > 0 && formatNumber(completedCount)}
        </Text>
      </View>
      {totalCount !== null && (
        <ProgressBar label={title} progress={completedCount / Math.max(totalCount, 1)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  title: { flex: 1 },
  count: { fontVariant: ['tabular-nums'] },
});
