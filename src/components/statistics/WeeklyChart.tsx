import dayjs from 'dayjs';
import { clamp } from 'es-toolkit/math/clamp';
import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { statisticsStrings } from '@/constants/strings/statistics';
import { RADIUS, SIZES, SPACING } from '@/constants/theme';
import { useServices } from '@/hooks/useAppContext';
import { useFormatter } from '@/hooks/useFormatter';
import { useNotebook } from '@/hooks/useNotebook';
import { useStrings } from '@/hooks/useStrings';
import { useTheme } from '@/hooks/useTheme';
import { addWeeks, selectWeeklyCounts } from '@/store/statistics/statistics';

import { SERIES_COLORS, WeekColumn } from './WeekColumn';

const MIN_WEEK_COUNT = 3;
const MAX_WEEK_COUNT = 12;

/** Returns how many weeks fit the window at the user's text size. */
function useWeekCount(): number {
  const { width, fontScale } = useWindowDimensions();
  const chartWidth = Math.min(width, SIZES.contentMaxWidth) - 2 * (SPACING.lg + SPACING.md);
  const weekCount = Math.floor(chartWidth / (SIZES.chartColumn * fontScale));
  return clamp(weekCount, MIN_WEEK_COUNT, MAX_WEEK_COUNT);
}

function LegendItem({ series }: { series: keyof typeof SERIES_COLORS }): ReactNode {
  const strings = useStrings(statisticsStrings);
  const { colors } = useTheme();

  return (
    <View aria-hidden style={styles.legendItem}>
      <View style={[styles.legendDot, { backgroundColor: colors[SERIES_COLORS[series]] }]} />
      <Text variant="caption" color="textSecondary">
        {strings[series]}
      </Text>
    </View>
  );
}

/** Shows the latest weeks, and pages back to the week of `firstCapturedAt`. */
export function WeeklyChart({ firstCapturedAt }: { firstCapturedAt: number }): ReactNode {
  const { clock } = useServices();
  const strings = useStrings(statisticsStrings);
  const { formatShortDate, getStartOfWeek } = useFormatter();
  const [pageIndex, setPageIndex] = useState(0);
  const weekCount = useWeekCount();
  const weeks = useNotebook((notebook) => {
    const firstWeekStart = addWeeks(getStartOfWeek(clock.now()), 1 - (pageIndex + 1) * weekCount);
    return selectWeeklyCounts(notebook, firstWeekStart, weekCount);
  });
  const startsAt = weeks[0]!.startsAt;
  const lastDay = addWeeks(startsAt, weekCount) - 1;
  const hasEarlierWeeks = firstCapturedAt < startsAt;
  const maxCount = Math.max(
    1,
    ...weeks.flatMap((week) => [week.capturedCount, week.completedCount]),
  );

  function formatAxisLabel(weekStart: number): string {
    const isFirstOfMonth = !dayjs(weekStart).isSame(addWeeks(weekStart, -1), 'month');
    return weekStart === startsAt || isFirstOfMonth
      ? formatShortDate(weekStart)
      : String(dayjs(weekStart).date());
  }

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Text role="heading" variant="bodyMedium" style={styles.title}>
          {strings.eachWeek}
        </Text>
        <View style={styles.legend}>
          <LegendItem series="captured" />
          <LegendItem series="completed" />
        </View>
      </View>
      <View style={styles.columns}>
        {weeks.map((week) => (
          <WeekColumn
            key={week.startsAt}
            week={week}
            maxCount={maxCount}
            label={formatAxisLabel(week.startsAt)}
          />
        ))}
      </View>
      {(hasEarlierWeeks || pageIndex > 0) && (
        <View style={styles.pager}>
          <IconButton
            icon="chevron-left"
            label={strings.earlierWeeks}
            disabled={!hasEarlierWeeks}
            onPress={() => setPageIndex(pageIndex + 1)}
          />
          <Text variant="caption" color="textSecondary" align="center" style={styles.period}>
            {formatShortDate(startsAt)} – {formatShortDate(lastDay)} {dayjs(lastDay).year()}
          </Text>
          <IconButton
            icon="chevron-right"
            label={strings.laterWeeks}
            disabled={pageIndex === 0}
            onPress={() => setPageIndex(pageIndex - 1)}
          />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.md },
  title: { flexGrow: 1 },
  legend: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, columnGap: SPACING.md },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  legendDot: { width: SIZES.dot, height: SIZES.dot, borderRadius: RADIUS.full },
  columns: { flexDirection: 'row' },
  pager: { flexDirection: 'row', alignItems: 'center', margin: -SPACING.sm },
  period: { flex: 1 },
});
