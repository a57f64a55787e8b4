import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { statisticsStrings } from '@/constants/strings/statistics';
import { SPACING, type AccentColor } from '@/constants/theme';
import { useFormatter } from '@/hooks/useFormatter';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { useStrings } from '@/hooks/useStrings';
import type { CategoryColor } from '@domain/records';

interface Total {
  key: string;
  label: string;
  count: number;
  color: AccentColor;
  /** Replaces `color`. */
  categoryColor?: CategoryColor;
}

/** A horizontal bar chart. A screen reader reads each row as one sentence. */
export function TotalsCard({ title, totals }: { title: string; totals: Total[] }): ReactNode {
  const strings = useStrings(statisticsStrings);
  const { formatNumber } = useFormatter();
  const labelStyle = useHasLargeText() ? styles.labelAboveBar : styles.labelBesideBar;
  const maxCount = Math.max(...totals.map(({ count }) => count));

  return (
    <Card style={styles.card}>
      <Text role="heading" variant="bodyMedium">
        {title}
      </Text>
      {totals.map(({ key, label, count, ...barColors }) => (
        <View
          key={key}
          accessible
          role="group"
          aria-label={strings.describeTotal(label, count)}
          style={styles.row}
        >
          <Text variant="secondary" numberOfLines={2} style={labelStyle}>
            {label}
          </Text>
          <View aria-hidden style={styles.bar}>
            <ProgressBar label={label} progress={count / maxCount} {...barColors} />
          </View>
          <Text variant="secondaryMedium" align="right" style={styles.count}>
            {formatNumber(count)}
          </Text>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  labelBesideBar: { width: '40%' },
  labelAboveBar: { width: '100%' },
  bar: { flex: 1 },
  count: { minWidth: '12%' },
});
