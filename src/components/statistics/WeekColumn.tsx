import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { statisticsStrings } from '@/constants/strings/statistics';
import { SIZES, SPACING, TYPOGRAPHY, type AccentColor } from '@/constants/theme';
import { useFormatter } from '@/hooks/useFormatter';
import { useStrings } from '@/hooks/useStrings';
import { useTheme } from '@/hooks/useTheme';
import type { WeekCounts } from '@/store/statistics/statistics';

export const SERIES_COLORS = { captured: 'primary', completed: 'success' } as const;

interface BarProps {
  count: number;
  maxCount: number;
  color: AccentColor;
}

function Bar({ count, maxCount, color }: BarProps): ReactNode {
  const { colors } = useTheme();
  const height = Math.max(SIZES.ringBorder, (count / maxCount) * SIZES.chartHeight);

  return (
    <View style={styles.barColumn}>
      <Text variant="chartValue" color="textSecondary">
        {count > 0 ? count : ' '}
      </Text>
      <View style={[styles.bar, { height, backgroundColor: colors[count > 0 ? color : 'fill'] }]} />
    </View>
  );
}

interface WeekColumnProps {
  week: WeekCounts;
  /** The count of a bar at full height. */
  maxCount: number;
  label: string;
}

/** One week's pair of bars. A screen reader reads it as one sentence. */
export function WeekColumn({ week, maxCount, label }: WeekColumnProps): ReactNode {
  const strings = useStrings(statisticsStrings);
  const { formatDate } = useFormatter();
  const { startsAt, capturedCount, completedCount } = week;

  return (
    <View
      accessible
      role="group"
      aria-label={strings.describeWeek(formatDate(startsAt), capturedCount, completedCount)}
      style={styles.column}
    >
      <View style={styles.bars}>
        <Bar count={capturedCount} maxCount={maxCount} color={SERIES_COLORS.captured} />
        <Bar count={completedCount} maxCount={maxCount} color={SERIES_COLORS.completed} />
      </View>
      <View style={styles.label}>
        <Text variant="caption" color="textSecondary" align="center" numberOfLines={1}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, gap: SPACING.xs },
  bars: {
    minHeight: SIZES.chartHeight + TYPOGRAPHY.chartValue.lineHeight + SPACING.xxs,
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'center',
    gap: SPACING.xxs,
  },
  // A label with its month can be wider than the column.
  label: { marginHorizontal: -SPACING.sm },
  barColumn: { alignItems: 'center', gap: SPACING.xxs },
  bar: {
    width: SIZES.chartBar,
    borderTopLeftRadius: SPACING.xs,
    borderTopRightRadius: SPACING.xs,
  },
});
